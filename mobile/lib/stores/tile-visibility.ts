import { defineStore } from '@/lib/runtime/app'
import type { Library } from '@/lib/symbols/library'
import { atStage } from '@/lib/symbols/stages'
import type { Page, Tile } from '@/lib/symbols/tile'
import { editHistoryStore } from './edit-history'
import { profileStore } from './profile'
import { symbolStore } from './symbols'

/** Each gives false when nothing was stored, and the user has then been told why. */
type TileVisibilityState = {
  /** Toggling again undoes it. An Undo notice would pull the scan away after every tile. */
  toggle(tile: Tile): Promise<boolean>
  showAll(page: Page): Promise<boolean>
  hideAll(page: Page): Promise<boolean>
}

export const tileVisibilityStore = defineStore<TileVisibilityState>((app) => () => {
  const { edit } = symbolStore(app).getState()
  const { perform } = editHistoryStore(app).getState()

  /** A page's tiles as the communicator has them, with those of later stages hidden. */
  function tilesOn({ vocabulary }: Library, pageId: string) {
    const { grids } = atStage(vocabulary, profileStore(app).getState().profile.wordStage)
    return [...(grids.get(pageId)?.cells.values() ?? [])]
  }

  /** Only a changed tile shows before its stage, so one that waits is first stored as hidden. */
  function takeOutOfStages(pageId: string, isWanted: (tile: Tile) => boolean) {
    void edit((library) => ({
      tiles: tilesOn(library, pageId).filter(
        (tile) => isWanted(tile) && tile.hidden && !library.tile(tile.id)?.hidden
      ),
    }))
  }

  function flip(library: Library, pageId: string, isWanted: (tile: Tile) => boolean) {
    const tiles = tilesOn(library, pageId).filter(isWanted)
    return { tiles: tiles.map((tile) => ({ ...tile, hidden: !tile.hidden })) }
  }

  return {
    async toggle({ id, pageId }) {
      const isIt = (tile: Tile) => tile.id === id
      takeOutOfStages(pageId, isIt)
      return (await edit((library) => flip(library, pageId, isIt))) !== null
    },
    showAll({ id, name }) {
      takeOutOfStages(id, () => true)
      return perform('shown', name, (library) => flip(library, id, (tile) => tile.hidden))
    },
    hideAll: ({ id, name }) =>
      perform('hidden', name, (library) => flip(library, id, (tile) => !tile.hidden)),
  }
})
