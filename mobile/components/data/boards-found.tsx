import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ToggleRow } from '@/components/ui/choice-row'
import { CountCard } from './count-card'
import { FoundDialog, type FoundProps } from './found-dialog'

export function BoardsFound({ found, onAccept, onClose }: FoundProps<'boards'>) {
  const { t } = useTranslation('backup')
  const [withRecordings, setWithRecordings] = useState(found.withRecordings)
  const { pages, tiles, photos, recordings, leftOut } = found.boards
  const counts = {
    pages: pages.length,
    tiles: tiles.length,
    photos: photos.size,
    recordings: recordings.length,
  }
  return (
    <FoundDialog
      wording="boards"
      effect={t('boards.effect')}
      subject={pages[0].name}
      onAccept={() => onAccept({ withRecordings })}
      onClose={onClose}>
      <CountCard label={t('found')} counts={counts} />
      {recordings.length > 0 && (
        <ToggleRow
          label={t('boards.withRecordings')}
          description={t('boards.withRecordingsHelp')}
          value={withRecordings}
          onChange={setWithRecordings}
        />
      )}
      <CountCard label={t('leftOut')} counts={leftOut} />
    </FoundDialog>
  )
}
