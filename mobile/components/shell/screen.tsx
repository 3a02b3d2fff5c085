import { useIsFocused } from 'expo-router'
import { View } from 'react-native'
import { InReach } from '@/components/access/scan-group'
import { Page, type PageProps } from '@/components/ui/page'
import { cn } from '@/lib/utils/cn'

/** The outside of every route. Put a route's dialogs inside it, so that they leave with it. */
export function Screen(props: PageProps) {
  const focused = useIsFocused()
  return (
    <View className={cn('flex-1', !focused && 'web:invisible')}>
      <InReach when={focused}>
        <Page {...props} />
      </InReach>
    </View>
  )
}
