import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { countUsage } from '@/lib/prediction/usage-counts'
import type { Language } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'

function start(language: Language = 'en') {
  const predictor = createPredictor(openModel(readModel(language)))
  return {
    ...predictor,
    labels: (text: string) => predictor.suggest(text).map(({ label }) => label),
    results: (text: string) => predictor.suggest(text).map(({ before }) => before),
    say(text: string, times = 1) {
      for (let time = 0; time < times; time++) predictor.learn(countUsage(text, 1000 * time))
    },
  }
}

describe('words', () => {
  test('after "I want" five times, "want" comes first for "I"', () => {
    const { labels, suggest, say } = start()
    expect(labels('I')[0]).not.toBe('want')
    say('I want', 5)
    suggest('')
    expect(suggest('I')[0]).toMatchObject({ label: 'want', before: 'I want ' })
  })

  test.each([
    ['en', 'see you on mond', 'see you on Monday '],
    ['en', 'Plea', 'Please '],
    ['en', 'i dont', "i don't "],
    ['en', 'I need my bip', 'I need my BiPAP '],
    ['en', 'I am thitst', 'I am thirsty '],
    ['en', 'yes,', 'yes, I '],
    ['es', 'esta', 'está '],
    ['fr', 'jai', "j'ai "],
    ['de', 'auf der strass', 'auf der Straße '],
  ] as const)('in %s, "%s" leads to "%s"', (language, typed, result) => {
    expect(start(language).results(typed)).toContain(result)
  })

  test('"está" is still offered when "esta" was typed past it, and English is not', () => {
    const { labels } = start('es')
    for (const typed of ['', 'e', 'es', 'est']) labels(typed)
    expect(labels('esta')).toContain('está')
    expect(start('en').labels('estab')).toContain('established')
    expect(labels('estab')).not.toContain('established')
  })

  test('a word that was typed past gives up its slot', () => {
    expect(start().labels('I want to b')).toContain('be')
    const { labels } = start()
    expect(labels('I want to ')).toContain('be')
    expect(labels('I want to b')).not.toContain('be')
    expect(labels('I want to ')).toContain('be')
  })

  test('an unknown word is offered once it has been spoken twice, so a typo is not', () => {
    const { labels, say } = start()
    const offered = () => ['call ', 'call zorb', 'cz'].flatMap(labels).join()
    say('call Zorblin')
    expect(offered()).not.toMatch(/zorblin/i)
    say('call Zorblin')
    expect(labels('call zorb')).toContain('Zorblin')
  })

  test('nothing is guessed to follow a new word that has always ended the message', () => {
    const { labels, say } = start()
    say('zorblin', 2)
    expect(labels('zo').filter((label) => label.includes('zorblin'))).toEqual(['zorblin'])
  })

  test('a custom word is offered at once, and no longer when it is removed', () => {
    const { labels, setCustomWords } = start()
    setCustomWords(['Dr Okafor'])
    expect(labels('ask d')).toContain('Dr Okafor')
    setCustomWords([])
    expect(labels('ask d')).not.toContain('Dr Okafor')
  })

  test('swearing waits until it is spoken, but words for the body and for abuse do not', () => {
    const { labels, say } = start()
    expect([...labels('my vagi'), ...labels('I was rap')]).toEqual(
      expect.arrayContaining(['vagina', 'raped'])
    )
    expect([...labels('oh shi'), ...labels('wtf')].join(' ')).not.toMatch(/shit|fuck/)
    say('oh shit')
    expect(labels('oh shi')).toContain('shit')
  })
})

describe('whole messages', () => {
  const MESSAGE = 'Put the green cushion behind my back, please.'

  test.each(['put the gr', 'ptgc'])('one said before comes back for "%s"', (typed) => {
    const { results, say } = start()
    expect(results(typed)).not.toContain(`${MESSAGE} `)
    say(MESSAGE)
    expect(results(typed).map((text) => text.toLowerCase())).toContain(`${MESSAGE.toLowerCase()} `)
  })

  test('a favourite comes first for its initials, until it is deleted', () => {
    const { results, setFavourites } = start()
    setFavourites([{ text: 'I need wool', useCount: 0 }])
    expect(results('inw')[0]).toBe('I need wool ')
    setFavourites([])
    expect(results('inw')).not.toContain('I need wool ')
  })

  test.each([
    ['cyhm', 'can you help me '],
    ['Wtii', 'What time is it '],
    ['Thanks. iwtgh', 'Thanks. I want to go home '],
  ])('"%s" expands to "%s", which was never said', (typed, result) => {
    expect(start().results(typed)[0]).toBe(result)
  })

  test('letters that are the initials of nothing sensible bring no sentence', () => {
    expect(start('fr').labels('iwtgh').join()).not.toContain(' ')
  })

  test('initials take no slot from likely words', () => {
    for (const label of start().labels('th')) expect(label).toMatch(/^th/)
  })
})

