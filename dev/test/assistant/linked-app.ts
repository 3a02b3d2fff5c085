import { setImmediate, setTimeout as sleep } from 'node:timers/promises'
import axios from 'axios'
import { expect, onTestFinished, vi } from 'vitest'
import { assistantStore } from '@/lib/stores/assistant'
import { bedStore } from '@/lib/stores/bed'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { linkStore } from '@/lib/stores/link'
import { noticeStore } from '@/lib/stores/notices'
import { createTestDevice } from '@/test/support/test-app'
import { startDevRelay } from '../../relay/start'

export const MINUTE = 60_000
export const LIGHT_ON = { endpointId: 'bedside-light', action: 'power', value: true } as const

// Requests are counted as the app makes them, so "nothing was sent" needs no wait for the network.
const sentPaths: string[] = []
const unanswered = new Set<Promise<unknown>>()
const overHttp = axios.getAdapter('http')
axios.defaults.adapter = (request) => {
  const reply = overHttp(request).finally(() => unanswered.delete(reply))
  sentPaths.push(request.url!)
  unanswered.add(reply)
  return reply
}

/** Waits, with the app's clock standing still, until every request has ended and led to no other. */
export async function settle() {
  do {
    await Promise.allSettled(unanswered)
    await setImmediate()
  } while (unanswered.size > 0)
}

export const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms)

export async function until(isSo: () => unknown) {
  for (let tries = 0; tries < 2000 && !isSo(); tries++) await sleep(5)
  expect(isSo(), String(isSo)).toBeTruthy()
}

/** The app's stores against the real relay on loopback, under a clock that the test moves. */
export async function startApp() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] })
  const relay = await startDevRelay()
  onTestFinished(async () => {
    vi.useRealTimers()
    await relay.close()
  })
  sentPaths.length = 0
  const device = await createTestDevice({ relayAddress: relay.url })
  const phone = {
    relay,
    device,
    app: await device.launch(),
    link: () => linkStore(phone.app).getState(),
    assistant: () => assistantStore(phone.app).getState(),
    home: () => homeDeviceStore(phone.app).getState(),
    commands: () => homeCommandStore(phone.app).getState(),
    bed: () => bedStore(phone.app).getState(),
    notice: () => noticeStore(phone.app).getState().notice?.text,
    lastExchange: () => phone.assistant().exchanges.at(-1),
    stateOf: (id: string) => phone.home().devices.find((one) => one.endpointId === id)?.state,
    calls: (path: string) => relay.received.filter((call) => call.path === path),
    sent: (path: string) => sentPaths.filter((sentTo) => sentTo === path).length,
    async linkUp(home = true) {
      const linked = phone.link().begin()
      await until(() => phone.link().offer)
      await relay.confirmLink(phone.link().offer!.code, { home })
      await pass(2000)
      await linked
    },
    /** Ends the app, moves the wall clock, and starts it again on the same storage. */
    async restart({ afterMs = 0, online = true } = {}) {
      await settle()
      await phone.app.stop()
      vi.setSystemTime(Date.now() + afterMs)
      device.setOnline(online)
      phone.app = await device.launch()
      await settle()
    },
  }
  await phone.link().loaded
  return phone
}

export async function startLinkedApp() {
  const phone = await startApp()
  await phone.linkUp()
  await phone.home().refresh()
  return phone
}
