import { createSignReader } from '@/lib/eyes/signs'
import { profileStore } from '@/lib/stores/profile'
import { trackingStore } from '@/lib/stores/tracking'
import { createEyeReader } from '@/lib/tracking/eye-reader'
import { FRAME_MS } from '@/lib/tracking/face-frame'
import type { App } from './app'

/**
 * Until the returned function is called, two long closings of the eyes choose Eyes. Touch goes on
 * working beside them, so an unmeant sign takes nothing away.
 */
export function watchForEyes(app: App) {
  const [readEyes, readSigns] = [createEyeReader(), createSignReader()]
  const { watch } = trackingStore(app).getState()
  const { update } = profileStore(app).getState()

  return watch(({ at, face, light }) => {
    const eyes = face ? readEyes({ at, frameMs: FRAME_MS, face, light }, false) : undefined
    const { closings } = readSigns(at, eyes, null, false)
    if (closings > 0) app.services.playSound('select')
    if (closings === 2) update({ accessMethod: 'headGaze', pointerSource: 'eyes' })
  })
}
