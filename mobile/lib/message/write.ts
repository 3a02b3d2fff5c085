import { caretAfter, type CaretMove, wordAround } from './caret'
import type { Snapshot } from './message'
import { closes, endsInAWord, readyForAWord } from './spacing'
import { keepSpans } from './spans'

export const SETTLED = { finished: false, softSpace: false, inWord: false }

/** `tail` is an ending of the text, and the caret goes in front of it. */
export function write(now: Snapshot, head: string, tail: string): Snapshot {
  return {
    ...SETTLED,
    text: head + tail,
    caret: head.length,
    inWord: now.inWord && endsInAWord(head),
    spans: keepSpans(now, head, tail),
  }
}

/** The same, ready for a next word. `keepGap` leaves a space on both sides, to type one into. */
export function writeSpaced(now: Snapshot, head: string, tail: string, keepGap = false): Snapshot {
  const spaced = readyForAWord(head)
  const softSpace = spaced.endsWith(' ')
  const bare = softSpace ? spaced.slice(0, -1) : spaced
  if (closes(bare, tail)) return { ...write(now, bare, tail), softSpace, inWord: false }
  return { ...write(now, spaced, keepGap ? tail : tail.replace(/^ /, '')), softSpace }
}

/** A gap that was left for a word closes as the caret leaves it. */
export function move(now: Snapshot, to: CaretMove | number): Snapshot {
  const [before, after] = [now.text.slice(0, now.caret), now.text.slice(now.caret)]
  const inAGap = (before === '' || before.endsWith(' ')) && after.startsWith(' ')
  const { text, spans } = inAGap ? write(now, before, after.slice(1)) : now
  const caret =
    typeof to === 'number'
      ? Math.min(text.length, to - Number(inAGap && to > now.caret))
      : caretAfter({ text, caret: now.caret }, to)
  const inWord = wordAround(text.slice(0, caret), text.slice(caret)).rest !== ''
  return { ...SETTLED, text, caret, inWord, spans }
}
