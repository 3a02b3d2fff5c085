import { RANGES } from '@/lib/profile'
import { isBeginnerPage } from './first-words'
import { photoPathOf } from './picture'
import { isStarter, START_PAGE_ID, starterId, TOPICS_PAGE_ID } from './starter/ids'
import type { Page, Tile } from './tile'
import { isUrgent } from './urgent'
import { allTiles, type PageGrid, type Vocabulary } from './vocabulary'

export const LAST_STAGE = RANGES.wordStage.max

/** How many of a page's tiles each stage shows, counted down each column in turn. */
const REVEALED = [
  { core: 0, topics: 0, other: 0 },
  { core: 16, topics: 8, other: 8 },
  { core: 48, topics: 16, other: 16 },
  { core: Infinity, topics: Infinity, other: 24 },
]
const FROM_THE_FIRST = new Set(
  ['yes', 'no', 'more', 'stop', 'want', 'help', 'toilet'].map((word) => starterId(`start:${word}`))
)

const staged = new WeakMap<Vocabulary, Vocabulary[]>()

/**
 * The vocabulary with the words of later stages hidden. Nothing is stored, so no tile moves and
 * what a supporter hid stays hidden. Urgent tiles, and any that were added or changed, always show.
 */
export function atStage(vocabulary: Vocabulary, stage: number): Vocabulary {
  const limits = REVEALED.at(Math.round(stage) - 1)
  if (!limits) return vocabulary
  const known = staged.get(vocabulary) ?? []
  staged.set(vocabulary, known)
  return (known[stage] ??= conceal(vocabulary, limits))
}

export function countWordsAt(vocabulary: Vocabulary, stage: number) {
  return allTiles(atStage(vocabulary, stage)).filter(
    ({ spokenText, hidden, pageId }) => spokenText && !hidden && !isBeginnerPage(pageId)
  ).length
}

function conceal(vocabulary: Vocabulary, limits: (typeof REVEALED)[number]): Vocabulary {
  const { grids, startId } = vocabulary
  const limitOn = ({ id }: Page) =>
    ({ [START_PAGE_ID]: limits.core, [TOPICS_PAGE_ID]: limits.topics })[id] ?? limits.other

  const tiles = allTiles(vocabulary).filter((tile) => !tile.hidden)
  const shown = new Set(tiles.filter(showsAtEveryStage))
  const open = new Set([
    startId,
    TOPICS_PAGE_ID,
    ...[...shown].flatMap((tile) => tile.opensPageId ?? []),
  ])
  for (const id of open) {
    const grid = grids.get(id)
    for (const tile of grid?.cells.values() ?? []) {
      if (tile.hidden || orderOn(grid!.page, tile) >= limitOn(grid!.page)) continue
      if (tile.opensPageId) open.add(tile.opensPageId)
      if (tile.spokenText) shown.add(tile)
    }
  }

  // A tile that only opens a page shows once there is something to see there.
  const links = tiles.filter((tile) => tile.opensPageId)
  const filled = new Set([...shown].map(({ pageId }) => pageId))
  for (const id of filled) {
    for (const link of links.filter(({ opensPageId }) => opensPageId === id)) {
      shown.add(link)
      filled.add(link.pageId)
    }
  }

  const masked = ({ page, cells }: PageGrid): PageGrid => ({
    page,
    cells: new Map(
      [...cells].map(([at, tile]) => [at, shown.has(tile) ? tile : { ...tile, hidden: true }])
    ),
  })
  return { ...vocabulary, grids: new Map([...grids].map(([id, grid]) => [id, masked(grid)])) }
}

function showsAtEveryStage(tile: Tile) {
  // Version 1.0.0 kept no time of change, so its edits show only in the words or the picture.
  const isChanged = tile.updatedAt > 0 || !tile.followsLanguage || !!photoPathOf(tile.picture)
  const isOwn = !isStarter(tile.id) || isChanged
  return isOwn || isUrgent(tile) || FROM_THE_FIRST.has(tile.id) || isBeginnerPage(tile.pageId)
}

function orderOn({ rows, columns }: Page, { position }: Tile) {
  const inSheet = position % (rows * columns)
  return position - inSheet + (inSheet % columns) * rows + Math.floor(inSheet / columns)
}
