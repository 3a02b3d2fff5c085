import { strFromU8 } from 'fflate'
import { createHyphenator } from './compounds'
import { openFallback } from './fallback'
import { openKeyLetters } from './key-letters'
import {
  BOUNDARY_ID,
  FIRST_WORD_ID,
  levelOf,
  PROBABILITY_AT_LEVEL,
  UNKNOWN_ID,
  unpackModel,
} from './model-file'
import {
  firstIdFrom,
  firstKeyFrom,
  LAST_CHARACTER,
  placesOfLargest,
  type SortedWords,
  type Span,
} from './sorted'
import type { Amounts, Scored } from './tally'
import { BOUNDARY, type Word, wordOf } from './text'

/** A span of more entries than this is slow enough to remember its answers. */
const LONG_SPAN = 150
const MOST_ASKED = 16
/** The whole vocabulary, decoded, would take several times the memory of the file. */
const MOST_DECODED = 20_000
const USUAL_FALLBACK_WEIGHT = 0.3
const LEAST_EXPECTED = 1e-4

export type Model = ReturnType<typeof openModel>

/** The bundled n-gram model, read in place. A word is decoded when it is first needed. */
export function openModel(buffer: ArrayBuffer) {
  const file = unpackModel(buffer)
  const { entryWords, entryLevels } = file
  // Once bundled, each use of an import is a call, which these loops cannot afford with no JIT.
  const valueOf = PROBABILITY_AT_LEVEL
  const fallbackAfter = openFallback(file)
  const spellingStarts = runningTotals(file.spellingLengths, 0)
  const longerStarts = runningTotals(file.longerCounts, 1)
  const entryStarts = runningTotals(file.entryCounts, 0)
  const allIds = { from: FIRST_WORD_ID, to: file.spellingLengths.length }
  const heldBack = new Set(file.heldBack)
  let words = new Array<Word>(allIds.to)
  let ids = new Map([[BOUNDARY, BOUNDARY_ID]])
  const longLeaders = new Map<number, number[]>()
  const longSums = new Map<number, number>()
  const firstFrom = (key: string) => firstKeyFrom(words, allIds.from, allIds.to, key, wordAt)
  const idsUnder = (prefix: string) =>
    prefix ? { from: firstFrom(prefix), to: firstFrom(prefix + LAST_CHARACTER) } : allIds

  function wordAt(id: number) {
    if (!words[id]) {
      if (ids.size > MOST_DECODED) {
        words = new Array<Word>(allIds.to)
        ids = new Map([[BOUNDARY, BOUNDARY_ID]])
      }
      words[id] = wordOf(
        strFromU8(file.spellings.subarray(spellingStarts[id], spellingStarts[id + 1]))
      )
      ids.set(words[id].identity, id)
    }
    return words[id]
  }

  function idOf({ identity, key }: Word) {
    const known = ids.get(identity)
    if (known !== undefined) return known
    for (let id = firstFrom(key); id < allIds.to && wordAt(id).key === key; id++) {
      if (wordAt(id).identity === identity) return id
    }
    return UNKNOWN_ID
  }

  /** The entries of each context that matches the end of `history`, with their weight in the sum. */
  function contextsAfter(history: number[]) {
    const contexts: (Span & { weight: number })[] = []
    let fallbackWeight = 1
    for (let back = history.length - 1, context = 0; back >= 0; back--) {
      const id = history[back]
      const end = longerStarts[context + 1]
      context = firstIdFrom(file.contextWords, longerStarts[context], end, id)
      if (context === end || file.contextWords[context] !== id) break
      const backoff = valueOf[file.backoffLevels[context]]
      fallbackWeight *= backoff
      contexts.forEach((shorter) => (shorter.weight *= backoff))
      contexts.push({ from: entryStarts[context], to: entryStarts[context + 1], weight: 1 })
    }
    return { contexts, fallbackWeight }
  }

  function entriesWithin({ from, to }: Span, wanted: Span): Span {
    const first = firstIdFrom(entryWords, from, to, wanted.from)
    return {
      from: first,
      to: wanted === allIds ? to : firstIdFrom(entryWords, first, to, wanted.to),
    }
  }

  function leadersOf(entries: Span, count: number) {
    const long = entries.to - entries.from > LONG_SPAN
    const name = entries.from * allIds.to + (entries.to - entries.from)
    let found = long ? longLeaders.get(name) : undefined
    if (!found || found.length < Math.min(count, entries.to - entries.from)) {
      const wanted = long ? Math.max(MOST_ASKED, count) : count
      found = placesOfLargest(entryLevels, entries, wanted)
      if (long) longLeaders.set(name, found)
    }
    return found
  }

  function sumOf({ from, to }: Span) {
    const long = to - from > LONG_SPAN
    const name = from * allIds.to + (to - from)
    let sum = long ? longSums.get(name) : undefined
    if (sum !== undefined) return sum
    for (sum = 0; from < to; from++) sum += valueOf[entryLevels[from]]
    if (long) longSums.set(name, sum)
    return sum
  }

  const sorted: SortedWords = {
    ...allIds,
    amounts: entryLevels,
    chanceOf: (level) => USUAL_FALLBACK_WEIGHT * valueOf[level],
    letterAt: openKeyLetters(file.spellings, spellingStarts),
    wordAt,
  }

  const model = {
    size: allIds.to - allIds.from,
    sorted,
    /** The word in its true case. */
    find(word: Word) {
      const id = idOf(word)
      return id < FIRST_WORD_ID ? undefined : wordAt(id)
    },
    /** The words that differ from this search key only in accents and apostrophes. */
    withKey(key: string) {
      const found: Word[] = []
      for (let id = firstFrom(key); id < allIds.to && wordAt(id).key === key; id++) {
        found.push(wordAt(id))
      }
      return found
    },
    knows(prefix: string) {
      const id = firstFrom(prefix)
      return id < allIds.to && wordAt(id).key.startsWith(prefix)
    },
    isHeldBack: (word: Word) => heldBack.has(idOf(word)),
    /** The words that `history` makes likely, in order. Each is its id times 256, plus its level. */
    expectedAfter(history: Word[]) {
      const expected: number[] = []
      for (const { from, to, weight } of contextsAfter(history.map(idOf)).contexts) {
        const least = levelOf(LEAST_EXPECTED / weight)
        const lowered = levelOf(1) - levelOf(weight)
        for (let at = from; at < to; at++) {
          if (entryLevels[at] > least)
            expected.push((entryWords[at] << 8) + entryLevels[at] - lowered)
        }
      }
      return new Uint32Array(expected).sort()
    },
    /** Each word's probability of coming next. */
    after(history: Word[]): Amounts {
      const historyIds = history.map(idOf)
      // What follows an unknown first word in the training text, such as "OK", suits no name.
      if (historyIds[0] === BOUNDARY_ID && historyIds[1] === UNKNOWN_ID) historyIds.splice(0, 2)
      const { contexts, fallbackWeight } = contextsAfter(historyIds)
      const fallback = fallbackAfter(historyIds)
      return {
        amountOf(word) {
          const id = idOf(word)
          if (id === UNKNOWN_ID) return 0
          let sum = fallbackWeight * fallback.probabilityOf(id)
          for (let order = 0; order < contexts.length; order++) {
            const { from, to, weight } = contexts[order]
            const at = firstIdFrom(entryWords, from, to, id)
            if (at < to && entryWords[at] === id) sum += weight * valueOf[entryLevels[at]]
          }
          return sum
        },
        amountUnder(prefix) {
          const wanted = idsUnder(prefix)
          return contexts.reduce(
            (sum, context) => sum + context.weight * sumOf(entriesWithin(context, wanted)),
            fallbackWeight * fallback.probabilityWithin(wanted)
          )
        },
        largest(prefix, count) {
          const wanted = idsUnder(prefix)
          if (wanted.from === wanted.to) return []
          const found = fallback.likeliest(wanted, count).map((id): Scored => ({
            word: wordAt(id),
            score: fallbackWeight * fallback.probabilityOf(id),
          }))
          contexts.forEach((context) => {
            const places = leadersOf(entriesWithin(context, wanted), count)
            for (let rank = 0; rank < count && rank < places.length; rank++) {
              const score = context.weight * valueOf[entryLevels[places[rank]]]
              found.push({ word: wordAt(entryWords[places[rank]]), score })
            }
          })
          return found
        },
      }
    },
  }
  return { ...model, withHyphens: createHyphenator(model) }
}

function runningTotals(counts: Uint8Array | Uint16Array, first: number) {
  const { length } = counts
  const totals = new Uint32Array(length + 1)
  let total = (totals[0] = first)
  for (let at = 0; at < length; at++) totals[at + 1] = total += counts[at]
  return totals
}
