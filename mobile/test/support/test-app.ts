import { randomUUID } from 'node:crypto'
import { createEmitter } from '@/lib/emitter'
import type { CoreServices, SpeechRequest } from '@/lib/services'
import { createApp } from '@/lib/stores/app'
import { profileStore } from '@/lib/stores/profile'
import { openMemoryDb } from './memory-db'

/** A device whose storage outlives each `launch`, so a test can restart the app. */
export async function createTestDevice<Needs = unknown>(needs?: Needs) {
  const connection = await openMemoryDb()
  const secrets = new Map<string, string>()
  const spoken: ({ text: string } & SpeechRequest)[] = []
  const online = watchable(true)
  const foreground = watchable(true)

  const core: CoreServices = {
    openDatabase: async () => connection,
    newId: randomUUID,
    preferredLanguages: () => ['en'],
    speech: {
      maxTextLength: 4000,
      listVoices: async () => [{ id: 'en-1', name: 'One', language: 'en-GB', enhanced: false }],
      speak(text, request) {
        spoken.push({ text, ...request })
        queueMicrotask(request.onStart)
      },
      stop() {},
      playChime() {},
    },
    secrets: {
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
    watchOnline: online.watch,
    watchForeground: foreground.watch,
  }
  const services = { ...core, ...needs } as CoreServices & Needs

  async function launch() {
    const app = createApp<Needs>(services)
    await profileStore(app).getState().load()
    return app
  }

  return {
    launch,
    services,
    connection,
    secrets,
    spoken,
    setOnline: online.set,
    setForeground: foreground.set,
  }
}

function watchable(value: boolean) {
  const changes = createEmitter<boolean>()
  return {
    set: (next: boolean) => changes.emit((value = next)),
    watch(listener: (value: boolean) => void) {
      listener(value)
      return changes.on(listener)
    },
  }
}
