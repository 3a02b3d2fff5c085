import {
  type Action,
  type Command,
  type Device,
  type DeviceCommand,
  isPress,
} from '@glancewell/core/contract/home'
import { shallow } from 'zustand/vanilla/shallow'
import {
  deleteQueuedCommand,
  insertQueuedCommand,
  listQueuedCommands,
  type QueuedCommand,
} from '@/db/queued-commands'
import type { FailureReason } from '@/lib/relay/failure-reason'
import { defineStore } from '@/lib/runtime/app'
import { providerOf, providersOf } from '@/lib/runtime/home-providers'
import { createOutbox, type Progress } from '@/lib/runtime/outbox'
import { homeChoiceStore, isAllowed } from './home-choices'
import { COMMAND_TIMEOUT_MS, homeDeviceStore, type Reporting } from './home-devices'
import { homePressStore } from './home-presses'
import { noticeStore } from './notices'

/** `next` waits for the device to answer the command before it. */
export type OpenCommand = QueuedCommand & { progress: Progress | 'next' }

/** `withdrawn`: cancelled, or replaced by a newer value, before it was sent. */
export type Ending = 'done' | 'withdrawn' | FailureReason

type HomeCommandState = {
  /** The unanswered settings, oldest first. */
  commands: OpenCommand[]
  send(command: DeviceCommand, reporting?: Reporting): Promise<Ending>
  /** How a command ends that was queued when the app last closed. Undefined for any other. */
  endingOfResumed(command: Command): Promise<Ending | undefined>
  /** Drops what has not yet been sent to this device: one action, or all. */
  withdraw(endpointId: string, action?: Action): void
  /** Removes a device that was added in the app, with what was queued or chosen for it. */
  removeDevice(device: Device): Promise<void>
}

export const homeCommandStore = defineStore<HomeCommandState>((app) => (set, get) => {
  const { catchStorage } = noticeStore(app).getState()
  const devices = homeDeviceStore(app).getState()
  const callers = new Map<string, Reporting & { tell(ending: Ending): void }>()
  const storedIds = new Set<string>()

  const outbox = createOutbox(app, {
    answerWithinMs: COMMAND_TIMEOUT_MS,
    operation: 'send command',
    standing: ({ command }: QueuedCommand) => providerOf(app, command.endpointId).standing,
    watch: (listener) =>
      providersOf(app).forEach((provider) =>
        provider.subscribe((now, before) => now.standing !== before.standing && listener())
      ),
    send: ({ command }, sending) => providerOf(app, command.endpointId).send(command, sending),
    follows: ({ command }, earlier) => earlier.item.command.endpointId === command.endpointId,
    onProgress(item, progress) {
      set({
        commands: get().commands.map((one) => (one.id === item.id ? { ...item, progress } : one)),
      })
      if (progress !== 'queued') return
      storedIds.add(item.id)
      insertQueuedCommand(app.db, item).catch(catchStorage('queue command'))
    },
    onAnswered({ id, command }) {
      devices.reportSuccess(command.endpointId)
      close(id, 'done')
    },
    onFailed({ id, command }, failureReason) {
      close(id, devices.reportFailure(command.endpointId, failureReason, callers.get(id)))
      if (failureReason !== 'waitedTooLong') get().withdraw(command.endpointId)
    },
  })

  function close(id: string, ending: Ending = 'withdrawn') {
    callers.get(id)?.tell(ending)
    callers.delete(id)
    outbox.withdraw(id)
    set({ commands: get().commands.filter((open) => open.id !== id) })
    if (storedIds.delete(id)) deleteQueuedCommand(app.db, id).catch(catchStorage('dequeue command'))
  }

  function unsent(endpointId: string) {
    return get().commands.filter(
      ({ command, progress }) => command.endpointId === endpointId && progress !== 'sent'
    )
  }

  function isBarred(endpointId: string) {
    const { allDevices } = homeDeviceStore(app).getState()
    const device = allDevices.find((one) => one.endpointId === endpointId)
    return device && !isAllowed(homeChoiceStore(app).getState(), device)
  }

  homeChoiceStore(app).subscribe(() => {
    for (const { command } of get().commands) {
      if (isBarred(command.endpointId)) get().withdraw(command.endpointId)
    }
  })
  const resumed = listQueuedCommands(app.db).then((stored) => {
    const endings = stored.map(({ id, command }) => ({
      command,
      ending: new Promise<Ending>((tell) => callers.set(id, { tell })),
    }))
    const queued = stored.map((item): OpenCommand => ({ ...item, progress: 'queued' }))
    set({ commands: [...queued, ...get().commands] })
    stored.forEach(({ id }) => storedIds.add(id))
    outbox.resume(stored)
    return endings
  }, catchStorage('read queued commands'))

  return {
    commands: [],
    async send(command, { quiet } = {}) {
      if (isBarred(command.endpointId)) return 'withdrawn'
      providerOf(app, command.endpointId).wake?.()
      if (isPress(command)) {
        // A move that is still waiting would start a blind again.
        if (command.action === 'key' && command.value === 'stop') get().withdraw(command.endpointId)
        return homePressStore(app).getState().press(command, { quiet })
      }
      get().withdraw(command.endpointId, command.action)
      const item = { id: app.services.newId(), command, createdAt: Date.now() }
      set({ commands: [...get().commands, { ...item, progress: 'next' }] })
      return new Promise((tell) => {
        callers.set(item.id, { quiet, tell })
        outbox.add(item)
      })
    },
    endingOfResumed: async (sought) =>
      (await resumed)?.find(({ command }) => shallow(command, sought))?.ending,
    async removeDevice(device) {
      const { endpointId } = device
      const { setTicked, setFavourite } = homeChoiceStore(app).getState()
      for (const { id, command } of get().commands) if (command.endpointId === endpointId) close(id)
      setTicked(device, false)
      setFavourite(endpointId, false)
      await providerOf(app, endpointId)
        .remove?.(endpointId)
        .catch(app.log.catching('remove device'))
    },
    withdraw(endpointId, action) {
      for (const { id, command } of unsent(endpointId)) {
        if (!action || command.action === action) close(id)
      }
    },
  }
})
