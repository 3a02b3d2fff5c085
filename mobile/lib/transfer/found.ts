import { suggestLabel } from '@/lib/favourites/phrase'
import { findWordProblem } from '@/lib/prediction/custom-word'
import type { en } from '@/locales/en'
import { type Backup, withoutDeleted } from './backup/format'
import type { BoardSet } from './open-board/read-boards'

/** What a file holds, read and checked but not yet stored. */
export type Found =
  | { kind: 'backup'; backup: Backup }
  | { kind: 'boards'; boards: BoardSet }
  | { kind: 'list'; entries: string[]; name?: string }

export type Counts = Partial<Record<keyof typeof en.backup.counts, number>>

type Summary = { subject: Date | string; counts: Counts; leftOut?: Counts }

export function summarise(found: Found): Summary {
  if (found.kind === 'list') {
    const { words, phrases } = sortEntries(found.entries)
    const counts = { words: words.length, phrases: phrases.length }
    return { subject: suggestLabel(found.entries.slice(0, 20).join(', ')), counts }
  }
  if (found.kind === 'boards') {
    const { pages, tiles, photos, leftOut } = found.boards
    const counts = { pages: pages.length, tiles: tiles.length, photos: photos.size }
    return { subject: pages[0].name, counts, leftOut }
  }
  const { createdAt, phrases, words, learnedWords, photos, history } = found.backup
  const { pages, tiles } = withoutDeleted(found.backup)
  const counts = {
    phrases: phrases.length,
    words: words.length,
    learnedWords: learnedWords.length,
    pages: pages.length,
    tiles: tiles.length,
    photos: photos.size,
    history: history.length,
  }
  return { subject: new Date(createdAt), counts }
}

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
