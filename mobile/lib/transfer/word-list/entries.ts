import { countCharacters, PHRASE_LIMITS } from '@/lib/favourites/phrase'
import { findWordProblem, WORD_LIMITS } from '@/lib/prediction/custom-word'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { countWords, type Line } from './lines'
import { isTalk } from './talk'

/** A word is for prediction to offer, and a phrase is a favourite. */
export type EntryUse = 'word' | 'phrase' | 'leftOut'

export type ListEntry = { text: string; sayAs?: string; use: EntryUse }

const SENTENCE_MARK = /[!?,]|\.$/
const FULL_NAME = /^\p{Lu}\p{Ll}\S*( \p{Lu}\S+){2}$/u
const JOINED_THINGS = /^\S+ (and|&|of|on|y|de|con|et|au|à|und|mit) \S+$/i

/** "Nana", "ice cream" and "fish and chips" are words. "I need water" is a phrase. */
export function likelyUse({ text, sayAs, heading }: Line): EntryUse {
  if (heading) return 'leftOut'
  const namesOneThing =
    countWords(text) <= 2 || ((FULL_NAME.test(text) || JOINED_THINGS.test(text)) && !isTalk(text))
  const isWord = sayAs !== undefined || (namesOneThing && !SENTENCE_MARK.test(text))
  return isWord && canBeWord(text) ? 'word' : 'phrase'
}

/** What the entry becomes when the supporter selects it in the summary. */
export function nextUse({ text, use }: ListEntry): EntryUse {
  if (use === 'leftOut') return canBeWord(text) ? 'word' : 'phrase'
  return use === 'word' ? 'phrase' : 'leftOut'
}

export function keptEntries(entries: ListEntry[]) {
  return entries.filter(({ use }) => use !== 'leftOut')
}

export function withoutRepeats(entries: ListEntry[]) {
  const byText = new Map<string, ListEntry>()
  for (const entry of entries) {
    const earlier = byText.get(entry.text)
    if (earlier?.use === 'leftOut') byText.delete(entry.text)
    if (!byText.has(entry.text) || (entry.sayAs && !earlier?.sayAs)) byText.set(entry.text, entry)
  }
  return [...byText.values()]
}

export function checkLengths({ text, sayAs = '' }: Line) {
  const limits = [
    [text, PHRASE_LIMITS.text],
    [sayAs, WORD_LIMITS.sayAs],
  ] as const
  for (const [written, limit] of limits) {
    if (written.length > limit && countCharacters(written.slice(0, 20 * limit)) > limit) {
      throw new Refusal('textTooLong', { text: written.slice(0, 30), limit })
    }
  }
}

function canBeWord(word: string) {
  return !findWordProblem({ word })
}
