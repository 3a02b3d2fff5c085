import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { PicturesIcon } from '@/components/symbols/pictures-icon'
import { Button } from '@/components/ui/button'

/** Someone who cannot read follows the first and boldest key, so that one leads out of the lock. */
export function BackToPictures() {
  const { t } = useTranslation()
  return (
    <ScanGroup order="suggestions">
      <Button
        label={t('back')}
        icon={PicturesIcon}
        variant="primary"
        onSelect={() => router.navigate('/')}
        className="flex-1"
      />
    </ScanGroup>
  )
}
