import type { Permission, PhoneCalls } from '@/lib/speech/audio'
import { speechAccessModule as native } from '@/modules/expo-speech-access'

export const devicePersonalVoice: Permission = {
  check: async () => native?.personalVoiceStatus() ?? 'unsupported',
  request: async () => native?.requestPersonalVoice() ?? 'unsupported',
}

export const devicePhoneCalls: PhoneCalls = {
  check: async () => native?.callAudioStatus() ?? 'unsupported',
  request: async () => native?.requestCallAudio() ?? 'unsupported',
  sendAudio: async (on) => native?.sendAudioToCalls(on),
}

/** expo-speech lists a Personal Voice among the others once it is allowed, but does not mark it. */
export async function listPersonalVoiceIds(): Promise<string[]> {
  return native?.personalVoiceIds() ?? []
}
