import { getConjugation, getIngPart } from 'english-verbs-helper'
import pluralize from 'pluralize'
import { type CommonWords, lowerCaseWords, toList, wordsIn } from './common-words'
import { corrected, type Inflected, nounRows, packEndings, singularsLast } from './pack-endings'
import { readData } from './read-data'

/** The past and participle, where the dictionary's first are American or of another meaning. */
const VERBS = new Map([
  ['get', ['got', 'got']],
  ['lie', ['lied', 'lied']],
  ['wake', ['woke', 'woken']],
  ['bite', ['bit', 'bitten']],
  ['forget', ['forgot', 'forgotten']],
  ['bet', ['bet', 'bet']],
  ['spit', ['spat', 'spat']],
  ['hang', ['hung', 'hung']],
])

const NOUNS = wordsIn(`mp:clothes mp:trousers mp:shorts mp:jeans mp:pyjamas mp:pajamas mp:pants
  mp:scissors mp:police mp:sunglasses mp:glasses m:maths:maths m:politics:politics m:chess:chess
  m:cookie:cookies m:penis:penises m:christmas:christmases m:mango:mangoes m:stomach:stomachs
  m:golf:golf m:german:germans m:money:money m:spinach:spinach`)

/** A word is mostly a verb when its past and its -ing form are each this common beside it. */
const LEAST_SHARE = 0.1

export function english(common: CommonWords) {
  const irregular = readData<string[][]>('english-verbs-irregular/dist/verbs.json')
  const gerunds = readData<string>('english-verbs-gerunds/dist/gerunds.json')
  const words = lowerCaseWords(common)

  function conjugate(verb: string): Inflected {
    const ing =
      verb === 'be'
        ? 'being'
        : (gerunds.get(verb) ?? getIngPart({}, verb).replace(/ueing$/, 'uing'))
    const doubles = ing === `${verb}${verb.at(-1)}ing`
    const regular = doubles
      ? ing.replace(/ing$/, 'ed')
      : getConjugation({}, verb, 'SIMPLE_PAST', 2, {})
    const [past, participle] = VERBS.get(verb) ?? irregular.get(verb)?.[0] ?? [regular, regular]
    const third = getConjugation({}, verb, 'SIMPLE_PRESENT', 2, {})
    return [verb, { tag: '', forms: [third, past, participle, ing] }]
  }

  const verbs = words
    .filter((word) => !/(?:[^e]ed|..[^r]ing|[^su]s)$/.test(word) || irregular.has(word))
    .map(conjugate)
  const isMostlyVerb = ([verb, { forms }]: Inflected) =>
    [forms[1], forms[3]].every((form) => (common.get(form) ?? 0) > LEAST_SHARE * common.get(verb)!)
  const nouns = words
    .filter((word) => pluralize.singular(word) === word)
    .flatMap((word) =>
      nounRows('m', [word, pluralize.plural(word)], common.has(pluralize.plural(word)))
    )
  return {
    verbs: packEndings(verbs),
    nouns: packEndings([...singularsLast(nouns), ...corrected(NOUNS, pluralize.plural)]),
    commonVerbs: toList(verbs.filter(isMostlyVerb).map(([verb]) => verb)),
  }
}
