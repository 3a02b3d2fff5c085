import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useTranslation } from 'react-i18next'
import { SettingChips, SettingStepper, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { CameraProblem } from '@/components/tracking/camera-banner'
import { LinkRow } from '@/components/ui/choice-row'
import { Text } from '@/components/ui/text'
import { SELECT_GESTURES, ZONE_COUNTS } from '@/lib/profile'
import { eyesStore } from '@/lib/stores/eyes'
import { noticeStore } from '@/lib/stores/notices'
import { useActions } from '@/lib/use-app'
import { PracticeRow } from './practice-row'

export function EyesPage() {
  const { t } = useTranslation(['eyes', 'tracking'])
  const wording = useWording()
  const { forget } = useActions(eyesStore)
  const { show } = useActions(noticeStore)

  return (
    <SettingsPage title={t('title')}>
      <CameraProblem />
      <PracticeRow />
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
      <SettingChips
        setting="selectGesture"
        label={t('tracking:selectWith')}
        options={SELECT_GESTURES.map((value) => ({
          value,
          label: t(`tracking:gestures.${value}`),
        }))}
      />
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
