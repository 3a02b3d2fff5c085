import { randomBytes } from 'node:crypto'
import { Client } from 'pg'

/** Makes an empty database beside the one at the address, which is left untouched. */
export async function createScratchDatabase(serverUrl: string) {
  const name = `glancewell_scratch_${randomBytes(6).toString('hex')}`
  await runSql(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0`)
  const url = new URL(serverUrl)
  url.pathname = name
  return { url: url.href, drop: () => runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) }
}

export async function runSql(url: string, statement: string): Promise<unknown[]> {
  const client = new Client(url)
  await client.connect()
  try {
    return (await client.query(statement)).rows
  } finally {
    await client.end()
  }
}
