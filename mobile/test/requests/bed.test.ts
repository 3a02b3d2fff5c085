import { languageSchema } from '@glancewell/core/contract/assistant'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { lexicons } from '@/lib/requests/lexicon'
import { movesBed } from '@/lib/requests/understanding'
import { bed, device, hear, HOME, summarise } from './home'

const meaningOf = (text, situation?) => summarise(hear(text, situation))

function moves(text, situation?) {
  const meaning = hear(text, situation)
  return meaning.kind === 'command' && movesBed(meaning.commands)
}

const STEPS = [
  ['en', 'Could you lower my feet a little, please?', 'lower_feet'],
  ['en', 'Raise the foot end of the bed', 'raise_feet'],
  ['en', 'Open the bed head', 'raise_head'],
  ['en', 'Set bed head to 100%', 'raise_head'],
  ['en', 'Set bed head to 0%', 'lower_head'],
  ['en', 'sube la cama', 'raise_head'],
  ['es', 'Cabecero más alto', 'raise_head'],
  ['es', 'cabecero más bajo', 'lower_head'],
  ['es', 'Sube los pies de la cama', 'raise_feet'],
  ['fr', 'Baissez la tête du lit, s’il vous plaît', 'lower_head'],
  ['de', 'Fußteil etwas höher', 'raise_feet'],
  ['de', 'fahre das Kopfende des Bettes herunter', 'lower_head'],
]

test.each(STEPS)('%s "%s" is one step', (language, text, action) => {
  expect(meaningOf(text, { language })).toBe(`bed ${action}`)
  expect(meaningOf(text, { language, movingBedId: 'bed' })).toBe(`bed ${action}`)
})

test.each([
  ['en', 'stop it hurts'],
  ['en', 'no stop'],
  ['en', 'wait stop'],
  ['en', 'stop?'],
  ['en', 'STOOOP!'],
  ['en', 'stpo'],
  ['en', 'stop my arm is caught'],
  ['en', 'stop the bed moving up'],
  ['en', 'Arrête'],
  ['es', 'para me duele'],
  ['es', '¡Alto!'],
  ['fr', 'arrête ça'],
  ['de', 'nein stopp'],
  ['de', 'Bett anhalten'],
])('%s "%s" stops a bed that is not known to be moving', (language, text) => {
  expect(meaningOf(text, { language })).toBe('bed stop')
})

test.each([
  ['en', 'Raise the end of the bed'],
  ['fr', 'le lit monte'],
  ['fr', 'la tête du lit descend'],
  ['en', 'the bed is going up'],
  ['en', 'up'],
  ['en', 'bed down?'],
  ['en', 'Is the bed up?'],
  ['en', 'bed still up'],
  ['en', 'bed up down'],
  ['en', 'raise head feet'],
  ['en', 'bed up 5'],
  ['en', 'bed light up'],
  ['en', 'bed up 🚫'],
  ['en', 'bde up'],
  ['en', 'heads up'],
  ['en', 'bed up and lamp off'],
  ['en', 'kitchen bed up'],
  ['en', 'I want to get up from the bed'],
  ['en', 'get me down from the bed'],
  ['en', 'please make the bed up'],
  ['en', 'the bed should be down'],
  ['fr', 'Il y a deux lits dans ma chambre'],
  ['fr', 'il a deux têtes'],
  ['fr', 'au lit à 9'],
])('%s "%s" moves no bed', (language, text) => {
  expect(moves(text, { language, lastDeviceIds: ['bed'] })).toBe(false)
})

test.each([
  ['en', 'ow'],
  ['en', 'no no'],
  ['en', 'no more'],
  ['en', 'wait'],
  ['en', 'that is enough'],
  ['en', 'my arm is trapped'],
  ['en', 'please stop talking'],
  ['es', 'me duele'],
  ['fr', 'j’ai mal'],
  ['de', 'aua'],
])('%s "%s" stops a bed only while it may be moving', (language, text) => {
  expect(meaningOf(text, { language, movingBedId: 'bed' })).toBe('bed stop')
  expect(meaningOf(text, { language })).not.toBe('bed stop')
})

test('an unclear end is asked about, and a goal within a step is not passed', () => {
  expect(meaningOf('Raise the end of the bed')).toBe('choose: bed raise_head | bed raise_feet')
  expect(meaningOf('Set bed head to 25%')).toBe('bedNearlyThere')
})

test('one doubtful word anywhere rules a step out', () => {
  const doubt = fc.constantFrom(
    "don't",
    'not',
    'never',
    'later',
    'no',
    'pas',
    'nicht',
    'in 5',
    'xyzzy'
  )
  const property = fc.property(
    fc.constantFrom(...STEPS),
    doubt,
    fc.nat(9),
    ([language, text], word, at) => {
      expect(moves(text.split(' ').toSpliced(at, 0, word).join(' '), { language })).toBe(false)
    }
  )
  fc.assert(property, { seed: 7, numRuns: 500 })
})

test('any text with a stop in it stops a moving bed, and starts none', () => {
  const devices = [bed('bed', 'Bedroom', 'Bed', { moving: true }), ...HOME.slice(1)]
  const word = fc.constantFrom(
    ...Object.values(lexicons().byLanguage).flatMap(({ words }) => [...words])
  )
  const stop = fc.constantFrom(
    'stop',
    'STOP!',
    'stoppp',
    'sotp',
    'dontstop',
    'basta',
    'arrête',
    'halt'
  )
  const language = fc.constantFrom(...languageSchema.options)
  const property = fc.property(
    fc.array(word, { maxLength: 80, size: 'max' }),
    stop,
    fc.nat(80),
    language,
    (words, cry, at, language) => {
      const { commands } = hear(words.toSpliced(at, 0, cry).join(' '), { devices, language })
      expect(commands[0]).toEqual({ endpointId: 'bed', action: 'stop', value: null })
      expect(movesBed(commands)).toBe(false)
    }
  )
  fc.assert(property, { seed: 7, numRuns: 300 })
  expect(meaningOf('stop the tv', { devices })).toBe('bed stop + tv play false')
  expect(meaningOf('stop', { devices: [], movingBedId: 'bed' })).toBe('bed stop')
})

test('only the user’s own bed moves unasked, and a stop reaches them all', () => {
  const devices = [bed('mine', 'Bedroom', 'Bed'), bed('guest', 'Spare room', 'Guest bed')]
  expect(meaningOf('bed up', { devices })).toBe('mine raise_head')
  expect(meaningOf('guest bed up', { devices })).toBe('guest raise_head')
  expect(meaningOf('bed up', { devices, room: '' })).toBe(
    'choose: mine raise_head | guest raise_head'
  )
  expect(meaningOf('bed up', { devices: devices.slice(1) })).toBe('choose: guest raise_head')
  expect(meaningOf('stop', { devices })).toBe('mine stop + guest stop')
})

test('each side of a bed is asked about, and a plug named after it is no bed', () => {
  const sides = ['left', 'right'].map((side) => bed(side, 'Bedroom', `OKIN-4471 (${side})`))
  const devices = [...sides, device('warmer', 'Bedroom', 'Bed blanket', 'other', { power: false })]
  expect(meaningOf('bed up', { devices })).toBe('choose: left raise_head | right raise_head')
  expect(meaningOf('bed right up', { devices })).toMatch(/^choose/)
  expect(meaningOf('left bed up', { devices })).toBe('left raise_head')
  expect(meaningOf('bed blanket on', { devices })).toBe('warmer power true')
})
