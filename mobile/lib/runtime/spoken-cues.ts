import { cueFor, spokenLabel } from '@/lib/access/cues'
import { switchesInUse } from '@/lib/access/drivers/switch-driver'
import { accessStore } from '@/lib/stores/access'
import { microphoneStore } from '@/lib/stores/microphone'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { speechStore } from '@/lib/stores/speech'
import type { App } from './app'

/** The highlight moves on at once, and its cue would cut the echo short. */
const ECHO_MS = 500
/** A scan goes round all night. Any press is a first step, and so starts the cues again. */
const CUES_IN_REST_MS = 60_000

/** Says what the highlight has reached, and echoes each key that is chosen. */
export function startSpokenCues(app: App) {
  const { onFeedback, onSelected } = accessStore(app).getState()
  const { cue } = speechStore(app).getState()
  const profile = () => profileStore(app).getState().profile
  const echo = app.createTimer()
  let echoing = false
  let current = ''
  let quietFrom = Infinity

  function sayCurrent() {
    const movesByItself = profile().accessMethod === 'switch' && switchesInUse(profile()) === 1
    const quiet = movesByItself && performance.now() >= quietFrom
    const isRecording = microphoneStore(app).getState().stage !== 'idle'
    if (current && !echoing && !quiet && !isRecording) cue(current)
  }

  function endEcho() {
    echoing = false
    sayCurrent()
  }

  onFeedback((feedback) => {
    const text = profile().spokenCues ? cueFor(feedback, app.i18n) : ''
    if (text === current) return
    current = text
    sayCurrent()
  })
  onSelected(({ target }) => {
    if (!profile().spokenCues || !target?.isKey) return
    echoing = true
    echo.start(endEcho, ECHO_MS)
    cue(spokenLabel(target.label, app.i18n))
  })
  // Cues are dropped while a tile or the message is said, and a listener must learn where the scan is.
  speechStore(app).subscribe(({ speaking }, before) => {
    if (current && before.speaking && !speaking) echo.start(endEcho, 0)
  })
  restStore(app).subscribe(({ resting }) => {
    quietFrom = resting ? performance.now() + CUES_IN_REST_MS : Infinity
  })
}
