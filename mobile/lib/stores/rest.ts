import { defineStore } from './app'
import { speechStore } from './speech'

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

export const restStore = defineStore<RestState>((app) => (set, get) => ({
  resting: false,
  asked: null,
  rest: () => set({ resting: true }),
  ask: (asked) => set({ asked }),
  confirm() {
    if (get().asked === 'call') speechStore(app).getState().call()
    set({ resting: get().asked !== 'wake', asked: null })
  },
  call() {
    if (get().resting) set({ asked: 'call' })
    else speechStore(app).getState().call()
  },
}))
