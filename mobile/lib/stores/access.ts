import { shallow } from 'zustand/vanilla/shallow'
import { type Feedback, type Outcome } from '@/lib/access/drivers/driver'
import type { Touch } from '@/lib/access/finger'
import { type AccessMode, modeFor, MODES } from '@/lib/access/mode'
import {
  createRegistry,
  type Registry,
  SCREEN_LAYER,
  type SelectedVia,
} from '@/lib/access/registry'
import { cannotWait, type Scene, type SceneTarget, type Size } from '@/lib/access/scene'
import { createTapFilter } from '@/lib/access/tap-filter'
import { type AccessInput, createAccessLoop, REMEASURE_MS } from '@/lib/runtime/access-loop'
import { defineStore } from '@/lib/runtime/app'
import { createHeldKey, type HeldKey } from '@/lib/runtime/held-key'
import { needsCamera } from '@/lib/tracking/tracker'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { deviceStateStore } from './device-state'
import { eyesStore } from './eyes'
import { profileStore } from './profile'
import { skillStore } from './skill'
import { trackingStore } from './tracking'

export type Selection = { via: SelectedVia; target: SceneTarget | undefined }

/** What a driver asks the frame to show. */
type Prompts = Pick<Outcome, 'rescueAt' | 'hint' | 'slideTo'>

type AccessState = Prompts & {
  mode: AccessMode
  /** The open dialogs, the top one last. */
  dialogs: string[]
  supporterTouching: boolean
  /** Who hears a hardware key. */
  keys: 'switches' | 'captured' | 'system'
  registry: Registry
  heldKey: HeldKey
  send(input: AccessInput): void
  /** A finger has landed, at this time by the system's own clock. */
  stampLanding(stamp: number): void
  select(id: string, via: SelectedVia, touch?: Touch): void
  /** How the latest selection was made. */
  lastVia(): SelectedVia | undefined
  measure(): Scene
  resize(size: Size): void
  openDialog(id: string): Unsubscribe
  /** Lets fingers reach targets directly where the screen is otherwise a switch or takes swipes. */
  setSupporterTouching(supporterTouching: boolean): void
  /** While it lasts, key presses go to the listener and are no switch. */
  captureKeys(listener: (key: string) => void): Unsubscribe
  /** While it lasts, the system's keyboard has the hardware keys. */
  lendKeys(): Unsubscribe
  /** For work that stalls the thread. Until it ends, a method selects only Call and a bed's Stop. */
  holdSelection(): Unsubscribe
  /** Each input, whether or not it goes on to select. */
  onInput(listener: (input: AccessInput) => void): Unsubscribe
  /** Feedback bypasses the store's state, so that a moving pointer or highlight renders nothing. */
  onFeedback(listener: (feedback: Feedback) => void): Unsubscribe
  /** Each selection, just before it is carried out. */
  onSelected(listener: (selection: Selection) => void): Unsubscribe
}

