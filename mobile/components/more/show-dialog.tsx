import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { LargeType } from '@/components/ui/large-type'
import { useSetting } from '@/lib/use-app'

export function ShowDialog({ text, onClose }: { text: string; onClose(): void }) {
  const { t } = useTranslation('speak')
  const [facesAway, setFacesAway] = useSetting('showFacesAway')
  return (
    <Dialog
      full
      title={t('show.key')}
      onClose={onClose}
      actions={
        <>
          <BackButton onSelect={onClose} />
          <Button
            role="switch"
            label={t('show.turn')}
            icon={RotateCw}
            chosen={facesAway}
            onSelect={() => setFacesAway(!facesAway)}
            className="flex-1"
          />
        </>
      }>
      <LargeType text={text} upsideDown={facesAway} />
    </Dialog>
  )
}
