import type { Backup } from './backup/format'
import type { BoardSet } from './open-board/read-boards'
import type { ListChoices, WordList } from './word-list'

/** What a file holds, read and checked but not yet stored. */
export type Found =
  | { kind: 'backup'; backup: Backup }
  | { kind: 'boards'; boards: BoardSet }
  | (WordList & {
      kind: 'list'
      name?: string
      listAsTiles?: boolean
      reread(wanted: ListChoices): WordList
    })

export type FoundOf<Kind extends Found['kind']> = Extract<Found, { kind: Kind }>
