import { firstKeyFrom, placesOfLargest, spanOfPrefix } from './sorted'
import type { Word } from './text'

/** An amount for each of some words, which can be asked about by the start of their keys. */
export type Amounts<Item = Word> = {
  amountOf(item: Item): number
  amountUnder(prefix: string): number
  /** At least the `count` largest, in any order. */
  largest(prefix: string, count: number): Item[]
}

/** A class, since a long-used profile holds tens of thousands of these. */
export class Tally<Item extends Word = Word> implements Amounts<Item> {
  readonly items: Item[] = []
  private amounts: number[] = []
  total = 0

  add(item: Item, amount: number) {
    const at = this.placeOf(item)
    if (this.items[at]?.identity !== item.identity) {
      this.items.splice(at, 0, item)
      this.amounts.splice(at, 0, 0)
    }
    this.items[at] = item
    this.amounts[at] += amount
    this.total += amount
  }

  reweigh(amountOf: (item: Item) => number) {
    this.amounts = this.items.map(amountOf)
    this.total = this.amounts.reduce((sum, amount) => sum + amount, 0)
  }

  amountOf(item: Word) {
    const at = this.placeOf(item)
    return this.items[at]?.identity === item.identity ? this.amounts[at] : 0
  }

  amountUnder(prefix: string) {
    if (prefix === '') return this.total
    const { from, to } = this.span(prefix)
    let sum = 0
    for (let at = from; at < to; at++) sum += this.amounts[at]
    return sum
  }

  largest(prefix: string, count: number) {
    return placesOfLargest(this.amounts, this.span(prefix), count).map((at) => this.items[at])
  }

  private span(prefix: string) {
    const { items } = this
    return spanOfPrefix((at) => items[at].key, { from: 0, to: items.length }, prefix)
  }

  private placeOf({ key, identity }: Word) {
    const { items } = this
    let at = firstKeyFrom((at) => items[at].key, 0, items.length, key)
    while (at < items.length && items[at].key === key && items[at].identity !== identity) at++
    return at
  }
}
