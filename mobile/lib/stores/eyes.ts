import { shallow } from 'zustand/vanilla/shallow'
import { deviceValue } from '@/db/device-values'
import type { Driver } from '@/lib/access/drivers/driver'
import { createEyesDriver } from '@/lib/access/drivers/eyes-driver'
import { learnedSchema } from '@/lib/eyes/gaze/calibration'
import { createLearner } from '@/lib/eyes/gaze/learner'
import type { World } from '@/lib/eyes/pages/choice'
import type { EyesView } from '@/lib/eyes/pages/view'
import { defineStore } from '@/lib/runtime/app'
import { accessTrialStore } from './access-trial'
import { noticeStore } from './notices'
import { predictionStore } from './prediction'
import { profileStore } from './profile'
import { quickPhraseStore } from './quick-phrases'
import { restStore } from './rest'
import { snapshotStore } from './snapshots'
import { speechStore } from './speech'

type EyesState = {
  view: EyesView | null
  wandering: boolean
  createDriver(): Driver
  /** Discards what has been learned of the eyes. */
  forget(): void
}

const learned = deviceValue('eyes', learnedSchema)
const SAVE_AFTER_MS = 10_000

export const eyesStore = defineStore<EyesState>((app) => (set, get) => {
  const profiles = profileStore(app)
  const learner = createLearner()
  let world: World | undefined
  const pause = app.createTimer()

  // Losing these numbers costs a few looks, so a failure is not worth the user's notice.
  const save = () => learned.write(app.db, learner.learned()).catch(app.log.catching('save eyes'))
  learned
    .read(app.db)
    .then((stored) => stored && learner.startAfresh(stored))
    .catch(app.log.catching('read eyes'))

  function worldNow() {
    const { suggest, decode } = predictionStore(app).getState()
    const { setupDone, provenAccess } = profiles.getState()
    const { resting } = restStore(app).getState()
    const onTrial = accessTrialStore(app).getState().endsAt !== null
    const now = {
      t: app.i18n.t,
      suggest,
      decode,
      replies: quickPhraseStore(app).getState().replies,
      resting,
      onTrial,
      settled: setupDone && !provenAccess,
    }
    if (!world || !shallow(world, now)) world = now
    return world
  }

  return {
    view: null,
    wandering: false,
    createDriver() {
      const drive = createEyesDriver(learner, worldNow)
      return (event, scene, profile) => {
        const { view, wandering, effect, sound, ...outcome } = drive(event, scene, profile)
        if (view !== get().view || wandering !== get().wandering) set({ view, wandering })
        if (view.underWay || sound) noticeStore(app).getState().keepUndo()
        if (sound && profile.eyeSounds) app.services.playSound(sound)
        if (sound === 'select') pause.start(save, SAVE_AFTER_MS)
        if (effect?.type === 'edit') scene.pad?.edit(effect.edit)
        if (effect?.type === 'say') speechStore(app).getState().say(effect.text)
        if (effect?.type === 'settings') profiles.getState().update(effect.change)
        return outcome
      }
    },
    forget() {
      learner.startAfresh()
      const { eraseEverywhere } = snapshotStore(app).getState()
      eraseEverywhere((tx) => learned.write(tx, learner.learned())).catch(
        app.log.catching('save eyes')
      )
    },
  }
})
