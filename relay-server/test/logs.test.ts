import { expect, test, vi } from 'vitest'
import { STAFF_TEST_PASSWORD as password } from '../../dev/relay/start'
import { createLogger } from '../src/log'
import { startRelay } from './support/relay'

test('logs name each route and failure, and hold no token, code or words', async () => {
  let log = ''
  const relay = await startRelay({
    logger: createLogger('debug', { write: (line) => (log += line) }),
  })
  const words = 'my-private-words'
  const { code, linkToken } = await relay.beginLink()
  const { accessToken, refreshToken } = await relay.linkHousehold()
  const install = await relay.newInstall()
  const failure = new TypeError(`${words}\n    at ${words}`, { cause: refreshToken })
  vi.spyOn(relay.services.provider, 'ask').mockRejectedValue(
    Object.assign(failure, { accessToken })
  )

  await relay.browser()(`/link?code=${code}`)
  await relay.browser()('/staff/sign-in', { password })
  await relay.post('/assistant/link/status', { linkToken })
  await relay.post('/assistant/token', { refreshToken })
  await relay.as(accessToken).post('/assistant/ask', { text: words })
  await relay.as(accessToken).post('/assistant/ask', words)
  await relay.get(`/${words}`)
  await install.post('/support/messages', { body: words })

  await vi.waitFor(() => expect(log).toContain('"route":"/support/messages","status":200'))
  expect(log).toMatch(/"type":"TypeError".*logs\.test\.ts/)
  for (const secret of [
    words,
    code,
    linkToken,
    accessToken,
    refreshToken,
    install.token,
    password,
  ]) {
    expect(log).not.toContain(secret)
  }
})
