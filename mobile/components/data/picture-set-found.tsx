import { useTranslation } from 'react-i18next'
import { CountCard } from './count-card'
import { FoundDialog, type FoundProps } from './found-dialog'

export function PictureSetFound(props: FoundProps<'pictureSet'>) {
  const { t } = useTranslation('backup')
  const { set, leftOut } = props.found
  return (
    <FoundDialog {...props} wording="pictureSet" effect={t('pictureSet.effect')} subject={set.name}>
      <CountCard label={t('found')} counts={{ photos: set.pictures.length }} />
      <CountCard label={t('leftOut')} counts={leftOut} />
    </FoundDialog>
  )
}
