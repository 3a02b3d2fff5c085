import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import { relayStore } from '@/lib/stores/relay'
import { useAppStore } from '@/lib/use-app'

/** Stands in place of the steps that cannot be made until the home has our script. */
export function BedSetup() {
  const { t } = useTranslation('assistant')
  const address = useAppStore(relayStore, (relay) => relay.address)
  return (
    <Card className="flex-[2] justify-center border-ink bg-function py-1">
      <View className="max-h-40 flex-1">
        <FitText variant="title" centred>
          {t('bed.needsScript')}
        </FitText>
        <FitText variant="body" centred fill lines={4}>
          {t('bed.whyScript')}
        </FitText>
        <FitText variant="heading" centred>
          {`${address}/bed-script`}
        </FitText>
      </View>
    </Card>
  )
}
