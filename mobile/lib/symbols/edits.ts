import type { Picture } from './picture'
import { TOPICS_PAGE_ID } from './starter/ids'
import { type Page, type PageSet, SYMBOL_LIMITS, type Tile, tileSchema } from './tile'
import { allTiles, freePositions, type Vocabulary } from './vocabulary'

export type Place = Pick<Tile, 'pageId' | 'position'>

export type TileDraft = Pick<Tile, 'label' | 'spokenText' | 'picture' | 'wordClass' | 'opensPageId'>

export type TileProblem = 'labelBlank' | 'labelTooLong' | 'spokenTextTooLong'

export function findLabelProblem(label: string): TileProblem | null {
  if (label.trim() === '') return 'labelBlank'
  return label.trim().length > SYMBOL_LIMITS.label ? 'labelTooLong' : null
}

export function findTileProblem({ label, spokenText }: TileDraft): TileProblem | null {
  const tooLong = spokenText.trim().length > SYMBOL_LIMITS.spokenText
  return findLabelProblem(label) ?? (tooLong ? 'spokenTextTooLong' : null)
}

/** With no spoken text of its own, a tile says its label, unless it is there to open a page. */
export function reviseTile(tile: Tile, draft: TileDraft): Tile {
  const label = draft.label.trim()
  const ownText = tile.action ? tile.spokenText : draft.spokenText.trim()
  const spokenText = ownText || (draft.opensPageId || tile.action ? '' : label)
  const sameWords = label === tile.label && spokenText === tile.spokenText
  return {
    ...tile,
    ...draft,
    label,
    spokenText,
    followsLanguage: tile.followsLanguage && sameWords,
  }
}

export function blankTile(id: string, place: Place): Tile {
  return tileSchema.parse({ id, ...place, label: '', spokenText: '', wordClass: 'thing' })
}

/** A tile that is already there takes the cell that this one leaves. No other tile moves. */
export function moveTile({ boards }: Vocabulary, tile: Tile, to: Place): Tile[] {
  const occupant = boards.get(to.pageId)?.cells.get(to.position)
  const moved = { ...tile, ...to }
  if (!occupant || occupant.id === tile.id) return [moved]
  return [moved, { ...occupant, pageId: tile.pageId, position: tile.position }]
}

/** Nothing, when some tile on the Topics page opens the page already. */
export function linkFromTopics(
  { boards }: Vocabulary,
  page: Page,
  picture: Picture | null
): Tile[] {
  const topics = boards.get(TOPICS_PAGE_ID)!
  if ([...topics.cells.values()].some((tile) => tile.opensPageId === page.id)) return []
  const place = { pageId: TOPICS_PAGE_ID, position: freePositions(topics).next().value }
  return [linkTo(page, place, picture)]
}

/** A tile that opens the page under its old name takes the new one. */
export function renamePage(vocabulary: Vocabulary, page: Page, name: string): PageSet {
  return {
    pages: [{ ...page, name, followsLanguage: false }],
    tiles: allTiles(vocabulary)
      .filter((tile) => tile.opensPageId === page.id && tile.label === page.name)
      .map((tile) => ({ ...tile, label: name, followsLanguage: false })),
  }
}

export function openFirst({ boards }: Vocabulary, pageId: string): Page[] {
  return [...boards.values()]
    .filter(({ page }) => page.opensFirst !== (page.id === pageId))
    .map(({ page }) => ({ ...page, opensFirst: !page.opensFirst }))
}

/** For another app, which has no Topics key: the start page comes first and leads to the topics. */
export function standAlone(vocabulary: Vocabulary): PageSet {
  const { boards, startId } = vocabulary
  const start = boards.get(startId)!
  const place = { pageId: startId, position: freePositions(start).next().value }
  const link = linkTo(boards.get(TOPICS_PAGE_ID)!.page, place, null)
  return {
    pages: [...new Set([start, ...boards.values()])].map(({ page }) => page),
    tiles: [...allTiles(vocabulary), ...(startId === TOPICS_PAGE_ID ? [] : [link])],
  }
}

function linkTo(page: Page, place: Place, picture: Picture | null): Tile {
  return {
    ...blankTile(`link:${page.id}`, place),
    label: page.name,
    picture: picture ?? 'drawing:topics',
    wordClass: 'little',
    opensPageId: page.id,
  }
}
