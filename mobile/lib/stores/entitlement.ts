import pTimeout from 'p-timeout'
import { shallow } from 'zustand/vanilla/shallow'
import { deviceValue } from '@/db/device-values'
import { STORE_WAIT_MS } from '@/lib/plan/billing'
import {
  type Entitlement,
  entitlementSchema,
  isEndingSoon,
  isEntitled,
  NO_ENTITLEMENT,
  settleEntitlement,
  timeToNextChange,
} from '@/lib/plan/entitlement'
import { defineStore } from '@/lib/runtime/app'
import { HOUR_MS } from '@/lib/utils/time'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'

/** A device on a stand never leaves the foreground, and no store announces a cancellation. */
const RECHECK_MS = HOUR_MS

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

export const entitlementStore = defineStore<EntitlementState>((app) => (set, get) => {
  const { billing } = app.services
  const device = deviceStateStore(app)
  const known = () => get().entitlement ?? NO_ENTITLEMENT
  const nextCheck = app.createTimer()
  let latestQuestion = 0

  const loaded = lastKnown
    .read(app.db)
    .catch(app.log.catching('read plan'))
    .then((stored) => set({ entitlement: get().entitlement ?? stored ?? NO_ENTITLEMENT }))

  async function refresh() {
    await loaded
    const question = ++latestQuestion
    const wait = { milliseconds: STORE_WAIT_MS, signal: app.signal }
    const asking = pTimeout(billing.getEntitlement(), wait)
    const answer = (await asking.catch(app.log.catching('check plan'))) ?? known()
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
      lastKnown
        .write(app.db, entitlement)
        .catch(noticeStore(app).getState().catchStorage('save plan'))
    }
    set({ entitlement, endingSoon: isEndingSoon(entitlement, now) })
    nextCheck.start(refresh, Math.min(timeToNextChange(entitlement, now), RECHECK_MS))
    return entitlement
  }

  app.onStop(billing.onChange(refresh))
  device.subscribe(({ foreground }) => foreground && refresh())
  void refresh()

  return { entitlement: null, endingSoon: false, refresh, accept }
})
