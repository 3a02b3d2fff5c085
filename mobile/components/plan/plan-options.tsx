import Calendar from 'lucide-react-native/icons/calendar'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Endless from 'lucide-react-native/icons/infinity'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { CARD_PADDING } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon'
import { StatusStrip } from '@/components/ui/status-strip'
import { Text } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import type { Product } from '@/lib/plan/billing'
import type { Entitlement } from '@/lib/plan/entitlement'
import { purchaseStore } from '@/lib/stores/purchases'
import { useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { useBehindPin } from './use-behind-pin'

const ICONS = { monthly: Calendar, yearly: CalendarRange, lifetime: Endless }

export function PlanOptions({ current }: { current: Entitlement['status'] }) {
  const { t } = useTranslation(['plan', 'common'])
  const { wide } = useLook()
  const { prices, products, loadPrices } = useAppStore(purchaseStore, (purchases) => purchases)

  if (prices === 'loading') {
    return <StatusStrip icon={Hourglass} mood="plain" label={t('pricesLoading')} />
  }
  if (prices === 'unreachable') {
    return (
      <StatusStrip
        icon={CloudOff}
        mood="warning"
        label={t('unreachable.title')}
        description={t('unreachable.text')}>
        <Button
          label={t('common:tryAgain')}
          variant="plain"
          className="w-24 tablet:w-44"
          onSelect={loadPrices}
        />
      </StatusStrip>
    )
  }
  return (
    <View className={cn('gap-gutter', wide && 'flex-row')}>
      {products.map((product) => (
        <PlanCard key={product.id} {...product} current={product.id === current} />
      ))}
    </View>
  )
}

function PlanCard({ id, price, current }: Product & { current: boolean }) {
  const { t } = useTranslation('plan')
  const { tablet, wide, short } = useLook()
  const { busyWith, purchase, manage } = useAppStore(purchaseStore, (purchases) => purchases)
  const behindPin = useBehindPin()
  const name = t(`product.${id}.name`)
  const terms = t(current ? 'current' : `product.${id}.terms`)
  return (
    <Tile
      label={name}
      detail={`${price}, ${terms}`}
      chosen={current}
      touchOnly
      risky={!current}
      busy={busyWith === id}
      disabled={busyWith !== null}
      onSelect={behindPin(current ? manage : () => purchase(id))}
      className={cn(
        'gap-3',
        wide && 'flex-1',
        tablet ? 'p-6' : ['flex-row items-center', CARD_PADDING]
      )}>
      {!short && <IconTile shape={current ? CircleCheck : ICONS[id]} />}
      <View className={cn('gap-0.5', tablet ? 'grow' : 'flex-1')}>
        <Text variant="heading" tone="ink">
          {name}
        </Text>
        <Text variant="caption">{terms}</Text>
      </View>
      <Text variant={tablet ? 'display' : 'title'} tone="accent">
        {price}
      </Text>
    </Tile>
  )
}
