import { isOver, NEW_TAKE, type Take, withLevel } from '@/lib/recordings/take'
import { defineStore } from '@/lib/runtime/app'
import type { PermissionStatus } from '@/lib/speech/audio'
import { deviceStateStore } from './device-state'
import { recordingStore } from './recordings'
import { speechStore } from './speech'

const LEVEL_EVERY_MS = 100
/** Finish takes the place of Record, so a double press would end the take that it began. */
const SHORTEST_TAKE_MS = 700

type Problem = 'denied' | 'silent' | 'interrupted' | 'failed'

type MicrophoneState = {
  permission: PermissionStatus
  stage: 'idle' | 'starting' | 'recording' | 'saving'
  take: Take
  /** Why the last take was not kept. */
  problem: Problem | null
  checkPermission(): void
  /** Only this asks for the microphone. */
  record(text: string): Promise<void>
  /** Stores the take as the recording of its words, and plays it back. */
  finish(): Promise<void>
  /** Drops the take. Any earlier recording stays. */
  cancel(): void
}

export const microphoneStore = defineStore<MicrophoneState>((app) => (set, get) => {
  const { microphone } = app.services
  const speech = speechStore(app)
  const isSounding = () => speech.getState().speaking || speech.getState().alerting
  const meter = app.createTimer()
  /** Null once the take is no longer wanted. */
  let words: string | null = null

  async function open() {
    const permission = await microphone.request()
    set({ permission })
    if (words === null) return set({ stage: 'idle' })
    if (permission !== 'granted') return set({ stage: 'idle', problem: 'denied' })
    speech.getState().stop()
    await microphone.start()
    set({ stage: 'recording' })
    if (words === null) return drop(null)
    if (isSounding()) return drop('interrupted')
    measure(performance.now())
  }

  function measure(startedAt: number) {
    set({ take: withLevel(get().take, microphone.level(), performance.now() - startedAt) })
    if (isOver(get().take)) void get().finish()
    else meter.start(() => measure(startedAt), LEVEL_EVERY_MS)
  }

  function close() {
    meter.clear()
    set({ stage: 'saving' })
    return microphone.stop()
  }

  async function keep(text: string) {
    const saved = await recordingStore(app)
      .getState()
      .save(text, await close())
    set({ stage: 'idle' })
    if (saved && words !== null) speech.getState().announce(text)
  }

  async function drop(problem: Problem | null) {
    if (get().stage !== 'recording') return
    await close().catch(app.log.catching('record'))
    set({ stage: 'idle', problem })
  }

  function fail(cause: unknown) {
    app.log.record('record', cause)
    set({ stage: 'idle', problem: 'failed' })
  }

  function cancel() {
    words = null
    set({ problem: null })
    void drop(null)
  }

  // Call and the user's own words never wait for a take, and must not end up in one.
  speech.subscribe(() => isSounding() && void drop('interrupted'))
  deviceStateStore(app).subscribe(({ foreground }) => {
    if (!foreground) void drop('interrupted')
    else if (get().permission === 'denied') get().checkPermission()
  })
  app.onStop(cancel)

  return {
    permission: 'undetermined',
    stage: 'idle',
    take: NEW_TAKE,
    problem: null,
    checkPermission() {
      microphone.check().then((permission) => set({ permission }), app.log.catching('record'))
    },
    async record(text) {
      if (get().stage !== 'idle') return
      words = text
      set({ stage: 'starting', take: NEW_TAKE, problem: null })
      await open().catch(fail)
    },
    async finish() {
      const { stage, take } = get()
      if (stage !== 'recording' || words === null || take.elapsedMs < SHORTEST_TAKE_MS) return
      // A silent recording would be played in place of speech, and nobody would hear the words.
      await (take.heardAtMs === null ? drop('silent') : keep(words).catch(fail))
    },
    cancel,
  }
})
