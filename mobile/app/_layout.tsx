import { Stack } from 'expo-router'
import { AppFrame } from '@/components/shell/app-frame'
import { STILL_STACK } from '@/components/shell/still-stack'
import { profileStore } from '@/lib/stores/profile'
import { useAppStore } from '@/lib/use-app'

export default function RootLayout() {
  const setupDone = useAppStore(profileStore, (profiles) => profiles.setupDone)
  return (
    <AppFrame>
      <Stack screenOptions={STILL_STACK}>
        <Stack.Protected guard={setupDone}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!setupDone}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  )
}
