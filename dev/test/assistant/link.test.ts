import { expect, onTestFinished, test, vi } from 'vitest'
import { relayStore } from '@/lib/stores/relay'
import { hashToken } from '../../../relay-server/src/keyring'
import { startDevRelay } from '../../relay/start'
import { LIGHT_ON, MINUTE, pass, settle, startApp, startLinkedApp, until } from './linked-app'

const tokensOn = ({ device }) => [...device.secrets.keys()].filter((name) => /token/i.test(name))

/** Gives a way to ask whether the relay still honours the token that the app now holds. */
async function watchRefreshToken({ app, relay }) {
  const token = await (await relayStore(app).getState().client()).readToken('refreshToken')
  return () => relay.services.households.refresh(token).then(Boolean, () => false)
}

test('a link outlives a restart, with the refresh token in secure storage alone', async () => {
  const phone = await startLinkedApp()
  const accessToken = phone.calls('/home/devices')[0].headers.authorization!.split(' ')[1]
  await phone.restart()
  await phone.home().refresh()

  expect(phone.link()).toMatchObject({ status: 'linked', hasHome: true })
  expect(phone.home().reading).toBe('done')
  const { refreshToken } = phone.calls('/assistant/token')[0].body as { refreshToken: string }
  const secret = await phone.app.services.secrets.read('refreshToken')
  const stored = JSON.stringify(await phone.app.db.getAllAsync('SELECT * FROM device_values', []))
  expect(secret).toContain(refreshToken)
  expect(stored).not.toContain(refreshToken)
  expect(secret + stored).not.toContain(accessToken)
})

test('a link without a home says so', async () => {
  const phone = await startApp()
  await phone.linkUp(false)
  expect(phone.link()).toMatchObject({ status: 'linked', hasHome: false })
})

test('a code that nobody confirms runs out', async () => {
  const phone = await startApp()
  const linking = phone.link().begin()
  await until(() => phone.link().offer)
  vi.setSystemTime(Date.now() + 120 * MINUTE)
  await pass(2000)
  await linking
  expect(phone.link()).toMatchObject({
    status: 'unlinked',
    offer: null,
    failureReason: 'codeExpired',
  })
})

test('a cancelled code can no longer be confirmed', async () => {
  const phone = await startApp()
  void phone.link().begin()
  await until(() => phone.link().offer)
  const { code } = phone.link().offer!
  phone.link().cancel()
  await phone.restart()
  await expect(phone.relay.confirmLink(code)).rejects.toThrow('No link is waiting')
  expect(phone.link().status).toBe('unlinked')
  expect(tokensOn(phone)).toEqual([])
})

test('a link that was begun before a restart is collected after it', async () => {
  const phone = await startApp()
  void phone.link().begin()
  await until(() => phone.link().offer)
  const { offer } = phone.link()
  await phone.restart()
  expect(phone.link()).toMatchObject({ status: 'linking', offer })
  await phone.relay.confirmLink(offer!.code)
  await pass(2000)
  await until(() => phone.link().status === 'linked')
  await phone.restart()
  expect(phone.link()).toMatchObject({ status: 'linked', linking: false })
})

test('linking again keeps the devices and the queue, until another home is confirmed', async () => {
  const phone = await startLinkedApp()
  const { devices } = phone.home()
  const isAlive = await watchRefreshToken(phone)
  phone.device.setOnline(false)
  phone.commands().send(LIGHT_ON)
  phone.relay.setBehaviour({ mode: 'lose-reply' })
  await phone.link().begin()
  expect(phone.link()).toMatchObject({ status: 'linked', failureReason: 'unreachable' })
  expect([phone.home().devices, phone.commands().commands.length]).toEqual([devices, 1])

  phone.relay.setBehaviour({ mode: 'normal' })
  await phone.linkUp()
  phone.device.setOnline(true)
  await settle()
  expect([phone.sent('/home/command'), await isAlive()]).toEqual([0, false])
})

