import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { runSql } from '../../../dev/relay/scratch-database'
import { tidy } from '../../src/housekeeping'
import { joinWith } from '../support/listener'
import { connect, scratchUrl } from '../support/postgres'
import { skipMinutes, startRelay, STOP } from '../support/relay'

// The files stand for operators' databases. When a test fails, change the relay, not them.
const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8')

const RELEASED_MIGRATIONS = {
  '001_initial': '661891da2a20',
  '002_bed_permits': 'dbbd7be11a36',
  '003_housekeeping': '42de0c0b7400',
  '004_intercoms': '199bcccedead',
}
const COLUMNS = `SELECT table_name, column_name, data_type FROM information_schema.columns
  WHERE table_schema = 'public' ORDER BY 1, 2`
const INDEXES = "SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1"

async function loadDump(version, context) {
  const url = await scratchUrl(context)
  await runSql(url, read(`database-${version}.sql`))
  return url
}

/** `held` is what the relay's callers held when the dump was made. The clock is put back to then. */
async function startOn(version, context) {
  const url = await loadDump(version, context)
  const held = JSON.parse(read(`held-${version}.json`))
  vi.setSystemTime(held.at)
  onTestFinished(() => void vi.useRealTimers())
  const storage = await connect(url)
  return { held, storage, relay: await startRelay({ storage }) }
}

describe.each([1, 4])('a database of version %i', (version) => {
  test('keeps its links, answers, threads and sessions', async (context) => {
    const { held, storage, relay } = await startOn(version, context)
    const { refreshToken, linkToken } = held

    expect(await storage.adoptSecret(relay.services.keyring.fingerprint())).toBe(true)
    const { accessToken, hasHome } = (await relay.post('/assistant/token', { refreshToken })).body
    expect(hasHome).toBe(true)
    const joke = async (headers) =>
      (await relay.as(accessToken).post('/assistant/ask', { text: 'Tell me a joke' }, headers)).body
        .replyText
    expect(await joke({ 'idempotency-key': held.requestId })).toBe(held.joke)
    expect(await joke({})).not.toContain(held.joke)
    expect((await relay.post('/assistant/link/status', { linkToken })).body.status).toBe('pending')

    const { messages } = (await relay.as(held.supportToken).get('/support/messages')).body
    expect(messages).toMatchObject([{ body: 'How do I slow the scan?' }, { fromUser: false }])
    const inbox = await relay.browser(new Map([['staff', held.staffCookie]]))('/staff')
    expect(inbox.html).toContain(messages[1].body)
  })

  test('keeps every row, and gets the columns and indexes of a new one', async (context) => {
    const [old, fresh] = [await loadDump(version, context), await scratchUrl(context)]
    const tables = new Set((await runSql(old, COLUMNS)).map((column) => column.table_name))
    const everyRow = [...tables].map((table) => `SELECT to_jsonb(${table}) AS row FROM ${table}`)
    const rows = async () => (await runSql(old, everyRow.join(' UNION ALL '))).map(({ row }) => row)
    const before = await rows()
    await Promise.all([old, fresh].map(connect))

    const after = await rows()
    for (const row of before) expect(after).toContainEqual(expect.objectContaining(row))
    for (const query of [COLUMNS, INDEXES])
      expect(await runSql(old, query)).toEqual(await runSql(fresh, query))
  })
})

test('version 4 keeps its other rooms, Stop token and untold unlink', async (context) => {
  const { held, relay } = await startOn(4, context)
  const anna = await relay.post(
    `${held.listenerPage}/sync`,
    { audible: true, ringingFor: null },
    { cookie: held.listenerCookie }
  )
  expect(anna.body).toMatchObject({
    call: { id: 'night' },
    messages: [{ body: { text: 'Tea, please' } }],
  })
  await joinWith(relay.url, held.pairingCode)
  const app = await relay.as(held.intercomToken).post('/intercom/sync', { callId: 'night' })
  expect(app.body.listeners).toMatchObject([{ name: 'Anna' }, { name: 'Ben' }])

  expect((await relay.as(held.stopToken).post('/home/command', STOP)).status).toBe(200)

  const revoke = vi.spyOn(relay.services.provider, 'revoke')
  skipMinutes(11)
  await tidy(relay.services)
  expect(revoke.mock.calls).toMatchObject([[{ credentials: 'the stand-in home' }]])
})

test.each(Object.entries(RELEASED_MIGRATIONS))('%s is as it was released', (name, digest) => {
  // Git may check the file out with Windows' line ends.
  const sql = read(`../../src/db/migrations/${name}.sql`).replaceAll('\r', '')
  expect(createHash('sha256').update(sql).digest('hex').slice(0, 12)).toBe(digest)
})
