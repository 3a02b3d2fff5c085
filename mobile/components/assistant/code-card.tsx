import type { LinkStart } from '@glancewell/core/contract/link'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import { QrCode } from '@/components/ui/qr-code'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/utils/cn'

type Offer = Pick<LinkStart, 'code' | 'verificationUrl' | 'verificationUrlComplete'>

type CodeCardProps = { offer?: Offer | null; label: string; waiting: string }

/** A code for one of the relay's pages, to scan or to type on another device. */
export function CodeCard({ offer, ...wording }: CodeCardProps) {
  const { short } = useLook()
  return (
    <Card
      className={cn(
        'flex-1 items-center justify-center gap-3 tablet:gap-6',
        short && 'flex-row gap-8'
      )}>
      {offer ? <Steps {...wording} offer={offer} /> : <Asking />}
    </Card>
  )
}

function Asking() {
  const { t } = useTranslation('assistant')
  return (
    <>
      <Spinner large />
      <Text tone="muted">{t('link.asking')}</Text>
    </>
  )
}

function Steps({ offer, label, waiting }: CodeCardProps & { offer: Offer }) {
  const { t } = useTranslation('assistant')
  const { tablet } = useLook()
  return (
    <>
      <QrCode text={offer.verificationUrlComplete} label={label} side={tablet ? 280 : 176} />
      <View className="w-full max-w-md items-center gap-1.5 tablet:max-w-xl tablet:gap-3">
        <Text tone="muted" className="text-center">
          {t('link.scan')}
        </Text>
        <FitText variant="heading" tone="accent" centred lines={2}>
          {offer.verificationUrl}
        </FitText>
        <Text tone="muted" className="mt-2 text-center">
          {t('link.confirm')}
        </Text>
        <Text testID="link-code" variant="display" className="tracking-widest">
          {offer.code}
        </Text>
        <View className="mt-2 flex-row items-center gap-2">
          <Spinner />
          <Text variant="caption">{waiting}</Text>
        </View>
      </View>
    </>
  )
}
