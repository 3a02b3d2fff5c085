import { type Profile, usesEyes } from '@/lib/profile'
import { gestureOf } from '@/lib/tracking/tracker'
import { switchesInUse } from './drivers/switch-driver'

type InUse = (profile: Profile) => boolean

const byFace: InUse = ({ accessMethod }) => accessMethod === 'headGaze'
const byKeys: InUse = (profile) => byContact(profile) && profile.switchSource === 'keys'
const byContact: InUse = (profile) => profile.accessMethod === 'switch' && !gestureOf(profile)
const byPointer: InUse = (profile) => byFace(profile) && !usesEyes(profile)
export const byDwell: InUse = (profile) =>
  profile.accessMethod === 'hover' || (byFace(profile) && !gestureOf(profile))
export const byTimedScan: InUse = (profile) =>
  profile.accessMethod === 'switch' && switchesInUse(profile) === 1

/** Thresholds and speeds, which are set a step at a time. */
const STEPPED = {
  dwellMs: byDwell,
  pointerGain: byPointer,
  horizontalGain: byPointer,
  verticalGain: byPointer,
  smoothing: byPointer,
  scanMs: byTimedScan,
  firstItemPauseMs: byTimedScan,
  blinkThreshold: (profile) => gestureOf(profile) === 'blink',
  shortestBlinkMs: (profile) => gestureOf(profile) === 'blink',
  smileThreshold: (profile) => gestureOf(profile) === 'smile',
  shortestPressMs: byContact,
  switchRepeatMs: byContact,
  touchHoldMs: ({ accessMethod }) => accessMethod === 'touch',
  swipeDistance: ({ accessMethod }) => accessMethod === 'swipe',
} satisfies Partial<Record<keyof Profile, InUse>>

/** While one of these is in use, a wrong value leaves the communicator unable to change it back. */
const STRANDING_SETTINGS = {
  accessMethod: () => true,
  selectGesture: byFace,
  pointerSource: byFace,
  eyeZones: usesEyes,
  switchSource: ({ accessMethod }) => accessMethod === 'switch',
  switchCount: byContact,
  advanceKey: byKeys,
  selectKey: byKeys,
  ...STEPPED,
} satisfies Partial<Record<keyof Profile, InUse>>

export type AccessChoice = Pick<Profile, keyof typeof STRANDING_SETTINGS>

/** What someone is known to select by. In Setup, that is whatever has been used so far. */
export type ReliedOn = 'nothing' | 'touch' | 'method'

const NAMES = Object.keys(STRANDING_SETTINGS) as (keyof AccessChoice)[]

/** More time takes nothing away. */
const SAFE_TO_RAISE: typeof NAMES = ['scanMs', 'firstItemPauseMs']

export function accessChoice(profile: Profile) {
  return Object.fromEntries(NAMES.map((name) => [name, profile[name]])) as AccessChoice
}

export function needsTrial(profile: Profile, proven: AccessChoice, reliedOn: ReliedOn) {
  const endsTouch = profile.accessMethod === 'swipe' || (byContact(profile) && !byKeys(profile))
  if (reliedOn === 'nothing' || (reliedOn === 'touch' && !endsTouch)) return false
  const mayStrand = (name: keyof AccessChoice) =>
    SAFE_TO_RAISE.includes(name) ? profile[name] < proven[name] : profile[name] !== proven[name]
  return NAMES.some((name) => mayStrand(name) && STRANDING_SETTINGS[name](profile))
}

/** What a failed trial goes back to. A speed or threshold that the old way does not use stays new. */
export function wayBack(profile: Profile, proven: AccessChoice): AccessChoice {
  const old = { ...profile, ...proven }
  const unused = NAMES.filter((name) => name in STEPPED && !STRANDING_SETTINGS[name](old))
  return { ...proven, ...Object.fromEntries(unused.map((name) => [name, profile[name]])) }
}

export function onlyStepsDiffer(a: AccessChoice, b: AccessChoice) {
  return NAMES.every((name) => name in STEPPED || a[name] === b[name])
}

const STEPPING_MS = 2500

/** A stepper is pressed several times, as slowly as the method needs, and only its last value is tried. */
export function steppingMs(profile: Profile) {
  if (byDwell(profile)) return STEPPING_MS + profile.dwellMs
  if (byTimedScan(profile)) return STEPPING_MS + profile.scanMs
  return STEPPING_MS + (profile.accessMethod === 'touch' ? profile.touchHoldMs : 0)
}

/**
 * The proof: one key of a square grid is chosen several times running as it moves. Someone who
 * picks keys at random passes about one trial in 2,000.
 */
export const PROOF = { side: 3, steps: 4, mistakes: 3 }

/** Each place is new and off the last one's row and column, and none is where a highlight starts. */
export function proofRoute(random: () => number) {
  const inLine = (a: number, b: number) =>
    a % PROOF.side === b % PROOF.side || Math.floor(a / PROOF.side) === Math.floor(b / PROOF.side)
  const route = [0]
  while (route.length <= PROOF.steps) {
    const free = Array.from({ length: PROOF.side ** 2 }, (_, place) => place).filter(
      (place) => !route.includes(place) && !inLine(place, route[route.length - 1])
    )
    route.push(free[Math.floor(random() * free.length)])
  }
  return route.slice(1)
}

const SHORTEST_TRIAL_MS = 30_000
/** The most scan steps, or looks at a zone, that one key of the proof takes. */
const STEPS_A_KEY = 5
const LOOKING_MS = 1000
const LEEWAY = 1.5

export function trialMs(profile: Profile) {
  const { accessMethod, scanMs, firstItemPauseMs, shortestPressMs, dwellMs } = profile
  const steps = profile.scanEachTile ? PROOF.side ** 2 : STEPS_A_KEY
  const scanningMs = steps * scanMs + 2 * (firstItemPauseMs + shortestPressMs)
  const lookingMs = usesEyes(profile) ? STEPS_A_KEY * (dwellMs + LOOKING_MS) : 0
  const keyMs = accessMethod === 'switch' ? scanningMs : lookingMs
  return Math.max(SHORTEST_TRIAL_MS, LEEWAY * PROOF.steps * keyMs)
}
