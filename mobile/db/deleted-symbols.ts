import type { Tile } from '@/lib/symbols/tile'
import { allTiles, pagesBehind, type Vocabulary } from '@/lib/symbols/vocabulary'
import type { Db } from './database'
import { type DeletedRows, deletedRows } from './deleted-rows'
import { eraseDeletedPages, listPages, writePages } from './symbol-pages'
import { eraseDeletedTiles, listTiles, writeTiles } from './symbol-tiles'

/** A starter tile or page has no row until it changes, so a deletion writes the whole row. */
export function deletedSymbols(current: () => Vocabulary) {
  const deletedTiles: DeletedRows = {
    listDeleted: deletedRows('symbol_tiles', 'label').listDeleted,
    eraseDeleted: eraseDeletedTiles,
    markDeleted: (tx, id, deletedAt) =>
      writeTiles(
        tx,
        allTiles(current()).flatMap((tile) => (tile.id === id ? { ...tile, deletedAt } : []))
      ),
    undelete: (tx, id) =>
      rewriteAsNewest(tx, (tile) => (tile.id === id ? { ...tile, deletedAt: null } : [])),
  }

  const deletedPages: DeletedRows = {
    listDeleted: async (db) =>
      (await listPages(db)).flatMap(({ id, name, deletedAt, deletedWith }) =>
        deletedAt === null || deletedWith ? [] : { id, label: name, deletedAt }
      ),
    eraseDeleted: eraseDeletedPages,
    markDeleted(tx, id, deletedAt) {
      const grids = [id, ...pagesBehind(current(), id)].flatMap(
        (each) => current().grids.get(each) ?? []
      )
      return writePages(
        tx,
        grids.map(({ page }) => ({ ...page, deletedAt, deletedWith: page.id === id ? null : id }))
      )
    },
    async undelete(tx, id) {
      const pages = (await listPages(tx)).filter((page) => [page.id, page.deletedWith].includes(id))
      await writePages(
        tx,
        pages.map((page) => ({ ...page, deletedAt: null, deletedWith: null }))
      )
      await rewriteAsNewest(tx, (tile) => (tile.opensPageId === id ? tile : []))
    },
  }

  return { deletedTiles, deletedPages }
}

/** The newest row gives way when two claim a cell, so what returns never pushes a tile aside. */
async function rewriteAsNewest(tx: Db, pick: (tile: Tile) => Tile | []) {
  await writeTiles(tx, (await listTiles(tx)).flatMap(pick))
}
