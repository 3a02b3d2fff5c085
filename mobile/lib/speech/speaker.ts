import type { Timer } from '@/lib/runtime/lifetime'
import type { SpeechEngine, SpeechRequest } from '@/lib/services'
import type { RecordingPlayer } from './audio'
import { type SpeechQueue, splitForSpeech } from './segments'

type Recorded = { text: string; file: string }

/** A recording, or as much text as the engine takes at once. */
type Piece = Recorded | string

export type Speech = Pick<SpeechRequest, 'language' | 'rate' | 'pitch' | 'volume'> & {
  queue: SpeechQueue
  /** A segment's text as the voice should get it. */
  pronounce?(text: string): string
  /** The recordings that together say a segment, if there are any. */
  findRecordings?(text: string): Recorded[]
  /** Tried in order. Undefined leaves the choice to the engine. */
  voiceIds: (string | undefined)[]
  /** Asked as the first voice is tried. One that may have to be loaded gets longer to start. */
  isCold?(): boolean
  onStart?(voiceId: string | undefined): void
  /** Runs as each segment has been said to its end. */
  onAdvance?(queue: SpeechQueue): void
  onEnd?(how: 'done' | 'stopped' | 'failed'): void
}

const START_WITHIN_MS = 2000
const COLD_START_WITHIN_MS = 5000
/** Far slower than any voice, so that it catches only an engine that never reports the end. */
const SLOWEST_MS_PER_CHARACTER = 400
const UNKNOWN_LENGTH_MS = 120_000

/** Says one thing at a time, and reports every way in which an engine can stay silent. */
export function createSpeaker(
  engine: SpeechEngine,
  player: RecordingPlayer,
  watchdog: Timer,
  onFault: (cause: unknown) => void
) {
  let active: Speech | undefined
  let attempt = 0

  function end(how: 'done' | 'stopped' | 'failed') {
    const ended = active
    active = undefined
    attempt++
    watchdog.clear()
    ended?.onEnd?.(how)
  }

  function playSegment(speech: Speech, voiceIds: Speech['voiceIds']) {
    const segment = speech.queue.segments.at(speech.queue.position)
    if (!segment) return end('done')
    const recordings = speech.findRecordings?.(segment.text) ?? []
    play(speech, recordings.length > 0 ? recordings : forTheVoice(speech, segment.text), voiceIds)
  }

  function forTheVoice(speech: Speech, text: string) {
    return splitForSpeech(speech.pronounce?.(text) ?? text, engine.maxTextLength)
  }

  function advance(speech: Speech, voiceIds: Speech['voiceIds']) {
    const queue = { ...speech.queue, position: speech.queue.position + 1 }
    const mine = ++attempt
    speech.onAdvance?.(queue)
    // The listener may have stopped the speech here.
    if (mine === attempt) playSegment({ ...speech, queue }, voiceIds)
  }

  function play(speech: Speech, [piece, ...rest]: Piece[], voiceIds: Speech['voiceIds']) {
    if (piece === undefined) advance(speech, voiceIds)
    else if (typeof piece === 'string') synthesise(speech, piece, rest, voiceIds)
    else playRecording(speech, piece, rest, voiceIds)
  }

  function playRecording(
    speech: Speech,
    { text, file }: Recorded,
    rest: Piece[],
    voiceIds: Speech['voiceIds']
  ) {
    const mine = ++attempt
    let started = false
    function goOnWith(pieces: Piece[]) {
      if (mine !== attempt) return
      player.stop()
      play(speech, pieces, voiceIds)
    }
    // A file that was cut off after its header may end at once, with no error.
    const onDone = () => (started ? goOnWith(rest) : onError({ code: 'recording_empty' }))
    function onError(cause: unknown) {
      if (mine === attempt) onFault(cause)
      goOnWith([...forTheVoice(speech, text), ...rest])
    }
    function onStart(lengthMs: number) {
      if (mine !== attempt) return
      started = true
      watchdog.start(onDone, START_WITHIN_MS + (lengthMs || UNKNOWN_LENGTH_MS))
      speech.onStart?.(voiceIds[0])
    }

    watchdog.start(() => onError({ code: 'recording_never_started' }), START_WITHIN_MS)
    player.play(file, { volume: speech.volume, onStart, onDone, onError })
  }

  function synthesise(speech: Speech, text: string, rest: Piece[], voiceIds: Speech['voiceIds']) {
    if (voiceIds.length === 0) return end('failed')
    const mine = ++attempt
    const ifCurrent = (handle: () => void) => () => mine === attempt && handle()
    const onDone = ifCurrent(() => play(speech, rest, voiceIds))
    function fail(cause: unknown) {
      if (mine !== attempt) return
      attempt++
      onFault(cause)
      engine.stop()
      play(speech, [text, ...rest], voiceIds.slice(1))
    }
    const onError = () => fail({ code: 'engine_error' })
    const onStart = ifCurrent(() => {
      watchdog.start(
        onDone,
        START_WITHIN_MS + (text.length * SLOWEST_MS_PER_CHARACTER) / speech.rate
      )
      speech.onStart?.(voiceIds[0])
    })

    const limit =
      voiceIds === speech.voiceIds && speech.isCold?.() ? COLD_START_WITHIN_MS : START_WITHIN_MS
    watchdog.start(() => fail({ code: 'never_started' }), limit)
    const { language, rate, pitch, volume } = speech
    const request = { language, rate, pitch, volume, voiceId: voiceIds[0] }
    try {
      engine.speak(text, { ...request, onStart, onDone, onError })
    } catch (cause) {
      fail(cause)
    }
  }

  function stop() {
    if (!active) return
    player.stop()
    end('stopped')
    engine.stop()
  }

  return {
    stop,
    speak(speech: Speech) {
      stop()
      active = speech
      playSegment(speech, speech.voiceIds)
    },
  }
}
