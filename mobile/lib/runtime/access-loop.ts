import {
  type AccessEvent,
  type Driver,
  NO_FEEDBACK,
  type Outcome,
} from '@/lib/access/drivers/driver'
import { EMPTY_SCENE, type Scene } from '@/lib/access/scene'
import type { Profile } from '@/lib/profile'
import type { Timer } from './lifetime'

type Untimed<Event> = Event extends unknown ? Omit<Event, 'at'> : never

export type AccessInput = Untimed<AccessEvent>

// No event reports a target that a neighbour's layout has moved.
export const REMEASURE_MS = 200

type LoopParts = {
  timer: Timer
  measure(): Scene
  profile(): Profile
  onOutcome(outcome: Outcome): void
}

/** Gives a driver the time, its ticks and a fresh scene. With no driver it does no work at all. */
export function createAccessLoop({ timer, measure, profile, onOutcome }: LoopParts) {
  let driver: Driver | undefined
  let scene = EMPTY_SCENE
  let staleAt = -Infinity
  let timerDueAt = Infinity

  function send(input: AccessInput) {
    if (!driver) return
    const at = performance.now()
    if (at >= staleAt) {
      scene = measure()
      staleAt = at + REMEASURE_MS
    }
    const outcome = driver({ ...input, at }, scene, profile())
    tickAt(Math.min(outcome.dueAt ?? Infinity, staleAt))
    onOutcome(outcome)
  }

  function tickAt(dueAt: number) {
    if (dueAt === timerDueAt) return
    timer.clear()
    timerDueAt = dueAt
    timer.start(tick, Math.max(0, Math.ceil(dueAt - performance.now())))
  }

  function tick() {
    timerDueAt = Infinity
    send({ type: 'tick' })
  }

  function remeasureSoon() {
    if (driver && staleAt !== -Infinity) queueMicrotask(() => send({ type: 'tick' }))
    staleAt = -Infinity
  }

  return {
    send,
    remeasureSoon,
    drive(next: Driver | undefined) {
      driver = next
      staleAt = -Infinity
      onOutcome({ feedback: NO_FEEDBACK })
      send({ type: 'tick' })
    },
  }
}
