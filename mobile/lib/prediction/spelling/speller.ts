import { createMemo } from '@/lib/utils/memo'
import { sumOfScores, type Typing } from '../candidates'
import type { Model } from '../model'
import type { OwnWords } from '../own-words'
import { rankAfter } from '../ranking'
import { byScore, type Candidate, withoutRepeats } from '../slots'
import { BOUNDARY, ELISION, type Word, wordOf } from '../text'
import { createCorrector, type Misspelling } from './corrections'
import { createNearWords, type Effort } from './near-words'

/**
 * A missed completion costs one more letter, but a missed correction may leave the word out of reach.
 * The first few letters are seldom all that was meant, so their corrections are worth less.
 */
const CORRECTION_WORTH = { firstLetters: [1, 4, 12], later: 24 }
/** People type past the word that they want, since it does not look as they would spell it. */
const LEAST_INTEREST = 0.4
/** How many times likelier "can't" must be than "cant", which is a word too, to be what was meant. */
const MARKS_ODDS = { inContext: 10, anywhere: 30 }
const NEW_WORD = { any: 0.003, eachLetter: 0.1, asAName: 30 }
/** How likely a word is to be written as two. */
const STRAY_SPACE = 0.01
const SURE_ENOUGH_FOR_CONTEXT = 0.3
/** Words further back than this say too little to be worth a search. */
const WORDS_CORRECTED = 2
const ANSWERS_KEPT = 1000

export type Speller = ReturnType<typeof createSpeller>

