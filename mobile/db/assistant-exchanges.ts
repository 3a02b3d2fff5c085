import type { Command } from '@glancewell/core/contract/home'
import type { FailureReason } from '@/lib/relay/failure-reason'
import type { Db } from './database'

export type Exchange = {
  id: string
  requestText: string
  /** Null when answered, if choices were offered and none was taken. */
  replyText: string | null
  status: 'queued' | 'sent' | 'answered' | 'failed'
  failureReason: FailureReason | null
  createdAt: number
  /** What it was understood to command, and under which link. After a failure, what is left undone. */
  order?: { commands: Command[]; linkedAt: number | null }
}

const COLUMNS = `id, request_text AS requestText, reply_text AS replyText, status,
  setback AS failureReason, created_at AS createdAt, order_json AS orderJson`

export async function writeExchange(db: Db, exchange: Exchange) {
  const { id, requestText, replyText, status, failureReason, createdAt, order } = exchange
  await db.runAsync(
    `INSERT INTO assistant_exchanges
       (id, request_text, reply_text, status, setback, created_at, order_json)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET reply_text = excluded.reply_text, status = excluded.status, setback = excluded.setback,
       order_json = excluded.order_json`,
    [
      id,
      requestText,
      replyText,
      status,
      failureReason,
      createdAt,
      order ? JSON.stringify(order) : null,
    ]
  )
}

/** The newest ones, in the order that they were asked, whatever the clock said at the time. */
export async function listExchanges(db: Db, limit: number, skip = 0) {
  const newestFirst = await db.getAllAsync<Exchange & { orderJson: string | null }>(
    `SELECT ${COLUMNS} FROM assistant_exchanges ORDER BY rowid DESC LIMIT ? OFFSET ?`,
    [limit, skip]
  )
  return newestFirst
    .reverse()
    .map(({ orderJson, ...exchange }): Exchange =>
      orderJson ? { ...exchange, order: JSON.parse(orderJson) } : exchange
    )
}

export async function deleteExchange(db: Db, id: string) {
  await db.runAsync('DELETE FROM assistant_exchanges WHERE id = ?', [id])
}

export async function deleteExchanges(db: Db) {
  await db.runAsync('DELETE FROM assistant_exchanges', [])
}
