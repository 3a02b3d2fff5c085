import { useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'
import { accessStore } from '@/lib/stores/access'
import { useAppStore } from '@/lib/use-app'
import { rectOf } from './rect-of'

/** A view that lies over targets. The pointer cannot select what it hides. */
export function Cover(props: ViewProps) {
  const registry = useAppStore(accessStore, (access) => access.registry)
  const view = useRef<View>(null)
  useLayoutEffect(() => registry.cover(() => rectOf(view.current)), [registry])
  return <View ref={view} {...props} />
}
