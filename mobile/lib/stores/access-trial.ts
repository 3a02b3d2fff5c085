import { shallow } from 'zustand/vanilla/shallow'
import {
  accessChoice,
  onlyStepsDiffer,
  PROOF,
  proofRoute,
  steppingMs,
  trialMs,
} from '@/lib/access/trial'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { profileStore } from './profile'

type TrialState = {
  /** A `performance.now()`. Null unless the proof is being asked for. */
  endsAt: number | null
  /** The places of the keys that are still to be chosen, in order. */
  route: number[]
  mistakes: number
  /** For a change that is known to be complete, so that no further step of a stepper is awaited. */
  askNow(): void
  choose(place: number): void
}

/** Takes back a new way of selecting unless someone proves that they can aim with it. */
export const accessTrialStore = defineStore<TrialState>((app) => (set, get) => {
  const profiles = profileStore(app)
  const expiry = app.createTimer()
  const stepping = app.createTimer()

  function ask(endsAt: number) {
    expiry.start(fail, endsAt - performance.now())
    set({ endsAt })
  }

  function fail() {
    profiles.getState().revertAccess()
    noticeStore(app)
      .getState()
      .show({ text: app.i18n.t('access:trial.reverted') })
  }

  profiles.subscribe(({ profile, provenAccess }, before) => {
    if (!provenAccess && !before.provenAccess) return
    if (provenAccess && shallow(accessChoice(profile), accessChoice(before.profile))) return
    expiry.clear()
    stepping.clear()
    set({ endsAt: null, route: proofRoute(Math.random), mistakes: 0 })
    if (!provenAccess) return
    const endsAt = performance.now() + trialMs(profile)
    if (onlyStepsDiffer(profile, provenAccess))
      stepping.start(() => ask(endsAt), steppingMs(profile))
    else ask(endsAt)
  })

  return {
    endsAt: null,
    route: [],
    mistakes: 0,
    askNow() {
      const { profile, provenAccess } = profiles.getState()
      stepping.clear()
      if (provenAccess) ask(performance.now() + trialMs(profile))
    },
    choose(place) {
      const { endsAt, mistakes } = get()
      const [wanted, ...route] = get().route
      if (endsAt === null) return
      if (place !== wanted) {
        if (mistakes + 1 === PROOF.mistakes) return fail()
        return set({ route: proofRoute(Math.random), mistakes: mistakes + 1 })
      }
      if (route.length === 0) return profiles.getState().confirmAccess()
      set({ route })
      // Someone who is getting there, however slowly, is given time to finish. One key may be luck.
      const furtherMs =
        route.length < PROOF.steps - 1 ? trialMs(profiles.getState().profile) / 2 : 0
      ask(Math.max(endsAt, performance.now() + furtherMs))
    },
  }
})
