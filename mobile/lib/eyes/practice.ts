import type { EyeSample } from '@/lib/tracking/eye-reader'
import { noiseFromLight } from '@/lib/tracking/frame-quality'

export const STARS = 12
/** With the default dwell, twelve stars take a minute at most. */
export const STAR_MS = 4000

export type Verdict = 'good' | 'fair' | 'poor' | 'unreadable'
export type Advice = 'noFace' | 'closer' | 'further' | 'facing' | 'dark' | 'glare' | 'glasses'

export type Practice = {
  /** For each star so far, whether it was reached. */
  hits: boolean[]
  findings?: { verdict: Verdict; advice: Advice[] }
}

const LEAST_HITS = { good: 10, fair: 8, poor: 5 }
const DISTANCE_CM = { least: 25, most: 60 }
const WIDEST_TURN_DEGREES = 25
const DARK_LUMA = 0.2

export function starZone({ hits }: Practice, zones: number) {
  return hits.length % zones
}

/** `eyes` is the latest sight of the face, by which the room is judged. */
export function afterStar(practice: Practice, hit: boolean, eyes: EyeSample | undefined): Practice {
  const hits = [...practice.hits, hit]
  if (hits.length < STARS) return { hits }
  const score = hits.filter(Boolean).length
  const verdict =
    (['good', 'fair', 'poor'] as const).find((name) => score >= LEAST_HITS[name]) ?? 'unreadable'
  return { hits, findings: { verdict, advice: adviceOn(eyes, verdict) } }
}

function adviceOn(eyes: EyeSample | undefined, verdict: Verdict): Advice[] {
  if (!eyes) return ['noFace']
  const { z, yaw, pitch } = eyes.face
  const light = eyes.light?.face
  const dark = light ? light.luma < DARK_LUMA : false
  const faults: [Advice, boolean][] = [
    ['closer', z > DISTANCE_CM.most],
    ['further', z < DISTANCE_CM.least],
    ['facing', Math.hypot(yaw, pitch) > WIDEST_TURN_DEGREES],
    ['dark', dark],
    ['glare', !dark && noiseFromLight(light) > 0],
    // The camera cannot see glasses, so they are named whenever things went badly.
    ['glasses', verdict !== 'good'],
  ]
  return faults.flatMap(([advice, applies]) => (applies ? advice : []))
}
