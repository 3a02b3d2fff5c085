import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import type { Microphone } from '@/lib/speech/audio'
import { setAudioSession } from './audio-session'

const SILENCE = -160

export function createMicrophone(): Microphone {
  let recorder: AudioRecorder | undefined

  async function release(uri = recorder?.uri) {
    recorder?.release()
    recorder = undefined
    await setAudioSession('playing')
    const file = uri ? new File(uri) : null
    if (file?.exists) file.delete()
  }

  return {
    check: async () => (await getRecordingPermissionsAsync()).status,
    request: async () => (await requestRecordingPermissionsAsync()).status,
    async start() {
      try {
        await setAudioSession('recording')
        recorder = new AudioModule.AudioRecorder(recorderOptions())
        await recorder.prepareToRecordAsync()
        recorder.record()
      } catch (cause) {
        await release()
        throw cause
      }
    },
    level: () => recorder?.getStatus().metering ?? SILENCE,
    async stop() {
      const uri = recorder?.uri
      try {
        await recorder?.stop()
        if (!uri) throw new Error('Nothing was recorded.')
        return await new File(uri).bytes()
      } finally {
        await release(uri)
      }
    },
  }
}

/** The recorder's constructor reads this system's options from the top level. */
function recorderOptions() {
  const { ios, android, web, ...shared } = RecordingPresets.HIGH_QUALITY
  const own = Platform.OS === 'ios' ? ios : android
  return { ...shared, ...own, numberOfChannels: 1, isMeteringEnabled: true }
}
