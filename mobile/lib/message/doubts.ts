import { lowerCase, splitWords } from '@/lib/prediction/text'
import { type Correction, goTo, wordInHand } from './correcting'
import type { Snapshot } from './message'
import { holdsCaret, type PlacedWord, wordsNear } from './words'

const IN_AN_ADDRESS = { before: /[@#/_]$/, after: /^(?:[@_]|:\/\/|\.\p{Ll}{2})/u }

/**
 * The words near the caret that may be misspelt. None is still being typed, and none is spelled like
 * a word that the user chose in this message or like one of the field's `names`.
 */
export function findDoubts(
  message: Snapshot,
  isDoubtful: (word: string) => boolean,
  names: string[] = []
): PlacedWord[] {
  const { text, caret, spans, correcting } = message
  const home = correcting?.home ?? message
  const isOpen = (word: PlacedWord) =>
    (!home.finished && holdsCaret(word, home.caret)) ||
    (correcting && correcting.end === undefined && holdsCaret(word, caret))
  const inAnAddress = ({ start, end }: PlacedWord) =>
    IN_AN_ADDRESS.before.test(text.charAt(start - 1)) ||
    IN_AN_ADDRESS.after.test(text.slice(end, end + 3))
  const unknown = wordsNear(text, caret).filter(
    (word) => isDoubtful(word.text) && !isOpen(word) && !inAnAddress(word)
  )
  if (unknown.length === 0) return unknown

  // A whole phrase may be a message that was typed earlier, slips and all.
  const chosen = spans.flatMap(({ start, end, tileId }) => {
    const words = text.slice(start, end)
    return tileId || !words.includes(' ') ? words : []
  })
  const meant = new Set(splitWords(lowerCase([...chosen, ...names].join(' '))))
  return unknown.filter((word) => !meant.has(lowerCase(word.text)))
}

export type FixStep = { name: 'fix' | 'next' | 'resume'; edit: Correction }

/** What the Fix key does: the nearest doubtful word, each further one, and then the way back. */
export function fixStep(message: Snapshot, doubts: PlacedWord[]): FixStep | undefined {
  const { correcting } = message
  const { caret } = correcting?.home ?? message
  // The fraction settles a tie in favour of the word before.
  const distanceOf = ({ end }: PlacedWord) => Math.abs(end - caret + 0.25)
  const inOrder = [...doubts].sort((a, b) => distanceOf(a) - distanceOf(b))
  const nearest = inOrder.at(0)
  const inHand = wordInHand(message)
  // A key that came with the tap would narrow the text, and move it from under the finger.
  if (!correcting || (correcting.byTap && !(nearest && inHand))) {
    return nearest && { name: 'fix', edit: goTo(nearest) }
  }
  const next = inHand && inOrder.find((word) => distanceOf(word) > distanceOf(inHand))
  if (next) return { name: 'next', edit: goTo(next) }
  return { name: 'resume', edit: { type: 'correct', step: 'resume' } }
}
