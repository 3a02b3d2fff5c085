import type { Language, QuickTopic } from '@glancewell/core/contract/assistant'
import { type Command, type Device, isBedStep } from '@glancewell/core/contract/home'

export type Situation = {
  devices: Device[]
  /** The room that the user is in, or empty. */
  room: string
  language: Language
  now: number
  /** What "it" stands for. */
  lastDeviceIds?: string[]
  /** The bed that was asked to move just now, though its state may not show it. */
  movingBedId?: string | null
}

/** `fromState` marks a bed step whose direction depends on where the bed is thought to be. */
export type Order = { kind: 'command'; commands: Command[]; fromState?: boolean }
export type When = { afterMs: number } | { at: number }
/** With no note, it is a timer or an alarm. */
export type Remind = { kind: 'remind'; note: string; when: When }

export type DeclineReason =
  | 'negated'
  | 'later'
  | 'barred'
  | 'noDevice'
  | 'noBed'
  | 'cannot'
  | 'bedNearlyThere'
  | 'repeating'
  | 'timeOutOfRange'

export type Understanding =
  | Order
  | Remind
  | { kind: 'choose'; choices: (Order | Remind)[] }
  | { kind: 'declined'; reason: DeclineReason }
  /** `thermostat` tells the temperature indoors, where that may be what was asked. */
  | { kind: QuickTopic; thermostat?: Device }
  | { kind: 'time'; tell: 'clock' | 'date'; at: number }
  | { kind: 'listReminders' }
  | { kind: 'cancelReminders'; all: boolean }
  | { kind: 'state'; device: Device }
  | { kind: 'room'; room: string }
  /** The home's own assistant may know these two. */
  | { kind: 'question' }
  | { kind: 'unknown' }

export const MOST_CHOICES = 4

export function order(commands: Command[]): Order {
  return { kind: 'command', commands: distinct(commands) }
}

export function decline(reason: DeclineReason): Understanding {
  return { kind: 'declined', reason }
}

export function choose(choices: (Order | Remind)[]): Understanding {
  if (choices.length === 0) return decline('cannot')
  return { kind: 'choose', choices: distinct(choices).slice(0, MOST_CHOICES) }
}

export function movesBed(commands: Command[] = []) {
  return commands.some(({ action }) => isBedStep(action))
}

export function distinct<Item>(items: Item[]) {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()]
}
