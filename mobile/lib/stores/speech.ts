import { defineStore } from '@/lib/runtime/app'
import { queueOf, type SpeechQueue, textLeftIn } from '@/lib/speech/segments'
import { createSpeaker } from '@/lib/speech/speaker'
import { cueVoiceFor, voicesFor } from '@/lib/speech/voices'
import { historyStore } from './history'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { recordingStore } from './recordings'
import { voiceStore } from './voices'
import { wordStore } from './words'

export type Unspoken = { text: string; reason: 'noVoice' | 'engineFailed' }

type SpeechState = {
  speaking: boolean
  /** An alert is being said, which `speaking` leaves out. */
  alerting: boolean
  /** The last of the communicator's own words, and how far they have got. `sayQueue` goes on from there. */
  queue: SpeechQueue | null
  /** Words that no voice would say. They are shown in large type instead. */
  unspoken: Unspoken | null
  /** The communicator's own words: they interrupt anything, and are recorded and learned from. */
  say(text: string): void
  /** The same, a segment at a time. Each is recorded as it is reached. */
  sayQueue(queue: SpeechQueue): void
  /** A preview or a status. It waits for the communicator's own words, and replaces anything else. */
  announce(text: string): void
  /** An answer from the assistant. It waits its turn, and cuts nothing off. */
  reply(text: string): void
  /** Ends the answer that is being said, and drops those that wait. */
  silenceReplies(): void
  /** A quiet scan cue. It is dropped while anything else is being said. */
  cue(text: string): void
  /** The first round of a Call. It interrupts anything. */
  call(): void
  /** Words for whoever is out of the room, at full volume. They wait their turn, and change nothing on screen. */
  alert(text: string): void
  /** Ends or drops a Call or an alert with these words. */
  withdraw(text: string): void
  stop(): void
  dismissUnspoken(): void
}

type Purpose = 'own' | 'call' | 'alert' | 'reply' | 'announcement'

const isUrgent = (purpose?: Purpose) => purpose === 'call' || purpose === 'alert'

export const CHIME_MS = 700
/** The system unloads a voice that has not been used for a while, and takes seconds to load it. */
const STAYS_LOADED_MS = 5 * 60_000
/** With only one voice to use, this is what sets cues apart. */
const CUE_PITCH_SHIFT = 0.5
/** A tile's echo is an announcement. Call must be loud, and a recording may not be. */
const MAY_BE_RECORDED: Purpose[] = ['own', 'announcement']

