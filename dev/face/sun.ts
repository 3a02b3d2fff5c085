import { randomLcg, randomNormal } from 'd3-random'
import { type Face, FRAME_MS, type RegionLight } from '@/lib/tracking/face-frame'

export const SUN_NOISE_DEGREES = 0.5
export const SQUINTING_LIDS = 0.35
export const SPIKE_DEGREES = 10
const SPIKE_SHARE = 0.02
const LOST_SHARE = 0.25
/** Quantiles of an outdoor eye tracker's gaps. Nothing is known past the 99th centile. */
const GAP_QUANTILES = [
  { share: 0, ms: FRAME_MS },
  { share: 0.5, ms: 20 },
  { share: 0.9, ms: 150 },
  { share: 0.96, ms: 300 },
  { share: 0.99, ms: 1000 },
  { share: 1, ms: 1000 },
]
const MEAN_GAP_FRAMES =
  Array.from({ length: 1000 }, (_, index) => gapFrames((index + 0.5) / 1000)).reduce(
    (sum, frames) => sum + frames
  ) / 1000
const GAMMA = 2.2

/** Adds white noise to the head's angles, and now and then one frame that is far out. */
export function createShaking(seed: number, spikeShare = SPIKE_SHARE) {
  const random = randomLcg(seed)
  const noise = randomNormal.source(random)(0, SUN_NOISE_DEGREES)
  return function shake(face: Face): Face {
    const spike = random() < spikeShare ? SPIKE_DEGREES : 0
    const direction = random() * 2 * Math.PI
    return {
      ...face,
      yaw: face.yaw + noise() + spike * Math.cos(direction),
      pitch: face.pitch + noise() + spike * Math.sin(direction),
    }
  }
}

/** Says of each 60 Hz frame whether it is lost. */
export function createDropouts(seed: number) {
  const random = randomLcg(seed)
  const startShare = LOST_SHARE / (1 - LOST_SHARE) / MEAN_GAP_FRAMES
  let framesLeft = 0
  return function isLost() {
    if (framesLeft-- > 0) return true
    framesLeft = random() < startShare ? gapFrames(random()) : 0
    return false
  }
}

export function squinting(face: Face): Face {
  return {
    ...face,
    blinkLeft: Math.max(face.blinkLeft, SQUINTING_LIDS),
    blinkRight: Math.max(face.blinkRight, SQUINTING_LIDS),
    squintLeft: 0.6,
    squintRight: 0.6,
  }
}

/**
 * A region as it would look under an exposure bias. Its pixels are taken to spread evenly from
 * half to one and a half times its mean, and `luma` may pass 1 where all of them are blown out.
 */
export function exposed(luma: number, stops: number): RegionLight {
  const mean = luma * 2 ** (stops / GAMMA)
  const [darkest, brightest] = [Math.min(mean / 2, 1), Math.min(mean * 1.5, 1)]
  const clipped = mean > 0 ? 1 - (brightest - darkest) / mean : 0
  return {
    luma: clipped + ((1 - clipped) * (darkest + brightest)) / 2,
    contrast: (brightest - darkest) / Math.sqrt(12),
    clipped,
  }
}

function gapFrames(share: number) {
  const index = GAP_QUANTILES.findIndex((quantile) => quantile.share > share)
  const [low, high] = [GAP_QUANTILES[index - 1], GAP_QUANTILES[index]]
  const ms = low.ms * (high.ms / low.ms) ** ((share - low.share) / (high.share - low.share))
  return Math.round(ms / FRAME_MS)
}
