import { type ReactNode, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { accessStore } from '@/lib/stores/access'
import { useActions } from '@/lib/use-app'

/** Reports the system's pointer. React Native's own pointer events are switched off on phones. */
export function HoverArea({ children }: { children: ReactNode }) {
  const { send } = useActions(accessStore)
  const hover = useMemo(
    () =>
      Gesture.Hover()
        .runOnJS(true)
        .cancelsTouchesInView(false)
        .onUpdate(({ x, y }) => send({ type: 'hover', point: { x, y } }))
        .onFinalize(() => send({ type: 'hover', point: null })),
    [send]
  )

  return (
    <GestureHandlerRootView aria-hidden style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={hover}>
        <View collapsable={false} className="flex-1">
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}
