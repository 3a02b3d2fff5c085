import { useTranslation } from 'react-i18next'
import { SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'

export default function KeyboardSettings() {
  const { t } = useTranslation('settings')
  const wording = useWording()
  return (
    <SettingsPage title={t('topics.keyboard.title')}>
      <SettingToggle {...wording('fasterTyping')} />
      <SettingToggle {...wording('fewerSuggestions')} />
      <SettingToggle {...wording('largeKeys')} />
      <SettingToggle {...wording('traceWords')} />
    </SettingsPage>
  )
}
