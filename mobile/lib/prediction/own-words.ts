import { contextsOf, type LearnedWord, type Lesson } from './lesson'
import type { Model } from './model'
import { Tally } from './tally'
import { lowerCase, phraseOf, splitWords, type Word, wordOf } from './text'

export const FORMULA = { ngram: 0.6, frequency: 0.3, recency: 0.1 }

const RECENCY_HALF_LIFE_MS = 60 * 60_000
/**
 * Frequency and recency each sum to 1 over the vocabulary. This much of each is spread evenly over
 * it, which changes no rank, so that the first few words spoken do not take all of it.
 */
const EVEN_USES = 3000
const EVEN_RECENCY = 500

type OwnWord = Word & { frequency: number; lastUsedAt: number }

export type OwnWords = ReturnType<typeof createOwnWords>

/** The user's custom words, and what has been learned about the words they speak. */
export function createOwnWords(model: Model) {
  const spoken = new Map<string, OwnWord>()
  const followers = new Map<string, Tally>()
  const usage = new Tally<OwnWord>()
  let usageIsStale = false
  let custom = new Tally()
  let customParts = new Map<string, Word>()

  function entryFor(text: string) {
    let entry = spoken.get(lowerCase(text))
    if (!entry) {
      entry = { ...wordOf(text), frequency: 0, lastUsedAt: 0 }
      spoken.set(entry.identity, entry)
      usage.add(entry, 0)
    }
    return entry
  }

  function count({ word, frequency, lastUsedAt }: LearnedWord) {
    const entry = entryFor(word)
    if (word !== entry.identity) entry.text = word
    entry.frequency += frequency
    entry.lastUsedAt = Math.max(entry.lastUsedAt, lastUsedAt)
    usageIsStale = true
  }

  function weighUsage() {
    const sum = (of: (word: OwnWord) => number) =>
      usage.items.reduce((sum, word) => sum + of(word), 0)
    const latest = usage.items.reduce((latest, word) => Math.max(latest, word.lastUsedAt), 0)
    const recency = (word: OwnWord) => 2 ** ((word.lastUsedAt - latest) / RECENCY_HALF_LIFE_MS)
    const perUse = FORMULA.frequency / (EVEN_USES + sum((word) => word.frequency))
    const perRecency = FORMULA.recency / (EVEN_RECENCY + sum(recency))
    usage.reweigh((word) => perUse * word.frequency + perRecency * recency(word))
    usageIsStale = false
  }

  return {
    learn({ words, ngrams }: Lesson) {
      words.forEach(count)
      for (const { context, next, count } of ngrams) {
        let tally = followers.get(context)
        if (!tally) followers.set(context, (tally = new Tally()))
        tally.add(entryFor(next), count)
      }
    },
    setCustom(entries: string[]) {
      custom = new Tally()
      for (const entry of entries) custom.add(phraseOf(entry), 1)
      customParts = new Map(
        entries.flatMap(splitWords).map((part) => [lowerCase(part), wordOf(part)])
      )
    },
    custom: () => custom,
    /** The formula's frequency and recency terms together. */
    usage() {
      if (usageIsStale) weighUsage()
      return usage
    },
    /** The words spoken after the last word of `history`, then after its last two. */
    followers: (history: Word[]) =>
      contextsOf(history.map((word) => word.identity)).map((context) => followers.get(context)),
    /**
     * The word as it is offered. Swearing is not until it has been spoken, and a word that nothing
     * else knows not until it has been spoken twice, since once may be a typo.
     */
    offered(word: Word): Word | undefined {
      const bundled = model.find(word)
      if (bundled && !model.isHeldBack(bundled)) return bundled
      const entry = spoken.get(word.identity)
      const trusted = entry && entry.frequency >= (bundled ? 1 : 2)
      return customParts.get(word.identity) ?? (trusted ? (bundled ?? entry) : undefined)
    },
  }
}
