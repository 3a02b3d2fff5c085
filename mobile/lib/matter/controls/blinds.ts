import { WindowCovering } from '@matter/types/clusters/window-covering'
import type { Endpoint } from '../endpoint'
import { type Controls, invoke } from './control'

const cluster = WindowCovering

export const BLIND_CONTROLS: Controls = {
  open: {
    offered: ({ covering }) => covering,
    read(blind) {
      const position = positionOf(blind)
      const moving = Boolean(blind.covering?.operationalStatus?.global)
      return { open: position === undefined ? undefined : position > 0, moving }
    },
    requests: (open, endpoint) => [
      invoke({ endpoint, cluster, command: open ? 'upOrOpen' : 'downOrClose' }),
    ],
  },
  position: {
    offered: ({ covering }) => covering?.currentPositionLiftPercent100ths !== undefined,
    read: (blind) => ({ position: positionOf(blind) }),
    requests(position, endpoint) {
      const fields = { liftPercent100thsValue: (100 - position) * 100 }
      return [invoke({ endpoint, cluster, command: 'goToLiftPercentage', fields })]
    },
  },
  key: {
    offered: ({ covering }) => covering,
    read: () => ({ keys: ['stop'] }),
    requests: (_, endpoint) => [invoke({ endpoint, cluster, command: 'stopMotion' })],
  },
}

/** Matter counts how far a blind is closed. */
function positionOf({ covering }: Endpoint) {
  const closed = covering?.currentPositionLiftPercent100ths
  return typeof closed === 'number' ? 100 - Math.round(closed / 100) : undefined
}
