import type { Model } from './model'
import type { Word } from './text'

/** Someone who types "est ce", to spare the hyphen key, still wants what follows "est-ce". */
export function withHyphens(words: Word[], model: Model) {
  const joined = words.slice(0, 1)
  for (const word of words.slice(1)) {
    const compound = likelyCompound(joined[joined.length - 1], word, model)
    if (compound) joined[joined.length - 1] = compound
    else joined.push(word)
  }
  return joined
}

function likelyCompound(first: Word, second: Word, model: Model) {
  const identity = `${first.identity}-${second.identity}`
  const compound = model.find({ text: identity, identity, key: first.key + second.key })
  if (!compound) return undefined
  const alone = model.after([])
  const apart = alone.amountOf(first) * model.after([first]).amountOf(second)
  return alone.amountOf(compound) > apart ? compound : undefined
}
