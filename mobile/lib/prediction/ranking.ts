import type { Model } from './model'
import type { OwnWords } from './own-words'
import { byScore } from './slots'
import type { CanShow } from './suggestion'
import type { Amounts, Scored } from './tally'
import type { Word } from './text'

const FORMULA = { ngram: 0.6, frequency: 0.3, recency: 0.1 }

/**
 * Frequency and recency each sum to 1 over the vocabulary. Every word starts with this much, so the
 * first few words spoken do not take it all. Being the same for all, it is left out of the scores.
 */
const HEAD_START = { frequency: 1, recency: 0.1 }

/**
 * How many of the user's own counts the bundled model is worth after no word, one and two. It is
 * worth more for each different word counted, since varied speech says less about what comes next.
 */
const MODEL_WORTH = [
  { base: 3000, perWord: 20 },
  { base: 20, perWord: 8 },
  { base: 5, perWord: 6 },
]

type Term = { amounts: Amounts; weight: number }
export type Ranking = ReturnType<typeof rankAfter>

/**
 * Scores the next word by 0.6 n-gram probability + 0.3 personal frequency + 0.1 recency. `history`
 * is what was meant, and `written` how it was spelled, which is how the user's own counts have it.
 */
export function rankAfter(history: Word[], model: Model, own: OwnWords, written = history) {
  const terms: Term[] = [
    { amounts: model.after(model.withHyphens(history)), weight: FORMULA.ngram },
  ]

  const asMeant = own.followers(history)
  const asWritten = written === history ? asMeant : own.followers(written)
  const ownCounts = [own.repeated, asWritten[0] ?? asMeant[0], asWritten[1] ?? asMeant[1]]
  ownCounts.forEach((counts, order) => {
    if (!counts?.total) return
    const { base, perWord } = MODEL_WORTH[order]
    const share = counts.total / (counts.total + base + perWord * counts.size)
    for (const term of terms) term.weight *= 1 - share
    terms.push({ amounts: counts, weight: (FORMULA.ngram * share) / counts.total })
  })
  // With no letters to go by, only a word that fits the context can reach the row.
  const inContext = terms.filter(({ amounts }) => amounts !== own.repeated)

  let total = FORMULA.ngram
  for (const name of ['frequency', 'recency'] as const) {
    const amounts = own[name]
    const weight = FORMULA[name] / (amounts.total + HEAD_START[name] * model.size)
    if (amounts.size > 0) terms.push({ amounts, weight })
    total += weight * amounts.total
  }

  function scoreOf(word: Word) {
    let score = 0
    for (let at = 0; at < terms.length; at++) {
      score += terms[at].weight * terms[at].amounts.amountOf(word)
    }
    return score
  }

  /** The best words whose key starts with `prefix`. Only each term's leaders are scored in full. */
  function best(prefix: string, count: number, leastScore = 0, canShow?: CanShow) {
    const leaders = new Map<string, Scored>()
    for (const { amounts, weight } of prefix ? terms : inContext) {
      amounts.largest(prefix, count).forEach(({ word, score }) => {
        const known = leaders.get(word.identity)
        if (known) known.score += weight * score
        else leaders.set(word.identity, { word, score: weight * score })
      })
    }
    const scored: Scored[] = []
    const goodEnough = [...leaders.values()].filter(({ score }) => score >= leastScore)
    for (const leader of goodEnough.sort(byScore)) {
      if (scored.length === count) break
      const word = own.offered(leader.word)
      if (word && canShow?.(word.text) !== false) scored.push({ word, score: scoreOf(word) })
    }
    return scored.sort(byScore)
  }

  return {
    history,
    /** The scores of all words and of the sentence ending here. */
    total,
    scoreOf,
    scoreUnder: (prefix: string) =>
      terms.reduce((sum, { amounts, weight }) => sum + weight * amounts.amountUnder(prefix), 0),
    knows: (prefix: string) => model.knows(prefix) || own.repeated.amountUnder(prefix) > 0,
    best,
  }
}
