import { type RefObject, useContext, useEffectEvent, useLayoutEffect } from 'react'
import type { View } from 'react-native'
import type { Touch } from '@/lib/access/finger'
import type { SelectedVia } from '@/lib/access/registry'
import type { TargetTraits } from '@/lib/access/scene'
import { accessStore } from '@/lib/stores/access'
import { useApp } from '@/lib/use-app'
import { rectOf } from './rect-of'
import { ReachContext, ScanGroupContext, SendsContext } from './scan-group'

type RegistrationProps = {
  id: string
  view: RefObject<View | null>
  /** Each new object is registered anew. */
  traits: TargetTraits
  onSelect(via: SelectedVia, touch?: Touch): void
  onHold?(held: boolean): void
}

/** A target's place in the registry. */
export function Registration({ id, view, onSelect, onHold, traits }: RegistrationProps) {
  const { registry } = accessStore(useApp()).getState()
  const group = useContext(ScanGroupContext)
  const reach = useContext(ReachContext)
  const sends = useContext(SendsContext) || traits.sends
  const select = useEffectEvent(onSelect)
  const hold = useEffectEvent((held: boolean) => onHold?.(held))

  useLayoutEffect(() => {
    const measure = () => rectOf(view.current)
    return registry.register(id, {
      traits: { ...traits, sends },
      group,
      ...reach,
      measure,
      select,
      hold,
    })
  }, [registry, id, view, traits, sends, group, reach])
  return null
}
