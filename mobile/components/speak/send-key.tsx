import Send from 'lucide-react-native/icons/send'
import { useTranslation } from 'react-i18next'
import { useSendToAssistant } from '@/components/assistant/use-send-to-assistant'
import { Button } from '@/components/ui/button'
import { messageStore } from '@/lib/stores/message'
import { useApp } from '@/lib/use-app'

export function SendKey({ className }: { className: string }) {
  const { t } = useTranslation()
  const app = useApp()
  const sendToAssistant = useSendToAssistant()

  function send() {
    const { message, edit } = messageStore(app).getState()
    if (sendToAssistant(message.text)) edit({ type: 'finish' })
  }

  return <Button label={t('send')} icon={Send} stacked onSelect={send} className={className} />
}