test.each([
  ['a minute later', () => pass(MINUTE)],
  ['at the next start', (phone) => phone.restart()],
])('an unlink during an outage reaches the relay %s', async (_when, goOn) => {
  const phone = await startLinkedApp()
  const isAlive = await watchRefreshToken(phone)
  phone.relay.setBehaviour({ mode: 'refuse', error: 'relay_unavailable' })
  await phone.link().unlink()
  await until(() => phone.notice()?.includes('will be told'))
  expect(await isAlive()).toBe(true)

  phone.relay.setBehaviour({ mode: 'normal' })
  await goOn(phone)
  await settle()
  expect([await isAlive(), tokensOn(phone)]).toEqual([false, []])
})

test('calls near the end of a token share one refresh, and the link holds', async () => {
  const phone = await startLinkedApp()
  vi.setSystemTime(Date.now() + 24 * 60 * MINUTE)
  await Promise.all([phone.home().refresh(), phone.home().refresh(), phone.home().refresh()])
  expect(phone.calls('/assistant/token')).toHaveLength(1)
  expect(phone.link().status).toBe('linked')
})

test.each([{ mode: 'lose-reply' }, { mode: 'refuse', error: 'relay_unavailable' }] as const)(
  'a refresh that fails ($mode) never expires the link',
  async (behaviour) => {
    const phone = await startLinkedApp()
    await phone.restart()
    phone.relay.setBehaviour(behaviour)
    await phone.home().refresh()
    expect(phone.link().status).toBe('linked')
    expect(phone.home().devices).not.toEqual([])

    phone.relay.setBehaviour({ mode: 'normal' })
    await phone.home().refresh()
    expect(phone.home().reading).toBe('done')
  }
)

test('a 401 expires the link, and checking again mends one that was a passing fault', async () => {
  const phone = await startLinkedApp()
  phone.relay.setBehaviour({ mode: 'refuse', error: 'unauthorized' })
  await phone.home().refresh()
  await phone.restart()
  await phone.link().recheck()
  expect(phone.link()).toMatchObject({ status: 'expired', failureReason: 'signedOut' })

  phone.relay.setBehaviour({ mode: 'normal' })
  await phone.link().recheck()
  expect(phone.link().status).toBe('linked')
})

test('unlinking forgets the token, the devices and what was queued', async () => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  phone.commands().send(LIGHT_ON)
  await phone.link().unlink()
  await settle()
  expect(tokensOn(phone)).toEqual([])
  expect(phone.home().devices).toEqual([])

  await phone.restart()
  await phone.linkUp()
  await phone.restart()
  expect(phone.calls('/home/command')).toEqual([])
})

test('a new relay address is kept, and the old relay revokes every token', async () => {
  const phone = await startLinkedApp()
  const other = await startDevRelay()
  onTestFinished(other.close)
  const isAlive = await watchRefreshToken(phone)
  const { support } = phone.relay.services.storage
  await support.addThread('thread', hashToken('token'))
  await (await relayStore(phone.app).getState().client()).writeToken('supportToken', 'token')

  await relayStore(phone.app).getState().changeAddress(other.url)
  await phone.home().refresh()
  await settle()
  expect(tokensOn(phone)).toEqual([])
  expect(other.received).toEqual([])
  expect([await isAlive(), await support.findThreadId(hashToken('token'))]).toEqual([
    false,
    undefined,
  ])

  await phone.restart()
  expect(phone.link().status).toBe('unlinked')
  expect((await relayStore(phone.app).getState().client()).address).toBe(other.url)
})

test("a build with another relay is never sent the old relay's token", async () => {
  const phone = await startLinkedApp()
  const other = await startDevRelay()
  onTestFinished(other.close)
  phone.device.services.relayAddress = other.url
  phone.app = await phone.device.launch()
  await phone.home().refresh()
  expect(other.received).toEqual([])
  expect(phone.link().status).toBe('expired')
})
