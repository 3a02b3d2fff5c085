import type { DeviceState, LevelAction } from '@glancewell/core/contract/home'
import { clamp } from '@/lib/utils/numbers'

const MOST_STEPS = 10

/** A light or fan that is off stands at 0. A volume or position that is not reported is unknown. */
export function levelOf(state: DeviceState, action: LevelAction) {
  if (action === 'volume' || action === 'position') return state[action]
  return state.power === false ? 0 : (state[action] ?? 0)
}

/** The next multiple of 10, or the next speed of a fan that has fewer. */
export function stepLevel(level: number, direction: 1 | -1, gap = 0) {
  const steps = Math.min(MOST_STEPS, Math.round(100 / gap))
  const stops = Array.from({ length: steps + 1 }, (_, step) => Math.floor((100 * step) / steps))
  // A device may report a point off what it was set to, and that is still the same stop.
  const beyond = stops.filter((stop) => (stop - level) * direction > 1)
  return beyond.at(direction === 1 ? 0 : -1)
}

/** A degree on, or the thermostat's own step if that is more. From outside its range, the nearest end. */
export function stepTemperature(
  from: number,
  range: DeviceState['temperatureRange'],
  direction: 1 | -1
) {
  if (!range) return undefined
  const next = clamp(from + direction * Math.max(1, range.step), range.min, range.max)
  return (next - from) * direction > 0 ? next : undefined
}
