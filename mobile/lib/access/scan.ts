import { type Profile, RANGES } from '@/lib/profile'
import { LOCKOUT_MS, type Row, type Scene, type SceneTarget, type Step } from './scene'
import { extendTrail, type Trail, valueAt } from './trail'

export type ScanSettings = Pick<Profile, 'scanMs' | 'switchCount' | 'firstItemPauseMs'>

export type SwitchRole = 'advance' | 'select'

export type ScanEvent =
  { type: 'tick'; at: number } | { type: 'press'; at: number; beganAt: number; role: SwitchRole }

/** A whole row, or one target in it. */
type Place = { rowKey: string; targetId?: string }

export type ScanState = {
  place: Place | null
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
/** Entering a row selects nothing, so it needs only to outlast a bouncing contact. */
const BOUNCE_MS = 150
/** As long as Undo is offered, since the scan would not come round again in time. */
const URGENT_STAY_MS = 5000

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
  const state = followScene(before, context)
  if (event.type === 'tick') {
    return { state: event.at >= state.dueAt ? advance(state, context) : state }
  }
  if (settings.switchCount === 2 && event.role === 'advance') {
    return { state: advance(state, context) }
  }
  if (event.beganAt < state.lockedUntil) return { state }
  return choose(state, valueAt(state.trail, event.beganAt) ?? null, context)
}

export function litTargets(place: Place | null, scene: Scene): SceneTarget[] {
  const targets = rowOf(place, scene)?.targets ?? []
  return place?.targetId ? targets.filter(({ id }) => id === place.targetId) : targets
}

function rowOf(place: Place | null, scene: Scene): Row | undefined {
  return scene.rows.find(({ key }) => key === place?.rowKey)
}

function followScene(state: ScanState, context: Context): ScanState {
  const { at, scene } = context
  const urgentRow = scene.rows.find((row) => row.targets[0].urgent)
  const urgentId = urgentRow?.targets[0].id
  // A press already on its way was meant for what has just gone.
  const guarded = { ...state, urgentId, lockedUntil: at + LOCKOUT_MS }
  if (urgentRow && urgentId !== state.urgentId) {
    const lit = begin(guarded, { rowKey: urgentRow.key }, context)
    return { ...lit, dueAt: Math.max(lit.dueAt, at + URGENT_STAY_MS) }
  }
  if (!state.place) return beginAtTop(state, context)
  if (litTargets(state.place, scene).length === 0) return beginAtTop(guarded, context)
  // What a selection opens is drawn a moment later, and its first row must not be skipped.
  const justRestarted = at < state.lockedUntil && state.trail.length === 1 && !state.place.targetId
  const overtaken = justRestarted && !urgentRow && state.place.rowKey !== scene.rows[0].key
  return overtaken ? beginAtTop(state, context) : state
}

function choose(state: ScanState, place: Place | null, context: Context): Step<ScanState> {
  const [first, ...others] = litTargets(place, context.scene)
  if (!place || !first) return { state }
  const onFirst = { rowKey: place.rowKey, targetId: first.id }
  if (others.length > 0) {
    return { state: begin({ ...state, lockedUntil: context.at + BOUNCE_MS }, onFirst, context) }
  }
  const locked = { ...state, lockedUntil: context.at + LOCKOUT_MS }
  return {
    selected: first.id,
    state: first.repeats
      ? { ...begin(locked, onFirst, context), lingering: true }
      : beginAtTop(locked, context),
  }
}

function advance(state: ScanState, context: Context): ScanState {
  const { rows } = context.scene
  const row = rowOf(state.place, context.scene)
  if (!row || state.lingering) return beginAtTop(state, context)
  if (!state.place?.targetId) {
    return light(state, { rowKey: rows[(rows.indexOf(row) + 1) % rows.length].key }, context)
  }
  const next =
    (row.targets.findIndex(({ id }) => id === state.place?.targetId) + 1) % row.targets.length
  const emptyPasses = state.emptyPasses + Number(next === 0)
  if (emptyPasses === PASSES_BEFORE_LEAVING) return beginAtTop(state, context)
  const place = { rowKey: row.key, targetId: row.targets[next].id }
  return light({ ...state, emptyPasses }, place, context)
}

function beginAtTop(state: ScanState, context: Context) {
  const [first] = context.scene.rows
  return begin(state, first ? { rowKey: first.key } : null, context)
}

/** The first step of a pass always outlasts the lockout, so that it can be chosen at any speed. */
function begin(state: ScanState, place: Place | null, context: Context): ScanState {
  const fresh = light({ ...state, emptyPasses: 0, lingering: false, trail: [] }, place, context)
  const dueAt = Math.max(fresh.dueAt, state.lockedUntil + RANGES.scanMs.min)
  return { ...fresh, dueAt: dueAt + context.settings.firstItemPauseMs }
}

function light(state: ScanState, place: Place | null, { at, settings }: Context): ScanState {
  const dueAt = place && settings.switchCount === 1 ? at + settings.scanMs : Infinity
  return { ...state, place, dueAt, trail: extendTrail(state.trail, at, place) }
}
