import { type Profile, RANGES } from '@/lib/profile'
import { LOCKOUT_MS, type Row, type Scene, type SceneTarget, type Step } from './scene'
import { extendTrail, type Trail, valueAt } from './trail'

export type ScanSettings = Pick<Profile, 'scanMs' | 'switchCount' | 'firstItemPauseMs'>

export type SwitchRole = 'advance' | 'select'

export type ScanEvent =
  | { type: 'tick' | 'offerCall' | 'release'; at: number }
  /** A blink or a smile is over by the time it counts. A switch `isDown`, and its release follows. */
  | { type: 'press'; at: number; beganAt: number; role: SwitchRole; isDown?: boolean }
  /** A slow press is still down, and the highlight waits for it. */
  | { type: 'held'; at: number }
  /** The lockout starts again. */
  | { type: 'lockOut'; at: number }
  /** What is lit needs at least this long in all. */
  | { type: 'stay'; at: number; ms: number }

/** A whole row, one target in it, or the way out of it. */
type Place = { rowKey: string; targetId?: string; exit?: boolean }

export type ScanState = {
  place: Place | null
  /** The first target that was there when the place was lit. */
  litId?: string
  /** Where the scan goes on from if Call is offered and not taken. */
  interrupted?: Place | null
  /** A risky target that the release will select, unless the press turns out to be a hold for Call. */
  pressed?: Place | null
  emptyPasses: number
  /** A repeating target stays lit for one step after its selection. */
  lingering: boolean
  /** When the highlight next moves by itself. */
  dueAt: number
  lockedUntil: number
  urgentId: string | undefined
  trail: Trail<Place | null>
}

const PASSES_BEFORE_LEAVING = 2
/** Entering or leaving a row selects nothing, so it needs no full lockout. */
const BOUNCE_MS = 150
/** As long as Undo is offered, since the scan would not come round again in time. */
const URGENT_STAY_MS = 5000
const CALL_STAY_MS = 3000

export const START_SCAN: ScanState = {
  place: null,
  emptyPasses: 0,
  lingering: false,
  dueAt: Infinity,
  lockedUntil: -Infinity,
  urgentId: undefined,
  trail: [],
}

type Context = { at: number; scene: Scene; settings: ScanSettings }

export function stepScan(
  before: ScanState,
  event: ScanEvent,
  scene: Scene,
  settings: ScanSettings
): Step<ScanState> {
  const context = { at: event.at, scene, settings }
  const state = followScene(followSwitchCount(before, context), context)
  if (event.type === 'tick') {
    return { state: event.at >= state.dueAt ? advance(state, context) : state }
  }
  if (event.type === 'held') return { state: stayUntil(state, event.at + settings.scanMs) }
  if (event.type === 'stay') {
    return { state: stayUntil(state, (state.trail.at(-1)?.since ?? event.at) + event.ms) }
  }
  if (event.type === 'lockOut') {
    const lockedUntil = event.at + LOCKOUT_MS
    return { state: stayUntil({ ...state, lockedUntil }, lockedUntil + RANGES.scanMs.min) }
  }
  if (event.type === 'release') return choose(state, state.pressed ?? null, context)
  if (event.type !== 'press') return { state: offerCall(state, context) }
  if (event.role === 'advance') return { state: advance(state, context) }
  if (event.beganAt < state.lockedUntil) return { state }
  const pressed = valueAt(state.trail, event.beganAt) ?? null
  const [first, ...others] = litTargets(pressed, scene)
  if (event.isDown && first?.risky && others.length === 0) return { state: { ...state, pressed } }
  return choose(state, pressed, context)
}

export function litTargets(place: Place | null, scene: Scene): SceneTarget[] {
  const targets = rowOf(place, scene)?.targets ?? []
  return place?.targetId ? targets.filter(({ id }) => id === place.targetId) : targets
}

function rowOf(place: Place | null, scene: Scene): Row | undefined {
  return scene.rows.find(({ key }) => key === place?.rowKey)
}

function followSwitchCount(state: ScanState, context: Context) {
  const movesByItself = state.dueAt < Infinity
  const changed = state.place && movesByItself !== (context.settings.switchCount === 1)
  return changed ? light(state, state.place, context) : state
}

