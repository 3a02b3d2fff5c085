import { useTranslation } from 'react-i18next'

/** One short line that says who can hear a Call. */
export function useCallReach() {
  return useTranslation().t('callForHelp')
}
