import { deviceSchema } from '@glancewell/relay-server/contract/home'
import {
  deleteQueuedCommand,
  insertQueuedCommand,
  listQueuedCommands,
  type QueuedCommand,
  type Setting,
} from '@/db/queued-commands'
import { defineStore } from './app'
import { COMMAND_TIMEOUT_MS, homeDeviceStore } from './home-devices'
import { noticeStore } from './notices'
import { createOutbox, type Progress } from './outbox'
import type { RelayNeeds } from './relay'

/** `next` waits for the device to answer the command before it. */
export type OpenCommand = QueuedCommand & { progress: Progress | 'next' }

type HomeCommandState = {
  /** Unanswered, oldest first. */
  commands: OpenCommand[]
  send(command: Setting): void
  /** Drops what has not yet been sent to this device. */
  withdraw(endpointId: string): void
}

export const homeCommandStore = defineStore<HomeCommandState, RelayNeeds>((app) => (set, get) => {
  const { storageFailed } = noticeStore(app).getState()
  const devices = homeDeviceStore(app).getState()

  const outbox = createOutbox(app, {
    answerWithinMs: COMMAND_TIMEOUT_MS,
    describe: ({ command }: QueuedCommand) => ({
      path: '/home/command',
      body: command,
      reply: deviceSchema,
    }),
    follows: ({ command }, earlier) => earlier.item.command.endpointId === command.endpointId,
    onProgress(item, progress) {
      set({
        commands: get().commands.map((one) => (one.id === item.id ? { ...item, progress } : one)),
      })
      if (progress === 'queued') insertQueuedCommand(app.db, item).catch(storageFailed)
    },
    onAnswered({ id }, { data }) {
      devices.confirm(data)
      close(id)
    },
    onFailed({ id, command }, setback) {
      close(id)
      if (setback !== 'waitedTooLong') get().withdraw(command.endpointId)
      devices.reportFailure(command.endpointId, setback)
    },
  })

  function close(id: string) {
    outbox.withdraw(id)
    set({ commands: get().commands.filter((open) => open.id !== id) })
    deleteQueuedCommand(app.db, id).catch(storageFailed)
  }

  function unsent(endpointId: string) {
    return get().commands.filter(
      ({ command, progress }) => command.endpointId === endpointId && progress !== 'sent'
    )
  }

  listQueuedCommands(app.db).then((stored) => {
    const queued = stored.map((item): OpenCommand => ({ ...item, progress: 'queued' }))
    set({ commands: [...queued, ...get().commands] })
    outbox.resume(stored)
  }, storageFailed)

  return {
    commands: [],
    send(command) {
      for (const outdated of unsent(command.endpointId)) {
        if (outdated.command.action === command.action) close(outdated.id)
      }
      const item = { id: app.services.newId(), command, createdAt: Date.now() }
      set({ commands: [...get().commands, { ...item, progress: 'next' }] })
      outbox.add(item)
    },
    withdraw: (endpointId) => unsent(endpointId).forEach(({ id }) => close(id)),
  }
})
