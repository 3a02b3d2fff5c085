import { randomLcg } from 'd3-random'
import { expect, test, vi } from 'vitest'
import { DEFAULT_PROFILE, type Profile, profileSchema } from '@/lib/profile'
import { accessStore } from '@/lib/stores/access'
import { accessTrialStore } from '@/lib/stores/access-trial'
import { eyesStore } from '@/lib/stores/eyes'
import { lockStore } from '@/lib/stores/lock'
import { supporterTurnStore } from '@/lib/stores/supporter-turn'
import { SCREEN_DEGREES } from '@/lib/tracking/aim'
import { STARS } from '@/lib/try-out/course'
import { head, nobody, presser, swiper, tapper } from './people'
import { createStage, type Person } from './stage'

const SEEDS = Number(process.env.SEEDS ?? 10)
const HEAD = { accessMethod: 'headGaze' } as const
const SWITCH = { accessMethod: 'switch' } as const
const SWIPE = { accessMethod: 'swipe' } as const
const STIFF = { range: { x: 6, y: 5 } }

const seeded = (seed: number) => randomLcg(Math.abs(Math.sin(seed + 1)))

/** The whole screen is within this neck's range, and takes at least half of it. */
const spans =
  (range: { x: number; y: number }) =>
  ({ pointerGain, horizontalGain, verticalGain }: Profile) =>
    [Math.min(range.x, 15) * horizontalGain, Math.min(range.y, 15) * verticalGain]
      .map((degrees) => (2 * degrees * pointerGain) / SCREEN_DEGREES)
      .every((screens) => screens >= 1 && screens <= 2)

/** The person, their settings, what may change, and what would suit them. */
const KINDS: Record<string, [Person, Partial<Profile>, string, (after: Profile) => boolean]> = {
  'a steady head': [head(), HEAD, 'dwellMs', (to) => to.dwellMs >= 700 && to.dwellMs < 1000],
  'a shaky head': [head({ tremor: 1.8 }), HEAD, 'smoothing dwellMs', (to) => to.smoothing > 0.8],
  'a head that pauses on the way': [
    head({ pauseMs: 1200 }),
    HEAD,
    'dwellMs',
    (to) => to.dwellMs > 1700,
  ],
  'little neck range': [head(STIFF), HEAD, 'pointerGain smoothing', spans(STIFF.range)],
  'little range, and soon tired': [
    head({ ...STIFF, givesUpMs: 2000 }),
    HEAD,
    'pointerGain smoothing',
    spans(STIFF.range),
  ],
  'a neck that hardly nods': [
    head({ range: { x: 30, y: 6 } }),
    HEAD,
    'verticalGain smoothing',
    spans({ x: 30, y: 6 }),
  ],
  'a prompt presser': [presser(), SWITCH, 'scanMs', (to) => to.scanMs >= 700 && to.scanMs < 1000],
  'a slow presser': [
    presser({ delayMs: 1400, holdMs: 900 }),
    SWITCH,
    'scanMs',
    (to) => to.scanMs >= 2000,
  ],
  'a press with a twitch after it': [
    presser({ holdMs: 420, twitchMs: 80 }),
    SWITCH,
    'scanMs shortestPressMs',
    (to) => to.shortestPressMs >= 100 && to.shortestPressMs <= 250,
  ],
  'two equal presses': [
    presser({ twice: true }),
    SWITCH,
    'scanMs switchRepeatMs firstItemPauseMs',
    (to) => to.switchRepeatMs >= 400 && to.firstItemPauseMs >= to.switchRepeatMs,
  ],
  'two slow presses': [
    presser({ twice: true, holdMs: 900 }),
    SWITCH,
    'scanMs switchRepeatMs firstItemPauseMs',
    (to) => to.switchRepeatMs >= 400,
  ],
  'presses too short for their filter': [
    presser(),
    { ...SWITCH, shortestPressMs: 600 },
    'shortestPressMs',
    (to) => to.shortestPressMs <= 50,
  ],
  'two switches': [presser(), { ...SWITCH, switchCount: 2 }, '', () => true],
  'a steady finger': [tapper(), {}, '', () => true],
  'a double tapper': [
    tapper({ echoes: 0.7 }),
    {},
    'touchRepeatMs',
    (to) => to.touchRepeatMs >= 500 && to.touchRepeatMs <= 900,
  ],
  'a hand that brushes': [
    tapper({ brushes: 0.7, holdMs: 500 }),
    {},
    'touchHoldMs',
    (to) => to.touchHoldMs >= 100 && to.touchHoldMs <= 200,
  ],
  'a finger that slides to its key': [
    tapper({ landsOff: 75, holdMs: 600 }),
    {},
    'touchSelectsOnRelease',
    (to) => to.touchSelectsOnRelease,
  ],
  'a finger that slides off its key': [
    tapper({ liftsOff: 75, holdMs: 600 }),
    {},
    'touchHoldMs',
    (to) => to.touchHoldMs === 100,
  ],
  'taps too short for their hold time': [
    tapper(),
    { touchHoldMs: 1500 },
    'touchHoldMs',
    (to) => to.touchHoldMs === 0,
  ],
  'a clear swiper': [swiper(), SWIPE, '', () => true],
  'short swipes': [swiper({ length: 30 }), SWIPE, 'swipeDistance', (to) => to.swipeDistance === 20],
  'taps that smear': [
    swiper({ length: 170, tapSlip: 26 }),
    SWIPE,
    'swipeDistance',
    (to) => to.swipeDistance >= 60 && to.swipeDistance <= 110,
  ],
}

