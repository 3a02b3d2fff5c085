import type { LinkStart } from '@glancewell/core/contract/link'
import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { type RelayCall, RelayError } from '@/lib/relay/client'
import { type FailureReason, reasonFor } from '@/lib/relay/failure-reason'
import { awaitConfirmation, requestCode, revoke } from '@/lib/relay/linking'
import { createSession, type Session } from '@/lib/relay/session'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { relayStore } from './relay'

const linkSchema = z.object({
  status: z.enum(['unlinked', 'linked', 'expired']),
  hasHome: z.boolean(),
  linkedAt: z.number().nullable(),
})

type Link = z.infer<typeof linkSchema>

export type LinkOffer = Pick<LinkStart, 'code' | 'verificationUrl' | 'verificationUrlComplete'>

type LinkState = Omit<Link, 'status'> & {
  status: Link['status'] | 'loading' | 'linking'
  /** While linking, once the relay has given a code. */
  offer: LinkOffer | null
  /** Why the last try at linking ended. */
  failureReason: FailureReason | 'codeExpired' | 'noAddress' | null
  loaded: Promise<void>
  authorise(): Promise<RelayCall>
  /** Also on a link that has expired, since that can be a passing fault. */
  authoriseStop(): Promise<RelayCall>
  /** A link that already stands is kept until the new one is confirmed. */
  begin(): Promise<void>
  cancel(): void
  /** A refusal can be a passing fault of the relay, and signing in again takes a supporter. */
  recheck(): Promise<void>
  unlink(): Promise<void>
}

const UNLINKED: Link = { status: 'unlinked', hasHome: false, linkedAt: null }
const storedLink = deviceValue('assistantLink', linkSchema)

export const linkStore = defineStore<LinkState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const { client, onAddressChanged } = relayStore(app).getState()
  let settled = UNLINKED
  let session = newSession()
  let linking: AbortController | undefined

  function newSession(): Session {
    const created = createSession(client, {
      onRefused() {
        if (session === created && get().status === 'linked') settle({ status: 'expired' })
      },
      onStopToken(relay, token) {
        if (session !== created) return
        relay.writeToken('stopToken', token).catch(app.log.catching('save stop token'))
      },
    })
    return created
  }

  function settle(change: Partial<Link>) {
    linking?.abort()
    settled = { ...settled, ...change }
    if (settled.status !== 'linked') session = newSession()
    set({ ...settled, offer: null, failureReason: null })
    storedLink.write(app.db, settled).catch(notices.catchStorage('save link'))
  }

  function stopLinking(failureReason: LinkState['failureReason']) {
    linking?.abort()
    set({ ...settled, offer: null, failureReason })
  }

  async function link(signal: AbortSignal) {
    const relay = await client()
    if (!relay.address) return stopLinking('noAddress')
    const start = await requestCode(relay, signal)
    const { code, verificationUrl, verificationUrlComplete } = start
    set({ offer: { code, verificationUrl, verificationUrlComplete } })
    const grant = await awaitConfirmation(relay, start, signal, app.createTimer())
    if (signal.aborted) return
    if (!grant) return stopLinking('codeExpired')
    const replaced = await relay.readToken('refreshToken')
    await relay.removeToken('stopToken')
    await relay.writeToken('refreshToken', grant.refreshToken)
    session = newSession()
    session.hold(relay, grant)
    settle({ status: 'linked', hasHome: grant.hasHome, linkedAt: Date.now() })
    if (replaced) void revoke(relay, replaced)
  }

  async function load() {
    const reading = client().then(() => storedLink.read(app.db))
    settled = (await reading.catch(notices.catchStorage('read link'))) ?? UNLINKED
    set(settled)
  }

  onAddressChanged(() => settle(UNLINKED))
  app.onStop(() => linking?.abort())

  return {
    ...UNLINKED,
    status: 'loading',
    offer: null,
    failureReason: null,
    loaded: load(),
    async authorise() {
      await get().loaded
      if (get().status !== 'linked') throw new RelayError('unauthorized')
      return session.authorise()
    },
    authoriseStop: () => session.authoriseStop(),
    async begin() {
      if (get().status === 'linking') return
      const { signal } = (linking = new AbortController())
      set({ status: 'linking', failureReason: null })
      await link(signal).catch((error) => {
        if (signal.aborted) return
        app.log.record('link', error)
        stopLinking(reasonFor(error))
      })
    },
    cancel: () => stopLinking(null),
    async recheck() {
      const tried = session
      try {
        await tried.authorise()
        if (session === tried) settle({ status: 'linked' })
      } catch (error) {
        app.log.record('check link', error)
        if (session === tried) set({ failureReason: reasonFor(error) })
      }
    },
    async unlink() {
      settle(UNLINKED)
      try {
        const relay = await client()
        const refreshToken = await relay.readToken('refreshToken')
        await relay.removeToken('refreshToken')
        await relay.removeToken('stopToken')
        if (!refreshToken) return
        void revoke(relay, refreshToken).then((revoked) => {
          if (!revoked) notices.show({ text: app.i18n.t('assistant:settings.unlinkedHereOnly') })
        })
      } catch (cause) {
        notices.storageFailed('unlink', cause)
      }
    },
  }
})
