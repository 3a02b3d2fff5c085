import { memo, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { useBox } from '@/components/ui/use-box'
import { composerStore } from '@/lib/stores/composer'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import type { KeyboardView } from '@/lib/symbols/keyboard'
import { type Area, TILE_GAP } from '@/lib/symbols/screens'
import type { Tile } from '@/lib/symbols/tile'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { inRows } from '@/lib/utils/paginate'
import { Cells } from './cells'
import { GridKeys } from './grid-keys'
import { SymbolTile } from './symbol-tile'
import { usePageAhead } from './use-page-ahead'

/** With more, the wait for the last tile is longer than anyone can attend to. */
const MOST_SCANNED_SINGLY = 12
const SPACED = { gap: TILE_GAP }

export const SymbolGrid = memo(function SymbolGrid() {
  const [box, measured] = useBox()
  const { resize } = useActions(symbolKeyboardStore)
  const view = useAppStore(symbolKeyboardStore, (keyboard) => keyboard.view)
  useLayoutEffect(() => void (box && resize(box)), [box, resize])

  return (
    <View {...measured} className="flex-1">
      {view && (
        <View
          testID="symbol-grid"
          role="group"
          aria-label={view.page.name}
          className="absolute inset-0"
          style={SPACED}>
          {view.shortcuts && (
            <Shortcuts
              {...view.shortcuts.cell}
              tiles={view.shortcuts.tiles}
              columns={view.shortcuts.columns}
            />
          )}
          <View className={cn(view.frame.keysBeside && 'flex-row')} style={SPACED}>
            <Tiles {...view} />
            <GridKeys {...view} />
          </View>
        </View>
      )}
    </View>
  )
})

function Tiles({ rows, cell }: KeyboardView) {
  const [scanEachTile] = useSetting('scanEachTile')
  const oneByOne = scanEachTile && rows.flat().filter(Boolean).length <= MOST_SCANNED_SINGLY
  return (
    <ScanGroup key={String(oneByOne)} oneByOne={oneByOne}>
      <Cells rows={rows} cell={cell}>
        {(tile) => <GridTile tile={tile} cell={cell} />}
      </Cells>
    </ScanGroup>
  )
}

type ShortcutsProps = Area & { tiles: (Tile | null)[]; columns: number }

/** Scanned after Speak, so that they cost a switch user nothing on the way to a word. */
const Shortcuts = memo(function Shortcuts({ tiles, columns, ...cell }: ShortcutsProps) {
  const { t } = useTranslation('symbols')
  return (
    <ScanGroup order="switcher" oneRow name={t('grid.topics')}>
      <Cells rows={inRows(tiles, columns)} cell={cell}>
        {(tile) => <GridTile tile={tile} cell={cell} />}
      </Cells>
    </ScanGroup>
  )
})

function GridTile({ tile, cell }: { tile: Tile; cell: Area }) {
  const { select } = useActions(symbolKeyboardStore)
  const pointedAt = useAppStore(symbolKeyboardStore, ({ route }) => route.at(0) === tile)
  const prepare = usePageAhead(tile)
  const label = useAppStore(composerStore, ({ composer }) => composer.labelOf(tile))
  return (
    <SymbolTile
      {...{ cell, pointedAt, prepare }}
      tile={{ ...tile, label }}
      isKey
      onSelect={() => select(tile)}
    />
  )
}