test('any text gets at most six different suggestions, and the same ones when asked again', () => {
  const { suggest, nextCharacters, say } = start()
  say("I can't find the café. ¿Qué?", 2)
  const text = fc.string({ unit: fc.constantFrom(..."aeinostcIß '’.,¿é3😀"), maxLength: 14 })
  fc.assert(
    fc.property(text, (before) => {
      const row = suggest(before)
      expect(new Set(row.map((one) => one.before)).size).toBe(row.length)
      expect(row.length).toBeLessThanOrEqual(6)
      expect(suggest(before)).toEqual(row)
      const chances = [...nextCharacters(before).values()]
      if (chances.length > 0) expect(chances.reduce((sum, one) => sum + one)).toBeCloseTo(1)
      for (const chance of [...chances, ...row.map(({ probability }) => probability)]) {
        expect(chance).toBeGreaterThanOrEqual(0)
      }
    }),
    { seed: 1, numRuns: 600 }
  )
})

describe('hyphens and numbers', () => {
  test.each([
    ['fr', 'peut', 'peut-être '],
    ['fr', 'y a', 'y a-t-il '],
    ['fr', 'y a ', 'y a-t-il '],
    ['fr', 'pouvez v', 'pouvez-vous '],
    ['fr', 'pouvez-', 'pouvez-vous '],
    ['en', 'I need an x', 'I need an X-ray '],
    ['de', 'eine ema', 'eine E-Mail '],
  ] as const)('in %s, "%s" leads to "%s"', (language, typed, result) => {
    const offered = start(language).results(typed)
    expect(offered).toContain(result)
    expect(offered.join()).not.toMatch(/peutêtre| t il|x ray/)
  })

  test.each([
    ['ask an', 'ask Anne-Marie '],
    ['annem', 'Anne-Marie '],
    ['tell anne-', 'tell Anne-Marie '],
    ['only 2', 'only 2.5 '],
    ['only 2.', 'only 2.5 '],
    ['by 1', 'by 10:30 '],
  ])('once learned, "%s" leads to "%s"', (typed, result) => {
    const { results, say } = start()
    say('ask Anne-Marie for 2.5 mg at 10:30', 3)
    const offered = results(typed)
    expect(offered.filter((text) => text.startsWith(result))).not.toEqual([])
    expect(offered.join()).not.toMatch(/anne marie|2\. 5|10 30/i)
  })

  test('the rest of a favourite keeps the sign in front of its number', () => {
    const { results, setFavourites } = start()
    setFavourites([{ text: 'it is -5 outside', useCount: 0 }])
    expect(results('it is ')).toContain('it is -5 outside ')
  })
})

test('two long favourites show their difference as suggestions', () => {
  const { labels, setFavourites } = start()
  const turn = (side) =>
    `Whenever you next come in, turn me to the ${side} and put the pillow under my knees`
  setFavourites(['left', 'right'].map((side) => ({ text: turn(side), useCount: 0 })))
  expect(labels('whenev').join()).toMatch(/left.*right|right.*left/)
})

test('favourites that are taken in a few at a time end as if taken at once', () => {
  const phrase = fc.record({
    text: fc.constantFrom('zq a', 'Zq a!', 'zq b', 'zq c'),
    useCount: fc.nat(2),
  })
  const [stepwise, atOnce] = [start(), start()]
  const chances = ({ suggest }) => suggest('zq').map(({ probability }) => probability.toFixed(6))
  const holds = fc.property(fc.array(phrase), (favourites) => {
    while (!stepwise.setFavourites(favourites, 2));
    atOnce.setFavourites([])
    atOnce.setFavourites(favourites)
    expect(chances(stepwise)).toEqual(chances(atOnce))
    const offered = stepwise.results('zq').filter((text) => /^zq /i.test(text))
    expect(favourites.map(({ text }) => `${text} `)).toEqual(expect.arrayContaining(offered))
  })
  fc.assert(holds, { seed: 16 })
})
