import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { defineStore } from '@/lib/runtime/app'
import { HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { noticeStore } from './notices'
import { CHIME_MS, speechStore } from './speech'

const callSchema = z.object({ id: z.string(), startedAt: z.number() })

export type Call = z.infer<typeof callSchema>

/** `by` is the name of whoever answered from another room. */
export type CallEnding = { id: string; how: 'answered' | 'cancelled'; by?: string }

type CallState = {
  /** The Call that nobody has answered yet. It keeps its id through a restart. */
  call: Call | null
  ended: CallEnding | null
  /** Who answered from another room, for as long as that is on show. */
  answeredBy: string | null
  /** The first of the steps that ending a Call takes on this device. */
  askedToEnd: boolean
  /** During a Call it sounds the same Call again, so no number of presses ends one. */
  start(): void
  /** Gives the Call a new id, so that rooms which have answered it ring again. */
  renew(): void
  askToEnd(asked: boolean): void
  /** An answer that names an earlier Call does not end this one. */
  answer(by?: string, id?: string): void
  cancel(): void
}

export const ROUND_MS = 20_000
const QUESTION_LAPSES_MS = MINUTE_MS
const ANSWER_SHOWS_MS = MINUTE_MS
/** A device that was off for longer than a night starts quietly. */
const RESUMES_WITHIN_MS = 12 * HOUR_MS

const stored = deviceValue('call', callSchema.nullable())

export const callStore = defineStore<CallState>((app) => (set, get) => {
  const speech = speechStore(app).getState()
  const [nextRound, afterChime] = [app.createTimer(), app.createTimer()]
  const [question, answerShown] = [app.createTimer(), app.createTimer()]
  const notices = noticeStore(app).getState
  const words = () => app.i18n.t('callForHelp')
  const stoppedText = () => app.i18n.t('comfort:call.stopped')

  function soundAgain() {
    nextRound.start(soundAgain, ROUND_MS)
    afterChime.start(() => speech.alert(words()), CHIME_MS)
    app.services.speech.playChime()
  }

  function keep(call: Call | null, ended: CallEnding | null) {
    stored.write(app.db, call).catch(app.log.catching('save call'))
    set({ call, ended, answeredBy: ended?.by || null, askedToEnd: false })
  }

  function end(how: CallEnding['how'], by?: string) {
    const { call } = get()
    if (!call) return
    nextRound.clear()
    afterChime.clear()
    speech.withdraw(words())
    if (by) speech.reply(app.i18n.t('comfort:call.coming', { name: by }))
    // Stray taps can end a Call, and the user must not go on waiting for help.
    else notices().show({ text: stoppedText() })
    answerShown.start(() => set({ answeredBy: null }), ANSWER_SHOWS_MS)
    keep(null, { id: call.id, how, by })
  }

  stored.read(app.db).then((call) => {
    if (!call || get().call || get().ended || app.signal.aborted) return
    if (Date.now() - call.startedAt > RESUMES_WITHIN_MS) return keep(null, null)
    set({ call })
    soundAgain()
  }, app.log.catching('read call'))

  return {
    call: null,
    ended: null,
    answeredBy: null,
    askedToEnd: false,
    start() {
      if (notices().notice?.text === stoppedText()) notices().dismiss()
      afterChime.clear()
      nextRound.start(soundAgain, ROUND_MS)
      speech.call()
      keep(get().call ?? { id: app.services.newId(), startedAt: Date.now() }, null)
    },
    renew() {
      const { call } = get()
      if (call) keep({ ...call, id: app.services.newId() }, null)
    },
    askToEnd(asked) {
      if (asked) question.start(() => set({ askedToEnd: false }), QUESTION_LAPSES_MS)
      set({ askedToEnd: asked && get().call !== null })
    },
    answer(by, id = get().call?.id) {
      if (id === get().call?.id) end('answered', by)
    },
    cancel: () => end('cancelled'),
  }
})
