import { type Feedback, type Outcome } from '@/lib/access/drivers/driver'
import { type AccessMode, modeFor, MODES } from '@/lib/access/mode'
import {
  createRegistry,
  type Registry,
  SCREEN_LAYER,
  type SelectedVia,
} from '@/lib/access/registry'
import type { Size } from '@/lib/access/scene'
import { type AccessInput, createAccessLoop } from '@/lib/runtime/access-loop'
import { defineStore } from '@/lib/runtime/app'
import { needsCamera } from '@/lib/tracking/tracker'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import type { Point } from '@/lib/utils/point'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'
import { trackingStore } from './tracking'

type AccessState = {
  mode: AccessMode
  /** The open dialogs, the top one last. */
  dialogs: string[]
  rescueAt: Point | undefined
  supporterTouching: boolean
  /** Who hears a hardware key. */
  keys: 'switches' | 'captured' | 'system'
  registry: Registry
  send(input: AccessInput): void
  select(id: string, via: SelectedVia): void
  resize(size: Size): void
  openDialog(id: string): Unsubscribe
  /** Lets fingers reach targets directly where the screen is otherwise a switch or takes swipes. */
  setSupporterTouching(supporterTouching: boolean): void
  /** While it lasts, key presses go to the listener and are no switch. */
  captureKeys(listener: (key: string) => void): Unsubscribe
  /** While it lasts, the system's keyboard has the hardware keys. */
  lendKeys(): Unsubscribe
  /** Feedback bypasses the store's state, so that a moving pointer or highlight renders nothing. */
  onFeedback(listener: (feedback: Feedback) => void): Unsubscribe
}

/** While the supporter has the screen the communicator has no switch, so it returns by itself. */
const SUPPORTER_IDLE_MS = 30_000

export const accessStore = defineStore<AccessState>((app) => (set, get) => {
  const profiles = profileStore(app)
  const tracking = trackingStore(app)
  const device = deviceStateStore(app)
  const registry = createRegistry()
  const feedback = createEmitter<Feedback>()
  let size: Size = { width: 0, height: 0 }
  let heldId: string | undefined
  let touchedAt = -Infinity
  const supporterIdle = app.createTimer()
  let keyListener: ((key: string) => void) | undefined

  const loop = createAccessLoop({
    timer: app.createTimer(),
    measure: () => registry.measure(size, get().dialogs.at(-1) ?? SCREEN_LAYER),
    profile: () => profiles.getState().profile,
    onOutcome,
  })

  function onOutcome(outcome: Outcome) {
    feedback.emit(outcome.feedback)
    if (outcome.rescueAt !== get().rescueAt) set({ rescueAt: outcome.rescueAt })
    if (outcome.heldId !== heldId) {
      if (heldId) registry.get(heldId)?.hold(false)
      heldId = outcome.heldId
      if (heldId) registry.get(heldId)?.hold(true)
    }
    if (outcome.selection) get().select(outcome.selection.id, outcome.selection.via)
  }

  function currentMode(supporterTouching: boolean) {
    const { profile, setupDone, provenAccess } = profiles.getState()
    const { support, permission } = tracking.getState()
    const cameraPossible =
      ['supported', 'checking'].includes(support) && ['granted', 'checking'].includes(permission)
    return modeFor(profile, {
      cameraBlocked: needsCamera(profile) && !cameraPossible,
      setupDone,
      supporterTouching: supporterTouching && !provenAccess,
    })
  }

  function followMode() {
    const mode = currentMode(get().supporterTouching)
    if (mode === get().mode) return
    set({ mode })
    restart()
  }

  function handKeysTo(keys: AccessState['keys']) {
    set({ keys })
    return () => set({ keys: 'switches' })
  }

  function restart() {
    const active = device.getState().foreground && !app.signal.aborted
    loop.drive(active ? MODES[get().mode].createDriver?.() : undefined)
  }

  profiles.subscribe(followMode)
  tracking.subscribe(followMode)
  device.subscribe((now, before) => now.foreground !== before.foreground && restart())
  registry.onChange(loop.remeasureSoon)
  tracking.getState().onSample(({ at, gesture, ...sample }) => {
    // The loop times a sample by its arrival, so frames that queued up in a stall add no dwell.
    const delay = performance.now() - at
    const arrived = gesture && { ...gesture, beganAt: gesture.beganAt + delay }
    loop.send({ ...sample, type: 'face', gesture: arrived })
  })
  app.onStop(restart)
  queueMicrotask(restart)

  return {
    mode: currentMode(false),
    dialogs: [],
    rescueAt: undefined,
    supporterTouching: false,
    keys: 'switches',
    registry,
    send(input) {
      if (get().keys === 'captured' && input.type === 'key' && input.down) keyListener?.(input.key)
      else loop.send(input)
    },
    select(id, via) {
      if (via === 'touch' || via === 'swipe') {
        const now = performance.now()
        if (now - touchedAt < profiles.getState().profile.touchRepeatMs) return
        touchedAt = now
      }
      if (via === 'touch') loop.send({ type: 'touched' })
      if (get().supporterTouching) get().setSupporterTouching(true)
      registry.get(id)?.select(via)
    },
    resize(next) {
      size = next
      loop.remeasureSoon()
    },
    openDialog(id) {
      const setDialogs = (dialogs: string[]) => {
        set({ dialogs })
        loop.remeasureSoon()
      }
      setDialogs([...get().dialogs, id])
      return () => setDialogs(get().dialogs.filter((open) => open !== id))
    },
    setSupporterTouching(supporterTouching) {
      supporterIdle.clear()
      if (supporterTouching) {
        supporterIdle.start(() => get().setSupporterTouching(false), SUPPORTER_IDLE_MS)
      }
      set({ supporterTouching })
      followMode()
    },
    captureKeys(listener) {
      keyListener = listener
      return handKeysTo('captured')
    },
    lendKeys: () => handKeysTo('system'),
    onFeedback: feedback.on,
  }
})
