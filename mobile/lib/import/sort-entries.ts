import { findWordProblem } from '@/lib/prediction/custom-word'

const SENTENCE = /[!?,]|\.$| .* /

/** "Nana" and "ice cream" are for prediction to offer. "I need water" is a favourite. */
export function sortEntries(entries: string[]) {
  const sorted = { words: [] as string[], phrases: [] as string[] }
  for (const entry of entries) {
    const isWord = !SENTENCE.test(entry) && !findWordProblem({ word: entry })
    sorted[isWord ? 'words' : 'phrases'].push(entry)
  }
  return sorted
}
