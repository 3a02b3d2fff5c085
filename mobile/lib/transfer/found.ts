import { findWordProblem } from '@/lib/prediction/custom-word'
import type { Backup } from './backup/format'
import type { BoardSet } from './open-board/read-boards'

/** What a file holds, read and checked but not yet stored. */
export type Found =
  | { kind: 'backup'; backup: Backup }
  | { kind: 'boards'; boards: BoardSet }
  | { kind: 'list'; entries: string[]; name?: string; listAsTiles?: boolean }

export type FoundOf<Kind extends Found['kind']> = Extract<Found, { kind: Kind }>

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
