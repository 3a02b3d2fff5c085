import { distance } from '@/lib/utils/point'
import { targetAt } from '../hit-test'
import type { FingerEvent } from '../steady-touch'
import type { Driver } from './driver'

const HOLD_MS = 1000
const SLIP = 16

/**
 * Keeps a touch way in while the whole screen is a switch or takes swipes. A finger held on a
 * `supporterHold` target selects it. Any shorter touch there reaches `driver` as it began.
 */
export function withSupporterHold(driver: Driver): Driver {
  let waiting: { down: FingerEvent; id: string } | undefined
  let taken = false

  return (event, scene, profile) => {
    const finger = event.type === 'finger' ? event : undefined
    if (finger?.phase === 'down') {
      const target = targetAt(scene, finger.point)
      waiting = target?.supporterHold ? { down: finger, id: target.id } : undefined
      taken = waiting !== undefined
    } else if (finger && waiting && endsHold(finger, waiting.down)) {
      const early = driver(waiting.down, scene, profile)
      const outcome = driver(finger, scene, profile)
      waiting = undefined
      taken = false
      return { ...outcome, selection: early.selection ?? outcome.selection }
    }

    const outcome = driver(finger && taken ? { type: 'tick', at: event.at } : event, scene, profile)
    if (!waiting) return outcome
    const heldAt = waiting.down.at + HOLD_MS
    if (event.at < heldAt) return { ...outcome, dueAt: Math.min(outcome.dueAt ?? heldAt, heldAt) }
    const selection = { id: waiting.id, via: 'touch' as const }
    waiting = undefined
    return { ...outcome, selection }
  }
}

function endsHold(finger: FingerEvent, down: FingerEvent) {
  return finger.phase !== 'move' || distance(finger.point, down.point) > SLIP
}
