import type { Press } from '@glancewell/core/contract/home'
import { isLocal } from '@/lib/home/provider'
import { RelayError } from '@/lib/relay/client'
import { type Attempt, deliver } from '@/lib/relay/deliver'
import { type FailureReason, reasonFor } from '@/lib/relay/failure-reason'
import { startStopwatch } from '@/lib/relay/stopwatch'
import { defineStore } from '@/lib/runtime/app'
import { providerOf } from '@/lib/runtime/home-providers'
import { COMMAND_TIMEOUT_MS, homeDeviceStore, type Reporting } from './home-devices'
import { noticeStore } from './notices'

/** A script may toggle something, so a double press would undo itself. */
const RUN_AGAIN_AFTER_MS = 3000

type Ending = Promise<'done' | FailureReason>

type HomePressState = {
  unanswered: Press[]
  press(command: Press, reporting?: Reporting): Ending
}

/** Presses pass by the outbox: each is sent once, at once, or not at all. */
export const homePressStore = defineStore<HomePressState>((app) => (set, get) => {
  const devices = homeDeviceStore(app).getState()
  const sending = new Map<AbortController, Press>()
  const lastRuns = new Map<string, { age(): number; ending: Ending }>()
  const hangUp = () => sending.forEach((_, controller) => controller.abort())

  async function send(command: Press, reporting?: Reporting): Ending {
    const controller = new AbortController()
    set({ unanswered: [...sending.set(controller, command).values()] })
    try {
      const delivery = { withinMs: COMMAND_TIMEOUT_MS, controller }
      await deliver((attempt) => post(command, attempt), delivery)
      devices.reportSuccess(command.endpointId)
      // A scene changes other devices.
      if (command.action === 'run') void devices.refresh()
      if (command.action === 'run' && !reporting?.quiet) {
        noticeStore(app)
          .getState()
          .show({ text: app.i18n.t('home:started') })
      }
      return 'done'
    } catch (error) {
      lastRuns.delete(command.endpointId)
      if (app.signal.aborted) return reasonFor(error)
      app.log.record('press', error)
      return devices.reportFailure(command.endpointId, reasonFor(error), reporting)
    } finally {
      sending.delete(controller)
      set({ unanswered: [...sending.values()] })
    }
  }

  async function post(command: Press, { signal, elapsed }: Attempt) {
    const provider = providerOf(app, command.endpointId)
    if (provider.standing === 'offline' || provider.standing === 'away') {
      throw new RelayError(isLocal(command) ? 'home_unreachable' : 'unreachable')
    }
    const isTooLate = () => elapsed() >= COMMAND_TIMEOUT_MS
    return provider.send(command, { id: app.services.newId(), signal, isTooLate })
  }

  app.onStop(hangUp)

  return {
    unanswered: [],
    press(command, reporting) {
      if (command.action !== 'run') return send(command, reporting)
      const last = lastRuns.get(command.endpointId)
      const isUnanswered = get().unanswered.some((one) => one.endpointId === command.endpointId)
      if (last && (isUnanswered || last.age() < RUN_AGAIN_AFTER_MS)) return last.ending
      const ending = send(command, reporting)
      lastRuns.set(command.endpointId, { age: startStopwatch(), ending })
      return ending
    },
  }
})
