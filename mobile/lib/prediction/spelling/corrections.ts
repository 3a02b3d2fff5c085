import { joinedHead, type Run, runOf, type Typing } from '../candidates'
import type { Model } from '../model'
import type { OwnWords } from '../own-words'
import { byScore } from '../slots'
import { searchKey, type Word, wordOf } from '../text'
import type { Effort, NearWords } from './near-words'

/**
 * What a correction's score is multiplied by. A whole word counts for more than a beginning, since
 * no further letter will bring it up.
 */
export const WEIGHT = {
  whole: 0.3,
  begun: 0.02,
  missedSpace: 0.01,
  strayMark: 0.1,
  newJoin: 0.01,
  anyContext: 0.03,
  passed: 0.15,
  slack: 5,
  base: 0.003,
  perLetter: 0.08,
}
const CUSTOM_SCORE = { each: 0.002, together: 0.02 }
const CORRECTABLE = /^\p{L}{2,30}$/u
const MOST_RUN_TOGETHER = 3

export type Correction = Run & { whole: boolean }
export type Misspelling = Pick<Typing, 'typed' | 'ranking' | 'rankingAfter'>
/** `finished`: no more letters are coming. A correction that scores under `least` is not wanted. */
export type Wanted = { finished: boolean; effort: Effort; least: number }

/** Scores what may have been meant: its chance in the context, times that of the errors. */
export function createCorrector(model: Model, own: OwnWords, nearWords: NearWords) {
  const anywhere = model.after([])

  /** The letters after `head`, which is empty or ends in a hyphen or an apostrophe. */
  function respelled({ typed, ranking }: Misspelling, wanted: Wanted, head = ''): Correction[] {
    const key = searchKey(typed.identity.slice(head.length))
    if (!CORRECTABLE.test(key)) return []
    const weight = head ? WEIGHT.newJoin : 1
    const least = wanted.least / weight / WEIGHT.slack
    const matches = nearWords.find(ranking.history, wanted.effort, key, {
      whole: least / WEIGHT.whole,
      begun: wanted.finished ? 1 : least / WEIGHT.begun,
    })
    const farFetched = WEIGHT.base * WEIGHT.perLetter ** key.length
    const customScore = Math.min(CUSTOM_SCORE.each, CUSTOM_SCORE.together / own.custom().size)
    return matches.flatMap(({ word: found, likelihood, whole }) => {
      const word = likelihood > farFetched && own.offered(found)
      if (!word) return []
      const written = head ? wordOf(head + word.text) : word
      const chance =
        ranking.scoreOf(word) +
        WEIGHT.anyContext * anywhere.amountOf(word) +
        (own.isCustom(word) ? customScore : 0)
      const marks = hasMarks(typed) && !hasMarks(written) ? WEIGHT.strayMark : 1
      const score = chance * likelihood * marks * weight * (whole ? WEIGHT.whole : WEIGHT.begun)
      return { words: [written], text: written.text, identity: written.identity, score, whole }
    })
  }

  /** Reads `key` as rightly spelled words that follow `earlier` with no spaces. */
  function spaced(typing: Misspelling, wanted: Wanted, key: string, earlier: Run): Correction[] {
    const isFirst = earlier.words.length === 0
    const ranking = isFirst ? typing.ranking : typing.rankingAfter(earlier.words)
    const withNext = (word: Word, weight: number) =>
      runOf([...earlier.words, word], earlier.score * ranking.scoreOf(word) * weight)

    const found: Correction[] = []
    if (!isFirst && ranking.knows(key)) {
      for (const word of own.withKey(key))
        found.push({ ...withNext(word, WEIGHT.whole), whole: true })
      for (const { word } of wanted.finished ? [] : ranking.best(key, 1)) {
        found.push({ ...withNext(word, WEIGHT.begun), whole: false })
      }
    }
    const spacesLeft = MOST_RUN_TOGETHER - 1 - earlier.words.length
    for (let cut = 1; spacesLeft > 0 && cut < key.length; cut++) {
      if (!ranking.knows(key.slice(0, cut))) break
      for (const word of own.withKey(key.slice(0, cut))) {
        const run = withNext(word, WEIGHT.missedSpace)
        const least = ranking.knows(key.slice(cut)) ? 1e-8 : 1e-4
        if (run.score > Math.max(least, 10 * wanted.least)) {
          found.push(...spaced(typing, wanted, key.slice(cut), run))
        }
      }
    }
    return found
  }

  /** Best first. The same words may come twice. */
  return (typing: Misspelling, wanted: Wanted) => {
    const { identity, key } = typing.typed
    if (!CORRECTABLE.test(key)) return []
    const head = joinedHead(identity)
    return [
      ...respelled(typing, wanted),
      ...(head ? respelled(typing, { ...wanted, effort: 'quick' }, head) : []),
      ...spaced(typing, wanted, key, runOf([], 1)),
    ]
      .filter((correction) => correction.identity !== identity && correction.score > wanted.least)
      .sort(byScore)
  }
}

function hasMarks({ identity, key }: Word) {
  return identity !== key
}
