import { useTranslation } from 'react-i18next'
import { SettingChips, SettingStepper, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { FitText } from '@/components/ui/fit-text'
import { POINTER_SOURCES } from '@/lib/profile'
import { lidsOf, shutScore } from '@/lib/tracking/blink'
import type { Face } from '@/lib/tracking/face-frame'
import { useSetting } from '@/lib/use-app'
import { FaceStatus } from './face-status'
import { ScoreMeter } from './score-meter'

const smileOf = (face: Face) => face.smile

export function AdvancedPage() {
  const { t } = useTranslation(['tracking', 'settings'])
  const wording = useWording()
  const [source] = useSetting('pointerSource')
  const [blinkThreshold] = useSetting('blinkThreshold')
  const [smileThreshold] = useSetting('smileThreshold')
  return (
    <SettingsPage title={t('settings:topics.head-gaze-advanced.title')} withTryIt>
      <FaceStatus />
      <>
        <SettingChips
          setting="pointerSource"
          label={t('pointWith')}
          options={POINTER_SOURCES.map((value) => ({ value, label: t(`sources.${value}.label`) }))}
        />
        <FitText variant="caption" className="mx-1">
          {t(`sources.${source}.description`)}
        </FitText>
      </>
      <SettingStepper {...wording('horizontalGain')} unit="times" />
      <SettingStepper {...wording('verticalGain')} unit="times" />
      <SettingStepper {...wording('cursorSize')} unit="points" />
      <SettingToggle {...wording('repeatEveryKey')} />
      <>
        <ScoreMeter
          label={t('meters.lids')}
          scoreOf={lidsOf}
          marks={[blinkThreshold, shutScore(blinkThreshold)]}
        />
        <SettingStepper {...wording('blinkThreshold')} unit="percent" />
        <SettingStepper {...wording('shortestBlinkMs')} unit="seconds" />
      </>
      <>
        <ScoreMeter label={t('meters.smile')} scoreOf={smileOf} marks={[smileThreshold]} />
        <SettingStepper {...wording('smileThreshold')} unit="percent" />
      </>
    </SettingsPage>
  )
}
