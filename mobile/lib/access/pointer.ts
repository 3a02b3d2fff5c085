import type { Profile } from '@/lib/profile'
import { followShare } from '@/lib/tracking/filtering'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import { clamp } from '@/lib/utils/numbers'
import { distance, type Point, towards } from '@/lib/utils/point'
import { likeliestAt, weighedDwellMs } from './adaptive-dwell'
import { targetAt } from './hit-test'
import {
  DELIBERATE_DWELL_MS,
  EMPTY_SCENE,
  holdsUnchanged,
  isTraced,
  LOCKOUT_MS,
  type Scene,
  type SceneTarget,
  type Size,
  type Step,
} from './scene'
import { scatterOf } from './skill/scatter'
import type { Skill } from './skill/skill'
import { extendTrail, type Trail, valueAt } from './trail'

export type PointerSettings = Pick<
  Profile,
  'selectGesture' | 'dwellMs' | 'repeatEveryKey' | 'pointerGain' | 'pointerSource' | 'fasterTyping'
>

export type PointerState = {
  sampledAt: number
  current: SceneTarget | undefined
  dweltMs: number
  /** The current target has been selected on this visit. */
  spent: boolean
  lastSelectedId?: string
  lockedUntil: number
  scene: Scene
  /** The scene as it was when the pointer last moved. Anything newer waits. */
  visited: Scene
  /** Where the pointer has come to rest. It follows a slow drift, which is therefore no move. */
  restingAt: Point | null
  movedAt: number | null
  /** When the pointer came onto the current target. */
  enteredAt: number
  trail: Trail<SceneTarget | undefined>
}

/** A longer wait between samples is a stall, and the user saw no ring during it. */
const LONGEST_FRAME_MS = 250
/** In screen fractions at the default speed: 1.2°, six times the sway of a still head. */
const DELIBERATE_MOVE = 0.04
/** The resting place follows the pointer this slowly, so under 0.6° a second is drift. */
const DRIFT_MS = 2000
/** A pointer that comes onto a target this long after its last move has sagged onto it. */
const AIMED_WITHIN_MS = 3000
/** A pointer that has not moved for this long, and this many dwells, has nobody steering it. */
const LONGEST_STARE = { ms: 5000, dwells: 5 }
/** Further out than this the user is looking away, not overshooting a key at the edge. */
const OVERSHOOT = 0.15

/** Targets of `scene` can be dwelt on at once. Any others wait until the pointer has moved. */
export function startPointer(scene = EMPTY_SCENE): PointerState {
  return {
    sampledAt: -Infinity,
    current: undefined,
    dweltMs: 0,
    spent: false,
    lockedUntil: -Infinity,
    scene,
    visited: scene,
    restingAt: null,
    movedAt: null,
    enteredAt: -Infinity,
    trail: [],
  }
}

export function stepPointer(
  before: PointerState,
  sample: PointerSample,
  scene: Scene,
  settings: PointerSettings,
  skill: Skill
): Step<PointerState> {
  const { at, point, live } = sample
  // A face that comes back has not chosen the place where its pointer lands.
  if (isAway(sample) || sample.centring) return { state: mutePointer(before, at) }
  const scatter = scatterOf(skill, settings.pointerGain)
  const moved = point
    ? follow(noteMove(before, at, point, scene, settings), at, point, scatter)
    : before
  const state = { ...moved, sampledAt: at }
  if (settings.selectGesture !== 'dwell') return selectByGesture(state, sample)
  const frameMs = at - before.sampledAt
  const counts = live && frameMs <= LONGEST_FRAME_MS && state.current?.id === before.current?.id
  return dwell(state, sample, counts ? frameMs : 0, settings, skill)
}

export function isAway({ faceLost, eyesShut = false }: PointerSample) {
  return faceLost || eyesShut
}

/** Nothing is selected before `until`, and nothing is dwelt on before the pointer has moved. */
export function mutePointer(state: PointerState, until: number): PointerState {
  return { ...state, dweltMs: 0, lockedUntil: until, visited: EMPTY_SCENE, scene: EMPTY_SCENE }
}

export function dwellProgress(state: PointerState, settings: PointerSettings) {
  return Math.min(1, state.dweltMs / settings.dwellMs)
}

export function toPixels({ x, y }: Point, { width, height }: Size): Point {
  return { x: clamp(x, 0, 1) * width, y: clamp(y, 0, 1) * height }
}

