import { type Features, is, isNominal, isPersonal, type Token } from './token'

/** A word with all that leans on it: "with my very big dog". Most phrases are a head alone. */
export type Phrase = {
  head: Token
  preposition?: Token
  determiners: Token[]
  adjectives: Phrase[]
  /** "Very" and its kin, on an adjective. */
  degrees: Token[]
}

type Found = { phrase: Phrase; end: number }

export function toPhrases(tokens: Token[], adjectivesFollow: boolean) {
  const phrases: Phrase[] = []

  function adjectiveAt(start: number): Found | undefined {
    let end = start
    while (is(tokens[end], 'degree')) end++
    if (tokens[end]?.kind !== 'adjective') return undefined
    return { phrase: { ...phraseOf(tokens[end]), degrees: tokens.slice(start, end) }, end: end + 1 }
  }

  function adjectivesAt(start: number) {
    const run = { adjectives: [] as Phrase[], end: start }
    for (let found = adjectiveAt(start); found; found = adjectiveAt(found.end)) {
      run.adjectives.push(found.phrase)
      run.end = found.end
    }
    return run
  }

  function nominalAt(start: number): Found | undefined {
    if (tokens[start]?.kind === 'pronoun')
      return { phrase: phraseOf(tokens[start]), end: start + 1 }
    let next = start
    while (tokens[next]?.kind === 'determiner' && (next === start || stacks(tokens, next))) next++
    const determiners = tokens.slice(start, next)
    const before = adjectivesAt(next)
    const head = tokens[before.end]
    if (head?.kind === 'noun') {
      const follow = adjectivesFollow && !is(head, 'name')
      const after = follow ? adjectivesAt(before.end + 1) : { adjectives: [], end: before.end + 1 }
      const adjectives = [...before.adjectives, ...after.adjectives]
      return { phrase: { ...phraseOf(head), determiners, adjectives }, end: after.end }
    }
    const last = determiners.pop()
    return last && { phrase: { ...phraseOf(last), determiners }, end: next }
  }

  for (let at = 0; at < tokens.length;) {
    const preposition = tokens[at].kind === 'preposition' ? tokens[at] : undefined
    const isAsked = preposition && tokens[at + 1]?.kind === 'question'
    const nominal = isAsked
      ? { phrase: phraseOf(tokens[at + 1]), end: at + 2 }
      : nominalAt(preposition ? at + 1 : at)
    const found = nominal ?? adjectiveAt(at) ?? { phrase: phraseOf(tokens[at]), end: at + 1 }
    phrases.push(nominal ? { ...found.phrase, preposition } : found.phrase)
    at = found.end
  }
  return phrases
}

export function phraseOf(head: Token): Phrase {
  return { head, determiners: [], adjectives: [], degrees: [] }
}

export function tokensOf({ preposition, determiners, adjectives, degrees, head }: Phrase): Token[] {
  return [preposition ?? [], determiners, adjectives.flatMap(tokensOf), degrees, head].flat()
}

export function featuresOf({ head, determiners }: Phrase): Features {
  const counted = [head, ...determiners].some((token) => is(token, 'counts'))
  const plural = head.form === 'plural' || (head.form !== 'singular' && (counted || !!head.plural))
  const person = head.kind === 'pronoun' ? (head.person ?? 2) : plural ? 5 : 2
  return { person, gender: head.gender ?? 'm', plural }
}

/** A noun or pronoun with no preposition. */
export function isDirect({ head, preposition, determiners }: Phrase) {
  return isNominal(head) && !preposition && !(is(head, 'time') && determiners.length === 0)
}

export function canBeSubject(phrase: Phrase) {
  const { head } = phrase
  const stands = head.kind !== 'determiner' || is(head, 'points', 'all')
  return isDirect(phrase) && stands && !is(head, 'object') && !isQuestion(phrase)
}

export function isPerson({ head }: Phrase) {
  return isPersonal(head) || is(head, 'person')
}

export function isQuestion({ head, determiners }: Phrase) {
  return head.kind === 'question' || is(determiners[0] ?? head, 'question')
}

export function isAdverb({ head }: Phrase) {
  return head.kind === 'adverb'
}

/** A noun that has no determiner, and could take an article. */
export function isBare({ head, determiners }: Phrase) {
  return head.kind === 'noun' && determiners.length === 0 && !is(head, 'name')
}

/** "More" before an adjective asks for its comparative, as the Forms key does. */
export function gradeOf({ head, degrees }: Phrase) {
  const more = degrees.find((degree) => is(degree, 'compares'))
  const chosen = head.form === 'comparative' || head.form === 'superlative' ? head.form : undefined
  return {
    grade: chosen ?? (more && ('comparative' as const)),
    degrees: degrees.filter((degree) => degree !== more),
    merged: { with: more?.at },
  }
}

/** "All my" and "my two" belong to one noun. "That the" does not. */
function stacks(tokens: Token[], at: number) {
  return is(tokens[at - 1], 'amount') || is(tokens[at], 'counts', 'adds')
}
