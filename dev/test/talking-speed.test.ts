import { join } from 'node:path'
import { range, sum } from 'd3-array'
import { expect, test } from 'vitest'
import { openModel } from '@/lib/prediction/model'
import { DEFAULT_PROFILE, type Language, LANGUAGES, type Profile } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'
import { createFrequencyCompleter } from '../bench/prediction/frequency-completer'
import { createLearner } from '../bench/prediction/learner'
import { countSelections, readSentences, shareSaved } from '../bench/prediction/typist'
import { createReader } from '../bench/rate/reader'
import { type Method, METHODS, simulate } from '../bench/rate/simulate'
import { DEVICES } from '../bench/rate/speak-layout'
import { createSpeakScreen } from '../bench/rate/speak-screen'
import { createSpeller } from '../bench/rate/speller'
import { createUser, USERS } from '../bench/rate/user'

const sentencesIn = (language: Language) =>
  readSentences(join(__dirname, `../bench/sentences/${language}.txt`))
const model = openModel(readModel('en'))
const conventional = () => ({ suggest: createFrequencyCompleter(model) })
const ours = () => createLearner(model)

function rateOf(method: Method, createEngine, settings: Partial<Profile> = {}, user = USERS.quick) {
  return simulate(sentencesIn('en'), { method, size: DEVICES.phone, settings, createEngine, user })
}

/** The time of each selection, by a user with no scatter, sway or spread. */
function timesOf(method: Method, ...ids: string[]) {
  const profile = { ...DEFAULT_PROFILE, ...METHODS[method].settings }
  const still = () => ({ x: 0, y: 0 })
  const user = {
    ...createUser(1),
    scatterDegrees: still,
    swayDegrees: still,
    reactionMs: () => 350,
  }
  const screen = createSpeakScreen(DEVICES.phone, profile, conventional())
  const attempt = METHODS[method].operate(user, profile, screen)
  return ids.map((id) => {
    const { scene } = screen.shown()
    const made = attempt(scene, scene.byId.get(id), 300)
    expect(made.selected).toBe(id)
    screen.select(id)
    return made
  })
}

test('a letter, a space and a suggestion each count as one selection', () => {
  const suggest = (before: string) =>
    before === 'a t' ? [{ label: 'tea', before: 'a tea ', probability: 1 }] : []
  expect(countSelections('a tea', suggest)).toBe(4)
})

test.each([
  ['one-switch', 1000 + 350 + 2 * 1000 + 350],
  ['two-switches', 300 + 500 + 350 + 2 * 500 + 350],
  ['swipe', 300 + 3 * 500 + 350],
] as const)('by %s the simulated user takes %i ms for "e"', (method, ms) => {
  expect(timesOf(method, 'key e')[0].ms).toBe(ms)
})

test('the simulated head moves by Fitts’s law, and steps off a key to type it twice', () => {
  const [, far, again] = timesOf('dwell', 'key q', 'key p', 'key p')
  const fitts = 200 + 200 * Math.log2(1 + (9 * 37.8) / 33.8)
  expect(Math.abs(far.reachingMs - fitts)).toBeLessThan(17)
  expect(far.ms).toBeGreaterThan(300 + fitts / 2 + 1000)
  expect(far.ms).toBeLessThan(300 + fitts + 1000)
  expect(again.reachingMs).toBeGreaterThan(2 * 350)
})

test.each([
  ['dwell', { dwellMs: 300 }],
  ['one-switch', { scanMs: 500 }],
] as const)(
  'too quick a %s makes wrong selections, and undoing them costs more',
  (method, pace) => {
    const [steady, hurried] = [{}, pace].map((settings) => rateOf(method, conventional, settings))
    expect(hurried.wrongShare).toBeGreaterThan(0.03)
    // Most cost two selections, but one that leaves the text as it was needs no undoing.
    expect(hurried.selections - steady.selections).toBeGreaterThan(
      1.5 * (hurried.wrong - steady.wrong)
    )
  }
)

test.each(['dwell', 'one-switch'] as const)('by %s, Faster typing keeps its lead', (method) => {
  const baseline = rateOf(method, conventional)
  const [usual, faster] = [false, true].map((fasterTyping) =>
    rateOf(method, ours, { fasterTyping })
  )
  expect(usual.wordsAMinute / baseline.wordsAMinute).toBeGreaterThan(1.3)
  expect(faster.wordsAMinute / baseline.wordsAMinute).toBeGreaterThan(1.9)
  expect(faster.wrong).toBeLessThanOrEqual(baseline.wrong)
})

test('the slower user pays for each word up to the first that fits, and overlooks one in ten', () => {
  const row = (...labels: string[]) =>
    labels.map((label) => ({ label, before: `i ${label} `, probability: 0.1 }))
  const read = createReader(1, USERS.slower)
  const looks = range(1000).map((turn) =>
    read(row(`am ${turn}`, 'want', 'need to'), 'i ', 'i want tea')
  )
  const [found, overlooked] = [1, undefined].map((at) => looks.filter(({ place }) => place === at))
  expect(new Set(found.map(({ ms }) => ms))).toEqual(new Set([450]))
  expect(new Set(overlooked.map(({ ms }) => ms))).toEqual(new Set([750]))
  expect(Math.abs(overlooked.length - 100)).toBeLessThan(25)
})

test('the slower user misspells one word in ten', () => {
  const misspell = createSpeller(1, USERS.slower, 'en')
  const wrong = sum(range(500), () => misspell('i want a glass of water').size)
  expect(Math.abs(wrong - 300)).toBeLessThan(40)
})

test.each(['dwell', 'one-switch'] as const)('by %s, the slower user gains as well', (method) => {
  const baseline = rateOf(method, conventional, {}, USERS.slower)
  const best = rateOf(method, ours, { fasterTyping: true, fewerSuggestions: true }, USERS.slower)
  expect(best.wordsAMinute / baseline.wordsAMinute).toBeGreaterThan(1.8)
  expect(best.wrongShare).toBeLessThanOrEqual(baseline.wrongShare)
})

test('with 1.5° of scatter, Faster typing errs less than the baseline', () => {
  const user = { ...USERS.quick, scatterDegrees: 1.5 }
  const faster = rateOf('dwell', ours, { fasterTyping: true }, user)
  expect(faster.wrongShare).toBeLessThan(rateOf('dwell', conventional, {}, user).wrongShare)
})

test('for the slower reader, tracing is quicker than the best dwell', () => {
  const [typed, traced] = [false, true].map((traceWords) =>
    simulate(sentencesIn('en'), {
      ...{ method: 'dwell', size: DEVICES.phone, user: USERS.slower, createEngine: ours },
      settings: { fasterTyping: true, fewerSuggestions: true, traceWords },
      rounds: 2,
    })
  )
  expect(traced.wordsAMinute / typed.wordsAMinute).toBeGreaterThan(1.12)
})

test.each(LANGUAGES)('in %s, prediction saves 10 points more than word frequency', (language) => {
  const model = openModel(readModel(language))
  const [saved, byFrequency] = [createLearner(model).suggest, createFrequencyCompleter(model)].map(
    (suggest) => shareSaved(sentencesIn(language), suggest)
  )
  expect(saved - byFrequency).toBeGreaterThan(0.1)
})
