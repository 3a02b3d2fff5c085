import { useTranslation } from 'react-i18next'
import { SettingStepper, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { TryOutRow } from '@/components/try-out/try-out-offer'
import { Section } from '@/components/ui/card'

export default function TouchSettings() {
  const { t } = useTranslation(['settings', 'access'])
  const wording = useWording()
  return (
    <SettingsPage title={t('topics.touch.title')} withTryIt>
      <Section label={t('unsteadyHands')}>
        <SettingStepper {...wording('touchHoldMs')} unit="seconds" />
      </Section>
      <SettingToggle {...wording('touchSelectsOnRelease')} />
      <SettingStepper {...wording('touchRepeatMs')} unit="seconds" />
      <Section label={t('access:methods.swipe.label')}>
        <SettingStepper {...wording('swipeDistance')} unit="points" />
      </Section>
      <SettingToggle {...wording('spokenCues')} />
      <TryOutRow methods={['touch', 'swipe']} />
    </SettingsPage>
  )
}
