import { createContext, type ReactNode, useContext, useId, useMemo } from 'react'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { SCAN_ORDER, type Zone as ZoneShape } from '@/lib/access/scene'

export const ZoneContext = createContext<ZoneShape>({ id: 'content', order: SCAN_ORDER.content })

/** Null where targets are mounted but out of sight. */
export const LayerContext = createContext<string | null>(SCREEN_LAYER)

type ZoneProps = {
  order?: keyof typeof SCAN_ORDER
  /** Scanned as one row, however its targets wrap. */
  grouped?: boolean
  children: ReactNode
}

/** Keeps its targets' scan rows apart from those of targets beside them. */
export function Zone({ order = 'content', grouped, children }: ZoneProps) {
  const id = useId()
  const zone = useMemo(() => ({ id, order: SCAN_ORDER[order], grouped }), [id, order, grouped])
  return <ZoneContext value={zone}>{children}</ZoneContext>
}

export function InReach({ when, children }: { when: boolean; children: ReactNode }) {
  const layer = useContext(LayerContext)
  return <LayerContext value={when ? layer : null}>{children}</LayerContext>
}
