import type { Profile } from '@/lib/profile'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import { clamp } from '@/lib/utils/numbers'
import { distance, type Point } from '@/lib/utils/point'
import { leanToLikely, weighedDwellMs } from './adaptive-dwell'
import { targetAt } from './hit-test'
import {
  EMPTY_SCENE,
  holdsUnchanged,
  LOCKOUT_MS,
  type Scene,
  type SceneTarget,
  type Size,
  type Step,
} from './scene'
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
  lockedUntil: number
  scene: Scene
  /** The scene as it was when the pointer last moved. Anything newer waits. */
  visited: Scene
  /** Where the pointer was when the scene last changed, until it moves away. */
  restingAt: Point | null
  trail: Trail<SceneTarget | undefined>
}

/** A longer wait between samples is a stall, and the user saw no ring during it. */
const LONGEST_FRAME_MS = 250
/** In screen fractions at the default speed: 1.2°, six times the sway of a still head. */
const DELIBERATE_MOVE = 0.04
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
    trail: [],
  }
}

export function stepPointer(
  before: PointerState,
  sample: PointerSample,
  scene: Scene,
  settings: PointerSettings
): Step<PointerState> {
  const { at, point, live } = sample
  // A face that comes back has not chosen the place where its pointer lands.
  if (sample.faceLost || sample.centring) return { state: mutePointer(before, at) }
  const sampled = { ...before, sampledAt: at }
  const state = point ? follow(noteRest(sampled, point, scene, settings), at, point) : sampled
  if (settings.selectGesture !== 'dwell') return selectByGesture(state, sample)
  const frameMs = at - before.sampledAt
  const counts = live && frameMs <= LONGEST_FRAME_MS && state.current?.id === before.current?.id
  return dwell(state, sample, counts ? frameMs : 0, settings)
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
export function overshootOf({ x, y }: Point) {
  return Math.max(0, -x, x - 1, -y, y - 1)
}

function noteRest(state: PointerState, point: Point, scene: Scene, settings: PointerSettings) {
  if (scene !== state.scene) return { ...state, scene, restingAt: point }
  const enough = DELIBERATE_MOVE * Math.sqrt(settings.pointerGain)
  const moved = state.restingAt && distance(state.restingAt, point) > enough
  return moved ? { ...state, visited: scene, restingAt: null } : state
}

function follow(state: PointerState, at: number, point: Point): PointerState {
  const { scene } = state
  const hit = targetAt(
    scene,
    // By the forecast as it was at the last move, so that no border passes under a resting pointer.
    leanToLikely(state.visited, toPixels(point, scene)),
    state.current && scene.byId.get(state.current.id)
  )
  const current = overshootOf(point) <= OVERSHOOT || hit?.catchesStrayPointer ? hit : undefined
  if (current === state.current) return state
  const next = { ...state, current, trail: extendTrail(state.trail, at, current) }
  return current?.id === state.current?.id ? next : { ...next, dweltMs: 0, spent: false }
}

function dwell(
  state: PointerState,
  { at, live, point }: PointerSample,
  frameMs: number,
  settings: PointerSettings
): Step<PointerState> {
  const { current } = state
  const locked = at < state.lockedUntil
  const mayRepeat = !locked && (current?.repeats || (current?.isKey && settings.repeatEveryKey))
  if (!current || !holdsUnchanged(state.visited, current) || (state.spent && !mayRepeat)) {
    return { state: { ...state, dweltMs: 0 } }
  }
  const pace = point ? paceOf(state, current, point, settings) : 1
  const next = { ...state, dweltMs: state.dweltMs + Math.max(0, frameMs) * pace }
  const done = live && !locked && dwellProgress(next, settings) === 1
  return done ? select(next, current, at) : { state: next }
}

/** How many times faster than usual the ring fills. A stare, which is no choice, never hurries it. */
function paceOf(state: PointerState, target: SceneTarget, point: Point, settings: PointerSettings) {
  const { scene, visited, spent } = state
  if (!settings.fasterTyping || spent || visited.forecast !== scene.forecast) return 1
  return settings.dwellMs / weighedDwellMs(scene, target, toPixels(point, scene), settings)
}

function selectByGesture(state: PointerState, { at, gesture }: PointerSample): Step<PointerState> {
  const target = gesture && at >= state.lockedUntil && valueAt(state.trail, gesture.beganAt)
  return target && holdsUnchanged(state.scene, target) ? select(state, target, at) : { state }
}

function select(state: PointerState, { id }: SceneTarget, at: number): Step<PointerState> {
  return {
    state: { ...state, dweltMs: 0, spent: true, lockedUntil: at + LOCKOUT_MS },
    selected: id,
  }
}
