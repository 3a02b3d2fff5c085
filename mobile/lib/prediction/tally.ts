import { firstKeyFrom, LAST_CHARACTER, placesOfLargest, type SortedWords } from './sorted'
import type { Word } from './text'

export type Scored = { word: Word; score: number }

/** An amount for each of some words, which can be asked about by the start of their keys. */
export type Amounts = {
  amountOf(word: Word): number
  amountUnder(prefix: string): number
  /** At least the `count` largest. A word may come more than once, with a part of its amount. */
  largest(prefix: string, count: number): Scored[]
}

const WORTH_AN_INDEX = 64

/** A class, since a long-used profile holds tens of thousands of these. */
export class Tally implements Amounts {
  private words: Word[] = []
  private amounts: number[] = []
  private index?: Map<string, number>
  private leaders?: Scored[]
  total = 0

  get size() {
    return this.words.length
  }

  set(word: Word, amount: number) {
    const at = this.placeOf(word)
    if (this.words[at]?.identity !== word.identity) {
      this.words.splice(at, 0, word)
      this.amounts.splice(at, 0, 0)
    }
    this.total += amount - this.amounts[at]
    this.words[at] = word
    this.amounts[at] = amount
    this.leaders = undefined
    if (this.size === WORTH_AN_INDEX && !this.index) this.buildIndex()
    this.index?.set(word.identity, amount)
  }

  add(word: Word, amount: number) {
    this.set(word, this.amountOf(word) + amount)
  }

  scale(factor: number) {
    this.amounts = this.amounts.map((amount) => amount * factor)
    this.total *= factor
    this.leaders = undefined
    if (this.index) this.buildIndex()
  }

  amountOf(word: Word) {
    if (this.index) return this.index.get(word.identity) ?? 0
    const at = this.placeOf(word)
    return this.words[at]?.identity === word.identity ? this.amounts[at] : 0
  }

  amountUnder(prefix: string) {
    if (prefix === '') return this.total
    const { from, to } = this.span(prefix)
    let sum = 0
    for (let at = from; at < to; at++) sum += this.amounts[at]
    return sum
  }

  largest(prefix: string, count: number) {
    if (!prefix && this.leaders && this.leaders.length >= count) return this.leaders.slice(0, count)
    const places = placesOfLargest(this.amounts, this.span(prefix), count)
    const largest = places.map((at) => ({ word: this.words[at], score: this.amounts[at] }))
    if (!prefix) this.leaders = largest
    return largest
  }

  /** Valid until the next change. `share` is how much of what is typed these words make up. */
  sorted(share: number): SortedWords {
    const { words, amounts, total } = this
    return {
      from: 0,
      to: words.length,
      amounts,
      chanceOf: (amount) => (share * amount) / total,
      letterAt: (place, depth) => words[place].key.charCodeAt(depth) || 0,
      wordAt: (place) => words[place],
    }
  }

  private buildIndex() {
    this.index = new Map(this.words.map(({ identity }, at) => [identity, this.amounts[at]]))
  }

  private span(prefix: string) {
    if (!prefix) return { from: 0, to: this.size }
    return { from: this.firstFrom(prefix), to: this.firstFrom(prefix + LAST_CHARACTER) }
  }

  private placeOf({ key, identity }: Word) {
    const { words } = this
    let at = this.firstFrom(key)
    while (at < words.length && words[at].key === key && words[at].identity !== identity) at++
    return at
  }

  private firstFrom(key: string) {
    return firstKeyFrom(this.words, 0, this.words.length, key)
  }
}
