import type { Point } from '@/lib/utils/point'
import { distanceTo, grown, nearest } from './geometry'
import type { Scene, SceneTarget } from './scene'

const WIDEST_GAP = 12

/** The target at a point in pixels. `current` keeps it until the point is well outside. */
export function targetAt(scene: Scene, point: Point, current?: SceneTarget) {
  const over = scene.targets.find(({ floating, rect }) => floating && distanceTo(rect, point) === 0)
  if (over) return over
  if (current && distanceTo(exitBorder(scene, current), point) === 0) return current
  if (scene.covers.some((cover) => distanceTo(cover, point) === 0)) return undefined
  const target = nearest(scene.targets, ({ rect }) => distanceTo(rect, point))
  return target && distanceTo(target.rect, point) <= WIDEST_GAP / 2 ? target : undefined
}

// A head's sway is an angle, so it covers the same share of any screen.
const SWAY_SHARE = 0.015

function exitBorder(scene: Scene, { rect }: SceneTarget) {
  const margin = (screen: number, side: number) =>
    Math.max(9, Math.min(screen * SWAY_SHARE, side / 4))
  return grown(rect, margin(scene.width, rect.width), margin(scene.height, rect.height))
}
