import type {
  Action,
  Command,
  Device,
  DeviceKind,
  LevelAction,
} from '@glancewell/core/contract/home'
import { levelOf, stepLevel } from '@/lib/home/levels'
import { clamp } from '@/lib/utils/numbers'
import type { Facet } from '../words/meanings'
import type { LevelChange } from './wish'

type Send = (action: Action, value: Command['value']) => Command[]
type Step = Extract<LevelChange, { act: 'step' }>

const MAIN_LEVEL: Partial<Record<DeviceKind, LevelAction | 'temperature'>> = {
  light: 'brightness',
  fan: 'speed',
  tv: 'volume',
  speaker: 'volume',
  blind: 'position',
  thermostat: 'temperature',
}

const STEPS = { bit: 10, usual: 20, lot: 40 }
const VOLUME_STEPS = { bit: 5, usual: 10, lot: 20 }
const NAMED_LEVELS = { least: 1, low: 20, high: 100, most: 100 }
/** "By two" counts steps, and "by twenty" counts points. */
const MOST_COUNTED_STEPS = 4

export function levelCommands(
  device: Device,
  change: LevelChange,
  facet: Facet | undefined,
  send: Send
): Command[] {
  const level = facet && facet !== 'music' ? facet : MAIN_LEVEL[device.kind]
  switch (level) {
    case 'channel':
      if (change.act === 'step')
        return send('key', change.direction === 1 ? 'channel_up' : 'channel_down')
      return isWhole(change.to, 1, 9999) ? send('channel', change.to) : []
    case 'temperature':
      return sendIfKnown(send, level, temperatureFor(device, asStepIfVague(change)))
    case 'volume':
      return volumeCommands(device, asStepIfVague(change), send)
    case 'position':
      return blindCommands(device, change, send)
    case 'brightness':
    case 'speed': {
      const commands = sendIfKnown(send, level, percentFor(device, level, change))
      const wantsMore =
        change.act === 'step'
          ? change.direction === 1
          : change.to === 'most' || change.to === 'high'
      const mayOnlySwitch = commands.length === 0 && wantsMore && MAIN_LEVEL[device.kind] === level
      return mayOnlySwitch ? send('power', true) : commands
    }
    default:
      return []
  }
}

function sendIfKnown(send: Send, action: Action, value: number | undefined) {
  return value === undefined ? [] : send(action, value)
}

function isWhole(value: unknown, least: number, most: number): value is number {
  return Number.isInteger(value) && Number(value) >= least && Number(value) <= most
}

/** "Loud" and "warm" never jump to the top for someone who cannot get away from it. */
function asStepIfVague(change: LevelChange): LevelChange {
  if (change.act === 'step' || (change.to !== 'high' && change.to !== 'low')) return change
  return { act: 'step', direction: change.to === 'high' ? 1 : -1, size: 'usual' }
}

function pointsOf(
  { direction, size, by, exact, halfway }: Step,
  steps: typeof STEPS,
  from?: number
) {
  if (halfway && from !== undefined) return ((direction === 1 ? 100 : 0) - from) / 2
  if (by === undefined) return direction * steps[size]
  return direction * (exact || by > MOST_COUNTED_STEPS ? by : by * steps.bit)
}

function percentFor({ state }: Device, action: 'brightness' | 'speed', change: LevelChange) {
  const now = levelOf(state, action) ?? 0
  const notch = action === 'speed' ? (state.speedStep ?? 1) : 1
  const lowest = Math.floor(Math.max(1, notch))
  if (change.act === 'set') {
    if (typeof change.to === 'string') return Math.max(lowest, NAMED_LEVELS[change.to])
    // "Speed 2" is a fan's second speed, and "up to 8" is eight out of ten.
    const scale = notch >= 10 ? notch : change.direction === 1 ? 10 : 1
    const isScaled = !change.exact && change.to * scale < 101
    const percent = Math.floor(isScaled ? change.to * scale : change.to)
    return percent <= 100 ? percent : undefined
  }
  // Less is never off. A light that is off comes on low, but a fan stays still.
  if (now === 0 && change.direction === -1) return action === 'speed' ? undefined : NAMED_LEVELS.low
  const stepped =
    notch > 10 && change.by === undefined
      ? (stepLevel(now, change.direction, notch) ?? now)
      : Math.round(now + pointsOf(change, STEPS, now))
  return clamp(stepped, Math.max(lowest, Math.min(5, Math.floor(now / 2))), 100)
}

function volumeCommands({ state }: Device, change: LevelChange, send: Send) {
  if (change.act === 'set') {
    const percent = typeof change.to === 'string' ? NAMED_LEVELS[change.to] : Math.round(change.to)
    return percent <= 100 ? send('volume', percent) : []
  }
  const points = pointsOf(change, VOLUME_STEPS, state.volume)
  const byLevel =
    state.volume === undefined
      ? []
      : send('volume', clamp(Math.round(state.volume + points), 0, 100))
  const commands =
    byLevel.length > 0 ? byLevel : send('key', points > 0 ? 'volume_up' : 'volume_down')
  const unmutes = commands.length > 0 && points > 0 && state.mute
  return unmutes ? [...send('mute', false), ...commands] : commands
}

function blindCommands({ state }: Device, change: LevelChange, send: Send) {
  function allTheWay(open: boolean) {
    const commands = send('open', open)
    return commands.length > 0 ? commands : send('position', open ? 100 : 0)
  }
  if (change.act === 'set') {
    if (typeof change.to === 'string') return allTheWay(NAMED_LEVELS[change.to] === 100)
    return isWhole(change.to, 0, 100) ? send('position', change.to) : []
  }
  if (change.size !== 'bit' && change.by === undefined && !change.halfway)
    return allTheWay(change.direction === 1)
  if (state.position === undefined) return []
  const points = pointsOf({ ...change, size: 'usual' }, STEPS, state.position)
  return send('position', clamp(Math.round(state.position + points), 0, 100))
}

/** Undefined for a temperature outside the safe range, which is never quietly changed to another. */
function temperatureFor({ state }: Device, change: LevelChange) {
  const { temperature, temperatureRange: range } = state
  if (!range) return undefined
  const snap = (degrees: number) =>
    Number((Math.round(degrees / range.step) * range.step).toFixed(1))
  if (change.act === 'set') {
    const { to } = change
    return typeof to === 'number' && to >= range.min && to <= range.max ? snap(to) : undefined
  }
  if (temperature === undefined) return undefined
  const isFahrenheit = range.max > 45
  const usual = (change.size === 'lot' ? 2 : 1) * (isFahrenheit ? 2 : 1)
  const degrees = Math.max(range.step, change.by ?? usual)
  const goal = clamp(snap(temperature + change.direction * degrees), range.min, range.max)
  return (goal - temperature) * change.direction >= 0 ? goal : undefined
}
