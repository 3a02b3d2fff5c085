import { type LinkStart, linkStartSchema } from '@glancewell/core/contract/link'
import type { AccessGrant } from '@glancewell/core/contract/tokens'
import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { type RelayCall, type RelayClient, RelayError } from '@/lib/relay/client'
import { type FailureReason, reasonFor } from '@/lib/relay/failure-reason'
import { awaitConfirmation, requestCode } from '@/lib/relay/linking'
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
  /** A link that stands stays `linked` while another is being made. */
  status: Link['status'] | 'loading' | 'linking'
  linking: boolean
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
/** The phone may end the app while the supporter is in the browser, so a begun link is kept. */
const storedStart = deviceValue('linkStart', linkStartSchema.omit({ linkToken: true }))
const LINK_TOKENS = ['refreshToken', 'stopToken'] as const

export const linkStore = defineStore<LinkState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const { client, giveUp, onAddressChanged } = relayStore(app).getState()
  let settled = UNLINKED
  let session = newSession()
  let linking: AbortController | undefined

  function newSession(): Session {
    const created = createSession(client, {
      onRefused() {
        if (session === created && get().status === 'linked') void settle({ status: 'expired' })
      },
      onStopToken(relay, token) {
        if (session !== created) return
        relay.writeToken('stopToken', token).catch(app.log.catching('save stop token'))
      },
    })
    return created
  }

  function publish(failureReason: LinkState['failureReason'] = null) {
    set({
      ...settled,
      status: linking && settled.status !== 'linked' ? 'linking' : settled.status,
      linking: linking !== undefined,
      offer: linking ? get().offer : null,
      failureReason,
    })
  }

  function settle(change: Partial<Link>) {
    settled = { ...settled, ...change }
    if (settled.status !== 'linked') session = newSession()
    publish()
    return storedLink.write(app.db, settled).catch(notices.catchStorage('save link'))
  }

  function stopLinking(failureReason: LinkState['failureReason'] = null) {
    linking?.abort()
    linking = undefined
    publish(failureReason)
  }

  async function link(begun?: LinkStart) {
    const { signal } = (linking = new AbortController())
    publish()
    try {
      const relay = await client()
      if (!relay.address) return stopLinking('noAddress')
      const start = begun ?? (await startLink(relay, signal))
      if (signal.aborted) return
      const { code, verificationUrl, verificationUrlComplete } = start
      set({ offer: { code, verificationUrl, verificationUrlComplete } })
      const grant = await awaitConfirmation(relay, start, signal, app.createTimer())
      if (signal.aborted) return
      // From here it is too late to cancel.
      linking = undefined
      if (grant) await adopt(relay, grant)
      await relay.removeToken('linkToken')
      if (!grant) publish('codeExpired')
    } catch (error) {
      if (signal.aborted) return
      app.log.record('link', error)
      stopLinking(reasonFor(error))
    }
  }

  async function startLink(relay: RelayClient, signal: AbortSignal) {
    const { linkToken, ...start } = await requestCode(relay, signal)
    await storedStart.write(app.db, start)
    if (!signal.aborted) await relay.writeToken('linkToken', linkToken)
    return { ...start, linkToken }
  }

  async function adopt(relay: RelayClient, grant: AccessGrant & { refreshToken: string }) {
    // After a restart in the middle of this, the token that is held is already the new one.
    if ((await relay.readToken('refreshToken')) !== grant.refreshToken) await giveUp(LINK_TOKENS)
    await relay.writeToken('refreshToken', grant.refreshToken)
    // The old link ends first, so that nothing meant for its home goes to the new one.
    if (settled.status === 'linked') void settle(UNLINKED)
    session = newSession()
    session.hold(relay, grant)
    await settle({ status: 'linked', hasHome: grant.hasHome, linkedAt: Date.now() })
  }

  async function read() {
    const relay = await client()
    settled = (await storedLink.read(app.db)) ?? UNLINKED
    const linkToken = await relay.readToken('linkToken')
    const start = await storedStart.read(app.db)
    return start && linkToken ? { ...start, linkToken } : undefined
  }

  async function load() {
    const begun = await read().catch(notices.catchStorage('read link'))
    if (begun) void link(begun)
    else publish()
  }

  onAddressChanged(() => {
    stopLinking()
    void settle(UNLINKED)
  })
  app.onStop(() => linking?.abort())

  return {
    ...UNLINKED,
    status: 'loading',
    linking: false,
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
      if (!get().linking) await link()
    },
    cancel() {
      if (!linking) return
      stopLinking()
      giveUp(['linkToken']).catch(notices.catchStorage('cancel link'))
    },
    async recheck() {
      const tried = session
      try {
        await tried.authorise()
        if (session === tried) await settle({ status: 'linked' })
      } catch (error) {
        app.log.record('check link', error)
        if (session === tried) set({ failureReason: reasonFor(error) })
      }
    },
    async unlink() {
      get().cancel()
      void settle(UNLINKED)
      const text = app.i18n.t('assistant:settings.unlinkedHereOnly')
      await giveUp(LINK_TOKENS, () => notices.show({ text })).catch(notices.catchStorage('unlink'))
    },
  }
})
