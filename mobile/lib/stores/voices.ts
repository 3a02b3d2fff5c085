import { defineStore } from '@/lib/runtime/app'
import type { Voice } from '@/lib/services'
import type { PermissionStatus } from '@/lib/speech/audio'
import { voicesFor } from '@/lib/speech/voices'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'

const LIST_WITHIN_MS = 2000

type VoiceState = {
  /** Null until the engine has answered, or has had its time to. */
  voices: Voice[] | null
  personalVoice: PermissionStatus
  refresh(): void
  /** Asks the system for the user's Personal Voice, and speaks with it. False when there is none. */
  choosePersonal(): Promise<boolean>
  /** With none chosen, stores the default voice, so that one installed later does not replace it. */
  keepDefault(): void
}

export const voiceStore = defineStore<VoiceState>((app) => (set, get) => {
  const keepPermission = (personalVoice: PermissionStatus) => set({ personalVoice })

  function refresh() {
    const giveUp = () => set({ voices: get().voices ?? [] })
    const patience = app.createTimer()
    patience.start(giveUp, LIST_WITHIN_MS)
    app.services.personalVoice.check().then(keepPermission, app.log.catching('personal voice'))
    return app.services.speech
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

  async function choosePersonal() {
    await app.services.personalVoice
      .request()
      .then(keepPermission, app.log.catching('personal voice'))
    await refresh()
    const { profile, update } = profileStore(app).getState()
    const own = voicesFor(get().voices, profile.language).find(({ personal }) => personal)
    if (own) update({ voiceId: own.id })
    return own !== undefined
  }

  // Voices are added and removed in the system's settings, while the app is behind them.
  deviceStateStore(app).subscribe((now, before) => now.foreground > before.foreground && refresh())
  void refresh()
  return { voices: null, personalVoice: 'unsupported', refresh, choosePersonal, keepDefault }
})
