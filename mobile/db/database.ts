import pLimit from 'p-limit'

export type SqlValue = string | number | null | Uint8Array

/** The part of expo-sqlite's database that the tables use. */
export type Db = {
  execAsync(sql: string): Promise<void>
  runAsync(sql: string, values: SqlValue[]): Promise<{ changes: number }>
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>
  getFirstAsync<Row>(sql: string, values: SqlValue[]): Promise<Row | null>
}

export type Connection = Db & { closeAsync(): Promise<void> }

export type Database = Db & {
  /** Use only `tx` inside `work`: the outer handle waits for the transaction to end. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>
  /** The same without a transaction, for work on the file itself. */
  exclusively<Result>(work: (db: Db) => Promise<Result>): Promise<Result>
  /** How many calls have been rejected. */
  failures(): number
  /** Waits for the calls already made. Any later call is rejected. */
  close(): Promise<void>
}

/**
 * One connection cannot keep two transactions apart, so every call takes its turn. A connection
 * that failed to open is tried again by the next call.
 */
export function createDatabase(connect: () => Promise<Connection>): Database {
  const inTurn = pLimit(1)
  let connection: Connection | undefined
  let closing: Promise<void> | undefined
  let failures = 0

  function queued<Result>(work: (db: Db) => Promise<Result>) {
    if (closing) return Promise.reject(new Error('The database is closed.'))
    const result = inTurn(async () => work((connection ??= await connect())))
    result.catch(() => failures++)
    return result
  }

  return {
    execAsync: (sql) => queued((db) => db.execAsync(sql)),
    runAsync: (sql, values) => queued((db) => db.runAsync(sql, values)),
    getAllAsync: (sql, values) => queued((db) => db.getAllAsync(sql, values)),
    getFirstAsync: (sql, values) => queued((db) => db.getFirstAsync(sql, values)),
    transaction: (work) => queued((db) => inTransaction(db, work)),
    exclusively: queued,
    failures: () => failures,
    close: () => (closing ??= inTurn(async () => connection?.closeAsync())),
  }
}

export async function inTransaction<Result>(db: Db, work: (tx: Db) => Promise<Result>) {
  await db.execAsync('BEGIN IMMEDIATE')
  try {
    const result = await work(db)
    await db.execAsync('COMMIT')
    return result
  } catch (cause) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => undefined)
    throw cause
  }
}

const MAX_VALUES_PER_STATEMENT = 4000

/** Writes many rows in few statements. `sql` gets the `(?, ?), (?, ?)` list to put after VALUES. */
export async function writeRows(db: Db, sql: (values: string) => string, rows: SqlValue[][]) {
  if (rows.length === 0) return
  const placeholders = `(${rows[0].map(() => '?').join(', ')})`
  const batchSize = Math.floor(MAX_VALUES_PER_STATEMENT / rows[0].length)
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize)
    await db.runAsync(sql(batch.map(() => placeholders).join(', ')), batch.flat())
  }
}
