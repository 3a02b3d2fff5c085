import { describe, expect, test } from 'vitest'
import { createPointerDriver } from '@/lib/access/drivers/pointer-driver'
import { createSwitchDriver } from '@/lib/access/drivers/switch-driver'
import { ERASING, SCAN_ORDER } from '@/lib/access/scene'
import { fittedStepMs } from '@/lib/access/skill/press-timing'
import { scatterOf } from '@/lib/access/skill/scatter'
import { newSkill, skillSchema } from '@/lib/access/skill/skill'
import { pickingSlot } from '@/lib/prediction/forecast'
import { profileStore } from '@/lib/stores/profile'
import { skillStore } from '@/lib/stores/skill'
import { drive, SIZE } from '../access/drive'
import { createTestDevice } from '../support/test-app'

const DEGREE = SIZE.width / 30
const keys = ['abcd', 'efg<'].flatMap((row, line) =>
  [...row].map((id, column) => ({
    id,
    label: id,
    meaning: id === '<' ? ERASING : id,
    isKey: true,
    group: { id: 'keys', order: SCAN_ORDER.content },
    rect: { x: 100 + column * 40, y: 200 + line * 120, width: 38, height: 38 },
  }))
)
const slots = ['so', 'want to', 'thank you', 'how are you'].map((label, place) => ({
  id: `${place}`,
  label,
  meaning: pickingSlot(place),
  group: { id: 'slots', order: SCAN_ORDER.suggestions, oneRow: true },
  rect: { x: place * 100, y: 0, width: 96, height: 96 },
}))
const call = {
  ...{ id: 'C', label: 'Call', shortcut: 'call' },
  group: { id: 'header', order: SCAN_ORDER.header },
  rect: { x: 0, y: 100, width: 96, height: 48 },
}
const times = (count: number, act: (turn: number) => void) =>
  Array.from({ length: count }, (_, turn) => act(turn))

describe('scatter', () => {
  function head(settings = {}) {
    const skill = newSkill()
    const run = drive(createPointerDriver(skill), settings)
    run.show(keys)
    run.scene = { ...run.scene, forecast: () => 0.1 }
    function land(id: string, degrees: number, ms = 1100) {
      const { x, y } = run.placeOf(id)
      run.look({ x: x + degrees * DEGREE, y }, ms)
    }
    run.look({ x: 0, y: 0 }, 100)
    return { run, land, scatter: (gain = 1) => scatterOf(skill, gain) }
  }

  test('a head that lands in the middle is found to be steady', () => {
    const { run, land, scatter } = head()
    times(40, (turn) => land('ad'[turn % 2], 0.2))
    expect(run.selected).toHaveLength(40)
    expect(scatter()).toBe(0.4)
  })

  test('a miss counts although it was put right before anything was selected', () => {
    const { run, land, scatter } = head()
    times(40, (turn) => {
      land('bf'[turn % 2], 2.4, 400)
      land('bf'[turn % 2], 0)
    })
    expect(run.selected).toBe('bf'.repeat(20))
    expect(scatter()).toBeCloseTo(2.4 / Math.SQRT2, 0.8)
  })

  test('a wrong key that is rubbed out counts as a miss of the key typed next', () => {
    const { run, land, scatter } = head()
    times(20, () => [...'b<ag'].forEach((id) => land(id, 0)))
    expect(run.selected).toBe('b<ag'.repeat(20))
    expect(scatter()).toBeCloseTo(3 / Math.sqrt(6), 0.8)
  })

  test('what is learned at one pointer speed holds at another', () => {
    const { land, scatter } = head({ pointerGain: 2 })
    times(200, (turn) => land('ad'[turn % 2], 1.2))
    expect(scatter(2)).toBeCloseTo(1.2 / Math.SQRT2, 1)
    expect(scatter(4)).toBeCloseTo(2 * scatter(2))
  })
})

