import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceRow } from '@/components/ui/choice-row'
import { EmptyState } from '@/components/ui/empty-state'
import { Pager } from '@/components/ui/pager'
import { Row } from '@/components/ui/row'
import type { Voice } from '@/lib/services'
import { cueVoiceFor, voicesFor } from '@/lib/speech/voices'
import { profileStore } from '@/lib/stores/profile'
import { speechStore } from '@/lib/stores/speech'
import { voiceStore } from '@/lib/stores/voices'
import { useActions, useAppStore } from '@/lib/use-app'
import { PersonalVoiceRow } from './personal-voice-row'
import { useVoiceWording } from './use-voice-wording'

const MOST_VOICES = 40
const PERSONAL_OFFER = { id: 'offer' }

/** Choosing a voice also plays it. */
export function VoiceList({ footer, forCues }: { footer?: ReactNode; forCues?: boolean }) {
  const { t } = useTranslation('setup')
  const { profile, update } = useAppStore(profileStore, (profiles) => profiles)
  const wording = useVoiceWording()
  const { announce, cue } = useActions(speechStore)
  const listed = useAppStore(voiceStore, (state) => state.voices)
  const canAsk = useAppStore(voiceStore, (state) => state.personalVoice !== 'unsupported')
  const voices = voicesFor(listed, profile.language)
  const personal = voices.filter((voice) => voice.personal)
  const others = voices.filter((voice) => !voice.personal).slice(0, MOST_VOICES)
  const offer = canAsk && !forCues && personal.length === 0 ? [PERSONAL_OFFER] : []
  const voiceId = forCues ? cueVoiceFor(listed, profile)?.id : profile.voiceId
  const current = voices.find(({ id }) => id === voiceId) ?? voices[0]

  if (voices.length === 0) {
    const state = listed ? 'none' : 'looking'
    return (
      <>
        <EmptyState
          icon={listed ? VolumeX : Volume2}
          title={t(`voices.${state}.title`)}
          text={t(`voices.${state}.text`)}
        />
        {footer && <Row>{footer}</Row>}
      </>
    )
  }

  return (
    <Pager<Voice | typeof PERSONAL_OFFER>
      items={[...offer, ...personal, ...others]}
      keyOf={({ id }) => id}
      cell={{ width: 300, height: 60 }}
      sizing="filling"
      footer={footer}
      renderItem={(voice) =>
        !('name' in voice) ? (
          <PersonalVoiceRow />
        ) : (
          <ChoiceRow
            icon={Volume2}
            {...wording(voice, voices.indexOf(voice) + 1)}
            chosen={voice === current}
            fill
            onSelect={() => {
              update({ [forCues ? 'cueVoiceId' : 'voiceId']: voice.id })
              const play = forCues ? cue : announce
              play(t('voices.sample'))
            }}
          />
        )
      }
    />
  )
}
