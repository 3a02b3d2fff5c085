import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { ChatMessage } from '@/components/chat/chat-bubble'
import { ChatThread } from '@/components/chat/chat-thread'
import { supportStore } from '@/lib/stores/support'
import { useAppStore, useOnline } from '@/lib/use-app'

export function SupportThread() {
  const { t } = useTranslation('support')
  const { messages, hasEarlier, showEarlier, retry } = useAppStore(supportStore, (chat) => chat)
  const online = useOnline()

  const bubbles = useMemo(
    () =>
      (messages ?? []).map(({ id, body, fromUser, status, createdAt }): ChatMessage => {
        const bubble = { id, text: body, mine: fromUser }
        if (status === 'failed') {
          const action = { label: t('retry'), icon: RotateCw, sends: true, onSelect: retry }
          return { ...bubble, tone: 'failed', note: t('note.failed'), action }
        }
        if (status === 'queued') {
          return { ...bubble, tone: 'waiting', note: t(online ? 'note.queued' : 'note.offline') }
        }
        const time = new Date(createdAt)
        return { ...bubble, note: t(fromUser ? 'note.sent' : 'note.reply', { time }) }
      }),
    [messages, online, retry, t]
  )

  return (
    <ChatThread
      label={t('thread')}
      messages={bubbles}
      onReachStart={hasEarlier ? showEarlier : undefined}
    />
  )
}
