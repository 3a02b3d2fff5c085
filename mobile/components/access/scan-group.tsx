import { createContext, type ReactNode, useContext, useId, useMemo } from 'react'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { SCAN_ORDER, type ScanGroup as Group } from '@/lib/access/scene'

export const ScanGroupContext = createContext<Group>({ id: 'content', order: SCAN_ORDER.content })

/** Null where targets are mounted but out of sight. */
export const LayerContext = createContext<string | null>(SCREEN_LAYER)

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

export function InReach({ when, children }: { when: boolean; children: ReactNode }) {
  const layer = useContext(LayerContext)
  return <LayerContext value={when ? layer : null}>{children}</LayerContext>
}
