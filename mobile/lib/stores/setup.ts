import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { mendProfile } from '@/lib/mend-profile'
import type { AccessMethod } from '@/lib/profile'
import { defineStore } from '@/lib/runtime/app'
import { attemptSchema } from '@/lib/try-out/meter'
import { firstHintStore } from './first-hint'
import { profileStore } from './profile'
import { tryOutStore } from './try-out'
import { voiceStore } from './voices'

const STEPS = ['welcome', 'method', 'fit', 'talk', 'voice', 'safety'] as const

export type SetupStep = (typeof STEPS)[number]

type SetupState = {
  /** Null until it is known whether a Setup was cut off. */
  step: SetupStep | null
  goTo(step: SetupStep): void
  finish(): void
}

/** A stored profile means that Setup is done, so until then the choices are kept here. */
const draft = deviceValue(
  'setupDraft',
  z
    .object({
      step: z.enum(STEPS),
      profile: z.unknown(),
      tryOut: z.array(attemptSchema).nullable(),
    })
    .nullable()
)

/** Touch has nothing to set up, so its try-out is offered beside the methods and costs no step. */
export function stepsFor(method: AccessMethod, present: SetupStep) {
  return STEPS.filter((step) => step !== 'fit' || method !== 'touch' || step === present)
}

export const setupStore = defineStore<SetupState>((app) => (set, get) => {
  const profiles = profileStore(app)
  const tryOut = tryOutStore(app)

  function save() {
    const { step } = get()
    const { profile, provenAccess, setupDone } = profiles.getState()
    const { course, attempts } = tryOut.getState()
    if (!step || setupDone) return
    draft
      .write(app.db, { step, profile: { ...profile, ...provenAccess }, tryOut: course && attempts })
      .catch(app.log.catching('keep setup'))
  }

  async function resume() {
    const begun = await draft.read(app.db).catch(app.log.catching('resume setup'))
    const { setupDone, update } = profiles.getState()
    if (begun && !setupDone) {
      update(mendProfile(begun.profile) ?? {})
      if (begun.tryOut) tryOut.getState().start(begun.tryOut)
    }
    // Welcome is drawn before the draft is read, so the user may have gone on already.
    set({ step: begun?.step ?? get().step ?? 'welcome' })
  }

  const discard = () => draft.write(app.db, null).catch(app.log.catching('end setup'))

  profiles.subscribe(({ setupDone }, before) => {
    // The profile is written first, so that no moment has neither.
    if (setupDone && !before.setupDone) queueMicrotask(discard)
    else save()
  })
  tryOut.subscribe(({ attempts }, before) => attempts !== before.attempts && save())

  // A database that has not answered may never do so.
  const unreadable = profiles.getState().stored === 'unreadable'
  if (!unreadable) void resume()

  return {
    step: unreadable ? 'welcome' : null,
    goTo(step) {
      set({ step })
      save()
    },
    finish() {
      voiceStore(app).getState().keepDefault()
      firstHintStore(app).getState().begin()
      profiles.getState().finishSetup()
    },
  }
})
