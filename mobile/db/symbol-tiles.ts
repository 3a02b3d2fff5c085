import type { Picture } from '@/lib/symbols/picture'
import type { Tile, TileAction, WordClass } from '@/lib/symbols/tile'
import { type Db, writeRows } from './database'
import { deletedRows } from './deleted-rows'

type Row = {
  id: string
  page_id: string
  position: number
  label: string
  spoken_text: string
  picture: Picture | null
  word_class: WordClass
  opens_page_id: string | null
  action: TileAction | null
  hidden: number
  follows_language: number
  updated_at: number
  deleted_at: number | null
}

/** The user's own tiles and the starter tiles that they changed, in the order last written. */
export async function listTiles(db: Db): Promise<Tile[]> {
  const rows = await db.getAllAsync<Row>('SELECT * FROM symbol_tiles ORDER BY rowid', [])
  return rows.map((row) => ({
    id: row.id,
    pageId: row.page_id,
    position: row.position,
    label: row.label,
    spokenText: row.spoken_text,
    picture: row.picture,
    wordClass: row.word_class,
    opensPageId: row.opens_page_id,
    action: row.action,
    hidden: row.hidden === 1,
    followsLanguage: row.follows_language === 1,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
  }))
}

/** One that is already stored under its id is overwritten. */
export function writeTiles(db: Db, tiles: Tile[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT OR REPLACE INTO symbol_tiles (id, page_id, position, label, spoken_text, picture,
         word_class, opens_page_id, action, hidden, follows_language, updated_at, deleted_at)
       VALUES ${values}`,
    tiles.map((tile) => [
      tile.id,
      tile.pageId,
      tile.position,
      tile.label,
      tile.spokenText,
      tile.picture,
      tile.wordClass,
      tile.opensPageId,
      tile.action,
      Number(tile.hidden),
      Number(tile.followsLanguage),
      tile.updatedAt,
      tile.deletedAt,
    ])
  )
}

export const listDeletedTiles = deletedRows('symbol_tiles', 'label').listDeleted

export async function deleteAllTiles(db: Db) {
  await db.runAsync('DELETE FROM symbol_tiles', [])
}
