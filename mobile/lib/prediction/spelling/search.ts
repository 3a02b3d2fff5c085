import type { Word } from '../text'
import { type Beam, createBeam, type Reading } from './beam'
import { type ErrorCosts, type Rewrite, WORD_END, type WrongLetter } from './error-costs'
import { type Branch, chanceAt, costOf, type LetterTree } from './letter-tree'

export const SPREAD = { readings: costOf(1e-6), whole: costOf(1e-5), begun: costOf(0.02) }
export const MOST = { whole: 20, begun: 5, omit: 1.6 }

/** `likelihood` is that of its errors. `whole`: the letters stand for all of the word. */
export type Match = { word: Word; likelihood: number; whole: boolean }
export type Search = ReturnType<typeof createSearch>

/**
 * Finds the words that some letters may be a misspelling of. It keeps the `width` likeliest readings
 * after each letter, so one more letter costs one more step, however many errors came before.
 */
export function createSearch(tree: LetterTree, costs: ErrorCosts, width: number) {
  const { forkOf, childOf } = tree
  const { missing, undoubled, atStart } = costs
  const steps = [withMissingLetters([{ branch: tree.root, cost: 0, rank: 0 }])]
  let searched = ''

  function addRewritten(beam: Beam, readings: Reading[], { meant, cost }: Rewrite) {
    const { length } = meant
    for (let at = 0; at < readings.length && readings[at].rank + cost < beam.limit; at++) {
      let { branch } = readings[at]
      let matched = 0
      for (; matched < length; matched++) {
        const fork = branch.fork ?? forkOf(branch)
        const way = fork.letters.indexOf(meant[matched])
        if (way < 0) break
        branch = childOf(branch, fork, way)
      }
      if (matched === length) beam.add(branch, readings[at].cost + cost)
    }
  }

  function addReplaced(beam: Beam, readings: Reading[], { byMeant, least }: WrongLetter) {
    for (let at = 0; at < readings.length && readings[at].rank + least < beam.limit; at++) {
      const { branch, cost } = readings[at]
      const fork = forkOf(branch)
      const { letters, rarities } = fork
      for (let way = 0; way < letters.length; way++) {
        const total = cost + (byMeant[letters[way]] ?? Infinity)
        if (total + rarities[way] < beam.limit) beam.add(childOf(branch, fork, way), total)
      }
    }
  }

  function addMissing(beam: Beam, branch: Branch, cost: number) {
    const fork = forkOf(branch)
    const { letters, rarities } = fork
    if (branch.depth === 0) cost += atStart
    for (let way = 0; way < letters.length; way++) {
      const letter = letters[way]
      const total = cost + (letter === branch.letter ? undoubled : (missing[letter] ?? Infinity))
      if (total + rarities[way] >= beam.limit) continue
      const child = childOf(branch, fork, way)
      if (beam.add(child, total)) addMissing(beam, child, total)
    }
  }

  function withMissingLetters(readings: Reading[]) {
    const beam = createBeam(Math.round(MOST.omit * width), SPREAD.readings)
    readings.forEach(({ branch, cost }) => beam.add(branch, cost))
    readings.forEach(({ branch, cost, rank }) => {
      if (rank + undoubled < beam.limit) addMissing(beam, branch, cost)
    })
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

  const matchesOf = (readings: Reading[], whole: boolean) =>
    readings.flatMap(({ branch, cost }) =>
      tree.wordsOf(branch).map((word): Match => ({ word, likelihood: chanceAt(cost), whole }))
    )

  /** Words whose chance, errors included, is under the `least` for their kind are left out. */
  return (key: string, least: { whole: number; begun: number }) => {
    while (!key.startsWith(searched)) searched = searched.slice(0, -1)
    steps.length = searched.length + 1
    while (searched !== key) {
      searched = key.slice(0, searched.length + 1)
      steps.push(withMissingLetters(read(searched, createBeam(width, SPREAD.readings))))
    }
    const beamFor = (kind: keyof typeof least) =>
      createBeam(MOST[kind], SPREAD[kind], least[kind] > 0 ? costOf(least[kind]) : undefined)
    return [
      ...matchesOf(read(key + WORD_END, beamFor('whole')), true),
      ...matchesOf(complete(steps[key.length], beamFor('begun')), false),
    ]
  }
}
