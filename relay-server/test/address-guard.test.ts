import { once } from 'node:events'
import { createServer } from 'node:http'
import axios from 'axios'
import { expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket } from 'ws'
import { createGuardedAgents, isBlockedAddress } from '../src/address-guard'

/** Redirects to the address in its query, or else answers "ok". */
async function startLoopbackServer() {
  const onConnection = vi.fn()
  const server = createServer(({ url }, response) => {
    const [, location] = url.split('?')
    response.writeHead(location ? 302 : 200, location && { location }).end('ok')
  }).on('connection', onConnection)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  return { port: server.address().port, onConnection }
}

const get = (url: string, allowed?: string[]) =>
  axios.get(url, { ...createGuardedAgents(allowed), proxy: false })

test.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'http://localhost',
  'http://2130706433',
  'http://0x7f.1',
  'http://[::ffff:127.0.0.1]',
])('%s is refused before any connection', async (origin) => {
  const { port, onConnection } = await startLoopbackServer()
  await expect(get(`${origin}:${port}`)).rejects.toSatisfy(isBlockedAddress)
  expect(onConnection).not.toHaveBeenCalled()
})

test.each(['127.0.0.1', 'localhost'])('a WebSocket to %s is refused', async (host) => {
  const { port, onConnection } = await startLoopbackServer()
  const open = async () =>
    once(new WebSocket(`ws://${host}:${port}`, { agent: createGuardedAgents().httpAgent }), 'open')
  await expect(open()).rejects.toSatisfy(isBlockedAddress)
  expect(onConnection).not.toHaveBeenCalled()
})

test('a listed host is reached, but cannot redirect to one that is not listed', async () => {
  const [listed, other] = [await startLoopbackServer(), await startLoopbackServer()]
  expect((await get(`http://127.0.0.1:${listed.port}`, ['127.0.0.1'])).data).toBe('ok')
  expect((await get(`http://localhost:${listed.port}`, ['localhost'])).data).toBe('ok')
  await expect(
    get(`http://localhost:${listed.port}/?http://127.0.0.1:${other.port}`, ['localhost'])
  ).rejects.toSatisfy(isBlockedAddress)
  expect(other.onConnection).not.toHaveBeenCalled()
})
