const EMOJI =
  /(?:[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u2190-\u21ff\u25a0-\u27bf]\u200d?|\ufe0f\u200d?|\u20e3|[\u{e0020}-\u{e007f}])+/gu

/** A voice reads "🍎 apple" as "red apple apple". A text that is only emoji has no other words. */
export function withoutEmoji(text: string) {
  const pieces = text.split(EMOJI)
  if (pieces.length === 1 || !/[\p{L}\p{N}]/u.test(pieces.join(''))) return text
  return pieces
    .map((piece) => piece.trim())
    .filter(Boolean)
    .reduce((words, piece) => words + (/^[.,!?;:…]/.test(piece) ? '' : ' ') + piece)
}

export function isOnlyEmoji(text: string) {
  return text.trim() !== '' && text.replace(EMOJI, '').trim() === ''
}
