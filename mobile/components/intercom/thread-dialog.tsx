import type { i18n as I18n } from 'i18next'
import DoorOpen from 'lucide-react-native/icons/door-open'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import type { ChatMessage } from '@/components/chat/chat-bubble'
import { ChatThread } from '@/components/chat/chat-thread'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Column, Row } from '@/components/ui/row'
import { wordReply } from '@/lib/intercom/standing'
import { type Entry, isSent, type SentEntry } from '@/lib/intercom/thread'
import { intercomStore } from '@/lib/stores/intercom'
import { useAppStore } from '@/lib/use-app'
import { StandingStrip } from './standing-strip'

export function ThreadDialog({ onClose }: { onClose(): void }) {
  const { t, i18n } = useTranslation('intercom')
  const { entries, unread, retry, markRead } = useAppStore(intercomStore, (intercom) => intercom)
  const bubbles = useMemo(
    () => entries.map((entry) => bubbleOf(i18n, entry, retry)),
    [entries, i18n, retry]
  )
  useEffect(markRead, [markRead, unread])
  const back = <BackButton onSelect={onClose} />

  return (
    <Dialog full title={t('title')} onClose={onClose}>
      <Column className="w-full max-w-4xl flex-1 self-center">
        <StandingStrip />
        {bubbles.length > 0 ? (
          <ChatThread label={t('thread')} messages={bubbles} footer={back} />
        ) : (
          <>
            <EmptyState icon={DoorOpen} title={t('empty.title')} text={t('empty.text')} />
            <Row>{back}</Row>
          </>
        )}
      </Column>
    </Dialog>
  )
}

function bubbleOf(i18n: I18n, entry: Entry, retry: (entry: SentEntry) => void): ChatMessage {
  const { t } = i18n
  const { id } = entry
  const time = new Date(entry.at)
  if (!isSent(entry)) {
    const note = t('intercom:note.from', { name: entry.from, time })
    return { id, mine: false, text: wordReply(i18n, entry), note }
  }
  const bubble = { id, mine: true, text: entry.text }
  if (entry.reached.length > 0) {
    return {
      ...bubble,
      note: t('intercom:note.reached', { names: entry.reached.join(', '), time }),
    }
  }
  const note = t(`intercom:note.${entry.status}`)
  if (entry.status !== 'failed') return { ...bubble, tone: 'waiting', note }
  const action = {
    label: t('support:retry'),
    icon: RotateCw,
    sends: true,
    onSelect: () => retry(entry),
  }
  return { ...bubble, tone: 'failed', note, action }
}
