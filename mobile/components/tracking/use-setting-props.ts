import { useTranslation } from 'react-i18next'
import type wording from '@/locales/en/tracking.json'

/** Gives a setting's name with its label and description, to spread onto its control. */
export function useSettingProps() {
  const { t } = useTranslation('tracking')
  type Worded = keyof typeof wording.settings
  const wordsFor = (setting: Worded) => ({
    label: t(`settings.${setting}.label`),
    description: t(`settings.${setting}.description`),
  })
  return <Name extends Worded>(setting: Name) => ({ setting, ...wordsFor(setting) })
}
