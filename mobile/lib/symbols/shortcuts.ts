import { SHORTCUT_PAGE_IDS, START_PAGE_ID, TOPICS_PAGE_ID } from './starter/ids'
import type { Tile } from './tile'
import type { Vocabulary } from './vocabulary'

/**
 * The tiles of the Topics page that a tablet keeps in view, so that the commonest words are two
 * selections away. One that is hidden or gone is null, and keeps its room.
 */
export function shortcutTiles({ grids, startId }: Vocabulary): (Tile | null)[] {
  const links = [...grids.get(TOPICS_PAGE_ID)!.cells.values()].filter((tile) => !tile.hidden)
  const tiles = SHORTCUT_PAGE_IDS.map((id) => links.find((tile) => tile.opensPageId === id) ?? null)
  return startId === START_PAGE_ID && tiles.some(Boolean) ? tiles : []
}
