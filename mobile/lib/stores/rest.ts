import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { defineStore } from '@/lib/runtime/app'
import { callStore } from './call'
import { trackingStore } from './tracking'

export type RestRequest = 'wake' | 'call'

type RestState = {
  resting: boolean
  /** The first of the two steps that waking or calling takes during a rest. */
  asked: RestRequest | null
  rest(): void
  ask(request: RestRequest | null): void
  confirm(): void
  call(): void
}

/** An unanswered first step lapses, or two stray looks an hour apart would make the two steps. */
const ANSWER_WITHIN_MS = 30_000

/** A restart in the night must not leave a sleeper before a bright screen that selects. */
export const storedRest = deviceValue('resting', z.boolean())

export const restStore = defineStore<RestState>((app) => (set, get) => {
  const lapse = app.createTimer()
  const calls = callStore(app).getState()
  // It may be a visitor's face, which must not select by looking about.
  trackingStore(app)
    .getState()
    .onSample(({ newcomer }) => newcomer && get().rest())

  function keep(resting: boolean, asked: RestRequest | null) {
    if (resting !== get().resting)
      storedRest.write(app.db, resting).catch(app.log.catching('save rest'))
    set({ resting, asked })
  }

  return {
    resting: false,
    asked: null,
    rest() {
      calls.askToEnd(false)
      keep(true, get().asked)
    },
    ask(asked) {
      calls.askToEnd(false)
      lapse.start(() => set({ asked: null }), ANSWER_WITHIN_MS)
      set({ asked })
    },
    confirm() {
      const { resting, asked } = get()
      if (asked === 'call') calls.start()
      keep(resting && asked !== 'wake', null)
    },
    call() {
      if (get().resting) get().ask('call')
      else calls.start()
    },
  }
})
