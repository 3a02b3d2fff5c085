import type { Point } from '@/lib/utils/point'

export type Rect = { x: number; y: number; width: number; height: number }

export function centreOf({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 }
}

/** Zero inside the rectangle. */
export function distanceTo({ x, y, width, height }: Rect, point: Point) {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height)
  )
}

export function grown({ x, y, width, height }: Rect, byX: number, byY: number): Rect {
  return { x: x - byX, y: y - byY, width: width + 2 * byX, height: height + 2 * byY }
}

export function overlap(a: Rect, b: Rect) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height
}

export function boundsOf(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x))
  const y = Math.min(...rects.map((rect) => rect.y))
  const right = Math.max(...rects.map((rect) => rect.x + rect.width))
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height))
  return { x, y, width: right - x, height: bottom - y }
}

export function sameRect(a: Rect, b: Rect) {
  const shift = Math.abs(a.x - b.x) + Math.abs(a.y - b.y)
  return shift + Math.abs(a.width - b.width) + Math.abs(a.height - b.height) < 1
}

export function nearest<Item>(items: readonly Item[], distance: (item: Item) => number) {
  let best: Item | undefined
  let least = Infinity
  for (const item of items) {
    const value = distance(item)
    if (value < least) [best, least] = [item, value]
  }
  return best
}
