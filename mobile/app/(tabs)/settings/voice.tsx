import { router } from 'expo-router'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Play from 'lucide-react-native/icons/play'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { VolumeStepper } from '@/components/comfort/level-steppers'
import { PhoneCallsRow } from '@/components/settings/phone-calls-row'
import { SettingStepper } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { useWording } from '@/components/settings/use-wording'
import { useVoiceInUse } from '@/components/setup/use-voice-wording'
import { Button } from '@/components/ui/button'
import { LinkRow } from '@/components/ui/choice-row'
import { phoneCallStore } from '@/lib/stores/phone-calls'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'

export default function VoiceSettings() {
  const { t } = useTranslation(['settings', 'setup', 'voice'])
  const wording = useWording()
  const voice = useVoiceInUse()
  const { announce } = useActions(speechStore)
  const reachesCalls = useAppStore(phoneCallStore, (calls) => calls.permission !== 'unsupported')
  return (
    <SettingsPage
      title={t('topics.voice.title')}
      actions={
        <Button
          label={t('voice.listen')}
          icon={Play}
          variant="primary"
          className="flex-1"
          onSelect={() => announce(t('setup:voices.sample'))}
        />
      }>
      <LinkRow
        icon={Volume2}
        label={t('voice.choose')}
        description={`${voice ?? t('setup:voices.none.title')}. ${t('voice.more')}`}
        onSelect={() => router.navigate('/settings/voices')}
      />
      <SettingStepper {...wording('rate')} unit="times" />
      <SettingStepper {...wording('pitch')} unit="times" />
      <VolumeStepper />
      <LinkRow
        icon={AudioLines}
        label={t('voice:recordings.title')}
        description={t('voice:recordings.summary')}
        onSelect={() => router.navigate('/settings/recordings')}
      />
      {reachesCalls && <PhoneCallsRow />}
    </SettingsPage>
  )
}
