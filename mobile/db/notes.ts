import type { Note } from '@/lib/notes/note'
import { type Db, writeRows } from './database'
import { deletedRows, makeWayIn } from './deleted-rows'

export function listNotes(db: Db) {
  return db.getAllAsync<Note>(
    `SELECT id, label, text, bookmark, updated_at AS updatedAt
     FROM notes WHERE deleted_at IS NULL ORDER BY rowid`,
    []
  )
}

/** Adds or replaces by id. One that was in Recently deleted comes back. */
export function writeNotes(db: Db, notes: Note[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO notes (id, label, text, bookmark, updated_at) VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET label = excluded.label, text = excluded.text,
         bookmark = excluded.bookmark, updated_at = excluded.updated_at, deleted_at = NULL`,
    notes.map((note) => [note.id, note.label, note.text, note.bookmark, note.updatedAt])
  )
}

export async function writeBookmark(db: Db, id: string, bookmark: number) {
  await db.runAsync('UPDATE notes SET bookmark = ? WHERE id = ?', [bookmark, id])
}

export const deletedNotes = deletedRows('notes', 'label')

export const makeWayForNotes = makeWayIn('notes')
