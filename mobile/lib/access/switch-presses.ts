import { RESTING_MS } from './finger'
import type { ScanEvent, SwitchRole } from './scan'

/** A key's name, or a finger's identifier. */
type Contact = string | number

export type SwitchEvent =
  | { type: 'tick'; at: number }
  | { type: 'down' | 'up'; at: number; contact: Contact; role: SwitchRole }

/** A press that is held for this long is offered Call. */
export const CALL_HOLD_MS = 3000

/**
 * A switch that closes again this soon has bounced, or the hand has. Moving on selects nothing
 * and is done quickly on purpose, so there it need only outlast the contact's own bounce.
 */
export const REBOUND_MS: Record<SwitchRole, number> = { select: 200, advance: 30 }

/** Turns edges into presses: a held or bouncing switch is one press, and too short a one is none. */
export function createSwitches() {
  /** `countsAt` is Infinity once the press has counted, and for a rebound. */
  const held = new Map<Contact, { role: SwitchRole; beganAt: number; countsAt: number }>()
  const lastEdgeAt = { select: -Infinity, advance: -Infinity }
  let latest: { role: SwitchRole; contact: Contact; at: number; offered: boolean } | undefined

  return function read(event: SwitchEvent, shortestPressMs: number, repeatMs = 0) {
    const { at } = event
    const events: ScanEvent[] = []
    if (event.type === 'down' && !held.has(event.contact)) {
      const { contact, role } = event
      const ignoredMs = Math.max(REBOUND_MS[role], role === 'select' ? repeatMs : 0)
      const rebound = at - lastEdgeAt[role] < ignoredMs
      held.set(contact, { role, beganAt: at, countsAt: rebound ? Infinity : at + shortestPressMs })
      latest = rebound && latest?.role === role ? { ...latest, contact } : undefined
    }

    for (const [contact, { role, beganAt, countsAt }] of held) {
      if (countsAt > at) continue
      held.set(contact, { role, beganAt, countsAt: Infinity })
      lastEdgeAt[role] = at
      latest = { role, contact, at, offered: false }
      events.push({ type: 'press', at, beganAt, role, isDown: true })
    }

    if (latest && held.has(latest.contact) && at - latest.at <= RESTING_MS) {
      const offers = !latest.offered && at - latest.at >= CALL_HOLD_MS
      latest.offered ||= offers
      events.push({ type: offers ? 'offerCall' : 'held', at })
    }

    const released = event.type === 'up' && held.get(event.contact)
    if (released) {
      if (released.countsAt === Infinity) lastEdgeAt[released.role] = at
      if (latest?.contact === event.contact) events.push({ type: 'release', at })
      held.delete(event.contact)
    }
    return { events, dueAt: Math.min(...[...held.values()].map(({ countsAt }) => countsAt)) }
  }
}
