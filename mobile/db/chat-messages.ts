import { type Db, writeRows } from './database'

export type ChatMessage = {
  id: string
  body: string
  fromUser: boolean
  status: 'queued' | 'sent' | 'failed'
  createdAt: number
}

type Row = Omit<ChatMessage, 'fromUser'> & { fromUser: number }

/**
 * Adds to the end of the thread, so no clock can reorder it. Replies start unread. A message that
 * is already stored only takes the new status.
 */
export function appendChatMessages(db: Db, messages: ChatMessage[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO chat_messages (id, body, from_user, status, unread, created_at) VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET status = excluded.status`,
    messages.map(({ id, body, fromUser, status, createdAt }) => [
      id,
      body,
      Number(fromUser),
      status,
      Number(!fromUser),
      createdAt,
    ])
  )
}

/** The end of the thread, oldest first. */
export async function listLatestChatMessages(db: Db, limit: number): Promise<ChatMessage[]> {
  const rows = await db.getAllAsync<Row>(
    `SELECT id, body, from_user AS fromUser, status, created_at AS createdAt
     FROM chat_messages ORDER BY position DESC LIMIT ?`,
    [limit]
  )
  return rows.reverse().map((row) => ({ ...row, fromUser: row.fromUser === 1 }))
}

export function firstQueuedChatMessage(db: Db) {
  return db.getFirstAsync<Pick<ChatMessage, 'id' | 'body'>>(
    "SELECT id, body FROM chat_messages WHERE status = 'queued' ORDER BY position LIMIT 1",
    []
  )
}

export async function setChatStatus(db: Db, id: string, status: ChatMessage['status']) {
  await db.runAsync('UPDATE chat_messages SET status = ? WHERE id = ?', [status, id])
}

export async function requeueFailedChatMessages(db: Db) {
  await db.runAsync("UPDATE chat_messages SET status = 'queued' WHERE status = 'failed'", [])
}

export async function countUnreadChatMessages(db: Db) {
  const row = await db.getFirstAsync<{ count: number }>(
    'SELECT count(*) AS count FROM chat_messages WHERE unread = 1',
    []
  )
  return row?.count ?? 0
}

export async function markChatRead(db: Db) {
  await db.runAsync('UPDATE chat_messages SET unread = 0 WHERE unread = 1', [])
}
