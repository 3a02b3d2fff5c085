import { featuresOf, gradeOf, isBare, type Phrase } from '../phrases'
import { type Piece, say, spaced } from '../pieces'
import { is, type Token } from '../token'
import { nouns } from './words'

type Role = { isObject?: boolean; isDestination?: boolean }

const VOWEL_SOUND =
  /^(?!uni(?!m|nt)|us[eu]|ur[ia]|eu|on(?:c?e)\b|uk)(?:[aeiou]|hour|hon[eo]|heir|x-)/i
const ONE_SYLLABLE = /^(?:qu|[^aeiou])*[aeiouy]+[^aeiouy]*e?$/
const ALSO_SHORT = /^(?:.{2,7}y|quiet|simple|gentle|clever|narrow)$/
const NEVER_SHORT =
  /^(?:.{2,}ed|fun|real|right|wrong|lost|gone|ill|shut|whole|gold|dead|same|third|daily)$/
const IRREGULAR: Record<string, string[]> = {
  good: ['better', 'best'],
  bad: ['worse', 'worst'],
  far: ['further', 'furthest'],
  little: ['smaller', 'smallest'],
  shy: ['shyer', 'shyest'],
}

export function writePhrase(phrase: Phrase, { isObject, isDestination }: Role = {}): Piece[] {
  const { head, preposition, determiners, adjectives } = phrase
  if (head.kind === 'adjective') return writeAdjective(phrase)
  const { plural } = featuresOf(phrase)
  const isPlace = isDestination && is(head, 'place') && (!preposition || is(preposition, 'to'))
  const named = [
    ...adjectives.flatMap(writeAdjective),
    ...say(head, headText(head, plural, Boolean(isObject || preposition))),
  ]
  return [
    ...(isPlace ? say(preposition ?? head, 'to') : say(preposition)),
    ...(isPlace && isBare(phrase) ? say(head, 'the') : []),
    ...determiners.flatMap((one) => say(one, determinerText(one, phrase))),
    ...named,
  ]
}

function headText(head: Token, plural: boolean, isObject: boolean) {
  if (head.kind === 'pronoun') return (isObject && head.forms[1]) || head.text
  if (head.kind !== 'noun') return head.text
  const word = plural === head.plural ? head.lemma : nouns(head.lemma).forms[Number(plural)]
  const text = spaced(head.lead, word, head.rest)
  return head.form === 'possessive' ? text + (plural && text.endsWith('s') ? "'" : "'s") : text
}

function determinerText(determiner: Token, phrase: Phrase) {
  if (is(determiner, 'de') && phrase.head.kind === 'noun') return `${determiner.text} of`
  if (!is(determiner, 'indefinite') || phrase.determiners.length > 1) return determiner.text
  return phrase.head.kind === 'noun' && featuresOf(phrase).plural ? 'some' : determiner.text
}

export function articleBefore(word: string) {
  return VOWEL_SOUND.test(word) ? 'an' : 'a'
}

function writeAdjective(phrase: Phrase) {
  const { head } = phrase
  const { grade, degrees, merged } = gradeOf(phrase)
  const text =
    grade && !is(head, 'fixed') ? graded(head.lemma, grade === 'superlative') : head.lemma
  return [...degrees.flatMap((degree) => say(degree)), ...say(head, text, merged)]
}

function graded(adjective: string, most: boolean) {
  if (Object.hasOwn(IRREGULAR, adjective)) return IRREGULAR[adjective][Number(most)]
  const isShort = ONE_SYLLABLE.test(adjective) || ALSO_SHORT.test(adjective)
  if (!isShort || NEVER_SHORT.test(adjective)) return `${most ? 'most' : 'more'} ${adjective}`
  const stem = adjective
    .replace(/^([^aeiou]*[aeiou])([^aeiouwxy])$/, '$1$2$2')
    .replace(/([^aeiou])y$/, '$1i')
    .replace(/e$/, '')
  return stem + (most ? 'est' : 'er')
}
