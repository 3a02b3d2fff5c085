import { type Backup, withoutDeleted } from '@/lib/backup/format'
import { suggestLabel } from '@/lib/favourites/phrase'
import type { BoardSet } from '@/lib/open-board/read-boards'
import type { en } from '@/locales/en'
import { sortEntries } from './sort-entries'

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
