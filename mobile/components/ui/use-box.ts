import { useLayoutEffect, useRef, useState } from 'react'
import type { View } from 'react-native'
import type { Size } from '@/lib/access/scene'

/** A view's size, known before its first paint. Spread the second value onto the view. */
export function useBox() {
  const ref = useRef<View>(null)
  const [box, setBox] = useState<Size | null>(null)

  function onLayout() {
    // A screen out of focus has no size, and keeps its last one.
    if (!ref.current?.offsetWidth) return
    // The size as laid out. Between the zones for the eyes, a screen is drawn smaller than that.
    const { offsetWidth: width, offsetHeight: height } = ref.current
    if (width !== box?.width || height !== box.height) setBox({ width, height })
  }

  // eslint-disable-next-line react-hooks/exhaustive-deps -- later changes come through onLayout
  useLayoutEffect(onLayout, [])
  return [box, { ref, onLayout }] as const
}
