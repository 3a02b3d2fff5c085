import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { BED_STEP_MS, BED_STEPS } from '@glancewell/core/bed-rules'
import type { BedStepAction } from '@glancewell/core/contract/home'
import { LRUCache } from 'lru-cache'
import { refuseLateStep } from '../late-step'
import { AssistantError, type Household, type RequestContext } from '../types'
import { motorOf, partsOf, type Bed } from './beds'
import { deadlineOf, fromNow, REPLY_LIMIT_MS, settleBy } from './deadline'
import { isAvailable, serviceCall, type Entity } from './entity'
import { confirm, type Home } from './home'
import { canSeek, canStop, isRunning, oneStepFrom, positionOf, readingOf, seekCall } from './motor'
import type { Message } from './socket'

const STOP_REPEAT_MS = 500
const SHUTDOWN_LIMIT_MS = 3000
/** By then a motor has reached its end. */
const STOP_PATIENCE_MS = 30_000

/** A bed in one household's home. */
export interface BedSite {
  household: Household
  home: Home
  bed: Bed
}

interface Step {
  motorId: string
  /** Aborts when the user stops the bed. */
  stopped: AbortController
  site: BedSite
}

/** Makes one bounded step at a time for each bed. */
export function createBedDriver(reach: (household: Household) => Promise<Home>) {
  const steps = new Map<string, Step>()
  const halts = new Set<{ key: string }>()
  const lastStops = new LRUCache<string, number>({ max: 1000 })
  const keyOf = ({ household, bed }: BedSite) => `${household.id} ${bed.endpointId}`

  /** Resolves once the bed is seen to move. The rest of the step is watched in the background. */
  async function step(site: BedSite, action: BedStepAction, context: RequestContext) {
    const { home, bed } = site
    const { end, up } = BED_STEPS[action]
    const motor = motorOf(home, bed, end)
    if (motor && !isAvailable(motor)) throw new AssistantError('device_unavailable')
    if (!motor || !(canSeek(motor) || canStop(motor))) {
      throw new AssistantError('unsupported_command')
    }
    const key = keyOf(site)
    // A stop that is still being repeated would cut the step short.
    const busy = steps.has(key) || [...halts].some((each) => each.key === key)
    if (busy || partsOf(home, bed).some(isRunning)) throw new AssistantError('bed_moving')
    if (positionOf(motor) === (up ? 100 : 0)) return

    refuseLateStep(context)
    // A stop can overtake a step whose text was still being checked.
    const overtaken = (lastStops.get(key) ?? -Infinity) > context.receivedAt
    if (overtaken) throw new AssistantError('bed_request_late')

    const stopped = new AbortController()
    const current = { site, motorId: motor.entity_id, stopped }
    const move = canSeek(motor) ? seek : runBriefly
    const { begun, ended } = move(current, motor, up, deadlineOf(context))
    steps.set(key, current)
    void ended.catch(() => {}).then(() => steps.get(key) === current && steps.delete(key))
    await Promise.race([begun, once(stopped.signal, 'abort')]).catch((error) => {
      if (!stopped.signal.aborted) throw error
    })
  }

  function seek({ site, stopped }: Step, motor: Entity, up: boolean, deadline: number) {
    const { home } = site
    const target = oneStepFrom(motor, up)
    const now = () => home.entities.get(motor.entity_id) ?? motor
    const covered = () => (readingOf(now()) - readingOf(motor)) / (target - readingOf(motor))
    const call = home.socket.act(seekCall(motor, target), deadline)
    let seenRunning = false
    const hasRun = () => (seenRunning ||= isRunning(now()))
    // The handset can end a step anywhere, and beds come to rest a little short of their mark.
    const isOver = () => (hasRun() ? !isRunning(now()) : covered() >= 0.5)
    const begun = confirm(home, call, () => hasRun() || covered() > 0, deadline)
    const ended = begun.then(
      () => home.until(isOver, fromNow(REPLY_LIMIT_MS)),
      // An unconfirmed step may still be on its way, so a stop follows it.
      () => (stopped.signal.aborted ? undefined : halt(site))
    )
    return { begun, ended }
  }

  function runBriefly({ site, stopped }: Step, motor: Entity, up: boolean, deadline: number) {
    const { home, bed } = site
    const call = home.socket.act(serviceCall(motor, up ? 'open_cover' : 'close_cover'), deadline)
    const ended = sleep(BED_STEP_MS, site, { signal: stopped.signal }).then(halt)
    // Some such motors report nothing, and then the two answers are all that there is.
    const running = home.until(() => partsOf(home, bed).some(isRunning), deadline)
    return { begun: Promise.race([running, Promise.all([call, ended])]), ended }
  }

  function halt(site: BedSite, motorId?: string) {
    const current = { key: keyOf(site) }
    halts.add(current)
    return repeatStop(site, motorId).finally(() => halts.delete(current))
  }

  /** A stop is the one call that is safe to repeat, so it is sent until the bed takes it. */
  async function repeatStop({ household, home, bed }: BedSite, motorId?: string) {
    const giveUpAt = fromNow(STOP_PATIENCE_MS)
    for (let line = Promise.resolve(home); ; line = reach(household)) {
      try {
        // Reaching again closes a dead line, which ends the wait for an answer on it.
        const [, fresh] = await Promise.all([sendStop(await line, bed, motorId), reach(household)])
        return fresh
      } catch (error) {
        if (!mayPass(error) || performance.now() > giveUpAt) throw error
        await sleep(STOP_REPEAT_MS, undefined, { ref: false })
      }
    }
  }

  async function stop(site: BedSite, deadline: number) {
    const key = keyOf(site)
    const current = steps.get(key)
    current?.stopped.abort()
    steps.delete(key)
    lastStops.set(key, performance.now())
    const home = await settleBy(deadline, halt(site, current?.motorId), 'device_no_response')
    await home.until(() => !partsOf(home, site.bed).some(isRunning), deadline)
    return home
  }

  /** Stops every step under way, or one household's, while a connection is still there. */
  async function stopSteps(only?: Household) {
    const deadline = fromNow(SHUTDOWN_LIMIT_MS)
    const sites = [...steps.values()].map(({ site }) => site)
    const chosen = sites.filter(({ household }) => !only || household.id === only.id)
    await Promise.allSettled(chosen.map((site) => stop(site, deadline)))
  }

  return { step, stop, stopSteps }
}

