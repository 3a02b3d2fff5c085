import type { Pool, QueryResultRow } from 'pg'

/** Every store call is one statement, so none needs a transaction or holds a connection. */
export function createSql(pool: Pool) {
  const all = async <Row extends QueryResultRow>(text: string, ...values: unknown[]) =>
    (await pool.query<Row>(text, values)).rows

  return {
    all,
    first: async <Row extends QueryResultRow>(text: string, ...values: unknown[]) =>
      (await all<Row>(text, ...values))[0],
    /** True when the statement found or changed a row. */
    hits: async (text: string, ...values: unknown[]) =>
      Boolean((await pool.query(text, values)).rowCount),
    run: async (text: string, ...values: unknown[]) => void (await pool.query(text, values)),
  }
}

export type Sql = ReturnType<typeof createSql>
