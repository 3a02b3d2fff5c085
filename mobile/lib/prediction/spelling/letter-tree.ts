import { LEVELS_PER_NAT, TOP_LEVEL } from '../model-file'
import { firstIdFrom, type SortedWords, type Span } from '../sorted'

/** A fork among more words than this is slow enough to remember. */
const MANY_WORDS = 24
const NONE_EXPECTED = new Uint32Array()

/** Chances are added as whole numbers, which an engine with no JIT need not allocate. */
export const costOf = (chance: number) => Math.round(-Math.log(chance) * LEVELS_PER_NAT) | 0
export const chanceAt = (cost: number) => Math.exp(-cost / LEVELS_PER_NAT)

/** For each letter that can come next: where its words end, and the cost of the likeliest. */
type Fork = { letters: number[]; ends: number[]; rarities: number[] }

/** The words that share their first `depth` letters, of which `letter` is the last. */
export type Branch = Span & {
  letter: number
  depth: number
  rarity: number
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
    const fork: Fork = { letters: [], ends: [], rarities: [] }
    const lastLetter = letterAt(to - 1, depth)
    while (from < to) {
      const letter = from === to - 1 ? lastLetter : letterAt(from, depth)
      const end = letter === lastLetter ? to : endOfLetter(letter, from + 1, to - 1, depth)
      let most = 0
      for (; from < end; from++) if (amounts[from] > most) most = amounts[from]
      let rarity = rarityOfAmount.get(most)
      if (rarity === undefined) rarityOfAmount.set(most, (rarity = costOf(words.chanceOf(most))))
      fork.letters.push(letter)
      fork.ends.push(end)
      fork.rarities.push(rarity)
    }
    return fork
  }

  function plainFork(branch: Branch) {
    if (branch.to - branch.from <= MANY_WORDS) return findFork(branch)
    const name = branch.depth * words.to + branch.from
    let fork = largeForks.get(name)
    if (!fork) largeForks.set(name, (fork = findFork(branch)))
    return fork
  }

  return (expected: Uint32Array = NONE_EXPECTED) => {
    const count = expected.length

    function forkInContext(branch: Branch): Fork {
      const fork = plainFork(branch)
      let at = firstIdFrom(expected, 0, count, branch.from << 8)
      if (at === count || expected[at] >> 8 >= branch.to) return fork
      const { letters, ends } = fork
      const rarities = fork.rarities.slice()
      const top = TOP_LEVEL
      for (let way = 0; way < ends.length; way++) {
        for (const end = ends[way] << 8; at < count && expected[at] < end; at++) {
          const rarity = top - (expected[at] & 0xff)
          if (rarity < rarities[way]) rarities[way] = rarity
        }
      }
      return { letters, ends, rarities }
    }

    return {
      root: branchOf(words.from, words.to, -1, 0, 0),
      forkOf: (branch: Branch) => (branch.fork ??= forkInContext(branch)),
      childOf(branch: Branch, { letters, ends, rarities }: Fork, way: number) {
        const from = way === 0 ? branch.from : ends[way - 1]
        const children = (branch.children ??= new Array<Branch>(letters.length))
        return (children[way] ??= branchOf(
          from,
          ends[way],
          letters[way],
          branch.depth + 1,
          rarities[way]
        ))
      },
      wordsOf: ({ from, to }: Branch) =>
        Array.from({ length: to - from }, (_, at) => words.wordAt(from + at)),
    }
  }
}

function branchOf(from: number, to: number, letter: number, depth: number, rarity: number): Branch {
  return { from, to, letter, depth, rarity, fork: undefined, children: undefined }
}
