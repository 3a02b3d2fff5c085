import { BED_STEP_MS } from '@glancewell/core/bed-rules'
import { AssistantError } from '../types'
import { partsOf, type Bed } from './beds'
import { fromNow, REPLY_LIMIT_MS } from './deadline'
import { isAvailable, serviceCall, type Entity } from './entity'
import { confirm, type Home } from './home'
import { canSeek, canStop, isRunning, oneStepFrom, readingOf, seekCall } from './motor'
import type { Message } from './socket'
import { isStepScriptRunning, stepScriptCall } from './step-script'

/** A step that has been sent, and that the home itself will end. */
export interface Move {
  /** Resolves once the motor is seen to move. */
  begun: Promise<unknown>
  isOver(): boolean
}

export function sendToPosition(home: Home, motor: Entity, up: boolean, deadline: number): Move {
  const target = oneStepFrom(motor, up)
  const now = () => home.entities.get(motor.entity_id) ?? motor
  const covered = () => (readingOf(now()) - readingOf(motor)) / (target - readingOf(motor))
  const call = home.socket.act(seekCall(motor, target), deadline)
  let seenRunning = false
  const hasRun = () => (seenRunning ||= isRunning(now()))
  return {
    begun: confirm(home, call, () => hasRun() || covered() > 0, deadline),
    // The handset can end a step anywhere, and beds come to rest a little short of their mark.
    isOver: () => (hasRun() ? !isRunning(now()) : covered() >= 0.5),
  }
}

/** `startBy` is on the home's clock. */
export function sendToScript(
  home: Home,
  motor: Entity,
  up: boolean,
  deadline: number,
  startBy: number
): Move {
  const stepEnd = fromNow(BED_STEP_MS)
  const call = home.socket.act(stepScriptCall(motor, up, startBy), deadline)
  let seenRunning = false
  const hasRun = () => (seenRunning ||= isRunning(home.entities.get(motor.entity_id) ?? motor))
  const isOver = () => !isStepScriptRunning(home)

  async function watch() {
    await call
    // Some motors report nothing, and then a script that has run its time is all that there is.
    await home.until(() => hasRun() || isOver(), deadline).catch(() => {})
    if (!hasRun() && performance.now() < stepEnd) throw new AssistantError('device_no_response')
  }

  return { begun: watch(), isOver }
}

export async function sendStop(home: Home, bed: Bed, steppingId?: string) {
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
