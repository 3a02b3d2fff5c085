import type { Device } from '@glancewell/core/contract/home'
import pTimeout from 'p-timeout'
import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { callStore } from '@/lib/stores/call'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { COMMAND_TIMEOUT_MS } from '@/lib/stores/home-devices'
import { profileStore } from '@/lib/stores/profile'
import { MINUTE_MS } from '@/lib/utils/time'
import type { App } from './app'
import { providerOf } from './home-providers'
import { pause } from './pause'

/** Far slower than the three flashes a second that can bring on a seizure. */
const HALF_FLASH_MS = 1500
const FLASHES = 3
const BETWEEN_BURSTS_MS = 8000
/** Any later, and someone has probably set the lamp as they want it. */
const PUT_BACK_WITHIN_MS = 10 * MINUTE_MS

const borrowedSchema = z.object({ endpointId: z.string(), power: z.boolean(), at: z.number() })
type Borrowed = z.infer<typeof borrowedSchema>

/** How the lamp was found. It is stored before the first flash, so that a restart can put it back. */
const stored = deviceValue('borrowedLamp', borrowedSchema.nullable())

/** Never a plug, which may power something that must stay on. */
export function canFlash({ kind, capabilities }: Device) {
  return kind === 'light' && capabilities.includes('power')
}

/** Flashes the chosen lamp in bursts while a Call lasts. After each it is as it was found. */
export function startCallLamp(app: App) {
  const calls = callStore(app)
  const failed = app.log.catching('flash lamp')
  const chosen = () => calls.getState().call && profileStore(app).getState().profile.callLamp
  const inTime = <Result>(work: Promise<Result>) =>
    pTimeout(work, { milliseconds: COMMAND_TIMEOUT_MS, signal: app.signal })
  const isInReach = (endpointId: string) => providerOf(app, endpointId).standing === 'ready'
  let borrowed: Borrowed | null = null
  let running = false

  async function keep(next: Borrowed | null) {
    borrowed = next
    await inTime(stored.write(app.db, next)).catch(failed)
  }

  /** It bypasses the outbox, since a flash that came late would be no flash. */
  async function switchNow(endpointId: string, value: boolean) {
    const giveUp = new AbortController()
    const { signal } = giveUp
    const sending = { id: app.services.newId(), signal, isTooLate: () => signal.aborted }
    const sent = providerOf(app, endpointId).send({ endpointId, action: 'power', value }, sending)
    await inTime(sent).finally(() => giveUp.abort())
  }

  async function readPower(endpointId: string) {
    const provider = () => providerOf(app, endpointId)
    if (!isInReach(endpointId)) return undefined
    provider().wake?.()
    await inTime(provider().refresh())
    const lamp = provider().devices.find((device) => device.endpointId === endpointId)
    return lamp?.state.available && canFlash(lamp) ? lamp.state.power : undefined
  }

  async function burst(endpointId: string) {
    const power = await readPower(endpointId)
    const commands = homeCommandStore(app)
    const isInUse = () =>
      commands.getState().commands.some(({ command }) => command.endpointId === endpointId)
    if (power === undefined || !chosen() || isInUse()) return
    // Whatever the user asks of the lamp meanwhile stands.
    const stopWatching = commands.subscribe(() => borrowed && isInUse() && keep(null))
    try {
      await keep({ endpointId, power, at: Date.now() })
      for (let half = 1; half < 2 * FLASHES && borrowed && chosen(); half++) {
        if (app.signal.aborted || !isInReach(endpointId)) return
        await switchNow(endpointId, half % 2 === 1 ? !power : power)
        await pause(app, HALF_FLASH_MS)
      }
    } finally {
      stopWatching()
    }
  }

  async function putBack({ endpointId, power, at }: Borrowed) {
    if (Math.abs(Date.now() - at) > PUT_BACK_WITHIN_MS) return keep(null)
    const { send } = homeCommandStore(app).getState()
    const ending = await send({ endpointId, action: 'power', value: power }, { quiet: true })
    if (ending === 'done' || ending === 'withdrawn') await keep(null)
  }

  async function run() {
    if (running) return
    running = true
    while (!app.signal.aborted && (borrowed || chosen())) {
      const lamp = chosen()
      if (lamp && !borrowed) await burst(lamp).catch(failed)
      if (borrowed && !app.signal.aborted) await putBack(borrowed)
      if (borrowed || chosen()) await pause(app, BETWEEN_BURSTS_MS)
    }
    running = false
  }

  const loaded = inTime(stored.read(app.db)).then((left) => void (borrowed = left), failed)
  calls.subscribe(() => loaded.then(run))
  void loaded.then(run)
}
