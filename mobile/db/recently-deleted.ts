import { STARTER_PREFIX } from '@/lib/symbols/starter/ids'
import type { Db } from './database'

/** The `deleted_at` of a starter tile or page that is gone for good. With no row it would return. */
const ERASED = 0

const DUE = `deleted_at < ?1 AND deleted_at != ${ERASED}`
const DUE_PAGES = `(SELECT id FROM symbol_pages WHERE ${DUE})`
const STARTER = `id LIKE '${STARTER_PREFIX}%'`
const BLANK = `follows_language = 1, updated_at = 0, deleted_at = ${ERASED}`

type Table = {
  name: string
  due: string
  /** The rows that are blanked in place of being deleted. */
  kept?: { where: string; blank: string }
}

/** Every table that Recently deleted draws on. */
const TABLES: Table[] = [
  { name: 'phrases', due: DUE },
  { name: 'quick_phrases', due: DUE },
  { name: 'notes', due: DUE },
  { name: 'vocab_words', due: DUE },
  { name: 'recordings', due: DUE },
  {
    name: 'symbol_tiles',
    due: `${DUE} OR page_id IN ${DUE_PAGES} OR spoken_text = '' AND opens_page_id IN ${DUE_PAGES}`,
    kept: {
      // A starter tile's id begins with its own page's, and that page's row keeps it away.
      where: `${STARTER} AND (deleted_at IS NOT NULL OR instr(id, page_id || ':') != 1
        AND page_id IN (SELECT id FROM symbol_pages WHERE deleted_at IS NOT NULL))`,
      blank: `label = '', spoken_text = '', picture = NULL, opens_page_id = NULL, ${BLANK}`,
    },
  },
  {
    name: 'symbol_pages',
    due: DUE,
    kept: {
      where: `${STARTER} AND deleted_at IS NOT NULL`,
      blank: `name = '', opens_first = 0, deleted_with = NULL, ${BLANK}`,
    },
  },
]

/** Gives the work that erases what was deleted before that time, from any copy of the database. */
export async function findErasable(db: Db, before: number) {
  const found: [Table, string][] = []
  for (const table of TABLES) {
    const { name, due } = table
    const rows = await db.getAllAsync<{ id: string }>(`SELECT id FROM ${name} WHERE ${due}`, [
      before,
    ])
    if (rows.length > 0) found.push([table, JSON.stringify(rows.map(({ id }) => id))])
  }
  if (found.length === 0) return null

  return async (tx: Db) => {
    const listed = 'id IN (SELECT value FROM json_each(?))'
    for (const [{ name, kept }, ids] of found) {
      await tx.runAsync(`DELETE FROM ${name} WHERE ${listed} AND NOT (${kept?.where ?? 0})`, [ids])
      if (kept) await tx.runAsync(`UPDATE ${name} SET ${kept.blank} WHERE ${listed}`, [ids])
    }
  }
}
