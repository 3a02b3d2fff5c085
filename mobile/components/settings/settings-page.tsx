import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { PagedStack } from '@/components/ui/paged-stack'

type SettingsPageProps = {
  title: string
  /** More buttons beside Back, each with `flex-1`. */
  actions?: ReactNode
  dialogs?: ReactNode
  children: ReactNode
}

export function SettingsPage({ title, actions, dialogs, children }: SettingsPageProps) {
  return (
    <Screen title={title}>
      <View className="w-full max-w-4xl flex-1 self-center">
        <PagedStack
          footer={
            <>
              <BackButton />
              {actions}
            </>
          }>
          {children}
        </PagedStack>
      </View>
      {dialogs}
    </Screen>
  )
}
