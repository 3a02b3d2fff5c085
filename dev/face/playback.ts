import type { FaceFrame } from '@/lib/tracking/face-frame'

/** Gives the frames that have fallen due, and null after the last. Until `startAt` it holds the first. */
export function createPlayback(recording: FaceFrame[], startAt: number) {
  const frames = recording.map((frame) => ({ ...frame, at: frame.at - recording[0].at + startAt }))
  let next = 0

  return function framesDue(at: number): FaceFrame[] | null {
    if (at < startAt) return [{ ...frames[0], at }]
    if (next === frames.length) return null
    const first = next
    while (next < frames.length && frames[next].at <= at) next++
    return frames.slice(first, next)
  }
}
