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

export const restStore = defineStore<RestState>((app) => (set, get) => {
  const lapse = app.createTimer()
  const calls = callStore(app).getState()
  // It may be a visitor's face, which must not select by looking about.
  trackingStore(app)
    .getState()
    .onSample(({ newcomer }) => newcomer && get().rest())
  return {
    resting: false,
    asked: null,
    rest() {
      calls.askToEnd(false)
      set({ resting: true })
    },
    ask(asked) {
      calls.askToEnd(false)
      lapse.start(() => set({ asked: null }), ANSWER_WITHIN_MS)
      set({ asked })
    },
    confirm() {
      if (get().asked === 'call') calls.start()
      set({ resting: get().asked !== 'wake', asked: null })
    },
    call() {
      if (get().resting) get().ask('call')
      else calls.start()
    },
  }
})
