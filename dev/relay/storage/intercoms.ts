import { SYNC_TIMES } from '@glancewell/core/contract/intercom'
import type { IntercomState, PairedParty, Party } from '../../../relay-server/src/db/intercom-types'
import type { Storage } from '../../../relay-server/src/db/types'
import { createWatchers } from '../../../relay-server/src/watchers'
import { isLive } from './expiring'

type Call = Pick<IntercomState, 'callId' | 'calledAt' | 'calling' | 'answeredBy'>
type IntercomRow = { intercomId: string; tokenHash: string; seenAt: number; call: Call }
type InviteRow = { party: PairedParty; codeHash: string; expiresAt: Date }
type MessageRow = { id: string; toApp: boolean; sealedBody: string | null; expiresAt: Date }
type ListenerRow = {
  party: PairedParty
  heardAt: number
  ringingFor: string | null
  messages: (MessageRow & { place: number })[]
}

const NO_CALL: Call = { callId: null, calledAt: null, calling: false, answeredBy: null }

export function createMemoryIntercoms() {
  const intercoms = new Map<string, IntercomRow>()
  const invites = new Map<string, InviteRow>()
  /** By token hash. */
  const listeners = new Map<string, ListenerRow>()
  const watchers = createWatchers()
  let places = 0

  const byToken = (tokenHash: string) =>
    [...intercoms.values()].find((row) => row.tokenHash === tokenHash)
  const listenersOf = (party: Party) => [...listeners.values()].filter((row) => owns(party, row))
  const messagesOf = (party: Party, toApp: boolean) =>
    listenersOf(party)
      .flatMap(({ party: { listenerId }, messages }) =>
        messages.map((row) => ({ listenerId, row }))
      )
      .filter(({ row }) => row.toApp === toApp && isLive(row))
      .sort((a, b) => a.row.place - b.row.place)

  function removeListeners(party: Party) {
    for (const table of [invites, listeners]) {
      for (const [key, row] of table) if (owns(party, row)) table.delete(key)
    }
  }

  function remove(intercomId: string) {
    intercoms.delete(intercomId)
    removeListeners({ intercomId })
  }

  const stores: Pick<Storage, 'intercoms' | 'listeners' | 'intercomMessages' | 'signals'> = {
    intercoms: {
      add: async (intercomId, tokenHash) =>
        void intercoms.set(intercomId, {
          intercomId,
          tokenHash,
          seenAt: Date.now(),
          call: NO_CALL,
        }),
      async find(tokenHash) {
        const row = byToken(tokenHash)
        return row && { intercomId: row.intercomId }
      },
      remove: async (id) => remove(id),
      async tidy({ unusedSince, calledBefore }) {
        for (const row of intercoms.values()) {
          const { calledAt, calling } = row.call
          const isOver = !calling || row.seenAt < calledBefore.getTime()
          if (calledAt && calledAt < calledBefore && isOver) row.call = NO_CALL
          if (row.seenAt < unusedSince.getTime()) remove(row.intercomId)
        }
      },
      async checkIn(tokenHash, callId) {
        const row = byToken(tokenHash)
        if (!row) return undefined
        const calling = callId !== null
        const isNew = calling && callId !== row.call.callId
        const changed = isNew || calling !== row.call.calling || !isRecent(row.seenAt)
        row.call = { ...(isNew ? { ...NO_CALL, callId, calledAt: new Date() } : row.call), calling }
        row.seenAt = Date.now()
        return { intercomId: row.intercomId, changed }
      },
      async answer({ intercomId, listenerId = null }, callId) {
        const call = intercoms.get(intercomId)?.call
        if (call?.callId === callId) call.answeredBy ??= listenerId
      },
      async read(party, awaiting, limit) {
        const { intercomId } = party
        const row = intercoms.get(intercomId)
        if (!row) return undefined
        const isApp = !party.listenerId
        return {
          ...row.call,
          appPresent: isRecent(row.seenAt),
          inviting: isLive(invites.get(intercomId)),
          listeners: listenersOf({ intercomId }).map(({ party, heardAt, ringingFor }) => ({
            id: party.listenerId,
            sealedNames: party.sealedNames,
            listening: isRecent(heardAt),
            ringingFor,
          })),
          inbox: messagesOf(party, isApp)
            .flatMap(({ listenerId, row: { sealedBody } }) =>
              sealedBody ? { listenerId, sealedBody } : []
            )
            .slice(0, limit),
          receipts: messagesOf(party, !isApp)
            .filter(({ row }) => !row.sealedBody && awaiting.includes(row.id))
            .map(({ listenerId, row }) => ({ id: row.id, listenerId })),
        }
      },
    },

    listeners: {
      invite: async (party, codeHash, expiresAt) =>
        void invites.set(party.intercomId, { party, codeHash, expiresAt }),
      async join(codeHash, tokenHash) {
        const invite = [...invites.values()].find((row) => row.codeHash === codeHash && isLive(row))
        if (!invite) return undefined
        const { party } = invite
        invites.delete(party.intercomId)
        listeners.set(tokenHash, { party, heardAt: -Infinity, ringingFor: null, messages: [] })
        return party
      },
      find: async (tokenHash) => listeners.get(tokenHash)?.party,
      async checkIn(tokenHash, listening, ringingFor) {
        const row = listeners.get(tokenHash)
        if (!row) return undefined
        const changed = listening !== isRecent(row.heardAt) || ringingFor !== row.ringingFor
        Object.assign(row, { heardAt: listening ? Date.now() : -Infinity, ringingFor })
        return { ...row.party, changed }
      },
      remove: async (party) => removeListeners(party),
    },

    intercomMessages: {
      async post(from, id, sealedBody, expiresAt) {
        const toApp = Boolean(from.listenerId)
        for (const { messages } of listenersOf(from)) {
          if (messages.some((row) => row.id === id && row.toApp === toApp)) continue
          messages.push({ id, toApp, sealedBody, expiresAt, place: places++ })
        }
      },
      async acknowledge(to, ids) {
        for (const { row } of messagesOf(to, !to.listenerId)) {
          if (ids.includes(row.id)) row.sealedBody = null
        }
      },
    },

    signals: { send: async (topic) => watchers.wake(topic), watch: watchers.watch },
  }

  return {
    stores,
    deleteExpired() {
      for (const [key, row] of invites) if (!isLive(row)) invites.delete(key)
      for (const row of listeners.values()) row.messages = row.messages.filter(isLive)
    },
  }
}

/** The app owns all of its intercom's rows, and a listener only its own. */
function owns({ intercomId, listenerId }: Party, { party }: { party: PairedParty }) {
  return party.intercomId === intercomId && party.listenerId === (listenerId ?? party.listenerId)
}

function isRecent(time: number) {
  return Date.now() - time < SYNC_TIMES.absentMs
}