export const speechStore = defineStore<SpeechState>((app) => (set, get) => {
  const speaker = createSpeaker(
    app.services.speech,
    app.services.recordingPlayer,
    app.createTimer(),
    app.log.catching('speak')
  )
  const voices = voiceStore(app)
  const words = wordStore(app)
  const recordings = recordingStore(app)
  let current: { purpose: Purpose; text: string; started: boolean } | undefined
  let waiting: { purpose: Purpose; text: string }[] = []
  let lastTried: { voiceId: string | undefined; at: number } | undefined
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

  function cueSettings() {
    const { profile } = profileStore(app).getState()
    const own = { ...voiceSettings(), volume: Math.min(profile.cueVolume, profile.volume) }
    if (!profile.secondCueVoice) return own
    const other = cueVoiceFor(voices.getState().voices, profile)
    if (other && other.id !== own.voiceIds[0]) {
      return { ...own, pitch: 1, voiceIds: [other.id, own.voiceIds[0]] }
    }
    return { ...own, pitch: own.pitch + (own.pitch > 1 ? -CUE_PITCH_SHIFT : CUE_PITCH_SHIFT) }
  }

  function reportOtherVoice(usedId: string | undefined) {
    const { voiceId } = profileStore(app).getState().profile
    if (!voiceId || voiceId === usedId || voiceId === reportedVoiceId) return
    reportedVoiceId = voiceId
    noticeStore(app)
      .getState()
      .show({ text: app.i18n.t('speak:voiceGone') })
  }

  function isCold(voiceId: string | undefined) {
    const before = lastTried
    lastTried = { voiceId, at: Date.now() }
    return !before || before.voiceId !== voiceId || lastTried.at - before.at > STAYS_LOADED_MS
  }

  function sound(first: SpeechQueue, purpose: Purpose) {
    interrupt()
    const mine = { purpose, text: textLeftIn(first), started: false }
    current = mine
    const settings = voiceSettings()
    let queue = first
    let recorded = -1

    /** Once a segment, when its speech starts or is known never to. */
    function record() {
      // The store's queue is emptied when its words are erased, which may be before the voice starts.
      const segment = purpose === 'own' && get().queue && queue.segments.at(queue.position)
      if (segment && !segment.private && recorded < queue.position)
        historyStore(app).getState().record(segment.text)
      recorded = queue.position
    }

    if (purpose === 'alert') set({ alerting: true })
    else set({ speaking: true, unspoken: null, ...(purpose === 'own' && { queue }) })
    speaker.speak({
      ...settings,
      queue,
      isCold: () => isCold(settings.voiceIds[0]),
      ...(MAY_BE_RECORDED.includes(purpose) && { findRecordings: recordings.getState().findFor }),
      pronounce: words.getState().pronounce,
      volume: isUrgent(purpose) ? 1 : profileStore(app).getState().profile.volume,
      onStart(voiceId) {
        mine.started = true
        reportOtherVoice(voiceId)
        record()
      },
      onAdvance(next) {
        record()
        queue = next
        if (purpose === 'own') set({ queue })
      },
      onEnd(how) {
        record()
        current = undefined
        set({ speaking: false, alerting: false })
        if (how === 'stopped') return
        if (how === 'done' || purpose === 'alert') return soundNext()
        waiting = []
        const reason = settings.voiceIds[0] ? 'engineFailed' : 'noVoice'
        set({ unspoken: { text: textLeftIn(queue), reason } })
        voices.getState().refresh()
      },
    })
  }

  function soundNext() {
    const next = current ? undefined : waiting.shift()
    if (next) sound(queueOf(next.text), next.purpose)
  }

  function interrupt() {
    chiming.clear()
    speaker.stop()
    current = undefined
  }

  app.onStop(speaker.stop)

  return {
    speaking: false,
    alerting: false,
    queue: null,
    unspoken: null,
    say: (text) => get().sayQueue(queueOf(text)),
    sayQueue(queue) {
      // Someone who hears nothing presses again, which must not restart the wait for the voice.
      if (current?.purpose === 'own' && !current.started && current.text === textLeftIn(queue))
        return
      waiting = [...(current ? [current] : []), ...waiting].filter(
        ({ purpose }) => purpose === 'alert'
      )
      sound(queue, 'own')
    },
    announce(text) {
      const others = waiting.filter(({ purpose }) => purpose !== 'announcement')
      waiting = [{ purpose: 'announcement', text }, ...others]
      if (current?.purpose !== 'own' && !isUrgent(current?.purpose)) interrupt()
      soundNext()
    },
    reply(text) {
      waiting.push({ purpose: 'reply', text })
      soundNext()
    },
    silenceReplies() {
      waiting = waiting.filter(({ purpose }) => purpose !== 'reply')
      if (current?.purpose === 'reply') interrupt()
    },
    cue(text) {
      if (current) return
      speaker.speak({ ...cueSettings(), queue: queueOf(text) })
    },
    call() {
      // A frightened user presses again and again, and the words must still follow the chime.
      if (current?.purpose === 'call') return
      get().stop()
      const text = app.i18n.t('callForHelp')
      current = { purpose: 'call', text, started: false }
      set({ speaking: true })
      chiming.start(() => sound(queueOf(text), 'call'), CHIME_MS)
      app.services.speech.playChime()
    },
    alert(text) {
      if ([current, ...waiting].some((one) => isUrgent(one?.purpose) && one?.text === text)) return
      waiting.push({ purpose: 'alert', text })
      soundNext()
    },
    withdraw(text) {
      waiting = waiting.filter((one) => !isUrgent(one.purpose) || one.text !== text)
      if (!isUrgent(current?.purpose) || current?.text !== text) return
      interrupt()
      set({ speaking: false })
      soundNext()
    },
    stop() {
      waiting = []
      interrupt()
      set({ speaking: false })
    },
    dismissUnspoken: () => set({ unspoken: null }),
  }
})
