import type { ScanEvent, SwitchRole } from './scan'

export type SwitchEvent =
  { type: 'tick'; at: number } | { type: 'down' | 'up'; at: number; role: SwitchRole }

/** The switches that are down. `countsAt` is Infinity once the press has been counted. */
export type HeldSwitches = readonly { role: SwitchRole; beganAt: number; countsAt: number }[]

/** Turns edges into presses: a held switch is one press, and one that is too short is none. */
export function stepSwitches(before: HeldSwitches, event: SwitchEvent, shortestPressMs: number) {
  const { at } = event
  const held =
    event.type === 'down' && !before.some(({ role }) => role === event.role)
      ? [...before, { role: event.role, beganAt: at, countsAt: at + shortestPressMs }]
      : before
  const presses = held
    .filter(({ countsAt }) => countsAt <= at)
    .map(({ role, beganAt }): ScanEvent => ({ type: 'press', at, beganAt, role }))
  const state: HeldSwitches = held
    .filter(({ role }) => event.type !== 'up' || role !== event.role)
    .map((entry) => (entry.countsAt <= at ? { ...entry, countsAt: Infinity } : entry))
  return { state, presses }
}
