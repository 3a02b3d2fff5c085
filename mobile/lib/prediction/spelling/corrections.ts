import { joinedHead, type Run, runOf, type Typing } from '../candidates'
import type { Model } from '../model'
import type { OwnWords } from '../own-words'
import { byScore } from '../slots'
import { searchKey, type Word, wordOf } from '../text'
import type { Effort, NearWords } from './near-words'
import type { Least } from './search'

/** How likely a user who wants a word is to have misspelled it like this. */
const LIKELIHOOD = { whole: 0.15, begun: 0.025, missedSpace: 0.01, strayMark: 0.1, newJoin: 0.01 }
/** Errors less likely than this leave too little of a word to tell it by. */
const FAR_FETCHED = { any: 0.003, eachLetter: 0.08, loneLetter: 0.1 }
/** The earlier words may be misspelled too, so a word's chance with no context counts a little. */
const SHARE_WITHOUT_CONTEXT = 0.1
/** The search knows a word's chance only roughly. */
const SEARCH_MARGIN = 2
const CUSTOM_SCORE = { each: 0.002, together: 0.02 }
const CORRECTABLE = /^\p{L}{1,30}$/u
const MOST_RUN_TOGETHER = 3
/** What the words before a missed space must score, by whether the rest begins a word. */
const LEAST_BEFORE_SPACE = { oneWord: 1e-8, several: 1e-5 }

export type Misspelling = Pick<Typing, 'typed' | 'ranking' | 'rankingAfter'>
type Correction = Run & { whole: boolean }
type Wanted = { effort: Effort; least: Least }

/** Scores what may have been meant: its chance in the context, times that of the errors. */
export function createCorrector(model: Model, own: OwnWords, nearWords: NearWords) {
  const withoutContext = model.after([])

  /** Corrects the letters after `head`, which is empty or ends in a hyphen or an apostrophe. */
  function respelled({ typed, ranking }: Misspelling, { effort, least }: Wanted, head = '') {
    const key = searchKey(typed.identity.slice(head.length))
    if (!CORRECTABLE.test(key)) return []
    const weightOf = (kind: keyof Least) => LIKELIHOOD[kind] * (head ? LIKELIHOOD.newJoin : 1)
    const matches = nearWords.find(ranking.history, effort, key, {
      whole: least.whole / weightOf('whole') / SEARCH_MARGIN,
      begun: key.length > 1 ? least.begun / weightOf('begun') / SEARCH_MARGIN : Infinity,
    })
    const customScore = Math.min(CUSTOM_SCORE.each, CUSTOM_SCORE.together / own.custom().size)

    return matches.flatMap(({ word: found, likelihood, whole }): Correction[] => {
      const word = isPlausible(key, found, likelihood) && own.offered(found)
      if (!word) return []
      const written = head ? wordOf(head + word.text) : word
      const chance =
        ranking.scoreOf(word) +
        SHARE_WITHOUT_CONTEXT * withoutContext.amountOf(word) +
        (own.isCustom(word) ? customScore : 0)
      const marks = hasMarks(typed) && !hasMarks(written) ? LIKELIHOOD.strayMark : 1
      const score = chance * likelihood * marks * weightOf(whole ? 'whole' : 'begun')
      return [{ words: [written], text: written.text, identity: written.identity, score, whole }]
    })
  }

  /** Reads `key` as rightly spelled words that follow `earlier` with no spaces. */
  function spaced(typing: Misspelling, least: Least, key: string, earlier: Run): Correction[] {
    const isFirst = earlier.words.length === 0
    const { knows, scoreOf, best } = isFirst ? typing.ranking : typing.rankingAfter(earlier.words)
    const withNext = (word: Word, likelihood: number) =>
      runOf([...earlier.words, word], earlier.score * scoreOf(word) * likelihood)

    const found: Correction[] = []
    if (!isFirst && knows(key)) {
      for (const word of own.withKey(key)) {
        found.push({ ...withNext(word, LIKELIHOOD.whole), whole: true })
      }
      for (const { word } of earlier.score * LIKELIHOOD.begun > least.begun ? best(key, 1) : []) {
        found.push({ ...withNext(word, LIKELIHOOD.begun), whole: false })
      }
    }
    if (earlier.words.length + 1 === MOST_RUN_TOGETHER) return found
    for (let cut = 1; cut < key.length && knows(key.slice(0, cut)); cut++) {
      const rest = key.slice(cut)
      for (const word of own.withKey(key.slice(0, cut))) {
        const run = withNext(word, LIKELIHOOD.missedSpace)
        if (run.score * LIKELIHOOD.whole < least.whole) continue
        if (run.score < LEAST_BEFORE_SPACE[knows(rest) ? 'oneWord' : 'several']) continue
        found.push(...spaced(typing, least, rest, run))
      }
    }
    return found
  }

  /** Best first. The same words may come twice. */
  return (typing: Misspelling, { effort, least }: Wanted) => {
    const { identity, key } = typing.typed
    if (!CORRECTABLE.test(key)) return []
    const head = joinedHead(identity)
    return [
      ...respelled(typing, { effort, least }),
      ...(head ? respelled(typing, { effort: 'quick', least }, head) : []),
      ...spaced(typing, least, key, runOf([], 1)),
    ]
      .filter(
        (one) => one.identity !== identity && one.score > least[one.whole ? 'whole' : 'begun']
      )
      .sort(byScore)
  }
}

/** A lone letter may stand only for a word that sounds like it: "u" for "you", "a" for "ha". */
function isPlausible(key: string, meant: Word, likelihood: number) {
  if (key.length > 1) return likelihood > FAR_FETCHED.any * FAR_FETCHED.eachLetter ** key.length
  return meant.key === key || (likelihood > FAR_FETCHED.loneLetter && !meant.key.startsWith(key))
}

function hasMarks({ identity, key }: Word) {
  return identity !== key
}
