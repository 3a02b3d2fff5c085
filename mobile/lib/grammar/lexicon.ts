import type { WordClass } from '@/lib/symbols/tile'
import { isFirstPerson } from '@/lib/utils/first-person'
import type { Paradigm } from './endings'
import type { Entry, Gender, Kind, Mark } from './token'
import { type Form, FORMS, type Word } from './word'

export type Lexicon = ReturnType<typeof createLexicon>

/** Undefined for a text that cannot be a word of that kind. */
type Reader = (text: string) => Partial<Entry> | undefined

export type LexiconSource = {
  /**
   * Words that no dictionary pattern covers. A line is `texts | kind and flags | forms`, or
   * `texts = text + text` for several words on one tile. Texts are parted by ` / `. `class:text`
   * holds for tiles of that class only, and `role>text` where context.ts finds that role. A flag is
   * a person, a gender, `pl`, a form or a mark. The first form is the lemma.
   */
  table: string
  /** The lemmas that have each mark, parted by commas. */
  marks: Partial<Record<Kind, Partial<Record<Mark, string>>>>
  readers: Partial<Record<Kind, Reader>>
}

const KINDS: Partial<Record<WordClass, Kind>> = {
  person: 'noun',
  thing: 'noun',
  action: 'verb',
  describing: 'adjective',
  little: 'adverb',
}

const PREFIX = /.*[:>]/

/** Punctuation, or more words than any name of a thing has. */
const SENTENCE = /[.,;:!?¿¡]|(?: \S+){5}/

export function createLexicon({ table, marks, readers }: LexiconSource) {
  const lines = new Map<string, string>()
  const marked = new Map<string, Mark[]>()
  const ambiguous = new Set<string>()
  const read = new Map<string, Entry[]>()

  function load() {
    for (const [, texts, definition] of table.matchAll(/^(.+?) ([|=] .+)$/gm)) {
      for (const text of texts.split(' / ')) {
        lines.set(text, definition)
        if (text.includes('>')) ambiguous.add(text.replace(PREFIX, ''))
      }
    }
    for (const [kind, lists] of Object.entries(marks)) {
      for (const [mark, lemmas] of Object.entries(lists)) {
        for (const key of lemmas.split(/,\s*/).map((lemma) => `${kind} ${lemma}`)) {
          marked.set(key, [...(marked.get(key) ?? []), mark as Mark])
        }
      }
    }
  }

  function entryOf(kind: Kind, text: string, forms = [text]): Entry | undefined {
    const reading = readers[kind] ? readers[kind](forms[0]) : {}
    if (!reading) return undefined
    const entry = { kind, text, lemma: forms[0], forms, marks: [], ...reading }
    const lemma = entry.lead || entry.rest ? forms[0] : entry.lemma
    return { ...entry, marks: [...entry.marks, ...(marked.get(`${kind} ${lemma}`) ?? [])] }
  }

  function listed(key: string): Entry[] | undefined {
    if (lines.size === 0) load()
    const line = lines.get(key)
    if (line === undefined) return undefined
    if (line[0] === '=')
      return line
        .slice(2)
        .split(' + ')
        .flatMap((part) => listed(part)!)
    const [flags, forms] = line.slice(2).split(' | ')
    const [kind, ...others] = flags.split(' ')
    const entry = entryOf(kind as Kind, key.replace(PREFIX, ''), forms?.split(', '))!
    return [others.reduce(withFlag, entry)]
  }

  /** A thing or a greeting may be spelt like a listed word: "l'est" is not "il est". */
  function listedFor({ text, wordClass }: Word) {
    const own = listed(`${wordClass}:${text}`)
    if (own || wordClass === 'social') return own
    const entries = listed(text) ?? listed(text.toLowerCase())
    const kind = entries?.at(-1)?.kind
    if (wordClass === 'thing') return kind === 'noun' ? entries : undefined
    return wordClass === 'describing' && kind === 'verb' ? undefined : entries
  }

  /** The start of a sentence, such as "I want" or "ist nicht". */
  function opening({ text, wordClass }: Word) {
    if (wordClass === 'social' || wordClass === 'urgent' || !text.includes(' ')) return undefined
    const entries = text.split(' ').flatMap((part) => listedFor({ text: part }) ?? [undefined])
    const isOpening = entries.every(Boolean) && entries.some((entry) => entry?.kind === 'verb')
    return isOpening ? (entries as Entry[]) : undefined
  }

  function unlisted({ text, wordClass, isName }: Word): Entry {
    const as = (kind: Kind, ...marks: Mark[]) => ({ kind, text, lemma: text, forms: [text], marks })
    if (/^\d+$/.test(text)) return as('determiner', text === '1' ? 'fixed' : 'counts')
    if (!wordClass) return as('adverb', 'fixed')
    const kind = SENTENCE.test(text) ? undefined : KINDS[wordClass]
    const isSpeaker = isFirstPerson(text)
    const entry = kind && (kind === 'verb' || !isSpeaker) ? entryOf(kind, text) : undefined
    if (!entry) return isSpeaker ? as('utterance', 'speaker') : as('utterance')
    if (isName) return { ...entry, plural: false, marks: ['person', 'name', 'fixed'] }
    if (kind === 'adjective' && text.includes(' ')) return withFlag(entry, 'fixed')
    return wordClass === 'person' ? withFlag(entry, 'person') : entry
  }

  return {
    read(given: Word) {
      const key = `${given.wordClass} ${given.isName} ${given.text}`
      if (!read.has(key)) {
        const word = { ...given, text: given.text.replace(/’/g, "'") }
        read.set(key, listedFor(word) ?? opening(word) ?? [unlisted(word)])
      }
      return read.get(key)!
    },
    hasOtherReading: ({ text }: Word) => ambiguous.has(text),
    readAs: (role: string, { text, wordClass }: Word) =>
      listed(`${role}>${wordClass}:${text}`) ?? listed(`${role}>${text}`),
    asNoun: (text: string) => entryOf('noun', text),
    isListed: (text: string) => listedFor({ text }) !== undefined,
  }
}

/** A noun's tag is its gender, and `p` if the word is a plural. */
export function nounFeatures({ tag }: Paradigm) {
  return { gender: (tag[0] ?? 'm') as Gender, plural: tag.endsWith('p') }
}

function withFlag(entry: Entry, flag: string): Entry {
  if (/^\d$/.test(flag)) return { ...entry, person: Number(flag) }
  if (/^[mfn]$/.test(flag)) return { ...entry, gender: flag as Gender }
  if (flag === 'pl') return { ...entry, plural: true }
  if (flag !== 'possessive' && FORMS.includes(flag as Form)) return { ...entry, form: flag as Form }
  return { ...entry, marks: [...entry.marks, flag as Mark] }
}
