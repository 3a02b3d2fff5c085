import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { microphoneStore } from '@/lib/stores/microphone'
import { audio, recordingApp } from './recording-app'

let own, device, microphone, level

beforeEach(async () => {
  level = -20
  device = {
    check: async () => 'undetermined',
    request: vi.fn(async () => 'granted'),
    start: vi.fn(async () => {}),
    level: () => level,
    stop: vi.fn(async () => audio(2)),
  }
  own = await recordingApp({ microphone: device })
  microphone = microphoneStore(own.app).getState
  await own.recordings().save('Hello', audio(1))
  vi.useFakeTimers()
})
afterEach(() => vi.useRealTimers())

async function talkFor(ms) {
  await microphone().record('Hello')
  await vi.advanceTimersByTimeAsync(ms)
}

test('the microphone is asked for only by Record, and a refusal records nothing', async () => {
  microphone().checkPermission()
  expect(device.request).not.toHaveBeenCalled()
  device.request.mockResolvedValue('denied')
  await talkFor(0)
  expect(microphone()).toMatchObject({ stage: 'idle', problem: 'denied' })
  expect(device.start).not.toHaveBeenCalled()
})

test('a take outlasts a double press and a breath, ends by itself, and is played back', async () => {
  await Promise.all([talkFor(200), microphone().record('Hello')])
  await microphone().finish()
  level = -70
  await vi.advanceTimersByTimeAsync(2500)
  expect(microphone().stage).toBe('recording')
  await vi.advanceTimersByTimeAsync(1000)
  expect(own.audioFor('Hello')).toEqual(audio(2))
  expect([device.start.mock.calls.length, own.device.played.length]).toEqual([1, 1])
})

test('in a room that is never quiet, a take ends after a minute', async () => {
  await talkFor(60_500)
  expect(own.audioFor('Hello')).toEqual(audio(2))
})

test('silence replaces nothing', async () => {
  level = -160
  await talkFor(10_500)
  expect(microphone().problem).toBe('silent')
  expect(own.audioFor('Hello')).toEqual(audio(1))
})

test.each([
  ['Cancel', () => microphone().cancel()],
  ['speech', () => own.speech().say('Help')],
  ['an alert', () => own.speech().alert('The battery is low.')],
  ['leaving the app', () => own.device.setForeground(false)],
])('%s closes the microphone, and keeps the earlier recording', async (_, interrupt) => {
  await talkFor(1000)
  interrupt()
  await vi.advanceTimersByTimeAsync(0)
  expect([microphone().stage, device.stop.mock.calls.length]).toEqual(['idle', 1])
  expect(own.audioFor('Hello')).toEqual(audio(1))
})

test.each([
  ['its dialog has closed', () => microphone().cancel()],
  ['speech has begun', () => own.speech().say('Help')],
])('a microphone that opens after %s is closed again', async (_, interrupt) => {
  device.start.mockImplementation(async () => interrupt())
  await talkFor(0)
  expect([microphone().stage, device.stop.mock.calls.length]).toEqual(['idle', 1])
})
