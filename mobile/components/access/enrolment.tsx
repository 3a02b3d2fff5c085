import { type RefObject, useContext, useEffectEvent, useLayoutEffect } from 'react'
import type { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import type { SelectedVia } from '@/lib/access/registry'
import type { TargetTraits } from '@/lib/access/scene'
import { accessStore } from '@/lib/stores/access'
import { useApp } from '@/lib/use-app'
import { rectOf } from './rect-of'
import { LayerContext, ZoneContext } from './zone'

type EnrolmentProps = {
  id: string
  view: RefObject<View | null>
  traits: TargetTraits
  onSelect(via: SelectedVia): void
  onHold?(held: boolean): void
}

/** A target's place in the registry. Apart, so that a change of tab renders no control again. */
export function Enrolment({ id, view, onSelect, onHold, ...props }: EnrolmentProps) {
  const { registry } = accessStore(useApp()).getState()
  const zone = useContext(ZoneContext)
  const layer = useContext(LayerContext)
  const traits = useShallow((newest: TargetTraits) => newest)(props.traits)
  const select = useEffectEvent(onSelect)
  const hold = useEffectEvent((held: boolean) => onHold?.(held))

  useLayoutEffect(() => {
    if (layer === null) return
    const measure = () => rectOf(view.current)
    return registry.enrol(id, { traits, zone, layer, measure, select, hold })
  }, [registry, id, view, traits, zone, layer])
  return null
}
