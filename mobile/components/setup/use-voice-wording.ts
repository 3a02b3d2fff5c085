import { useTranslation } from 'react-i18next'
import type { Voice } from '@/lib/services'
import { voicesFor } from '@/lib/speech/voices'
import { voiceStore } from '@/lib/stores/voices'
import { useAppStore, useSetting } from '@/lib/use-app'

/** A voice's name, and its kind and country in words. `number` is its place in the list. */
export function useVoiceWording() {
  const { t } = useTranslation('setup')
  // Hermes has no Intl.DisplayNames.
  const regions: Partial<Record<string, string>> = t('voices.regions', { returnObjects: true })
  return ({ name, language, personal, enhanced }: Voice, number: number) => {
    const kind = t(`voices.${personal ? 'personal' : enhanced ? 'natural' : 'standard'}`)
    const region = regions[language.split(/[-_]/).at(1)?.toUpperCase() ?? '']
    return {
      // Android names a voice by its id, which tells a person nothing.
      label: /^[a-z]{2,3}-\w{2,3}-/.test(name) ? t('voices.numbered', { number }) : name,
      description: region ? `${kind} · ${region}` : kind,
    }
  }
}

/** Names the voice that speaks. Undefined while the language has none. */
export function useVoiceInUse() {
  const { t } = useTranslation('settings')
  const wording = useVoiceWording()
  const [language] = useSetting('language')
  const [voiceId] = useSetting('voiceId')
  const voices = useAppStore(voiceStore, (state) => voicesFor(state.voices, language))
  const voice = voices.find(({ id }) => id === voiceId) ?? voices.at(0)
  return voice && t('inUse', { name: wording(voice, voices.indexOf(voice) + 1).label })
}
