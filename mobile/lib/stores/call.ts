import { defineStore } from '@/lib/runtime/app'
import { speechStore } from './speech'

export type Call = { id: string; startedAt: number }

/** `by` is the name of whoever answered from another room. */
export type CallEnding = { id: string; how: 'answered' | 'cancelled'; by?: string }

type CallState = {
  /** The Call that nobody has answered yet. It keeps its id through a restart. */
  call: Call | null
  ended: CallEnding | null
  start(): void
  /** An answer that names an earlier Call does not end this one. */
  answer(by?: string, id?: string): void
  cancel(): void
}

export const callStore = defineStore<CallState>((app) => (set, get) => {
  function end(how: CallEnding['how'], by?: string) {
    const { call } = get()
    if (call) set({ call: null, ended: { id: call.id, how, by } })
  }

  return {
    call: null,
    ended: null,
    start() {
      if (!get().call)
        set({ call: { id: app.services.newId(), startedAt: Date.now() }, ended: null })
      speechStore(app).getState().call()
    },
    answer(by, id = get().call?.id) {
      if (id === get().call?.id) end('answered', by)
    },
    cancel: () => end('cancelled'),
  }
})
