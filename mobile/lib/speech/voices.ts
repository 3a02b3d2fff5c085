import type { Language, Profile } from '@/lib/profile'
import type { Voice } from '@/lib/services'

/** The language's default voice comes first. A Personal Voice is last, so it speaks only by choice. */
export function voicesFor(voices: Voice[] | null, language: Language) {
  const own = (voices ?? []).filter((voice) => voice.language.split(/[-_]/)[0] === language)
  return [...own.filter(({ personal }) => !personal), ...own.filter(({ personal }) => personal)]
}

/** The one that was chosen for cues, or else the first that is not the user's own. */
export function cueVoiceFor(voices: Voice[] | null, { language, voiceId, cueVoiceId }: Profile) {
  const installed = voicesFor(voices, language)
  const own = installed.find(({ id }) => id === voiceId) ?? installed.at(0)
  return installed.find(({ id }) => id === cueVoiceId) ?? installed.find((voice) => voice !== own)
}
