import { defineStore } from '@/lib/runtime/app'
import { accessStore } from './access'
import { type CallEnding, callStore } from './call'
import { profileStore } from './profile'

type EndCallState = {
  /** The ending that has been chosen, and must be chosen once more. */
  doubted: CallEnding['how'] | null
  /** Ends the Call from this device, unless that may be the work of a straying hand. */
  end(how: CallEnding['how']): void
}

/** So few selections hardly ever hit both steps by chance. */
const TRUSTED_SELECTIONS = 8

export const endCallStore = defineStore<EndCallState>((app) => (set, get) => {
  const calls = callStore(app)
  let selections = 0

  accessStore(app)
    .getState()
    .onSelected(() => {
      const { accessMethod } = profileStore(app).getState().profile
      if (calls.getState().call && ['touch', 'swipe'].includes(accessMethod)) selections++
    })
  calls.subscribe(({ call, askedToEnd }) => {
    if (!call) selections = 0
    if (!askedToEnd && get().doubted) set({ doubted: null })
  })

  return {
    doubted: null,
    end(how) {
      if (selections > TRUSTED_SELECTIONS && !get().doubted) {
        set({ doubted: how })
        // Asking anew gives a slow hand as long for this step as for the last.
        calls.getState().askToEnd(true)
      } else if (how === 'answered') calls.getState().answer()
      else calls.getState().cancel()
    },
  }
})
