import { Children, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { PagedStack } from '@/components/ui/paged-stack'
import { useFit } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/utils/cn'
import { TryIt } from './try-it'

type SettingsPageProps = {
  title: string
  /** Keeps a few keys in view on every page, on which a change can be tried. */
  withTryIt?: boolean
  /** More buttons beside Back, each with `flex-1`. */
  actions?: ReactNode
  dialogs?: ReactNode
  children: ReactNode
}

const TWO_COLUMNS_FROM = { width: 976, cards: 6 }

export function SettingsPage({ title, withTryIt, actions, dialogs, children }: SettingsPageProps) {
  const { short, tablet, target } = useLook()
  const { width, height } = useWindowDimensions()
  // Between the zones for the eyes, the page is much narrower than the screen.
  const [isWide, measured] = useFit((page) => (page?.width ?? width) >= TWO_COLUMNS_FROM.width)
  // The count includes cards that are not shown, so one that comes or goes leaves the columns be.
  const twoColumns = tablet && isWide && Children.count(children) >= TWO_COLUMNS_FROM.cards
  // Its keys grow with whatever height the cards can spare.
  const tryIt = { height: Math.max(target, Math.round((height - 400) / 6)), content: <TryIt /> }

  return (
    <Screen title={title}>
      <View {...measured} className="flex-1">
        <View className={cn('w-full flex-1 self-center', !twoColumns && 'max-w-4xl')}>
          <PagedStack
            twoColumns={twoColumns}
            pinned={withTryIt && !short ? tryIt : undefined}
            footer={
              <>
                <BackButton />
                {withTryIt && short && <TryIt />}
                {actions}
              </>
            }>
            {children}
          </PagedStack>
        </View>
      </View>
      {dialogs}
    </Screen>
  )
}
