/** Cuts text into pieces that the engine takes: after a sentence if it can, else after a word. */
export function splitForSpeech(text: string, maxLength: number): string[] {
  const pieces: string[] = []
  let rest = text.trim()
  while (rest.length > maxLength) {
    const head = rest.slice(0, maxLength + 1)
    const sentenceEnd = Math.max(...['. ', '? ', '! '].map((end) => head.lastIndexOf(end))) + 1
    const cut = sentenceEnd || Math.max(0, head.lastIndexOf(' ')) || maxLength
    pieces.push(rest.slice(0, cut))
    rest = rest.slice(cut).trimStart()
  }
  return rest ? [...pieces, rest] : pieces
}
