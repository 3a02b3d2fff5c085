import type { Word } from '../text'
import { type Beam, createBeam, rankOf, type Reading } from './beam'
import { type ErrorCosts, type Rewrite, WORD_END, type WrongLetter } from './error-costs'
import { bitOf, type Branch, chanceAt, costOf, type LetterTree } from './letter-tree'

/** How far behind the best a reading may fall. */
const SPREAD = { readings: costOf(1e-5), whole: costOf(1e-5), begun: costOf(0.02) }
const MOST = { whole: 16, begun: 4 }
/** The share of the width that is kept after each letter. Early and late, few readings make sense. */
const WIDTH_SHARES = [0.2, 0.6, 1, 1, 1, 1, 0.7, 0.5, 0.4]
const ROOM_FOR_MISSING_LETTERS = 1.6
/** A higher bar saves more by cutting each step short than it costs to take the steps again. */
const WORTH_A_NEW_SEARCH = 1e-7

/** `likelihood` is that of its errors. `whole`: the letters stand for all of the word. */
type Match = { word: Word; likelihood: number; whole: boolean }
/** The chance that a whole word and a begun one must have, errors included, to be wanted. */
export type Least = { whole: number; begun: number }
export type Search = ReturnType<typeof createSearch>

/**
 * Finds the words that some letters may be a misspelling of. It keeps the `width` likeliest readings
 * after each letter, so one more letter costs one more step, however many errors came before.
 */
export function createSearch(tree: LetterTree, costs: ErrorCosts, width: number) {
  const { forkOf, childOf } = tree
  const { missing, undoubled, atStart } = costs
  let steps: Reading[][] = []
  let searched = { key: '', worstRank: 0 }

  function addRewritten(beam: Beam, readings: Reading[], { meant, cost }: Rewrite) {
    const { length } = meant
    const firstBit = length > 0 ? bitOf(meant[0]) : -1
    for (let at = 0, count = readings.length; at < count; at++) {
      const reading = readings[at]
      if (reading.rank + cost >= beam.limit) return
      let { branch } = reading
      if (((branch.fork ?? forkOf(branch)).bits & firstBit) === 0) continue
      const total = reading.cost + cost
      let matched = 0
      for (; matched < length; matched++) {
        const fork = branch.fork ?? forkOf(branch)
        const way = fork.letters.indexOf(meant[matched])
        if (way < 0 || total + fork.rarities[way] >= beam.limit) break
        branch = childOf(branch, fork, way)
      }
      if (matched === length) beam.add(branch, total)
    }
  }

  function addReplaced(beam: Beam, readings: Reading[], { byMeant, least }: WrongLetter) {
    for (let at = 0; at < readings.length && readings[at].rank + least < beam.limit; at++) {
      const { branch, cost } = readings[at]
      const fork = forkOf(branch)
      const { letters, rarities } = fork
      const room = beam.limit - cost
      for (let way = 0, ways = letters.length; way < ways; way++) {
        const added = byMeant[letters[way]]
        if (added === undefined || rarities[way] + added >= room) continue
        beam.add(childOf(branch, fork, way), cost + added)
      }
    }
  }

  function withMissingLetters(readings: Reading[], beam: Beam) {
    readings.forEach(({ branch, cost }) => beam.add(branch, cost))
    // The list grows, so that one missing letter is tried everywhere before two are.
    for (let at = 0; at < readings.length; at++) {
      const { branch, rank } = readings[at]
      if (rank + undoubled >= beam.limit) continue
      const cost = readings[at].cost + (branch.depth === 0 ? atStart : 0)
      const fork = forkOf(branch)
      const { letters, rarities } = fork
      const room = beam.limit - cost
      for (let way = 0, ways = letters.length; way < ways; way++) {
        if (rarities[way] + undoubled >= room) continue
        const added = letters[way] === branch.letter ? undoubled : missing[letters[way]]
        if (added === undefined || rarities[way] + added >= room) continue
        const reading = beam.add(childOf(branch, fork, way), cost + added)
        if (reading) readings.push(reading)
      }
    }
    return beam.readings()
  }

  /** The readings of all but the last letter are in `steps` already. */
  function read(typed: string, beam: Beam) {
    const { right, wrong, rewrites } = costs.ofLastLetter(typed)
    addRewritten(beam, steps[typed.length - 1], right)
    if (wrong) addReplaced(beam, steps[typed.length - 1], wrong)
    for (const rewrite of rewrites) addRewritten(beam, steps[typed.length - rewrite.typed], rewrite)
    return beam.readings()
  }

  /** The likeliest words that go on from a misspelled beginning. */
  function complete(readings: Reading[], beam: Beam) {
    const asTyped = readings.find(({ cost }) => cost === 0)?.branch
    function descend(branch: Branch, cost: number) {
      if (cost + branch.rarity >= beam.limit) return
      if (asTyped && branch.from >= asTyped.from && branch.to <= asTyped.to) return
      if (branch.letter === 0) return void beam.add(branch, cost)
      const fork = forkOf(branch)
      const likeliest = fork.rarities.indexOf(branch.rarity)
      if (likeliest >= 0) descend(childOf(branch, fork, likeliest), cost)
      fork.rarities.forEach((rarity, way) => {
        if (way !== likeliest && cost + rarity < beam.limit)
          descend(childOf(branch, fork, way), cost)
      })
    }
    readings.forEach(({ branch, cost }) => branch.depth > 1 && descend(branch, cost))
    return beam.readings()
  }

  function step(typed: string, worstRank: number) {
    const kept = Math.ceil(width * WIDTH_SHARES[Math.min(typed.length, WIDTH_SHARES.length - 1)])
    const readings = typed
      ? read(typed, createBeam(kept, SPREAD.readings, worstRank))
      : [{ branch: tree.root, cost: 0, rank: 0 }]
    return withMissingLetters(
      readings,
      createBeam(Math.ceil(ROOM_FOR_MISSING_LETTERS * kept), SPREAD.readings, worstRank)
    )
  }

  function matchesOf(readings: Reading[], whole: boolean) {
    const matches: Match[] = []
    for (const { branch, cost } of readings) {
      for (let place = branch.from; place < branch.to; place++) {
        matches.push({ word: tree.wordAt(place), likelihood: chanceAt(cost), whole })
      }
    }
    return matches
  }

  return (key: string, least: Least) => {
    const worstRank = rankOf(least.whole < WORTH_A_NEW_SEARCH ? 0 : least.whole)
    let shared = 0
    while (shared < key.length && key[shared] === searched.key[shared]) shared++
    steps = worstRank === searched.worstRank ? steps.slice(0, shared + 1) : []
    searched = { key, worstRank }
    while (steps.length <= key.length) steps.push(step(key.slice(0, steps.length), worstRank))

    const whole = createBeam(Math.min(width, MOST.whole), SPREAD.whole, rankOf(least.whole))
    const begun = createBeam(MOST.begun, SPREAD.begun, rankOf(least.begun))
    return [
      ...matchesOf(read(key + WORD_END, whole), true),
      ...matchesOf(complete(steps[key.length], begun), false),
    ]
  }
}
