import type { Sentence } from '@/lib/message/sentences'
import { type Note, sentencesToSay } from '@/lib/notes/note'
import type { SpeechQueue } from '@/lib/speech/segments'
import { defineStore } from '@/lib/runtime/app'
import { noteStore } from './notes'
import { profileStore } from './profile'
import { speechStore } from './speech'

type NoteReaderState = {
  sentences: Sentence[]
  /** The sentence on view. */
  position: number
  /** How much of that sentence has been heard. */
  said: 'none' | 'part' | 'all'
  /** Whether speech is running, and goes on past that sentence. */
  saying: 'one' | 'rest' | null
  open(note: Note): void
  /** Says the rest, from the first sentence that has not been heard whole. */
  play(): void
  pause(): void
  /** These two go on to the end if `play` was doing so, and otherwise say one sentence. */
  next(): void
  again(): void
  /** Moves without a sound, so that a sentence can be left out. */
  goTo(position: number): void
}

export function hasEnded({ sentences, position, said }: NoteReaderState) {
  return said === 'all' && position === sentences.length - 1
}

export const noteReaderStore = defineStore<NoteReaderState>((app) => (set, get) => {
  const speech = speechStore(app)
  const notes = noteStore(app)
  let note: Note | undefined
  /** What speech was handed, and the sentence that it began with. */
  let handed: { segments: SpeechQueue['segments']; from: number } | undefined

  function show(position: number, said: NoteReaderState['said']) {
    set({ position, said })
    const unheard = get().sentences.at(position + Number(said === 'all'))
    if (note) notes.getState().setBookmark(note.id, unheard?.start ?? 0)
  }

  function say(from: number, saying: 'one' | 'rest') {
    const sentences = get().sentences.slice(from, saying === 'one' ? from + 1 : undefined)
    // What was meant for a doctor must not be suggested later, or outlive the note.
    const segments = sentences.map(({ text }) => ({ text, private: true }))
    if (segments.length === 0) return
    handed = undefined
    speech.getState().sayQueue({ segments, position: 0 })
    // Speech keeps its own queue when it is asked twice for words that have not started.
    handed = { segments: speech.getState().queue?.segments ?? segments, from }
    set({ saying })
    show(from, 'part')
    followSpeech()
  }

  /** Stop, Call and any other words all leave the note paused at the sentence that they cut off. */
  function followSpeech() {
    if (!handed) return
    const { queue, speaking } = speech.getState()
    const { segments, from } = handed
    const isOurs = queue?.segments === segments
    if (isOurs && queue.position === segments.length) show(from + queue.position - 1, 'all')
    else if (isOurs && from + queue.position !== get().position) show(from + queue.position, 'part')
    if (isOurs && speaking && get().said !== 'all') return
    handed = undefined
    set({ saying: null })
  }

  function load(next: Note | undefined) {
    get().pause()
    note = next
    const { language } = profileStore(app).getState().profile
    const { text = '', bookmark = 0 } = next ?? {}
    const sentences = sentencesToSay(text, language)
    const found = sentences.findIndex(({ end }) => end > bookmark)
    set({
      sentences,
      position: found < 0 ? Math.max(0, sentences.length - 1) : found,
      said: 'none',
    })
  }

  speech.subscribe(followSpeech)
  notes.subscribe((state) => {
    const stored = state.notes.find(({ id }) => id === note?.id)
    if (stored?.text !== note?.text) load(stored)
  })

  return {
    sentences: [],
    position: 0,
    said: 'none',
    saying: null,
    open(wanted) {
      if (wanted.id !== note?.id || hasEnded(get())) load(wanted)
    },
    play: () => say(get().position + Number(get().said === 'all'), 'rest'),
    pause() {
      if (handed) speech.getState().stop()
    },
    next: () => say(get().position + Number(get().said !== 'none'), get().saying ?? 'one'),
    again: () => say(get().position, get().saying ?? 'one'),
    goTo(position) {
      get().pause()
      if (position in get().sentences) show(position, 'none')
    },
  }
})
