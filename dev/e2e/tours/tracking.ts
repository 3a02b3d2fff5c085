import type { Tour } from '../support/tour'

export const headAndGaze: Tour = async (app, stop) => {
  // With blinks selecting, the mouse that taps for the tour dwells on nothing.
  await app.launch({ profile: { accessMethod: 'headGaze', selectGesture: 'blink' } })
  const setFace = (change) => app.page.evaluate((each) => glancewell.face.set(each), change)
  await app.openSettings('/settings/head-gaze')
  await stop('head and gaze')
  await app.tap('Advanced tracking')
  await stop('advanced')
  await app.tap('Next')
  await stop('advanced, second page')
  await app.tap(app.tab('Speak'))
  await setFace({ faceAway: true })
  await app.page.getByText('Selection is paused').waitFor()
  await stop('face not found')
  await setFace({ permissionDenied: true })
  await stop('camera denied')
  await setFace({ noDepthCamera: true })
  await app.openSettings('/settings/head-gaze')
  await stop('no depth camera')
}
