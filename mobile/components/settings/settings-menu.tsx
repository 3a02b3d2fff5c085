import { router } from 'expo-router'
import Accessibility from 'lucide-react-native/icons/accessibility'
import Archive from 'lucide-react-native/icons/archive'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import BookOpen from 'lucide-react-native/icons/book-open'
import Brain from 'lucide-react-native/icons/brain'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import DoorOpen from 'lucide-react-native/icons/door-open'
import House from 'lucide-react-native/icons/house'
import Eye from 'lucide-react-native/icons/eye'
import Info from 'lucide-react-native/icons/info'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Languages from 'lucide-react-native/icons/languages'
import Lock from 'lucide-react-native/icons/lock'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import MoonStar from 'lucide-react-native/icons/moon-star'
import Pointer from 'lucide-react-native/icons/pointer'
import ScanFace from 'lucide-react-native/icons/scan-face'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Sprout from 'lucide-react-native/icons/sprout'
import Trash from 'lucide-react-native/icons/trash'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '@/components/shell/screen'
import { Badge } from '@/components/ui/badge'
import { FitText } from '@/components/ui/fit-text'
import { IconTile } from '@/components/ui/icon'
import { Pager } from '@/components/ui/pager'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { EditOpenPage } from '@/components/vocabulary/edit-open-page'
import { usesSymbols } from '@/lib/controls'
import { profileStore } from '@/lib/stores/profile'
import { supportStore } from '@/lib/stores/support'
import { useAppStore } from '@/lib/use-app'

const TOPICS = [
  { page: 'access', icon: Accessibility },
  { page: 'head-gaze', icon: ScanFace },
  { page: 'eyes', icon: Eye },
  { page: 'switch', icon: CircleDot },
  { page: 'touch', icon: Pointer },
  { page: 'voice', icon: Volume2 },
  { page: 'keyboard', icon: Keyboard },
  { page: 'vocabulary', icon: BookOpen },
  { page: 'beginner', icon: Sprout },
  { page: 'learning', icon: Brain },
  { page: 'language', icon: Languages },
  { page: 'night', icon: MoonStar },
  { page: 'other-room', icon: DoorOpen },
  { page: 'assistant', icon: Sparkles },
  { page: 'devices', icon: House },
  { page: 'plan', icon: BadgeCheck },
  { page: 'support', icon: MessagesSquare },
  { page: 'data', icon: Archive },
  { page: 'deleted', icon: Trash },
  { page: 'lock', icon: Lock },
  { page: 'about', icon: Info },
] as const

export function SettingsMenu() {
  const { t } = useTranslation()
  const { tablet } = useLook()
  const symbols = useAppStore(profileStore, ({ profile }) => usesSymbols(profile))
  return (
    <Screen title={t('tabs.settings')}>
      <View testID="settings-menu" className="flex-1">
        <Pager
          items={TOPICS}
          keyOf={({ page }) => page}
          cell={tablet ? { width: 200, height: 80 } : { width: 160, height: 60 }}
          renderItem={(topic) => <Topic {...topic} />}
          footer={symbols ? <EditOpenPage /> : undefined}
        />
      </View>
    </Screen>
  )
}

function Topic({ page, icon }: (typeof TOPICS)[number]) {
  const { t } = useTranslation(['settings', 'common'])
  const { tablet } = useLook()
  const unread = useAppStore(supportStore, (support) => (page === 'support' ? support.unread : 0))
  return (
    <Tile
      label={t(`topics.${page}.title`)}
      detail={unread > 0 ? t('common:unread', { unread }) : undefined}
      onSelect={() => router.navigate(`/settings/${page}`)}
      className="flex-1 flex-row items-center gap-2 px-2 tablet:gap-4 tablet:px-4">
      <IconTile shape={icon} className="bg-page" />
      <View className="flex-1 gap-0.5">
        <FitText variant="heading" lines={2}>
          {t(`topics.${page}.title`)}
        </FitText>
        {tablet && (
          <FitText variant="caption" lines={2}>
            {t(`topics.${page}.summary`)}
          </FitText>
        )}
      </View>
      <Badge count={unread} className="absolute right-2 top-2" />
    </Tile>
  )
}
