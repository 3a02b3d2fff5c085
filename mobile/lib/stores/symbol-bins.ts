import type { Db } from '@/db/database'
import { deletedRows } from '@/db/deleted-rows'
import { eraseDeletedPages, listPages, writePages } from '@/db/symbol-pages'
import { eraseDeletedTiles, listTiles, writeTiles } from '@/db/symbol-tiles'
import type { Tile } from '@/lib/symbols/tile'
import { allTiles, pagesBehind, type Vocabulary } from '@/lib/symbols/vocabulary'
import type { Bin } from './recently-deleted'

/** A starter tile or page has no row until it changes, so a deletion writes the whole row. */
export function createSymbolBins(current: () => Vocabulary, changed: () => Promise<void>) {
  const tileBin: Bin = {
    kind: 'tile',
    changed,
    listDeleted: deletedRows('symbol_tiles', 'label').listDeleted,
    eraseDeleted: eraseDeletedTiles,
    markDeleted: (tx, id, deletedAt) =>
      writeTiles(
        tx,
        allTiles(current()).flatMap((tile) => (tile.id === id ? { ...tile, deletedAt } : []))
      ),
    bringBack: (tx, id) =>
      rewriteAsNewest(tx, (tile) => (tile.id === id ? { ...tile, deletedAt: null } : [])),
  }

  const pageBin: Bin = {
    kind: 'page',
    changed,
    listDeleted: async (db) =>
      (await listPages(db)).flatMap(({ id, name, deletedAt, deletedWith }) =>
        deletedAt === null || deletedWith ? [] : { id, label: name, deletedAt }
      ),
    eraseDeleted: eraseDeletedPages,
    markDeleted(tx, id, deletedAt) {
      const boards = [id, ...pagesBehind(current(), id)].flatMap(
        (each) => current().boards.get(each) ?? []
      )
      return writePages(
        tx,
        boards.map(({ page }) => ({ ...page, deletedAt, deletedWith: page.id === id ? null : id }))
      )
    },
    async bringBack(tx, id) {
      const pages = (await listPages(tx)).filter((page) => [page.id, page.deletedWith].includes(id))
      await writePages(
        tx,
        pages.map((page) => ({ ...page, deletedAt: null, deletedWith: null }))
      )
      await rewriteAsNewest(tx, (tile) => (tile.opensPageId === id ? tile : []))
    },
  }

  return { tileBin, pageBin }
}

/** The newest row gives way when two claim a cell, so what returns never pushes a tile aside. */
async function rewriteAsNewest(tx: Db, pick: (tile: Tile) => Tile | []) {
  await writeTiles(tx, (await listTiles(tx)).flatMap(pick))
}