function followScene(state: ScanState, context: Context): ScanState {
  const { at, scene } = context
  const urgentRow = scene.rows.find((row) => row.targets[0].urgent)
  const urgentId = urgentRow?.targets[0].id
  // A press already on its way was meant for what has just gone.
  const guarded = { ...state, urgentId, lockedUntil: at + LOCKOUT_MS }
  if (urgentRow && urgentId !== state.urgentId) {
    return stayUntil(begin(guarded, { rowKey: urgentRow.key }, context), at + URGENT_STAY_MS)
  }
  if (!state.place) return beginAtTop(state, context)
  const [first] = litTargets(state.place, scene)
  if (!first || (first.risky && first.id !== state.litId)) return beginAtTop(guarded, context)
  // What a selection opens is drawn a moment later, and its first row must not be skipped.
  const inRow = state.place.targetId || state.place.exit
  const justRestarted = at < state.lockedUntil && state.trail.length === 1 && !inRow
  const overtaken = justRestarted && !urgentRow && state.place.rowKey !== topRow(scene)?.key
  return overtaken ? beginAtTop(state, context) : state
}

function choose(state: ScanState, place: Place | null, context: Context): Step<ScanState> {
  const [first, ...others] = litTargets(place, context.scene)
  if (!place || !first) return { state }
  const onFirst = { rowKey: place.rowKey, targetId: first.id }
  const guarded = { ...state, lockedUntil: context.at + BOUNCE_MS }
  if (place.exit) return { state: beginAtTop(guarded, context) }
  if (others.length > 0) {
    return { state: begin(guarded, first.risky ? { ...place, exit: true } : onFirst, context) }
  }
  const locked = { ...state, lockedUntil: context.at + LOCKOUT_MS }
  return {
    selected: first.id,
    state:
      first.repeats && !first.risky
        ? { ...begin(locked, onFirst, context), lingering: true }
        : beginAtTop(locked, context),
  }
}

function advance(state: ScanState, context: Context): ScanState {
  const { rows } = context.scene
  const row = rowOf(state.place, context.scene)
  if (!row || state.lingering) return beginAtTop(state, context)
  if (state.interrupted) return begin(state, state.interrupted, context)
  if (!state.place?.targetId && !state.place?.exit) {
    return light(state, { rowKey: rows[(rows.indexOf(row) + 1) % rows.length].key }, context)
  }
  const next = row.targets.at(row.targets.findIndex(({ id }) => id === state.place?.targetId) + 1)
  if (next) return light(state, { rowKey: row.key, targetId: next.id }, context)
  const emptyPasses = state.emptyPasses + 1
  if (emptyPasses === PASSES_BEFORE_LEAVING) return beginAtTop(state, context)
  return light({ ...state, emptyPasses }, { rowKey: row.key, exit: true }, context)
}

function offerCall(state: ScanState, context: Context): ScanState {
  const call = context.scene.targets.find(({ shortcut }) => shortcut === 'call')
  const row = call && context.scene.rows.find(({ targets }) => targets.includes(call))
  if (!row) return state
  const lit = begin(state, { rowKey: row.key, targetId: call.id }, context)
  // A press that comes too late for Call must not land on the risky target.
  const interrupted = state.pressed ? beginAtTop(state, context).place : state.place
  return { ...stayUntil(lit, context.at + CALL_STAY_MS), interrupted }
}

function stayUntil(state: ScanState, at: number): ScanState {
  return { ...state, dueAt: Math.max(state.dueAt, at) }
}

function topRow({ rows }: Scene) {
  return rows.find(({ targets }) => !targets.every(({ risky }) => risky)) ?? rows.at(0)
}

function beginAtTop(state: ScanState, context: Context) {
  const first = topRow(context.scene)
  return begin(state, first ? { rowKey: first.key } : null, context)
}

/** The first step of a pass always outlasts the lockout, so that it can be chosen at any speed. */
function begin(state: ScanState, place: Place | null, context: Context): ScanState {
  const { lockedUntil, urgentId } = state
  const fresh = light({ ...START_SCAN, lockedUntil, urgentId }, place, context)
  const dueAt = Math.max(fresh.dueAt, lockedUntil + RANGES.scanMs.min)
  return { ...fresh, dueAt: dueAt + context.settings.firstItemPauseMs }
}

function light(state: ScanState, place: Place | null, { at, scene, settings }: Context): ScanState {
  const dueAt = place && settings.switchCount === 1 ? at + settings.scanMs : Infinity
  const litId = litTargets(place, scene).at(0)?.id
  const trail = extendTrail(state.trail, at, place)
  return { ...state, place, litId, dueAt, trail, pressed: null }
}
