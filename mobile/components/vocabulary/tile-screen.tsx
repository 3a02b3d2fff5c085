import Move from 'lucide-react-native/icons/move'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RecordingButton } from '@/components/recordings/recording-button'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { Row } from '@/components/ui/row'
import { symbolStore } from '@/lib/stores/symbols'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import type { TileChange } from '@/lib/symbols/edits'
import { SYMBOL_LIMITS, type Tile } from '@/lib/symbols/tile'
import { useActions, useAppStore } from '@/lib/use-app'
import { SavedField } from './checked-text'
import { DeleteTileButton } from './delete-tile-button'
import { ListenButton } from './listen-button'
import { MoveDialog } from './move-dialog'
import { PageChooser } from './page-list'
import { PictureChoices } from './picture-choices'
import { ResetButton } from './reset-button'
import { TileForms } from './tile-forms'
import { UndoButton } from './undo-button'
import { WordClassChoices } from './word-class-choices'

export function TileScreen({ tile }: { tile: Tile }) {
  const { t } = useTranslation('symbols')
  const { revise, resetTile } = useActions(tileEditorStore)
  const opens = useAppStore(
    symbolStore,
    ({ vocabulary }) => vocabulary.grids.get(tile.opensPageId ?? '')?.page
  )
  const [dialog, setDialog] = useState<'move' | 'opens' | null>(null)
  const change = (changed: TileChange) => revise(tile, changed)
  const close = () => setDialog(null)

  const actions = (
    <>
      <UndoButton id={tile.id} />
      <Button
        label={t('tile.move')}
        icon={Move}
        onSelect={() => setDialog('move')}
        className="flex-1"
      />
      <ResetButton kind="tile" id={tile.id} name={tile.label} onReset={() => resetTile(tile)} />
      <DeleteTileButton tile={tile} />
    </>
  )
  const dialogs = {
    move: <MoveDialog tile={tile} onClose={close} />,
    opens: (
      <PageChooser
        onSelect={({ id }) => change({ opensPageId: id })}
        onClose={close}
        footer={
          <Button
            label={t('tile.noPage')}
            onSelect={() => change({ opensPageId: null }).then(close)}
            className="flex-1"
          />
        }
      />
    ),
  }

  return (
    <SettingsPage title={t('tile.edit')} dialogs={dialog && dialogs[dialog]}>
      <PictureChoices tile={tile} />
      <SavedField
        label={t('tile.label')}
        value={tile.label}
        limit={SYMBOL_LIMITS.label}
        onSave={(label) => change({ label })}
      />
      <Row>
        <SavedField
          label={t('tile.spokenText')}
          value={tile.spokenText}
          placeholder={t('tile.silent')}
          limit={SYMBOL_LIMITS.spokenText}
          onSave={(spokenText) => change({ spokenText })}
          className="flex-1"
        />
        <RecordingButton text={tile.spokenText} />
        <ListenButton text={tile.spokenText} />
      </Row>
      <Row>{actions}</Row>
      <ToggleRow
        label={t('tile.hide')}
        description={t('tile.hideHelp')}
        value={tile.hidden}
        onChange={(hidden) => change({ hidden })}
      />
      <LinkRow
        label={t('tile.opens')}
        description={opens?.name ?? t('tile.noPage')}
        onSelect={() => setDialog('opens')}
      />
      <WordClassChoices value={tile.wordClass} onChange={(wordClass) => change({ wordClass })}>
        <TileForms tile={tile} />
      </WordClassChoices>
    </SettingsPage>
  )
}
