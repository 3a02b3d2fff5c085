import { defineStore } from './app'
import { historyStore } from './history'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { createSpeaker } from './speaker'
import { voicesFor, voiceStore } from './voices'
import { wordStore } from './words'

export type Unspoken = { text: string; reason: 'noVoice' | 'engineFailed' }

type SpeechState = {
  speaking: boolean
  /** Words that no voice would say. They are shown in large type instead. */
  unspoken: Unspoken | null
  /** The communicator's own words: they interrupt anything, and are recorded and learned from. */
  say(text: string): void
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
  const speaker = createSpeaker(app.services.speech)
  const voices = voiceStore(app)
  const words = wordStore(app)
  let ownWords = false
  let waiting: string | undefined
  let chiming: ReturnType<typeof setTimeout> | undefined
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

  /** `onHandedOver` runs once, when speech starts or is known never to. */
  function sound(text: string, own: boolean, onHandedOver?: () => void) {
    get().stop()
    ownWords = own
    let handedOver = false
    const handOver = () => {
      if (!handedOver) onHandedOver?.()
      handedOver = true
    }
    const settings = voiceSettings()
    set({ speaking: true, unspoken: null })
    speaker.speak({
      ...settings,
      text: words.getState().pronounce(text),
      volume: 1,
      onStart(voiceId) {
        reportOtherVoice(voiceId)
        handOver()
      },
      onEnd(how) {
        handOver()
        ownWords = false
        set({ speaking: false })
        if (how === 'done' && waiting) sound(waiting, false)
        if (how !== 'failed') return
        set({ unspoken: { text, reason: settings.voiceIds[0] ? 'engineFailed' : 'noVoice' } })
        voices.getState().refresh()
      },
    })
  }

  return {
    speaking: false,
    unspoken: null,
    say: (text) => sound(text, true, () => historyStore(app).getState().record(text)),
    announce(text) {
      if (ownWords) waiting = text
      else sound(text, false)
    },
    cue(text) {
      if (!get().speaking) speaker.speak({ ...voiceSettings(), text, volume: CUE_VOLUME })
    },
    call() {
      get().stop()
      ownWords = true
      set({ speaking: true })
      chiming = setTimeout(() => sound(app.i18n.t('callForHelp'), true), CHIME_MS)
      app.services.speech.playChime()
    },
    stop() {
      clearTimeout(chiming)
      waiting = undefined
      ownWords = false
      speaker.stop()
      set({ speaking: false })
    },
    dismissUnspoken: () => set({ unspoken: null }),
  }
})
