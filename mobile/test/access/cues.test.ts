import { afterEach, expect, test, vi } from 'vitest'
import { cueFor, spokenLabel } from '@/lib/access/cues'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { createI18n } from '@/lib/i18n'
import { openPage } from '@/lib/keyboard/keyboard'
import { LANGUAGES } from '@/lib/profile'
import { accessStore } from '@/lib/stores/access'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { speechStore } from '@/lib/stores/speech'
import { voiceStore } from '@/lib/stores/voices'
import { createTestDevice } from '../support/test-app'
import { keysOf, SIZE } from './drive'

afterEach(() => vi.useRealTimers())

async function listening(rows: string[]) {
  const device = await createTestDevice()
  const app = await device.launch()
  const { registry, resize, send } = accessStore(app).getState()
  resize(SIZE)
  for (const { id, rect, group, ...traits } of keysOf(rows)) {
    registry.register(id, { traits, group, layer: SCREEN_LAYER, measure: () => rect, select() {} })
  }
  vi.useFakeTimers()
  profileStore(app).getState().update({ accessMethod: 'switch', spokenCues: true })
  return {
    app,
    device,
    heard: () => device.spoken.splice(0).map(({ text }) => text),
    async press(thenMs: number) {
      for (const down of [true, false]) send({ type: 'key', key: 'Space', down })
      await vi.advanceTimersByTimeAsync(thenMs)
    },
  }
}

test('cues name marks and the exit, and a typed key is echoed before the scan is read again', async () => {
  const { heard, press } = await listening(['a?', 'bcde'])
  await press(3100)
  expect(heard()).toEqual(['a, question mark', 'a', 'question mark', 'Leave this row', 'a'])
  await press(400)
  expect(heard().at(-1)).toBe('a')
  await vi.advanceTimersByTimeAsync(700)
  expect(heard()).toEqual(['a, question mark', 'b, e'])
})

test('in Rest cues go on for a minute, and again after a first step', async () => {
  const { app, heard } = await listening(['a', 'b'])
  const cuesIn = (ms: number) => vi.advanceTimersByTimeAsync(ms).then(() => heard().length)
  restStore(app).getState().rest()
  expect(await cuesIn(60_000)).toBe(60)
  expect(await cuesIn(60_000)).toBe(0)
  restStore(app).getState().ask('wake')
  expect(await cuesIn(2000)).toBe(2)
})

test.each(LANGUAGES)('in %s every key of every page has a cue that a voice can say', (language) => {
  const words = createI18n()
  const keys = ['letters', 'numbers', 'accents'].flatMap((page) =>
    openPage({ page, shifted: false }, { layout: 'qwerty', language, wide: false }).rows.flat()
  )
  const cues = keys.flatMap(({ text }) => (text ? spokenLabel(text, words) : []))
  expect(cues).toContain('comma')
  expect(cues.filter((cue) => !/[\p{L}\d]/u.test(cue))).toEqual([])
})

test('a long row goes by its name, and a row of pictures is read in order', () => {
  const cueWith = (traits) =>
    cueFor(
      { look: 'scan', lit: keysOf(['abcd']).map((key) => ({ ...key, ...traits })) },
      createI18n()
    )
  expect(cueWith({ picture: null })).toBe('a, b, c, d')
  expect(cueWith({ picture: null, group: { name: 'Other pages' } })).toBe('Other pages')
})

test('the cue that speech held back is given when the speech ends', async () => {
  const { app, heard } = await listening(['a', 'b'])
  speechStore(app).getState().say('Hello')
  await vi.advanceTimersByTimeAsync(1200)
  expect(heard()).toEqual(['a', 'Hello'])
  speechStore(app).getState().stop()
  await vi.advanceTimersByTimeAsync(10)
  expect(heard()).toEqual(['b'])
})

test.each([
  ['another installed voice', ['own', 'other'], null, { voiceId: 'other', pitch: 1 }],
  ['the chosen voice', ['own', 'other', 'third'], 'third', { voiceId: 'third', pitch: 1 }],
  ['another if that is gone', ['other', 'own'], 'third', { voiceId: 'other', pitch: 1 }],
  ['another pitch if there is one voice', ['own'], null, { voiceId: 'own', pitch: 1.5 }],
])('quieter cues take %s', async (_, installed, cueVoiceId, expected) => {
  const { app, device } = await listening(['a'])
  voiceStore(app).setState({ voices: installed.map((id) => ({ id, language: 'en-GB' })) })
  profileStore(app)
    .getState()
    .update({ voiceId: 'own', secondCueVoice: true, cueVoiceId, cueVolume: 0.3 })
  speechStore(app).getState().cue('a')
  expect(device.spoken.at(-1)).toMatchObject({ ...expected, volume: 0.3 })
  speechStore(app).getState().say('hello')
  expect(device.spoken.at(-1)).toMatchObject({ voiceId: 'own', pitch: 1, volume: 1 })
})
