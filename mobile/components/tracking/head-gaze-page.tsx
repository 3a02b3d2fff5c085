import { router } from 'expo-router'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useTranslation } from 'react-i18next'
import { GestureChips } from '@/components/settings/gesture-chips'
import { SettingStepper } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { TryOutRow } from '@/components/try-out/try-out-offer'
import { LinkRow } from '@/components/ui/choice-row'
import { FaceStatus, FixedExposureNote } from './face-status'

export function HeadGazePage() {
  const { t } = useTranslation('settings')
  const wording = useWording()
  return (
    <SettingsPage title={t('topics.head-gaze.title')} withTryIt>
      <FaceStatus />
      <SettingStepper {...wording('dwellMs')} unit="seconds" />
      <SettingStepper {...wording('pointerGain')} unit="times" />
      <SettingStepper {...wording('smoothing')} unit="percent" />
      <GestureChips />
      <TryOutRow methods={['headGaze']} />
      <LinkRow
        icon={SlidersHorizontal}
        label={t('topics.head-gaze-advanced.title')}
        description={t('topics.head-gaze-advanced.summary')}
        onSelect={() => router.push('/settings/head-gaze-advanced')}
      />
      <FixedExposureNote />
    </SettingsPage>
  )
}
