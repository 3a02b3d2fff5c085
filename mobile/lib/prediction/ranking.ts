import type { Model } from './model'
import { FORMULA, type OwnWords } from './own-words'
import type { Amounts } from './tally'
import type { Word } from './text'

/**
 * How many of the user's own counts the bundled model is worth after one word and after two. It is
 * worth more for each different word that has followed, since varied speech says less of what comes.
 */
const MODEL_WORTH = [
  { base: 20, perFollower: 8 },
  { base: 5, perFollower: 6 },
]

export type Scored = { word: Word; score: number }
export type Ranking = ReturnType<typeof rankAfter>

/** Scores the next word by 0.6 n-gram probability + 0.3 personal frequency + 0.1 recency. */
export function rankAfter(history: Word[], model: Model, own: OwnWords) {
  const terms = [{ amounts: model.after(history), weight: FORMULA.ngram }]
  own.followers(history).forEach((followers, order) => {
    if (!followers) return
    const { base, perFollower } = MODEL_WORTH[order]
    const share = followers.total / (followers.total + base + perFollower * followers.items.length)
    terms.forEach((term) => (term.weight *= 1 - share))
    terms.push({ amounts: followers, weight: (FORMULA.ngram * share) / followers.total })
  })
  const usage = own.usage()
  if (usage.total > 0) terms.push({ amounts: usage as Amounts, weight: 1 })

  function scoreOf(word: Word) {
    let score = 0
    for (let at = 0; at < terms.length; at++) {
      score += terms[at].weight * terms[at].amounts.amountOf(word)
    }
    return score
  }

  return {
    /** The scores of all words and of the sentence ending here. */
    total: FORMULA.ngram + usage.total,
    scoreOf,
    scoreUnder: (prefix: string) =>
      terms.reduce((sum, { amounts, weight }) => sum + weight * amounts.amountUnder(prefix), 0),
    /** The best words whose key starts with `prefix`, best first. */
    best(prefix: string, count: number) {
      const seen = new Set<string>()
      const scored: Scored[] = []
      for (const { amounts } of terms) {
        amounts.largest(prefix, count).forEach((found) => {
          if (seen.has(found.identity)) return
          seen.add(found.identity)
          const word = own.offered(found)
          if (word) scored.push({ word, score: scoreOf(word) })
        })
      }
      return scored.sort((a, b) => b.score - a.score).slice(0, count)
    },
  }
}
