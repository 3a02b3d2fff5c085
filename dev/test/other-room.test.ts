import { expect, test } from 'vitest'
import { standingOf, wordStanding } from '@/lib/intercom/standing'
import { callStore } from '@/lib/stores/call'
import { erasureStore } from '@/lib/stores/erasure'
import { intercomStore } from '@/lib/stores/intercom'
import { intercomPairingStore } from '@/lib/stores/intercom-pairing'
import { noticeStore } from '@/lib/stores/notices'
import { relayStore } from '@/lib/stores/relay'
import { createTestDevice } from '@/test/support/test-app'
import { joinWith } from '../../relay-server/test/support/listener'
import { startRelay } from '../../relay-server/test/support/relay'
import { startVirtualTime } from '../../relay-server/test/support/virtual-time'

const soon = (read) => expect.poll(read, { interval: 5, timeout: 10_000 })

async function start() {
  const relay = await startRelay()
  const device = await createTestDevice({ relayAddress: relay.url })
  await device.launch()
  const [intercom, pairing, calls, notices] = [
    intercomStore,
    intercomPairingStore,
    callStore,
    noticeStore,
  ].map((store) => () => store(device.runningApp()).getState())
  return {
    ...{ relay, device, intercom, pairing, calls },
    notice: () => notices().notice?.text,
    standing: () =>
      wordStanding(device.runningApp().i18n, standingOf(intercom(), calls().call?.id)),
    async pair(name) {
      await pairing().begin({ name, callerName: 'Sam' })
      const page = await joinWith(relay.url, pairing().pairing.invite.code)
      await page.sync()
      return page
    },
  }
}

test('it makes no request before a browser is paired, or after the last is revoked', async () => {
  const pass = startVirtualTime()
  const { relay, device, calls, pair, pairing } = await start()
  calls().start()
  await pass(10_000)
  expect(relay.received).toEqual([])

  await pairing().revoke((await pair('Anna')).id)
  await pass(20_000)
  expect(relay.received.at(-1).path).toBe('/intercom/close')
  expect(device.secrets.has('intercomToken')).toBe(false)
})

test('a silent page, a silent relay and a hidden app are each missed within 30 s', async () => {
  const pass = startVirtualTime()
  const { relay, device, standing, notice, pair } = await start()
  const anna = await pair('Anna')
  await pass(1000)
  expect(standing()).toBe('Anna is listening')
  await pass(29_000)
  expect(standing()).toBe('No other room is listening')

  device.setForeground(false)
  await pass(20_000)
  expect((await anna.sync()).appPresent).toBe(false)
  device.setForeground(true)
  await pass(1000)
  expect((await anna.sync()).appPresent).toBe(true)

  relay.setBehaviour({ mode: 'never' })
  await pass(23_000)
  expect([standing(), notice()]).toEqual(Array(2).fill('No line to the other room'))
})

test('only a Coming to this very Call ends it', async () => {
  const { calls, intercom, standing, pair } = await start()
  const [anna, ben] = [await pair('Anna'), await pair('Ben')]
  calls().start()
  const callId = calls().call.id
  await soon(standing).toBe('Anna, Ben are listening')
  await anna.sync({ ringingFor: callId })
  await soon(standing).toBe('Ringing for Anna')

  await anna.reply({ id: 'a', kind: 'coming', callId: 'an-earlier-call' })
  await anna.reply({ id: 'b', kind: 'text', text: 'At the shops' })
  await anna.reply({ id: 'c', kind: 'cannot', callId })
  await anna.sync()
  await soon(standing).toBe('Anna can’t come')
  expect([intercom().unread, calls().call.id]).toEqual([3, callId])
  await ben.reply({ id: 'd', kind: 'coming', callId })
  await soon(calls).toMatchObject({ call: null, ended: { by: 'Ben' } })
})

test('a Coming that arrives minutes late ends no Call, and the pages ring again', async () => {
  const pass = startVirtualTime()
  const { relay, calls, notice, pair } = await start()
  const anna = await pair('Anna')
  calls().start()
  await pass(1000)
  relay.setBehaviour({ mode: 'refuse', error: 'relay_unavailable', path: '/intercom/sync' })
  await pass(10_000)
  await anna.reply({ id: 'a', kind: 'coming', callId: calls().call.id })
  await pass(120_000)
  expect((await anna.sync()).call.ringing).toBe(false)

  relay.setBehaviour({ mode: 'normal' })
  await pass(6000)
  expect(calls().ended).toBeNull()
  expect(notice()).toMatch(/^Anna, at .*: Coming$/)
  expect((await anna.sync()).call.ringing).toBe(true)
})

test('an app that comes back to the front claims no listener from before', async () => {
  const pass = startVirtualTime()
  const { device, calls, standing, pair } = await start()
  await pair('Anna')
  calls().start()
  device.setForeground(false)
  await pass(1000)
  calls().cancel()
  await pass(30_000)
  device.setForeground(true)
  expect(standing()).toBe('Reaching the other room…')
})

test('a message that is pressed twice, or whose answer is lost, arrives once', async () => {
  const { relay, device, intercom, pair } = await start()
  const anna = await pair('Anna')
  relay.setBehaviour({ mode: 'lose-reply', path: '/intercom/messages' })
  intercom().send('Tea, please')
  await soon(() => intercom().entries).toMatchObject([{ status: 'failed' }])
  relay.setBehaviour({ mode: 'normal' })
  intercom().send('Tea, please')
  intercom().send('Tea, please')
  await soon(() => intercom().entries).toMatchObject([{ status: 'held', reached: [] }])

  const { messages } = await anna.sync()
  expect(messages).toHaveLength(1)
  await anna.sync({ received: [messages[0].body.id] })
  await soon(() => intercom().entries).toMatchObject([{ reached: ['Anna'] }])
  await erasureStore(device.runningApp()).getState().erase({ of: 'history' })
  expect(intercom().entries).toEqual([])
})

test('a pairing outlives a restart and a failed revoke, but not a change of relay', async () => {
  const { relay, device, standing, notice, pair, pairing } = await start()
  const anna = await pair('Anna')
  relay.setBehaviour({ mode: 'refuse', error: 'relay_unavailable', path: '/intercom/revoke' })
  await device.launch()
  await soon(standing).toBe('Anna is listening')
  await pairing().revoke(anna.id)
  expect(notice()).toBe('Not unpaired. Check the connection.')

  const { url } = await startRelay()
  await relayStore(device.runningApp()).getState().changeAddress(url)
  expect(standing()).toBe('No browser is paired')
  await soon(anna.sync).toMatchObject({ error: 'unauthorized' })
})
