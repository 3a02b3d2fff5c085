import { useIsFocused } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { lockStore } from '@/lib/stores/lock'
import { useAppStore } from '@/lib/use-app'
import { HoldLock } from './hold-lock'
import { PinLock } from './pin-lock'

export function LockScreen() {
  const { t } = useTranslation()
  const hasPin = useAppStore(lockStore, (lock) => lock.hasPin)
  // Leaving ends any hold, challenge or wait that has begun.
  const focused = useIsFocused()
  return (
    <Screen title={t('tabs.settings')}>
      {focused && hasPin === true && <PinLock />}
      {focused && hasPin === false && <HoldLock />}
    </Screen>
  )
}
