import { useTranslation } from 'react-i18next'
import { VoiceList } from '@/components/setup/voice-list'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'

export default function Voices() {
  const { t } = useTranslation('settings')
  return (
    <Screen title={t('voice.choose')}>
      <VoiceList footer={<BackButton />} />
    </Screen>
  )
}
