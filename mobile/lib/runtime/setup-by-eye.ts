import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { LANGUAGES, usesEyes } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import type { App } from './app'

/** The language of a Setup that is being done by eye, or else null. */
const begun = deviceValue('setupByEye', z.enum(LANGUAGES).nullable())

/**
 * Keeps the choice of Eyes through a restart, until the returned function is called. Setup stores no
 * profile until its end, and eyes alone could not choose Eyes a second time.
 */
export function keepSetupByEye(app: App) {
  const profiles = profileStore(app)
  const languageIn = ({ profile, provenAccess, setupDone } = profiles.getState()) =>
    !setupDone && usesEyes({ ...profile, ...provenAccess }) ? profile.language : null

  begun
    .read(app.db)
    .then((language) => {
      const { setupDone, update } = profiles.getState()
      if (language && !setupDone)
        update({ language, accessMethod: 'headGaze', pointerSource: 'eyes' })
    })
    .catch(app.log.catching('resume setup'))
  return profiles.subscribe((now, before) => {
    if (languageIn(now) === languageIn(before)) return
    begun.write(app.db, languageIn(now)).catch(app.log.catching('keep setup'))
  })
}
