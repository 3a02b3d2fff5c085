import { createMemo } from '@/lib/utils/memo'
import type { Amounts } from './tally'
import type { Word } from './text'

const PAIRS_KEPT = 200

type Words = { find(word: Word): Word | undefined; after(history: Word[]): Amounts }

/** Someone who types "est ce", to spare the hyphen key, still wants what follows "est-ce". */
export function createHyphenator({ find, after }: Words) {
  const compounds = createMemo<Word | undefined>(PAIRS_KEPT)

  function likelyCompound(first: Word, second: Word, identity: string) {
    const compound = find({ text: identity, identity, key: first.key + second.key })
    if (!compound) return undefined
    const alone = after([])
    const apart = alone.amountOf(first) * after([first]).amountOf(second)
    return alone.amountOf(compound) > apart ? compound : undefined
  }

  return (words: Word[]) => {
    const joined = words.slice(0, 1)
    for (let at = 1; at < words.length; at++) {
      const first = joined[joined.length - 1]
      const identity = `${first.identity}-${words[at].identity}`
      const compound = compounds.answer(identity, () => likelyCompound(first, words[at], identity))
      if (compound) joined[joined.length - 1] = compound
      else joined.push(words[at])
    }
    return joined
  }
}
