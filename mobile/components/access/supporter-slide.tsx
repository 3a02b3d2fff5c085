import Pointer from 'lucide-react-native/icons/pointer'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { RING_RADIUS } from '@/lib/access/drivers/supporter-hold'
import { accessStore } from '@/lib/stores/access'
import { useAppStore } from '@/lib/use-app'

/** The ring to which a supporter's held finger must slide. */
export function SupporterSlide() {
  const { t } = useTranslation('access')
  const slideTo = useAppStore(accessStore, (access) => access.slideTo)
  if (!slideTo) return null

  return (
    <View
      testID="floating"
      className="pointer-events-none absolute inset-x-0 items-center gap-2"
      style={{ top: slideTo.y - RING_RADIUS }}>
      <View
        testID="supporter-ring"
        className="items-center justify-center rounded-full border-4 border-card bg-accent"
        style={{ width: 2 * RING_RADIUS, height: 2 * RING_RADIUS }}>
        <Icon shape={Pointer} tone="on-accent" size={36} />
      </View>
      <View className="max-w-64 rounded-xl border-4 border-card bg-ink px-3 py-2 tablet:max-w-sm">
        <Text variant="label" tone="page" className="text-center">
          {t('supporter.slide')}
        </Text>
      </View>
    </View>
  )
}
