import type { BottomTabBarProps } from 'expo-router/js-tabs'
import House from 'lucide-react-native/icons/house'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Settings from 'lucide-react-native/icons/settings'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Star from 'lucide-react-native/icons/star'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { Target } from '@/components/access/target'
import { PicturesIcon } from '@/components/symbols/pictures-icon'
import { Badge } from '@/components/ui/badge'
import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { ToneContext, useLook } from '@/components/ui/use-look'
import { shows } from '@/lib/controls'
import { profileStore } from '@/lib/stores/profile'
import { supportStore } from '@/lib/stores/support'
import { supporterTurnStore } from '@/lib/stores/supporter-turn'
import { useActions, useAppStore, usePictured } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'

const TABS = [
  { route: 'index', name: 'speak', icon: MessageSquareText },
  { route: 'favourites', name: 'favourites', icon: Star },
  { route: 'assistant', name: 'assistant', icon: Sparkles },
  { route: 'home', name: 'home', icon: House },
  { route: 'settings', name: 'settings', icon: Settings },
] as const

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('speak')
  const { short } = useLook()
  const unread = useAppStore(supportStore, (support) => support.unread)
  const pictured = usePictured()
  const tabs = useAppStore(profileStore, ({ profile }) =>
    TABS.filter(({ name }) => name === 'speak' || name === 'settings' || shows(profile, name))
  )
  return (
    <ScanGroup order="tabs" oneRow name={t('rows.tabs')}>
      <View
        role="tablist"
        className={cn(
          'border-divider bg-card',
          short ? 'w-[76px] border-r' : 'h-[54px] flex-row border-t tablet:h-[68px]'
        )}>
        {tabs.map((tab) => (
          <Tab
            key={tab.route}
            {...tab}
            icon={pictured && tab.name === 'speak' ? PicturesIcon : tab.icon}
            chosen={state.routes[state.index].name === tab.route}
            unread={tab.route === 'settings' ? unread : 0}
            navigation={navigation}
          />
        ))}
      </View>
    </ScanGroup>
  )
}

type TabProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, 'navigation'> & { chosen: boolean; unread: number }

const Tab = memo(function Tab({ route, name, icon, chosen, unread, navigation }: TabProps) {
  const { t } = useTranslation()
  const { tablet, short, textScale } = useLook()
  const supporterTurn = useActions(supporterTurnStore)
  const label = t(`tabs.${name}`)
  const [wasOpened, setWasOpened] = useState(chosen)
  if (chosen && !wasOpened) setWasOpened(true)
  const variant = chosen ? 'title' : 'label'
  return (
    <Target
      {...{ label, chosen }}
      supporterHold={route === 'settings'}
      prepare={wasOpened ? undefined : () => navigation.preload(route)}
      onSelect={(via) => {
        if (route === 'settings' && via === 'touch') supporterTurn.begin()
        navigation.navigate(route)
      }}
      role="tab"
      detail={unread > 0 ? t('unread', { unread }) : undefined}
      className="flex-1 items-center justify-center gap-0.5 tablet:flex-row tablet:gap-2">
      <ToneContext value={chosen ? 'accent' : 'muted'}>
        {chosen && (
          <View
            className={cn(
              'absolute rounded-full bg-accent',
              short ? 'left-0 h-1/2 w-[3px]' : 'top-0 h-[3px] w-1/2'
            )}
          />
        )}
        <View>
          <Icon shape={icon} size={icon === PicturesIcon ? (tablet ? 40 : 26) : tablet ? 24 : 22} />
          <Badge count={unread} className="absolute -right-2.5 -top-1.5" />
        </View>
        {tablet ? (
          <Text variant={variant} size={17}>
            {label}
          </Text>
        ) : (
          <FitText variant={variant} size={12 * textScale} centred>
            {label}
          </FitText>
        )}
      </ToneContext>
    </Target>
  )
})
