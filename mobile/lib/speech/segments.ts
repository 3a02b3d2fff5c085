/** One part of what is said, such as a sentence. Speech can stop and go on between two. */
export type SpeechSegment = {
  /** It goes into no history, and nothing is learned from it. */
  private?: boolean
  text: string
}

/** `position` is the segment that is being said, or is next. Past the last, all has been said. */
export type SpeechQueue = { segments: readonly SpeechSegment[]; position: number }

export function queueOf(text: string): SpeechQueue {
  return { segments: [{ text }], position: 0 }
}

export function textLeftIn({ segments, position }: SpeechQueue) {
  return segments
    .slice(position)
    .map(({ text }) => text)
    .join(' ')
}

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
