import { type Language, LANGUAGES } from '@/lib/profile'
import { emojiPicture, type Picture } from '../picture'
import type { PictureWords } from '../picture-pack'
import type { Page, PageSet, Tile, WordClass } from '../tile'
import { PAGE_SHAPE, starterId } from './ids'
import { START, TOPICS, TOPICS_HEADING } from './topics'

const SAID_BUT_NOT_SHOWN = /^\((.+)\)( ?)(.+)/

export function starterSet(language: Language): PageSet {
  const column = LANGUAGES.indexOf(language)
  const topics = Object.entries(TOPICS)
  const links = topics.map(([key, [, heading]], index) => ({
    ...readTile(starterId('topics'), heading, index, column),
    spokenText: '',
    opensPageId: starterId(key),
  }))
  return {
    pages: [
      readPage('start', START[1], column),
      readPage('topics', TOPICS_HEADING, column),
      ...topics.map(([key, [, heading]]) => readPage(key, heading, column)),
    ],
    tiles: readTable('start', START[0], column).concat(
      links,
      ...topics.map(([key, [table]]) => readTable(key, table, column))
    ),
  }
}

/** Our drawings have no words but these, and "Mum" finds a picture that is named "woman". */
export function starterPictureWords(language: Language): PictureWords[] {
  return starterSet(language).tiles.flatMap(({ picture, label }) =>
    picture ? { picture, name: label, keywords: [] } : []
  )
}

export function readPage(key: string, heading: string, column: number): Page {
  const id = starterId(key)
  return {
    id,
    name: readTile(id, heading, 0, column).label,
    ...PAGE_SHAPE,
    opensFirst: false,
    followsLanguage: true,
    updatedAt: 0,
    deletedAt: null,
    deletedWith: null,
  }
}

function readTable(key: string, table: string, column: number) {
  const pageId = starterId(key)
  const lines = table.split('\n').filter(Boolean)
  return lines.map((line, index) => readTile(pageId, line, index, column))
}

/**
 * A line of a table is `picture | class | en | es | fr | de`, with `-` for no picture. Lines fill
 * the page down each column, so the first ones are on the first screen at every grid size. The
 * English label is the tile's identity: add lines at the end, and neither reword nor reorder those
 * that users have learned.
 */
export function readTile(pageId: string, line: string, index: number, column: number): Tile {
  const fields = line.split(' | ', 3 + column)
  const english = readEntry(fields[2])
  const { label, spokenText } = column === 0 ? english : readEntry(fields[2 + column])
  const { rows, columns } = PAGE_SHAPE
  const inSheet = index % (rows * columns)
  return {
    id: `${pageId}:${english.label}`,
    pageId,
    position: index - inSheet + (inSheet % rows) * columns + Math.floor(inSheet / rows),
    label,
    spokenText,
    picture: readPicture(fields[0]),
    wordClass: fields[1] as WordClass,
    opensPageId: null,
    action: null,
    hidden: false,
    followsLanguage: true,
    updatedAt: 0,
    deletedAt: null,
  }
}

/** An entry is a label, `label = spoken text`, or `(du) beurre` for `beurre = du beurre`. */
function readEntry(entry: string) {
  if (entry[0] === '(') {
    const [, lead, space, label] = SAID_BUT_NOT_SHOWN.exec(entry)!
    return { label, spokenText: lead + space + label }
  }
  const sign = entry.indexOf(' = ')
  if (sign < 0) return { label: entry, spokenText: entry }
  return { label: entry.slice(0, sign), spokenText: entry.slice(sign + 3) }
}

function readPicture(entry: string): Picture | null {
  if (entry === '-') return null
  return /^[a-z]/.test(entry) ? `drawing:${entry}` : emojiPicture(entry)
}
