import type { Picture } from '@/lib/symbols/picture'
import type { Tile, WordClass } from '@/lib/symbols/tile'
import { type Db, writeRows } from './database'

type Row = {
  id: string
  page_id: string
  position: number
  label: string
  spoken_text: string
  picture: Picture | null
  word_class: WordClass
  opens_page_id: string | null
  hidden: number
  follows_language: number
  deleted: number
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
    hidden: row.hidden === 1,
    followsLanguage: row.follows_language === 1,
    deleted: row.deleted === 1,
  }))
}

/** One that is already stored under its id is overwritten. */
export function writeTiles(db: Db, tiles: Tile[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT OR REPLACE INTO symbol_tiles (id, page_id, position, label, spoken_text, picture,
         word_class, opens_page_id, hidden, follows_language, deleted)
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
      Number(tile.hidden),
      Number(tile.followsLanguage),
      Number(tile.deleted),
    ])
  )
}

export function eraseTiles(db: Db, ids: string[]) {
  return writeRows(
    db,
    (values) => `DELETE FROM symbol_tiles WHERE id IN (VALUES ${values})`,
    ids.map((id) => [id])
  )
}
