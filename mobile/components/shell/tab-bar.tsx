import type { BottomTabBarProps } from 'expo-router/js-tabs'
import House from 'lucide-react-native/icons/house'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Settings from 'lucide-react-native/icons/settings'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Target, type TargetProps } from '@/components/access/target'
import { Zone } from '@/components/access/zone'
import { FitText } from '@/components/ui/fit-text'
import { Icon, type IconShape } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { ToneContext, useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/cn'

const TABS = [
  { route: 'index', name: 'speak', icon: MessageSquareText },
  { route: 'favourites', name: 'favourites', icon: Star },
  { route: 'assistant', name: 'assistant', icon: Sparkles },
  { route: 'home', name: 'home', icon: House },
  { route: 'settings', name: 'settings', icon: Settings },
] as const

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation()
  const { short } = useLook()
  return (
    <Zone order="tabs" grouped>
      <View
        role="tablist"
        className={cn(
          'border-divider bg-card',
          short ? 'w-[76px] border-r' : 'h-[54px] flex-row border-t tablet:h-[68px]'
        )}>
        {TABS.map(({ route, name, icon }) => (
          <Tab
            key={route}
            label={t(`tabs.${name}`)}
            icon={icon}
            chosen={state.routes[state.index].name === route}
            supporterHold={route === 'settings'}
            onSelect={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Zone>
  )
}

function Tab({ icon, ...target }: TargetProps & { icon: IconShape }) {
  const { tablet, textScale } = useLook()
  const variant = target.chosen ? 'title' : 'label'
  return (
    <Target
      {...target}
      role="tab"
      className="flex-1 items-center justify-center gap-0.5 px-0.5 tablet:flex-row tablet:gap-2">
      <ToneContext value={target.chosen ? 'accent' : 'muted'}>
        {target.chosen && (
          <View className="absolute top-0 h-[3px] w-1/2 rounded-b-full bg-accent" />
        )}
        <Icon shape={icon} size={tablet ? 24 : 22} />
        {tablet ? (
          <Text variant={variant} size={17}>
            {target.label}
          </Text>
        ) : (
          <FitText variant={variant} size={12 * textScale} centred>
            {target.label}
          </FitText>
        )}
      </ToneContext>
    </Target>
  )
}
