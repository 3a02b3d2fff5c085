import Folder from 'lucide-react-native/icons/folder'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { symbolStore } from '@/lib/stores/symbols'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import type { Tile } from '@/lib/symbols/tile'
import { useActions, useAppStore } from '@/lib/use-app'
import { PageChooser } from './page-list'
import { PlaceGrid } from './place-grid'

type MoveDialogProps = {
  tile: Tile
  /** It has just been put in the first free place, which may be several screens in. */
  isNew?: boolean
  onClose(): void
}

export function MoveDialog({ tile, isNew, onClose }: MoveDialogProps) {
  const { t } = useTranslation('symbols')
  const { move } = useActions(tileEditorStore)
  const [pageId, setPageId] = useState(tile.pageId)
  const [choosing, setChoosing] = useState(false)
  const grid = useAppStore(symbolStore, ({ vocabulary }) => vocabulary.grids.get(pageId))
  if (!grid) return null

  return (
    <Dialog
      full
      title={grid.page.name}
      text={t(isNew ? 'tile.placeHint' : 'tile.moveHint', { label: tile.label })}
      onClose={onClose}>
      <PlaceGrid
        key={pageId}
        grid={grid}
        marked={tile}
        firstPosition={isNew || pageId !== tile.pageId ? 0 : tile.position}
        emptyIcon={MapPin}
        onSelect={(place) => move(tile, place).then(onClose)}
        footer={
          <>
            {isNew ? (
              <Button label={t('tile.leaveLast')} onSelect={onClose} className="flex-1" />
            ) : (
              <BackButton onSelect={onClose} />
            )}
            <Button
              label={t('tile.otherPage')}
              icon={Folder}
              onSelect={() => setChoosing(true)}
              className="flex-1"
            />
          </>
        }
      />
      {choosing && (
        <PageChooser onSelect={({ id }) => setPageId(id)} onClose={() => setChoosing(false)} />
      )}
    </Dialog>
  )
}
