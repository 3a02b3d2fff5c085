import fc from 'fast-check'
import { expect, test } from 'vitest'
import { withCapitals } from '@/lib/message/capitals'
import { sentencesOf } from '@/lib/message/sentences'
import { LANGUAGES } from '@/lib/profile'

test.each([
  ['en', 'hello.| how are you?| fine!'],
  ['en', 'Dr. Lee gave me 2.5 mg at 3 p.m. today.| Ask J. Smith.'],
  ['en', 'I have MS.| Ms. Ray knows.| So do I.| Come at 3 p.m.| Bring tea, milk etc. with you.'],
  ['en', '"Why?" he asked.| "Because."| Well... maybe.'],
  ['en', 'Questions|\n1. Pain|\n2. Sleep|\n\nthe end'],
  ['en', 'This line was wrapped by a mail program at about this very\npoint, and goes on.'],
  ['es', '¿Viene la Dra. Ruiz?| ¡Qué bien!| Ud. lo sabe.'],
  ['fr', 'M. Roux est là ?| « Oui ! » dit-il.| Il y en a.| « Bon. »| Merci.'],
  ['de', 'Am 3. Mai kommt Dr. med. Lang, z. B. mit Anna.| Gut.'],
] as const)('in %s the sentences are %j', (language, marked) => {
  const found = sentencesOf(marked.replaceAll('|', ''), language).map(({ text }) => text)
  expect(found).toEqual(marked.split('|').map((text) => text.trim()))
})

test.each([
  ['en', "i think i'm fine. so am i. ask dr. lee", "I think I'm fine. So am I. Ask dr. lee"],
  ['en', 'tea, i.e. not coffee! "yes"', 'Tea, i.e. not coffee! "Yes"'],
  [
    'en',
    'iPad is flat. sam@example.org. www.example.org/i',
    'iPad is flat. sam@example.org. www.example.org/i',
  ],
  ['en', '2 sugars 🙂', '2 sugars 🙂'],
  ['es', '¿él viene? ¡sí! la i no', '¿Él viene? ¡Sí! La i no'],
  ['fr', 'ça va ? à demain', 'Ça va ? À demain'],
  ['de', 'übermorgen, am 3. mai. ich komme', 'Übermorgen, am 3. mai. Ich komme'],
] as const)('in %s %j is shown as %j', (language, typed, shown) => {
  expect(withCapitals(typed, language)).toBe(shown)
})

test('sentences lose no word, and capitals change nothing but case', () => {
  const piece = fc.constantFrom(...'a i é . ? ! » " 3 , … 🙂 Dr. word'.split(' '), ' ', ' ', '\n')
  const bare = (text: string) => text.replace(/\s/g, '')
  const property = fc.property(
    fc.array(piece, { size: 'medium' }),
    fc.constantFrom(...LANGUAGES),
    (pieces, language) => {
      const text = pieces.join('')
      expect(
        bare(
          sentencesOf(text, language, 20)
            .map((each) => each.text)
            .join('')
        )
      ).toBe(bare(text))
      expect(withCapitals(text, language).toLowerCase()).toBe(text.toLowerCase())
    }
  )
  fc.assert(property, { seed: 1, numRuns: 200 })
})
