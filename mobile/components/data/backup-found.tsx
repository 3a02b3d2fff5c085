import { useTranslation } from 'react-i18next'
import { withoutDeleted } from '@/lib/transfer/backup/format'
import { CountCard } from './count-card'
import { FoundDialog, type FoundProps } from './found-dialog'

export function BackupFound(props: FoundProps<'backup'>) {
  const { t } = useTranslation('backup')
  const { createdAt, phrases, words, learnedWords, photos, history } = props.found.backup
  const { pages, tiles } = withoutDeleted(props.found.backup)
  const counts = {
    phrases: phrases.length,
    words: words.length,
    learnedWords: learnedWords.length,
    pages: pages.length,
    tiles: tiles.length,
    photos: photos.size,
    history: history.length,
  }
  return (
    <FoundDialog {...props} subject={new Date(createdAt)}>
      <CountCard label={t('found')} counts={counts} />
    </FoundDialog>
  )
}
