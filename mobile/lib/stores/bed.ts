import { BED_SEND_LIMIT_MS } from '@glancewell/core/bed-rules'
import { REQUEST_HEADERS } from '@glancewell/core/contract/assistant'
import { type BedStepAction, deviceSchema } from '@glancewell/core/contract/home'
import { RelayError } from '@/lib/relay/client'
import { type Attempt, deliver } from '@/lib/relay/deliver'
import { reasonFor } from '@/lib/relay/failure-reason'
import { defineStore } from '@/lib/runtime/app'
import { deviceStateStore } from './device-state'
import { COMMAND_TIMEOUT_MS, homeDeviceStore } from './home-devices'
import { linkStore } from './link'
import { noticeStore } from './notices'

const STOP_OFFERED_MS = 30_000

export type BedCommand = { endpointId: string; action: BedStepAction | 'stop' }

type BedState = {
  pending: BedCommand | null
  /** The bed that was last set moving, for as long as Stop is kept at hand. */
  stoppableId: string | null
  stepsMade: number
  step(endpointId: string, action: BedStepAction): Promise<void>
  stop(endpointId: string): Promise<void>
  offerStop(endpointId: string): void
}

/** Bed commands pass by the outbox: each is sent once, at once, or not at all. */
export const bedStore = defineStore<BedState>((app) => (set, get) => {
  const devices = homeDeviceStore(app).getState()
  let sending: AbortController | undefined
  const offerEnd = app.createTimer()

  /** Hanging up makes the relay drop a step that has not begun, so none can follow its own Stop. */
  function dropStep() {
    if (get().pending?.action !== 'stop') sending?.abort()
  }

  async function send(command: BedCommand) {
    dropStep()
    const controller = (sending = new AbortController())
    set({ pending: command })
    try {
      const delivery = { withinMs: COMMAND_TIMEOUT_MS, controller }
      const { data: bed } = await deliver((attempt) => post(command, attempt), delivery)
      devices.confirm(bed)
      if (command.action === 'stop' && !bed.state.moving) {
        noticeStore(app)
          .getState()
          .show({ text: app.i18n.t('home:stopped') })
      }
    } catch (error) {
      if (sending !== controller) return
      app.log.record(`bed ${command.action}`, error)
      devices.reportFailure(command.endpointId, reasonFor(error))
    }
    if (sending === controller) set({ pending: null })
  }

  async function post(command: BedCommand, { signal, elapsed }: Attempt) {
    const call = await linkStore(app).getState().authorise()
    if (command.action !== 'stop' && elapsed() > BED_SEND_LIMIT_MS)
      throw new RelayError('bed_request_late')
    return call({
      method: 'POST',
      path: '/home/command',
      body: { ...command, value: null },
      headers: { [REQUEST_HEADERS.requestId]: app.services.newId() },
      reply: deviceSchema,
      signal,
    })
  }

  app.onStop(() => sending && dropStep())

  return {
    pending: null,
    stoppableId: null,
    stepsMade: 0,
    async step(endpointId, action) {
      if (get().pending || !deviceStateStore(app).getState().online) return
      get().offerStop(endpointId)
      await send({ endpointId, action })
    },
    stop: (endpointId) => send({ endpointId, action: 'stop' }),
    offerStop(stoppableId) {
      offerEnd.start(() => set({ stoppableId: null }), STOP_OFFERED_MS)
      set({ stoppableId, stepsMade: get().stepsMade + 1 })
    },
  }
})
