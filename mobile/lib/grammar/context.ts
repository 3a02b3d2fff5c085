import type { Lexicon } from './lexicon'
import { type Entry, is, isConjugated, isNominal, isPersonal, type Token } from './token'
import type { Word } from './word'

/** The words on each side, the nearest first, without adverbs. */
type Context = { behind: Entry[]; ahead: Entry[]; usual: Entry; others: Entry[] }

/** When a word that has another reading takes it. The tables say which words have one. */
const ROLES: Record<string, (context: Context) => boolean> = {
  // "I need help", "a drink"
  noun: ({ behind, ahead, usual }) =>
    followsArticle(behind) ||
    (is(usual, 'aches') && is(behind[0], 'have', 'que')) ||
    (is(usual, 'cry') && is(behind[0], 'wants', 'amount') && !isNominal(ahead[0])),
  // "he works", "it is raining"
  verb: ({ behind, usual, others: [other] }) =>
    is(other, 'impersonal')
      ? is(
          behind.find((entry) => entry.kind !== 'negation' && !is(entry, 'copula', 'modal')),
          'thing'
        )
      : awaitsVerb(behind) && (usual.kind === 'noun' || !is(behind[0], 'thing')),
  // "I am sorry"
  adjective: ({ behind }) => is(lastAffirmed(behind), 'copula', 'linking'),
  // "I like her", "je le veux"
  pronoun: ({ behind, ahead, usual }) =>
    is(usual, 'definite')
      ? isPersonal(behind[0]) && ahead[0]?.kind === 'verb'
      : !startsWithNoun(ahead),
  // "keine Milch"
  determiner: ({ ahead }) => startsWithNoun(ahead),
  // "more big"
  degree: ({ ahead }) => ahead[0]?.kind === 'adjective' && !startsWithNoun(ahead),
  // "encore grand que"
  compared: ({ ahead }) => ahead[0]?.kind === 'adjective' && is(ahead[1], 'compares'),
  // "I have no money"
  negation: ({ behind, ahead }) => behind[0]?.kind === 'verb' && ahead[0]?.kind === 'noun',
  // "I think that he…", "I am happy when you…"
  conjunction: ({ behind, ahead, usual }) =>
    isNominal(ahead[0]) &&
    (usual.kind === 'question'
      ? behind.some(isVerb) && !is(behind.find(isVerb), 'asks')
      : is(behind[0], 'reports') && (ahead[0].kind !== 'noun' || is(ahead[0], 'name'))),
  // "not … anything"
  negative: ({ behind }) => behind.slice(0, 3).some(({ kind }) => kind === 'negation'),
  // "He hit me" is right as it stands, and "hits" would make a habit of it.
  reported({ behind: [last, ...earlier], ahead: [next] }) {
    const before = earlier.find((entry) => isVerb(entry) || entry.kind === 'conjunction')
    const isDoer = (isPersonal(last) && !is(last, 'object')) || is(last, 'person')
    return isDoer && !is(next, 'joins') && (!isVerb(before) || is(before, 'reports'))
  },
  // "No quiero" keeps its verb in "no quiero agua" and "yo no quiero comer", but not in "él no come".
  whole({ behind: [last], ahead: [next, further], others: [, verb] }) {
    if (last?.kind === 'verb' || next?.kind === 'adjective' || isConjugated(next)) return false
    if (is(verb, 'wants') && is(next, 'unwilled')) return false
    const isMeant = isNominal(last) && (last.person === verb.person || !is(verb, 'wants'))
    if (!next) return isMeant
    if (next.kind !== 'verb') return !is(next, 'reflexive') && further?.kind !== 'verb'
    return isMeant || (!isNominal(last) && !isPersonal(further))
  },
}

