import {
  intercomGrantSchema,
  type Invite,
  inviteSchema,
  type Names,
} from '@glancewell/core/contract/intercom'
import pLimit from 'p-limit'
import { z } from 'zod'
import { defineStore } from '@/lib/runtime/app'
import { postToIntercom } from '@/lib/runtime/intercom-line'
import { intercomStore } from './intercom'
import { noticeStore } from './notices'
import { relayStore } from './relay'

type IntercomPairingState = {
  /** The browser that is being paired. Its `invite` comes once the relay has answered. */
  pairing: { names: Names; invite?: Invite } | null
  /** False if no code came. The user has then been told. */
  begin(names: Names): Promise<boolean>
  cancel(): void
  revoke(listenerId: string): Promise<void>
}

export const intercomPairingStore = defineStore<IntercomPairingState>((app) => (set, get) => {
  const intercom = intercomStore(app)
  const expiry = app.createTimer()
  // A relay keeps only the latest invitation, so a cancelled one must not overtake the next.
  const inTurn = pLimit(1)

  function complain(problem: 'failed' | 'expired' | 'notRevoked') {
    noticeStore(app)
      .getState()
      .show({ text: app.i18n.t(`intercom:pair.${problem}`), tone: 'error' })
  }

  function end() {
    expiry.clear()
    set({ pairing: null })
  }

  async function fetchInvite(names: Names) {
    const relay = await relayStore(app).getState().client()
    if (!(await relay.readToken('intercomToken'))) {
      const { data } = await relay.call({
        method: 'POST',
        path: '/intercom/token',
        reply: intercomGrantSchema,
      })
      await relay.writeToken('intercomToken', data.intercomToken)
    }
    return postToIntercom(app, { path: '/intercom/invite', body: names, reply: inviteSchema })
  }

  const withdraw = (listenerId: string) =>
    postToIntercom(app, { path: '/intercom/revoke', body: { listenerId }, reply: z.literal('') })

  intercom.subscribe(({ listeners }) => {
    if (listeners.some(({ id }) => id === get().pairing?.invite?.listenerId)) end()
  })

  return {
    pairing: null,
    async begin(names) {
      const pairing = { names }
      set({ pairing })
      try {
        const invite = await intercom.getState().whileInviting(() => inTurn(fetchInvite, names))
        // A code that nobody has seen needs no withdrawing.
        if (get().pairing !== pairing) return true
        set({ pairing: { names, invite } })
        expiry.start(() => {
          end()
          complain('expired')
        }, invite.expiresIn * 1000)
        return true
      } catch (cause) {
        app.log.record('invite a browser', cause)
        if (get().pairing !== pairing) return true
        end()
        complain('failed')
        return false
      }
    },
    cancel() {
      const invite = get().pairing?.invite
      end()
      if (invite) withdraw(invite.listenerId).catch(app.log.catching('withdraw a code'))
    },
    async revoke(listenerId) {
      await withdraw(listenerId).catch((cause) => {
        app.log.record('unpair a browser', cause)
        complain('notRevoked')
      })
    },
  }
})
