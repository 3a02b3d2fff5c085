import { BOUNDARY_ID } from '@/lib/prediction/model-file'
import type { Sentence } from './vocabulary'

export const EMPTY = 0
export const unigramOf = (wordId: number) => EMPTY + 1 + wordId

/**
 * Numbers every n-gram of the text, so that a language model is one array of probabilities. An
 * n-gram's `context` (all but its last word) and `shorter` (all but its first) have lower numbers.
 */
export type NGramIndex = ReturnType<typeof indexNGrams>

export function indexNGrams(text: Sentence[], wordCount: number, maxOrder: number) {
  const capacity = text.reduce((sum, { length }) => sum + (length + 1) * maxOrder, wordCount + 1)
  const slots = new Int32Array(2 ** Math.ceil(Math.log2(capacity + 1)))
  const context = new Int32Array(capacity)
  const shorter = new Int32Array(capacity)
  const word = new Uint16Array(capacity)
  const order = new Uint8Array(capacity)
  let size = 1

  function extend(gram: number, next: number): number {
    const hash = Math.imul(gram ^ Math.imul(next, 0x85ebca6b), 0x9e3779b1)
    let slot = (hash ^ (hash >>> 15)) & (slots.length - 1)
    for (; slots[slot]; slot = (slot + 1) & (slots.length - 1)) {
      if (context[slots[slot]] === gram && word[slots[slot]] === next) return slots[slot]
    }
    const tail = gram === EMPTY ? EMPTY : extend(shorter[gram], next)
    // Adding the tail may have taken the free slot.
    while (slots[slot]) slot = (slot + 1) & (slots.length - 1)
    context[size] = gram
    shorter[size] = tail
    word[size] = next
    order[size] = order[gram] + 1
    return (slots[slot] = size++)
  }

  for (let id = 0; id < wordCount; id++) extend(EMPTY, id)
  const start = extend(EMPTY, BOUNDARY_ID)
  const grams = new Map(
    text.map((sentence) => {
      let gram = start
      const step = (next: number) =>
        (gram = extend(order[gram] === maxOrder ? shorter[gram] : gram, next))
      return [sentence, [...sentence, BOUNDARY_ID].map(step)]
    })
  )

  return {
    size,
    context,
    shorter,
    word,
    order,
    maxOrder,
    wordCount,
    /** The longest n-gram that ends at each word of an indexed sentence, and at its end. */
    gramsOf: (sentence: Sentence) => grams.get(sentence) ?? [],
  }
}
