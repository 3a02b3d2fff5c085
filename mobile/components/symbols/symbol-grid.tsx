import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { useBox } from '@/components/ui/use-box'
import { openPageStore } from '@/lib/stores/open-page'
import { symbolStore } from '@/lib/stores/symbols'
import { divideGrid, openScreen } from '@/lib/symbols/grid'
import { type Area, TILE_GAP } from '@/lib/symbols/screens'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { Cells } from './cells'
import { PictureKey, SymbolTile } from './symbol-tile'
import { useSymbolGrid } from './use-symbol-grid'

export function SymbolGrid() {
  const [box, measured] = useBox()
  // Until the user's edits are read, a tile that they hid or moved would show in its old place.
  const loading = useAppStore(symbolStore, ({ status }) => status === 'loading')
  return (
    <View {...measured} className="flex-1">
      {box && !loading && <SizedGrid area={box} />}
    </View>
  )
}

function SizedGrid({ area }: { area: Area }) {
  const { t } = useTranslation(['symbols', 'common'])
  const [size] = useSetting('symbolSize')
  const keyboard = useSymbolGrid()
  const { setPageId } = useActions(openPageStore)
  const pageId = keyboard.grid.page.id
  useLayoutEffect(() => setPageId(pageId), [setPageId, pageId])
  const { keysBeside, key, tiles } = divideGrid(area, size)
  const { rows, cell, index, count } = openScreen(keyboard.grid, tiles, size, keyboard.turns)
  const gridKey = { variant: 'function', cell: key } as const

  return (
    <View
      testID="symbol-grid"
      role="group"
      aria-label={keyboard.grid.page.name}
      className={cn('absolute inset-0', keysBeside && 'flex-row')}
      style={{ gap: TILE_GAP }}>
      <Cells rows={rows} cell={cell}>
        {(tile) => (
          <SymbolTile isKey tile={tile} cell={cell} onSelect={() => keyboard.select(tile)} />
        )}
      </Cells>
      <ScanGroup order="actions" oneRow>
        <View className={cn(!keysBeside && 'flex-row')} style={{ gap: TILE_GAP }}>
          <PictureKey
            {...gridKey}
            label={t('grid.start')}
            picture="drawing:start"
            onSelect={keyboard.toStart}
          />
          <PictureKey
            {...gridKey}
            label={t(keyboard.isDeep ? 'common:back' : 'grid.topics')}
            picture={keyboard.isDeep ? 'drawing:go-back' : 'drawing:topics'}
            onSelect={keyboard.isDeep ? keyboard.back : keyboard.toTopics}
          />
          <PictureKey
            {...gridKey}
            label={t('common:next')}
            detail={t('common:pageOf', { page: index + 1, pages: count })}
            picture="drawing:next-screen"
            repeats
            disabled={count === 1}
            onSelect={keyboard.turn}
          />
          <PictureKey
            {...gridKey}
            label={t('grid.delete')}
            picture="drawing:rub-out"
            repeats
            onSelect={keyboard.deleteLast}
          />
        </View>
      </ScanGroup>
    </View>
  )
}
