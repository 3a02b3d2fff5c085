import { createAudioPlayer } from 'expo-audio'
import { getLocales } from 'expo-localization'
import * as Speech from 'expo-speech'
import { Platform } from 'react-native'
import chimeSound from '@/assets/sounds/chime.wav'
import type { SpeechEngine, SpeechRequest } from '@/lib/services'
import { setAudioSession } from './audio-session'
import { listPersonalVoiceIds } from './speech-access'

export function createSpeechEngine(): SpeechEngine {
  void setAudioSession('playing')
  // A player that ends would otherwise close the audio session, and cut off the words that follow.
  const chime = createAudioPlayer(chimeSound, { keepAudioSessionActive: true })

  // Android holds on to whatever it is given while its engine starts, even through a stop, and then
  // says it all. The list of voices comes once the engine has started.
  let starting: Promise<void> | null =
    Platform.OS === 'android'
      ? Promise.allSettled([Speech.getAvailableVoicesAsync()]).then(() => void (starting = null))
      : null
  let stops = 0

  return {
    maxTextLength: Speech.maxSpeechInputLength,
    async listVoices() {
      const [voices, personalIds] = await Promise.all([
        Speech.getAvailableVoicesAsync(),
        listPersonalVoiceIds(),
      ])
      const region = getLocales()[0].regionCode
      return voices
        .filter(worksOffline)
        .sort((a, b) => merit(b, region) - merit(a, region))
        .map(({ identifier, name, language, quality }) => ({
          id: identifier,
          name,
          language,
          enhanced: quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.'),
          personal: personalIds.includes(identifier),
        }))
    },
    speak(text, request) {
      const stopsBefore = stops
      if (starting) void starting.then(() => stops === stopsBefore && say(text, request))
      else say(text, request)
    },
    stop() {
      stops++
      // With no engine there is nothing to stop, and the next `speak` reports it.
      Speech.stop().catch(() => undefined)
    },
    playChime: () => void chime.seekTo(0).finally(() => chime.play()),
  }
}

function say(text: string, { voiceId, rate, onDone, ...options }: SpeechRequest) {
  Speech.speak(text, {
    ...options,
    voice: voiceId,
    // Above 1, the scale of iOS is three times as steep: its 2 is four times the usual speed.
    rate: Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate,
    useApplicationAudioSession: true,
    onDone,
    onStopped: onDone,
  })
}

// Android has no flag for this, and names its online voices instead.
function worksOffline(voice: Speech.Voice | Speech.WebVoice) {
  return 'localService' in voice ? voice.localService : !voice.identifier.includes('network')
}

/** iOS reports premium voices as ordinary ones, and lists its robotic and joke voices among them. */
function merit({ identifier, language, quality }: Speech.Voice, region: string | null) {
  return (
    4 * Number(identifier.includes('.premium.')) +
    2 * Number(quality === Speech.VoiceQuality.Enhanced) +
    Number(language.endsWith(`-${region}`)) -
    8 * Number(/eloquence|speech\.synthesis\.voice/.test(identifier))
  )
}
