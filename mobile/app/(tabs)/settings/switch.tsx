import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CueVoiceDialog } from '@/components/settings/cue-voice-dialog'
import { SettingStepper, SettingToggle } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { SwitchKeyRow } from '@/components/settings/switch-key-row'
import { SwitchCount, SwitchSource } from '@/components/settings/switch-source'
import { useWording } from '@/components/settings/use-wording'
import { TryOutRow } from '@/components/try-out/try-out-offer'
import { LinkRow } from '@/components/ui/choice-row'
import { useSetting } from '@/lib/use-app'

export default function SwitchSettings() {
  const { t } = useTranslation('settings')
  const wording = useWording()
  const [source] = useSetting('switchSource')
  const [count] = useSetting('switchCount')
  const [cues] = useSetting('spokenCues')
  const [secondVoice] = useSetting('secondCueVoice')
  const [choosingVoice, setChoosingVoice] = useState(false)
  return (
    <SettingsPage
      title={t('topics.switch.title')}
      withTryIt
      dialogs={choosingVoice && <CueVoiceDialog onClose={() => setChoosingVoice(false)} />}>
      <SwitchSource />
      <SwitchCount />
      <SettingStepper {...wording('scanMs')} unit="seconds" />
      {source === 'keys' && count === 2 && (
        <SwitchKeyRow setting="advanceKey" label={t('switch.advanceKey')} />
      )}
      {source === 'keys' && <SwitchKeyRow setting="selectKey" label={t('switch.selectKey')} />}
      <SettingStepper {...wording('shortestPressMs')} unit="seconds" />
      <SettingStepper {...wording('switchRepeatMs')} unit="seconds" />
      <SettingStepper {...wording('firstItemPauseMs')} unit="seconds" />
      <SettingToggle {...wording('spokenCues')} />
      {cues && <SettingStepper {...wording('cueVolume')} unit="percent" />}
      {cues && <SettingToggle {...wording('secondCueVoice')} />}
      {cues && secondVoice && (
        <LinkRow label={t('switch.cueVoice')} onSelect={() => setChoosingVoice(true)} />
      )}
      <TryOutRow methods={['switch']} />
    </SettingsPage>
  )
}