/** Works out what misspelled words stand for. It changes no text. */
export function createSpeller(model: Model, own: OwnWords) {
  const nearWords = createNearWords(model, own)
  const correct = createCorrector(model, own, nearWords)
  const readings = createMemo<Word[]>(ANSWERS_KEPT)
  const doubts = createMemo<boolean>(ANSWERS_KEPT)

  const isListed = (word: Word) => Boolean(model.find(word) ?? own.offered(word))

  /** No list holds every number, or every "l'eau", "Anne's" and "well-fed". */
  function isKnown(word: Word) {
    if (isListed(word) || /\d/.test(word.key)) return true
    const parts = word.identity.replace(ELISION, '').replace(/'s$/, '').split('-')
    return parts.every((part) => isListed(wordOf(part)))
  }

  /** The same letters with the accents or apostrophe that they seem to lack after `history`. */
  function withMarks(word: Word, history: Word[], odds: number) {
    const twins = model.withKey(word.key).filter(({ identity }) => identity !== word.identity)
    if (twins.length === 0 || (word.identity !== word.key && model.find(word))) return undefined
    const { amountOf } = model.after(history)
    const twin = twins.reduce((best, other) => (amountOf(other) > amountOf(best) ? other : best))
    return amountOf(twin) > odds * amountOf(word) ? twin : undefined
  }

  function isDoubtful(word: Word) {
    if (own.isCustom(word) || own.repeated.amountOf(word)) return false
    return !isKnown(word) || withMarks(word, [], MARKS_ODDS.anywhere) !== undefined
  }

  /** Best first. Each one's score is the chance that it was meant. */
  function ofFinished(typing: Misspelling, effort: Effort = 'thorough') {
    const found = withoutRepeats(correct(typing, { effort, least: { whole: 0, begun: Infinity } }))
    const total = sumOfScores(found) + typing.ranking.scoreOf(typing.typed) + scoreAsNewWord(typing)
    return found.map((correction) => ({ ...correction, score: correction.score / total }))
  }

  /** A misspelling that is spoken twice is learned, and would crowd out the word that it stands for. */
  function ofHabit(typing: Misspelling): Candidate[] {
    const { typed, ranking } = typing
    if (!own.repeated.amountOf(typed) || model.find(typed) || own.isCustom(typed)) return []
    const least = { whole: scoreAsNewWord(typing), begun: Infinity }
    return correct(typing, { effort: 'quick', least })
      .slice(0, 1)
      .map((best) => ({ ...best, worth: ranking.scoreOf(typed) / best.score }))
  }

  function read(typed: Word, earlier: Word[], mayCorrect: boolean) {
    const history = earlier.map((word) => withMarks(word, [], MARKS_ODDS.anywhere) ?? word)
    const marked = withMarks(typed, history, MARKS_ODDS.inContext)
    if (marked || !mayCorrect || isKnown(typed)) return [marked ?? typed]
    const rankingAfter = (words: Word[]) => rankAfter([...history, ...words], model, own)
    const [best] = ofFinished({ typed, ranking: rankingAfter([]), rankingAfter }, 'quick')
    return best && best.score > SURE_ENOUGH_FOR_CONTEXT ? best.words : [typed]
  }

  return {
    isDoubtful: (text: string) => doubts.answer(text, () => isDoubtful(wordOf(text))),
    ofFinished,

    /** The word that two make without their space, if any. Its score is the chance that it was meant. */
    ofSplit(history: Word[], first: Word, second: Word, mayGoOn: boolean): Candidate | undefined {
      // A hyphen in place of the space is offered as an ending, and changes nothing that is heard.
      const joined = own.withKey(first.key + second.key).filter(({ text }) => !text.includes('-'))
      if (joined.length === 0) return undefined
      const [here, next] = [history, [...history, first]].map((one) => rankAfter(one, model, own))
      const [best] = joined
        .map((word) => ({ ...word, score: STRAY_SPACE * here.scoreOf(word) }))
        .sort(byScore)
      const asFirst = here.scoreOf(first) + scoreAsNewWord({ typed: first, ranking: here })
      const asSecond =
        (mayGoOn ? next.scoreUnder(second.key) : next.scoreOf(second)) +
        scoreAsNewWord({ typed: second, ranking: next })
      return { ...best, score: best.score / (best.score + (asFirst * asSecond) / next.total) }
    },

    /** What the letters so far may stand for, where that is worth more than `toBeat`. */
    ofTyping(typing: Typing, toBeat: number): Candidate[] {
      const { key } = typing.typed
      // Letters that begin a known word are seldom more than one error from the meant one.
      const effort = typing.ranking.knows(key) ? 'quick' : 'thorough'
      const worth = CORRECTION_WORTH.firstLetters[key.length - 1] ?? CORRECTION_WORTH.later
      const least = { whole: toBeat / worth, begun: toBeat }
      const found = correct(typing, { effort, least }).map(({ text, identity, score, whole }) => ({
        text,
        identity,
        score: score * Math.max(typing.interestIn(identity), whole ? LEAST_INTEREST : 0),
        worth: whole ? worth : 1,
      }))
      return [...found, ...ofHabit(typing)].filter(({ text }) => typing.canShow(text))
    },

    /** The last `count` words of `history` as they were probably meant, and the rest as they are. */
    asMeant: (history: Word[], count: number) =>
      history.flatMap((word, at) => {
        const back = history.length - at
        if (back > count || word.identity === BOUNDARY) return word
        const earlier = history.slice(Math.max(0, at - 2), at)
        const mayCorrect = back <= WORDS_CORRECTED
        const name = `${mayCorrect} ${earlier[0]?.text} ${earlier[1]?.text} ${word.text}`
        return readings.answer(name, () => read(word, earlier, mayCorrect))
      }),

    followOwnWords() {
      nearWords.followOwnWords()
      readings.clear()
      doubts.clear()
    },
    setKeyRows(rows: string[]) {
      nearWords.setKeyRows(rows)
      readings.clear()
    },
  }
}

/** The chance that the letters are rightly spelled, though nothing knows them. */
export function scoreAsNewWord({ typed, ranking }: Pick<Typing, 'typed' | 'ranking'>) {
  const isName = /^\p{Lu}\p{Ll}/u.test(typed.text) && ranking.history.at(-1)?.identity !== BOUNDARY
  return NEW_WORD.any * NEW_WORD.eachLetter ** typed.key.length * (isName ? NEW_WORD.asAName : 1)
}
