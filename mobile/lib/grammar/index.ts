import type { Profile } from '@/lib/profile'
import type { Clause } from './clause'
import { mainOf, readInContext } from './context'
import { german } from './de'
import { english } from './en'
import { lists } from './endings'
import { spanish } from './es'
import { french } from './fr'
import type { Grammar } from './language'
import { toClauses } from './parse'
import { toPhrases } from './phrases'
import type { Piece } from './pieces'
import type { Kind } from './token'
import type { Form, Word } from './word'

export type Speaker = Pick<Profile, 'language' | 'speaksAsFemale'>

const GRAMMARS: Record<Speaker['language'], Grammar> = {
  en: english,
  es: spanish,
  fr: french,
  de: german,
}

const FORMS_BY_KIND: Partial<Record<Kind, Form[]>> = {
  verb: ['past', 'future', 'present', 'ongoing', 'perfect', 'imperfect', 'conditional', 'command'],
  noun: ['plural', 'singular', 'possessive'],
  adjective: ['comparative', 'superlative', 'feminine', 'masculine', 'plural'],
}

/** The selections as a sentence. */
export function realise(words: Word[], { language, speaksAsFemale }: Speaker): Piece[] {
  const { lexicon, adjectivesFollow, write, join } = GRAMMARS[language]
  const tokens = readInContext(words, lexicon, speaksAsFemale)

  /** A tile with nothing to agree with says its own words. */
  function writeClause(clause: Clause) {
    const [at, other] = clause.selections
    const { text, form, isFeeling } = words[at]
    const agrees = other !== undefined || form || clause.inherited || clause.completes
    return agrees || (isFeeling && speaksAsFemale) ? write(clause) : [{ text, at }]
  }

  return join(toClauses(toPhrases(tokens, adjectivesFollow)).flatMap(writeClause), words)
}

export function kindOf(word: Word, { language }: Pick<Speaker, 'language'>) {
  return mainOf(GRAMMARS[language].lexicon.read(word)).kind
}

/** The forms that such a word may have. A language that lacks one gives the same words for it. */
export function formsFor(word: Word, speaker: Speaker): Form[] {
  return [...(FORMS_BY_KIND[kindOf(word, speaker)] ?? ['feminine']), 'american', 'plain']
}

/** A word's forms in the dictionary, by which a typed one is known. */
export function inflectionsOf(word: Word, { language }: Pick<Speaker, 'language'>) {
  const { lexicon, dictionary } = GRAMMARS[language]
  const entries = lexicon.read(word)
  const [{ kind, lemma, lead, rest }] = entries
  return entries.length > 1 || lead || rest ? [] : (dictionary[kind]?.(lemma).forms ?? [])
}

export function isListed(text: string, { language }: Pick<Speaker, 'language'>) {
  return GRAMMARS[language].lexicon.isListed(text)
}

/** Whether a word is mostly used as a verb. */
export function isCommonVerb(text: string, { language }: Pick<Speaker, 'language'>) {
  // German tells "Essen" from "essen" by the capital.
  if (language === 'de' && text !== text.toLowerCase()) return false
  return !text.includes(' ') && lists(GRAMMARS[language].commonVerbs, text)
}
