import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { ABC_ROWS } from '@/lib/keyboard/layouts'
import { editMessage, messageOf } from '@/lib/message/message'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { FEW_SLOTS } from '@/lib/prediction/slots'
import { countUsage } from '@/lib/prediction/usage-counts'
import { type Language, LANGUAGES } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'

const models = Object.fromEntries(LANGUAGES.map((code) => [code, openModel(readModel(code))]))

function start(language: Language = 'en') {
  const predictor = createPredictor(models[language])
  return {
    ...predictor,
    labels: (text: string) => predictor.suggest(text).map(({ label }) => label),
    say: (text: string) => predictor.learn(countUsage(text, 0)),
  }
}

describe('the word being typed', () => {
  test.each([
    ['en', 'becuase', 'because'],
    ['en', 'Hlep', 'Help'],
    ['en', 'nessesary', 'necessary'],
    ['en', 'thnk', 'think'],
    ['en', 'see you tmrw', 'tomorrow'],
    ['en', 'it is tooo', 'too'],
    ['en', 'my pilxlow', 'pillow'],
    ['en', 'that is enuf', 'enough'],
    ['en', 'I have a kweschun', 'question'],
    ['en', 'I need a srink', 'drink'],
    ['en', 'thanks alot', 'a lot'],
    ['en', 'iwantto', 'I want to'],
    ['en', 'I wont', 'want'],
    ['en', 'put it over their', 'there'],
    ['en', 'tell me wen', 'when'],
    ['en', 'see u', 'you'],
    ['es', 'quiero aser', 'hacer'],
    ['es', 'me duele la cavesa', 'cabeza'],
    ['es', 'porfavor', 'por favor'],
    ['fr', 'merci bocou', 'beaucoup'],
    ['fr', 'à la farmassie', 'pharmacie'],
    ['fr', "allume l'ordinatuer", "l'ordinateur"],
    ['de', 'filaicht', 'vielleicht'],
    ['de', 'ich bin muede', 'müde'],
    ['de', 'mein froind', 'Freund'],
  ] as const)('in %s, "%s" offers "%s", at once or letter by letter', (language, text, meant) => {
    expect(start(language).labels(text)).toContain(meant)
    const { labels } = start(language)
    for (let length = 0; length < text.length; length++) labels(text.slice(0, length))
    expect(labels(text)).toContain(meant)
  })

  test.each([
    ['en', 'I am unkumf', 'uncomfortable'],
    ['es', 'yo nesesi', 'necesito'],
    ['fr', 'bon aniv', 'anniversaire'],
    ['de', 'ich habe es ferge', 'vergessen'],
  ] as const)('in %s, the beginning "%s" offers "%s"', (language, text, meant) => {
    expect(start(language).labels(text)).toContain(meant)
  })

  test('a slip is likelier to a neighbour on the keyboard in use', () => {
    const { corrections, setKeyRows } = start()
    const chance = () =>
      corrections('my ', 'hnme').find(({ label }) => label === 'home').probability
    const onQwerty = chance()
    setKeyRows(ABC_ROWS)
    expect(chance()).toBeGreaterThan(onQwerty)
  })

  test('custom words are forgiven until they are removed, and learned ones once said twice', () => {
    const { labels, setCustomWords, say } = start()
    setCustomWords(['Dr Okafor', 'Baclofex'])
    expect(labels('my backlofecks')).toContain('Baclofex')
    expect(labels('ask Dr okafr')).toContain('Okafor')
    expect(labels('ask drokafer')).toContain('Dr Okafor')
    setCustomWords([])
    expect(labels('ask drokafer')).not.toContain('Dr Okafor')
    say('call Zorblin')
    expect(labels('call zroblin')).not.toContain('Zorblin')
    say('call Zorblin')
    expect(labels('call zroblin')).toContain('Zorblin')
  })

  test('a misspelling that has been learned still offers the word that it stands for', () => {
    const { labels, say } = start()
    for (const reason of ['I can', 'I do', 'it hurts', 'you said so']) say(`becuase ${reason}`)
    expect(labels('becuase')).toContain('because')
  })

  test('swearing is no correction until it has been spoken', () => {
    const { labels, corrections, say } = start()
    const offered = () => [
      ...['oh shti', 'oh shti ', 'ohshit', 'oh shi t'].map((text) => labels(text).join()),
      corrections('oh ', 'shitt')
        .map(({ label }) => label)
        .join(),
    ]
    for (const row of offered()) expect(row).not.toMatch(/shit\b/)
    say('oh shit')
    for (const row of offered()) expect(row).toMatch(/shit\b/)
  })

  test('a row of pictures gets only the corrections that it can show, and none after a space', () => {
    const { suggest } = start()
    const appeal = (text: string) => Number(text === 'water')
    expect(suggest('I want worter', appeal).map(({ label }) => label)).toEqual(['water'])
    expect(suggest('I want worter ', appeal).filter(({ replaces }) => replaces)).toEqual([])
  })
})

