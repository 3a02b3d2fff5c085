import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Volume2 from 'lucide-react-native/icons/volume-2'
import X from 'lucide-react-native/icons/x'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { ChatMessage } from '@/components/chat/chat-bubble'
import { ChatThread } from '@/components/chat/chat-thread'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/row'
import type { Exchange } from '@/db/assistant-exchanges'
import { assistantStore } from '@/lib/stores/assistant'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'

export function Conversation() {
  const { t } = useTranslation('assistant')
  const { ready, hasEarlier } = useAppStore(assistantStore, ({ ready, hasEarlier }) => ({
    ready,
    hasEarlier,
  }))
  const { loadEarlier } = useActions(assistantStore)
  const messages = useMessages()

  if (!ready) return <Column className="flex-1" />
  if (messages.length === 0) {
    return <EmptyState icon={Sparkles} title={t('empty.title')} text={t('empty.text')} />
  }
  return (
    <ChatThread
      label={t('conversation')}
      messages={messages}
      onReachStart={hasEarlier ? loadEarlier : undefined}
    />
  )
}

function useMessages() {
  const { t } = useTranslation(['assistant', 'common'])
  const exchanges = useAppStore(assistantStore, (assistant) => assistant.exchanges)
  const { askAgain, withdraw } = useActions(assistantStore)
  const { announce } = useActions(speechStore)

  return useMemo(() => {
    function messagesOf(exchange: Exchange): ChatMessage[] {
      const { id, status, failureReason } = exchange
      const request = { id, mine: true, text: exchange.requestText }
      if (status === 'sent') return [{ ...request, note: t('sent') }]
      if (status === 'queued') {
        const action = { label: t('common:cancel'), icon: X, onSelect: () => withdraw(id) }
        return [{ ...request, tone: 'waiting', note: t('queued'), action }]
      }
      if (failureReason) {
        const action = { label: t('askAgain'), icon: RotateCw, onSelect: () => askAgain(exchange) }
        const note = t('failed', { reason: t(`failure.${failureReason}`) })
        return [{ ...request, tone: 'failed', note, action }]
      }
      const text = exchange.replyText ?? ''
      const read = { label: t('readAloud'), icon: Volume2, onSelect: () => announce(text) }
      const action = exchange === exchanges.at(-1) ? read : undefined
      return [request, { id: `${id} reply`, mine: false, text, action }]
    }
    return exchanges.flatMap(messagesOf)
  }, [announce, askAgain, exchanges, t, withdraw])
}
