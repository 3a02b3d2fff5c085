import { chooseByCard, EYES } from '../support/eyes'
import type { Tour } from '../support/tour'

export const byEye: Tour = async (app, stop) => {
  // With blinks selecting, the mouse that taps for the tour dwells on nothing.
  await app.launch({ profile: { ...EYES, selectGesture: 'blink' } })
  await app.write('Can I have some ')
  await chooseByCard(app, 'rstuvwxyz', 'abcdefgh', 'Words')
  await stop('writing')
  await app.set({ eyeZones: 6, activeKeyboard: 'symbols' })
  await stop('symbols in six zones')
  await app.set({ eyeZones: 4 })
  await app.openSettings('/settings/eyes')
  await stop('settings')
  await app.tap('One-minute practice')
  await stop('practice')
}

export const setupByEye: Tour = async (app, stop) => {
  await app.launch({ profile: null })
  await app.set({ ...EYES, selectGesture: 'blink' })
  await app.page.getByText('To choose, look past the edge').waitFor()
  await stop('welcome')
  await chooseByCard(app, 'Continue')
  await app.page.getByText('Step 2 of').waitFor()
  await app.tap('Continue')
  await app.control('One-minute practice').waitFor()
  await stop('fitting the eyes')
}
