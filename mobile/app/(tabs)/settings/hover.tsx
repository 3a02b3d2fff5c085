import Mouse from 'lucide-react-native/icons/mouse'
import { useTranslation } from 'react-i18next'
import { SettingStepper, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { TryOut } from '@/components/tracking/try-out'
import { StatusStrip } from '@/components/ui/status-strip'

export default function HoverSettings() {
  const { t } = useTranslation('access')
  const wording = useWording()
  return (
    <SettingsPage title={t('methods.hover.label')}>
      <StatusStrip
        icon={Mouse}
        mood="plain"
        label={t('hover.label')}
        description={t('hover.description')}
      />
      <SettingStepper {...wording('dwellMs')} unit="seconds" />
      <SettingStepper {...wording('cursorSize')} unit="points" />
      <SettingToggle {...wording('repeatEveryKey')} />
      <TryOut />
    </SettingsPage>
  )
}
