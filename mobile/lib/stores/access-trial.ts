import { shallow } from 'zustand/vanilla/shallow'
import type { Profile } from '@/lib/profile'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { accessChoice, profileStore } from './profile'

const SHORTEST_TRIAL_MS = 30_000
/** The rows in reach during a trial, and the two answers. */
const STEPS_IN_A_CYCLE = 4

/** Takes back a new way of selecting that nobody confirms. `endsAt` is a `performance.now()`. */
export const accessTrialStore = defineStore<{ endsAt: number | null }>((app) => (set) => {
  const profiles = profileStore(app)
  const expiry = app.createTimer()

  function expire() {
    profiles.getState().revertAccess()
    noticeStore(app)
      .getState()
      .show({ text: app.i18n.t('access:trial.reverted') })
  }

  profiles.subscribe(({ profile, provenAccess }, before) => {
    if (provenAccess && shallow(accessChoice(profile), accessChoice(before.profile))) return
    expiry.clear()
    if (provenAccess) expiry.start(expire, trialMs(profile))
    set({ endsAt: provenAccess && performance.now() + trialMs(profile) })
  })

  return { endsAt: null }
})

function trialMs({ accessMethod, scanMs, firstItemPauseMs }: Profile) {
  const cycleMs = accessMethod === 'switch' ? STEPS_IN_A_CYCLE * scanMs + firstItemPauseMs : 0
  return Math.max(SHORTEST_TRIAL_MS, 3 * cycleMs)
}
