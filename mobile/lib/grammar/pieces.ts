import { is, type Token } from './token'

/** Some words of a sentence, and the selection that they say. */
export type Piece = {
  text: string
  at: number
  /** Another selection that has merged into it, as "not" has in "can't". */
  with?: number
  /** No space comes before it. */
  glued?: boolean
}

export function say(token: Token | undefined, text = token?.text, more?: Partial<Piece>): Piece[] {
  return token && text && !is(token, 'silent') ? [{ text, at: token.at, ...more }] : []
}

export function spaced(...words: (string | false | undefined)[]) {
  return words.filter(Boolean).join(' ')
}

export function touches(before: Piece, piece: Piece) {
  return Boolean(piece.glued) || /(?:^|[ -])(?:[cdjlmnst]|qu)'$/.test(before.text)
}

export function textOf(pieces: Piece[]) {
  return pieces
    .map((piece, at) => (at === 0 || touches(pieces[at - 1], piece) ? '' : ' ') + piece.text)
    .join('')
}

/** Merges a piece's last word with the next piece wherever `fusions` has the pair: "a el" is "al". */
export function fuse(pieces: Piece[], fusions: Record<string, string>) {
  const fused: Piece[] = []
  for (const piece of pieces) {
    const last = fused.at(-1)
    const cut = (last?.text.lastIndexOf(' ') ?? 0) + 1
    const fusion = last && fusions[`${last.text.slice(cut)} ${piece.text}`]
    if (!fusion) fused.push(piece)
    else fused.splice(-1, 1, { ...last, text: last.text.slice(0, cut) + fusion, with: piece.at })
  }
  return fused
}

/** The pieces as words, each with every selection that it says: "j'aime" says two. */
export function wordsOf(pieces: Piece[]) {
  const words: { text: string; says: number[] }[] = []
  pieces.forEach((piece, at) => {
    if (at === 0 || !touches(pieces[at - 1], piece)) words.push({ text: '', says: [] })
    const word = words[words.length - 1]
    word.text += piece.text
    word.says.push(piece.at, piece.with ?? piece.at)
  })
  return words
}
