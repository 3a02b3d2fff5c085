import { useLayoutEffect, useRef, useState } from 'react'
import type { View } from 'react-native'
import { rectOf } from '@/components/access/rect-of'
import type { Size } from '@/lib/access/scene'

/** A view's size, known before its first paint. Spread the second value onto the view. */
export function useBox() {
  const ref = useRef<View>(null)
  const [box, setBox] = useState<Size | null>(null)

  function onLayout() {
    const rect = rectOf(ref.current)
    // A screen out of focus has no size, and keeps its last one.
    if (!rect || rect.width === 0) return
    const [width, height] = [Math.round(rect.width), Math.round(rect.height)]
    if (width !== box?.width || height !== box.height) setBox({ width, height })
  }

  // eslint-disable-next-line react-hooks/exhaustive-deps -- later changes come through onLayout
  useLayoutEffect(onLayout, [])
  return [box, { ref, onLayout }] as const
}
