import { foldText } from '@glancewell/core/text'
import type { Language } from '@/lib/profile'
import { keyOfWords } from './recording'

const EXTENSIONS = /(\.(wave?|mp[34]|m4a|aac|flac))+$/i
const DATE = /(19|20)\d\d([-_.]?)[01]\d\2[0-3]\d([-_ T]\d\d([-_.:]?\d\d){1,2})?(?!\d)/g
const COPY_MARK =
  /( ?[([]\d+[)\]]| - (copy|copia|copie|kopie)|[ -](take|toma|prise|v)\d+|[ -]0\d{1,3})+$/i
/** These may be words, as in "Channel 4". They go only if another file has the name without them. */
const DOUBTFUL_MARK = /( (copy|copia|copie|kopie|final|take|toma|prise))?( ?\d{1,2})?$/i
const PLAIN_NUMBERING = /^(0\d+[-.) ]*|\d+ ?[.)] ?|\d+ - )(?=[^\d\s])/
const LEADING_NUMBER = /^\d+[- ]+(?=\D)/
const GIVEN_BY_A_RECORDER = new RegExp(
  '^(((new|nueva|nouvel|neue) )?(recording|grabacion|enregistrement|aufnahme)|untitled|rec|audio)\\d*$' +
    '|^(record|track|voice|voice memo|memo|sound|clip|file|zoom|ste|(aud|ptt) wa)\\d+$' +
    '|^whatsapp (audio|ptt)|^(?=.*\\d)[\\da-f ]{16,}$|^\\d*$'
)

/** Where a file system has put an underscore in the place of an apostrophe. */
const LOST_APOSTROPHE: Partial<Record<Language, RegExp>> = {
  en: /(n(?=_t(?![a-z]))|(?:^|[_ ])(?:i|you|we|they|s?he|it|that|what|t?here|where|who|how|let))_(?=(?:t|s|m|d|re|ve|ll)(?![a-z]))/gi,
  fr: /((?:^|[_ ])(?:[cdjlmnst]|qu|aujourd))_(?=[aeiouyhàâéèêîô])/gi,
}

/**
 * The words that each file is named by, or an empty string where its name holds none. A name that
 * spells one of the `known` texts gets that text, with the marks that a file name cannot hold.
 */
export function createNameReader(paths: string[], language: Language, known: string[]) {
  const tidy = (path: string) => tidyName(path, language)
  const tidied = paths.map(tidy)
  const numbered = isNumbered(tidied)
  const unnumbered = (name: string) =>
    name.replace(numbered && !PLAIN_NUMBERING.test(name) ? LEADING_NUMBER : PLAIN_NUMBERING, '')
  const names = new Set(tidied.map((name) => lettersOf(unnumbered(name))))
  const findKnown = createFinder(known)

  return (path: string) => {
    const whole = unnumbered(tidy(path))
    const name = whole.replace(COPY_MARK, '')
    const bare = name.replace(DOUBTFUL_MARK, '')
    if (GIVEN_BY_A_RECORDER.test(foldText(whole).replace(/[-.() ]*(\d)\)?/g, '$1'))) return ''
    const words = bare && names.has(lettersOf(bare)) ? bare : name
    return findKnown(whole) ?? findKnown(words) ?? words
  }
}

function tidyName(path: string, language: Language) {
  const apostrophe = LOST_APOSTROPHE[language]
  let name = unescaped(path.slice(path.lastIndexOf('/') + 1))
    .normalize('NFC')
    .trim()
    .replace(EXTENSIONS, '')
    .replace(DATE, '')
    .replace(/^[-_ ]+|[-_ ]+$/g, '')
  if (apostrophe) name = name.replace(apostrophe, "$1'")
  if (!/[\s_]/.test(name)) {
    name = name
      .replace(/[-+]|\.(?=\p{L})/gu, ' ')
      .replace(/(\p{Ll}{2}|\bI)(?=\p{Lu}\p{Ll})/gu, '$1 ')
  }
  return name.replace(/[\s_]+/g, ' ')
}

/** A download may keep the "%20" of its address. */
function unescaped(name: string) {
  try {
    return decodeURIComponent(name)
  } catch {
    return name
  }
}

/** "2 sugars" alone keeps its number, and so do "5 minutes" and "10 minutes" together. */
function isNumbered(names: string[]) {
  const numbered = names.filter((name) => /^\d/.test(name))
  const different = new Set(numbered.map((name) => name.replace(/^\d+/, '')))
  return different.size >= 3 && different.size >= names.length * 0.8
}

/** A loose match counts only when it is the only one, since "si" is not "sí". */
function createFinder(known: string[]) {
  const texts = new Map<string, string[]>()
  for (const text of new Set(known)) {
    texts.set(lettersOf(text), [...(texts.get(lettersOf(text)) ?? []), text])
  }
  return (name: string) => {
    const alike = texts.get(lettersOf(name)) ?? []
    const exact = alike.find((text) => keyOfWords(text) === keyOfWords(name))
    // One word has too few letters to go by: "well" is not "we'll".
    const isClear = name.includes(' ') && new Set(alike.map(keyOfWords)).size === 1
    return exact ?? (isClear ? alike[0] : undefined)
  }
}

function lettersOf(text: string) {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '')
}
