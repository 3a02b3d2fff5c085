import { type Db, inTransaction, type SqlValue, writeRows } from './database'

type Row = Record<string, SqlValue>

const ROWS_A_READ = 4096

/**
 * Copies every row that can still be read into a sound database of the same version, and gives the
 * tables that could not be read whole. Those also keep the rows that `sound` had.
 */
export async function salvage(damaged: Db, sound: Db) {
  const incomplete: string[] = []
  for (const { name, key } of await listTables(sound)) {
    const { rows, whole } = await readAroundDamage(damaged, name, key.split(','))
    const columns = Object.keys(rows[0] ?? {}).map((column) => `"${column}"`)
    const copied = await inTransaction(sound, async (tx) => {
      if (whole) await tx.execAsync(`DELETE FROM ${name}`)
      await writeRows(
        tx,
        (values) => `INSERT OR REPLACE INTO ${name} (${columns}) VALUES ${values}`,
        rows.map(Object.values)
      )
      return whole
    }).catch(() => false)
    if (!copied) incomplete.push(name)
  }
  return incomplete
}

/** `key` is the order in which the file holds the rows, so reading by it needs no index. */
function listTables(db: Db) {
  return db.getAllAsync<{ name: string; key: string }>(
    `SELECT name, iif(wr, (SELECT group_concat(name ORDER BY pk)
         FROM pragma_table_info(tables.name) WHERE pk), 'rowid') AS key
     FROM pragma_table_list tables
     WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%'`,
    []
  )
}

async function readAroundDamage(db: Db, table: string, key: string[]) {
  const select = (direction: string) =>
    `SELECT * FROM ${table} ORDER BY ${key.map((column) => `${column} ${direction}`)}`
  const before = await readUpToDamage(db, select('ASC'))
  if (before.whole) return before
  const after = await readUpToDamage(db, select('DESC'))
  return { rows: [...before.rows, ...after.rows.reverse()], whole: false }
}

async function readUpToDamage(db: Db, select: string) {
  const rows: Row[] = []
  for (let limit = ROWS_A_READ; limit >= 1;) {
    const read = await db
      .getAllAsync<Row>(`${select} LIMIT ? OFFSET ?`, [limit, rows.length])
      .catch(() => null)
    rows.push(...(read ?? []))
    if (!read) limit /= 2
    else if (read.length < limit) return { rows, whole: true }
  }
  return { rows, whole: false }
}
