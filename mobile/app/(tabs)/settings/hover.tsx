import { useTranslation } from 'react-i18next'
import { SettingStepper, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { HoverAdvice } from '@/components/tracking/hover-advice'
import { TryOutRow } from '@/components/try-out/try-out-offer'

export default function HoverSettings() {
  const { t } = useTranslation('access')
  const wording = useWording()
  return (
    <SettingsPage title={t('methods.hover.label')} withTryIt>
      <HoverAdvice />
      <SettingStepper {...wording('dwellMs')} unit="seconds" />
      <SettingStepper {...wording('cursorSize')} unit="points" />
      <SettingToggle {...wording('repeatEveryKey')} />
      <TryOutRow methods={['hover']} />
    </SettingsPage>
  )
}