export const accessStore = defineStore<AccessState>((app) => (set, get) => {
  const profiles = profileStore(app)
  const tracking = trackingStore(app)
  const device = deviceStateStore(app)
  const learned = skillStore(app).getState()
  const registry = createRegistry()
  const inputs = createEmitter<AccessInput>()
  const feedback = createEmitter<Feedback>()
  const selections = createEmitter<Selection>()
  const isMeant = createTapFilter()
  let size: Size = { width: 0, height: 0 }
  let isOnHold = false
  let measured: { scene: Scene; at: number } | undefined
  let lastVia: SelectedVia | undefined
  let landingStamp: number | undefined
  let prompts: Prompts = {}
  let keyListener: ((key: string) => void) | undefined

  const heldKey = createHeldKey({
    timer: app.createTimer(),
    registry,
    measure,
    profile: () => profiles.getState().profile,
    skill: learned.skill,
    onLearned: learned.save,
  })
  const loop = createAccessLoop({
    timer: app.createTimer(),
    measure,
    profile: () => profiles.getState().profile,
    onOutcome,
  })

  function measure() {
    const scene = registry.measure(size, get().dialogs.at(-1) ?? SCREEN_LAYER)
    measured = { scene, at: performance.now() }
    return scene
  }

  function outdateScene() {
    measured = undefined
    loop.remeasureSoon()
  }

  function take(input: AccessInput) {
    inputs.emit(input)
    loop.send(input)
  }

  function onOutcome(outcome: Outcome) {
    feedback.emit(outcome.feedback)
    const { rescueAt, hint, slideTo, selection } = outcome
    const asked = { rescueAt, hint, slideTo }
    if (!shallow(asked, prompts)) set((prompts = asked))
    if (MODES[get().mode].surface) registry.hold(outcome.heldId)
    if (outcome.turns && !isOnHold) measure().tracer?.(outcome.turns)
    if (!selection || (isOnHold && !cannotWait(measure().byId.get(selection.id)))) return
    get().select(selection.id, selection.via, selection.touch)
    learned.saveSoon()
  }

  function currentMode(supporterTouching: boolean) {
    const { profile } = profiles.getState()
    const { support, permission } = tracking.getState()
    const cameraPossible =
      ['supported', 'checking'].includes(support) && ['granted', 'checking'].includes(permission)
    return modeFor(profile, {
      cameraBlocked: needsCamera(profile) && !cameraPossible,
      supporterTouching,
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
    const { mode } = get()
    registry.hold(undefined)
    if (!active) loop.drive(undefined)
    else if (mode === 'eyes') loop.drive(eyesStore(app).getState().createDriver())
    else loop.drive(MODES[mode].createDriver?.(learned.skill))
  }

  profiles.subscribe(followMode)
  tracking.subscribe(followMode)
  device.subscribe((now, before) => now.foreground !== before.foreground && restart())
  registry.onChange(outdateScene)
  tracking.getState().onSample(({ at, gesture, ...sample }) => {
    // The loop times a sample by its arrival, so frames that queued up in a stall add no dwell.
    const delay = performance.now() - at
    const arrived = gesture && { ...gesture, beganAt: gesture.beganAt + delay }
    take({ ...sample, type: 'face', gesture: arrived })
  })
  app.onStop(restart)
  queueMicrotask(restart)

  return {
    mode: currentMode(false),
    dialogs: [],
    supporterTouching: false,
    keys: 'switches',
    registry,
    heldKey,
    measure,
    lastVia: () => lastVia,
    stampLanding: (stamp) => void (landingStamp = stamp),
    send(input) {
      if (input.type === 'finger') heldKey.follow(input)
      if (get().keys === 'captured' && input.type === 'key' && input.down) keyListener?.(input.key)
      else take(input)
    },
    select(id, via, touch) {
      const at = performance.now()
      const scene = measured && at - measured.at < REMEASURE_MS ? measured.scene : measure()
      const bySupporter = via === 'touch' && !['tap', 'steadyTouch'].includes(currentMode(false))
      const tap = { id, at, landedAt: at, stamp: landingStamp, bySupporter, ...touch }
      const isTap = via === 'touch' || via === 'swipe'
      if (isTap && !isMeant(tap, scene, profiles.getState().profile)) return
      if (touch && heldKey.hasRepeated(id, touch)) return
      heldKey.interrupt()
      if (via === 'touch') loop.send({ type: 'touched' })
      profiles.getState().noteUse(via === 'touch' || via === 'assistive' ? 'touch' : 'method')
      lastVia = via
      selections.emit({ via, target: scene.byId.get(id) })
      registry.get(id)?.select(via, touch)
      if (touch?.finger !== undefined) heldKey.press(id, touch)
    },
    resize(next) {
      size = next
      outdateScene()
    },
    openDialog(id) {
      const setDialogs = (dialogs: string[]) => {
        set({ dialogs })
        outdateScene()
      }
      setDialogs([...get().dialogs, id])
      return () => setDialogs(get().dialogs.filter((open) => open !== id))
    },
    setSupporterTouching(supporterTouching) {
      set({ supporterTouching })
      followMode()
    },
    captureKeys(listener) {
      keyListener = listener
      return handKeysTo('captured')
    },
    lendKeys: () => handKeysTo('system'),
    holdSelection() {
      isOnHold = true
      return () => void (isOnHold = false)
    },
    onInput: inputs.on,
    onFeedback: feedback.on,
    onSelected: selections.on,
  }
})
