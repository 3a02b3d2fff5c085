import { useTranslation } from 'react-i18next'
import type { en } from '@/locales/en'

/** The name and explanation of a setting, with the setting itself, as a control's props. */
export function useWording() {
  const { t } = useTranslation('settings')
  return <Name extends keyof typeof en.settings.items>(setting: Name) => {
    const name: keyof typeof en.settings.items = setting
    return { setting, label: t(`items.${name}.label`), description: t(`items.${name}.description`) }
  }
}
