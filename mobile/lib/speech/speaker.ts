import type { Timer } from '@/lib/runtime/lifetime'
import type { SpeechEngine, SpeechRequest } from '@/lib/services'
import { type SpeechQueue, splitForSpeech } from './segments'

export type Speech = Pick<SpeechRequest, 'language' | 'rate' | 'pitch' | 'volume'> & {
  queue: SpeechQueue
  /** A segment's text as the voice should get it. */
  pronounce?(text: string): string
  /** Tried in order. Undefined leaves the choice to the engine. */
  voiceIds: (string | undefined)[]
  /** The first voice may have to be loaded, so it gets longer to start. */
  cold?: boolean
  onStart?(voiceId: string | undefined): void
  /** Runs as each segment has been said to its end. */
  onAdvance?(queue: SpeechQueue): void
  onEnd?(how: 'done' | 'stopped' | 'failed'): void
}

const START_WITHIN_MS = 2000
const COLD_START_WITHIN_MS = 5000
/** Far slower than any voice, so that it catches only an engine that never reports the end. */
const SLOWEST_MS_PER_CHARACTER = 400

/** Says one thing at a time, and reports every way in which an engine can stay silent. */
export function createSpeaker(
  engine: SpeechEngine,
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
    const text = speech.pronounce?.(segment.text) ?? segment.text
    play(speech, splitForSpeech(text, engine.maxTextLength), voiceIds)
  }

  function advance(speech: Speech, voiceIds: Speech['voiceIds']) {
    const queue = { ...speech.queue, position: speech.queue.position + 1 }
    const mine = ++attempt
    speech.onAdvance?.(queue)
    // The listener may have stopped the speech here.
    if (mine === attempt) playSegment({ ...speech, queue }, voiceIds)
  }

  function play(speech: Speech, pieces: string[], voiceIds: Speech['voiceIds']) {
    if (pieces.length === 0) return advance(speech, voiceIds)
    if (voiceIds.length === 0) return end('failed')
    const mine = ++attempt
    const ifCurrent = (handle: () => void) => () => mine === attempt && handle()
    const onDone = ifCurrent(() => play(speech, pieces.slice(1), voiceIds))
    function fail(cause: unknown) {
      if (mine !== attempt) return
      attempt++
      onFault(cause)
      engine.stop()
      play(speech, pieces, voiceIds.slice(1))
    }
    const onError = () => fail({ code: 'engine_error' })
    const onStart = ifCurrent(() => {
      watchdog.start(
        onDone,
        START_WITHIN_MS + (pieces[0].length * SLOWEST_MS_PER_CHARACTER) / speech.rate
      )
      speech.onStart?.(voiceIds[0])
    })

    const limit =
      speech.cold && voiceIds === speech.voiceIds ? COLD_START_WITHIN_MS : START_WITHIN_MS
    watchdog.start(() => fail({ code: 'never_started' }), limit)
    const { language, rate, pitch, volume } = speech
    const request = { language, rate, pitch, volume, voiceId: voiceIds[0] }
    try {
      engine.speak(pieces[0], { ...request, onStart, onDone, onError })
    } catch (cause) {
      fail(cause)
    }
  }

  function stop() {
    if (!active) return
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
