import type { Turn } from '@/lib/access/scene'
import {
  completions,
  customEntries,
  hyphenEndings,
  keepingHyphens,
  longerRuns,
  nextWords,
  sumOfScores,
} from './candidates'
import { createFavouriteRecall } from './favourite-recall'
import { createGroupDecoder } from './group-decoder'
import { createInitialsExpander } from './initials'
import type { Model } from './model'
import { createOwnWords } from './own-words'
import { createPassedOver } from './passed-over'
import { rankAfter } from './ranking'
import { createRecall } from './recall'
import { fillSlots, SLOTS, valueToBeat } from './slots'
import { createSpeller, scoreAsNewWord } from './spelling/speller'
import { type Appeal, present, presentInPlaceOf, type Suggestion } from './suggestion'
import { BOUNDARY, splitAtCaret, type Word, wordOf } from './text'
import { ALPHABET } from './trace/beginnings'
import { createTraceDecoder } from './trace/decoder'
import { type UsageCounts, LONGEST_RECALLED_MESSAGE } from './usage-counts'

const START = wordOf(BOUNDARY)
const END = START
const LONGEST_HISTORY = 4
/** Once this many words match an old message, more would not make it any surer. */
const WORDS_THAT_TELL = 6
const LONGEST_ENDING_TYPED = 2
/** Words that have pictures rank low, so more words are looked at to find them. */
const BREADTH_FOR_PICTURES = 80
const EVERYDAY_CHANCE = 1e-5
/** How often someone who has misspelled a word and typed its space then wants it mended. */
const MENDING = 0.5
/** Below this the word is a name or a rare word, which one stray selection should not overwrite. */
const LEAST_LATE_CHANCE = 0.01
/** Below this two words are meant as two, as "a long" mostly is. */
const LEAST_JOINING_CHANCE = 0.1

export type Predictor = ReturnType<typeof createPredictor>

