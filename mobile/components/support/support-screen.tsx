import { useFocusEffect } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Pencil from 'lucide-react-native/icons/pencil'
import Send from 'lucide-react-native/icons/send'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { TextEntry } from '@/components/keyboard/text-entry'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { ToggleRow } from '@/components/ui/choice-row'
import { EmptyState } from '@/components/ui/empty-state'
import { Column, Row } from '@/components/ui/row'
import { StatusStrip } from '@/components/ui/status-strip'
import { useLook } from '@/components/ui/use-look'
import { supportStore } from '@/lib/stores/support'
import { useApp, useAppStore } from '@/lib/use-app'
import { SupportThread } from './support-thread'

export function SupportScreen() {
  const { t } = useTranslation(['support', 'common'])
  const { messages, draft, open, send, setDraft } = useAppStore(supportStore, (chat) => chat)
  const { short } = useLook()
  const [writing, setWriting] = useState(false)
  useFocusEffect(open)

  function stopWriting(text: string) {
    setDraft(text)
    setWriting(false)
  }

  function sendText(text: string) {
    stopWriting(text)
    void send()
  }

  return (
    <Screen title={t('title')}>
      <Column className="w-full max-w-4xl flex-1 self-center">
        <StatusStrip
          icon={Info}
          mood="plain"
          label={t('notUrgent.title')}
          description={t('notUrgent.text')}
        />
        {messages?.length === 0 ? (
          <EmptyState icon={LifeBuoy} title={t('empty.title')} text={t('empty.text')} />
        ) : (
          <SupportThread />
        )}
        {!short && <AttachLog />}
        <Row>
          <BackButton />
          {short && <AttachLog className="flex-[3]" />}
          <Button
            label={t(draft ? 'resume' : 'write')}
            icon={Pencil}
            variant="primary"
            className="flex-[2]"
            onSelect={() => setWriting(true)}
          />
        </Row>
      </Column>
      {writing && (
        <TextEntry
          title={t('entry')}
          value={draft}
          onChange={setDraft}
          onClose={stopWriting}
          submit={{ label: t('common:send'), icon: Send, onSelect: sendText }}
        />
      )}
    </Screen>
  )
}

function AttachLog({ className }: { className?: string }) {
  const { t } = useTranslation('support')
  const { attachLog, setAttachLog } = useAppStore(supportStore, (chat) => chat)
  const hasErrors = useStore(useApp().log.entries, (entries) => entries.length > 0)
  if (!hasErrors) return null
  return (
    <ToggleRow
      label={t('attachLog')}
      value={attachLog}
      onChange={setAttachLog}
      className={className}
    />
  )
}
