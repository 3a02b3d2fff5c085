import KeyRound from 'lucide-react-native/icons/key-round'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { LinkRow } from '@/components/ui/choice-row'
import { Row } from '@/components/ui/row'
import { linkStore } from '@/lib/stores/link'
import { noticeStore } from '@/lib/stores/notices'
import { useActions, useApp, useAppStore, useOnline } from '@/lib/use-app'

export function SignInPrompt() {
  const { t } = useTranslation(['assistant', 'answers'])
  const app = useApp()
  const online = useOnline()
  const status = useAppStore(linkStore, (link) => link.status)
  const { begin, recheck } = useActions(linkStore)
  const { show } = useActions(noticeStore)

  function tellFailure() {
    const { failureReason } = linkStore(app).getState()
    if (!failureReason) return
    show({ text: online ? t(`failure.${failureReason}`) : t('link.offline'), tone: 'error' })
  }
  const signIn = () => void begin().then(tellFailure)

  if (status === 'unlinked') {
    return (
      <LinkRow label={t('link.signIn')} description={t('answers:signInWhy')} onSelect={signIn} />
    )
  }
  if (status !== 'expired') return null
  return (
    <Row>
      <Button
        label={t('link.expired.title')}
        icon={KeyRound}
        variant="primary"
        onSelect={signIn}
        className="flex-[3]"
      />
      <Button
        label={t('checkAgain')}
        icon={RotateCw}
        onSelect={() => void recheck().then(tellFailure)}
        className="flex-[2]"
      />
    </Row>
  )
}
