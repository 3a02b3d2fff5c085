import { onTestFinished, type TestContext } from 'vitest'
import { createScratchDatabase } from '../../../dev/relay/scratch-database'
import { openPostgres } from '../../src/db'
import { createLogger } from '../../src/log'

const NO_DATABASE = 'DATABASE_URL is not set, so there is no PostgreSQL to test against'

/** The address of an empty database that lasts as long as the test. */
export async function scratchUrl({ skip }: TestContext): Promise<string> {
  if (!process.env.DATABASE_URL) skip(NO_DATABASE)
  const { url, drop } = await createScratchDatabase(process.env.DATABASE_URL)
  onTestFinished(async () => void (await drop()), 30_000)
  return url
}

export async function connect(url: string) {
  const storage = await openPostgres(url, createLogger('silent'))
  onTestFinished(storage.close)
  return storage
}
