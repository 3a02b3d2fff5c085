import fc from 'fast-check'
import { afterEach, expect, test, vi } from 'vitest'
import { PROOF, proofRoute } from '@/lib/access/trial'
import { accessStore } from '@/lib/stores/access'
import { accessTrialStore } from '@/lib/stores/access-trial'
import { profileStore } from '@/lib/stores/profile'
import { createTestDevice } from '../support/test-app'

afterEach(() => vi.useRealTimers())

const HEAD = { accessMethod: 'headGaze' }
const SWITCH = { accessMethod: 'switch' }

async function using(method, { inSetup = false } = {}) {
  const app = await (await createTestDevice()).launch()
  const settings = profileStore(app).getState
  settings().update(method)
  if (!inSetup) settings().finishSetup()
  vi.useFakeTimers()
  return { settings, trial: accessTrialStore(app).getState, access: accessStore(app).getState }
}

test.each([
  [{}, { accessMethod: 'swipe' }, 30_000],
  [{}, { touchHoldMs: 2000 }, 30_000],
  [{ scanMs: 3000 }, SWITCH, 90_000],
  [HEAD, { selectGesture: 'smile' }, 30_000],
  [HEAD, { pointerSource: 'eyes' }, 60_000],
  [{ ...HEAD, selectGesture: 'blink' }, { shortestBlinkMs: 450 }, 30_000],
  [{ ...HEAD, selectGesture: 'smile' }, { smileThreshold: 0.95 }, 30_000],
  [{ ...SWITCH, switchSource: 'blink' }, { blinkThreshold: 0.95 }, 30_000],
  [HEAD, { dwellMs: 300 }, 30_000],
  [HEAD, { pointerGain: 0.5 }, 30_000],
  [HEAD, { verticalGain: 3 }, 30_000],
  [HEAD, { smoothing: 0.95 }, 30_000],
  [{ accessMethod: 'hover' }, { dwellMs: 3000 }, 30_000],
  [SWITCH, { scanMs: 400 }, 30_000],
  [{ ...SWITCH, firstItemPauseMs: 2000 }, { firstItemPauseMs: 0 }, 30_000],
  [SWITCH, { switchCount: 2 }, 30_000],
  [SWITCH, { selectKey: 'KeyJ' }, 30_000],
  [SWITCH, { shortestPressMs: 1000 }, 42_000],
])('from %o, an unproved %o reverts after %i ms', async (method, change, ms) => {
  const { settings, trial } = await using(method)
  const { profile } = settings()
  settings().update(change)
  vi.advanceTimersByTime(ms - 1)
  expect(settings().profile).toMatchObject(change)
  expect(trial().endsAt).not.toBeNull()
  vi.advanceTimersByTime(1)
  expect(settings().profile).toEqual(profile)
})

test('a setting of another method needs no trial', async () => {
  const { settings } = await using({})
  settings().update({ switchCount: 2, shortestBlinkMs: 450, selectGesture: 'blink' })
  expect(settings().provenAccess).toBeNull()
})

test('a slower scan needs no trial', async () => {
  const { settings } = await using(SWITCH)
  settings().update({ scanMs: 3000, firstItemPauseMs: 1000 })
  expect(settings().provenAccess).toBeNull()
})

test('the trial does not cut in between two long dwells on a stepper', async () => {
  const { settings, trial } = await using({ ...HEAD, dwellMs: 3000 })
  settings().update({ dwellMs: 2900 })
  vi.advanceTimersByTime(3500)
  expect(trial().endsAt).toBeNull()
})

test('a stepper can be pressed several times before its one trial', async () => {
  const { settings, trial } = await using(SWITCH)
  for (const shortestPressMs of [50, 100, 150]) {
    settings().update({ shortestPressMs })
    vi.advanceTimersByTime(2000)
    expect(trial().endsAt).toBeNull()
  }
  vi.advanceTimersByTime(60_000)
  expect(settings().profile.shortestPressMs).toBe(0)
})

test('a slow user is given time to finish, and a wrong key starts the proof again', async () => {
  const { settings, trial } = await using({})
  settings().update(SWITCH)
  trial().choose(trial().route[0])
  trial().choose(0)
  for (let step = 0; step < PROOF.steps; step++) {
    expect(settings().provenAccess).not.toBeNull()
    vi.advanceTimersByTime(14_000)
    trial().choose(trial().route[0])
  }
  vi.advanceTimersByTime(60_000)
  expect(settings()).toMatchObject({ profile: SWITCH, provenAccess: null })
})

test('the third wrong key brings the old way back at once', async () => {
  const { settings, trial } = await using({})
  settings().update(SWITCH)
  for (let mistake = 0; mistake < 3; mistake++) trial().choose(0)
  expect(settings().profile.accessMethod).toBe('touch')
})

test('no route repeats a key or uses the one on which a highlight starts', () => {
  const chances = fc.array(fc.nat(99), { minLength: PROOF.steps, maxLength: PROOF.steps })
  const isSound = (each) => {
    const route = proofRoute(() => each.pop() / 100)
    return new Set(route).size === PROOF.steps && route.every((place) => place > 0)
  }
  fc.assert(fc.property(chances, isSound), { seed: 1 })
})

test.each([
  ['touch', {}, HEAD, false],
  ['touch', {}, SWITCH, false],
  ['touch', {}, { accessMethod: 'swipe' }, true],
  ['touch', SWITCH, { switchSource: 'screen' }, true],
  ['pointer', HEAD, { accessMethod: 'touch' }, true],
  ['switch', SWITCH, { switchCount: 2 }, true],
])('in Setup by %s, from %o to %o is on trial: %s', async (via, method, change, onTrial) => {
  const { settings, access } = await using(method, { inSetup: true })
  access().select('any', via)
  settings().update(change)
  expect(settings().provenAccess !== null).toBe(onTrial)
})
