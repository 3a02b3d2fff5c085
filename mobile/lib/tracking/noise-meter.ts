import { median } from '@/lib/utils/numbers'
import type { Point } from '@/lib/utils/point'

const WINDOW_FRAMES = 45
const FEWEST_FRAMES = 5
/** The median size of the third difference of white noise with an RMS of 1 on each axis. */
const UNIT_NOISE = Math.sqrt(20 * 2 * Math.LN2)

/**
 * Estimates the sensor's noise in degrees RMS. A third difference cancels smooth movement, and
 * the median passes over spikes and the jumps across gaps.
 */
export function createNoiseMeter() {
  const aims: Point[] = []
  const sizes: number[] = []

  return function measure(aim: Point) {
    aims.push(aim)
    if (aims.length === 4) {
      const [a, b, c, d] = aims
      sizes.push(Math.hypot(d.x - 3 * (c.x - b.x) - a.x, d.y - 3 * (c.y - b.y) - a.y))
      aims.shift()
    }
    if (sizes.length > WINDOW_FRAMES) sizes.shift()
    return sizes.length < FEWEST_FRAMES ? 0 : median(sizes) / UNIT_NOISE
  }
}
