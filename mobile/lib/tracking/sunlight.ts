import type { Light } from './face-frame'

const BRIGHTNESS = { enter: 8, leave: 6.5 }
/** For frames that come with no brightness value: the share of the picture that is blown out. */
const CLIPPED = { enter: 0.25, leave: 0.1 }
/** A glint must not change the theme, nor a passing cloud change it back. */
const LASTS_MS = { enter: 2000, leave: 15_000 }

/** Tells whether the device is in sunlight. */
export function createSunlightDetector() {
  let sunny = false
  let doubtedAt: number | null = null

  return function isSunny(at: number, light: Light | null) {
    if (!light) return sunny
    const edge = sunny ? 'leave' : 'enter'
    const bright =
      light.brightness === null
        ? light.frame.clipped > CLIPPED[edge]
        : light.brightness > BRIGHTNESS[edge]
    doubtedAt = bright === sunny ? null : (doubtedAt ?? at)
    if (doubtedAt !== null && at - doubtedAt >= LASTS_MS[edge]) {
      sunny = bright
      doubtedAt = null
    }
    return sunny
  }
}
