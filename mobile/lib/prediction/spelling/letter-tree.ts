import { LEVELS_PER_NAT, TOP_LEVEL } from '../model-file'
import type { SortedWords, Span } from '../sorted'

/** A fork among more words than this is slow enough to remember. */
const MANY_WORDS = 16
const NONE_EXPECTED = new Uint32Array()

/** Chances are added as whole numbers, which an engine with no JIT need not allocate. */
export const costOf = (chance: number) => Math.round(-Math.log(chance) * LEVELS_PER_NAT) | 0
export const chanceAt = (cost: number) => Math.exp(-cost / LEVELS_PER_NAT)

/** Some letters share a bit, so a fork's `bits` can only rule a letter out. */
export const bitOf = (letter: number) => 1 << (letter % 30)

/** For each letter that can come next: where its words end, and the cost of the likeliest. */
type Fork = { letters: number[]; ends: number[]; rarities: number[]; bits: number }

/** The words that share their first `depth` letters, of which `letter` is the last. */
export type Branch = Span & {
  letter: number
  depth: number
  rarity: number
  /** No expected word before this place is in the branch. */
  expectedFrom: number
  fork: Fork | undefined
  children: Branch[] | undefined
}

export type LetterTree = ReturnType<ReturnType<typeof createLetterTrees>>

/**
 * Reads sorted words as a trie, making only the branches that are visited. Each tree is for one
 * context, whose `expected` words count as less rare.
 */
export function createLetterTrees(words: SortedWords) {
  const { amounts, letterAt } = words
  const largeForks = new Map<number, Fork>()
  const rarityOfAmount = new Map<number, number>()

  function endOfLetter(letter: number, from: number, to: number, depth: number) {
    while (from < to) {
      const middle = (from + to) >> 1
      if (letterAt(middle, depth) === letter) from = middle + 1
      else to = middle
    }
    return from
  }

  function findFork({ from, to, depth }: Branch) {
    const fork: Fork = { letters: [], ends: [], rarities: [], bits: 0 }
    const lastLetter = letterAt(to - 1, depth)
    while (from < to) {
      const letter = from === to - 1 ? lastLetter : letterAt(from, depth)
      const end = letter === lastLetter ? to : endOfLetter(letter, from + 1, to - 1, depth)
      let most = 0
      for (; from < end; from++) if (amounts[from] > most) most = amounts[from]
      let rarity = rarityOfAmount.get(most)
      if (rarity === undefined) rarityOfAmount.set(most, (rarity = costOf(words.chanceOf(most))))
      fork.letters.push(letter)
      fork.bits |= bitOf(letter)
      fork.ends.push(end)
      fork.rarities.push(rarity)
    }
    return fork
  }

  function largeFork(branch: Branch) {
    const name = branch.depth * words.to + branch.from
    let fork = largeForks.get(name)
    if (!fork) {
      const { letters, ends, rarities, bits } = findFork(branch)
      // A copy has none of the spare room of an array that has grown.
      fork = { letters: letters.slice(), ends: ends.slice(), rarities: rarities.slice(), bits }
      largeForks.set(name, fork)
    }
    return fork
  }

  return (expected: Uint32Array = NONE_EXPECTED) => {
    const count = expected.length
    const top = TOP_LEVEL

    function forkOf(branch: Branch): Fork {
      if (branch.fork) return branch.fork
      const { from, to } = branch
      if (to - from === 1) {
        const letters = [letterAt(from, branch.depth)]
        return (branch.fork = {
          letters,
          ends: [to],
          rarities: [branch.rarity],
          bits: bitOf(letters[0]),
        })
      }
      const plain = to - from > MANY_WORDS ? largeFork(branch) : findFork(branch)
      let at = branch.expectedFrom
      if (at === count || expected[at] >> 8 >= to) return (branch.fork = plain)

      const { letters, ends, bits } = plain
      const rarities = plain.rarities.slice()
      const fork = (branch.fork = { letters, ends, rarities, bits })
      for (let way = 0; way < ends.length; way++) {
        const first = at
        let level = 0
        for (const end = ends[way] << 8; at < count && expected[at] < end; at++) {
          if ((expected[at] & 0xff) > level) level = expected[at] & 0xff
        }
        if (at === first) continue
        if (top - level < rarities[way]) rarities[way] = top - level
        childOf(branch, fork, way).expectedFrom = first
      }
      return fork
    }

    function childOf(branch: Branch, fork: Fork, way: number): Branch {
      const children = (branch.children ??= new Array<Branch>(fork.letters.length))
      return (children[way] ??= {
        from: way === 0 ? branch.from : fork.ends[way - 1],
        to: fork.ends[way],
        letter: fork.letters[way],
        depth: branch.depth + 1,
        rarity: fork.rarities[way],
        expectedFrom: count,
        fork: undefined,
        children: undefined,
      })
    }

    const root: Branch = {
      from: words.from,
      to: words.to,
      letter: -1,
      depth: 0,
      rarity: 0,
      expectedFrom: 0,
      fork: undefined,
      children: undefined,
    }
    return { root, forkOf, childOf, wordAt: words.wordAt }
  }
}
