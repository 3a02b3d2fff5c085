import { distance, type Point } from '@/lib/utils/point'
import { type FingerEvent, SLIP } from '../finger'
import { targetAt } from '../hit-test'
import type { Size } from '../scene'
import type { Driver } from './driver'

export const RING_RADIUS = 44

const HOLD_MS = 1000
const LONGEST_MS = 12_000
const RING_HEIGHTS = [0.3, 0.7]

type Slide = { down: FingerEvent; id: string; rings: Point[] }

/**
 * Keeps a touch way in while the whole screen is a switch or takes swipes. A finger holds a
 * `supporterHold` target, slides to one ring and turns back to another, which no press or swipe
 * does. Any other touch there reaches `driver` as it began.
 */
export function withSupporterHold(driver: Driver): Driver {
  let slide: Slide | undefined

  return (event, scene, profile) => {
    const { at } = event
    if (slide && at - slide.down.at > LONGEST_MS) slide = undefined
    if (event.type === 'finger' && event.phase === 'down') {
      const target = targetAt(scene, event.point)
      if (target?.supporterHold) {
        slide = { down: event, id: target.id, rings: ringsFrom(event.point, scene) }
      }
    }
    if (!slide) return driver(event, scene, profile)

    const { down, id, rings } = slide
    const held = at - down.at >= HOLD_MS
    const own = event.type === 'finger' && event.finger === down.finger ? event : undefined
    const strayed = own && !held && distance(own.point, down.point) > SLIP
    if (strayed || own?.phase === 'up' || own?.phase === 'cancel') {
      slide = undefined
      const early = rings.length === RING_HEIGHTS.length ? driver(down, scene, profile) : undefined
      const outcome = driver(event, scene, profile)
      return { ...outcome, selection: early?.selection ?? outcome.selection }
    }

    const outcome = driver(own ? { type: 'tick', at } : event, scene, profile)
    if (!held) return { ...outcome, dueAt: Math.min(outcome.dueAt ?? Infinity, down.at + HOLD_MS) }
    if (own && distance(own.point, rings[0]) <= RING_RADIUS) rings.shift()
    if (rings.length > 0) return { ...outcome, slideTo: rings[0] }
    slide = undefined
    return { ...outcome, selection: { id, via: 'touch' } }
  }
}

/** The further one first, so that no straight stroke passes both in order. */
function ringsFrom(start: Point, { width, height }: Size) {
  const rings = RING_HEIGHTS.map((share) => ({ x: width / 2, y: share * height }))
  return start.y > height / 2 ? rings : rings.reverse()
}
