import { type Profile, usesEyes } from '@/lib/profile'
import { gestureOf } from '@/lib/tracking/tracker'

type InUse = (profile: Profile) => boolean

const byFace: InUse = ({ accessMethod }) => accessMethod === 'headGaze'
const byKeys: InUse = (profile) => byContact(profile) && profile.switchSource === 'keys'
const byContact: InUse = (profile) => profile.accessMethod === 'switch' && !gestureOf(profile)

/** What an act must pass to count. They are set a step at a time. */
const THRESHOLDS = {
  blinkThreshold: (profile) => gestureOf(profile) === 'blink',
  shortestBlinkMs: (profile) => gestureOf(profile) === 'blink',
  smileThreshold: (profile) => gestureOf(profile) === 'smile',
  shortestPressMs: byContact,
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
  ...THRESHOLDS,
} satisfies Partial<Record<keyof Profile, InUse>>

export type AccessChoice = Pick<Profile, keyof typeof STRANDING_SETTINGS>

/** What someone is known to select by. In Setup, that is whatever has been used so far. */
export type ReliedOn = 'nothing' | 'touch' | 'method'

const NAMES = Object.keys(STRANDING_SETTINGS) as (keyof AccessChoice)[]

export function accessChoice(profile: Profile) {
  return Object.fromEntries(NAMES.map((name) => [name, profile[name]])) as AccessChoice
}

export function needsTrial(profile: Profile, proven: AccessChoice, reliedOn: ReliedOn) {
  const endsTouch = profile.accessMethod === 'swipe' || (byContact(profile) && !byKeys(profile))
  if (reliedOn === 'nothing' || (reliedOn === 'touch' && !endsTouch)) return false
  return NAMES.some((name) => profile[name] !== proven[name] && STRANDING_SETTINGS[name](profile))
}

export function onlyThresholdsDiffer(a: AccessChoice, b: AccessChoice) {
  return NAMES.every((name) => name in THRESHOLDS || a[name] === b[name])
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
  const scanningMs = STEPS_A_KEY * scanMs + 2 * (firstItemPauseMs + shortestPressMs)
  const lookingMs = usesEyes(profile) ? STEPS_A_KEY * (dwellMs + LOOKING_MS) : 0
  const keyMs = accessMethod === 'switch' ? scanningMs : lookingMs
  return Math.max(SHORTEST_TRIAL_MS, LEEWAY * PROOF.steps * keyMs)
}