describe('the scan', () => {
  function hand(settings = {}, skill = newSkill()) {
    const run = drive(createSwitchDriver(skill), { fasterTyping: true, ...settings })
    run.show([...slots, ...keys])
    run.wait(10)
    /** How long what is lit stays so. */
    function step() {
      const [lit, since] = [run.lit(), run.now]
      while (run.lit() === lit) run.wait(10)
      return Math.round((run.now - since) / 50) * 50
    }
    function pressOn(id: string, ms: number) {
      while (!run.lit().includes(id)) step()
      run.wait(ms)
      run.press()
    }
    const type = (id: string, ms: number) => times(2, () => pressOn(id, ms))
    return { run, step, pressOn, type }
  }

  test('quickens for someone who presses promptly, but only so far and on good evidence', () => {
    const { run, step, type } = hand()
    times(10, () => type('b', 300))
    expect([step(), step()]).toEqual([1000, 1000])
    times(30, () => type('b', 300))
    expect([step(), step()]).toEqual([900, 600])
    expect(run.selected).toBe('b'.repeat(40))
  })

  test('goes back to its set speed while nothing is pressed', () => {
    const { run, step, type } = hand()
    times(40, () => type('b', 300))
    run.wait(7000)
    step()
    expect(step()).toBe(1000)
  })

  test.each([7000, 61_000])('lets a slower hand take over after %i ms with no error', (ms) => {
    const { run, step, type } = hand()
    times(40, () => type('b', 300))
    run.wait(ms)
    step()
    times(20, () => type('b', 850))
    expect(run.selected).toBe('b'.repeat(60))
  })

  test('goes back to its set speed after one row that a tiring hand entered late', () => {
    const { run, step, pressOn, type } = hand()
    times(40, () => type('b', 300))
    pressOn('b', 850)
    expect(run.lit()).toBe('e')
    while (run.outcome.feedback.look !== 'exit') step()
    pressOn('e', 850)
    times(20, () => type('b', 850))
    expect(run.selected).toBe('b'.repeat(60))
  })

  test('never hurries Call, and learns nothing from the hold that leads to it', () => {
    const skill = newSkill()
    const { run, step, type } = hand({}, skill)
    run.show([...slots, ...keys, call])
    times(40, () => type('b', 300))
    while (run.lit() !== 'C') step()
    expect(step()).toBe(1000)
    run.press('Space', 3100)
    run.wait(2500)
    run.press()
    type('b', 300)
    expect([run.selected.slice(-3), fittedStepMs(skill, 1000)]).toEqual(['bCb', 600])
  })

  test('does not take a switch that is let go slowly for a late one', () => {
    const skill = newSkill()
    const { run, step, pressOn } = hand({}, skill)
    times(20, () => {
      while (!run.lit().includes('a')) step()
      run.wait(300)
      run.press('Space', 1500)
      pressOn('a', 300)
    })
    expect([run.selected, fittedStepMs(skill, 1000)]).toEqual(['a'.repeat(20), 1000])
  })

  test.each([{ scanMs: 2000 }, { switchSource: 'screen' }])(
    'must earn its speed anew after a change to %o, through a restart too',
    async (change) => {
      const device = await createTestDevice()
      const app = await device.launch()
      const stepIn = (running) => fittedStepMs(skillStore(running).getState().skill, 2000)
      const { type } = hand({}, skillStore(app).getState().skill)
      await app.db.getFirstAsync('SELECT 1', [])
      times(40, () => type('b', 300))
      profileStore(app).getState().update({ volume: 0.6 })
      expect(stepIn(app)).toBe(1200)
      profileStore(app).getState().update(change)
      const restarted = await device.launch()
      await expect.poll(() => skillStore(restarted).getState().skill.pressMs.weight).toBe(10)
      expect([stepIn(app), stepIn(restarted)]).toEqual([2000, 2000])
    }
  )

  test.each([{ fasterTyping: false }, { spokenCues: true }])(
    'keeps its speed with %o',
    (settings) => {
      const { step, type } = hand(settings)
      times(40, () => type('b', 300))
      expect([step(), step()]).toEqual([1000, 1000])
    }
  )

  test('keeps its speed away from the keyboard', () => {
    const { run, step, type } = hand()
    times(40, () => type('b', 300))
    run.show(keys.map((key) => ({ ...key, isKey: false })))
    step()
    expect(step()).toBe(1000)
  })

  test('does not quicken for someone who takes much back', () => {
    const { step, type } = hand()
    times(20, () => [...'bcb<'].forEach((id) => type(id, 600)))
    step()
    expect(step()).toBe(1000)
  })

  test('slows for someone whose presses come late and are taken back', () => {
    const { run, step, pressOn, type } = hand()
    times(12, () => {
      pressOn('b', 850)
      pressOn('b', 1150)
      if (run.selected.endsWith('c')) type('<', 850)
    })
    expect(run.selected).toMatch(/^(c<)+b{6,}$/)
    step()
    expect(step()).toBeGreaterThan(1150)
  })

  test('waits on the suggestions for as long as this person takes to read them', () => {
    const { run, step, pressOn, type } = hand()
    const reading = (words: number) => 350 + 250 * words
    for (const [id, words] of [
      ['0', 1],
      ['1', 3],
      ['3', 8],
    ] as const) {
      times(3, (turn) => type('b', 300 + 50 * turn))
      pressOn(id, reading(words))
      pressOn(id, 350)
    }
    expect(run.selected).toBe('bbb0bbb1bbb3')
    expect(step()).toBeLessThan(reading(8) + 300)
    expect(step()).toBe(1000)
  })
})

test('stored numbers that make no sense give way to the first guesses', () => {
  expect(skillSchema.parse({ squaredMiss: { value: null, weight: 3 } })).toEqual(newSkill())
})
