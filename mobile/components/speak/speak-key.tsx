import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { useTextSize } from '@/components/ui/text'
import { FINISHING } from '@/lib/prediction/forecast'
import { messageStore } from '@/lib/stores/message'
import { useActions } from '@/lib/use-app'

export function SpeakKey({ className }: { className: string }) {
  return (
    <Button
      {...useSpeakAction()}
      meaning={FINISHING}
      variant="primary"
      textSize={useTextSize('title')}
      className={className}
    />
  )
}

export function useSpeakAction() {
  const { t } = useTranslation('speak')
  const { speak } = useActions(messageStore)
  return { label: t('speak'), icon: Volume2, onSelect: speak }
}
