import { randomLcg } from 'd3-random'
import { afterEach, expect, test, vi } from 'vitest'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { SCAN_ORDER } from '@/lib/access/scene'
import { usesEyes } from '@/lib/profile'
import { accessStore } from '@/lib/stores/access'
import { accessTrialStore } from '@/lib/stores/access-trial'
import { callStore } from '@/lib/stores/call'
import { eyesStore } from '@/lib/stores/eyes'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { createEmitter } from '@/lib/utils/emitter'
import { createTestDevice } from '@/test/support/test-app'
import { DEVICES } from '../../bench/eyes/sitter'
import { lookRoundTheRoom, msToReach, ROOMS } from '../../bench/eyes/trials'
import { createUser, named } from '../../bench/eyes/user'
import { selecting } from '../../bench/eyes/writer'
import { PEOPLE } from '../../face/people'

const EYES = { accessMethod: 'headGaze', pointerSource: 'eyes' } as const
const METHODS = {
  head: { pointerSource: 'head' },
  eyes: EYES,
  switch: { accessMethod: 'switch' },
  touch: { accessMethod: 'touch' },
  swipe: { accessMethod: 'swipe' },
} as const
const SEEDS = Array.from({ length: Number(process.env.RUNS ?? 2) }, (_, at) => at + 1)

afterEach(() => void vi.useRealTimers().restoreAllMocks())

/** The whole app but React. The targets of Setup, the trial and Rest stand in for their screens. */
async function sitDown(seed: number) {
  const frames = createEmitter<any>()
  const test = await createTestDevice()
  Object.assign(test.services.face, {
    checkSupport: async () => 'supported',
    checkPermission: async () => 'granted',
    onFrame: frames.on,
  })
  const chime = vi.spyOn(test.services.speech, 'playChime')
  const app = await test.launch()
  // Each Call is answered at once, so that no repeat is counted as a new one.
  callStore(app).subscribe(({ answer }) => answer())
  vi.useFakeTimers()
  // It lays out the trial's keys, so a seed would otherwise not fix the run.
  vi.spyOn(Math, 'random').mockImplementation(randomLcg(Math.abs(Math.sin(seed))))
  const [access, profiles, trial, rest] = [
    accessStore,
    profileStore,
    accessTrialStore,
    restStore,
  ].map((store) => store(app).getState as any)
  const device = seed % 2 ? 'phone' : 'tablet'
  access().resize(DEVICES[device].size)

  function content() {
    if (rest().asked) {
      const confirm = {
        id: 'confirm',
        deliberate: true,
        emphasis: rest().asked === 'call' ? 'alert' : 'primary',
        select: rest().confirm,
      }
      return [{ id: 'stay', select: () => rest().ask(null) }, confirm]
    }
    if (rest().resting) return [{ id: 'wake', deliberate: true, select: () => rest().ask('wake') }]
    if (trial().endsAt === null) {
      const offered = profiles().setupDone ? [] : Object.entries(METHODS)
      return offered.map(([id, change]) => ({ id, select: () => profiles().update(change) }))
    }
    const keys = Array.from({ length: 9 }, (_, place) => ({
      id: place === trial().route[0] ? 'keep' : `empty ${place}`,
      select: () => trial().choose(place),
    }))
    return [...keys, { id: 'revert', select: profiles().revertAccess }]
  }

  let [drawn, removals] = ['', []]
  function draw() {
    const state = [
      rest().asked,
      rest().resting,
      trial().endsAt,
      trial().route,
      profiles().setupDone,
    ].join()
    if (state === drawn) return
    drawn = state
    const header = (rest().resting ? ['call'] : ['rest', 'call']).map((id) => ({
      id,
      shortcut: id,
      select: () => rest()[id](),
    }))
    removals.forEach((remove) => remove())
    removals = Object.entries({ content: content(), header }).flatMap(([name, targets]) =>
      targets.map(({ id, select, ...traits }, x) =>
        access().registry.register(id, {
          traits: { label: id, ...traits },
          group: { id: name, order: SCAN_ORDER[name] },
          layer: SCREEN_LAYER,
          measure: () => ({ x, y: 0, width: 1, height: 1 }),
          select,
        })
      )
    )
  }

  let [lit, selected] = [undefined, false]
  access().onFeedback(({ gaze }) => (lit = gaze?.zone))
  test.services.playSound = (name) => void (selected ||= name === 'select')
  const screen = {
    view: () => eyesStore(app).getState().view,
    show(frame) {
      vi.advanceTimersByTime(50)
      selected = false
      frames.emit({ ...frame, at: performance.now() })
      draw()
      if (selected) access().send({ type: 'tick' })
      return selected ? lit : undefined
    },
  }
  const user = createUser({ person: PEOPLE[seed % 3], device, seed, hertz: 20 }, screen)
  const reach = (wish, isDone) => msToReach(wish, isDone, user, screen)
  const calling = (choice) => selecting(rest().asked === 'call' ? 'confirm' : 'call')(choice)
  function msToCall() {
    chime.mockClear()
    return reach(calling, () => chime.mock.calls.length > 0)
  }
  return { app, test, user, profiles, rest, reach, msToCall }
}

