import type { Sending, Standing } from '@/lib/home/provider'
import { type Failure, failureOf } from '@/lib/relay/client'
import { type Attempt, deliver } from '@/lib/relay/deliver'
import { type FailureReason, reasonFor } from '@/lib/relay/failure-reason'
import { startStopwatch } from '@/lib/relay/stopwatch'
import type { App } from './app'

export const QUEUE_MS = 5 * 60_000
const AGE_CHECK_MS = 1000
const TRY_AGAIN_AFTER_MS = 2000

/** Wi-Fi is often back minutes before the internet is, for the device and for the home alike. */
const NO_LINE_YET: Failure[] = ['unreachable', 'timed_out', 'relay_unavailable', 'home_unreachable']

export type Progress = 'queued' | 'sent'

type Request = { id: string; createdAt: number }

type Rules<Item, Reply> = {
  answerWithinMs: number
  /** Names a failure in the error log. */
  operation: string
  /** The state of the way that `item` takes. `watch` tells of each change to any. */
  standing(item: Item): Standing
  watch(listener: () => void): void
  send(item: Item, sending: Sending): Promise<Reply>
  /** Whether `item` waits until an earlier one has been answered. */
  follows(item: Item, earlier: { item: Item; waited: boolean }): boolean
  onProgress(item: Item, progress: Progress): void
  onAnswered(item: Item, reply: Reply): void
  onFailed(item: Item, failureReason: FailureReason, waited: boolean): void
}

type Entry<Item> = {
  item: Item
  age(): number
  waited: boolean
  /** It was kept for want of a network, so it has its five minutes to get through. */
  queued: boolean
  /** The time since it last found no line. */
  sinceLastTry?: () => number
  progress?: Progress
  sending?: AbortController
}

/** Sends each request under one id until it is answered. Offline, it keeps it for five minutes. */
export function createOutbox<Item extends Request, Reply>(app: App, rules: Rules<Item, Reply>) {
  const entries = new Map<string, Entry<Item>>()
  const ageCheck = app.createTimer()

  function advance() {
    ageCheck.clear()
    const ahead: Entry<Item>[] = []
    for (const entry of entries.values()) {
      const standing = rules.standing(entry.item)
      if (standing === 'loading') continue
      if (standing === 'unused') fail(entry, 'signedOut')
      else if (!entry.sending && entry.age() >= QUEUE_MS) fail(entry, 'waitedTooLong')
      else {
        if (standing !== 'ready') holdBack(entry)
        else if (!entry.sending) sendInTurn(entry, ahead)
        ahead.push(entry)
      }
    }
    if (ahead.some(({ sending }) => !sending)) ageCheck.start(advance, AGE_CHECK_MS)
  }

  function holdBack(entry: Entry<Item>) {
    entry.sending?.abort()
    entry.sending = undefined
    entry.waited = entry.queued = true
    report(entry, 'queued')
  }

  function report(entry: Entry<Item>, progress: Progress) {
    if (entry.progress !== progress) rules.onProgress(entry.item, (entry.progress = progress))
  }

  function sendInTurn(entry: Entry<Item>, ahead: Entry<Item>[]) {
    const followed = ahead.filter((earlier) => rules.follows(entry.item, earlier))
    if (followed.some(({ sinceLastTry }) => sinceLastTry)) holdBack(entry)
    else if (followed.length > 0) entry.waited = true
    else if ((entry.sinceLastTry?.() ?? Infinity) >= TRY_AGAIN_AFTER_MS) void send(entry)
  }

  async function send(entry: Entry<Item>) {
    const controller = (entry.sending = new AbortController())
    const isCurrent = () => entries.get(entry.item.id)?.sending === controller
    if (!entry.sinceLastTry) report(entry, 'sent')
    await deliver((attempt) => post(entry, attempt), {
      withinMs: rules.answerWithinMs,
      controller,
      resendOn: app.services.watchOnline,
    }).then(
      (reply) => {
        if (entries.delete(entry.item.id)) rules.onAnswered(entry.item, reply)
      },
      (error) => {
        if (!isCurrent()) return
        app.log.record(rules.operation, error)
        if (!entry.queued || !NO_LINE_YET.includes(failureOf(error)))
          return fail(entry, reasonFor(error))
        entry.sinceLastTry = startStopwatch()
        holdBack(entry)
      }
    )
    advance()
  }

  function post({ item, age, waited }: Entry<Item>, { again, signal, elapsed }: Attempt) {
    return rules.send(item, {
      id: item.id,
      signal,
      isTooLate: () => age() >= QUEUE_MS || elapsed() >= rules.answerWithinMs,
      queuedAt: waited || again ? item.createdAt : undefined,
    })
  }

  function fail({ item, waited }: Entry<Item>, failureReason: FailureReason) {
    withdraw(item.id)
    rules.onFailed(item, failureReason, waited)
  }

  function withdraw(id: string) {
    entries.get(id)?.sending?.abort()
    entries.delete(id)
  }

  function enter(items: Item[], waited: boolean) {
    for (const item of items) {
      entries.set(item.id, { item, waited, queued: waited, age: startStopwatch(item.createdAt) })
    }
    advance()
  }

  rules.watch(advance)
  app.onStop(() => [...entries.keys()].forEach(withdraw))

  return {
    add: (item: Item) => enter([item], false),
    /** Takes back what was unanswered when the app last closed. */
    resume: (items: Item[]) => enter(items, true),
    withdraw,
  }
}
