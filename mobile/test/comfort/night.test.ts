import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { ownSpeedOf } from '@/lib/comfort/own-speed'
import { createCameraLamp, levelFor, shadeFor } from '@/lib/comfort/screen-light'
import { DEFAULT_PROFILE } from '@/lib/profile'
import { callStore, ROUND_MS } from '@/lib/stores/call'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { screenLightStore } from '@/lib/stores/screen-light'
import { speechStore } from '@/lib/stores/speech'
import { DAY_MS, MINUTE_MS } from '@/lib/utils/time'
import { createTestDevice } from '../support/test-app'

const CALL = 'I need help, please come.'

let device, app, chime

beforeEach(async () => {
  device = await createTestDevice()
  chime = vi.spyOn(device.services.speech, 'playChime')
  vi.useFakeTimers()
  app = await device.launch()
  settings().finishSetup()
  await pass(0)
})
afterEach(() => vi.useRealTimers())

const pass = (ms) => vi.advanceTimersByTimeAsync(ms)
const said = () => device.spoken.map(({ text }) => text)
const calls = () => callStore(app).getState()
const speech = () => speechStore(app).getState()
const rest = () => restStore(app).getState()
const settings = () => profileStore(app).getState()

describe('Call', () => {
  test('repeats at full volume until it is answered, and only its own answer counts', async () => {
    settings().update({ volume: 0.2 })
    calls().start()
    const { id } = calls().call
    calls().start()
    calls().answer('Ben', 'an earlier call')
    await pass(2 * ROUND_MS + 1000)
    calls().answer('Anna', id)
    await pass(3 * ROUND_MS)
    expect(device.spoken.map(({ text, volume }) => [text, volume])).toEqual([
      ...Array(3).fill([CALL, 1]),
      ['Anna is coming.', 0.2],
    ])
  })

  test("chimes over the user's own words and never cuts them off", async () => {
    calls().start()
    await pass(ROUND_MS - 1000)
    speech().say('My mask has slipped')
    await pass(3000)
    expect([said().at(-1), chime.mock.calls.length]).toEqual(['My mask has slipped', 2])
    device.spoken.at(-1).onDone()
    expect([said().at(-1), speech().speaking]).toEqual([CALL, false])
  })

  test('goes on after Stop and after a question that nobody answers', async () => {
    calls().start()
    speech().stop()
    calls().askToEnd(true)
    await pass(MINUTE_MS)
    expect([calls().askedToEnd, chime.mock.calls.length]).toEqual([false, 4])
  })

  test('with no voice, only the first round covers the keys with large type', async () => {
    device.services.speech.speak = (_, { onError }) => onError()
    calls().start()
    await pass(1000)
    expect(speech().unspoken.text).toBe(CALL)
    speech().dismissUnspoken()
    await pass(ROUND_MS)
    expect([speech().unspoken, chime.mock.calls.length]).toEqual([null, 2])
  })

  test('says so when it is ended on this device', () => {
    calls().start()
    calls().cancel()
    expect(noticeStore(app).getState().notice?.text).toBe('The Call has stopped')
  })

  test.each([
    ['goes on after a restart', () => {}, true],
    ['stays cancelled after a restart', () => calls().cancel(), false],
    ['is over after a day with the device off', () => vi.setSystemTime(Date.now() + DAY_MS), false],
  ])('%s', async (_, meanwhile, goesOn) => {
    calls().start()
    const { call } = calls()
    meanwhile()
    app = await device.launch()
    await pass(1000)
    expect([calls().call, said()]).toEqual(goesOn ? [call, [CALL]] : [null, []])
  })
})

describe('the battery', () => {
  async function drain(...percents) {
    for (const percent of percents) {
      device.setPower({ percent })
      await pass(MINUTE_MS)
    }
    return said().flatMap((text) => /down to (\d+)/.exec(text)?.[1] ?? [])
  }

  test('a pulled charger is said, and a jogged one is not', async () => {
    for (const [plugged, ms] of [
      [false, 1000],
      [true, 5000],
      [false, 5000],
    ]) {
      device.setPower({ plugged })
      await pass(ms)
    }
    expect(said()).toEqual(['The charger is unplugged. The battery is at 80%.'])
  })

  test('is said at 20, 10 and 5%, and then every five minutes until it charges', async () => {
    device.setPower({ plugged: false })
    await pass(5000)
    expect(await drain(21, 20, 21, 19, 10, 5, 5, 4, 4, 4, 3)).toEqual(['20', '10', '5', '3'])
    device.setPower({ plugged: true })
    expect(await drain(3, 3, 4, 4, 5, 5, 6)).toHaveLength(4)
  })

  test('is said when a weak charger cannot keep up', async () => {
    expect(await drain(22, 21, 20)).toEqual(['20'])
  })
})

