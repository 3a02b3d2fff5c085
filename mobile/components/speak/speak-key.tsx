import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { useTextSize } from '@/components/ui/text'
import { messageStore } from '@/lib/stores/message'
import { useActions } from '@/lib/use-app'

export function SpeakKey({ className }: { className: string }) {
  const { t } = useTranslation('speak')
  const { speak } = useActions(messageStore)
  return (
    <Button
      label={t('speak')}
      icon={Volume2}
      variant="primary"
      textSize={useTextSize('title')}
      onSelect={speak}
      className={className}
    />
  )
}
