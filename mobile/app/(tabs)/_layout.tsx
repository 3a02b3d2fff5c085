import { Tabs } from 'expo-router/js-tabs'
import { CrashGuard } from '@/components/shell/crash-guard'
import { Screen } from '@/components/shell/screen'
import { TabBar } from '@/components/shell/tab-bar'
import { useLook } from '@/components/ui/use-look'

export default function TabsLayout() {
  const { short, colours } = useLook()
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <CrashGuard frame={Screen}>{children}</CrashGuard>}
      screenOptions={{
        headerShown: false,
        tabBarPosition: short ? 'left' : 'bottom',
        sceneStyle: { backgroundColor: colours.page },
      }}
    />
  )
}
