import { expect, onTestFinished, vi } from 'vitest'
import { assistantStore } from '@/lib/stores/assistant'
import { bedStore } from '@/lib/stores/bed'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { linkStore } from '@/lib/stores/link'
import { noticeStore } from '@/lib/stores/notices'
import { resumeRequests } from '@/lib/stores/resume-requests'
import { createTestDevice } from '@/test/support/test-app'
import { createLogger } from '../../../relay-server/src/log'
import { startDevRelay } from '../../relay/start'

export const MINUTE = 60_000
export const LIGHT_ON = { endpointId: 'bedside-light', action: 'power', value: true } as const

const realSetTimeout = setTimeout

/** Lets real time pass for the loopback calls, while the app's clock stands still. */
export const settle = (ms = 60) => new Promise((resolve) => realSetTimeout(resolve, ms))

export const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms)

export async function until(isSo: () => unknown) {
  for (let tries = 0; tries < 2000 && !isSo(); tries++) await settle(5)
  expect(isSo(), String(isSo)).toBeTruthy()
}

/** The app's stores against the real relay on loopback, under a clock that the test moves. */
export async function startApp() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] })
  const relay = await startDevRelay({ logger: createLogger('silent') })
  onTestFinished(async () => {
    vi.useRealTimers()
    await relay.close()
  })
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
      const startsAt = Date.now() + afterMs
      vi.clearAllTimers()
      vi.setSystemTime(startsAt)
      const { openDatabase, secrets } = device.services
      phone.device = await createTestDevice({ relayAddress: relay.url, openDatabase, secrets })
      phone.device.setOnline(online)
      phone.app = await phone.device.launch()
      await resumeRequests(phone.app)
      await settle()
    },
  }
  await phone.link().loaded
  return phone
}

export async function startLinkedApp() {
  const phone = await startApp()
  await phone.linkUp()
  await resumeRequests(phone.app)
  await phone.home().refresh()
  return phone
}
