import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Cells } from '@/components/symbols/cells'
import { SymbolTile } from '@/components/symbols/symbol-tile'
import { Button } from '@/components/ui/button'
import type { IconShape } from '@/components/ui/icon'
import { PageControls } from '@/components/ui/page-controls'
import { useBox } from '@/components/ui/use-box'
import type { Place } from '@/lib/symbols/edits'
import { cellSize, positionsOn, screenOf, screenShape, screensUpTo } from '@/lib/symbols/screens'
import type { Tile } from '@/lib/symbols/tile'
import { type PageGrid, freePositions } from '@/lib/symbols/vocabulary'
import { useSetting } from '@/lib/use-app'

type PlaceGridProps = {
  grid: PageGrid
  /** Without one, an empty cell cannot be selected. */
  emptyIcon?: IconShape
  /** It is outlined. */
  marked?: Tile
  /** The screen that holds this one shows first. */
  firstPosition?: number
  footer: ReactNode
  onSelect(place: Place, tile?: Tile): void
}

/** Every cell of a page, the empty and hidden ones too. There is always an empty one. */
export function PlaceGrid(props: PlaceGridProps) {
  const { grid, emptyIcon, marked, firstPosition = 0, footer, onSelect } = props
  const { t } = useTranslation('symbols')
  const [size] = useSetting('symbolSize')
  const [box, measured] = useBox()
  const [wanted, setScreen] = useState<number>()

  const { page, cells } = grid
  const area = box ?? { width: 0, height: 0 }
  const shape = screenShape(page, area, size)
  const cell = cellSize(area, shape)
  const firstFree = freePositions(grid).next().value
  const screens = screensUpTo(page, shape, [...cells.keys(), firstFree])
  const first = screenOf(page, shape, firstPosition)
  const screen = Math.min(wanted ?? first, screens - 1)

  function renderCell(position: number) {
    const tile = cells.get(position)
    const select = () => onSelect({ pageId: page.id, position }, tile)
    if (tile) {
      return (
        <SymbolTile tile={tile} cell={cell} chosen={tile.id === marked?.id} onSelect={select} />
      )
    }
    if (!emptyIcon) return null
    const [row, column] = [Math.floor(position / page.columns) + 1, (position % page.columns) + 1]
    return (
      <Button
        label={t('pages.emptyPlace', { row, column })}
        icon={emptyIcon}
        iconOnly
        onSelect={select}
        className="min-h-0 min-w-0 flex-1 border-dashed bg-page"
      />
    )
  }

  return (
    <>
      <View {...measured} className="flex-1">
        {box && (
          <View className="absolute inset-0">
            <Cells rows={positionsOn(page, shape, screen)} cell={cell}>
              {renderCell}
            </Cells>
          </View>
        )}
      </View>
      <PageControls page={screen} pages={screens} onChange={setScreen}>
        {footer}
      </PageControls>
    </>
  )
}
