import type { Point } from './pointer-sample'

export const FRAME_MS = 1000 / 60
export const RADIANS = Math.PI / 180
export const ORIGIN: Point = { x: 0, y: 0 }

export const add = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y })
export const subtract = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y })
export const scale = ({ x, y }: Point, by: number): Point => ({ x: x * by, y: y * by })
export const length = ({ x, y }: Point) => Math.sqrt(x * x + y * y)
export const distance = (a: Point, b: Point) => length(subtract(a, b))
export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value))

export function towards(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }
}

export function rotate({ x, y }: Point, degrees: number): Point {
  const cos = Math.cos(degrees * RADIANS)
  const sin = Math.sin(degrees * RADIANS)
  return { x: x * cos - y * sin, y: x * sin + y * cos }
}

/** How much of the way a low-pass filter with this time constant goes in this time. */
export function followShare(elapsedMs: number, timeConstantMs: number) {
  return 1 - Math.exp(-elapsedMs / timeConstantMs)
}

export function median(values: number[]) {
  const sorted = [...values].sort((a, b) => a - b)
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2
}

export function medianPoint(points: Point[]): Point {
  return { x: median(points.map(({ x }) => x)), y: median(points.map(({ y }) => y)) }
}

/** Adds an entry to a list in time order, and drops what is more than `spanMs` older. */
export function keepRecent<Entry extends { at: number }>(
  entries: Entry[],
  entry: Entry,
  spanMs: number
) {
  entries.push(entry)
  while (entries[0].at < entry.at - spanMs) entries.shift()
}
