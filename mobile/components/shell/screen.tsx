import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { InReach } from '@/components/access/scan-group'
import { Page, type PageProps } from '@/components/ui/page'
import { cn } from '@/lib/utils/cn'

/** The outside of every route. Put a route's dialogs inside it, so that they leave with it. */
export function Screen(props: PageProps) {
  return (
    <WhileFocused>
      <Page {...props} />
    </WhileFocused>
  )
}

/** A browser keeps the style and layout of a screen that is hidden in this way. */
function WhileFocused({ children }: { children: ReactNode }) {
  const focused = useIsFocused()
  return (
    <View
      className={cn('flex-1 web:[contain:strict]', !focused && 'web:[content-visibility:hidden]')}>
      <InReach when={focused}>{children}</InReach>
    </View>
  )
}
