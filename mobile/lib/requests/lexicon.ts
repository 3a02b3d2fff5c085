import type { Language } from '@glancewell/core/contract/assistant'
import { foldText } from '@glancewell/core/text'
import { de } from './words/de'
import { en } from './words/en'
import { es } from './words/es'
import { fr } from './words/fr'
import { type Meaning, NOUNS, type Vocabulary } from './words/meanings'

/** Words with one `key` name the same thing, whatever their language. */
export type Sense = { means: Meaning[]; key?: string; value?: number }

export type Lexicon = {
  /** By word, or by the words of a phrase joined with hyphens. */
  senses: Map<string, Sense>
  /** Every beginning of a phrase. */
  openings: Set<string>
  words: Set<string>
}

const KEYED: readonly Meaning[] = [...NOUNS, 'channel']

let built: { byLanguage: Record<Language, Lexicon>; nouns: Lexicon; stops: string[] } | undefined

/** Built on first use, which most starts of the app never come to. */
export function lexicons() {
  if (built) return built
  const byLanguage = {
    en: readVocabulary(en),
    es: readVocabulary(es),
    fr: readVocabulary(fr),
    de: readVocabulary(de),
  }
  const all = Object.values(byLanguage).flatMap(({ senses }) => [...senses])
  built = {
    byLanguage,
    // A home may be named in another language than its user writes.
    nouns: lexiconOf(new Map(all.filter(([, { key }]) => key))),
    // Someone in pain may fall back on any language.
    stops: all.filter(([, { means }]) => means.includes('stop')).map(([word]) => word),
  }
  return built
}

export function lexiconOf(senses: Map<string, Sense>): Lexicon {
  const lexicon = { senses, openings: new Set<string>(), words: new Set<string>() }
  for (const phrase of senses.keys()) {
    phrase.split('-').forEach((word, index, words) => {
      lexicon.words.add(word)
      if (index > 0) lexicon.openings.add(words.slice(0, index).join('-'))
    })
  }
  return lexicon
}

function readVocabulary({ words, counted, joinNumber }: Vocabulary) {
  const senses = new Map<string, Sense>()
  function add(phrases: string[], meaning: Meaning, value?: number) {
    for (const phrase of phrases) {
      const sense = senses.get(phrase) ?? { means: [] }
      sense.means.push(meaning)
      sense.value ??= value
      if (KEYED.includes(meaning)) sense.key ??= `#${meaning}`
      senses.set(phrase, sense)
    }
  }
  const entriesOf = (list: string) => foldText(list).match(/\S+/g) ?? []
  const formsOf = (list: string) => entriesOf(list).map((entry) => entry.split('/'))

  for (const [meaning, list] of Object.entries(words)) {
    // An umlaut is often typed as its vowel and an e.
    const spellings = `${list} ${list.replace(/[äöü]/g, '$&e')}`
    add([...new Set(entriesOf(spellings))], meaning as Meaning)
  }
  formsOf(counted.weekdays).forEach((forms, day) => add(forms, 'weekday', day))
  formsOf(counted.months).forEach((forms, month) => add(forms, 'month', month))
  formsOf(counted.feasts).forEach((forms, feast) => add(forms, 'feast', feast))
  const units = formsOf(counted.units)
  units.forEach((forms, unit) => add(forms, 'number', unit))
  formsOf(counted.tens).forEach((tenForms, index) => {
    const ten = 20 + 10 * index
    add(tenForms, 'number', ten)
    // French counts on from sixty and eighty to nineteen.
    units.slice(1, ten === 60 || ten === 80 ? 20 : 10).forEach((forms, below) => {
      const phrases = forms.flatMap((unit) => joinNumber(tenForms[0], unit))
      add(phrases, 'number', ten + below + 1)
    })
  })
  return lexiconOf(senses)
}
