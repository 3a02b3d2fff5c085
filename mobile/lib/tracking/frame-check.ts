import { DAY_MS } from '@/lib/utils/time'
import { type FaceFrame, FRAME_MS } from './face-frame'

const LONGEST_GAP_MS = 7 * DAY_MS

/** One NaN would stay in every filter for good, so a face or light with one counts as not seen. */
export function withoutBadNumbers(frame: FaceFrame): FaceFrame {
  const { face, light } = frame
  return { ...frame, face: isSound(face) ? face : null, light: isSound(light) ? light : null }
}

/** Follows the frames' timestamps, but never runs backwards. One that cannot be right is a frame later. */
export function createFrameClock() {
  let last: number | undefined
  let shift = 0

  return function timeOf(stamp: number) {
    last ??= Number.isFinite(stamp) ? stamp : 0
    const gap = stamp + shift - last
    if (gap >= 0 && gap < LONGEST_GAP_MS) return (last = stamp + shift)
    last += FRAME_MS
    if (Number.isFinite(stamp)) shift = last - stamp
    return last
  }
}

function isSound(value: unknown): boolean {
  if (typeof value === 'number') return Number.isFinite(value)
  return typeof value !== 'object' || Object.values(value ?? {}).every(isSound)
}
