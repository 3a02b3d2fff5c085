import { readFileSync } from 'node:fs'
import { expect, onTestFinished, test, vi } from 'vitest'
import { runSql } from '../../../dev/relay/scratch-database'
import { connect, scratchUrl } from '../support/postgres'
import { startRelay } from '../support/relay'

const DUMP = readFileSync(new URL('database.sql', import.meta.url), 'utf8')
/** What the dev relay's callers held when the dump was made. */
const HELD = {
  at: '2027-01-07T22:30:26.014Z',
  refreshToken: 'w2bZLMRWOt8gEU4POM7MIv3wIuIHMLYk4ul-lWMc3XY',
  requestId: 'f562b1c5-6b81-48ff-965a-1b459b1e5ff8',
  joke: 'I bought my cat a beautiful new bed. She asked me to pass on her thanks for the box.',
  linkToken: 'JtQgM4j_PXmaog8I9HpI-SOAIcc_HMbDSDIGnlUoJEA',
  supportToken: '80Kbb08iRaWYiW4Rit-RW0qHbjgLoAl_cVUdrLeg-GI',
  staffCookie: 'staff=jUsZACd485L1GriREYyAWPg05WzE6bcngpxAkE6Hr9o',
}
const COLUMNS = `SELECT table_name, column_name, data_type FROM information_schema.columns
  WHERE table_schema = 'public' ORDER BY 1, 2`

test('a version 1 database keeps its links, answers, threads and sessions', async (context) => {
  const url = await scratchUrl(context)
  await runSql(url, DUMP)
  vi.setSystemTime(HELD.at)
  onTestFinished(() => void vi.useRealTimers())
  const storage = await connect(url)
  const relay = await startRelay({ storage })
  const { refreshToken, linkToken } = HELD

  expect(await storage.adoptSecret(relay.services.keyring.fingerprint())).toBe(true)
  const { accessToken, hasHome } = (await relay.post('/assistant/token', { refreshToken })).body
  expect(hasHome).toBe(true)
  const joke = async (headers) =>
    (await relay.as(accessToken).post('/assistant/ask', { text: 'Tell me a joke' }, headers)).body
      .replyText
  expect(await joke({ 'idempotency-key': HELD.requestId })).toBe(HELD.joke)
  expect(await joke({})).not.toContain(HELD.joke)
  expect((await relay.post('/assistant/link/status', { linkToken })).body.status).toBe('pending')

  const { messages } = (await relay.as(HELD.supportToken).get('/support/messages')).body
  expect(messages).toMatchObject([{ body: 'How do I slow the scan?' }, { fromUser: false }])
  const inbox = await relay.browser(new Map([['staff', HELD.staffCookie]]))('/staff')
  expect(inbox.html).toContain('How do I slow the scan?')
})

test('it is migrated to the same columns as a new one', async (context) => {
  const [old, fresh] = [await scratchUrl(context), await scratchUrl(context)]
  await runSql(old, DUMP)
  await Promise.all([old, fresh].map(connect))
  expect(await runSql(old, COLUMNS)).toEqual(await runSql(fresh, COLUMNS))
})
