import { defineStore } from '@/lib/runtime/app'
import { queueOf, type SpeechQueue, textLeftIn } from '@/lib/speech/segments'
import { createSpeaker } from '@/lib/speech/speaker'
import { historyStore } from './history'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { voicesFor, voiceStore } from './voices'
import { wordStore } from './words'

export type Unspoken = { text: string; reason: 'noVoice' | 'engineFailed' }

type SpeechState = {
  speaking: boolean
  /** What was last begun, and how far it has got. `sayQueue` goes on from there. */
  queue: SpeechQueue | null
  /** Words that no voice would say. They are shown in large type instead. */
  unspoken: Unspoken | null
  /** The communicator's own words: they interrupt anything, and are recorded and learned from. */
  say(text: string): void
  /** The same, a segment at a time. Each is recorded as it is reached. */
  sayQueue(queue: SpeechQueue): void
  /** A reply or a preview. It waits for the communicator's own words to end. */
  announce(text: string): void
  /** A quiet scan cue. It is dropped while anything else is being said. */
  cue(text: string): void
  call(): void
  stop(): void
  dismissUnspoken(): void
}

const CHIME_MS = 700
const CUE_VOLUME = 0.5

export const speechStore = defineStore<SpeechState>((app) => (set, get) => {
  const speaker = createSpeaker(app.services.speech, app.createTimer(), app.log.catching('speak'))
  const voices = voiceStore(app)
  const words = wordStore(app)
  let ownWords = false
  let waiting: string | undefined
  const chiming = app.createTimer()
  let reportedVoiceId: string | undefined

  function voiceSettings() {
    const { language, voiceId, rate, pitch } = profileStore(app).getState().profile
    const listed = voices.getState().voices
    const installed = voicesFor(listed, language).map(({ id }) => id)
    const saved = voiceId && (!listed || installed.includes(voiceId)) ? [voiceId] : []
    const voiceIds = [...new Set([...saved, installed[0], undefined])].slice(0, 2)
    return { language, rate, pitch, voiceIds }
  }

  function reportOtherVoice(usedId: string | undefined) {
    const { voiceId } = profileStore(app).getState().profile
    if (!voiceId || voiceId === usedId || voiceId === reportedVoiceId) return
    reportedVoiceId = voiceId
    noticeStore(app)
      .getState()
      .show({ text: app.i18n.t('speak:voiceGone') })
  }

  /** `onHandedOver` runs once a segment, when its speech starts or is known never to. */
  function sound(first: SpeechQueue, own: boolean, onHandedOver?: (text: string) => void) {
    get().stop()
    ownWords = own
    let queue = first
    let handedOver = -1
    const handOver = () => {
      const segment = queue.segments.at(queue.position)
      if (segment && handedOver < queue.position) onHandedOver?.(segment.text)
      handedOver = queue.position
    }
    const settings = voiceSettings()
    set({ speaking: true, queue, unspoken: null })
    speaker.speak({
      ...settings,
      queue,
      pronounce: words.getState().pronounce,
      volume: 1,
      onStart(voiceId) {
        reportOtherVoice(voiceId)
        handOver()
      },
      onAdvance(next) {
        handOver()
        set({ queue: (queue = next) })
      },
      onEnd(how) {
        handOver()
        ownWords = false
        set({ speaking: false })
        if (how === 'done' && waiting) sound(queueOf(waiting), false)
        if (how !== 'failed') return
        const reason = settings.voiceIds[0] ? 'engineFailed' : 'noVoice'
        set({ unspoken: { text: textLeftIn(queue), reason } })
        voices.getState().refresh()
      },
    })
  }

  app.onStop(speaker.stop)

  return {
    speaking: false,
    queue: null,
    unspoken: null,
    say: (text) => get().sayQueue(queueOf(text)),
    sayQueue: (queue) => sound(queue, true, historyStore(app).getState().record),
    announce(text) {
      if (ownWords) waiting = text
      else sound(queueOf(text), false)
    },
    cue(text) {
      if (get().speaking) return
      speaker.speak({ ...voiceSettings(), queue: queueOf(text), volume: CUE_VOLUME })
    },
    call() {
      get().stop()
      ownWords = true
      set({ speaking: true })
      chiming.start(() => sound(queueOf(app.i18n.t('callForHelp')), true), CHIME_MS)
      app.services.speech.playChime()
    },
    stop() {
      chiming.clear()
      waiting = undefined
      ownWords = false
      speaker.stop()
      set({ speaking: false })
    },
    dismissUnspoken: () => set({ unspoken: null }),
  }
})
