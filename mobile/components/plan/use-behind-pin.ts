import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { lockStore } from '@/lib/stores/lock'
import { noticeStore } from '@/lib/stores/notices'
import { supporterTurnStore } from '@/lib/stores/supporter-turn'
import { useActions, useAppStore } from '@/lib/use-app'

/** The Plan screen also stands outside the lock. With a PIN set, what spends money leads there first. */
export function useBehindPin() {
  const { t } = useTranslation('lock')
  const locked = useAppStore(lockStore, ({ hasPin, open }) => hasPin !== false && !open)
  const { begin } = useActions(supporterTurnStore)
  const { show } = useActions(noticeStore)

  function askForPin() {
    begin()
    show({ text: t('pinToBuy') })
    router.navigate('/settings/plan', { withAnchor: true })
  }

  return (action: () => unknown) => (locked ? askForPin : action)
}
