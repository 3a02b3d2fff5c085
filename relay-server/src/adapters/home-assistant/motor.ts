import { BED_STEP_PERCENT } from '@glancewell/core/bed-rules'
import { COVER, domainOf, type Entity, serviceCall, supports, toPercent } from './entity'

/** With fewer, a single notch is too far to count as a step. */
const MIN_NOTCHES = 5

/** A bed's motor is a cover, or a number in its own unit, such as degrees. */
export function readingOf(motor: Entity) {
  return isCover(motor) ? (motor.attributes.current_position ?? NaN) : parseFloat(motor.state)
}

/** An assumed position is only the last command. Going "one step" from it could be any distance. */
export function positionOf(motor: Entity) {
  const { min = 0, max = 100, assumed_state } = motor.attributes
  return assumed_state ? undefined : toPercent(readingOf(motor) - min, max - min)
}

export function isRunning({ state }: Entity) {
  return state === 'opening' || state === 'closing'
}

export function canSeek(motor: Entity) {
  if (positionOf(motor) === undefined) return false
  const { min = 0, max = 100, step = 1 } = motor.attributes
  return isCover(motor) ? supports(motor, COVER.position) : step * MIN_NOTCHES <= max - min
}

export function canStop(motor: Entity) {
  return isCover(motor) && supports(motor, COVER.stop)
}

/** It can only run and stop, so its step is a length of time. */
export function isTimed(motor: Entity) {
  return !canSeek(motor) && canStop(motor)
}

/** The reading one step away, on the motor's own scale. */
export function oneStepFrom(motor: Entity, up: boolean) {
  const { min = 0, max = 100 } = motor.attributes
  const notch = motor.attributes.step || 1
  const notches = Math.max(1, Math.floor(((max - min) * BED_STEP_PERCENT) / 100 / notch))
  const target = Math.round((readingOf(motor) - min) / notch) + (up ? notches : -notches)
  return Math.min(max, Math.max(min, min + target * notch))
}

export function seekCall(motor: Entity, reading: number) {
  return isCover(motor)
    ? serviceCall(motor, 'set_cover_position', { position: reading })
    : serviceCall(motor, 'set_value', { value: reading })
}

function isCover(motor: Entity) {
  return domainOf(motor.entity_id) === 'cover'
}
