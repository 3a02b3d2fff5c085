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

/** The latest different texts, newest first, however often a few of them were repeated. */
export async function listRecentTexts(db: Db, count: number) {
  const texts = new Set<string>()
  for (let more = true; more && texts.size < count;) {
    const found = [...texts]
    const rows = await db.getAllAsync<{ text: string }>(
      `SELECT text FROM utterances WHERE text NOT IN (${found.map(() => '?').join()})
       ORDER BY spoken_at DESC, rowid DESC LIMIT ?`,
      [...found, count]
    )
    for (const { text } of rows) texts.add(text)
    more = rows.length === count
  }
  return [...texts].slice(0, count)
}

export async function deleteUtterances(db: Db) {
  await db.runAsync('DELETE FROM utterances', [])
}
