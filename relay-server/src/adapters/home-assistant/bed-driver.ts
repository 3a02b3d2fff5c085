import { BED_STEPS } from '@glancewell/core/bed-rules'
import type { BedStepAction } from '@glancewell/core/contract/home'
import { refuseLateStep } from '../late-step'
import { AssistantError, type Household, type RequestContext } from '../types'
import { sendStop, sendToPosition, sendToScript, type Move } from './bed-calls'
import { isMoving, mayBeScripted, motorOf, partsOf, type Bed } from './beds'
import { deadlineOf, fromNow, REPLY_LIMIT_MS, settleBy } from './deadline'
import { isAvailable } from './entity'
import type { Home } from './home'
import { canSeek, canStop, isRunning, isTimed, positionOf } from './motor'
import { hasStepScript, onHomeClock } from './step-script'

/** Shorter than the wait that closes a silent line, so that a stop can still follow on that line. */
const RECEIPT_LIMIT_MS = 1500
const STOP_REPEAT_MS = 500
const SHUTDOWN_LIMIT_MS = 3000
/** A stop is repeated for this long, by when a motor has reached the end of its travel. */
const STOP_PATIENCE_MS = 30_000

/** A bed in one household's home. */
export interface BedSite {
  household: Household
  home: Home
  bed: Bed
}

interface Step {
  site: BedSite
  motorId: string
  /** Sent, but not yet seen to move. A stop that comes first may not hold the motor back. */
  starting: boolean
}

/** A stop that is being repeated. A newer one takes the repeating over. */
interface Halt {
  successor?: Promise<Home>
}

/** Makes one step at a time for each bed, and only such a step as the home itself will end. */
export function createBedDriver(reach: (household: Household) => Promise<Home>) {
  const steps = new Map<string, Step>()
  const halts = new Map<string, Halt>()
  const keyOf = ({ household, bed }: BedSite) => `${household.id} ${bed.endpointId}`
  let closed = false

  /** Resolves once the bed is seen to move. The rest of the step is watched in the background. */
  async function step(site: BedSite, action: BedStepAction, context: RequestContext) {
    const { home } = site
    const { up } = BED_STEPS[action]
    const { startBy, stands } = refuseLateStep(context)
    const startByAtHome = isTimed(readyMotor(site, action)) ? await onHomeClock(home, startBy) : 0
    if (!(await stands())) throw new AssistantError('bed_request_late')

    // Nothing is awaited from here until the step has been sent.
    const motor = readyMotor(site, action)
    if (positionOf(motor) === (up ? 100 : 0)) return
    refuseLateStep(context)
    const move = isTimed(motor)
      ? sendToScript(home, motor, up, deadlineOf(context), startByAtHome)
      : sendToPosition(home, motor, up, deadlineOf(context))
    follow({ site, motorId: motor.entity_id, starting: true }, move).catch(() => {})

    // The home reads in order, so its answer to this proves that it had the step in time.
    const receipt = home.socket
      .act({ type: 'ping' }, Math.min(startBy, fromNow(RECEIPT_LIMIT_MS)))
      .catch(() => Promise.reject(new AssistantError('device_no_response')))
    try {
      await Promise.race([move.begun, receipt.then(() => move.begun)])
    } catch (error) {
      // An unconfirmed step may still be on its way, so a stop goes right behind it.
      halt(site).catch(() => {})
      throw error
    }
  }

  function readyMotor(site: BedSite, action: BedStepAction) {
    const { home, bed } = site
    const motor = motorOf(home, bed, BED_STEPS[action].end)
    if (motor && !isAvailable(motor)) throw new AssistantError('device_unavailable')
    if (!motor || !(canSeek(motor) || canStop(motor))) {
      throw new AssistantError('unsupported_command')
    }
    if (isTimed(motor) && !hasStepScript(home)) throw new AssistantError('bed_needs_script')
    // A stop that is still being repeated would cut the step short.
    const busy = steps.has(keyOf(site)) || halts.has(keyOf(site))
    if (busy || isMoving(home, bed)) throw new AssistantError('bed_moving')
    return motor
  }

  async function follow(current: Step, { begun, isOver }: Move) {
    const { site, motorId } = current
    steps.set(keyOf(site), current)
    try {
      await begun
      current.starting = false
      await site.home.until(isOver, fromNow(REPLY_LIMIT_MS)).catch(() => {})
      // The home has failed to end it, as when someone turns the script off in mid-step.
      const motor = site.home.entities.get(motorId)
      if (steps.get(keyOf(site)) === current && motor && isRunning(motor)) await halt(site)
    } finally {
      if (steps.get(keyOf(site)) === current) steps.delete(keyOf(site))
    }
  }

  function halt(site: BedSite) {
    const key = keyOf(site)
    const current: Halt = {}
    const stopped = repeatStop(site, current).finally(() => {
      if (halts.get(key) === current) halts.delete(key)
    })
    const earlier = halts.get(key)
    if (earlier) earlier.successor = stopped
    halts.set(key, current)
    return stopped
  }

  /** A stop is the one call that is safe to repeat, so it is sent until the bed is surely still. */
  async function repeatStop(site: BedSite, current: Halt): Promise<Home> {
    const giveUpAt = fromNow(STOP_PATIENCE_MS)
    for (let line = Promise.resolve(site.home); ; line = reach(site.household)) {
      const pause = new Promise((resolve) => setTimeout(resolve, STOP_REPEAT_MS))
      try {
        const stilled = await tryToStop({ ...site, home: await line })
        if (stilled) return stilled
      } catch (error) {
        if (!mayPass(error)) throw error
        await pause
      }
      if (current.successor) return current.successor
      if (closed || performance.now() > giveUpAt) throw new AssistantError('device_no_response')
    }
  }

  /** Gives nothing when a motor has started since the stop, which must then go again at once. */
  async function tryToStop(site: BedSite) {
    const { household, home, bed } = site
    const stepping = steps.get(keyOf(site))
    const mayYetStart = stepping?.starting || mayBeScripted(home, bed)
    // Reaching again closes a dead line, which ends the wait for an answer on it.
    const [, fresh] = await Promise.all([sendStop(home, bed, stepping?.motorId), reach(household)])
    const runs = () => partsOf(fresh, bed).some(isRunning)
    const nextTry = fromNow(STOP_REPEAT_MS)
    await fresh.until(() => !runs(), nextTry)
    if (mayYetStart) return void (await fresh.until(runs, nextTry))
    if (steps.get(keyOf(site)) === stepping) steps.delete(keyOf(site))
    return fresh
  }

  const stop = (site: BedSite, deadline: number) =>
    settleBy(deadline, halt(site), 'device_no_response')

  /** Stops every step under way, or one household's, while a connection is still there. */
  async function stopSteps(only?: Household) {
    const deadline = fromNow(SHUTDOWN_LIMIT_MS)
    const sites = [...steps.values()].map(({ site }) => site)
    const chosen = sites.filter(({ household }) => !only || household.id === only.id)
    await Promise.allSettled(chosen.map((site) => stop(site, deadline)))
  }

  async function close() {
    await stopSteps()
    closed = true
  }

  return { step, stop, stopSteps, close }
}

function mayPass(error: unknown) {
  const lasting = ['link_expired', 'not_permitted', 'unsupported_command']
  return error instanceof AssistantError && !lasting.includes(error.code)
}
