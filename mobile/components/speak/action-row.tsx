import Eraser from 'lucide-react-native/icons/eraser'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { Zone } from '@/components/access/zone'
import { SaveKey } from '@/components/favourites/save-key'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { messageStore } from '@/lib/stores/message'
import { useActions } from '@/lib/use-app'
import { SendKey } from './send-key'
import { SpeakKey } from './speak-key'

const MINOR = { stacked: true, className: 'flex-1' }

export function ActionRow({ className }: { className: string }) {
  const { t } = useTranslation()
  const { edit } = useActions(messageStore)
  return (
    <Zone order="actions">
      <Row className={className}>
        <Button
          {...MINOR}
          label={t('clear')}
          icon={Eraser}
          onSelect={() => edit({ type: 'clear' })}
        />
        <Button {...MINOR} label={t('undo')} icon={Undo2} onSelect={() => edit({ type: 'undo' })} />
        <SaveKey {...MINOR} />
        <SendKey className="flex-1" />
        <SpeakKey className="flex-[2]" />
      </Row>
    </Zone>
  )
}
