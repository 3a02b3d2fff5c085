import { useLayoutEffect, useReducer, useRef } from 'react'
import type { View } from 'react-native'
import { shallow } from 'zustand/vanilla/shallow'
import type { Size } from '@/lib/access/scene'

/** A view's size, known before its first paint. Spread the second value onto the view. */
export function useBox() {
  return useFit((box) => box)
}

/** The same for what is worked out from the size. A size that changes none of it renders nothing again. */
export function useFit<Fit>(fitIn: (box: Size | null) => Fit) {
  const ref = useRef<View>(null)
  const box = useRef<Size>(null)
  const [, renderAgain] = useReducer((renders) => renders + 1, 0)
  // eslint-disable-next-line react-hooks/refs -- onLayout renders again whenever this would change
  const fit = fitIn(box.current)
  // A layout event can reach the handler of an earlier render, whose text has since changed.
  const drawn = useRef({ fit, fitIn })
  useLayoutEffect(() => {
    drawn.current = { fit, fitIn }
  })

  function onLayout() {
    // The size as laid out. Between the zones for the eyes, a screen is drawn smaller than that.
    const { offsetWidth: width = 0, offsetHeight: height = 0 } = ref.current ?? {}
    // A screen out of focus has no size, and keeps its last one.
    if (!width || (width === box.current?.width && height === box.current.height)) return
    box.current = { width, height }
    if (!shallow(drawn.current.fitIn(box.current), drawn.current.fit)) renderAgain()
  }

  // Later changes come through onLayout.
  useLayoutEffect(onLayout, [])
  return [fit, { ref, onLayout }] as const
}
