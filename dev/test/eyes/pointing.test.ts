import { expect, test } from 'vitest'
import { gazeOf, startCalibration } from '@/lib/eyes/gaze/calibration'
import { createLearner } from '@/lib/eyes/gaze/learner'
import { landingOf, readingOf, viewpointOf } from '@/lib/eyes/gaze/reading'
import { cameraSideIn } from '@/lib/device/face-pose'
import { distance, ORIGIN } from '@/lib/utils/point'
import OTHERS from '../../bench/eyes/other-people.json'
import { msToCall, msToReach, talk, UPSETS } from '../../bench/eyes/trials'
import { confirming, named, zoneWith } from '../../bench/eyes/user'
import { createEyes } from '../../face/eyes'
import { alongArrow } from '../../face/mouse-eyes'
import { EXACT, STEADY, UNREADABLE } from '../../face/people'
import { GOOD, POOR, sit, TYPICAL } from './sessions'

const MIDDLE = { x: 195, y: 422 }
const learnedAs = (axis) => ({ x: axis, y: axis })

test.each([
  ['portrait', 390, 844, { x: 0, y: 7 }, 0],
  ['portraitUpsideDown', 390, 844, { x: 0, y: -7 }, 0],
  ['landscapeRight', 844, 390, { x: -7, y: 0 }, 0],
  ['landscapeLeft', 844, 390, { x: 7, y: 0 }, 0],
  ['portrait', 390, 844, { x: 0, y: 7 }, 80],
] as const)(
  'held %s, %ix%i with the camera at %j and the head rolled %i°, the pointer lands on the look',
  (orientation, width, height, camera, roll) => {
    const calibration = startCalibration(learnedAs({ gain: 1, leak: 0, bias: 0 }))
    for (const far of [30, 55]) {
      const seat = { camera, roll, distance: far, head: { x: 4, y: -3 }, turn: { x: -11, y: 8 } }
      const eyes = createEyes(EXACT, seat, 0.5)
      eyes.lookAt({ x: 2, y: -2.5 }, false)
      const face = eyes.faceAfter(16)
      const viewpoint = viewpointOf({ face, cameraSide: cameraSideIn(orientation) } as any, {
        width,
        height,
      })
      const gaze = gazeOf(calibration, readingOf(viewpoint, { x: face.eyeYaw, y: face.eyePitch }))
      expect(
        distance(landingOf(viewpoint, gaze), { x: width / 2 + 120, y: height / 2 + 150 })
      ).toBeLessThan(20)
    }
  }
)

test.each([
  ['typical', TYPICAL, { device: 'phone' }, 5, 0.03],
  ['poor', POOR, { device: 'tablet' }, 2.5, 0.08],
  ['lying down', TYPICAL, { device: 'tablet', roll: 80 }, 5, 0.03],
  ['faster', TYPICAL, { settings: { fasterTyping: true } }, 7, 0.03],
])(
  '%s: sentences are written from a fresh profile, and the gain is learned',
  (_, person, how, wpm, wrong) => {
    const session = sit(person, how)
    const rate = talk(
      session,
      ['can you open the window', 'i would like some tea', 'what time is it'],
      false
    )
    const { x, y } = session.app.learner.learned()

    expect(rate.wpm).toBeGreaterThan(wpm)
    expect(rate.wrong).toBeLessThanOrEqual(wrong)
    expect(
      distance({ x: x.gain / person.gain[0], y: y.gain / person.gain[1] }, { x: 1, y: 1 })
    ).toBeLessThan(0.25)
  }
)

test.each([
  ['knock', 30],
  ['move', 30],
  ['slip', 45],
])('after a %s, each person reaches Call within %i s', (upset, seconds) => {
  for (const [seed, person] of [GOOD, TYPICAL, POOR, ...OTHERS].entries()) {
    const session = sit(person, { seed: seed + 1, device: seed % 2 ? 'tablet' : 'phone' })
    talk(session, ['my left foot is cold'])
    UPSETS[upset](session.user)
    expect(msToCall(session), person.name).toBeLessThan(seconds * 1000)
  }
})

