import type { Turn } from '@/lib/access/scene'
import { customEntries, longerRuns, runOf, sumOfScores, type Typing } from '../candidates'
import type { OwnWords } from '../own-words'
import { fillSlots, withoutRepeats } from '../slots'
import { wordOf } from '../text'
import { NOTHING_READ, type Reading, readOn } from './beginnings'

type Context = Pick<Typing, 'typed' | 'ranking' | 'rankingAfter'>

/** People overlook suggestions, and a traced word can be written in no other way. */
const INTEREST_LEFT = 0.2
/** A longer word can still be reached by going on, so one that is traced to its end comes first. */
const UNFINISHED = 0.5
/** Below these chances, an offer costs more to read than it saves. */
const LEAST_CHANCE = { completion: 0.02, severalWords: 0.25 }
const LEAST_COMPLETED = 0.005

/** Works out words from the places where the pointer turned among the letters. */
export function createTraceDecoder(own: OwnWords) {
  let word = { name: '', chances: new Map<string, number>(), readings: new Map<Turn, Reading>() }

  const customUnder = (letters: string, typing: Typing) =>
    own.custom().size > 0 ? customEntries(own.custom(), { ...typing, typed: wordOf(letters) }) : []

  /** One more turn costs one more step. */
  function beginningsOf(turns: Turn[], typing: Typing) {
    const { history, knows, scoreUnder, total } = typing.ranking
    const name = history.map(({ identity }) => identity).join(' ')
    if (name !== word.name || !word.readings.has(turns[0])) {
      word = { name, chances: new Map([['', 1]]), readings: new Map() }
    }
    const { chances, readings } = word

    function chanceOf(letters: string) {
      let chance = chances.get(letters)
      if (chance === undefined) {
        const custom = sumOfScores(customUnder(letters, typing))
        chance = ((knows(letters) ? scoreUnder(letters) : 0) + custom) / total
        chances.set(letters, chance)
      }
      return chance
    }

    let reading = NOTHING_READ
    for (const turn of turns) {
      const known = readings.get(turn)
      reading = known?.previous === reading ? known : readOn(reading, turn, chanceOf)
      readings.set(turn, reading)
    }
    return reading.beginnings
  }

  /** The row to offer, each with its chance. `passed` holds the identities that were not wanted. */
  return (turns: Turn[], passed: string[], context: Context, slots: number) => {
    const interestIn = (identity: string) =>
      INTEREST_LEFT ** passed.filter((other) => other === identity).length
    const typing = { ...context, interestIn, canShow: () => true }
    const { best, scoreOf } = context.ranking

    const found = beginningsOf(turns, typing).flatMap(({ letters, fit, score: chance }) => {
      const whole = own.withKey(letters).map((word) => ({ word, score: scoreOf(word) }))
      const longer =
        chance > LEAST_COMPLETED ? best(letters, Math.ceil(3 * slots * Math.sqrt(chance))) : []
      const runs = [...whole, ...longer].map(({ word, score }) =>
        runOf([word], score * interestIn(word.identity) * (word.key === letters ? 1 : UNFINISHED))
      )
      const custom = customUnder(letters, typing).map((entry) => ({ ...entry, words: [] }))
      return [...custom, ...runs].map((run) => ({
        ...run,
        score: fit * run.score,
        isWhole: run.words.at(0)?.key === letters,
      }))
    })
    const words = withoutRepeats(found)
    const total = sumOfScores(words)
    const wholeWords = new Set(found.flatMap(({ identity, isWhole }) => (isWhole ? identity : [])))
    const isLikely = ({ score }: { score: number }) => score > LEAST_CHANCE.severalWords * total
    const leaders = words.filter((run) => run.words.length > 0 && isLikely(run))

    return fillSlots([...words, ...longerRuns(leaders, typing).filter(isLikely)], slots)
      .map((candidate) => ({ ...candidate, score: candidate.score / total }))
      .filter(
        ({ identity, score }, place) =>
          place === 0 || wholeWords.has(identity) || score > LEAST_CHANCE.completion
      )
  }
}
