import KeyRound from 'lucide-react-native/icons/key-round'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NewPinDialog } from '@/components/lock/new-pin-dialog'
import { PinQuestion } from '@/components/lock/pin-lock'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { LinkRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { StatusStrip } from '@/components/ui/status-strip'
import { lockStore } from '@/lib/stores/lock'
import { useActions, useAppStore } from '@/lib/use-app'

export default function LockSettings() {
  const { t } = useTranslation(['lock', 'settings', 'common'])
  const hasPin = useAppStore(lockStore, (lock) => lock.hasPin)
  const { removePin } = useActions(lockStore)
  const [dialog, setDialog] = useState<'new' | 'remove' | null>(null)
  const close = () => setDialog(null)
  const status = hasPin ? 'byPin' : 'byHold'

  async function remove(pin: string) {
    const removed = await removePin(pin)
    if (removed) close()
    return removed
  }

  return (
    <SettingsPage
      title={t('settings:topics.lock.title')}
      dialogs={
        <>
          {dialog === 'new' && <NewPinDialog onClose={close} />}
          {dialog === 'remove' && (
            <Dialog
              full
              title={t('remove.title')}
              onClose={close}
              actions={<Button label={t('common:cancel')} onSelect={close} className="flex-1" />}>
              <PinQuestion onSubmit={remove} />
            </Dialog>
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
