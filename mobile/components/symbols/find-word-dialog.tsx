import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { TextEntry } from '@/components/keyboard/text-entry'
import { FitText } from '@/components/ui/fit-text'
import { useTimeout } from '@/components/ui/use-timeout'
import { noticeStore } from '@/lib/stores/notices'
import { symbolKeyboardStore, type WordSearch } from '@/lib/stores/symbol-keyboard'
import type { Tile } from '@/lib/symbols/tile'
import { useActions } from '@/lib/use-app'
import { PictureRow } from './picture-row'
import { SymbolTile } from './symbol-tile'

const DRAWN_MS = 50

export function FindWordDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('symbols')
  const { openSearch, showWayTo } = useActions(symbolKeyboardStore)
  const { show } = useActions(noticeStore)
  const [search, setSearch] = useState<WordSearch>()
  // Listing every tile and verb form takes several frames, so the keys are drawn first.
  useTimeout(() => setSearch(openSearch), DRAWN_MS)

  function lookUp(typed: string) {
    const word = typed.trim()
    const { tiles, hidden } = search?.(word) ?? { tiles: [], hidden: false }
    const lack = !word || !search ? 'hint' : hidden ? 'hidden' : 'none'
    return { tiles, hidden, remark: t(`find.${lack}`) }
  }

  function choose(tile: Tile) {
    showWayTo(tile)
    onClose()
  }

  function chooseBest(typed: string) {
    const { tiles, hidden, remark } = lookUp(typed)
    if (tiles.length > 0 && !hidden) choose(tiles[0])
    else show({ text: remark })
  }

  function renderMatches(typed: string) {
    const { tiles, remark } = lookUp(typed)
    return (
      <ScanGroup order="suggestions" oneRow>
        <PictureRow
          label={t('find.matches')}
          items={tiles}
          empty={
            <FitText fill centred variant="body" tone="muted">
              {remark}
            </FitText>
          }>
          {(tile, cell) => <SymbolTile tile={tile} cell={cell} onSelect={() => choose(tile)} />}
        </PictureRow>
      </ScanGroup>
    )
  }

  return (
    <TextEntry
      title={t('find.key')}
      value=""
      renderOffers={renderMatches}
      submit={{ label: t('find.show'), icon: Search, sends: false, onSelect: chooseBest }}
      onClose={onClose}
    />
  )
}
