import { expect, test } from 'vitest'
import { createPointerDriver } from '@/lib/access/drivers/pointer-driver'
import { centreOf } from '@/lib/access/geometry'
import { newSkill } from '@/lib/access/skill/skill'
import { tracesWords } from '@/lib/keyboard/trace'
import { pickingSlot } from '@/lib/prediction/forecast'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { DEFAULT_PROFILE, type Profile } from '@/lib/profile'
import { SCREEN_DEGREES } from '@/lib/tracking/aim'
import { createStabiliser } from '@/lib/tracking/stabiliser'
import { add, type Point, scale, towards } from '@/lib/utils/point'
import { readModel } from '@/scripts/read-model'
import { DEVICES } from '../bench/rate/speak-layout'
import { createSpeakScreen } from '../bench/rate/speak-screen'

const TRACING = { ...DEFAULT_PROFILE, accessMethod: 'headGaze', traceWords: true } as const
const SIZE = DEVICES.phone
const TITLE = { x: 100, y: 20 }
const LEG_MS = 500
const english = openModel(readModel('en'))

/** A head at the Speak screen, behind the shipped stabiliser. `arrival` is when a frame is handled. */
function sitDown(settings: Partial<Profile> = {}, { fps = 60, arrival = (at: number) => at } = {}) {
  const profile = { ...TRACING, ...settings }
  const predictor = createPredictor(
    settings.language ? openModel(readModel(settings.language)) : english
  )
  const screen = createSpeakScreen(SIZE, profile, predictor)
  const skill = newSkill()
  const driver = createPointerDriver(skill)
  const inDegrees = ({ x, y }: Point) =>
    scale({ x: x / SIZE.width, y: y / SIZE.height }, SCREEN_DEGREES)
  const stabilise = createStabiliser(inDegrees(TITLE))
  let [at, place, selections] = [0, TITLE, 0]

  function frame(sample = {}) {
    const { scene } = screen.shown()
    const point = scale(stabilise(inDegrees(place), 1000 / fps, 0.2, 1), 1 / SCREEN_DEGREES)
    const face = { point, live: true, faceLost: false, gesture: null, ...sample }
    const { turns, selection } = driver(
      { type: 'face', at: arrival((at += 1000 / fps)), ...face },
      scene,
      profile
    )
    if (turns) scene.tracer(turns)
    if (selection) screen.select(selection.id)
    selections += Number(selection !== undefined)
  }

  const user = {
    predictor,
    skill,
    text: () => screen.shown().message.text,
    row: () => screen.shown().suggestions.map(({ label }) => label),
    turns: () => screen.shown().trace.turns.length,
    placeOf: (id: string) => centreOf(screen.shown().scene.byId.get(id).rect),
    moveTo(target: string | Point, ms = LEG_MS, sample = {}) {
      const [from, to] = [place, typeof target === 'string' ? user.placeOf(target) : target]
      for (const start = at; at <= start + ms; frame(sample)) {
        place = towards(from, to, (1 - Math.cos((Math.PI * (at - start)) / ms)) / 2)
      }
    },
    rest: (ms: number) => user.moveTo(place, ms),
    /** With no stop until the last letter. */
    trace(letters: string, miss = { x: 0, y: 0 }) {
      for (const letter of letters) user.moveTo(add(user.placeOf(`key ${letter}`), miss))
      user.rest(200)
    },
    select(...ids: string[]) {
      for (const id of ids) {
        user.moveTo(id)
        for (const [made, end] = [selections, at + 2000]; selections === made && at < end;) frame()
      }
    },
    pick: (word: string) => user.select(pickingSlot(user.row().indexOf(word))),
  }
  return user
}

test('a traced word is offered, and written only once it is picked', () => {
  const user = sitDown()
  user.trace('pilow')
  user.rest(20_000)
  expect([user.text(), user.row()[0], user.turns()]).toEqual(['', 'pillow', 5])
  user.pick('pillow')
  expect([user.text(), user.turns()]).toEqual(['pillow ', 0])
})

test.each([
  ['en', 'uncomf', 'uncomfortable'],
  ['en', 'dont', "don't"],
  ['en', "don't", "don't"],
  ['en', 'becuase', 'because'],
  ['en', 'tomrow', 'tomorrow'],
  ['en', 'medacine', 'medicine'],
  ['en', 'blanzket', 'blanket'],
  ['es', 'manana', 'mañana'],
  ['fr', 'fenetre', 'fenêtre'],
  ['de', 'fruhstuck', 'Frühstück'],
] as const)('in %s, a path through "%s" offers "%s"', (language, letters, word) => {
  const user = sitDown(language === 'en' ? {} : { language })
  user.trace(letters)
  expect(user.row().slice(0, 3)).toContain(word)
})

