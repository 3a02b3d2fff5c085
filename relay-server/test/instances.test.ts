import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { connect as connectSocket, createServer, type Socket } from 'node:net'
import { pipeline } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'
import { Client } from 'pg'
import { expect, onTestFinished, test, vi } from 'vitest'
import { runSql } from '../../dev/relay/scratch-database'
import { STAND_IN_CODE } from '../../dev/relay/stand-in-sign-in'
import { connect, scratchUrl } from './support/postgres'
import { LIGHT_ON, RAISE_HEAD, startRelay, STOP, times } from './support/relay'

/** They start together on an empty database, so they also race to migrate it. */
const startTwo = (url: string) => times(2, async () => startRelay({ storage: await connect(url) }))

test('a link begun on one instance finishes on another, and no secret is stored', async (context) => {
  const url = await scratchUrl(context)
  const [a, b] = await startTwo(url)
  const { code, linkToken } = await a.beginLink()
  const cookies = new Map()
  const { location } = await b.browser(cookies)('/link/home', { code, address: 'home.example' })
  const pending = await runSql(url, 'TABLE pending_links')
  const state = new URL(location).searchParams.get('state')
  await a.browser(cookies)(`/link/callback?code=${STAND_IN_CODE}&state=${state}`)

  const { accessToken, refreshToken } = (await b.post('/assistant/link/status', { linkToken })).body
  const id = { 'idempotency-key': randomUUID() }
  const { body } = await a
    .as(accessToken)
    .post('/assistant/ask', { text: 'What is the weather?' }, id)
  expect(body.replyText).toContain('sunny')

  const rows = [pending, await runSql(url, 'TABLE households'), await runSql(url, 'TABLE requests')]
  expect(rows.flat()).toHaveLength(3)
  for (const secret of [
    code.replace('-', ''),
    code,
    linkToken,
    refreshToken,
    'home.example',
    'weather',
    'sunny',
  ]) {
    expect(JSON.stringify(rows)).not.toContain(secret)
  }
})

test('one step sent to two instances at once moves the bed once', async (context) => {
  const relays = await startTwo(await scratchUrl(context))
  const { accessToken } = await relays[0].linkHousehold()
  const command = vi.fn(() => sleep(300, { endpointId: 'bed' }))
  for (const relay of relays) relay.services.provider.command = command

  const permit = await relays[0].as(accessToken).permit()
  const replies = await times(6, (index) =>
    relays[index % 2].as(accessToken).post('/home/command', RAISE_HEAD, permit)
  )
  expect(replies.map(({ body }) => body)).toEqual(Array(6).fill({ endpointId: 'bed' }))
  expect(command).toHaveBeenCalledOnce()
})

test('wrong codes count across instances', async (context) => {
  const relays = await startTwo(await scratchUrl(context))
  await relays[0].services.storage
    .createLimiter({ keyPrefix: 'wrong-codes', points: 300, duration: 600 })
    .consume('127.0.0.1', 290)
  const tries = await times(14, (index) => relays[index % 2].browser()('/link', { code: 'BBBB' }))
  expect(tries.filter(({ status }) => status === 429)).toHaveLength(4)
})

test('a database that goes away gives 503, never 401, to all but Stop', async (context) => {
  const database = await startStoppableProxy(await scratchUrl(context))
  const relay = await startRelay({ storage: await connect(database.url) })
  const { accessToken, refreshToken } = await relay.linkHousehold()
  const install = await relay.newInstall()
  const statuses = async () => {
    const replies = await Promise.all([
      relay.get('/health'),
      relay.post('/assistant/link'),
      relay.post('/assistant/token', { refreshToken }),
      relay.as(accessToken).post('/home/command', LIGHT_ON),
      install.post('/support/messages', { body: 'half an emoji \ud83d' }),
    ])
    return replies.map(({ status }) => status)
  }
  expect(await statuses()).toEqual(Array(5).fill(200))
  database.stop()
  expect(await statuses()).toEqual(Array(5).fill(503))
  expect((await relay.as(accessToken).post('/home/command', STOP)).status).toBe(200)
  database.start()
  expect(await statuses()).toEqual(Array(5).fill(200))
})

/** Cuts every connection as a restart does, without stopping the server that other tests use. */
async function startStoppableProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl)
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets: Socket[] = []
  let running = true
  const server = createServer((socket) => {
    if (!running) return socket.resetAndDestroy()
    sockets.push(socket)
    pipeline(socket, connectSocket(target), socket, () => {})
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())

  const url = new URL(databaseUrl)
  url.searchParams.set('host', '127.0.0.1')
  url.searchParams.set('port', server.address().port)
  return {
    url: url.href,
    start: () => (running = true),
    stop() {
      running = false
      for (const socket of sockets) socket.destroy()
    },
  }
}
