import type { Controls } from './control'
import { COVER, type Entity, supports, toPercent } from './entity'

export const BLIND_CONTROLS: Controls = {
  open: {
    offered: (blind) => travels(blind) || supports(blind, COVER.openTilt | COVER.closeTilt),
    read: isOpen,
    call: (open, blind) => [`${open ? 'open' : 'close'}_cover${travels(blind) ? '' : '_tilt'}`],
    shows: (open, now, before) => isHeadingFor(open ? 100 : 0, now, before),
  },
  position: {
    offered: (blind) => supports(blind, COVER.position),
    read: ({ attributes }) => toPercent(attributes.current_position),
    call: (position) => ['set_cover_position', { position }],
    shows: isHeadingFor,
  },
}

/** A blind that does not travel can only turn its slats. */
function travels(blind: Entity) {
  return supports(blind, COVER.open | COVER.close)
}

function isOpen({ state }: Entity) {
  if (state === 'open' || state === 'opening') return true
  return state === 'closed' || state === 'closing' ? false : undefined
}

/** A blind takes longer to arrive than a command may, so setting off counts. */
function isHeadingFor(target: number, now: Entity, before: Entity) {
  const { assumed_state, current_position: at } = now.attributes
  // A one-way radio reports nothing, so the call's answer is all that there is.
  if (assumed_state) return true
  if (at === undefined) return isOpen(now) === target > 0
  const gap = Math.abs(target - at)
  const isNearer = gap < Math.abs(target - (before.attributes.current_position ?? at))
  return gap <= 2 || isNearer || now.state === (target > at ? 'opening' : 'closing')
}