async function sendStop(home: Home, bed: Bed, steppingId?: string) {
  const parts = partsOf(home, bed).filter(isAvailable)
  if (parts.length === 0) throw new AssistantError('device_unavailable')
  const send = (call: Message) => home.socket.act(call, fromNow(REPLY_LIMIT_MS))
  const roleOf = (part: Entity) => bed.parts.get(part.entity_id)
  const motors = parts.filter(canStop)
  const buttons = parts.filter((part) => roleOf(part) === 'stop')
  const calls = motors.map((motor) => serviceCall(motor, 'stop_cover'))
  // A bed with no stop of its own is sent to where it now is.
  const stepping = parts.find((part) => part.entity_id === steppingId && canSeek(part))
  if (stepping && motors.length + buttons.length === 0) {
    calls.push(seekCall(stepping, readingOf(stepping)))
  }
  const needsButton = [...bed.parts.values()].some(
    (role) => role !== 'stop' && !motors.map(roleOf).includes(role)
  )
  const stops = calls.map(send)
  const presses = buttons.map((button) => send(serviceCall(button, 'press')))
  await Promise.all([...stops, needsButton ? Promise.all(presses) : Promise.allSettled(presses)])
}

function mayPass(error: unknown) {
  const lasting = ['link_expired', 'not_permitted', 'unsupported_command']
  return error instanceof AssistantError && !lasting.includes(error.code)
}
