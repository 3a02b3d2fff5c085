import type { Model } from './model'
import type { OwnWords } from './own-words'
import type { Ranking } from './ranking'
import { byScore } from './slots'
import type { Scored } from './tally'
import { type Word, wordOf } from './text'

const COMPLETIONS = 12
const CUSTOM_SCORE = { each: 0.005, together: 0.05 }
/** French joins these to any word, so the model cannot hold every pair. */
const ELISION = /^(?:[cdjlmnst]|qu)'$/

/** `whole`: the groups stand for every letter of the word, not just its first ones. */
export type Decoded = Scored & { whole: boolean }

/** Works out words when only the group of each letter is known: "abc", "abc", "rst" may be "cat". */
export function createGroupDecoder(model: Model, own: OwnWords) {
  let last = { name: '', prefixes: [''] }

  /** The start of every known word that fits. One more letter costs one more step. */
  function prefixesFor(start: string, groups: string[], { knows }: Ranking) {
    const nameOf = (count: number) => [start, ...groups.slice(0, count)].join()
    const goesOn = last.name === nameOf(groups.length - 1)
    let prefixes = goesOn ? last.prefixes : [start]
    for (const group of goesOn ? groups.slice(-1) : groups) {
      prefixes = prefixes.flatMap((prefix) => [...group].map((next) => prefix + next).filter(knows))
    }
    last = { name: nameOf(groups.length), prefixes }
    return prefixes
  }

  function wholeWords(prefixes: string[], { scoreOf }: Ranking): Scored[] {
    return prefixes
      .flatMap((key) => [
        ...model.withKey(key),
        ...own.repeated
          .largest(key, COMPLETIONS)
          .flatMap(({ word }) => (word.key === key ? word : [])),
      ])
      .flatMap((word) => own.offered(word) ?? [])
      .map((word) => ({ word, score: scoreOf(word) }))
  }

  function customWords(start: string, groups: string[]): Scored[] {
    const custom = own.custom()
    const score = Math.min(CUSTOM_SCORE.each, CUSTOM_SCORE.together / custom.size)
    const fits = ({ key }: Word) =>
      groups.every((group, at) => group.includes(key[start.length + at] ?? ' '))
    return [...groups[0]]
      .flatMap((letter) => custom.largest(start + letter, custom.size))
      .flatMap(({ word }) => (fits(word) ? { word, score } : []))
  }

  /** The likeliest words that go on from `typed` in this way, and every whole one. Best first. */
  return function decode(typed: Word, groups: string[], ranking: Ranking): Decoded[] {
    const prefixes = prefixesFor(typed.key, groups, ranking)
    const length = typed.key.length + groups.length
    const found = [
      ...customWords(typed.key, groups),
      ...wholeWords(prefixes, ranking),
      ...likeliest(prefixes, ranking),
    ].map((scored) => ({ ...scored, whole: scored.word.key.length === length }))
    const elided = ELISION.test(typed.identity)
      ? decode(wordOf(''), groups, ranking).map((rest) => ({
          ...rest,
          word: wordOf(typed.identity + rest.word.text),
        }))
      : []

    const distinct = new Map<string, Decoded>()
    for (const one of [...found, ...elided].sort(byScore)) {
      if (!distinct.has(one.word.identity)) distinct.set(one.word.identity, one)
    }
    return [...distinct.values()]
  }
}

function likeliest(prefixes: string[], { best, scoreUnder }: Ranking) {
  let found: Scored[] = []
  const byWeight = prefixes.map((prefix) => ({ prefix, score: scoreUnder(prefix) })).sort(byScore)
  for (const { prefix, score } of byWeight) {
    if (score < (found[COMPLETIONS - 1]?.score ?? 0)) break
    found = [...found, ...best(prefix, COMPLETIONS)].sort(byScore).slice(0, COMPLETIONS)
  }
  return found
}