test('a word is found though the pointer is on the neighbour of each letter', () => {
  const user = sitDown()
  user.trace('thirsty', { x: 22, y: 0 })
  expect(user.row()[0]).toBe('thirsty')
})

test.each([
  ['ABC', { activeKeyboard: 'abc' }, {}],
  ['a camera of 15 frames a second', {}, { fps: 15 }],
  ['frames that arrive in bunches', {}, { arrival: (at: number) => 100 * Math.ceil(at / 100) }],
] as const)('it works with %s', (_, settings, camera) => {
  const user = sitDown(settings, camera)
  user.rest(3000)
  user.trace('water')
  expect([user.row()[0], user.turns()]).toEqual(['water', 5])
})

test('an added name can be traced', () => {
  const user = sitDown()
  user.predictor.setCustomWords(['Zbyszek'])
  user.trace('zbys')
  expect(user.row()[0]).toBe('Zbyszek')
})

test('suggestions that were read and passed make way for others', () => {
  const rowAfter = (pauseMs: number) => {
    const user = sitDown({ fewerSuggestions: true })
    user.moveTo('key w')
    user.rest(pauseMs)
    user.trace('h')
    return user.row()
  }
  expect(rowAfter(1)[0]).toBe('what')
  expect(rowAfter(800)[0]).not.toBe('what')
})

test.each([
  ['goes on', 'ital', 'hospital'],
  ['starts another word', 'water', 'water'],
])('after a pause to think, the user %s', (_, letters, word) => {
  const user = sitDown()
  user.trace('hosp')
  user.rest(10_000)
  user.trace(letters)
  expect(user.row()[0]).toBe(word)
})

test('a drift, and a nod with shut eyes, add nothing to the word', () => {
  const user = sitDown()
  user.trace('bre')
  user.moveTo('key x', 20_000)
  user.moveTo('key n', LEG_MS, { eyesShut: true })
  user.rest(2000)
  expect([user.text(), user.turns()]).toEqual(['', 3])
  user.trace('akf')
  expect(user.row()[0]).toBe('breakfast')
})

test('a pointer that wanders over the letters writes nothing, and a word can follow', () => {
  const user = sitDown()
  user.trace('qmzpxk'.repeat(7))
  expect(user.turns()).toBeLessThan(30)
  user.trace('please')
  expect([user.text(), user.row()[0]]).toEqual(['', 'please'])
})

test('Backspace rubs out the path before any text, and Undo brings back a picked one', () => {
  const user = sitDown()
  user.trace('god')
  const row = user.row()
  user.pick('good')
  user.trace('xq')
  user.select('key backspace')
  expect([user.text(), user.turns()]).toEqual(['good ', 0])
  user.select('undo')
  expect([user.text(), user.row()]).toEqual(['', row])
  user.select('clear')
  expect(user.turns()).toBe(0)
})

test('a spoken message leaves no path for the next', () => {
  const user = sitDown()
  user.trace('helo')
  user.pick('hello')
  user.select('speak')
  expect(user.turns()).toBe(0)
})

test.each([
  ['spell', 'ko '],
  ['shift', 'Ko '],
])('after %s, one word is typed by dwell', (key, name) => {
  const user = sitDown()
  user.select(`key ${key}`, 'key k', 'key i', 'key backspace', 'key o', 'key space')
  user.trace('is')
  user.rest(2000)
  expect([user.text(), user.row()[0]]).toEqual([name, 'is'])
})

test('spelling outlasts a wrong first letter', () => {
  const user = sitDown()
  user.select('key spell', 'key j', 'key backspace', 'key k')
  expect(user.text()).toBe('k')
})

test('a stop on the letter under a suggestion is not learned as a miss of it', () => {
  const user = sitDown({ fewerSuggestions: true })
  for (let word = 0; word < 5; word++) {
    user.trace('w')
    user.select(pickingSlot(0))
  }
  expect(user.skill.squaredMiss.value).toBeLessThan(newSkill().squaredMiss.value)
})

test.each([
  { traceWords: false },
  { accessMethod: 'hover' },
  { pointerSource: 'headAndEyes' },
  { selectGesture: 'blink' },
  { activeKeyboard: 'abc', largeKeys: true },
] as const)('letters are typed as usual with %o', (settings) => {
  expect(tracesWords({ ...TRACING, ...settings })).toBe(false)
})
