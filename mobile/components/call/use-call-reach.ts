import { useTranslation } from 'react-i18next'
import { useStanding } from '@/components/intercom/use-standing'

/** One short line that says who can hear a Call. */
export function useCallReach() {
  const { t } = useTranslation()
  const { kind, text } = useStanding()
  return kind === 'unpaired' ? t('callForHelp') : text
}
