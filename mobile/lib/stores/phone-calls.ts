import { defineStore } from '@/lib/runtime/app'
import type { PermissionStatus } from '@/lib/speech/audio'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'

type PhoneCallState = {
  permission: PermissionStatus
  /** The setting is on, and the system has taken it. */
  sending: boolean
  /** Asks for permission first. False when speech will still not reach a call. */
  turnOn(): Promise<boolean>
  turnOff(): void
}

/** Sends the app's speech into phone calls, where the system can. */
export const phoneCallStore = defineStore<PhoneCallState>((app) => (set, get) => {
  const { phoneCalls } = app.services
  const profiles = profileStore(app)

  async function apply() {
    try {
      const permission = await phoneCalls.check()
      const sending = permission === 'granted' && profiles.getState().profile.speakInCalls
      set({ permission, sending })
      if (permission === 'granted') await phoneCalls.sendAudio(sending)
    } catch (cause) {
      app.log.record('speak in calls', cause)
      set({ sending: false })
    }
  }

  profiles.subscribe(({ profile }, before) => {
    if (profile.speakInCalls !== before.profile.speakInCalls) void apply()
  })
  // Permission is given and taken in the system's settings, and a call is made outside the app.
  deviceStateStore(app).subscribe((now, before) => now.foreground > before.foreground && apply())
  void apply()

  return {
    permission: 'unsupported',
    sending: false,
    async turnOn() {
      await phoneCalls.request().catch(app.log.catching('speak in calls'))
      profiles.getState().update({ speakInCalls: true })
      await apply()
      return get().sending
    },
    turnOff: () => profiles.getState().update({ speakInCalls: false }),
  }
})
