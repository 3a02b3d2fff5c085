import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useTranslation } from 'react-i18next'
import { GestureChips } from '@/components/settings/gesture-chips'
import { SettingChips, SettingStepper, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { CameraProblem } from '@/components/tracking/camera-banner'
import { TryOutRow } from '@/components/try-out/try-out-offer'
import { LinkRow } from '@/components/ui/choice-row'
import { Text } from '@/components/ui/text'
import { ZONE_COUNTS } from '@/lib/profile'
import { eyesStore } from '@/lib/stores/eyes'
import { noticeStore } from '@/lib/stores/notices'
import { useActions } from '@/lib/use-app'

export function EyesPage() {
  const { t } = useTranslation('eyes')
  const wording = useWording()
  const { forget } = useActions(eyesStore)
  const { show } = useActions(noticeStore)

  return (
    <SettingsPage title={t('title')}>
      <CameraProblem />
      <TryOutRow methods={['eyes']} />
      <>
        <SettingChips
          setting="eyeZones"
          label={t('zones')}
          options={ZONE_COUNTS.map((value) => ({ value, label: String(value) }))}
        />
        <Text variant="caption" className="px-1">
          {t('settings.zonesText')}
        </Text>
      </>
      <SettingStepper {...wording('dwellMs')} unit="seconds" />
      <GestureChips />
      {(['offerZones', 'eyeSounds'] as const).map((setting) => (
        <SettingToggle
          key={setting}
          setting={setting}
          label={t(`settings.${setting}.label`)}
          description={t(`settings.${setting}.description`)}
        />
      ))}
      <LinkRow
        icon={RotateCcw}
        label={t('settings.forget.label')}
        description={t('settings.forget.description')}
        onSelect={() => {
          forget()
          show({ text: t('settings.forget.done') })
        }}
      />
    </SettingsPage>
  )
}
