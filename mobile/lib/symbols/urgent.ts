import { starterId } from './starter/ids'
import type { Tile } from './tile'

/** They are red because they deny. Alone they call for nothing. */
const ONLY_DENY = new Set(['start:not', "little:don't", 'little:nothing'].map(starterId))

/** Such a tile is always said aloud, and shows at every stage. */
export function isUrgent({ id, wordClass, spokenText }: Tile) {
  return wordClass === 'urgent' && spokenText !== '' && !ONLY_DENY.has(id)
}