/** Looks about, dozes, drifts, and makes whole selections that it does not mean. */
function blunder(user, ms: number, { fumbles = true } = {}) {
  const { sitter } = user
  const acts = [
    () => lookRoundTheRoom(user, ROOMS.narrow, 15_000),
    () => sitter.hold(sitter.between(3000, 20_000), { blinkLeft: 0.9, blinkRight: 0.9 }),
    () => {
      const by = { x: sitter.between(-0.4, 0.4), y: sitter.between(-0.4, 0.4) }
      for (let step = 0; step < 10; step++) {
        sitter.eyes.slip(by)
        sitter.hold(500)
      }
    },
    () => {
      for (let step = 0; fumbles && step < 5; step++) user.attempt(Math.floor(sitter.between(0, 4)))
    },
  ]
  for (const until = sitter.now() + ms; sitter.now() < until;) {
    acts[Math.floor(sitter.between(0, acts.length))]()
  }
}

test.each(SEEDS)(
  'clumsy eyes in Setup keep their method, and reach Call: seed %i',
  async (seed) => {
    const { user, profiles, msToCall } = await sitDown(seed)
    profiles().update(EYES)
    blunder(user, 120_000)
    vi.advanceTimersByTime(120_000)

    expect(usesEyes(profiles().profile)).toBe(true)
    expect(msToCall()).toBeLessThan(45_000)
  }
)

test.each(SEEDS)('clumsy eyes prove no new layout, and careful ones do: seed %i', async (seed) => {
  const { user, profiles, rest, reach, msToCall } = await sitDown(seed)
  profiles().update({ ...EYES, eyeZones: 6 })
  profiles().finishSetup()
  profiles().update({ eyeZones: 4 })
  blunder(user, 60_000)
  vi.advanceTimersByTime(60_000)
  expect(profiles()).toMatchObject({ profile: { ...EYES, eyeZones: 6 }, provenAccess: null })
  expect(msToCall()).toBeLessThan(45_000)

  if (rest().resting) reach(selecting('wake', 'confirm'), () => !rest().resting)
  profiles().update({ eyeZones: 4 })
  user.sitter.hold(200)
  reach(
    (choice) => selecting('keep')(choice) || choice.label === 'Close menu',
    () => !profiles().provenAccess
  )
  expect(profiles()).toMatchObject({ profile: { eyeZones: 4 }, provenAccess: null })
})

test.each(SEEDS)(
  'clumsy eyes do not end a Rest, and can then call and wake: seed %i',
  async (seed) => {
    const { user, profiles, rest, reach, msToCall } = await sitDown(seed)
    profiles().update(EYES)
    profiles().finishSetup()
    reach(selecting('rest'), () => rest().resting)
    blunder(user, 180_000, { fumbles: false })

    expect(rest().resting).toBe(true)
    expect(msToCall()).toBeLessThan(45_000)
    expect(reach(selecting('wake', 'confirm'), () => !rest().resting)).toBeLessThan(45_000)
  }
)

test('a Rest in the middle of the practice costs no star', async () => {
  const { app, user, profiles, rest, reach } = await sitDown(1)
  profiles().update(EYES)
  profiles().finishSetup()
  accessStore(app).getState().send({ type: 'practise' })
  rest().rest()
  user.sitter.hold(70_000, { blinkLeft: 0.9, blinkRight: 0.9 })
  reach(selecting('wake', 'confirm'), () => !rest().resting)
  user.sitter.hold(200)

  const { title, lines } = eyesStore(app).getState().view.placard
  expect(title).toBe('Follow the star')
  expect(lines.at(-1)).toMatch(/\b1 of 12/)
})

test('a notice’s Undo waits while the eyes are in the menu', async () => {
  const { app, user, profiles } = await sitDown(1)
  const notices = noticeStore(app).getState
  profiles().update(EYES)
  profiles().finishSetup()
  user.attempt(0)
  notices().show({ text: 'Deleted', undo() {} })
  expect(user.attempt(3).choice.label).toBe('Menu')
  user.sitter.lookAt({ x: 195, y: 420 }, 15_000)
  expect(notices().notice).not.toBeNull()
  user.sitter.hold(25_000)
  expect(notices().notice).toBeNull()
})

test('Yes is spoken, and six numbers are all that is kept of the eyes', async () => {
  const { app, test, profiles, reach } = await sitDown(1)
  profiles().update(EYES)
  reach(named('yes'), () => test.spoken.length === 4)
  expect(test.spoken.at(-1).text).toBe('Yes')
  await vi.advanceTimersByTimeAsync(10_000)

  const { value } = await app.db.getFirstAsync<any>(
    "SELECT value FROM device_values WHERE name = 'eyes'",
    []
  )
  const axis = { gain: expect.any(Number), leak: expect.any(Number), bias: expect.any(Number) }
  expect(JSON.parse(value)).toEqual({ x: axis, y: axis })
})
