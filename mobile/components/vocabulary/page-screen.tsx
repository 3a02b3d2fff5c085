import Plus from 'lucide-react-native/icons/plus'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import type { Place } from '@/lib/symbols/edits'
import { SYMBOL_LIMITS } from '@/lib/symbols/tile'
import type { PageGrid } from '@/lib/symbols/vocabulary'
import { useActions } from '@/lib/use-app'
import { NameEntry } from './checked-text'
import { PageOptions } from './page-options'
import { PlaceGrid } from './place-grid'
import { openInEditor } from './routes'

export function PageScreen({ grid }: { grid: PageGrid }) {
  const { t } = useTranslation('symbols')
  const { short } = useLook()
  const { addTile } = useActions(tileEditorStore)
  const [newPlace, setNewPlace] = useState<Place | null>(null)
  const [onOptions, setOnOptions] = useState(false)

  async function addAndOpen(place: Place, label: string) {
    const tile = await addTile(place, label)
    if (tile) openInEditor('tile', tile)
    return tile !== null
  }

  return (
    <Screen title={grid.page.name}>
      {!short && (
        <Text variant="caption" className="px-1">
          {t('pages.hint')}
        </Text>
      )}
      <PlaceGrid
        grid={grid}
        emptyIcon={Plus}
        onSelect={(place, tile) => (tile ? openInEditor('tile', tile) : setNewPlace(place))}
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
