import { useIsFocused } from 'expo-router'
import KeyRound from 'lucide-react-native/icons/key-round'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'
import { StatusStrip } from '@/components/ui/status-strip'
import { linkStore } from '@/lib/stores/link'
import { useActions, useAppStore, useOnline } from '@/lib/use-app'
import { LinkCode } from './link-code'

/** Shows its children unless the link has expired, and then the way to sign in again. */
export function LinkGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('assistant')
  const status = useAppStore(linkStore, (link) => link.status)
  const { begin, recheck } = useActions(linkStore)
  const isFocused = useIsFocused()

  if (status === 'loading') return null
  if (status === 'linked' || status === 'unlinked') return children
  if (status === 'linking') return isFocused && <LinkCode />
  return (
    <>
      <EmptyState
        icon={KeyRound}
        title={t('link.expired.title')}
        text={t('link.expired.text')}
        action={{ label: t('link.signIn'), onSelect: () => void begin() }}
        otherAction={{ label: t('checkAgain'), icon: RotateCw, onSelect: () => void recheck() }}
      />
      <LinkFailure />
    </>
  )
}

export function LinkFailure() {
  const { t } = useTranslation('assistant')
  const failureReason = useAppStore(linkStore, (link) => link.failureReason)
  const online = useOnline()
  if (!failureReason) return null
  const label = online ? t(`failure.${failureReason}`) : t('link.offline')
  return <StatusStrip icon={TriangleAlert} mood="warning" label={label} />
}
