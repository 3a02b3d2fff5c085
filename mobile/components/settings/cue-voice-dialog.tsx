import { useTranslation } from 'react-i18next'
import { VoiceList } from '@/components/setup/voice-list'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'

export function CueVoiceDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings')
  return (
    <Dialog full title={t('switch.cueVoice')} onClose={onClose}>
      <VoiceList forCues footer={<BackButton onSelect={onClose} />} />
    </Dialog>
  )
}
