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
import { movesBed } from '@/lib/requests/understanding'
import { assistantStore } from '@/lib/stores/assistant'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'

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
  const { t } = useTranslation(['assistant', 'common', 'requests'])
  const exchanges = useAppStore(assistantStore, (assistant) => assistant.exchanges)
  const offer = useAppStore(assistantStore, (assistant) => assistant.offer)
  const [room] = useSetting('room')
  const { askAgain, dismissOffer, withdraw } = useActions(assistantStore)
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
      const again = {
        label: t('askAgain'),
        icon: RotateCw,
        sends: true,
        risky: movesBed(exchange.order?.commands),
        onSelect: () => askAgain(exchange),
      }
      const text = exchange.replyText ?? ''
      const reply = { id: `${id} reply`, mine: false, text }
      if (failureReason) {
        const reason = t(`failure.${failureReason}`)
        const ending =
          failureReason === 'bedMayHaveMoved'
            ? { note: reason }
            : { note: t('failed', { reason }), action: again }
        return [{ ...request, tone: 'failed', ...ending }, ...(text ? [reply] : [])]
      }
      if (offer?.exchangeId === id) {
        const question = t(offer.choices.length > 1 ? 'requests:whichOne' : 'requests:thisOne')
        const spansRooms = new Set(offer.choices.map((choice) => choice.room)).size > 1
        const note = !room && spansRooms ? t('requests:roomHint') : undefined
        const action = { label: t('common:cancel'), icon: X, onSelect: dismissOffer }
        return [request, { ...reply, text: question, note, action }]
      }
      const isNewest = exchange === exchanges.at(-1)
      if (!text)
        return [
          request,
          { ...reply, text: t('requests:noChoice'), action: isNewest ? again : undefined },
        ]
      const read = { label: t('readAloud'), icon: Volume2, onSelect: () => announce(text) }
      return [request, { ...reply, action: isNewest ? read : undefined }]
    }
    return exchanges.flatMap(messagesOf)
  }, [announce, askAgain, dismissOffer, exchanges, offer, room, t, withdraw])
}
