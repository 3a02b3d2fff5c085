import type { View } from 'react-native'
import type { Rect } from '@/lib/access/geometry'

export function rectOf(view: View | null): Rect | undefined {
  if (!view) return undefined
  const { x, y, width, height } = view.getBoundingClientRect()
  return { x, y, width, height }
}
