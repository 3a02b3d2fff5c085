import { median } from './numbers'

export type Point = { x: number; y: number }

export const RADIANS = Math.PI / 180
export const ORIGIN: Point = { x: 0, y: 0 }

export const add = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y })
export const subtract = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y })
export const scale = ({ x, y }: Point, by: number): Point => ({ x: x * by, y: y * by })
export const length = ({ x, y }: Point) => Math.sqrt(x * x + y * y)
export const distance = (a: Point, b: Point) => length(subtract(a, b))

export function towards(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }
}

export function rotate({ x, y }: Point, degrees: number): Point {
  const cos = Math.cos(degrees * RADIANS)
  const sin = Math.sin(degrees * RADIANS)
  return { x: x * cos - y * sin, y: x * sin + y * cos }
}

export function medianPoint(points: Point[]): Point {
  return { x: median(points.map(({ x }) => x)), y: median(points.map(({ y }) => y)) }
}
