import { type AccessGrant, accessGrantSchema } from '@glancewell/core/contract/tokens'
import { type RelayCall, type RelayClient, RelayError } from './client'
import { reasonFor } from './failure-reason'
import { startStopwatch } from './stopwatch'

/** A token that ran out on the way would expire the link, so a fifth of its life goes unused. */
const USABLE_SHARE = 0.8

export type Session = ReturnType<typeof createSession>

type SessionEvents = { onRefused(): void; onStopToken(relay: RelayClient, token: string): void }

/** Holds one link's access token, in memory only. */
export function createSession(client: () => Promise<RelayClient>, events: SessionEvents) {
  let access: { call: RelayCall; isFresh(): boolean } | undefined
  let stopCall: RelayCall | undefined
  let refreshing: Promise<RelayCall> | undefined

  function callWith(relay: RelayClient, token: string): RelayCall {
    return (request) => relay.call({ ...request, token }).catch(noteRefusal)
  }

  function hold(relay: RelayClient, grant: AccessGrant, age = startStopwatch()) {
    if (grant.stopToken) {
      stopCall = callWith(relay, grant.stopToken)
      events.onStopToken(relay, grant.stopToken)
    }
    access = {
      call: callWith(relay, grant.accessToken),
      isFresh: () => age() < grant.expiresIn * 1000 * USABLE_SHARE,
    }
    return access.call
  }

  async function refresh() {
    const relay = await client()
    const refreshToken = await relay.readToken('refreshToken')
    if (!refreshToken) throw new RelayError('unauthorized')
    const age = startStopwatch()
    const { data } = await relay.call({
      method: 'POST',
      path: '/assistant/token',
      body: { refreshToken },
      reply: accessGrantSchema,
    })
    return hold(relay, data, age)
  }

  function noteRefusal(error: unknown): never {
    if (reasonFor(error) === 'signedOut') events.onRefused()
    throw error
  }

  /** Gives a way to call with a token that is good now. Callers share one refresh. */
  async function authorise() {
    if (access?.isFresh()) return access.call
    return (refreshing ??= refresh()
      .catch(noteRefusal)
      .finally(() => (refreshing = undefined)))
  }

  /** A refresh can stall, and fails without the relay's database, so Stop has a token of its own. */
  async function authoriseStop() {
    if (stopCall) return stopCall
    const relay = await client()
    const token = await relay.readToken('stopToken')
    return token ? callWith(relay, token) : authorise()
  }

  return { hold, authorise, authoriseStop }
}
