import { splitForSpeech } from '@/lib/message/split-for-speech'
import type { SpeechEngine, SpeechRequest } from '@/lib/services'

export type Speech = Pick<SpeechRequest, 'language' | 'rate' | 'pitch' | 'volume'> & {
  text: string
  /** Tried in order. Undefined leaves the choice to the engine. */
  voiceIds: (string | undefined)[]
  onStart?(voiceId: string | undefined): void
  onEnd?(how: 'done' | 'stopped' | 'failed'): void
}

const START_WITHIN_MS = 2000
/** Far slower than any voice, so that it catches only an engine that never reports the end. */
const SLOWEST_MS_PER_CHARACTER = 400

/** Says one thing at a time, and reports every way in which an engine can stay silent. */
export function createSpeaker(engine: SpeechEngine) {
  let active: Speech | undefined
  let attempt = 0
  let watchdog: ReturnType<typeof setTimeout> | undefined

  function end(how: 'done' | 'stopped' | 'failed') {
    const ended = active
    active = undefined
    attempt++
    clearTimeout(watchdog)
    ended?.onEnd?.(how)
  }

  function play(speech: Speech, pieces: string[], voiceIds: Speech['voiceIds']) {
    if (pieces.length === 0) return end('done')
    if (voiceIds.length === 0) return end('failed')
    const mine = ++attempt
    const ifCurrent = (handle: () => void) => () => mine === attempt && handle()
    const watch = (handle: () => void, ms: number) => {
      clearTimeout(watchdog)
      watchdog = setTimeout(handle, ms)
    }
    const onDone = ifCurrent(() => play(speech, pieces.slice(1), voiceIds))
    const onError = ifCurrent(() => {
      attempt++
      engine.stop()
      play(speech, pieces, voiceIds.slice(1))
    })
    const onStart = ifCurrent(() => {
      watch(onDone, START_WITHIN_MS + (pieces[0].length * SLOWEST_MS_PER_CHARACTER) / speech.rate)
      speech.onStart?.(voiceIds[0])
    })

    watch(onError, START_WITHIN_MS)
    const { language, rate, pitch, volume } = speech
    const request = { language, rate, pitch, volume, voiceId: voiceIds[0] }
    try {
      engine.speak(pieces[0], { ...request, onStart, onDone, onError })
    } catch {
      onError()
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
      play(speech, splitForSpeech(speech.text, engine.maxTextLength), speech.voiceIds)
    },
  }
}
