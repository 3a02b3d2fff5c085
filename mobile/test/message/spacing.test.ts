import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { type Edit, editMessage, messageOf, textBeforeCaret } from '@/lib/message/message'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { LANGUAGES } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'

const SPEAK = { type: 'finish' }
const BACKSPACE = { type: 'backspace' }
const keys = (text: string) => [...text].map((key) => ({ type: 'type', text: key }))
const tiles = (...texts: string[]) => texts.map((text) => ({ type: 'words', text }))
const pick = (before: string) => ({ type: 'complete', before })
const move = (to: string, times = 1) => Array(times).fill({ type: 'move', to })
const after = (...edits) => (edits.flat() as Edit[]).reduce(editMessage, messageOf(''))

test.each([
  ['¡Ayuda!', [keys('¿Dónde está mamá?'), SPEAK, keys('¡Ayuda!')]],
  ['"no"', [keys('yes'), SPEAK, keys('"no"')]],
  ['£5', [keys('yes'), SPEAK, keys('£5')]],
  ['-5', [keys('It is cold.'), SPEAK, keys('-5')]],
  ['say "yes"', [keys('say "yes'), SPEAK, keys('"')]],
  ['cat? ', [tiles('cat'), SPEAK, tiles('?')]],

  ['window ', [keys('window'), move('left', 3), pick('window ')]],
  ['the winter now', [keys('the window now'), move('left', 7), pick('the winter ')]],
  ['the window.', [keys('the windw.'), move('left', 2), keys('o'), pick('the window ')]],
  ['does ', [keys("don't"), move('left', 3), pick('does ')]],
  ['I want tea', [keys('I tea'), move('left', 3), keys('wa'), pick('I want ')]],
  ['I want it.', [keys('I wa.'), move('left'), pick('I want '), keys('it')]],
  ['window open ', [keys('window'), move('left', 3), tiles('open')]],
  ['I tea', [keys('I want tea'), move('wordLeft'), { type: 'deleteWord' }, move('end')]],

  ["daughter's", [pick('daughter '), keys("'s")]],
  ['pouvez-vous', [pick('pouvez '), keys('-vous')]],
  ['tea now', [pick('tea '), keys(' now')]],
  ['tea now', [keys('tea  now')]],
  ['is -15', [pick('is '), keys('-15')]],
  ['-5', [keys('yes'), SPEAK, keys('-5')]],
  ['COVID-19', [pick('COVID '), keys('-19')]],
  ['omega-3', [keys('omega-3')]],
  ['omega-3', [pick('omega '), BACKSPACE, keys('-3')]],
  ['sag „nein“ ', [pick('sag '), keys('„'), pick('sag „nein '), keys('“')]],
  ['tea - no', [pick('tea '), keys(' - no')]],
  ['tea, no', [pick('tea '), keys(', no')]],
  ['ça va ?', [pick('ça va '), keys(' ?')]],
  ['2.5', [pick('2 '), keys('.5')]],
  ['50% ', [pick('50 '), keys('%')]],
  ['say "no" ', [pick('say '), keys('"'), pick('say "no '), keys('"')]],
  ['cat? ', [tiles('cat', '?')]],
  ['¿qué? ', [tiles('¿', 'qué', '?')]],
  ["de l'eau ", [tiles('de', "l'", 'eau')]],
  ["Mum's car ", [tiles('Mum', "'s", 'car')]],
  ["my parents' car ", [tiles("my parents'", 'car')]],
  ['it is -5 ', [tiles('it is', '-5')]],
  ['give me .5 ', [tiles('give me', '.5')]],
])('the message is "%s" (%#)', (expected, edits) => {
  expect(after(...edits).text).toBe(expected)
})

test.each(['❤️', 'e\u0301', '👨‍👩‍👧‍👦', '👍🏽', '🇫🇷', 'שָׁ'])(
  'Backspace and the caret take %s whole',
  (one) => {
    const twice = { type: 'replace', text: one + one }
    expect(after(twice, BACKSPACE).text).toBe(one)
    expect(after(twice, move('start'), move('right')).caret).toBe(one.length)
  }
)

