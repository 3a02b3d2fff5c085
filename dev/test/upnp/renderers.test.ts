import { expect, onTestFinished, test, vi } from 'vitest'
import { assistantStore } from '@/lib/stores/assistant'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { localDeviceStore } from '@/lib/stores/local-devices'
import { rendererSearchStore } from '@/lib/stores/renderer-search'
import { createTestDevice } from '@/test/support/test-app'
import { createVirtualRenderers } from '../../upnp/virtual-renderers'

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms)
const unavailable = () => Promise.reject(new Error('Not needed here'))

async function startHome({ maySendMulticast = true } = {}) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] })
  onTestFinished(() => void vi.useRealTimers())
  const { network, devices } = createVirtualRenderers()
  const upnpNetwork = Object.assign(network, { maySendMulticast })
  const phone = await createTestDevice({ upnpNetwork, models: { read: unavailable } })
  const stateOf = (store) => store(phone.runningApp()).getState()
  const launch = () => phone.launch().then(() => stateOf(localDeviceStore).loaded)
  const finish = (work) => pass(8000).then(() => work)
  const search = (address) =>
    finish(stateOf(rendererSearchStore).search(address)).then(() => stateOf(rendererSearchStore))
  const shown = () => stateOf(homeDeviceStore).devices
  await launch()

  return {
    ...devices,
    ...{ network, phone, stateOf, launch, search, shown },
    add: (address) => search(address).then(({ add, found }) => finish(add(found[0]))),
    refresh: () => finish(stateOf(homeDeviceStore).refresh()),
    send: (action, value) =>
      finish(stateOf(homeCommandStore).send({ endpointId: shown()[0].endpointId, action, value })),
    ask: (text) =>
      finish(stateOf(assistantStore).ask(text)).then(() =>
        stateOf(assistantStore).exchanges.at(-1)
      ),
  }
}

test('a search finds each renderer once, and nothing is sent before one', async () => {
  const home = await startHome()
  const sent = [vi.spyOn(home.network, 'openUdp'), vi.spyOn(home.network, 'request')]
  await home.launch()
  await home.refresh()
  expect(sent.flatMap(({ mock }) => mock.calls)).toEqual([])
  expect((await home.search('')).found).toMatchObject([
    { label: 'Kitchen radio', kind: 'speaker' },
    { label: '[TV] Living room', kind: 'tv' },
  ])
})

test('with no link, typed requests work a TV that was added by address before a restart', async () => {
  const home = await startHome({ maySendMulticast: false })
  await home.add(' 192.168.001.041 ')
  await home.launch()
  home.tv.volume = 50
  expect((await home.ask('tv quieter')).replyText).toBe('Done. TV volume 40.')
  await home.ask('mute the tv')
  await home.ask('pause')
  expect(home.tv).toMatchObject({ volume: 40, mute: true, transport: 'PAUSED_PLAYBACK' })
  await home.ask('play')
  expect(home.shown()[0].state).toEqual({ available: true, volume: 40, mute: true, play: true })
})

test('volume follows the radio’s own scale and limit, and live radio stops for a pause', async () => {
  const { add, send, radio, shown } = await startHome()
  await add(radio.address)
  expect([await send('volume', 30), await send('play', false)]).toEqual(['done', 'done'])
  expect(radio).toMatchObject({ volume: 10, transport: 'STOPPED' })
  expect(await send('play', false)).toBe('done')
  radio.volumeLimit = 16
  expect(await send('volume', 90)).toBe('done')
  expect(shown()[0].state.volume).toBe(50)
  radio.transport = 'NO_MEDIA_PRESENT'
  expect(await send('play', true)).toBe('deviceRefused')
})

test('a command to an unplugged radio fails after 8 s, and never runs later', async () => {
  const { add, send, refresh, radio, shown } = await startHome()
  await add(radio.address)
  radio.isPlugged = false
  expect(await send('mute', true)).toBe('deviceSilent')
  await refresh()
  expect(shown()[0].state).toMatchObject({ available: false, mute: false })
  await send('mute', true)
  radio.isPlugged = true
  await pass(60_000)
  await refresh()
  expect(shown()[0].state.available).toBe(true)
  expect(radio.mute).toBe(false)
})

test('a radio whose first answer comes after the time-out is not commanded', async () => {
  const { add, refresh, send, radio, network } = await startHome()
  await add(radio.address)
  await refresh()
  const { request } = network
  vi.spyOn(network, 'request').mockImplementationOnce((late) =>
    new Promise((resolve) => setTimeout(resolve, 9000)).then(() => request(late))
  )
  expect(await send('mute', true)).toBe('deviceSilent')
  await pass(60_000)
  expect(radio.mute).toBe(false)
})

test('a TV that is off holds up a refresh for under a second', async () => {
  const { add, stateOf, tv } = await startHome()
  await add(tv.address)
  tv.isPlugged = false
  const refreshed = vi.fn()
  stateOf(homeDeviceStore).refresh().then(refreshed)
  await pass(900)
  expect(refreshed).toHaveBeenCalled()
})

test('when two swap addresses, a command still goes to the one that was meant', async () => {
  const { add, refresh, send, radio, tv } = await startHome()
  await add(radio.address)
  await refresh()
  ;[radio.address, tv.address] = [tv.address, radio.address]
  await pass(60_000)
  expect(await send('mute', true)).toBe('done')
  expect([radio.mute, tv.mute]).toEqual([true, false])
})

test('with no multicast a new port is found, and a new address is typed without loss', async () => {
  const home = await startHome({ maySendMulticast: false })
  await home.add(home.tv.address)
  await home.refresh()
  home.stateOf(localDeviceStore).label(home.shown()[0].endpointId, { name: 'Telly', room: 'Den' })
  home.tv.port++
  expect(await home.send('mute', true)).toBe('done')
  home.tv.address = '192.168.1.77'
  expect(await home.send('mute', false)).toBe('deviceSilent')
  await home.add(home.tv.address)
  expect(await home.send('mute', false)).toBe('done')
  expect(home.shown()).toMatchObject([{ name: 'Telly', room: 'Den' }])
})

test('a command waits for Wi-Fi, and a removed radio stays removed', async () => {
  const { add, stateOf, phone, radio, shown, launch } = await startHome()
  await add(radio.address)
  phone.setOnline(false)
  stateOf(homeCommandStore).send({ endpointId: shown()[0].endpointId, action: 'mute', value: true })
  await pass(60_000)
  expect(radio.mute).toBe(false)
  phone.setOnline(true)
  await pass(1000)
  expect(radio.mute).toBe(true)
  await stateOf(homeCommandStore).removeDevice(shown()[0])
  await launch()
  expect(shown()).toEqual([])
})

test('each failure to add has its own cause, and adds nothing', async () => {
  const { search, add, stateOf, phone, radio, tv, shown } = await startHome()
  expect((await search('tv.example.org')).failure).toBe('badAddress')
  expect((await search('192.168.1.99')).failure).toBe('noAnswer')
  tv.allowsControl = false
  expect(await add(tv.address)).toBe(false)
  expect(stateOf(rendererSearchStore).failure).toBe('refused')
  radio.isPlugged = tv.isPlugged = false
  expect((await search('')).failure).toBe('noneFound')
  phone.setOnline(false)
  expect((await search('')).failure).toBe('noWifi')
  expect(shown()).toEqual([])
})
