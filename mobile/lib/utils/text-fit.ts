export const LINE_HEIGHT = 1.25
/** For a label under an icon or picture, which needs the room. */
export const CLOSE_LINE_HEIGHT = 1.1
export const LEAST_TEXT_SIZE = 11

const WIDEST_FONT = 1.15

export type TextBox = { width: number; height?: number; lines?: number; lineHeight?: number }

/**
 * An upper estimate of a text's width in the system font, in ems. No platform tells the real one
 * before it has drawn the text.
 */
export function widthInEms(text: string) {
  let ems = 0
  for (const character of text) {
    if (" ilI.,:;'’!|jíìîï".includes(character)) ems += 0.29
    else if ('ftr-()/"'.includes(character)) ems += 0.39
    else if ('mwMW@%…œæ—'.includes(character)) ems += 0.92
    else if (character > '\u2100') ems += 1.3
    else ems += character === character.toLowerCase() ? 0.58 : 0.7
  }
  return ems
}

/** The lines keep their spaces, so that joined they give the text again. */
export function wrapLines(text: string, ems: number) {
  const lines = ['']
  let used = 0
  function append(piece: string) {
    if (used > 0 && used + widthInEms(piece.trimEnd()) > ems) {
      lines.push('')
      used = 0
    }
    lines[lines.length - 1] += piece
    used += piece.endsWith('\n') ? Infinity : widthInEms(piece)
  }
  for (const word of text.match(/[^\s-]*-*[^\S\n]*\n?/g)?.filter(Boolean) ?? []) {
    if (widthInEms(word.trimEnd()) <= ems) append(word)
    else [...word].forEach(append)
  }
  return lines
}

/** The largest size at which the text fits with no word broken, or else `least`. */
export function fittingSize(text: string, box: TextBox, largest: number, least = LEAST_TEXT_SIZE) {
  const longestWord = Math.max(...text.split(/\s|(?<=-)/).map(widthInEms))
  let size = Math.floor(Math.min(largest, box.width / longestWord))
  while (size > least && wrapLines(text, box.width / size).length > linesIn(box, size)) {
    size -= Math.ceil(size / 16)
  }
  return Math.max(least, size || largest)
}

/** With room to spare for a font that is wider than the estimate. */
export function fitsOneLineEasily(text: string, box: TextBox, size: number) {
  const width = widthInEms(text) * size * WIDEST_FONT
  return width <= box.width && linesIn(box, size) >= 1 && !text.includes('\n')
}

/** The text cut between words into parts that each fit the box at this size. */
export function partsThatFit(text: string, box: TextBox, size: number) {
  const parts: string[] = []
  for (const word of text.split(' ')) {
    const longer = `${parts.at(-1)} ${word}`
    const fits =
      parts.length > 0 && wrapLines(longer, box.width / size).length <= linesIn(box, size)
    if (fits) parts[parts.length - 1] = longer
    else parts.push(word)
  }
  return parts
}

export function linesIn(box: TextBox, size: number) {
  const { height = Infinity, lines = Infinity, lineHeight = LINE_HEIGHT } = box
  return Math.min(lines, Math.floor(height / (size * lineHeight)))
}
