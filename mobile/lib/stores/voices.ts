import { defineStore } from '@/lib/runtime/app'
import type { Voice } from '@/lib/services'
import { voicesFor } from '@/lib/speech/voices'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'

const LIST_WITHIN_MS = 2000

type VoiceState = {
  /** Null until the engine has answered, or has had its time to. */
  voices: Voice[] | null
  refresh(): void
  /** With none chosen, stores the default voice, so that one installed later does not replace it. */
  keepDefault(): void
}

export const voiceStore = defineStore<VoiceState>((app) => (set, get) => {
  function refresh() {
    const giveUp = () => set({ voices: get().voices ?? [] })
    const patience = app.createTimer()
    patience.start(giveUp, LIST_WITHIN_MS)
    app.services.speech
      .listVoices()
      .then(
        (voices) => set({ voices }),
        (cause) => {
          app.log.record('list voices', cause)
          giveUp()
        }
      )
      .finally(patience.clear)
  }

  function keepDefault() {
    const { profile, update } = profileStore(app).getState()
    const first = voicesFor(get().voices, profile.language).at(0)
    if (first && !profile.voiceId) update({ voiceId: first.id })
  }

  // Voices are added and removed in the system's settings, while the app is behind them.
  deviceStateStore(app).subscribe((now, before) => now.foreground > before.foreground && refresh())
  refresh()
  return { voices: null, refresh, keepDefault }
})
