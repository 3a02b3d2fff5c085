import { RESTING_MS } from '@/lib/access/finger'
import type { Profile } from '@/lib/profile'
import { median } from '@/lib/utils/numbers'
import { ORIGIN, type Point } from '@/lib/utils/point'
import { type Moment, onStep, type SamplesOf, usualMost } from './meter'

/** A finger on the glass, a closed switch, a blink or a smile. */
export type Contact = { beganAt: number; ms: number; from: Point; to: Point; ended: boolean }

/** Whatever happens only once in a try-out may be chance. */
export const HABIT = 2

export function contactsIn(moments: Moment[]) {
  const contacts: Contact[] = []
  const held = new Map<string | number, Contact>()
  const lastAt = moments.at(-1)?.at ?? 0

  function note(id: string | number, down: boolean, at: number, point = ORIGIN) {
    const contact = held.get(id)
    if (down && !contact) {
      const begun = { beganAt: at, ms: lastAt - at, from: point, to: point, ended: false }
      held.set(id, begun)
      contacts.push(begun)
    }
    if (down || !contact) return
    Object.assign(contact, { ms: at - contact.beganAt, to: point, ended: true })
    held.delete(id)
  }

  for (const moment of moments) {
    if (moment.type === 'key') note(moment.key, moment.down, moment.at)
    if (moment.type === 'finger' && moment.phase !== 'move')
      note(moment.finger, moment.phase === 'down', moment.at, moment.point)
    if (moment.type === 'face' && moment.gesture) {
      note('face', true, moment.gesture.beganAt)
      note('face', false, moment.at)
    }
  }
  return contacts
}

/** A hand that rests on the glass is left out. */
export function touchesIn(moments: Moment[]) {
  return contactsIn(moments).filter(({ ended, ms }) => ended && ms < RESTING_MS)
}

/** A contact under half as long as the longest for its star is taken for a twitch or a brush. */
export function byLength(contacts: Contact[]) {
  const lengths = contacts.map(({ ms }) => ms)
  const least = Math.max(...lengths) / 2
  return {
    firmMs: lengths.filter((ms) => ms >= least),
    briefMs: lengths.filter((ms) => ms < least),
  }
}

/** A time that the brief contacts stay under, and that the firm ones pass with ease. */
export function leastLengthMs(
  setting: 'shortestPressMs' | 'touchHoldMs',
  samplesOf: SamplesOf,
  profile: Profile
) {
  const firmMs = median(samplesOf('firmMs'))
  const longest = onStep(setting, firmMs / 2, Math.floor)
  const brief = samplesOf('briefMs').filter((ms) => ms < longest)
  const fitted =
    brief.length >= HABIT ? Math.min(longest, onStep(setting, 1.25 * usualMost(brief))) : 0
  const cannotHold = firmMs < profile[setting]
  return cannotHold ? fitted : Math.max(fitted, profile[setting])
}

/** A time that takes in the second half of each double press or tap. Zero for someone with none. */
export function repeatMs(samplesOf: SamplesOf) {
  const echoes = samplesOf('echoMs')
  return echoes.length >= HABIT ? 1.25 * Math.max(...echoes) : 0
}
