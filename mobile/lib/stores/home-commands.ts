import { deviceSchema } from '@glancewell/core/contract/home'
import {
  deleteQueuedCommand,
  insertQueuedCommand,
  listQueuedCommands,
  type QueuedCommand,
  type Setting,
} from '@/db/queued-commands'
import { defineStore } from '@/lib/runtime/app'
import { createOutbox, type Progress } from '@/lib/runtime/outbox'
import { COMMAND_TIMEOUT_MS, homeDeviceStore } from './home-devices'
import { noticeStore } from './notices'

/** `next` waits for the device to answer the command before it. */
export type OpenCommand = QueuedCommand & { progress: Progress | 'next' }

type HomeCommandState = {
  /** Unanswered, oldest first. */
  commands: OpenCommand[]
  send(command: Setting): void
  /** Drops what has not yet been sent to this device. */
  withdraw(endpointId: string): void
}

export const homeCommandStore = defineStore<HomeCommandState>((app) => (set, get) => {
  const { catchStorage } = noticeStore(app).getState()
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
      if (progress === 'queued')
        insertQueuedCommand(app.db, item).catch(catchStorage('queue command'))
    },
    onAnswered({ id }, { data }) {
      devices.confirm(data)
      close(id)
    },
    onFailed({ id, command }, failureReason) {
      close(id)
      if (failureReason !== 'waitedTooLong') get().withdraw(command.endpointId)
      devices.reportFailure(command.endpointId, failureReason)
    },
  })

  function close(id: string) {
    outbox.withdraw(id)
    set({ commands: get().commands.filter((open) => open.id !== id) })
    deleteQueuedCommand(app.db, id).catch(catchStorage('dequeue command'))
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
  }, catchStorage('read queued commands'))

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
