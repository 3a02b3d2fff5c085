import { setAudioModeAsync } from 'expo-audio'

/**
 * Speech sounds through the app's audio session, which by default obeys the mute switch. iOS takes
 * whatever a call leaves out as false, so every call states the whole mode.
 */
export function setAudioSession(use: 'playing' | 'recording') {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    allowsRecording: use === 'recording',
  })
}
