import type { Sql } from './sql'
import type { StaffSessionStore } from './types'

export function staffSessionStore(sql: Sql): StaffSessionStore {
  return {
    add: (hash, expiresAt) =>
      sql.run(
        'INSERT INTO staff_sessions (token_hash, expires_at) VALUES ($1, $2)',
        hash,
        expiresAt
      ),

    isOpen: (hash) =>
      sql.hits(
        'SELECT FROM staff_sessions WHERE token_hash = $1 AND expires_at > $2',
        hash,
        new Date()
      ),

    remove: (hash) => sql.run('DELETE FROM staff_sessions WHERE token_hash = $1', hash),
  }
}
