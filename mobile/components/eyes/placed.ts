import type { Rect } from '@/lib/access/geometry'

export function placed({ x, y, width, height }: Rect) {
  return { position: 'absolute', left: x, top: y, width, height } as const
}
