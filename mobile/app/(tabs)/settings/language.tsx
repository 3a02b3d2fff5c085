import { useTranslation } from 'react-i18next'
import { SettingChips } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { LanguageChoices } from '@/components/setup/language-choices'
import { Section } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { THEME_CHOICES } from '@/lib/profile'

export default function LanguageSettings() {
  const { t } = useTranslation('settings')
  return (
    <SettingsPage title={t('topics.language.title')}>
      <Section label={t('language')}>
        <LanguageChoices />
      </Section>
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
    </SettingsPage>
  )
}
