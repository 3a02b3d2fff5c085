import { Stack, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { LockScreen } from '@/components/lock/lock-screen'
import { STILL_STACK } from '@/components/shell/still-stack'
import { TryOutDialog } from '@/components/try-out/try-out-dialog'
import { lockStore } from '@/lib/stores/lock'
import { supporterTurnStore } from '@/lib/stores/supporter-turn'
import { useActions, useAppStore } from '@/lib/use-app'

export const unstable_settings = { anchor: 'index' }

export default function SettingsLayout() {
  const open = useAppStore(lockStore, (lock) => lock.open)
  const { close } = useActions(lockStore)
  const { end } = useActions(supporterTurnStore)
  useFocusEffect(useCallback(() => close, [close]))
  useFocusEffect(useCallback(() => end, [end]))
  if (!open) return <LockScreen />
  return (
    <>
      <Stack screenOptions={STILL_STACK} />
      <TryOutDialog />
    </>
  )
}
