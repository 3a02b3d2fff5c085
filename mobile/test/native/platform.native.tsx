import { renderHook } from '@testing-library/react-native'
import { reloadAppAsync } from 'expo'
import { router } from 'expo-router'
import * as Speech from 'expo-speech'
import { BackHandler, Platform } from 'react-native'
import { useAndroidActivity } from '@/components/shell/use-android-activity'
import { createSpeechEngine } from '@/lib/device/speech'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }))
jest.mock('expo-router', () => ({ router: { canGoBack: jest.fn() } }))
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: async () => {},
  getAvailableVoicesAsync: async () => [],
}))

const ANDROID = Platform.OS === 'android'
const engineStarted = () => new Promise(setImmediate)

beforeEach(() => jest.clearAllMocks())

test('twice the speed is twice the speed', async () => {
  const engine = createSpeechEngine()
  await engineStarted()
  for (const rate of [0.5, 1, 2]) engine.speak('hello', { rate })
  const rates = Speech.speak.mock.calls.map(([, { rate }]) => rate)
  expect(rates).toEqual([0.5, 1, ANDROID ? 2 : 4 / 3])
})

test("what is stopped while Android's engine starts never reaches it", async () => {
  const engine = createSpeechEngine()
  engine.speak('first try', { rate: 1 })
  engine.stop()
  engine.speak('second try', { rate: 1 })
  await engineStarted()
  const texts = Speech.speak.mock.calls.map(([text]) => text)
  expect(texts).toEqual(ANDROID ? ['second try'] : ['first try', 'second try'])
})

test('on Android, Back stays in the app, and a remade activity gets a new speech engine', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  const first = renderHook(useAndroidActivity)
  const swallowed = [false, true].flatMap((canGoBack) => {
    router.canGoBack.mockReturnValue(canGoBack)
    return listen.mock.calls.map(([, onBack]) => onBack())
  })
  expect(swallowed).toEqual(ANDROID ? [true, false] : [])
  expect(reloadAppAsync).not.toHaveBeenCalled()

  first.unmount()
  renderHook(useAndroidActivity)
  expect(reloadAppAsync).toHaveBeenCalledTimes(ANDROID ? 1 : 0)
})
