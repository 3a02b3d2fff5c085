import { sumOfScores, type Typing } from '../candidates'
import type { Model } from '../model'
import type { OwnWords } from '../own-words'
import { rankAfter } from '../ranking'
import { type Candidate, withoutRepeats } from '../slots'
import { ELISION, type Word, wordOf } from '../text'
import { createCorrector, type Misspelling, WEIGHT } from './corrections'
import { createNearWords, type Effort } from './near-words'

/** How many times likelier "can't" must be than "cant", which is a word too, to be what was meant. */
export const MARKS_ODDS = { inContext: 10, anywhere: 30, sure: 0.3 }
/** The chance of a rightly spelled word that nothing knows, such as a name. */
const NEW_WORD = { any: 0.001, eachLetter: 0.07 }
/** Words further back than this say too little to be worth a search. */
const WORDS_CORRECTED = 2
const READINGS_KEPT = 200

export type Speller = ReturnType<typeof createSpeller>

/** Works out what misspelled words stand for. It changes no text. */
export function createSpeller(model: Model, own: OwnWords) {
  const nearWords = createNearWords(model, own)
  const correct = createCorrector(model, own, nearWords)
  const readings = new Map<string, Word[]>()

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

  /** Each has the chance that it is what was meant as its score. */
  function ofFinished(typing: Misspelling, effort: Effort = 'thorough') {
    const found = withoutRepeats(correct(typing, { finished: true, effort, least: 0 }))
    const total = sumOfScores(found) + NEW_WORD.any * NEW_WORD.eachLetter ** typing.typed.key.length
    return found.map((correction) => ({ ...correction, score: correction.score / total }))
  }

  function read(typed: Word, history: Word[], mayCorrect: boolean) {
    const marked = withMarks(typed, history, MARKS_ODDS.inContext)
    if (marked || !mayCorrect || isKnown(typed)) return [marked ?? typed]
    const rankingAfter = (words: Word[]) => rankAfter([...history, ...words], model, own)
    const [best] = ofFinished({ typed, ranking: rankingAfter([]), rankingAfter }, 'quick')
    return best && best.score > MARKS_ODDS.sure ? best.words : [typed]
  }

  return {
    isDoubtful: (word: Word) =>
      !own.isCustom(word) &&
      !own.repeated.amountOf(word) &&
      (!isKnown(word) || withMarks(word, [], MARKS_ODDS.anywhere) !== undefined),

    ofFinished,

    /** What the letters so far may stand for, where that scores over `least`. */
    ofTyping: (typing: Typing, least: number): Candidate[] =>
      correct(typing, { finished: false, effort: 'thorough', least }).map(
        ({ text, identity, score, whole }) => ({
          text,
          identity,
          score: score * typing.interestIn(identity) ** (whole ? WEIGHT.passed : 1),
        })
      ),

    /** The words of `history` from `from` on, as they were probably meant. */
    asMeant: (history: Word[], from: number) =>
      history.slice(from).flatMap((word, offset) => {
        const at = from + offset
        const earlier = history.slice(Math.max(0, at - 2), at)
        const mayCorrect = at >= history.length - WORDS_CORRECTED
        const name = `${mayCorrect} ${earlier[0]?.identity} ${earlier[1]?.identity} ${word.identity}`
        if (readings.size > READINGS_KEPT) readings.clear()
        const reading = readings.get(name) ?? (at === 0 ? [word] : read(word, earlier, mayCorrect))
        readings.set(name, reading)
        return reading
      }),

    followOwnWords() {
      nearWords.followOwnWords()
      readings.clear()
    },
    setKeyRows(rows: string[]) {
      nearWords.setKeyRows(rows)
      readings.clear()
    },
  }
}
