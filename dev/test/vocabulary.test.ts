import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { formsFor, realise } from '@/lib/grammar'
import { textOf } from '@/lib/grammar/pieces'
import { negates } from '@/lib/message/negation'
import { LANGUAGES } from '@/lib/profile'
import { wordOfTile } from '@/lib/symbols/tile-words'
import { countSelections, TABLET_AREAS, trySentences } from '../bench/vocabulary/measures'
import { starterSpeech } from '../bench/vocabulary/starter-speech'

const SEEDED = { seed: 19, numRuns: 300 }

describe.each(LANGUAGES)('in %s', (language) => {
  const { tiles, tileFor, say } = starterSpeech(language)
  const speaker = { language, speaksAsFemale: false }
  const core = tiles.filter(({ pageId }) =>
    /start|little|helpers|openers|pronouns|linking/.test(pageId.slice(8))
  )
  const anyTile = fc.oneof(
    ...[core, core, tiles].map((some) => fc.nat(some.length - 1).map((at) => some[at]))
  )
  const anyWord = fc
    .tuple(anyTile.map(wordOfTile), fc.nat(40))
    .map(([word, at]) => ({ ...word, form: formsFor(word, speaker)[at] }))
  const anyWords = fc.array(anyWord, { maxLength: 4 })

  test('all 60 sentences come out right', () => {
    expect(trySentences(language).filter(({ isRight }) => !isRight)).toEqual([])
  })

  test('a tile alone says its own words', () => {
    const changed = tiles.filter(
      (tile) => textOf(realise([wordOfTile(tile)], speaker)) !== tile.spokenText
    )
    expect(changed.map(({ id }) => id)).toEqual([])
  })

  test('no tile says a part of itself twice', () => {
    const [dog, today] = ['dog', 'today'].map((label) => wordOfTile(tileFor(label)))
    const long = tiles.filter(
      ({ wordClass, spokenText }) => wordClass === 'action' && spokenText.includes(' ')
    )
    const said = long.flatMap((tile) =>
      [dog, today].map((first) => textOf(realise([first, wordOfTile(tile)], speaker)))
    )
    expect(said.filter((text) => /( .+)\1(?: |$)/.test(text))).toEqual([])
  })

  test('no tiles around them lose a "not", a thing or an urgent phrase', () => {
    const holds = fc.property(anyWords, anyWords, (before, after) => {
      const around = (label: string) =>
        textOf(realise([...before, wordOfTile(tileFor(label)), ...after], speaker))
      expect(around('not')).toSatisfy((text) => negates(text.replaceAll('-', ' ')))
      expect(around('pizza')).toMatch(/pizz/i)
      expect(around('he')).not.toMatch(/undefined|false|NaN| {2}/)
      expect(around("can't breathe")).toContain(tileFor("can't breathe").spokenText)
    })
    fc.assert(holds, SEEDED)
  })

  test('"stop" or "help" after a refusal or a report is never drawn into it', () => {
    for (const refusal of [
      'I not like it',
      'I not want you',
      'help',
      'stop',
      'he hit me',
      'it hurts',
      "I can't breathe",
    ]) {
      const labels = refusal.split(' ')
      for (const cry of ['stop', 'help'])
        expect(say([...labels, cry])).toBe(`${say(labels)} ${say([cry])}`)
    }
  })

  test.each(TABLET_AREAS)('no word takes over 4 selections on a tablet $width wide', (area) => {
    const { most, further } = countSelections(language, area)
    expect(most).toBeLessThanOrEqual(4)
    expect(further.length).toBeLessThanOrEqual(language === 'en' ? 0 : 35)
  })
})

test.each([
  ['es', 'I not like milk', 'no me gusta la leche'],
  ['es', 'I like it very much', 'me gusta esto mucho'],
  ['es', 'I am hot', 'yo tengo calor'],
  ['es', 'not juice', 'no quiero zumo'],
  ['es', 'he hurts me', 'él me hace daño'],
  ['fr', 'I not want', 'je ne veux pas'],
  ['fr', 'what is that', "qu'est-ce que c'est"],
  ['fr', 'I want ball', 'je veux un ballon'],
  ['fr', 'I need pillow', "j'ai besoin d'un oreiller"],
  ['fr', 'dog open box', 'le chien ouvre la boîte'],
  ['fr', 'I want teddy', 'je veux un doudou'],
  ['fr', 'I want peace', 'je veux la paix'],
  ['fr', 'we have time', 'on a du temps'],
  ['fr', 'the girl is small', 'la fille est petite'],
  ['es', 'I not eat', 'yo no quiero comer'],
  ['es', 'I not understand', 'yo no entiendo'],
  ['es', 'I no eat', 'yo no como'],
  ['es', 'he not eat', 'él no come'],
  ['es', "I don't sleep", 'yo no puedo dormir'],
  ['en', 'I am sick call Mum', 'I am sick call Mum'],
  ['en', 'I am ready go', 'I am ready to go'],
  ['en', 'he hit me', 'he hit me'],
  ['en', 'he hits me', 'he hits me'],
  ['en', 'did he hit you', 'did he hit you'],
  ['fr', 'the hamster', 'le hamster'],
  ['fr', 'I miss you', 'tu me manques'],
  ['es', 'they not like me', 'a ellos no les gusto yo'],
  ['es', 'not good', 'no bien'],
  ['de', 'I go', 'ich gehe'],
  ['de', 'I give it to you', 'ich gebe es dir'],
  ['de', 'hurts tummy', 'Bauch tut weh'],
  ['en', 'I like juice not milk', 'I like juice not milk'],
  ['en', 'she ate a orange', 'she ate an orange'],
  ['en', 'more juice', 'more juice'],
])('in %s, "%s" says "%s"', (language, labels, said) => {
  expect(starterSpeech(language).say(labels.split(' '))).toBe(said)
})

test('a girl or woman speaks of herself in the feminine', () => {
  const { say } = starterSpeech('es', { speaksAsFemale: true })
  expect([['tired'], ['I', 'am', 'tired'], ['he', 'is', 'tired']].map(say)).toEqual([
    'cansada',
    'yo estoy cansada',
    'él está cansado',
  ])
})
