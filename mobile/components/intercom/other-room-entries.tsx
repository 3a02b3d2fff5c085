import DoorOpen from 'lucide-react-native/icons/door-open'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type PanelEntryProps, PanelKey } from '@/components/more/panel-key'
import { withCapitals } from '@/lib/message/capitals'
import { intercomStore } from '@/lib/stores/intercom'
import { messageStore } from '@/lib/stores/message'
import { useActions, useApp, useAppStore, useSetting } from '@/lib/use-app'
import { ThreadDialog } from './thread-dialog'

/** Two keys, so that looking at the replies never sends what is half written. */
export function OtherRoomEntries({ onDone }: PanelEntryProps) {
  const { t } = useTranslation('intercom')
  const messages = messageStore(useApp())
  const paired = useAppStore(intercomStore, ({ line }) => line !== 'unpaired')
  const unread = useAppStore(intercomStore, (intercom) => intercom.unread)
  const { send } = useActions(intercomStore)
  const [language] = useSetting('language')
  const [open, setOpen] = useState(false)
  if (!paired) return null

  function sendMessage() {
    const { message, edit, mayStore } = messages.getState()
    if (!mayStore() || !send(withCapitals(message.text.trim(), language))) return
    edit({ type: 'finish' })
    setOpen(true)
  }

  return (
    <>
      <PanelKey label={t('send')} icon={DoorOpen} sends onSelect={sendMessage} />
      <PanelKey
        label={unread > 0 ? t('newReplies', { unread }) : t('replies')}
        icon={MessagesSquare}
        onSelect={() => setOpen(true)}
      />
      {open && <ThreadDialog onClose={onDone} />}
    </>
  )
}
