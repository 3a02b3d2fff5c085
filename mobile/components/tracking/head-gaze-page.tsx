import { router } from 'expo-router'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useTranslation } from 'react-i18next'
import { SettingChips, SettingStepper } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { Button } from '@/components/ui/button'
import { SELECT_GESTURES } from '@/lib/profile'
import { FaceStatus, FixedExposureNote } from './face-status'
import { TryOut } from './try-out'

export function HeadGazePage() {
  const { t } = useTranslation('tracking')
  const wording = useWording()
  return (
    <SettingsPage
      title={t('title')}
      actions={
        <Button
          label={t('advanced')}
          icon={SlidersHorizontal}
          onSelect={() => router.push('/settings/head-gaze-advanced')}
          className="flex-1"
        />
      }>
      <FaceStatus />
      <SettingStepper {...wording('dwellMs')} unit="seconds" />
      <SettingStepper {...wording('pointerGain')} unit="times" />
      <SettingStepper {...wording('smoothing')} unit="percent" />
      <SettingChips
        setting="selectGesture"
        label={t('selectWith')}
        options={SELECT_GESTURES.map((value) => ({ value, label: t(`gestures.${value}`) }))}
      />
      <TryOut />
      <FixedExposureNote />
    </SettingsPage>
  )
}
