import BellRing from 'lucide-react-native/icons/bell-ring'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { DialogInPlace } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/row'
import { restStore } from '@/lib/stores/rest'
import { useActions, useAppStore } from '@/lib/use-app'

/** The second step lies away from the first, and comes second in a scan: repeating one is no answer. */
export function RestDialog() {
  const { t } = useTranslation('access')
  const { resting, asked } = useAppStore(restStore, (rest) => rest)
  const { ask, confirm } = useActions(restStore)
  if (!resting) return null

  return (
    <DialogInPlace full title={t('resting.title')} onClose={() => ask(null)}>
      <EmptyState
        icon={asked === 'call' ? BellRing : Moon}
        title={t(`resting.${asked ?? 'paused'}.title`)}
        text={t(`resting.${asked ?? 'paused'}.text`)}
      />
      <Row key={asked} className="h-24 tablet:h-36">
        {asked ? (
          <Button
            label={t('resting.stay')}
            icon={Moon}
            onSelect={() => ask(null)}
            className="flex-[2]"
          />
        ) : (
          <Button
            label={t('resting.wakeUp')}
            icon={Sun}
            variant="tinted"
            onSelect={() => ask('wake')}
            className="flex-[2]"
          />
        )}
        <View className="flex-1" />
        {asked ? (
          <Button
            label={t(`resting.${asked}.confirm`)}
            icon={asked === 'call' ? BellRing : Sun}
            variant={asked === 'call' ? 'alert' : 'primary'}
            onSelect={confirm}
            className="flex-[2]"
          />
        ) : (
          <View className="flex-[2]" />
        )}
      </Row>
    </DialogInPlace>
  )
}
