import { QWERTY_ROWS } from '@/lib/keyboard/layouts'
import type { Model } from '../model'
import type { OwnWords } from '../own-words'
import type { Word } from '../text'
import { createErrorCosts } from './error-costs'
import { createLetterTrees } from './letter-tree'
import { createSearch, type Search } from './search'
import { soundsOf } from './sounds'

/** How many readings a search keeps. */
const WIDTHS = { thorough: { bundled: 60, own: 12 }, quick: { bundled: 18, own: 6 } }
/** One for the word at the caret, one for its part after a hyphen, and one for an earlier word. */
const SEARCHES_KEPT = 3

export type Effort = keyof typeof WIDTHS
export type NearWords = ReturnType<typeof createNearWords>

/** Searches the bundled words and the user's own, and keeps each search for the next letter. */
export function createNearWords(model: Model, own: OwnWords) {
  const sounds = soundsOf(model)
  const bundledTree = createLetterTrees(model.sorted)
  let keyRows = QWERTY_ROWS
  let costs = createErrorCosts(sounds, keyRows)
  let ownTrees: ReturnType<typeof createLetterTrees>[] | undefined
  let kept: { name: string; searches: Search[] }[] = []

  function start(history: Word[], effort: Effort) {
    ownTrees ??= own.sorted().map(createLetterTrees)
    return [
      createSearch(bundledTree(model.expectedAfter(history)), costs, WIDTHS[effort].bundled),
      ...ownTrees.map((tree) => createSearch(tree(), costs, WIDTHS[effort].own)),
    ]
  }

  return {
    find(history: Word[], effort: Effort, ...[key, least]: Parameters<Search>) {
      const name = [effort, key[0], ...history.map(({ identity }) => identity)].join(' ')
      const searches = kept.find((one) => one.name === name)?.searches ?? start(history, effort)
      kept = [...kept.filter((one) => one.name !== name), { name, searches }].slice(-SEARCHES_KEPT)
      return searches.flatMap((search) => search(key, least))
    },
    followOwnWords() {
      ownTrees = undefined
      kept = []
    },
    setKeyRows(rows: string[]) {
      if (rows !== keyRows) costs = createErrorCosts(sounds, (keyRows = rows))
      kept = []
    },
  }
}
