import ExternalLink from 'lucide-react-native/icons/external-link'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import { QrCode } from '@/components/ui/qr-code'
import { Row } from '@/components/ui/row'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import { type LinkOffer, linkStore } from '@/lib/stores/link'
import { noticeStore } from '@/lib/stores/notices'
import { useActions, useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'

export function LinkCode() {
  const { t } = useTranslation(['assistant', 'common'])
  const { short } = useLook()
  const offer = useAppStore(linkStore, (link) => link.offer)
  const { cancel } = useActions(linkStore)
  const { show } = useActions(noticeStore)

  function openPage({ verificationUrlComplete }: LinkOffer) {
    Linking.openURL(verificationUrlComplete).catch(() =>
      show({ text: t('link.noBrowser'), tone: 'error' })
    )
  }

  return (
    <>
      <Card
        className={cn(
          'flex-1 items-center justify-center gap-3 tablet:gap-6',
          short && 'flex-row gap-8'
        )}>
        {offer ? <Steps offer={offer} /> : <Spinner large />}
      </Card>
      <Row>
        <Button label={t('common:cancel')} onSelect={cancel} className="flex-1" />
        <Button
          label={t('link.openHere')}
          icon={ExternalLink}
          variant="primary"
          touchOnly
          disabled={!offer}
          onSelect={() => offer && openPage(offer)}
          className="flex-[2]"
        />
      </Row>
    </>
  )
}

function Steps({ offer }: { offer: LinkOffer }) {
  const { t } = useTranslation('assistant')
  const { tablet } = useLook()
  return (
    <>
      <QrCode text={offer.verificationUrlComplete} label={t('link.qr')} side={tablet ? 280 : 176} />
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
          <Text variant="caption">{t('link.waiting')}</Text>
        </View>
      </View>
    </>
  )
}
