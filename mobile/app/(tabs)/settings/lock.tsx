import KeyRound from 'lucide-react-native/icons/key-round'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NewPinDialog } from '@/components/lock/new-pin-dialog'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow } from '@/components/ui/choice-row'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { StatusStrip } from '@/components/ui/status-strip'
import { lockStore } from '@/lib/stores/lock'
import { useActions, useAppStore } from '@/lib/use-app'

export default function LockSettings() {
  const { t } = useTranslation(['lock', 'settings'])
  const hasPin = useAppStore(lockStore, (lock) => lock.hasPin)
  const { setPin } = useActions(lockStore)
  const [dialog, setDialog] = useState<'new' | 'remove' | null>(null)
  const close = () => setDialog(null)
  const status = hasPin ? 'byPin' : 'byHold'

  return (
    <SettingsPage
      title={t('settings:topics.lock.title')}
      dialogs={
        <>
          {dialog === 'new' && <NewPinDialog onClose={close} />}
          {dialog === 'remove' && (
            <ConfirmDialog
              title={t('remove.title')}
              text={t('remove.text')}
              confirmLabel={t('remove.label')}
              onConfirm={() => setPin(null)}
              onClose={close}
            />
          )}
        </>
      }>
      <StatusStrip
        icon={Lock}
        label={t(`${status}.label`)}
        description={t(`${status}.description`)}
      />
      <LinkRow
        icon={KeyRound}
        label={t(hasPin ? 'changePin' : 'setPin')}
        onSelect={() => setDialog('new')}
      />
      {hasPin && (
        <LinkRow icon={LockOpen} label={t('remove.label')} onSelect={() => setDialog('remove')} />
      )}
    </SettingsPage>
  )
}
