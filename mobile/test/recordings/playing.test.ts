import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { listUtterances } from '@/db/utterances'
import { noticeStore } from '@/lib/stores/notices'
import { audio, recordingApp } from './recording-app'

let own, played

beforeEach(async () => {
  own = await recordingApp()
  played = own.device.played
  await own.recordings().save('I love you.', audio(1))
  await own.recordings().save('We’ll see', audio(2))
})
afterEach(() => vi.useRealTimers())

const said = () => own.device.spoken.map(({ text }) => text)

test('a recording takes the place of the voice, at the comfort volume, and joins the history', async () => {
  own.settings().update({ volume: 0.4 })
  own.speech().say('i love you')
  played[0].onStart(900)
  played[0].onDone()
  own.speech().say('Other words')
  expect(own.photos.files.get(played[0].file)).toEqual(audio(1))
  expect(said()).toEqual(['Other words'])
  expect(played[0].volume).toBe(own.device.spoken[0].volume)
  expect(played[0].volume).toBeLessThan(1)
  expect(await listUtterances(own.app.db)).toContainEqual(
    expect.objectContaining({ text: 'i love you' })
  )
})

test.each([
  ['I LOVE  YOU!', 1],
  ["we'll see", 1],
  ['I love you. We’ll see.', 2],
  ['I love you?', 0],
  ['well see', 0],
  ['“…I love you”.', 1],
  ['I love, you', 0],
  ['We’ll. See.', 0],
  ['I love you not', 0],
  ['I love you. Go away.', 0],
])('"%s" plays %i', (text, count) => {
  expect(own.recordings().findFor(text)).toHaveLength(count)
})

test('one that cannot play is said by the voice, and the next still plays', () => {
  own.speech().say('I love you. We’ll see.')
  played[0].onError(new Error('Cannot decode'))
  played[0].onDone()
  expect([said(), played.length]).toEqual([['I love you.'], 1])
  own.device.spoken[0].onDone()
  expect(played).toHaveLength(2)
})

test('one that ends without having sounded is said by the voice', () => {
  own.speech().say('I love you')
  played[0].onDone()
  expect(said()).toEqual(['I love you.'])
})

test('one that never starts is said after 2 s, by a voice that still gets time to load', async () => {
  vi.useFakeTimers()
  const speak = vi.spyOn(own.device.services.speech, 'speak').mockImplementation(() => {})
  own.speech().say('I love you')
  await vi.advanceTimersByTimeAsync(1999)
  expect(speak).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(4900)
  expect(speak).toHaveBeenCalledTimes(1)
})

test('Stop ends it, and so does its length when no end is reported', async () => {
  vi.useFakeTimers()
  const stop = vi.spyOn(own.device.services.recordingPlayer, 'stop')
  own.speech().say('I love you')
  own.speech().stop()
  played[0].onError(new Error('Stopped'))
  expect([stop.mock.calls.length, said()]).toEqual([1, []])

  own.speech().say('I love you')
  played[1].onStart(30_000)
  await vi.advanceTimersByTimeAsync(31_000)
  expect(own.speech().speaking).toBe(true)
  await vi.advanceTimersByTimeAsync(1000)
  expect(own.speech().speaking).toBe(false)
})

test('a replaced recording comes back with Undo, and the newer one waits in its place', async () => {
  await own.recordings().save('i love you', audio(3))
  expect(own.audioFor('I love you')).toEqual(audio(3))
  noticeStore(own.app).getState().notice.undo()
  await vi.waitFor(() => expect(own.audioFor('I love you')).toEqual(audio(1)))
  expect(await own.listDeleted()).toMatchObject([{ label: 'i love you' }])

  await own.deleted().empty()
  expect([...own.photos.files.values()]).toEqual([audio(1), audio(2)])
})
