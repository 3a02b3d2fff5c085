import { useId, useRef } from 'react'
import { View, type ViewProps } from 'react-native'
import { accessStore } from '@/lib/stores/access'
import { useApp } from '@/lib/use-app'
import type { Point } from '@/lib/utils/point'
import { Registration } from './registration'
import { useFinger } from './use-finger'

const TRAITS = { label: '', touchArea: true }

/**
 * Tells where it is tapped, after the same filters as a target. It is a shortcut for a finger, so
 * the same thing needs targets of its own.
 */
export function TouchArea({
  onTap,
  children,
  ...props
}: ViewProps & { onTap?(point: Point): void }) {
  const access = accessStore(useApp())
  const id = useId()
  const view = useRef<View>(null)
  const finger = useFinger(view, {
    onTap: (touch) => onTap && access.getState().select(id, 'touch', touch),
  })

  return (
    <View ref={view} {...props} {...finger}>
      {children}
      {onTap && (
        <Registration
          id={id}
          view={view}
          traits={TRAITS}
          onSelect={(_, touch) => touch?.point && onTap(touch.point)}
        />
      )}
    </View>
  )
}
