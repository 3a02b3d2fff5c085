import Plus from 'lucide-react-native/icons/plus'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { tileVisibilityStore } from '@/lib/stores/tile-visibility'
import type { Place } from '@/lib/symbols/edits'
import { SYMBOL_LIMITS, type Tile } from '@/lib/symbols/tile'
import type { PageGrid } from '@/lib/symbols/vocabulary'
import { useActions } from '@/lib/use-app'
import { NameEntry } from './checked-text'
import { PageOptions } from './page-options'
import { PlaceGrid } from './place-grid'
import { openInEditor } from './routes'
import { VisibilityRow } from './visibility-row'

export function PageScreen({ grid, position }: { grid: PageGrid; position: number }) {
  const { t } = useTranslation('symbols')
  const { addTile } = useActions(tileEditorStore)
  const { toggle } = useActions(tileVisibilityStore)
  const [hiding, setHiding] = useState(false)
  const [newPlace, setNewPlace] = useState<Place | null>(null)
  const [onOptions, setOnOptions] = useState(false)

  async function addAndOpen(place: Place, label: string) {
    const tile = await addTile(place, label)
    if (tile) openInEditor('tile', tile)
    return tile !== null
  }

  function select(place: Place, tile?: Tile) {
    if (!tile) setNewPlace(place)
    else if (hiding) void toggle(tile)
    else openInEditor('tile', tile)
  }

  return (
    <Screen title={grid.page.name}>
      <VisibilityRow page={grid.page} on={hiding} onChange={setHiding} />
      <PlaceGrid
        grid={grid}
        firstPosition={position}
        emptyIcon={hiding ? undefined : Plus}
        onSelect={select}
        footer={
          <>
            <BackButton />
            <Button
              label={t('pages.options')}
              icon={SlidersHorizontal}
              onSelect={() => setOnOptions(true)}
              className="flex-1"
            />
          </>
        }
      />
      {newPlace && (
        <NameEntry
          title={t('tile.add')}
          limit={SYMBOL_LIMITS.label}
          onSave={(label) => addAndOpen(newPlace, label)}
          onClose={() => setNewPlace(null)}
        />
      )}
      {onOptions && <PageOptions page={grid.page} onClose={() => setOnOptions(false)} />}
    </Screen>
  )
}
