import type { EventEmitter } from 'node:events'
import type {
  AppSync,
  AppView,
  Outgoing,
  PageSync,
  PageView,
  Reply,
  Sync,
} from '@glancewell/core/contract/intercom'
import type { CheckIn, IntercomState, Party } from '../db/intercom-types'
import type { Storage } from '../db/types'
import { hashToken, type Keyring } from '../keyring'
import type { Limits } from '../limits'
import { orUnauthorized } from '../refusal'
import { DAY, MINUTE, secondsFromNow } from '../time'
import { holdUntilChanged } from './hold'
import type { Pairing } from './pairing'

/** Leaves housekeeping the time to delete a message within the day. */
const MESSAGE_LIFETIME = DAY - 5 * MINUTE

const MESSAGES_AT_A_TIME = 20

type Dated<Body> = { sentAt: number; body: Body }

/** Carries Calls, messages and presence between an app and its listeners, on any instance. */
export function createDelivery(
  storage: Storage,
  keyring: Keyring,
  { openNames }: Pairing,
  limits: Limits
) {
  const { intercoms, listeners, intercomMessages, signals } = storage
  const messages = keyring.box<Dated<Outgoing>>('intercom message')
  const replies = keyring.box<Dated<Reply>>('intercom reply')

  async function post(from: Party, id: string, sealedBody: string) {
    await intercomMessages.post(from, id, sealedBody, secondsFromNow(MESSAGE_LIFETIME))
    await signals.send(from.intercomId)
  }

  async function sync<View extends object>(
    party: Party & Partial<CheckIn>,
    { known, received, awaiting }: Sync,
    response: EventEmitter,
    show: (state: IntercomState) => Promise<View>
  ) {
    const topic = party.intercomId
    await limits.syncs.spend(party.listenerId ?? topic)
    if (received.length > 0) await intercomMessages.acknowledge(party, received)
    if (received.length > 0 || party.changed) await signals.send(topic)
    return holdUntilChanged(signals, { topic, known, response }, async () => {
      const state = orUnauthorized(await intercoms.read(party, awaiting, MESSAGES_AT_A_TIME))
      // A listener may have been revoked while its sync was held.
      if (party.listenerId)
        orUnauthorized(state.listeners.find(({ id }) => id === party.listenerId))
      return show(state)
    })
  }

  const showApp = async (state: IntercomState) => ({
    // An overtaken sync can leave the wrong Call here. That changes the view, so the app syncs again.
    callId: state.calling ? state.callId : null,
    inviting: state.inviting,
    listeners: await Promise.all(
      state.listeners.map(async ({ sealedNames, ...listener }) => ({
        ...listener,
        ...(await openNames(sealedNames)),
      }))
    ),
    replies: await Promise.all(
      state.inbox.map(async ({ listenerId, sealedBody }) => ({
        listenerId,
        ...(await replies.open(sealedBody)),
      }))
    ),
    receipts: state.receipts,
  })

  const showPage = async (state: IntercomState) => ({
    appPresent: state.appPresent,
    call: await showCall(state),
    messages: await Promise.all(state.inbox.map(({ sealedBody }) => messages.open(sealedBody))),
    receipts: state.receipts.map(({ id }) => id),
  })

  async function showCall(state: IntercomState): Promise<PageView['call']> {
    if (!state.callId || !state.calledAt) return null
    const answerer = state.listeners.find(({ id }) => id === state.answeredBy)
    return {
      id: state.callId,
      at: state.calledAt.getTime(),
      ringing: state.calling && !state.answeredBy,
      answeredBy: answerer && (await openNames(answerer.sealedNames)).name,
    }
  }

  return {
    async syncApp(token: string, body: AppSync, response: EventEmitter): Promise<AppView> {
      const app = await intercoms.checkIn(hashToken(token), body.callId)
      return sync(orUnauthorized(app), body, response, showApp)
    },

    async syncPage(token: string, body: PageSync, response: EventEmitter): Promise<PageView> {
      // A silent tab changes nothing, since another tab of the same browser may be listening.
      const listener = await (body.audible
        ? listeners.checkIn(hashToken(token), true, body.ringingFor)
        : listeners.find(hashToken(token)))
      return sync(orUnauthorized(listener), body, response, showPage)
    },

    async stopListening(token: string) {
      const listener = await listeners.checkIn(hashToken(token), false, null)
      if (listener?.changed) await signals.send(listener.intercomId)
    },

    send: async (app: Party, body: Outgoing) =>
      post(app, body.id, await messages.seal({ sentAt: Date.now(), body })),

    async reply(listener: Party, body: Reply) {
      // The reply is stored first, so that no page falls silent for an answer that the app never gets.
      await post(listener, body.id, await replies.seal({ sentAt: Date.now(), body }))
      if (body.kind !== 'coming' || !body.callId) return
      await intercoms.answer(listener, body.callId)
      await signals.send(listener.intercomId)
    },
  }
}
