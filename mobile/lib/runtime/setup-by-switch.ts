import { LOCKOUT_MS } from '@/lib/access/scene'
import { profileStore } from '@/lib/stores/profile'
import type { App } from './app'

/** The device's own buttons, such as the volume's, go by a number. */
const UNNAMED_KEY = /^\d+$/

/**
 * Until the returned function is called, a press of a switch chooses Switch. Touch goes on working
 * beside it, so an unmeant press takes nothing away.
 */
export function watchForSwitch(app: App) {
  const { profile, update } = profileStore(app).getState()
  const settling = app.createTimer()
  const chooseSwitch = () => update({ accessMethod: 'switch', switchSource: 'keys' })
  // Someone with a whole keyboard moves to a control first, and then means Enter for that control.
  let isKeyboard = false
  // The press that opened this screen ends on it.
  let wasPressed = false

  const stopListening = app.services.keys.listen(
    ({ key, down }) => {
      if (UNNAMED_KEY.test(key)) return
      isKeyboard ||= key !== profile.advanceKey && key !== profile.selectKey
      wasPressed ||= down
      settling.clear()
      // Only once the switch is still, so that its bounces select nothing.
      if (!isKeyboard && wasPressed && !down) settling.start(chooseSwitch, LOCKOUT_MS)
    },
    { exclusive: false }
  )
  return () => {
    settling.clear()
    stopListening()
  }
}
