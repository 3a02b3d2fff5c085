import { defineStore } from '@/lib/runtime/app'
import {
  type Course,
  COURSES,
  type Findings,
  findingsOf,
  isOver,
  METERS,
} from '@/lib/try-out/course'
import { type Attempt, type Moment, NO_STAR, type Round, STAR } from '@/lib/try-out/meter'
import { endOfPresses } from '@/lib/try-out/pressing'
import { accessStore } from './access'
import { accessTrialStore } from './access-trial'
import { deviceStateStore } from './device-state'
import { lockStore } from './lock'
import { profileStore } from './profile'
import { supporterTurnStore } from './supporter-turn'

type TryOutState = {
  /** Null unless a try-out is open. */
  course: Course | null
  attempts: Attempt[]
  /** How the present star went, in the pause before the next. */
  outcome: 'hit' | 'miss' | null
  findings: Findings | null
  /** With the attempts of one that was cut off, it goes on from there. */
  start(attempts?: Attempt[]): void
  /** Forgets what has been seen of the present star, and gives it its whole time again. */
  restartStar(): void
  accept(): void
  close(): void
}

/** Long enough to see the second half of a double press. */
const PAUSE_MS = 1000
/** The first star also waits while the instruction is read. */
const READING_MS = 5000
/** Findings that nobody can answer must not stay in the way. */
const ANSWER_WITHIN_MS = 90_000

const CLOSED = { course: null, attempts: [], outcome: null, findings: null }

/** Shows one star after another, and proposes settings from how they were reached. It ends by itself. */
export const tryOutStore = defineStore<TryOutState>((app) => (set, get) => {
  const access = accessStore(app)
  const profiles = profileStore(app)
  const lock = lockStore(app)
  const timer = app.createTimer()
  let moments: Moment[] = []
  let judgedAt = 0

  /** Undefined while Rest, another dialog or another app covers the star. */
  function roundSoFar(): Round | undefined {
    const screen = access.getState().measure()
    const star = screen.targets.find(({ meaning }) => meaning === STAR)?.rect
    return star && deviceStateStore(app).getState().foreground
      ? { moments, star, screen }
      : undefined
  }

  function goOn(course: Course, attempts: Attempt[]) {
    const { profile } = profiles.getState()
    const findings = isOver(attempts) ? findingsOf(course, attempts, profile) : null
    set({ course, attempts, findings, outcome: null })
    lock.getState().keepOpen()
    if (findings) timer.start(close, ANSWER_WITHIN_MS)
    else restartStar()
  }

  function restartStar() {
    const { course, attempts, findings } = get()
    if (!course || findings) return
    moments = []
    set({ outcome: null })
    const patienceMs = METERS[course].patienceMs(profiles.getState().profile)
    timer.start(endStar, patienceMs + (attempts.length === 0 ? READING_MS : 0))
  }

  function endStar() {
    const { course, attempts, outcome } = get()
    if (!course || course !== COURSES[access.getState().mode]) return close()
    const round = roundSoFar()
    if (!round) return restartStar()
    goOn(course, [...attempts, { hit: outcome === 'hit', samples: METERS[course].measure(round) }])
  }

  function note(moment: Moment) {
    const { course, outcome, findings } = get()
    if (!course || findings) return
    moments.push(moment)
    const lifts = moment.type === 'finger' && moment.phase === 'up'
    const round = !outcome && (lifts || moment.type === 'selected') && roundSoFar()
    const judged = round && METERS[course].outcome(round, profiles.getState().profile)
    if (judged) pauseAfter(judged)
    else if (outcome && course === 'pressing' && moment.type !== 'shown') timePause()
  }

  function pauseAfter(outcome: 'hit' | 'miss') {
    if (outcome === 'hit') app.services.playSound('select')
    set({ outcome })
    judgedAt = performance.now()
    timePause()
  }

  /** A switch selects as it closes, so a slow press would otherwise use up the pause. */
  function timePause() {
    const from = get().course === 'pressing' ? endOfPresses(moments, judgedAt) : judgedAt
    timer.start(endStar, from + PAUSE_MS - performance.now())
  }

  function close() {
    timer.clear()
    moments = []
    set(CLOSED)
  }

  const { onInput, onFeedback, onSelected } = access.getState()
  onInput((input) => get().course && note({ ...input, at: performance.now() }))
  onFeedback((feedback) => get().course && note({ type: 'shown', feedback, at: performance.now() }))
  onSelected(({ target, via }) => {
    const isStar = target?.meaning === STAR
    if (!isStar && target?.meaning !== NO_STAR) return
    if (via === 'assistive') return isStar && !get().outcome && pauseAfter('hit')
    // A supporter's finger says nothing of the method, and a touch user's is judged as it lifts.
    if (via !== 'touch') note({ type: 'selected', isStar, at: performance.now() })
  })
  access.subscribe(({ dialogs }, before) => dialogs !== before.dialogs && restartStar())
  lock.subscribe(({ open }, before) => before.open && !open && close())

  return {
    ...CLOSED,
    start(attempts = []) {
      supporterTurnStore(app).getState().end()
      const { mode, send } = access.getState()
      const course = COURSES[mode]
      if (course) goOn(course, attempts)
      else send({ type: 'practise' })
    },
    restartStar,
    accept() {
      const { findings } = get()
      if (!findings) return
      const { noteUse, update } = profiles.getState()
      close()
      // So that Setup too puts it on trial, whoever's finger accepted it.
      noteUse('method')
      update(findings.proposal)
      accessTrialStore(app).getState().askNow()
    },
    close,
  }
})
