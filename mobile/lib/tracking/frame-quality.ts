import { clamp } from '@/lib/utils/numbers'
import type { RegionLight } from './face-frame'

/** The noise, in degrees, that is assumed of a face that can hardly be made out. */
const WORST_NOISE = 0.4
/** Degrees of noise beyond what the benchmark's simulated sun has shown to be usable. */
const SHAKY_NOISE = { enter: 0.9, leave: 0.7 }

/**
 * The noise to expect of a face that is blown out, dark or flat. Light changes at once, while
 * measuring the noise that it brings takes half a second.
 */
export function noiseFromLight(face: RegionLight | null | undefined) {
  if (!face) return 0
  const blownOut = (face.clipped - 0.1) / 0.4
  const dark = (0.15 - face.luma) / 0.1
  const flat = face.contrast === null ? 0 : (0.05 - face.contrast) / 0.04
  return WORST_NOISE * clamp(Math.max(blownOut, dark, flat), 0, 1)
}

export function isShaky(noise: number, wasShaky: boolean) {
  return noise > SHAKY_NOISE[wasShaky ? 'leave' : 'enter']
}
