import Eraser from 'lucide-react-native/icons/eraser'
import Send from 'lucide-react-native/icons/send'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { useSendToAssistant } from '@/components/assistant/use-send-to-assistant'
import { SaveKey } from '@/components/favourites/save-key'
import { MoreKey } from '@/components/more/more-key'
import { Optional } from '@/components/shell/optional'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { messageStore } from '@/lib/stores/message'
import { useActions, useApp } from '@/lib/use-app'
import { SpeakKey } from './speak-key'

export const ACTIONS = ['clear', 'undo', 'save', 'send', 'speak'] as const

const MINOR = { stacked: true, className: 'flex-1' }

/** `withMore`: the keyboards' row, where More belongs on a phone, is hidden. */
type ActionRowProps = { withMore: boolean; className: string }

export const ActionRow = memo(function ActionRow({ withMore, className }: ActionRowProps) {
  const { t } = useTranslation(['common', 'speak'])
  const { edit } = useActions(messageStore)
  return (
    <ScanGroup order="actions" name={t('speak:rows.actions')}>
      <Row className={className}>
        <Optional control="clear">
          <Button
            {...MINOR}
            label={t('clear')}
            icon={Eraser}
            onSelect={() => edit({ type: 'clear' })}
          />
        </Optional>
        <Optional control="undo">
          <Button
            {...MINOR}
            label={t('undo')}
            icon={Undo2}
            shortcut="undo"
            onSelect={() => edit({ type: 'undo' })}
          />
        </Optional>
        <Optional control="save">
          <SaveKey {...MINOR} />
        </Optional>
        <Optional control="send">
          <SendKey className="flex-1" />
        </Optional>
        {withMore && <MoreKey className="flex-1" />}
        <Optional control="speak">
          <SpeakKey className="flex-[2]" />
        </Optional>
      </Row>
    </ScanGroup>
  )
})

function SendKey({ className }: { className: string }) {
  const { t } = useTranslation()
  const app = useApp()
  const sendToAssistant = useSendToAssistant()

  function send() {
    const { message, edit, mayStore } = messageStore(app).getState()
    if (mayStore() && sendToAssistant(message.text)) edit({ type: 'finish' })
  }

  return (
    <Button label={t('send')} icon={Send} sends stacked onSelect={send} className={className} />
  )
}
