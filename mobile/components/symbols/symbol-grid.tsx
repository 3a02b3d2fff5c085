import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Zone } from '@/components/access/zone'
import { useBox } from '@/components/ui/use-box'
import { cn } from '@/lib/cn'
import { symbolStore } from '@/lib/stores/symbols'
import { divideGrid, openScreen } from '@/lib/symbols/grid'
import { type Area, TILE_GAP } from '@/lib/symbols/screens'
import { useAppStore, useSetting } from '@/lib/use-app'
import { Cells } from './cells'
import { PictureKey, SymbolTile } from './symbol-tile'
import { useSymbolGrid } from './use-symbol-grid'

type SymbolGridProps = { onWords(text: string): void }

export function SymbolGrid({ onWords }: SymbolGridProps) {
  const [box, measured] = useBox()
  // Until the user's edits are read, a tile that they hid or moved would show in its old place.
  const loading = useAppStore(symbolStore, ({ status }) => status === 'loading')
  return (
    <View {...measured} className="flex-1">
      {box && !loading && <SizedGrid area={box} onWords={onWords} />}
    </View>
  )
}

function SizedGrid({ area, onWords }: SymbolGridProps & { area: Area }) {
  const { t } = useTranslation(['symbols', 'common'])
  const [size] = useSetting('symbolSize')
  const grid = useSymbolGrid(onWords)
  const { keysBeside, key, tiles } = divideGrid(area, size)
  const { rows, cell, index, count } = openScreen(grid.board, tiles, size, grid.turns)
  const gridKey = { variant: 'function', cell: key } as const

  return (
    <View
      testID="symbol-grid"
      role="group"
      aria-label={grid.board.page.name}
      className={cn('absolute inset-0', keysBeside && 'flex-row')}
      style={{ gap: TILE_GAP }}>
      <Cells rows={rows} cell={cell}>
        {(tile) => <SymbolTile isKey tile={tile} cell={cell} onSelect={() => grid.select(tile)} />}
      </Cells>
      <Zone order="actions" grouped>
        <View className={cn(!keysBeside && 'flex-row')} style={{ gap: TILE_GAP }}>
          <PictureKey
            {...gridKey}
            label={t('grid.start')}
            picture="drawing:start"
            onSelect={grid.toStart}
          />
          <PictureKey
            {...gridKey}
            label={t(grid.isDeep ? 'common:back' : 'grid.topics')}
            picture={grid.isDeep ? 'drawing:go-back' : 'drawing:topics'}
            onSelect={grid.isDeep ? grid.back : grid.toTopics}
          />
          <PictureKey
            {...gridKey}
            label={t('common:next')}
            detail={t('common:pageOf', { page: index + 1, pages: count })}
            picture="drawing:next-screen"
            repeats
            disabled={count === 1}
            onSelect={grid.turn}
          />
          <PictureKey
            {...gridKey}
            label={t('grid.delete')}
            picture="drawing:rub-out"
            repeats
            onSelect={grid.deleteLast}
          />
        </View>
      </Zone>
    </View>
  )
}
