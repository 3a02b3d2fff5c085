import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { listUtterances } from '@/db/utterances'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { speechStore } from '@/lib/stores/speech'
import { createTestDevice } from '../support/test-app'

const CALL = 'I need help, please come.'

let device, app, speech

beforeEach(async () => {
  device = await createTestDevice()
  const voice = (id) => ({ id, name: id, language: 'en-GB', enhanced: false })
  device.services.speech.listVoices = async () => [voice('default'), voice('chosen')]
  app = await device.launch()
  speech = speechStore(app).getState
  vi.useFakeTimers()
  await vi.advanceTimersByTimeAsync(0)
})
afterEach(() => vi.useRealTimers())

const said = () => device.spoken.map(({ text }) => text)

test('a voice that does not start in 2 s gives way to the default, and then to large type', async () => {
  profileStore(app).getState().update({ voiceId: 'chosen' })
  speech().announce('The voice is loaded')
  const tried = []
  device.services.speech.speak = (_, { voiceId }) => tried.push(voiceId)
  speech().say('Turn me over')
  await vi.advanceTimersByTimeAsync(1999)
  expect(tried).toEqual(['chosen'])
  await vi.advanceTimersByTimeAsync(2001)
  expect(tried).toEqual(['chosen', 'default'])
  expect(speech().unspoken).toEqual({ text: 'Turn me over', reason: 'engineFailed' })
  expect(await listUtterances(app.db)).toHaveLength(1)
})

test('a voice that is gone is reported once', async () => {
  profileStore(app).getState().update({ voiceId: 'gone' })
  const shown = []
  noticeStore(app).subscribe(({ notice }) => notice && shown.push(notice.text))
  for (const text of ['one', 'two']) {
    speech().say(text)
    await vi.advanceTimersByTimeAsync(0)
  }
  expect(device.spoken.map(({ voiceId }) => voiceId)).toEqual(['default', 'default'])
  expect(shown).toEqual([expect.stringContaining('default voice')])
})

test('text longer than the engine takes is said in order, until Speak interrupts it', () => {
  device.services.speech.maxTextLength = 5
  speech().say('One. Two. Three')
  device.spoken[0].onDone()
  speech().say('Wait')
  device.spoken[1].onDone()
  expect([said(), speech().speaking]).toEqual([['One.', 'Two.', 'Wait'], true])
})

test("neither a cue nor a reply cuts off the user's own words", () => {
  speech().say('Mine')
  speech().cue('row')
  speech().announce('Reply')
  expect(said()).toEqual(['Mine'])
  device.spoken[0].onDone()
  device.spoken[1].onDone()
  speech().cue('row')
  expect(said()).toEqual(['Mine', 'Reply', 'row'])
})

test('Call chimes and asks for help, and during a rest takes two steps close together', async () => {
  const chime = vi.spyOn(device.services.speech, 'playChime')
  const rest = restStore(app).getState
  rest().rest()
  rest().call()
  await vi.advanceTimersByTimeAsync(30_000)
  expect([rest().asked, chime.mock.calls.length]).toEqual([null, 0])
  rest().call()
  rest().confirm()
  await vi.advanceTimersByTimeAsync(1000)
  expect([said(), chime.mock.calls.length, rest().resting]).toEqual([[CALL], 1, true])
})

test('a queue that is stopped goes on from the segment that was cut off', async () => {
  const segments = ['One.', 'Two.', 'Three.'].map((text) => ({ text }))
  speech().sayQueue({ segments, position: 0 })
  device.spoken[0].onDone()
  speech().stop()
  expect(speech()).toMatchObject({ speaking: false, queue: { position: 1 } })
  speech().sayQueue(speech().queue)
  device.spoken[2].onDone()
  device.spoken[3].onDone()
  expect([said(), speech().speaking]).toEqual([['One.', 'Two.', 'Two.', 'Three.'], false])
})

test('when the voice fails part way, the large type shows what is left', () => {
  speech().sayQueue({ segments: ['One.', 'Two.', 'Three.'].map((text) => ({ text })), position: 0 })
  device.services.speech.speak = (_, { onError }) => onError()
  device.spoken[0].onDone()
  expect(speech().unspoken.text).toBe('Two. Three.')
})

test('a cold voice that takes 4 s to start speaks once, in that voice', async () => {
  const tried = []
  device.services.speech.speak = (_, { voiceId, onStart }) => {
    tried.push(voiceId)
    setTimeout(onStart, 4000)
  }
  for (const voiceId of ['default', 'chosen', 'chosen']) {
    profileStore(app).getState().update({ voiceId })
    speech().say('Good morning')
    await vi.advanceTimersByTimeAsync(voiceId === 'default' ? 4500 : 600_000)
  }
  expect([tried, speech().unspoken]).toEqual([['default', 'chosen', 'chosen'], null])
})

test('pressing Speak again and again does not hold back the large type', async () => {
  device.services.speech.speak = () => {}
  for (let press = 0; press < 7; press++) {
    speech().say('Turn me over')
    await vi.advanceTimersByTimeAsync(1000)
  }
  expect(speech().unspoken?.text).toBe('Turn me over')
})

test('pressing Call again and again lets its words come, and calls anew once they end', async () => {
  const chime = vi.spyOn(device.services.speech, 'playChime')
  for (let press = 0; press < 5; press++) {
    speech().call()
    await vi.advanceTimersByTimeAsync(300)
  }
  expect([said(), chime.mock.calls.length]).toEqual([[CALL], 1])
  device.spoken[0].onDone()
  speech().call()
  expect(chime).toHaveBeenCalledTimes(2)
})

test("answers are said in turn, and silencing them spares the user's own words", () => {
  for (const text of ['One', 'Two', 'Three']) speech().reply(text)
  device.spoken[0].onDone()
  speech().silenceReplies()
  expect([said(), speech().speaking]).toEqual([['One', 'Two'], false])
  speech().say('Mine')
  speech().silenceReplies()
  expect(speech().speaking).toBe(true)
})
