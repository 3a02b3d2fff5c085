import { setAudioModeAsync } from 'expo-audio'
import { expect, test, vi } from 'vitest'
import { createMicrophone } from '@/lib/device/microphone'

const failing = vi.hoisted(() => ({ step: '' }))

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }))
vi.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => new Uint8Array(1)
  },
}))
vi.mock('expo-audio', () => {
  const step = (name) => async () => name === failing.step && Promise.reject(new Error(name))
  class AudioRecorder {
    uri = 'file:///take.m4a'
    prepareToRecordAsync = step('preparing')
    stop = step('stopping')
    record() {}
    release() {}
  }
  return {
    AudioModule: { AudioRecorder },
    RecordingPresets: { HIGH_QUALITY: {} },
    setAudioModeAsync: vi.fn(),
  }
})

test.each(['nothing', 'preparing', 'stopping'])(
  'the app speaks in silent mode during and after a take in which %s fails',
  async (step) => {
    failing.step = step
    setAudioModeAsync.mockClear()
    const microphone = createMicrophone()
    const [take] = await Promise.allSettled([microphone.start().then(microphone.stop)])
    expect(take.status).toBe(step === 'nothing' ? 'fulfilled' : 'rejected')
    expect(setAudioModeAsync.mock.calls.flat()).toMatchObject([
      { playsInSilentMode: true, allowsRecording: true },
      { playsInSilentMode: true, allowsRecording: false },
    ])
  }
)
