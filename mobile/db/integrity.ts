import type { Db } from './database'

const DAMAGE = /malformed|not a database|unsupported file format/

/**
 * Reads every page. `integrity_check` also compares each index with its table, and takes longer.
 * It rejects on a failure that says nothing of the file, such as a lock.
 */
export async function isDamaged(db: Db, check: 'quick_check' | 'integrity_check') {
  try {
    const row = await db.getFirstAsync<Record<string, string>>(`PRAGMA ${check}(1)`, [])
    return row?.[check] !== 'ok'
  } catch (cause) {
    if (DAMAGE.test(String(cause))) return true
    throw cause
  }
}

export async function bytesInUse(db: Db) {
  const row = await db.getFirstAsync<{ bytes: number }>(
    `SELECT (page_count - freelist_count) * page_size AS bytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    []
  )
  return row!.bytes
}