/** Words, marks and numbers, each with its own right spelling. */
const PARTS = {
  en: ['I', 'want', "daughter's", "don't", 'T-shirt', 'yes,', 'why?', '(tea)', '"no"', '2.5', '£5'],
  es: ['quiero', 'más', 'agua,', '¿dónde está?', '¡ayuda!', '(sí)', '2,5', '10:30', 'mamá.', '50%'],
  fr: [
    "j'ai",
    "l'eau",
    'peut-être',
    'y a-t-il',
    'pouvez-vous',
    "qu'est-ce",
    'oui,',
    'où ?',
    'thé.',
  ],
  de: ['ich', 'möchte', "geht's", 'E-Mail', 'ja,', 'warum?', '(Tee)', '"nein"', '1.000', 'groß!'],
}

describe.each(LANGUAGES)('in %s', (language) => {
  const { suggest } = createPredictor(openModel(readModel(language)))
  const sentence = fc.array(fc.constantFrom(...PARTS[language]), { minLength: 1, maxLength: 4 })

  test('a sentence comes out as spelled, however keys and suggestions share the work', () => {
    const holds = fc.property(sentence, fc.infiniteStream(fc.boolean()), (parts, coins) => {
      const wanted = parts.join(' ')
      let message = messageOf('')
      for (let done = 0; done < wanted.length;) {
        const offers = coins.next().value ? suggest(textBeforeCaret(message)) : []
        const fitting = offers.find(
          ({ before }) =>
            before.length > done + 1 &&
            wanted.startsWith(before.trimEnd()) &&
            !/^[\p{L}\d]/u.test(wanted.slice(before.length - 1))
        )
        message = editMessage(message, fitting ? pick(fitting.before) : keys(wanted[done])[0])
        done = fitting ? fitting.before.length - 1 : done + 1
        // Some people trust the space that came with a word, and some type their own.
        if (message.text.endsWith(' ') && wanted[done] === ' ' && /\p{L}/u.test(wanted[done + 1])) {
          done += Number(coins.next().value)
        }
      }
      expect(message.text.trimEnd()).toBe(wanted)
    })
    fc.assert(holds, { seed: 16, numRuns: 60 })
  })

  test('any run of keys, tiles and suggestions leaves no stray space and joins no two words', () => {
    const step = fc.oneof(
      fc.constantFrom(..."aelst'-.,?!¿( ").map((key) => keys(key)[0]),
      fc.constantFrom(...PARTS[language].slice(0, 3), '?', '¿').map((text) => tiles(text)[0]),
      fc.nat(5).map((slot) => ({ slot })),
      fc.constantFrom(SPEAK, BACKSPACE, { type: 'deleteWord' }, { type: 'undo' })
    )
    const holds = fc.property(fc.array(step, { maxLength: 16, size: 'max' }), (steps) => {
      let message = messageOf('')
      for (const next of steps) {
        const { text, softSpace, finished } = message
        const offer = 'slot' in next ? suggest(textBeforeCaret(message))[next.slot] : undefined
        if ('slot' in next && !offer) continue
        message = editMessage(message, offer ? pick(offer.before) : next)
        const chosen = offer?.label ?? (next.type === 'words' && next.text)

        expect(message.text).not.toMatch(/ {2}/)
        if (softSpace && /^[.,?!]$/.test(next.text)) expect(message.text).not.toMatch(/ \S ?$/)
        if (!chosen || finished || !/^\p{L}/u.test(chosen)) continue
        if (/[¿(]$/.test(text)) expect(message.text).toBe(`${text}${chosen} `)
        if (/[.,?!]$/.test(text)) expect(message.text).toBe(`${text} ${chosen} `)
        expect(message.text.slice(0, -chosen.length - 1)).not.toMatch(/\p{L}$/u)
      }
    })
    fc.assert(holds, { seed: 16, numRuns: 100 })
  })
})
