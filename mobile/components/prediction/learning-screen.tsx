import { router } from 'expo-router'
import Eraser from 'lucide-react-native/icons/eraser'
import MessageSquareX from 'lucide-react-native/icons/message-square-x'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow } from '@/components/ui/choice-row'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { historyStore } from '@/lib/stores/history'
import { noticeStore } from '@/lib/stores/notices'
import { predictionStore } from '@/lib/stores/prediction'
import { useActions } from '@/lib/use-app'

export function LearningScreen() {
  const { t } = useTranslation(['prediction', 'common'])
  const { show } = useActions(noticeStore)
  const clear = {
    learning: useActions(predictionStore).clearLearning,
    history: useActions(historyStore).clear,
  }
  const [asked, setAsked] = useState<keyof typeof clear>()
  const wording = (row: keyof typeof clear | 'pause' | 'words') => ({
    label: t(`${row}.label`),
    description: t(`${row}.description`),
  })

  const question = asked && (
    <ConfirmDialog
      destructive
      title={t(`${asked}.question`)}
      text={t(`${asked}.text`)}
      confirmLabel={t('common:clear')}
      onClose={() => setAsked(undefined)}
      onConfirm={async () => (await clear[asked]()) && show({ text: t(`${asked}.done`) })}
    />
  )

  return (
    <SettingsPage title={t('title')} dialogs={question}>
      <SettingToggle setting="learningPaused" {...wording('pause')} />
      <LinkRow
        {...wording('words')}
        icon={Eraser}
        onSelect={() => router.push('/settings/learned-words')}
      />
      <LinkRow {...wording('learning')} icon={RotateCcw} onSelect={() => setAsked('learning')} />
      <LinkRow {...wording('history')} icon={MessageSquareX} onSelect={() => setAsked('history')} />
    </SettingsPage>
  )
}
