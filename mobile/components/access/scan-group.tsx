import { createContext, type ReactNode, useContext, useId, useLayoutEffect, useMemo } from 'react'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { SCAN_ORDER, type ScanGroup as Group } from '@/lib/access/scene'
import { accessStore } from '@/lib/stores/access'
import { useApp } from '@/lib/use-app'

export const ScanGroupContext = createContext<Group>({ id: 'content', order: SCAN_ORDER.content })

/** Null where targets are mounted but out of sight. */
export const LayerContext = createContext<string | null>(SCREEN_LAYER)

/** It stays the same when they go out of sight, so that a change of tab renders no target again. */
export const ReachContext = createContext({ layer: SCREEN_LAYER, within: [] as string[] })

/** True around controls that all send a request or a command. */
export const SendsContext = createContext(false)

type ScanGroupProps = Omit<Group, 'id' | 'order'> & {
  order?: keyof typeof SCAN_ORDER
  children: ReactNode
}

/** Keeps its targets' scan rows apart from those of targets beside them. */
export function ScanGroup({ order = 'content', oneRow, oneByOne, name, children }: ScanGroupProps) {
  const id = useId()
  const group = useMemo(
    () => ({ id, order: SCAN_ORDER[order], oneRow, oneByOne, name }),
    [id, order, oneRow, oneByOne, name]
  )
  return <ScanGroupContext value={group}>{children}</ScanGroupContext>
}

export function Layer({ name, children }: { name: string; children: ReactNode }) {
  const reach = useMemo(() => ({ layer: name, within: [] }), [name])
  return (
    <ReachContext value={reach}>
      <LayerContext value={name}>{children}</LayerContext>
    </ReachContext>
  )
}

export function InReach({ when, children }: { when: boolean; children: ReactNode }) {
  const { registry } = accessStore(useApp()).getState()
  const id = useId()
  const layer = useContext(LayerContext)
  const outer = useContext(ReachContext)
  const reach = useMemo(() => ({ ...outer, within: [...outer.within, id] }), [outer, id])
  useLayoutEffect(() => (when ? undefined : registry.hide(id)), [registry, id, when])
  return (
    <ReachContext value={reach}>
      <LayerContext value={when ? layer : null}>{children}</LayerContext>
    </ReachContext>
  )
}
