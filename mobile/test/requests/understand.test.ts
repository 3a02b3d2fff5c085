import { languageSchema, QUICK_PROMPTS, QUICK_TOPICS } from '@glancewell/core/contract/assistant'
import { commandSchema } from '@glancewell/core/contract/home'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createI18n } from '@/lib/i18n'
import { lexicons } from '@/lib/requests/lexicon'
import { createWording } from '@/lib/requests/wording'
import { checkRequests, device, hear, HOME, NOW, summarise } from './home'

const meaningOf = (text, situation?) => summarise(hear(text, situation))
const ROWS = ['short.tsv', 'varied.tsv'].flatMap(checkRequests)
const LIT = { power: true, brightness: 50 }

test('each listed request is understood', () => {
  expect(ROWS.filter(({ right }) => !right)).toEqual([])
})

test.each(languageSchema.options)('each tile’s prompt in %s is its topic', (language) => {
  const kinds = QUICK_TOPICS.map((topic) => hear(QUICK_PROMPTS[language][topic], { language }).kind)
  expect(kinds).toEqual(QUICK_TOPICS)
})

test('no order acts once it is negated, put off or asked about', () => {
  const frames = {
    en: [
      "don't _",
      'never _',
      '_ not',
      '_ later',
      '_ tomorrow',
      '_ in 5 minutes',
      'why _',
      'did you _',
    ],
    es: ['no _', 'nunca _', '_ luego', '_ mañana', '_ en 5 minutos', 'por qué _'],
    fr: ['ne _ pas', '_ jamais', '_ plus tard', '_ demain', '_ dans 5 minutes', 'pourquoi _'],
    de: ['nicht _', '_ nie', '_ später', 'morgen _', '_ in 5 Minuten', 'warum _'],
  }
  const acting = ROWS.filter(({ got }) => got !== 'bed stop').flatMap(({ language, text }) =>
    frames[language]
      .map((frame) => frame.replace('_', text))
      .filter((framed) => hear(framed, { language }).kind === 'command')
  )
  expect(acting).toEqual([])
})

test('any run of words gives only commands that the contract and the device take', () => {
  const i18n = createI18n()
  const texts = languageSchema.options.map((language) => {
    const word = fc.oneof(
      fc.constantFrom(...lexicons().byLanguage[language].words),
      fc.constantFrom(...HOME.map(({ name }) => name), '%', '?', ',', '-', '7:30', '2.5', 'timer'),
      fc.nat(130).map(String),
      fc.string({ unit: 'grapheme', maxLength: 4 })
    )
    return fc.array(word, { maxLength: 5 }).map((words) => ({ language, text: words.join(' ') }))
  })
  const property = fc.property(fc.oneof(...texts), ({ language, text }) => {
    const meaning = hear(text, { language })
    for (const each of meaning.kind === 'choose' ? meaning.choices : [meaning]) {
      if (each.kind !== 'command' && each.kind !== 'remind') continue
      expect(createWording(i18n, HOME, NOW).choice(each)).not.toMatch(/NaN|undefined|Invalid/)
      for (const command of each.commands ?? []) {
        const { capabilities } = HOME.find(({ endpointId }) => endpointId === command.endpointId)
        expect(capabilities).toContain(commandSchema.parse(command).action)
      }
    }
  })
  fc.assert(property, { seed: 17, numRuns: 3000 })
})

describe('in an untidy home', () => {
  const devices = [
    device('ceiling', 'Anna’s room', 'Ceiling', 'light', LIT),
    device('one', 'Anna’s room', 'Lamp 1', 'light', LIT),
    device('two', 'Anna’s room', 'Lamp 2', 'light', LIT),
    device('night', 'Anna’s room', 'Night light', 'light', { power: false }),
    device('glow', 'Anna’s room', 'TV backlight', 'light', { power: false }),
    device(
      'samsung',
      'Anna’s room',
      'Samsung Q60',
      'tv',
      { power: true, keys: ['pause', 'volume_up'] },
      ['key']
    ),
    {
      ...device('oxygen', 'Anna’s room', 'Oxygen concentrator', 'other', { power: true }),
      aliases: ['O2'],
    },
    device('other', 'Room 12', 'Lamp 1', 'light', LIT),
    {
      ...device('salon', 'Salón', 'Luz del techo', 'light', LIT),
      roomAliases: ['Snug'],
      floorNames: ['Downstairs'],
    },
    device('quiet', '', 'Do not disturb', 'scene', {}, ['run']),
    device('evening', '', 'Evening', 'scene', {}, ['run']),
  ]

  test.each([
    ['lamp 2 off', 'two power false'],
    ['lamp one to 20', 'one brightness 20'],
    ['turn off lamp 1 and lamp 2', 'one power false + two power false'],
    ['lamp off', 'choose: one power false | two power false'],
    ['lamp off in room 12', 'other power false'],
    ['ceiling light off', 'ceiling power false'],
    ['night light on', 'night power true'],
    ['light on at night', 'later'],
    ['tv off', 'samsung power false'],
    ['tv backlight on', 'glow power true'],
    ['pause tv', 'samsung key pause'],
    ['louder', 'samsung key volume_up'],
    ['living room light off', 'salon power false'],
    ['snug lights off', 'salon power false'],
    ['lights off downstairs', 'salon power false'],
    ['O2 on', 'oxygen power true'],
    ['plug off', 'choose: oxygen power false'],
    ['all plugs off', 'choose: oxygen power false'],
    ['do not disturb', 'quiet run true'],
    ['lamp 1 off this evening', 'later'],
    ['I am in room 12', 'room'],
  ])('"%s" means %s', (text, meaning) => {
    expect(meaningOf(text, { devices, room: 'Anna’s room' })).toBe(meaning)
  })

  test('"everything off" and "turn it off" leave a plug alone', () => {
    const situation = { devices, room: 'Anna’s room', lastDeviceIds: ['oxygen'] }
    expect(meaningOf('everything off', situation)).not.toContain('oxygen')
    expect(meaningOf('turn it off', situation)).toBe('choose: oxygen power false')
  })
})

