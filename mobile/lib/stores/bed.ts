import type { BedStepAction } from '@glancewell/core/contract/home'
import { type BedStep, mayHaveMoved, prepareStep } from '@/lib/relay/bed-step'
import { stopUntilConfirmed } from '@/lib/relay/bed-stop'
import { type FailureReason, reasonFor } from '@/lib/relay/failure-reason'
import { startStopwatch } from '@/lib/relay/stopwatch'
import { defineStore } from '@/lib/runtime/app'
import { deviceStateStore } from './device-state'
import { COMMAND_TIMEOUT_MS, homeDeviceStore } from './home-devices'
import { linkStore } from './link'
import { noticeStore } from './notices'

const STOP_OFFERED_MS = 30_000
/** A step is answered as the bed starts to move, and has ended this long after. */
const STEP_LASTS_MS = 4000
const SLOW_STOP_MS = 3000

export type BedCommand = { endpointId: string; action: BedStepAction | 'stop' }

/** Null when it was done. */
type Outcome = FailureReason | null

type BedState = {
  pending: BedCommand | null
  /** The bed that was last asked to move, for as long as Stop is kept at hand. */
  stoppableId: string | null
  /** From a step's selection until it must be over, or Stop is selected. */
  mayBeMoving: boolean
  stepsMade: number
  /** `age` gives the time since the selection, if that was not just now. */
  step(endpointId: string, action: BedStepAction, age?: () => number): Promise<Outcome>
  /** It also cancels any step that was selected before it. */
  stop(endpointId: string): Promise<Outcome>
}

type Stepping = { step: BedStep; preparing: AbortController; cancelled: boolean }

/** Bed commands pass by the outbox: a step is sent once, at once, or not at all. */
export const bedStore = defineStore<BedState>((app) => (set, get) => {
  const devices = () => homeDeviceStore(app).getState()
  const link = linkStore(app)
  const { show } = noticeStore(app).getState()
  const offerEnd = app.createTimer()
  const stepEnd = app.createTimer()
  const stops = new Map<string, Promise<Outcome>>()
  /** Steps that were sent and may yet start a bed, by their permits. */
  const openSteps = new Map<string, BedStep>()
  let stepping: Stepping | undefined
  let aStopFailed = false

  function showPending() {
    const endpointId = [...stops.keys()].at(-1)
    set({ pending: endpointId ? { endpointId, action: 'stop' } : (stepping?.step ?? null) })
  }

  function offerStop(stoppableId: string) {
    set({ stoppableId })
    offerEnd.start(
      () => (stops.has(stoppableId) ? offerStop(stoppableId) : set({ stoppableId: null })),
      STOP_OFFERED_MS
    )
  }

  /** A step that has left is not hung up on, since its answer tells Stop when it is done. */
  function cancelStep() {
    set({ mayBeMoving: false })
    if (!stepping) return
    stepping.cancelled = true
    stepping.preparing.abort()
    stepping = undefined
    showPending()
  }

  async function makeStep(current: Stepping, age: () => number): Promise<Outcome> {
    const { step, preparing } = current
    let sentWith: string | undefined
    try {
      const { permit, send } = await prepareStep(link.getState().authorise, age, preparing)
      if (current.cancelled) return 'bedCancelled'
      openSteps.set((sentWith = permit), step)
      app.createTimer().start(() => openSteps.delete(permit), COMMAND_TIMEOUT_MS)
      const bed = await send(step, COMMAND_TIMEOUT_MS - age())
      openSteps.delete(permit)
      if (!current.cancelled) devices().confirm(bed)
      return null
    } catch (error) {
      const uncertain = sentWith && mayHaveMoved(error)
      if (sentWith && !uncertain) openSteps.delete(sentWith)
      if (current.cancelled) return uncertain ? 'bedMayHaveMoved' : 'bedCancelled'
      const failureReason = uncertain ? 'bedMayHaveMoved' : reasonFor(error)
      app.log.record(`bed ${step.action}`, error)
      devices().reportFailure(step.endpointId, failureReason)
      return failureReason
    }
  }

  async function makeStop(endpointId: string): Promise<Outcome> {
    if (stops.size === 0) aStopFailed = false
    const slow = app.createTimer()
    slow.start(
      () => show({ text: app.i18n.t('assistant:bed.stillStopping'), tone: 'error' }),
      SLOW_STOP_MS
    )
    try {
      const bed = await stopUntilConfirmed({
        endpointId,
        authorise: link.getState().authoriseStop,
        openPermits: () =>
          [...openSteps].flatMap(([permit, step]) =>
            step.endpointId === endpointId ? permit : []
          ),
        createTimer: app.createTimer,
      })
      devices().confirm(bed)
      // When several beds are stopped together, this must be true of them all.
      if (stops.size === 1 && !aStopFailed) show({ text: app.i18n.t('home:stopped') })
      return null
    } catch (error) {
      aStopFailed = true
      app.log.record('bed stop', error)
      devices().reportFailure(endpointId, 'bedNotStopped')
      offerStop(endpointId)
      return 'bedNotStopped'
    } finally {
      slow.clear()
      stops.delete(endpointId)
      showPending()
    }
  }

  link.subscribe(({ status }) => status !== 'linked' && cancelStep())
  app.onStop(cancelStep)

  return {
    pending: null,
    stoppableId: null,
    mayBeMoving: false,
    stepsMade: 0,
    async step(endpointId, action, age = startStopwatch()) {
      if (!deviceStateStore(app).getState().online) return 'bedOffline'
      if (get().pending) return 'bedMoving'
      const step = { endpointId, action }
      const current = (stepping = { step, preparing: new AbortController(), cancelled: false })
      stepEnd.clear()
      set({ stepsMade: get().stepsMade + 1, mayBeMoving: true })
      offerStop(endpointId)
      showPending()
      const outcome = await makeStep(current, age)
      if (stepping !== current) return outcome
      stepping = undefined
      stepEnd.start(() => set({ mayBeMoving: false }), STEP_LASTS_MS)
      showPending()
      return outcome
    },
    stop(endpointId) {
      const stopping = stops.get(endpointId) ?? makeStop(endpointId)
      stops.set(endpointId, stopping)
      cancelStep()
      showPending()
      return stopping
    },
  }
})