describe('the screen', () => {
  async function lightAfter(change) {
    await change()
    await pass(0)
    return [screenLightStore(app).getState().shade, device.screen.level]
  }

  test('is dark in Rest, readable for its question, and given back on leaving', async () => {
    expect(await lightAfter(() => rest().rest())).toEqual(['dark', 0.05])
    expect(await lightAfter(() => device.setForeground(false))).toEqual(['dark', 0.8])
    expect(await lightAfter(() => device.setForeground(true))).toEqual(['dark', 0.05])
    expect(await lightAfter(() => rest().ask('wake'))).toEqual(['dark', 0.8])
    expect(await lightAfter(() => rest().confirm())).toEqual([null, 0.8])
  })

  test('stays dark and at rest through a crash, and gets its own level back on waking', async () => {
    const restart = async () => void (app = await device.launch())
    await lightAfter(() => rest().rest())
    let release
    expect(
      await lightAfter(async () => {
        app = await device.launch(async () => {
          device.screen.level = 0.05
          release = vi.spyOn(device.services.brightness, 'release')
        })
      })
    ).toEqual(['dark', 0.05])
    expect([rest().resting, release.mock.calls]).toEqual([true, []])

    rest().ask('wake')
    rest().confirm()
    expect(await lightAfter(() => rest().confirm())).toEqual([null, 0.8])
    expect([await lightAfter(restart), rest().resting]).toEqual([[null, 0.8], false])
  })

  test('is never dimmed past reading, in sunlight, or below what the camera needs', () => {
    const dim = { share: 0.2, resting: false, attending: false, sunny: false, cameraSteps: null }
    expect([levelFor(dim, 0.3), levelFor(dim, 0.1)]).toEqual([0.15, 0.1])
    expect(levelFor({ ...dim, resting: true, sunny: true }, 1)).toBeNull()
    expect(levelFor({ ...dim, resting: true, cameraSteps: 0 }, 1)).toBe(0.15)
    const lost = { ...dim, resting: true, cameraSteps: 2 }
    expect([levelFor(lost, 0.02), shadeFor(lost)]).toEqual([0.4, 'light'])
  })

  /** Gives the steps of light that the screen goes through in a stretch of time. */
  function watchLamp() {
    const stepsFor = createCameraLamp()
    let at = 0
    return (seconds, luma, brightness, sight) => {
      const light = { face: null, frame: { luma }, brightness }
      const steps = Array.from({ length: seconds * 10 }, () => stepsFor((at += 100), light, sight))
      return steps.filter((step, place) => step !== steps[place - 1])
    }
  }

  test('lights a face only when the dark hides it, and holds steady until the room is lit', () => {
    const during = watchLamp()
    expect(during(60, 0.05, -4, 'good')).toEqual([0])
    expect(during(60, 0.4, 2, 'none')).toEqual([0])
    expect(during(4, 0.02, -5, 'none')).toEqual([0, 1])
    expect(during(600, 0.4, -2, 'good')).toEqual([1])
    expect(during(21, 0.4, 2, 'good')).toEqual([1, 0])
  })

  test('goes back to the light that was enough when the user turns away, and looks again', () => {
    const during = watchLamp()
    during(60, 0.1, -3, 'good')
    expect(during(16, 0.1, -3, 'none')).toEqual([0, 1, 2, 0])
    expect(during(240, 0.1, -3, 'none')).toEqual([0, 1, 0, 1, 0])
    expect(during(4, 0.1, -3, 'poor')).toEqual([0, 1])
  })

  test.each([
    ['a lit room', 0.4, 2, -6],
    ['a night light', 0.1, -3, -6],
    ['a night light, by a camera that gives no brightness', 0.1, null, null],
  ])('stays lit in the dark for a face that was last seen with %s', (_, luma, before, after) => {
    const during = watchLamp()
    during(60, luma, before, 'good')
    during(60, luma, before, 'none')
    expect(during(600, 0.01, after, 'none')).toEqual([0, 1, 2])
  })
})

test('a speed is offered only if allowed, for the method in use, within bounds that do not creep', () => {
  const ownSpeed = { dwellMs: 1000, scanMs: 2000 }
  const offered = (change) => ownSpeedOf({ ...DEFAULT_PROFILE, ...change })
  expect([offered({ accessMethod: 'headGaze' }), offered({ ownSpeed })]).toEqual([null, null])
  expect(offered({ ownSpeed, accessMethod: 'headGaze', dwellMs: 700 })).toMatchObject({
    setting: 'dwellMs',
    range: { min: 700, max: 2000 },
  })
  expect(offered({ ownSpeed, accessMethod: 'switch', scanMs: 2000 })).toMatchObject({
    setting: 'scanMs',
    range: { min: 1400, max: 3000 },
  })
})