test.each(Object.entries(KINDS))(
  '%s: nine times in ten, the proposal suits them and changes nothing else',
  async (_, [person, method, mayChange, suits]) => {
    const stage = await createStage()
    const failures = Array.from({ length: SEEDS }).flatMap((_, seed) => {
      const first = stage.run(method, person, seeded(seed))
      const after = profileSchema.parse({ ...method, ...first.proposal })
      const { hits } = stage.run(after, person, seeded(seed + 1000))
      const stray = Object.keys(first.proposal).filter((name) => !mayChange.includes(name))
      const good = suits(after) && stray.length === 0 && hits >= STARS - 1
      return good ? [] : { seed, ...first, hitsAfter: hits }
    })
    expect(failures.slice(SEEDS / 10)).toEqual([])
  }
)

test.each([
  ['dozes off', head({ dozesAtStar: 3 }), HEAD],
  ['sleeps throughout', head({ dozesAtStar: 0 }), HEAD],
  ['looks about', head({ looksAbout: true }), HEAD],
  ['cannot move their head', head({ range: { x: 0.3, y: 0.3 } }), HEAD],
  ['is out of the camera’s view', nobody, HEAD],
  ['never presses', nobody, SWITCH],
  ['never moves on', nobody, { ...SWITCH, switchCount: 2 }],
  ['never swipes', nobody, SWIPE],
  ['never taps', nobody, {}],
  ['has no mouse', nobody, { accessMethod: 'hover' }],
])('for someone who %s, it ends by itself and changes nothing', async (_, person, method) => {
  const stage = await createStage()
  for (let seed = 0; seed < SEEDS; seed++) {
    const findings = stage.run(method, person, seeded(seed))
    expect(findings, `seed ${seed}`).toMatchObject({ verdict: 'unmeasured' })
    expect(findings.seconds).toBeLessThan(70)
  }
  vi.advanceTimersByTime(90_000)
  expect(stage.tryOut().course).toBeNull()
  expect(stage.settings().profile).toEqual({ ...DEFAULT_PROFILE, ...method })
})

test('someone who needs three taps for each star is not told that all is well', async () => {
  const stage = await createStage()
  const verdicts = [0, 2].map((misses) => stage.run({}, tapper({ misses }), seeded(0)).verdict)
  expect(verdicts).toEqual(['fits', 'hard'])
})

test('a proposal that nobody answers is dropped', async () => {
  const stage = await createStage()
  expect(stage.run(HEAD, head(STIFF), seeded(0))).toMatchObject({ verdict: 'proposes' })
  vi.advanceTimersByTime(90_000)
  stage.tryOut().accept()
  expect(stage.settings().profile).toEqual({ ...DEFAULT_PROFILE, ...HEAD })
})

test('an accepted proposal is on trial at once, in Setup too, unless it only gives more time', async () => {
  const stage = await createStage()
  stage.run({}, tapper({ brushes: 1, holdMs: 500 }), seeded(0))
  stage.tryOut().accept()
  expect(stage.settings().profile.touchHoldMs).toBeGreaterThan(0)
  expect(accessTrialStore(stage.app).getState().endsAt).not.toBeNull()
  vi.advanceTimersByTime(30_000)
  expect(stage.settings().profile.touchHoldMs).toBe(0)

  stage.run(SWITCH, presser({ delayMs: 1400 }), seeded(0))
  stage.tryOut().accept()
  expect(stage.settings().profile.scanMs).toBeGreaterThan(1400)
  expect(stage.settings().provenAccess).toBeNull()
})

test('it waits under Rest or another dialog, and behind another app', async () => {
  const { app, device, tryOut } = await createStage()
  tryOut().start()
  const closeDialog = accessStore(app).getState().openDialog('rest')
  vi.advanceTimersByTime(300_000)
  closeDialog()
  device.setForeground(false)
  vi.advanceTimersByTime(300_000)
  expect(tryOut()).toMatchObject({ course: 'touching', attempts: [] })
})

test('from Settings it hands the screen back, keeps the lock open, and ends with it', async () => {
  const { app, settings, tryOut } = await createStage()
  settings().update({ ...SWITCH, switchSource: 'screen', scanMs: 3000 })
  supporterTurnStore(app).getState().begin()
  lockStore(app).getState().openByHold()
  tryOut().start()
  vi.advanceTimersByTime(150_000)
  expect(tryOut()).toMatchObject({ course: 'pressing', findings: { hits: 0 } })
  lockStore(app).getState().close()
  expect(tryOut().course).toBeNull()
})

test('for the eyes it is their practice', async () => {
  const { app, settings, tryOut } = await createStage()
  settings().update({ ...HEAD, pointerSource: 'eyes' })
  tryOut().start()
  expect(eyesStore(app).getState().view.placard.title).toBe('Follow the star')
  expect(tryOut().course).toBeNull()
})
