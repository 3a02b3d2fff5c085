import { type AccessGrant, accessGrantSchema } from '@glancewell/core/contract/tokens'
import { type RelayCall, type RelayClient, RelayError } from './client'
import { reasonFor } from './failure-reason'
import { startStopwatch } from './stopwatch'

/** A token that ran out on the way would expire the link, so a fifth of its life goes unused. */
const USABLE_SHARE = 0.8

export type Session = ReturnType<typeof createSession>

/** Holds one link's access token, in memory only. */
export function createSession(client: () => Promise<RelayClient>, onRefused: () => void) {
  let access: { call: RelayCall; isFresh(): boolean } | undefined
  let refreshing: Promise<RelayCall> | undefined

  function hold(relay: RelayClient, grant: AccessGrant, age = startStopwatch()) {
    access = {
      call: (request) => relay.call({ ...request, token: grant.accessToken }).catch(noteRefusal),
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
    if (reasonFor(error) === 'signedOut') onRefused()
    throw error
  }

  return {
    hold,
    /** Gives a way to call with a token that is good now. Callers share one refresh. */
    async authorise() {
      if (access?.isFresh()) return access.call
      return (refreshing ??= refresh()
        .catch(noteRefusal)
        .finally(() => (refreshing = undefined)))
    },
  }
}
