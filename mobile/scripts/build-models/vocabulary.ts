import { FIRST_WORD_ID, MAX_WORDS, UNKNOWN_ID } from '@/lib/prediction/model-file'
import { lowerCase, searchKey, splitSentences } from '@/lib/prediction/text'
import type { Corpus } from './corpus'

/** Sources whose spelling was checked by their contributors. The others are typed chat. */
const PROOFREAD = ['tatoeba', 'common-voice']
const LATIN_WORD = /^[\p{Script=Latin}'-]{1,30}$/u
/** The space that chat and transcripts put in place of a hyphen. */
const SPLIT_COMPOUND = /(?<=^| )(x(?= rays?\b)|t(?= shirts?\b)|e(?= mails?\b)) /g
const USES_OUTSIDE_DICTIONARY = 4
const MISSPELLING_RATIO = 40
const MISPLACED_HYPHEN_RATIO = 5

export type Sentence = number[]
export type Vocabulary = { spellings: string[]; encode(lines: string[]): Sentence[] }

type Usage = { count: number; forms: Map<string, number> }

export function chooseVocabulary({ sources, care, dictionary }: Corpus): Vocabulary {
  const everywhere = countUsage(Object.values(sources).flat())
  const proofread = countUsage(PROOFREAD.flatMap((name) => sources[name] ?? []))
  const ours = countUsage(care)
  // Where the dictionary has both "Bill" and "bill", the lower-case one sorts last and stays.
  const listed = new Map(dictionary.toSorted().map((word) => [lowerCase(word), word]))
  const uses = (word: string, usage = proofread) => usage.get(word)?.count ?? 0

  const commonest = new Map<string, string>()
  for (const word of proofread.keys()) {
    const key = searchKey(word)
    if (uses(word) > uses(commonest.get(key) ?? '')) commonest.set(key, word)
  }

  /** "dont" becomes "don't", "tambien" becomes "también", and "peutêtre" becomes "peut-être". */
  function repair(word: string) {
    const twin = commonest.get(searchKey(word)) ?? word
    const outnumbered = uses(twin) > MISPLACED_HYPHEN_RATIO * Math.max(1, uses(word))
    if (outnumbered && unhyphenated(twin) === unhyphenated(word) && !ours.has(word)) return twin

    const usual = commonest.get(unhyphenated(word)) ?? word
    // Even proofread text has "dont" a few times, and nobody who types "wont" means a habit.
    const stray = (uses(word) < USES_OUTSIDE_DICTIONARY || usual.endsWith("n't")) && !ours.has(word)
    return stray && uses(usual) > MISSPELLING_RATIO * Math.max(1, uses(word)) ? usual : word
  }

  const isSpelledRight = (word: string) =>
    listed.size === 0 || listed.has(word) || uses(word) >= USES_OUTSIDE_DICTIONARY
  const worth = (word: string) => uses(word) + uses(word, everywhere)
  const found = [...everywhere.keys()]
    .filter((word) => LATIN_WORD.test(word) && repair(word) === word && isSpelledRight(word))
    .filter((word) => worth(word) > 1)
    .sort((a, b) => worth(b) - worth(a) || a.length - b.length)
  const words = [...new Set([...ours.keys(), ...found])]
    .slice(0, MAX_WORDS - FIRST_WORD_ID)
    .map((word) => `${searchKey(word)} ${word}`)
    .sort()
    .map((keyed) => keyed.split(' ')[1])
  const ids = new Map(words.map((word, at) => [word, FIRST_WORD_ID + at]))

  const spell = (word: string) =>
    usualForm(proofread.get(word), 3) ??
    usualForm(ours.get(word)) ??
    listed.get(word) ??
    usualForm(everywhere.get(word)) ??
    word
  const idOf = (word: string) => ids.get(word) ?? ids.get(repair(word)) ?? UNKNOWN_ID

  return {
    spellings: [...Array<string>(FIRST_WORD_ID).fill(''), ...words.map(spell)],
    encode: (lines) =>
      lines.flatMap((line) =>
        splitSentences(lowerCase(line).replace(SPLIT_COMPOUND, '$1-')).map((words) =>
          words.map(idOf)
        )
      ),
  }
}

function unhyphenated(word: string) {
  return word.replaceAll('-', '')
}

function countUsage(lines: string[]) {
  const usages = new Map<string, Usage>()
  for (const line of lines) {
    for (const sentence of splitSentences(line)) {
      sentence.forEach((form, at) => {
        const word = form.toLowerCase()
        let usage = usages.get(word)
        if (!usage) usages.set(word, (usage = { count: 0, forms: new Map() }))
        usage.count++
        if (at > 0) usage.forms.set(form, (usage.forms.get(form) ?? 0) + 1)
      })
    }
  }
  return usages
}

/** How the word is most often written where it does not start a sentence. */
function usualForm(usage: Usage | undefined, leastUses = 1) {
  const [top] = [...(usage?.forms ?? [])].sort((a, b) => b[1] - a[1])
  return top && top[1] >= leastUses ? top[0] : undefined
}
