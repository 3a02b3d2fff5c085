import {
  fitsOneLineEasily,
  fittingSize,
  LEAST_TEXT_SIZE,
  LINE_HEIGHT,
  linesIn,
  type TextBox,
  widthInEms,
  wrapLines,
} from '@/lib/utils/text-fit'

/** `spare` is more width, which only text that can shrink no further may use. */
export type LabelBox = TextBox & { spare?: number }
export type FittedLabel = ReturnType<typeof fitLabel>

/** `widthInEms` errs high, so a word that it puts this far over its room still fits. */
const OVERESTIMATE = 1.04
const SYLLABLE_START =
  /(?:sch[lmnrw]?|c[hk]|[pst]h|qu|[bcdfgkpt]r|[bcfgkp]l|[b-df-hj-np-tv-xzçñß])(?=[aeiouyà-åè-ïò-ü])/gi
const SHORTEST_PART = 2

/** Shrinks a text to fit its box. A word that is too wide even at the least size is hyphenated. */
export function fitLabel(whole: string, box: LabelBox, largest: number, least = LEAST_TEXT_SIZE) {
  // The usual case comes out the same in any box, so measuring the box renders nothing again.
  const isEasy = fitsOneLineEasily(whole, box, largest)
  const size = isEasy ? Math.floor(largest) : fittingSize(whole, box, largest, least)
  const mostLines = isEasy && box.height ? 1 : Math.max(1, linesIn(box, size))
  const ems = (size === least ? box.width * OVERESTIMATE + (box.spare ?? 0) : box.width) / size
  const text = size === least && mostLines > 1 ? hyphenate(whole, ems) : whole
  const lines = isEasy ? [text] : wrapLines(text, ems)
  const lineHeight = size * (box.lineHeight ?? LINE_HEIGHT)
  return {
    text,
    size,
    mostLines,
    lineHeight,
    fits: lines.length <= mostLines,
    width: Math.max(...lines.map((line) => widthInEms(line.trimEnd()))) * size,
    height: Math.min(lines.length, mostLines) * lineHeight,
  }
}

/** A hyphen would change an address or a code, so only plain words get one. */
function hyphenate(text: string, ems: number) {
  return text.replace(/[^\s-]+/g, (word) =>
    /\d|[./@:_]\w/.test(word) ? word : divide(word, ems).join('-\n')
  )
}

/** At the syllable that leaves the two halves most even. */
function divide(word: string, ems: number): string[] {
  if (widthInEms(word) <= ems) return [word]
  const widerHalf = (at: number) =>
    Math.max(widthInEms(`${word.slice(0, at)}-`), widthInEms(word.slice(at)))
  const [at] = [...word.matchAll(SYLLABLE_START)]
    .map(({ index }) => index)
    .filter((index) => index >= SHORTEST_PART && index < word.length - SHORTEST_PART)
    .sort((a, b) => widerHalf(a) - widerHalf(b))
  return at ? [word.slice(0, at), word.slice(at)].flatMap((part) => divide(part, ems)) : [word]
}
