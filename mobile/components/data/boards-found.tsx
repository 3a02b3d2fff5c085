import { useTranslation } from 'react-i18next'
import { CountCard } from './count-card'
import { FoundDialog, type FoundProps } from './found-dialog'

export function BoardsFound(props: FoundProps<'boards'>) {
  const { t } = useTranslation('backup')
  const { pages, tiles, photos, leftOut } = props.found.boards
  const counts = { pages: pages.length, tiles: tiles.length, photos: photos.size }
  return (
    <FoundDialog {...props} wording="boards" effect={t('boards.effect')} subject={pages[0].name}>
      <CountCard label={t('found')} counts={counts} />
      <CountCard label={t('leftOut')} counts={leftOut} />
    </FoundDialog>
  )
}
