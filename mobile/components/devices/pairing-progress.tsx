import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '@/components/shell/screen'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { PAIRING_STEPS } from '@/lib/stores/matter-pairing'

type PairingProgressProps = { step: (typeof PAIRING_STEPS)[number]; onCancel(): void }

export function PairingProgress({ step, onCancel }: PairingProgressProps) {
  const { t } = useTranslation(['devices', 'common'])
  const reached = PAIRING_STEPS.indexOf(step)
  return (
    <Screen title={t('add')}>
      <View className="w-full max-w-lg flex-1 justify-center self-center">
        <Card
          role="status"
          aria-label={t(`matter.step.${step}`)}
          className="gap-3 py-4 tablet:py-6">
          {PAIRING_STEPS.map((name, index) => (
            <View key={name} className="flex-row items-center gap-3">
              <View className="h-7 w-7 items-center justify-center">
                {index === reached && <Spinner />}
                {index < reached && <Icon shape={CircleCheck} size={24} tone="accent" />}
                {index > reached && <Icon shape={Circle} size={24} tone="muted" />}
              </View>
              <Text
                variant={index === reached ? 'heading' : 'body'}
                tone={index > reached ? 'muted' : 'ink'}
                className="flex-1">
                {t(`matter.step.${name}`)}
              </Text>
            </View>
          ))}
        </Card>
      </View>
      <Row className="w-full max-w-4xl self-center">
        <Button label={t('common:cancel')} icon={X} onSelect={onCancel} className="flex-1" />
      </Row>
    </Screen>
  )
}