test('with no room set, "turn on the light" asks, and offers the bed’s room first', () => {
  const devices = HOME.map((each) => ({
    ...each,
    state: { ...each.state, power: false },
  })).reverse()
  expect(meaningOf('Turn on the light', { devices, room: '' })).toMatch(
    /^choose: (light|lamp) power true \|/
  )
  expect(meaningOf('light on', { devices, room: '', lastDeviceIds: ['kitchen'] })).toBe(
    'kitchen power true'
  )
})

test.each([
  ['turn it off', 'kitchen', 'kitchen power false'],
  ['brighter', 'kitchen', 'kitchen brightness 70'],
  ['louder', 'radio', 'radio volume 40'],
  ['stop', 'blind', 'bed stop + blind key stop'],
])('"%s" after the %s means %s', (text, last, meaning) => {
  expect(meaningOf(text, { lastDeviceIds: [last] })).toBe(meaning)
})

test.each([
  'I want to pay',
  'I want fun',
  'I want to die',
  'I need to shower',
  'please talk faster',
  'I want to speak to you',
  'es demasiado tarde para mí',
  'more flights',
  'get me the highlights',
  'make tea',
  'add light bulbs to my list',
  'where is the bus stop',
  'what time is the train',
  'open the store',
  'play a game',
  'I like the light on',
  'the light is nice and bright',
  'I need a day off',
  'lamp off '.repeat(200),
])('"%.40s" commands nothing', (text) => {
  expect(['command', 'time']).not.toContain(hear(text).kind)
})

test.each([
  ['en', 'set the brightness of the lamp to max', 'lamp brightness 100'],
  ['en', 'set the kitchen brightness to 30%', 'kitchen brightness 30'],
  ['en', 'change the lamp color to red', 'lamp colour red'],
  ['en', 'set the lamp color temperature to 2700 kelvin', 'lamp colour warm_white'],
  ['en', 'set the fan speed to 100 percent', 'fan speed 100'],
  ['en', 'deactivate the kettle', 'kettle power false'],
  ['en', 'unpause the radio', 'radio play true'],
  ['en', 'go to the previous track on the radio', 'radio key previous'],
  ['en', 'skip this song on the radio', 'radio key next'],
  ['en', 'play Yesterday on the radio', 'radio search Yesterday'],
  ['en', 'decrease the tv volume by 5 percent', 'tv volume 25'],
  ['en', 'set the volume in the bedroom to 10', 'tv volume 10'],
  ['en', 'one more fun fact', 'fact'],
  ['en', 'une blague', 'joke'],
  ['es', 'establece el brillo de la lámpara al 30%', 'lamp brightness 30'],
  ['es', 'reproduce jazz en la radio', 'radio search jazz'],
  ['es', 'enciende Kitchen light', 'kitchen power true'],
  ['fr', 'règle la luminosité de la lampe à 30 %', 'lamp brightness 30'],
  ['fr', 'joue du jazz sur la radio', 'radio search jazz'],
  ['de', 'stelle die Helligkeit von Lampe auf 30 Prozent ein', 'lamp brightness 30'],
  ['de', 'spiele Jazz auf Radio', 'radio search Jazz'],
  ['de', 'Kitchen light ausschalten', 'kitchen power false'],
])('wording in the style of Assist works: %s "%s"', (language, text, meaning) => {
  expect(meaningOf(text, { language })).toBe(meaning)
})

test.each([
  ['remind me to turn the lamp off in 10 minutes', 'remind 10 min turn the lamp off'],
  ['remind me at quarter to six not to nap', 'remind Jan 08 17:45 not to nap'],
  ['remind me on monday at 2pm about the dentist', 'remind Jan 11 14:00 the dentist'],
  ['remind me to take 2 pills at noon', 'remind Jan 08 12:00 take 2 pills'],
  [
    'remind me tomorrow at 9 to stop',
    'choose: remind Jan 09 09:00 stop | remind Jan 09 21:00 stop',
  ],
  [
    'remind me to drink',
    'choose: remind 5 min drink | remind 15 min drink | remind 30 min drink | remind 60 min drink',
  ],
  ['timer for an hour and a half', 'remind 90 min'],
  ['timer 5', 'remind 5 min'],
  ['stop the timer', 'cancelReminders'],
  ['don’t set a timer for 5 minutes', 'negated'],
  ['remind me every day at 8', 'repeating'],
  ['remind me today at 9am', 'timeOutOfRange'],
])('"%s" means %s', (text, meaning) => {
  expect(meaningOf(text)).toBe(meaning)
})
