import { type Db, writeRows } from './database'

export type Utterance = { id: string; text: string; spokenAt: number; wasOffline: boolean }

type Row = { id: string; text: string; spoken_at: number; was_offline: number }

/** One that is already stored under its id is left as it is. */
export function insertUtterances(db: Db, utterances: Utterance[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT OR IGNORE INTO utterances (id, text, spoken_at, was_offline) VALUES ${values}`,
    utterances.map(({ id, text, spokenAt, wasOffline }) => [id, text, spokenAt, Number(wasOffline)])
  )
}

/** Newest first. Without a limit, all of them. */
export async function listUtterances(db: Db, limit = -1): Promise<Utterance[]> {
  const rows = await db.getAllAsync<Row>(
    'SELECT * FROM utterances ORDER BY spoken_at DESC, rowid DESC LIMIT ?',
    [limit]
  )
  return rows.map((row) => ({
    id: row.id,
    text: row.text,
    spokenAt: row.spoken_at,
    wasOffline: row.was_offline === 1,
  }))
}

export async function deleteUtterances(db: Db) {
  await db.runAsync('DELETE FROM utterances', [])
}
