import type { Model } from './model'
import { Tally } from './tally'
import { lowerCase, phraseOf, searchKey, splitWords, type Word, wordOf } from './text'
import { contextsOf, type LearnedWord, type UsageCounts } from './usage-counts'

const RECENCY_HALF_LIFE_MS = 60 * 60_000
/** At most about this share of what is typed comes from one of the user's own lists. */
const OWN_SHARE = 0.3

export type OwnWords = ReturnType<typeof createOwnWords>

/** The user's custom words, and what has been learned about the words they speak. */
export function createOwnWords(model: Model) {
  const spoken = new Map<string, Word>()
  const followers = new Map<string, Tally>()
  const frequency = new Tally()
  const recency = new Tally()
  const repeated = new Tally()
  let recencyEpoch = 0
  let custom = new Tally()
  let customParts = new Map<string, string>()
  let phraseParts = new Tally()

  function spokenWord(text: string) {
    const word = spoken.get(lowerCase(text)) ?? wordOf(text)
    spoken.set(word.identity, word)
    if (text !== word.identity) word.text = text
    return word
  }

  function countUses({ word: text, frequency: uses, lastUsedAt }: LearnedWord) {
    const word = spokenWord(text)
    frequency.add(word, uses)
    if (frequency.amountOf(word) > 1) repeated.set(word, 1)

    const freshness = () => 2 ** ((lastUsedAt - recencyEpoch) / RECENCY_HALF_LIFE_MS)
    // Older words fade in one pass a half-life, so that learning costs the same at any size.
    if (freshness() > 2) {
      recency.scale(1 / freshness())
      recencyEpoch = lastUsedAt
    }
    recency.set(word, freshness())
  }

  /**
   * The word as it is offered. Swearing is not until it has been spoken, and a word that nothing
   * else knows not until it has been spoken twice, since once may be a typo.
   */
  function offered(word: Word): Word | undefined {
    const bundled = model.find(word)
    if (bundled && (!model.isHeldBack(word) || spoken.has(word.identity))) return bundled
    const text = customParts.get(word.identity)
    if (text) return { ...word, text }
    if (custom.amountOf(word)) return word
    return repeated.amountOf(word) ? spoken.get(word.identity) : undefined
  }

  return {
    offered,
    /** The words on offer that have just these letters. */
    withKey(key: string) {
      const bundled = model.withKey(key)
      return (bundled.length > 0 ? bundled : [wordOf(key)]).flatMap((word) => offered(word) ?? [])
    },
    frequency,
    recency,
    /** The words spoken more than once. */
    repeated,
    custom: () => custom,
    isCustom: (word: Word) => customParts.has(word.identity) || custom.amountOf(word) > 0,
    sorted: () =>
      [frequency, custom, phraseParts].flatMap((words) =>
        words.size > 0 ? words.sorted(OWN_SHARE) : []
      ),
    beginsAWord: (letters: string) =>
      [repeated, custom].some((words) => words.amountUnder(searchKey(letters)) > 0),
    /** The words spoken after the last word of `history`, then after its last two. */
    followers: (history: Word[]) =>
      contextsOf(history.map((word) => word.identity)).map((context) => followers.get(context)),

    learn({ words, ngrams }: UsageCounts) {
      words.forEach(countUses)
      for (const { context, next, count } of ngrams) {
        let tally = followers.get(context)
        if (!tally) followers.set(context, (tally = new Tally()))
        tally.add(spokenWord(next), count)
      }
    },

    setCustom(entries: string[]) {
      custom = new Tally()
      for (const entry of entries) custom.set(phraseOf(entry), 1)
      const parts = entries.map(splitWords)
      customParts = new Map(parts.flat().map((part) => [lowerCase(part), part]))
      phraseParts = new Tally()
      const inPhrases = new Set(parts.filter(({ length }) => length > 1).flat())
      for (const part of [...inPhrases].sort()) phraseParts.set(wordOf(part), 1)
    },
  }
}
