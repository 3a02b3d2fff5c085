import { describe, expect, test, vi } from 'vitest'
import { runSql } from '../../dev/relay/scratch-database'
import { createMemoryStorage } from '../../dev/relay/storage'
import { tidy } from '../src/housekeeping'
import { TEXT } from '../src/pages/text'
import { joinWith } from './support/listener'
import { connect, scratchUrl } from './support/postgres'
import { skipMinutes, startRelay, times } from './support/relay'

/** The app uses the first instance, and its listeners the second. */
async function openIntercom([near, far]) {
  const app = near.as((await near.post('/intercom/token')).body.intercomToken)
  const invite = (name, callerName = 'Sam') => app.post('/intercom/invite', { name, callerName })
  return {
    ...app,
    invite,
    pair: async (...names) => joinWith(far.url, (await invite(...names)).body.code),
    say: (id, text) => app.post('/intercom/messages', { id, text }),
    sync: async (body) => (await app.post('/intercom/sync', { callId: null, ...body })).body,
  }
}

const onPostgres = (url) => times(2, async () => startRelay({ storage: await connect(url) }))
const textsOf = ({ messages }) => messages.map(({ body }) => body.text)

/** Starts a sync that only a signal can end, and resolves once the relay is holding it. */
async function holdSync(relay, party, context) {
  const { version } = await party.sync()
  const { intercoms } = relay.services.storage
  const [read, setTimer] = [vi.spyOn(intercoms, 'read').mockClear(), setTimeout]
  vi.stubGlobal('setTimeout', (run, ms, ...rest) => setTimer(run, ms === 8000 ? 1e6 : ms, ...rest))
  context.onTestFinished(() => void vi.unstubAllGlobals())
  const reply = party.sync({ known: version })
  await vi.waitFor(() => expect(read).toHaveResolved(), { interval: 5, timeout: 10_000 })
  return { reply }
}

describe.each([
  ['memory', (_, storage = createMemoryStorage()) => times(2, () => startRelay({ storage }))],
  ['PostgreSQL', async (context) => onPostgres(await scratchUrl(context))],
])('two instances on %s', (_name, startTwo) => {
  test('a Call wakes a waiting page, and the first Coming ends it for all', async (context) => {
    const relays = await startTwo(context)
    const app = await openIntercom(relays)
    const [anna, ben] = [await app.pair('Anna'), await app.pair('Ben')]
    const waiting = await holdSync(relays[1], anna, context)
    await app.sync({ callId: 'one' })
    expect((await waiting.reply).call).toMatchObject({ id: 'one', ringing: true })

    await ben.reply({ id: 'a', kind: 'cannot', callId: 'one' })
    await ben.reply({ id: 'b', kind: 'coming', callId: 'an-earlier-call' })
    expect((await anna.sync()).call.ringing).toBe(true)
    await anna.reply({ id: 'c', kind: 'coming', callId: 'one' })
    await ben.reply({ id: 'd', kind: 'coming', callId: 'one' })
    const { replies } = await app.sync({ callId: 'one' })
    expect(replies.map(({ body }) => body.id)).toEqual(['a', 'b', 'c', 'd'])
    expect((await ben.sync()).call).toMatchObject({ ringing: false, answeredBy: 'Anna' })

    await app.sync({ callId: 'two', received: ['c'] })
    expect(await anna.sync({ awaiting: ['c'] })).toMatchObject({
      call: { id: 'two', ringing: true },
      receipts: ['c'],
    })
    await app.sync()
    expect((await anna.sync()).call).toEqual({ id: 'two', ringing: false, at: expect.any(Number) })
  })

  test('only a page that can be heard is listening', async (context) => {
    const app = await openIntercom(await startTwo(context))
    const anna = await app.pair('Anna')
    const seen = []
    const silentTab = () => anna.sync({ audible: false })
    for (const step of [silentTab, anna.sync, silentTab, () => anna.post('stop')]) {
      await step()
      seen.push((await app.sync()).listeners[0].listening)
    }
    expect(seen).toEqual([false, true, true, false])
  })

  test('a message is delivered once to each page, or dropped within a day', async (context) => {
    const relays = await startTwo(context)
    const app = await openIntercom(relays)
    const [anna, ben] = [await app.pair('Anna'), await app.pair('Ben')]
    const text = `<b>Tea</b>'); --\0 \ud83d`
    await app.say('m', text)
    expect(textsOf(await anna.sync())).toEqual([text])
    await anna.sync({ received: ['m'] })
    await app.say('m', text)
    expect(textsOf(await anna.sync())).toEqual([])
    const { receipts } = await app.sync({ awaiting: ['m'], callId: 'one' })
    expect(receipts).toEqual([{ id: 'm', listenerId: anna.id }])

    skipMinutes(23 * 60)
    expect(textsOf(await ben.sync())).toEqual([text])
    skipMinutes(61)
    await tidy(relays[0].services)
    expect(await ben.sync()).toMatchObject({ messages: [], call: null })
    skipMinutes(180 * 24 * 60)
    await tidy(relays[0].services)
    expect((await ben.sync()).error).toBe('unauthorized')
  })

  test("one household never reaches another's, and a revoked page is cut off", async (context) => {
    const relays = await startTwo(context)
    const [ours, theirs] = await times(2, () => openIntercom(relays))
    const [anna, stranger] = [await ours.pair('Anna'), await theirs.pair('Stranger')]
    await ours.sync({ callId: 'one' })
    await ours.say('m', 'Private')

    await stranger.reply({ id: 'r', kind: 'coming', callId: 'one' })
    await theirs.post('/intercom/revoke', { listenerId: anna.id })
    expect(await stranger.sync({ received: ['m'] })).toMatchObject({ call: null, messages: [] })
    expect((await stranger.visit(`/listen/${anna.id}`)).status).toBe(401)
    expect((await ours.sync({ callId: 'one' })).replies).toEqual([])
    expect(await anna.sync()).toMatchObject({ call: { ringing: true }, messages: [{}] })

    const waiting = await holdSync(relays[1], anna, context)
    await ours.post('/intercom/revoke', { listenerId: anna.id })
    expect((await waiting.reply).error).toBe('unauthorized')
    expect((await anna.reply({ id: 'r', kind: 'coming' })).status).toBe(401)
    await relays[0].post('/intercom/close', { intercomToken: theirs.token })
    expect((await stranger.sync()).error).toBe('unauthorized')
  })

  test('a code pairs one browser, within ten minutes, unless withdrawn', async (context) => {
    const relays = await startTwo(context)
    const app = await openIntercom(relays)
    const join = async ({ code }) => (await relays[1].browser()('/listen', { code })).status
    const invite = async () => (await app.invite('Anna')).body

    const [replaced, { code }] = [await invite(), await invite()]
    expect(await join(replaced)).toBe(400)
    const typed = { code: ` ${code.toLowerCase().replace('-', ' ')}` }
    expect((await times(3, () => join(typed))).sort()).toEqual([303, 400, 400])
    const withdrawn = await invite()
    await app.post('/intercom/revoke', withdrawn)
    expect(await join(withdrawn)).toBe(400)
    const old = await invite()
    skipMinutes(11)
    expect(await join(old)).toBe(400)
    expect(await app.sync()).toMatchObject({ inviting: false, listeners: [{ name: 'Anna' }] })
  })
})