export function createPredictor(model: Model, spellerFor = createSpeller) {
  const own = createOwnWords(model)
  const speller = spellerFor(model, own)
  const passedOver = createPassedOver()
  const decodeGroups = createGroupDecoder(model, own)
  const decodeTrace = createTraceDecoder(own)
  const spoken = createRecall(({ identity }) =>
    identity.split(' ').every((word) => own.offered(wordOf(word)))
  )
  const favourites = createFavouriteRecall()

  function read(before: string) {
    const { words, letters } = splitAtCaret(
      before.slice(-LONGEST_RECALLED_MESSAGE),
      own.beginsAWord
    )
    const sentence = words.map(wordOf)
    const written = [START, ...sentence]
    const meant = speller.asMeant(written, LONGEST_HISTORY)
    const isAsWritten = meant.every((word, at) => word.identity === written[at]?.identity)
    function rankingAfter(next: Word[]) {
      const history = lastWords(meant, next)
      return rankAfter(history, model, own, isAsWritten ? history : lastWords(written, next))
    }
    const isMisspelled = meant.some(({ key }, at) => key !== written[at]?.key)
    const readings = isMisspelled ? [sentence, meant.slice(1)] : [sentence]
    return { sentence, readings, typed: wordOf(letters), ranking: rankingAfter([]), rankingAfter }
  }

  /** What a finished `word` that follows `before` may stand for: up to six, best first. */
  function corrections(before: string, word: string): Suggestion[] {
    return speller
      .ofFinished({ ...read(before), typed: wordOf(word) })
      .slice(0, SLOTS)
      .map((correction) => presentInPlaceOf(correction, before, word))
  }

  /** People type the space before they notice an error, so its best correction keeps a slot. */
  function lateCorrection(before: string, { text }: Word): Suggestion | undefined {
    if (!before.endsWith(`${text} `) || !speller.isDoubtful(text)) return undefined
    const [best] = corrections(before.slice(0, -text.length - 1), text)
    return best && best.probability >= LEAST_LATE_CHANCE ? best : undefined
  }

  /** "together" for "to gether", before or after its last space. */
  function joining(before: string, words: Word[]): Suggestion | undefined {
    if (words.length < 2) return undefined
    const [first, second] = words.slice(-2)
    const [text, written] = [before.replace(/ $/, ''), `${first.text} ${second.text}`]
    if (!text.endsWith(written)) return undefined
    const history = [START, ...words.slice(0, -2)].slice(1 - LONGEST_HISTORY)
    const joined = speller.ofSplit(history, first, second, text === before)
    if (!joined || joined.score < LEAST_JOINING_CHANCE) return undefined
    return presentInPlaceOf(joined, text.slice(0, -written.length), written)
  }

  /** The one offer that changes a finished word. */
  function mending(before: string, sentence: Word[], typed: Word) {
    const last = sentence.at(-1)
    const offer =
      joining(before, typed.text ? [...sentence, typed] : sentence) ??
      (last && lateCorrection(before, last))
    return offer && { ...offer, probability: MENDING * offer.probability }
  }

  const rank = (sentence: Word[]) => rankAfter(lastWords([START], sentence), model, own)

  let expandInitials = createInitialsExpander(rank)

  const chanceOfStart = (sentence: Word[]) =>
    sentence.slice(0, WORDS_THAT_TELL).reduce((chance, word, at) => {
      const { scoreOf, total } = rank(sentence.slice(0, at))
      return chance * Math.max(scoreOf(word) / total, 1 / model.size)
    }, 1)

  /** Works out a row. Nothing is remembered until the function that it gives is called. */
  function prepareRow(before: string, rowAppeal?: Appeal, slots = SLOTS) {
    const { sentence, readings, typed, ranking, rankingAfter } = read(before)
    const appeal = rowAppeal && ((text: string) => rowAppeal(text, sentence.length === 0))
    const canShow = keepingHyphens(typed, (text) => !appeal || appeal(text) > 0)
    const { interestIn, show } = passedOver(before, typed.text !== '')
    const breadth = appeal && BREADTH_FOR_PICTURES
    const typing = { typed, ranking, rankingAfter, interestIn, canShow, breadth }

    const { runs, total } = completions(typing)
    const corrected = speller.ofTyping(typing, valueToBeat(runs))
    const toBeat = valueToBeat([...runs, ...corrected])
    const whole = own.offered(typed)
    const following = whole ? nextWords(whole, typing) : []
    const last = sentence.at(-1)
    const mayBeAnEnding =
      typed.key.length <= LONGEST_ENDING_TYPED && before.endsWith(`${last?.text} ${typed.text}`)
    const recalled = [favourites, spoken].flatMap((recall) =>
      readings.flatMap((words) => recall.find(words, typing, () => chanceOfStart(words)))
    )
    const others = [
      ...recalled,
      ...customEntries(own.custom(), typing),
      ...following,
      ...(last && mayBeAnEnding ? hyphenEndings(last, rank(sentence.slice(0, -1)), typing) : []),
      ...(sentence.length === 0 ? expandInitials(typed, toBeat, corrected[0]?.score ?? 0) : []),
      ...corrected,
    ].filter(({ text }) => text !== typed.text)

    const longer = longerRuns([...runs, ...following], typing, appeal ? 0 : toBeat)
    const candidates = [...others, ...runs, ...longer]
    const showable = candidates.filter(({ text }) => canShow(text))
    // A word before a row of pictures came from a tile, and is no misspelling.
    const late = appeal ? undefined : mending(before, sentence, typed)
    const chosen = fillSlots(
      appeal ? showable.map((one) => ({ ...one, score: one.score * appeal(one.text) })) : showable,
      slots
    ).slice(0, late ? slots - 1 : slots)
    const everything =
      (total + sumOfScores(others) + scoreAsNewWord(typing)) / (1 - (late?.probability ?? 0))
    const offers = chosen.map((candidate) => ({
      ...present(candidate, before, typed, recalled),
      identity: candidate.identity,
      probability: candidate.score / (appeal?.(candidate.text) ?? 1) / everything,
    }))
    return (): Suggestion[] => {
      show(offers)
      return late ? withInserted(offers, late) : offers
    }
  }

  return {
    prepareRow,
    /** Best first. It remembers them, and plays down those that are then typed past. */
    suggest: (before: string, appeal?: Appeal, slots?: number) =>
      prepareRow(before, appeal, slots)(),

    /**
     * The chance of each of a to z, the space and the sentence's end coming next. An accented letter
     * counts as its base. It is empty inside a word that nothing knows.
     */
    nextCharacters(before: string): Map<string, number> {
      const { sentence, typed, ranking, rankingAfter } = read(before)
      const { scoreOf, scoreUnder } = ranking
      const whole = typed.text ? scoreOf(typed) : 0
      const afterWhole = rankingAfter([typed])
      const endingNow = sentence.length > 0 ? scoreOf(END) : 0
      const ending = typed.text ? (whole * afterWhole.scoreOf(END)) / afterWhole.total : endingNow
      const scores = [
        ...ALPHABET.map((next) => ({ next, score: scoreUnder(typed.key + next) })),
        { next: ' ', score: whole && whole - ending },
        { next: BOUNDARY, score: ending },
      ]
      const total = sumOfScores(scores)
      return new Map(total > 0 ? scores.map(({ next, score }) => [next, score / total]) : [])
    },

    /** The words whose next letters lie, one each, in these groups of letters. Best first. */
    decode(before: string, groups: string[]): (Suggestion & { whole: boolean })[] {
      const { typed, ranking } = read(before)
      const found = decodeGroups(typed, groups, ranking)
      const total = sumOfScores(found)
      return found.map(({ word, score, whole }) => ({
        ...present({ ...word, score }, before, typed),
        probability: score / total,
        whole,
      }))
    },

    /** The row for a word that is being traced. `passed` are offers that were not wanted. */
    suggestTraced(
      trace: { before: string; turns: Turn[]; passed: string[] },
      slots = SLOTS
    ): Suggestion[] {
      const context = read(trace.before)
      return decodeTrace(trace.turns, trace.passed, context, slots).map((candidate) => ({
        ...present(candidate, trace.before, context.typed),
        probability: candidate.score,
      }))
    },

    /** Whether nothing knows this finished word, or it lacks its apostrophe or accent. It is quick. */
    isDoubtful: speller.isDoubtful,
    corrections,

    /** How the language writes these letters, if they are an everyday word. */
    everydaySpelling(text: string) {
      const word = model.find(wordOf(text))
      return word && model.after([]).amountOf(word) > EVERYDAY_CHANCE ? word.text : undefined
    },

    learn(usage: UsageCounts) {
      own.learn(usage)
      speller.followOwnWords()
      expandInitials = createInitialsExpander(rank)
      for (const { text, count } of usage.messages) spoken.add(text, count)
    },
    setCustomWords(entries: string[]) {
      own.setCustom(entries)
      speller.followOwnWords()
    },
    setFavourites: favourites.follow,
    setKeyRows: speller.setKeyRows,
  }
}

function lastWords(history: Word[], next: Word[]) {
  return history.concat(next).slice(-LONGEST_HISTORY)
}

/** The others keep their order. */
function withInserted(row: Suggestion[], one: Suggestion) {
  const place = row.findLastIndex(({ probability }) => probability > one.probability) + 1
  return [...row.slice(0, place), one, ...row.slice(place)]
}