/** Reads each word as its neighbours suggest. */
export function readInContext(words: Word[], lexicon: Lexicon, female: boolean) {
  const readings = words.map((word) => lexicon.read(word))
  const tokens: Token[] = []
  words.forEach((word, at) => {
    const behind = tokens.filter(isNoAdverb).reverse()
    const ahead = readings
      .slice(at + 1)
      .flat()
      .filter(isNoAdverb)
    const entries = reread(word, lexicon, { behind, ahead, usual: readings[at][0] }) ?? readings[at]
    const main = mainOf(entries)
    for (const entry of entries.slice(repeats(word, entries, behind) ? 1 : 0)) {
      const isSpeaker = entry.person === 0 || (word.isFeeling && entry.kind === 'adjective')
      tokens.push({
        ...entry,
        at,
        form: (entry === main && word.form) || entry.form,
        gender: female && isSpeaker ? 'f' : entry.gender,
      })
    }
  })
  return tokens
}

/** The word of a tile that takes a chosen form. */
export function mainOf(entries: Entry[]) {
  return entries.find(isVerb) ?? entries[entries.length - 1]
}

function reread(
  word: Word,
  lexicon: Lexicon,
  context: Omit<Context, 'others'>
): Entry[] | undefined {
  const { text, form } = word
  if (form === 'plain') return [{ kind: 'adverb', text, lemma: text, forms: [], marks: ['fixed'] }]
  const chosen = form && lexicon.readAs(form, word)
  if (chosen) return chosen
  for (const role in lexicon.hasOtherReading(word) ? ROLES : {}) {
    const entries = lexicon.readAs(role, word)
    if (entries && ROLES[role]({ ...context, others: entries })) return entries
  }
  const { usual, behind } = context
  const noun =
    isVerb(usual) && !isConjugated(usual) && followsArticle(behind) && lexicon.asNoun(text)
  return noun ? [noun] : undefined
}

/** Whether a tile's first word has been said already: "I" then "I'm", or "he is" then "j'ai faim". */
function repeats({ wordClass }: Word, [first, second]: Entry[], behind: Entry[]) {
  if (!second) return false
  if (first.kind === 'determiner') return behind[0]?.kind === 'determiner'
  if (first.kind !== 'pronoun') return false
  const [last, earlier] = behind.filter(({ kind }) => kind !== 'negation')
  const isSubject = isPersonal(last) && !is(last, 'object') && earlier?.kind !== 'preposition'
  if (wordClass !== 'describing' && !is(second, 'linking'))
    return isSubject && last.lemma === first.lemma && earlier?.kind !== 'verb'
  if (is(last, 'copula', 'linking')) return !is(earlier, 'thing', 'points')
  return isSubject && (earlier?.kind !== 'verb' || is(earlier, 'copula'))
}

function awaitsVerb(behind: Entry[]) {
  const [last, earlier] = behind.filter(({ kind }) => kind !== 'negation' && kind !== 'determiner')
  if (behind[0]?.kind === 'determiner') return false
  if (last?.kind === 'verb') return is(last, 'modal') && !is(last, 'wants', 'likes')
  if (is(last, 'to')) return earlier?.kind === 'verb' && !is(earlier, 'motion')
  const isSubject = (last?.kind === 'pronoun' && !is(last, 'object')) || is(last, 'person')
  const isObject =
    earlier?.kind === 'preposition' || (isVerb(earlier) && !is(earlier, 'modal', 'do'))
  return isSubject && !isObject
}

function followsArticle(behind: Entry[]) {
  const last = behind.find(({ kind }) => kind !== 'adjective')
  return last?.kind === 'determiner' && is(last, 'definite', 'indefinite', 'possessive')
}

function startsWithNoun(ahead: Entry[]) {
  return ahead.find(({ kind }) => kind !== 'adjective')?.kind === 'noun'
}

function lastAffirmed(behind: Entry[]) {
  return behind.find((entry) => entry.kind !== 'negation' && !isPersonal(entry))
}

function isNoAdverb({ kind }: Entry) {
  return kind !== 'adverb'
}

function isVerb(entry: Entry | undefined) {
  return entry?.kind === 'verb'
}
