import ExternalLink from 'lucide-react-native/icons/external-link'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { type LinkOffer, linkStore } from '@/lib/stores/link'
import { noticeStore } from '@/lib/stores/notices'
import { useActions, useAppStore } from '@/lib/use-app'
import { CodeCard } from './code-card'

export function LinkCode() {
  const { t } = useTranslation(['assistant', 'common'])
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
      <CodeCard offer={offer} label={t('link.qr')} waiting={t('link.waiting')} />
      <Row>
        <Button label={t('common:cancel')} icon={X} onSelect={cancel} className="flex-1" />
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
