import type { Unsubscribe } from '@/lib/utils/emitter'
import { MINUTE_MS } from '@/lib/utils/time'

export type Power = { percent: number; plugged: boolean }

export type Battery = {
  /** Null where the device cannot tell. */
  read(): Promise<Power | null>
  /** The charger went in or out. The level changes without a word. */
  onChange(listener: () => void): Unsubscribe
}

const WARNING_PERCENTS = [20, 10, 5]
const URGENT = { percent: 10, everyMs: 5 * MINUTE_MS }
/** A level wobbles by a point or two, which must not warn again. */
const RECOVERED_PERCENT = 25

const stageOf = (percent: number) => WARNING_PERCENTS.filter((limit) => percent <= limit).length

/** Takes each reading, and tells which warning is due. */
export function createBatteryWatch() {
  let before: Power | undefined
  let draining = false
  let warned: { stage: number; at: number } | undefined

  return function warningFor(power: Power, at: number) {
    const { percent, plugged } = power
    const pulled = before?.plugged && !plugged
    // A weak charger cannot keep up with the camera, so a battery may drain while plugged in.
    if (!plugged || !before?.plugged) draining = !plugged
    else if (percent !== before.percent) draining = percent < before.percent
    before = power
    if (percent > RECOVERED_PERCENT) warned = undefined

    const stage = stageOf(percent)
    const overdue = warned && percent <= URGENT.percent && at - warned.at >= URGENT.everyMs
    const low = draining && (stage > (warned?.stage ?? 0) || overdue)
    if (low) warned = { stage, at }
    return pulled ? 'unplugged' : low ? 'low' : null
  }
}
