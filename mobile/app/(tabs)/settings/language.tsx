import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { ThemeChoice } from '@/components/settings/theme-choice'
import { LanguageChoices } from '@/components/setup/language-choices'
import { Section } from '@/components/ui/card'

export default function LanguageSettings() {
  const { t } = useTranslation('settings')
  return (
    <SettingsPage title={t('topics.language.title')}>
      <Section label={t('language')}>
        <LanguageChoices />
      </Section>
      <ThemeChoice />
    </SettingsPage>
  )
}
