import { QUICK_TOPICS } from '@glancewell/core/contract/assistant'
import type { Command } from '@glancewell/core/contract/home'
import type { Exchange } from '@/db/assistant-exchanges'
import { startStopwatch } from '@/lib/relay/stopwatch'
import { understand } from '@/lib/requests/understand'
import {
  choose,
  movesBed,
  type Order,
  type Remind,
  type Understanding,
} from '@/lib/requests/understanding'
import { bedStore } from '@/lib/stores/bed'
import { linkStore } from '@/lib/stores/link'
import type { App } from '../app'
import { createOutbox } from '../outbox'
import { answerOnDevice } from './answers'
import { carryOut, followResumed, type Result } from './carry-out'
import { followSituation } from './situation'
import { ANSWER_WITHIN_MS, answerSources, type Question } from './sources'

export type Choice = { label: string; room?: string; movesBed?: boolean; take(): void }

type Conversation = {
  /** False once the request has been withdrawn. */
  isOpen(id: string): boolean
  update(id: string, change: Partial<Exchange>): void
  offer(id: string, choices: Choice[]): void
}

/** Takes a request to whoever answers it: the device itself, the home's devices, or the relay. */
export function createResponder(app: App, { isOpen, update, offer }: Conversation) {
  const situation = followSituation(app)
  const link = linkStore(app)
  const sources = answerSources(app)
  const meaningOf = ({ requestText }: Exchange) => understand(requestText, situation.current())
  const reply = (id: string, replyText: string) => update(id, { status: 'answered', replyText })
  let stopsMade = 0

  const outbox = createOutbox<Exchange & Question & { preface: string }, string>(app, {
    answerWithinMs: ANSWER_WITHIN_MS,
    operation: 'send request',
    standing: sources.standing,
    watch: sources.watch,
    send: sources.askRelay,
    // A backlog keeps its order, but a new question never waits behind a slow story.
    follows: (_, earlier) => earlier.waited,
    onProgress: ({ id }, status) => update(id, { status }),
    onAnswered: ({ id, preface }, text) => reply(id, `${preface} ${text}`.trim()),
    onFailed({ id, topic }, failureReason, waited) {
      const own = !waited && sources.fromCollection(topic)
      if (own) reply(id, own)
      else update(id, { status: 'failed', failureReason })
    },
  })

  function forRelay(exchange: Exchange, meaning: Understanding) {
    const topic = QUICK_TOPICS.find((each) => each === meaning.kind)
    const degrees = 'thermostat' in meaning ? meaning.thermostat?.state.roomTemperature : undefined
    return {
      ...exchange,
      topic,
      preface: degrees === undefined ? '' : app.i18n.t('requests:indoors', { degrees }),
    }
  }

  /** With `onlyOffer`, a command is shown as a choice first. */
  async function respond(exchange: Exchange, onlyOffer = false) {
    const { id } = exchange
    const age = startStopwatch()
    let meaning = meaningOf(exchange)
    if (dependsOnStates(meaning)) {
      const [stopsBefore, { linkedAt }] = [stopsMade, link.getState()]
      const areFresh = await situation.readStates(devicesIn(meaning))
      if (!isOpen(id) || app.signal.aborted) return
      meaning = meaningOf(exchange)
      const lacksList = situation.current().devices.length === 0 && meaning.kind === 'declined'
      if (!areFresh && (lacksList || meaning.kind === 'state')) {
        return update(id, { status: 'failed', failureReason: 'homeUnreachable' })
      }
      const wasStopped =
        stopsMade > stopsBefore && meaning.kind === 'command' && movesBed(meaning.commands)
      onlyOffer ||= wasStopped || linkedAt !== link.getState().linkedAt
    }
    act(exchange, onlyOffer && meaning.kind === 'command' ? choose([meaning]) : meaning, age)
  }

  function act(exchange: Exchange, meaning: Understanding, age = startStopwatch()) {
    const { id } = exchange
    if (meaning.kind === 'command') return command(id, meaning.commands, age)
    if (meaning.kind === 'choose')
      return offer(
        id,
        meaning.choices.map((each) => choiceOf(exchange, each))
      )
    const { status, hasHome } = link.getState()
    // An expired link takes its devices with it, and the user must not hear that they are gone.
    if (status === 'expired' && hasHome && findsNoDevice(meaning))
      return update(id, { status: 'failed', failureReason: 'signedOut' })
    const answer = answerOnDevice(app, meaning) ?? sources.answerAtOnce(meaning)
    if (typeof answer === 'string') return reply(id, answer)
    if (answer)
      return offer(
        id,
        answer.map((each) => ({ label: each.label, take: () => reply(id, each.answer()) }))
      )
    outbox.add(forRelay(exchange, meaning))
  }

  function choiceOf(exchange: Exchange, choice: Order | Remind): Choice {
    const commands = choice.kind === 'command' ? choice.commands : []
    const device = situation
      .current()
      .devices.find((one) => one.endpointId === commands.at(0)?.endpointId)
    return {
      label: situation.wording().choice(choice),
      room: device?.room,
      movesBed: movesBed(commands),
      take: () => act(exchange, choice),
    }
  }

  function command(id: string, commands: Command[], age: () => number) {
    const { linkedAt } = link.getState()
    update(id, { status: 'sent', order: { commands, linkedAt } })
    situation.noteUsed(commands)
    void carryOut(app, commands, age).then((result) => finish(id, linkedAt, result))
  }

  function finish(
    id: string,
    linkedAt: number | null,
    { replyText, failureReason, undone }: Result
  ) {
    if (app.signal.aborted) return
    if (!failureReason) return reply(id, replyText ?? app.i18n.t('requests:withdrawn'))
    update(id, {
      status: 'failed',
      replyText,
      failureReason,
      order: { commands: undone, linkedAt },
    })
  }

  bedStore(app).subscribe(({ pending }) => pending?.action === 'stop' && stopsMade++)

  return {
    respond,
    /** What was asked of one home is never carried out unasked in another. */
    respondAgain(exchange: Exchange, { order }: Exchange) {
      if (order?.linkedAt === link.getState().linkedAt) act(exchange, { kind: 'command', ...order })
      else void respond(exchange, true)
    },
    /** Takes up what was unanswered when the app last closed. */
    resume(exchanges: Exchange[]) {
      outbox.resume(
        exchanges.flatMap((each) => (each.order ? [] : forRelay(each, meaningOf(each))))
      )
      for (const { id, order } of exchanges) {
        if (order)
          void followResumed(app, order.commands).then((result) =>
            finish(id, order.linkedAt, result)
          )
      }
    },
    withdraw: outbox.withdraw,
  }
}

function devicesIn(meaning: Understanding): Pick<Command, 'endpointId'>[] {
  if (meaning.kind === 'state') return [meaning.device]
  if (meaning.kind === 'choose') return meaning.choices.flatMap(devicesIn)
  return meaning.kind === 'command' ? meaning.commands : []
}

function findsNoDevice(meaning: Understanding) {
  if (meaning.kind !== 'declined') return meaning.kind === 'unknown'
  return meaning.reason === 'noDevice' || meaning.reason === 'noBed'
}

/** A stop or a plain bed step never waits. */
function dependsOnStates(meaning: Understanding) {
  switch (meaning.kind) {
    case 'command':
      return meaning.fromState ?? meaning.commands.every(({ value }) => value !== null)
    case 'choose':
      return meaning.choices[0].kind === 'command'
    case 'declined':
      return ['noDevice', 'noBed', 'cannot', 'bedNearlyThere'].includes(meaning.reason)
    default:
      return meaning.kind === 'state' || meaning.kind === 'unknown'
  }
}
