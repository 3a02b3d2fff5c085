import { randomBytes } from 'node:crypto'
import { afterEach, vi } from 'vitest'
import type { LocalNetwork } from '@/lib/home/local-network'
import { loadMatter } from '@/lib/matter/load'
import { assistantStore } from '@/lib/stores/assistant'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { localDeviceStore } from '@/lib/stores/local-devices'
import { matterPairingStore } from '@/lib/stores/matter-pairing'
import { createEmitter } from '@/lib/utils/emitter'
import { createTestDevice } from '@/test/support/test-app'
import type { DeviceName } from '../../matter/device-types'
import { startVirtualHome } from '../../matter/virtual-home'

// Reading its files takes real time, which the moved clock would outrun.
await loadMatter(randomBytes, async () => {})

const STEP_MS = 25
export const HOME_WIFI = [{ address: '127.0.0.1', prefixLength: 32 }]

// Closing needs the moved clock, and this hook runs before the shared one puts the real clock back.
const closings: (() => Promise<void>)[] = []
afterEach(async () => {
  for (const close of closings.splice(0)) await close()
})

/** Moves the clock in small steps, with every packet delivered between them. */
export async function pass(ms: number, isDone: () => unknown = () => false) {
  for (let passed = 0; passed < ms && !isDone(); passed += STEP_MS) {
    await vi.advanceTimersByTimeAsync(STEP_MS)
  }
}

export async function until(isSo: () => unknown, withinMs = 120_000) {
  await pass(withinMs, isSo)
  if (!isSo()) throw new Error(`Not within ${withinMs} ms: ${isSo}`)
}

export async function finish<Result>(work: PromiseLike<Result>) {
  let isDone = false
  const note = () => (isDone = true)
  work.then(note, note)
  await until(() => isDone)
  return work
}

/** The app's stores among virtual devices, with no link and no relay, under a clock that the test moves. */
export async function startHousehold(...names: DeviceName[]) {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  })
  const virtual = await finish(startVirtualHome(names))
  const moves = createEmitter<typeof HOME_WIFI>()
  let addresses = HOME_WIFI
  let life = 0

  const localNetwork: LocalNetwork = {
    ...virtual.network,
    watchAddresses(listener) {
      listener(addresses)
      return moves.on(listener)
    },
    async openUdp(family, onDatagram) {
      const born = life
      const isAlive = () => born === life && !household.isKilled()
      const socket = await virtual.network.openUdp(family, (datagram) => {
        if (isAlive()) onDatagram(datagram)
      })
      household.socketsOpened++
      return {
        ...socket,
        async send(datagram) {
          household.sentTo.add(`${datagram.address} ${datagram.port}`)
          if (isAlive() && addresses === HOME_WIFI) await socket.send(datagram)
        },
      }
    },
  }
  const phone = await createTestDevice({ localNetwork })

  const household = {
    ...virtual.devices,
    phone,
    localNetwork,
    app: await finish(phone.launch()),
    socketsOpened: 0,
    sentTo: new Set<string>(),
    home: () => homeDeviceStore(household.app).getState(),
    local: () => localDeviceStore(household.app).getState(),
    commands: () => homeCommandStore(household.app).getState(),
    pairing: () => matterPairingStore(household.app).getState(),
    stateOf: (id: string) =>
      household.home().allDevices.find((one) => one.endpointId === id)?.state,
    moveTo: (next: typeof HOME_WIFI) => moves.emit((addresses = next)),
    send: (endpointId: string, action: string, value: unknown) =>
      finish(household.commands().send({ endpointId, action, value })),
    async enter(code: string) {
      household.pairing().setCode(code)
      await finish(household.pairing().pair())
      return household.pairing()
    },
    async add(name: DeviceName) {
      const { failure, addedIds } = await household.enter(household[name].codes.manualPairingCode)
      if (failure) throw new Error(`The ${name} was not added: ${failure}`)
      return addedIds[0]
    },
    async ask(text: string) {
      const assistant = assistantStore(household.app)
      const last = () => assistant.getState().exchanges.at(-1)
      assistant.getState().ask(text)
      await until(() => last().status !== 'sent')
      return last()
    },
    openHome() {
      household.home().wake()
      return finish(household.home().refresh())
    },
    /** Asked at every packet, so that a test can cut the app off at an exact point. */
    isKilled: () => false,
    /** As when the system kills the app: it takes leave of no device. */
    async restart(meanwhile?: () => Promise<void>) {
      life++
      household.isKilled = () => false
      household.app = await finish(phone.launch(meanwhile))
      await finish(household.local().loaded)
    },
  }

  closings.push(async () => {
    await finish(household.app.stop())
    await finish(virtual.close())
    await pass(1000)
  })
  return household
}
