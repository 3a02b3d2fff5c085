import type { PackedSet } from '@/lib/picture-sets/read-picture-set'
import type { MessageBank } from '@/lib/recordings/message-bank'
import type { Change } from './backup/changes'
import type { Backup } from './backup/format'
import type { RestoreMode } from './backup/restore'
import type { BoardSet } from './open-board/read-boards'
import type { ListChoices, WordList } from './word-list'

/** What a file holds, read and checked but not yet stored. */
export type Found =
  | {
      kind: 'backup'
      source: 'backup' | 'snapshot'
      backup: Backup
      changes: Record<RestoreMode, Change[]>
      differentSettings: number
      mode: RestoreMode
      /** Whether Add takes the settings. Replace always does. */
      withSettings: boolean
    }
  | { kind: 'boards'; boards: BoardSet; withRecordings: boolean }
  | (MessageBank & { kind: 'recordings'; asFavourites: boolean })
  | (PackedSet & { kind: 'pictureSet' })
  | (WordList & {
      kind: 'list'
      name?: string
      listAsTiles?: boolean
      /** `onSlow` is called only for a list too long to read at once. */
      reread(wanted: ListChoices, onSlow: () => void): Promise<WordList>
    })

export type FoundOf<Kind extends Found['kind']> = Extract<Found, { kind: Kind }>
