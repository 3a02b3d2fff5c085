import { abridge, bare, tellingPlaces } from '@/lib/message/abridge'
import { hasAutomaticLabel, suggestLabel } from './phrase'

export type Captioned = { label: string; text: string }

/** Texts that differ within this many characters are told apart by their openings alone. */
const ALIKE_FOR = 10
/** Each tile is compared with every phrase, and there may be tens of thousands. */
const starts = new WeakMap<Captioned, string>()

/**
 * What a tile shows of a phrase, so that it cannot be taken for another `among` these. `detail` is
 * its text, where the label is a name.
 */
export function captionOf(phrase: Captioned, among: readonly Captioned[]) {
  const text = shortText(phrase, among)
  if (!hasAutomaticLabel(phrase)) return { label: phrase.label, detail: text }
  return { label: phrase.label.endsWith('…') ? text : phrase.label, detail: '' }
}

/** The same in one line, for a small tile. A name stands alone unless another phrase has it too. */
export function shortCaptionOf(phrase: Captioned, among: readonly Captioned[]) {
  const { label, detail } = captionOf(phrase, among)
  const shared =
    detail && among.some((other) => other.label === label && other.text !== phrase.text)
  return shared ? `${label}: ${detail}` : label
}

/** The opening words, unless the rest holds something that must be seen. */
function shortText(phrase: Captioned, among: readonly Captioned[]) {
  const { text } = phrase
  const opening = suggestLabel(text)
  if (!opening.endsWith('…')) return opening
  const start = startOf(phrase)
  const alike = among.filter((other) => startOf(other) === start).map((other) => other.text)
  // A last "not" or number is no use without the word after it.
  const lastShown = opening.split(' ').length - 1
  const hidesSomething = tellingPlaces(text, alike).some((place) => place >= lastShown)
  return hidesSomething ? abridge(text, alike) : opening
}

function startOf(phrase: Captioned) {
  let start = starts.get(phrase)
  if (start === undefined) {
    start = bare(phrase.text.slice(0, 3 * ALIKE_FOR)).slice(0, ALIKE_FOR)
    starts.set(phrase, start)
  }
  return start
}
