import { useTranslation } from 'react-i18next'
import { Text } from '@/components/ui/text'
import { THEME_CHOICES } from '@/lib/profile'
import { SettingChips } from './profile-controls'

export function ThemeChoice() {
  const { t } = useTranslation('settings')
  return (
    <>
      <SettingChips
        setting="theme"
        label={t('theme.label')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      />
      <Text variant="caption" className="px-1">
        {t('theme.description')}
      </Text>
    </>
  )
}
