import type { SupportMessage } from '@glancewell/core/contract/support'
import { DatabaseError } from 'pg'
import type { Sql } from './sql'
import type { NewSupportMessage, SupportStore } from './types'

const MESSAGES = `SELECT id, body, from_user AS "fromUser", created_at AS "createdAt"
  FROM support_messages WHERE thread_id = $1`

// The thread's row stays locked until the commit, so messages appear in the order of their times
// and a reader that asks for "after this time" can miss none. The subquery does not see a message
// that was committed while this statement waited for the lock, but `last_asked_at` does.
const APPEND = `
  WITH thread AS (
    UPDATE support_threads SET
      last_at = greatest($5, last_at + interval '1 ms'),
      last_asked_at = CASE WHEN $4
        THEN greatest($5, last_at + interval '1 ms') ELSE last_asked_at END,
      waiting_since = CASE
        WHEN $4 THEN coalesce(waiting_since, greatest($5, last_at + interval '1 ms'))
        WHEN waiting_since IS NOT NULL AND last_asked_at > $6 THEN least(last_asked_at, (
          SELECT min(created_at) FROM support_messages
          WHERE thread_id = $1 AND from_user AND created_at > $6 AND created_at >= waiting_since
        )) END
    WHERE id = $1 RETURNING id, last_at
  )
  INSERT INTO support_messages (thread_id, id, body, from_user, created_at)
  SELECT id, $2, $3, $4, last_at FROM thread`

// An app asks every minute, and one write a day is enough.
const FIND_THREAD = `
  WITH noted AS (
    UPDATE support_threads SET used_at = $2 WHERE token_hash = $1 AND used_at + interval '1 day' < $2
  )
  SELECT id FROM support_threads WHERE token_hash = $1`

export function supportStore(sql: Sql): SupportStore {
  async function select(rest: string, ...values: unknown[]): Promise<SupportMessage[]> {
    const rows = await sql.all<NewSupportMessage & { createdAt: Date }>(
      `${MESSAGES} ${rest}`,
      ...values
    )
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }))
  }

  return {
    addThread: (id, tokenHash) =>
      sql.run(
        'INSERT INTO support_threads (id, token_hash, used_at) VALUES ($1, $2, $3)',
        id,
        tokenHash,
        new Date()
      ),

    async findThreadId(tokenHash) {
      return (await sql.first<{ id: string }>(FIND_THREAD, tokenHash, new Date()))?.id
    },

    removeThread: (tokenHash) =>
      sql.run('DELETE FROM support_threads WHERE token_hash = $1', tokenHash),

    removeUnused: (since) => sql.run('DELETE FROM support_threads WHERE used_at < $1', since),

    async append(threadId, { id, body, fromUser }, answersUpTo) {
      // A repeat fails the whole statement, so it cannot mark an answered thread as waiting.
      await sql
        .run(APPEND, threadId, id, body, fromUser, new Date(), answersUpTo)
        .catch(ignoreRepeat)
      const [stored] = await select('AND id = $2', threadId, id)
      if (!stored) throw new Error('The thread does not exist.')
      return stored
    },

    listAfter: (threadId, after, limit) =>
      select('AND created_at > $2 ORDER BY created_at LIMIT $3', threadId, after, limit),

    async listLatest(threadId, { offset, limit }) {
      const newestFirst = 'ORDER BY created_at DESC OFFSET $2 LIMIT $3'
      return (await select(newestFirst, threadId, offset, limit)).reverse()
    },

    listThreads: ({ offset, limit }) =>
      sql.all(
        `SELECT thread.id, body AS "lastBody", last_at AS "lastAt", waiting_since AS "waitingSince"
         FROM support_threads thread
         JOIN support_messages ON thread_id = thread.id AND created_at = last_at
         WHERE last_at IS NOT NULL
         ORDER BY waiting_since, last_at DESC OFFSET $1 LIMIT $2`,
        offset,
        limit
      ),
  }
}

function ignoreRepeat(error: unknown) {
  if (!(error instanceof DatabaseError && error.constraint === 'support_message_id')) throw error
}