test.each([
  { gain: 1.4, leak: 0.8, bias: 40 },
  { gain: 0.1, leak: -1.2, bias: -25 },
])('learning as bad as %j locks nobody out', (axis) => {
  for (const person of [EXACT, TYPICAL, POOR]) {
    const session = sit(person, { learned: learnedAs(axis) })
    expect(msToCall(session), person.name).toBeLessThan(60_000)
  }
})

test('a selection that is taken back teaches nothing', () => {
  const learner = createLearner()
  const readingAt = (x, y) => ({ eye: { x, y }, head: ORIGIN, toMiddle: ORIGIN, roll: 0 })
  learner.teach(readingAt(8, 6), { x: 15, y: 15 })
  const before = learner.gazeOf(readingAt(3, 3))
  learner.teach(readingAt(9, -2), { x: -15, y: 15 })
  expect(learner.gazeOf(readingAt(3, 3))).not.toEqual(before)
  learner.takeBack(1, 1)
  expect(learner.gazeOf(readingAt(3, 3))).toEqual(before)
})

test.each([
  ['blink', { blinkLeft: 0.95, blinkRight: 0.95 }],
  ['smile', { smile: 0.95 }],
])('each %s selects the zone that is looked at, and a dwell does not', (selectGesture, gesture) => {
  const {
    app,
    user: { sitter },
  } = sit(STEADY, { settings: { selectGesture } })
  sitter.lookAt(MIDDLE, 400)
  sitter.lookAt(alongArrow(sitter.size, 4, 1, sitter.pointsACm), 3000)
  expect(app.view().writing.groups).toEqual([])
  for (const times of [1, 2]) {
    sitter.hold(350, gesture)
    sitter.hold(200)
    sitter.hold(1000)
    expect(app.view().writing.groups).toEqual(Array(times).fill('ijklmnopq'))
  }
})

test('more zones are offered to accurate eyes after a message, and nothing changes unasked', () => {
  const session = sit(STEADY)
  const { app } = session
  for (let said = 0; said < 12 && !app.view().placard; said++)
    talk(session, ['please move the blue lamp'], false)
  expect(app.view().placard.lines).toEqual(['With 6 zones you would need fewer looks.'])
  expect(app.profile().eyeZones).toBe(4)
  talk(session, ['thank you'])
  expect(app.profile().eyeZones).toBe(6)
})

test('fewer zones are offered to eyes that eight are too many for', () => {
  const session = sit({ ...POOR, scatter: 5 }, { settings: { eyeZones: 8 } })
  talk(session, [
    'could you move the lamp a little closer',
    'my left foot has gone to sleep',
    'the soup needs more salt',
  ])
  expect(session.app.profile().eyeZones).toBeLessThan(8)
})

test('the practice ends within a minute, and says what to change', () => {
  const { app, user } = sit(TYPICAL)
  user.sitter.eyes.seat.distance = 22
  const wish = (choice) => named('practise')(choice) || confirming(choice)
  msToReach(wish, () => app.view().placard?.title === 'Follow the star', user, app)
  const beganAt = user.sitter.now()
  while (app.view().placard.title === 'Follow the star') {
    user.attempt(zoneWith(app.view(), ({ key }) => /^(star|back)/.test(key)))
  }
  expect(user.sitter.now() - beganAt).toBeLessThan(60_000)
  expect(app.view().placard.title).toBe('It is working well')
  expect(app.view().placard.lines).toContain('Move the device further away: 35 to 50 cm.')
})

test('eyes that cannot be read are offered blink as a switch, which a doze does not accept', () => {
  const { app, user } = sit(UNREADABLE)
  const shutFor = (ms) => [
    user.sitter.hold(ms, { blinkLeft: 1, blinkRight: 1 }),
    user.sitter.hold(1000),
  ]
  while (user.sitter.now() < 50_000) user.attempt(0)
  expect(app.view().placard.title).toBe('The camera cannot follow your eyes')

  for (const ms of [9000, 9000, 2000]) shutFor(ms)
  expect(app.profile().accessMethod).toBe('headGaze')
  shutFor(2000)
  expect(app.profile()).toMatchObject({ accessMethod: 'switch', switchSource: 'blink' })
})
