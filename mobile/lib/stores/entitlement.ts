import { shallow } from 'zustand/vanilla/shallow'
import { deviceValue } from '@/db/device-values'
import type { Billing } from '@/lib/plan/billing'
import {
  type Entitlement,
  entitlementSchema,
  isEndingSoon,
  isEntitled,
  NO_ENTITLEMENT,
  settleEntitlement,
  timeToNextChange,
} from '@/lib/plan/entitlement'
import { withinStoreWait } from '@/lib/plan/store-wait'
import { defineStore } from './app'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'

/** A device on a stand never leaves the foreground, and no store announces a cancellation. */
const RECHECK_MS = 60 * 60 * 1000

export type BillingNeeds = { billing: Billing }

type EntitlementState = {
  /** Null until the last known one has been read. */
  entitlement: Entitlement | null
  /** The plan will not renew, and has a week or less to run. */
  endingSoon: boolean
  /** Asks the store. With no answer, the last known entitlement holds until its date. */
  refresh(): Promise<void>
  /** Takes the store's answer to a purchase or a restore. */
  accept(answer: Entitlement): Entitlement
}

const lastKnown = deviceValue('entitlement', entitlementSchema)

export const entitlementStore = defineStore<EntitlementState, BillingNeeds>((app) => (set, get) => {
  const { billing } = app.services
  const device = deviceStateStore(app)
  const known = () => get().entitlement ?? NO_ENTITLEMENT
  let nextCheck: ReturnType<typeof setTimeout> | undefined
  let latestQuestion = 0

  const loaded = lastKnown
    .read(app.db)
    .catch(() => null)
    .then((stored) => set({ entitlement: get().entitlement ?? stored ?? NO_ENTITLEMENT }))

  async function refresh() {
    await loaded
    const question = ++latestQuestion
    const answer = await withinStoreWait(billing.getEntitlement()).catch(known)
    if (question !== latestQuestion) return
    // Offline, a store answers from a cache that may be empty, which must not take a plan away.
    accept(device.getState().online || isEntitled(answer) ? answer : known())
  }

  function accept(answer: Entitlement) {
    // An answer still on its way is older than this one.
    latestQuestion++
    const now = Date.now()
    const entitlement = settleEntitlement(known(), answer, now)
    if (!shallow(entitlement, known())) {
      lastKnown.write(app.db, entitlement).catch(noticeStore(app).getState().storageFailed)
    }
    set({ entitlement, endingSoon: isEndingSoon(entitlement, now) })
    clearTimeout(nextCheck)
    nextCheck = setTimeout(refresh, Math.min(timeToNextChange(entitlement, now), RECHECK_MS))
    return entitlement
  }

  billing.onChange(refresh)
  device.subscribe(({ foreground }) => foreground && refresh())
  void refresh()

  return { entitlement: null, endingSoon: false, refresh, accept }
})