test('PostgreSQL holds nothing readable, and misses whoever falls silent', async (context) => {
  const url = await scratchUrl(context)
  const relays = await onPostgres(url)
  const app = await openIntercom(relays)
  const anna = await app.pair('Annabel', 'Samantha')
  await app.say('m', 'I am thirsty')
  const tables = ['intercoms', 'intercom_listeners', 'intercom_messages']
  const rows = await times(3, (index) => runSql(url, `TABLE ${tables[index]}`))
  expect(rows.flat()).toHaveLength(3)
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Annabel|Samantha|thirsty|${app.token}`))
  await anna.sync({ received: ['m'] })
  expect(await runSql(url, 'TABLE intercom_messages')).toMatchObject([{ sealed_body: null }])

  await runSql(url, "UPDATE intercoms SET seen_at = now() - interval '17 s'")
  expect((await anna.sync()).appPresent).toBe(false)
  await runSql(url, "UPDATE intercom_listeners SET heard_at = now() - interval '17 s'")
  expect((await app.sync()).listeners[0].listening).toBe(false)

  await app.say('n', 'Never collected')
  skipMinutes(24 * 60 - 1)
  await tidy(relays[0].services)
  expect(await runSql(url, 'TABLE intercom_messages')).toEqual([])
})

test('a Call made while the listening connection is broken still rings', async (context) => {
  const url = await scratchUrl(context)
  const relays = await onPostgres(url)
  const app = await openIntercom(relays)
  const waiting = await holdSync(relays[1], await app.pair('Anna'), context)
  const cut = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'`
  await expect.poll(() => runSql(url, cut), { timeout: 10_000 }).toHaveLength(1)
  await app.sync({ callId: 'one' })
  expect((await waiting.reply).call.ringing).toBe(true)
})

describe('on one instance', () => {
  async function start() {
    const relay = await startRelay()
    return openIntercom([relay, relay])
  }

  test('what passes a limit is refused, and a Call still goes through', async () => {
    const app = await start()
    const anna = await app.pair('Anna')
    for (let more = 0; more < 9; more++) await app.pair('Another')
    expect((await app.invite('Eleventh')).status).toBe(413)
    expect((await app.say('m', 'a'.repeat(2001))).status).toBe(400)
    expect((await anna.reply({ id: 'r', kind: 'text', text: 'a'.repeat(201) })).status).toBe(400)
    const sent = await times(121, (index) => app.say(`m${index}`, 'Hello'))
    expect(sent.filter(({ status }) => status === 429)).toHaveLength(1)
    await app.sync({ callId: 'one' })
    expect((await anna.sync()).call.ringing).toBe(true)
  })

  test('names stay text in each language, and another site cannot use the page', async () => {
    const app = await start()
    const anna = await app.pair('<i>Anna', '"><script>$&')
    for (const { tag, listen } of Object.values(TEXT)) {
      const { html } = await anna.visit(`/listen/${anna.id}?lang=${tag}`)
      expect(html).toContain(
        listen.calling.split('{{name}}').join('&quot;&gt;&lt;script&gt;$&amp;')
      )
      expect(html).not.toMatch(/<i>|<script>/)
    }
    const unpair = (headers) => anna.visit(`/listen/${anna.id}/unpair`, {}, headers)
    expect((await unpair({ origin: 'https://elsewhere.example' })).status).toBe(403)
    expect((await app.sync()).listeners).toHaveLength(1)
    await unpair()
    expect((await app.sync()).listeners).toEqual([])
  })
})
