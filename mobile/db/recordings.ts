import {
  indexByWords,
  keyOfWords,
  type Recording,
  type RecordingDraft,
  withReplaced,
} from '@/lib/recordings/recording'
import { type Db, writeRows } from './database'
import { deletedRows } from './deleted-rows'

/** Recently deleted is included. */
export function listRecordings(db: Db) {
  return db.getAllAsync<Recording>(
    `SELECT id, text, file, updated_at AS updatedAt, deleted_at AS deletedAt
     FROM recordings ORDER BY rowid`,
    []
  )
}

/** Adds or replaces by id. */
export function writeRecordings(db: Db, recordings: Recording[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO recordings (id, text, file, updated_at, deleted_at) VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET text = excluded.text, file = excluded.file,
         updated_at = excluded.updated_at, deleted_at = excluded.deleted_at`,
    recordings.map(({ id, text, file, updatedAt, deletedAt }) => [
      id,
      text,
      file,
      updatedAt,
      deletedAt,
    ])
  )
}

/** Makes each the recording of its words. A second copy of the one in use is passed over. */
export async function putRecordings(
  tx: Db,
  drafts: (RecordingDraft & { id: string })[],
  now: number
) {
  const held = await listRecordings(tx)
  const inUse = indexByWords(held)
  const incoming = drafts.flatMap(({ id, text, file }) => {
    const twin = inUse.get(keyOfWords(text))
    if (twin?.file === file && twin.id !== id) return []
    return { id, text: text.trim(), file, updatedAt: now, deletedAt: null }
  })
  await writeRecordings(tx, withReplaced(held, incoming, now))
}

export const deletedRecordings = deletedRows('recordings', 'text')

export async function deleteAllRecordings(db: Db) {
  await db.runAsync('DELETE FROM recordings', [])
}
