import { deviceSchema } from '@glancewell/core/contract/home'
import {
  deleteQueuedCommand,
  insertQueuedCommand,
  listQueuedCommands,
  type QueuedCommand,
  type Setting,
} from '@/db/queued-commands'
import type { FailureReason } from '@/lib/relay/failure-reason'
import { defineStore } from '@/lib/runtime/app'
import { createOutbox, type Progress } from '@/lib/runtime/outbox'
import { COMMAND_TIMEOUT_MS, homeDeviceStore } from './home-devices'
import { noticeStore } from './notices'

/** `next` waits for the device to answer the command before it. */
export type OpenCommand = QueuedCommand & { progress: Progress | 'next' }

/** `withdrawn`: cancelled, or replaced by a newer value, before it was sent. */
export type Ending = 'done' | 'withdrawn' | FailureReason

type HomeCommandState = {
  /** Unanswered, oldest first. */
  commands: OpenCommand[]
  /** With `quiet`, the caller tells the user of a failure, and no notice does. */
  send(command: Setting, options?: { quiet?: boolean }): Promise<Ending>
  /** Drops what has not yet been sent to this device. */
  withdraw(endpointId: string): void
}

export const homeCommandStore = defineStore<HomeCommandState>((app) => (set, get) => {
  const { catchStorage } = noticeStore(app).getState()
  const devices = homeDeviceStore(app).getState()
  const callers = new Map<string, { quiet?: boolean; tell(ending: Ending): void }>()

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
      close(id, 'done')
    },
    onFailed({ id, command }, failureReason) {
      close(id, failureReason)
      if (failureReason !== 'waitedTooLong') get().withdraw(command.endpointId)
      devices.reportFailure(command.endpointId, failureReason)
    },
  })

  function close(id: string, ending: Ending = 'withdrawn') {
    callers.get(id)?.tell(ending)
    callers.delete(id)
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
    send(command, { quiet } = {}) {
      for (const outdated of unsent(command.endpointId)) {
        if (outdated.command.action === command.action) close(outdated.id)
      }
      const item = { id: app.services.newId(), command, createdAt: Date.now() }
      set({ commands: [...get().commands, { ...item, progress: 'next' }] })
      return new Promise((tell) => {
        callers.set(item.id, { quiet, tell })
        outbox.add(item)
      })
    },
    withdraw: (endpointId) => unsent(endpointId).forEach(({ id }) => close(id)),
  }
})