describe('a stray space', () => {
  const joins = (text: string, language?: Language) =>
    start(language)
      .suggest(text)
      .flatMap(({ before, replaces }) => (replaces?.includes(' ') ? before : []))

  test.each([
    ['en', 'we go to gether', 'we go together '],
    ['en', 'Some times', 'Sometimes '],
    ['en', 'I am wait ing', 'I am waiting '],
    ['es', 'yo tam bien', 'yo también '],
    ['fr', 'pas aujourd hui', "pas aujourd'hui "],
    ['de', 'mein roll stuhl', 'mein Rollstuhl '],
  ] as const)(
    'in %s, "%s" is offered as "%s", before and after a space',
    (language, text, meant) => {
      expect([joins(text, language), joins(`${text} `, language)]).toEqual([[meant], [meant]])
    }
  )

  test('is not seen where two words make sense, or across a mark', () => {
    expect(
      ['it is a long', 'I t', 'it may be ', 'to, gether'].flatMap((text) => joins(text))
    ).toEqual([])
  })
})

describe('earlier words', () => {
  test.each([
    ['en', 'I dont ', "I don't "],
    ['en', 'thnak ', 'thank '],
    ['en', 'I cant breeth ', "I can't breathe "],
    ['en', 'a cupof ', 'a cup of '],
    ['es', 'cuantos ', 'cuántos '],
    ['fr', 'sil vous ', "s'il vous "],
    ['de', 'herzlichen gluckwunsch ', 'herzlichen Glückwunsch '],
  ] as const)('in %s, "%s" leads on as "%s" does, and stays as typed', (language, text, meant) => {
    const { suggest } = start(language)
    const [next] = suggest(text).filter(({ replaces }) => !replaces)
    expect(next.before).toBe(`${text}${suggest(meant)[0].label} `)
  })

  test('"I cant br" offers "breathe"', () => {
    expect(start().labels('I cant br')).toContain('breathe')
  })

  test("the eyes' letter groups are read after the word that was meant", () => {
    const first = (text: string) => start().decode(text, ['abcd'])[0].label
    expect([first('happy '), first('hapy ')]).toEqual(['birthday', 'birthday'])
  })

  test('a past message comes back after a misspelled start', () => {
    const { labels, say } = start()
    say('put the green cushion here')
    expect(labels('put teh gr')).toContain('green cushion here')
  })

  test("what was learned in the user's own spelling still counts", () => {
    const { labels, say } = start()
    for (const who of ['we', 'they', 'you']) say(`${who} dont yodel`)
    expect(labels('I dont ')).toContain('yodel')
  })
})

describe('a finished word', () => {
  test.each([
    ['en', 'becuase didnt cant Im dont wont', "because don't well its Anne's well-fed 2.5 shit I"],
    ['es', 'tambien kiero', 'esta está también'],
    ['fr', 'cest tres', "c'est a à qu'orange"],
    ['de', 'fur nihct', 'für schon schön Straße'],
  ] as const)('in %s, each of "%s" is doubtful, and none of "%s"', (language, wrong, right) => {
    const words = `${wrong} ${right}`.split(' ')
    expect(words.filter(start(language).isDoubtful).join(' ')).toBe(wrong)
  })

  test('is no longer doubtful once it is a custom word, or has been said twice', () => {
    const { isDoubtful, setCustomWords, say } = start()
    const doubtful = () => ['Okafor', 'zorblin'].filter(isDoubtful)
    say('zorblin')
    expect(doubtful()).toEqual(['Okafor', 'zorblin'])
    say('zorblin')
    expect(doubtful()).toEqual(['Okafor'])
    setCustomWords(['Dr Okafor'])
    expect(doubtful()).toEqual([])
  })

  test('has corrections that suit the words before it, though it is a word itself', () => {
    const { corrections } = start()
    expect(corrections('Hi. I got a letter ', 'form')[0].before).toBe('Hi. I got a letter from ')
    expect(corrections('a cup of ', 'tae')[0].label).toBe('tea')
    expect(corrections('it will ', 'tae')[0].label).toBe('take')
  })

  test('in capitals has corrections in capitals', () => {
    const first = (word: string) => start().corrections('I need ', word)[0].label
    expect(['HLEP', 'Hlep', 'hlep'].map(first)).toEqual(['HELP', 'Help', 'help'])
  })

  test.each([6, FEW_SLOTS])('keeps one of %i slots after its space, if it is doubtful', (slots) => {
    const { suggest } = start()
    const row = suggest('I need hlep ', undefined, slots)
    const late = row.filter(({ replaces }) => replaces)
    expect(row).toHaveLength(slots)
    expect(late).toMatchObject([{ label: 'help', replaces: 'hlep' }])
    const mended = editMessage(messageOf('I need hlep '), { type: 'complete', ...late[0] })
    expect(mended.text).toBe('I need help ')
    expect(suggest(mended.text).filter(({ replaces }) => replaces)).toEqual([])
  })
})

test.each(LANGUAGES)('in %s, the search reads each key as the word has it', (language) => {
  const { from, to, letterAt, wordAt } = openModel(readModel(language)).sorted
  const misread = []
  for (let id = from; id < to; id += 7) {
    const key = `${wordAt(id).key}\0`
    if ([...key].some((letter, at) => letterAt(id, at) !== letter.charCodeAt(0))) misread.push(key)
  }
  expect(misread).toEqual([])
})

test('corrections do not depend on what was typed and deleted before', () => {
  const used = start()
  const word = fc.string({ unit: fc.constantFrom(...'aehlnst'), minLength: 1, maxLength: 7 })
  const holds = fc.property(word, word, (stem, ending) => {
    used.suggest(`I ${stem}${ending}`)
    expect(used.corrections('I ', `${stem}e`)).toEqual(start().corrections('I ', `${stem}e`))
  })
  fc.assert(holds, { seed: 21, numRuns: 60 })
})
