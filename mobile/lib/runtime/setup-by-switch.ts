import { profileStore } from '@/lib/stores/profile'
import type { App } from './app'

/**
 * Until the returned function is called, a press of a switch chooses Switch. Touch goes on working
 * beside it, so an unmeant press takes nothing away.
 */
export function watchForSwitch(app: App) {
  const { profile, update } = profileStore(app).getState()
  // Someone with a whole keyboard moves to a control first, and then means Enter for that control.
  let isKeyboard = false

  return app.services.keys.listen(
    ({ key, down }) => {
      isKeyboard ||= key !== profile.advanceKey && key !== profile.selectKey
      // At the release, so that the same press selects nothing.
      if (!isKeyboard && !down) update({ accessMethod: 'switch', switchSource: 'keys' })
    },
    { exclusive: false }
  )
}
