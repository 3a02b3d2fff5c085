import { useFocusEffect } from 'expo-router'
import ExternalLink from 'lucide-react-native/icons/external-link'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import House from 'lucide-react-native/icons/house'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { type ReactNode, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '@/components/shell/screen'
import { Button } from '@/components/ui/button'
import { Icon, type IconShape } from '@/components/ui/icon'
import { PagedStack } from '@/components/ui/paged-stack'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { entitlementStore } from '@/lib/stores/entitlement'
import { purchaseStore } from '@/lib/stores/purchases'
import { useAppStore } from '@/lib/use-app'
import { PlanOptions } from './plan-options'
import { PlanStatus } from './plan-status'
import { useBehindPin } from './use-behind-pin'

export function PlanScreen({ footer }: { footer?: ReactNode }) {
  const { t } = useTranslation('plan')
  const { entitlement, endingSoon, refresh } = useAppStore(entitlementStore, (plan) => plan)
  const { busyWith, loadPrices, restore, manage } = useAppStore(
    purchaseStore,
    (purchases) => purchases
  )
  const behindPin = useBehindPin()
  useFocusEffect(
    useCallback(() => void Promise.all([loadPrices(), refresh()]), [loadPrices, refresh])
  )
  if (!entitlement) return null

  const subscribed = entitlement.willRenew || entitlement.expiresAt !== null
  const storeSheet = { touchOnly: true, disabled: busyWith !== null, className: 'flex-1' }
  return (
    <Screen title={t('title')}>
      <View className="w-full max-w-4xl flex-1 self-center">
        <PagedStack footer={footer}>
          <PlanStatus entitlement={entitlement} endingSoon={endingSoon} />
          <Note icon={House} title={t('hub.title')} text={t('hub.text')} />
          {entitlement.status !== 'lifetime' && <PlanOptions current={entitlement.status} />}
          <Row>
            <Button {...storeSheet} label={t('restore')} icon={RotateCcw} onSelect={restore} />
            {subscribed && (
              <Button
                {...storeSheet}
                label={t('manage')}
                icon={ExternalLink}
                onSelect={behindPin(manage)}
              />
            )}
          </Row>
          <Note icon={HeartHandshake} title={t('free.title')} text={t('free.text')} />
        </PagedStack>
      </View>
    </Screen>
  )
}

function Note({ icon, title, text }: { icon: IconShape; title: string; text: string }) {
  return (
    <View className="flex-row items-center gap-3 px-3 py-1 tablet:px-5 tablet:py-4">
      <Icon shape={icon} size={24} tone="accent" />
      <View className="flex-1">
        <Text variant="label" className="font-semibold">
          {title}
        </Text>
        <Text variant="caption">{text}</Text>
      </View>
    </View>
  )
}