/** How far outside the screen a point lies, in screen fractions. */
function overshootOf({ x, y }: Point) {
  return Math.max(0, -x, x - 1, -y, y - 1)
}

function noteMove(
  state: PointerState,
  at: number,
  point: Point,
  scene: Scene,
  { pointerGain }: PointerSettings
): PointerState {
  const { restingAt } = state
  if (scene !== state.scene || !restingAt) {
    return { ...state, scene, restingAt: point, movedAt: state.movedAt ?? at }
  }
  if (distance(restingAt, point) > DELIBERATE_MOVE * Math.sqrt(pointerGain)) {
    return { ...state, visited: scene, restingAt: point, movedAt: at }
  }
  const frameMs = clamp(at - state.sampledAt, 0, LONGEST_FRAME_MS)
  return { ...state, restingAt: towards(restingAt, point, followShare(frameMs, DRIFT_MS)) }
}

function isSteered({ movedAt, enteredAt }: PointerState, at: number, { dwellMs }: PointerSettings) {
  if (movedAt === null || enteredAt - movedAt > AIMED_WITHIN_MS) return false
  return at - movedAt <= LONGEST_STARE.ms + LONGEST_STARE.dwells * dwellMs
}

function follow(state: PointerState, at: number, point: Point, scatter: number): PointerState {
  const hit = meantAt(state, at, toPixels(point, state.scene), scatter)
  const current = overshootOf(point) <= OVERSHOOT || hit?.catchesStrayPointer ? hit : undefined
  if (current === state.current) return state
  const next = { ...state, current, trail: extendTrail(state.trail, at, current) }
  return current?.id === state.current?.id
    ? next
    : { ...next, dweltMs: 0, spent: false, enteredAt: at }
}

function meantAt(state: PointerState, at: number, point: Point, scatter: number) {
  const { scene, visited, current } = state
  const hit = targetAt(scene, point, current && scene.byId.get(current.id))
  const stay = current && { id: current.id, forMs: at - state.enteredAt }
  // The forecast of the last move is used, so that a resting pointer never changes target.
  const likeliest =
    hit && visited.byId.has(hit.id) && likeliestAt(visited, point, hit, scatter, stay)
  return likeliest ? scene.byId.get(likeliest.id) : hit
}

function dwell(
  state: PointerState,
  { at, live, point }: PointerSample,
  frameMs: number,
  settings: PointerSettings,
  skill: Skill
): Step<PointerState> {
  const { current } = state
  const locked = at < state.lockedUntil
  const mayRepeat = !locked && (current?.repeats || (current?.isKey && settings.repeatEveryKey))
  const aimed = current && holdsUnchanged(state.visited, current) && isSteered(state, at, settings)
  if (!aimed || isTraced(state.scene, current) || (state.spent && !mayRepeat)) {
    return { state: { ...state, dweltMs: 0 } }
  }
  const pace = point ? paceOf(state, current, point, settings, skill) : 1
  const next = { ...state, dweltMs: state.dweltMs + Math.max(0, frameMs) * pace }
  const done = live && !locked && dwellProgress(next, settings) === 1
  return done ? select(next, current, at) : { state: next }
}

/** How many times faster than usual the ring fills. A stare, which is no choice, never hurries it. */
function paceOf(
  state: PointerState,
  target: SceneTarget,
  point: Point,
  settings: PointerSettings,
  skill: Skill
) {
  const { scene, visited, spent, lastSelectedId } = state
  if (target.deliberate) return Math.min(1, settings.dwellMs / DELIBERATE_DWELL_MS)
  if (!settings.fasterTyping || spent || visited.forecast !== scene.forecast) return 1
  const place = toPixels(point, scene)
  return settings.dwellMs / weighedDwellMs(scene, target, place, settings, skill, lastSelectedId)
}

function selectByGesture(state: PointerState, { at, gesture }: PointerSample): Step<PointerState> {
  const target = gesture && at >= state.lockedUntil && valueAt(state.trail, gesture.beganAt)
  if (!target) return { state }
  // Blinks also come unmeant, so something risky that has opened under the pointer waits for a move.
  const known = holdsUnchanged(state.scene, target)
  const aimed = known && (!target.risky || holdsUnchanged(state.visited, target))
  return aimed ? select(state, target, at) : { state }
}

function select(state: PointerState, { id }: SceneTarget, at: number): Step<PointerState> {
  return {
    state: { ...state, dweltMs: 0, spent: true, lastSelectedId: id, lockedUntil: at + LOCKOUT_MS },
    selected: id,
  }
}
