import type { i18n } from 'i18next'
import type { Profile } from '@/lib/profile'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import { type Area, positionsOn, screenShape, screensHolding } from '@/lib/symbols/screens'
import { atStage } from '@/lib/symbols/stages'
import type { PageGrid, Vocabulary } from '@/lib/symbols/vocabulary'
import { alphabetBoard, etranBoard } from './letter-boards'
import { boardArea, boxInGrid, type Paper, type Sheet } from './sheet'

export type PrintChoices = {
  pageIds: string[]
  tileSize: Profile['symbolSize']
  alphabet: boolean
  etran: boolean
  paper: Paper
}

/** Tiles keep their places, and what the communicator does not see on the screen is left blank. */
export function planSheets(
  choices: PrintChoices,
  vocabulary: Vocabulary,
  { language, wordStage }: Profile,
  t: i18n['t']
): Sheet[] {
  const area = boardArea(choices.paper)
  const chosen = new Set(choices.pageIds)
  return [
    ...[...atStage(vocabulary, wordStage).grids.values()]
      .filter(({ page }) => chosen.has(page.id))
      .flatMap((grid) => pageSheets(grid, area, choices.tileSize, t)),
    ...(choices.alphabet ? [alphabetBoard(area, language, t)] : []),
    ...(choices.etran ? etranBoard(area, language, t) : []),
  ]
}

function pageSheets(
  { page, cells }: PageGrid,
  area: Area,
  size: PrintChoices['tileSize'],
  t: i18n['t']
): Sheet[] {
  const shown = [...cells.values()].flatMap((tile) => (tile.hidden ? [] : tile.position))
  if (shown.length === 0) return []
  const shape = screenShape(page, area, size)
  return screensHolding(page, shape, shown).map((screen, index, { length }) => ({
    pageId: page.id,
    title:
      length > 1
        ? `${page.name} · ${t('common:pageOf', { page: index + 1, pages: length })}`
        : page.name,
    note: t('symbols:print.pageNote'),
    cells: positionsOn(page, shape, screen).flatMap((positions, row) =>
      positions.flatMap((position, column) => {
        const tile = position === null ? undefined : cells.get(position)
        if (!tile || tile.hidden) return []
        const { label, picture, opensPageId, wordClass } = tile
        const fill = WORD_CLASS_COLOURS.light[wordClass]
        return { ...boxInGrid(area, shape, row, column), label, picture, opensPageId, fill }
      })
    ),
  }))
}
