import { z } from 'zod'
import { addSpan, keepSpans, sharedStart } from './spans'

export const MAX_MESSAGE_LENGTH = 10_000
const UNDO_STEPS = 200

/** A message without its Undo steps. A draft that an earlier version stored lacks the last two. */
export const snapshotSchema = z.object({
  text: z.string(),
  caret: z.number(),
  /** It has been said, so the next letter, word or symbol starts a new message. */
  finished: z.boolean(),
  /** The space before the caret came with a word, so punctuation may go in front of it. */
  softSpace: z.boolean().default(false),
  spans: z
    .array(z.object({ start: z.int(), end: z.int(), tileId: z.string().optional() }))
    .readonly()
    .default([]),
})

type Snapshot = z.infer<typeof snapshotSchema>

export type Message = Snapshot & { past: readonly Snapshot[] }

export type CaretMove = 'left' | 'right' | 'wordLeft' | 'wordRight' | 'start' | 'end'

export type Edit =
  | { type: 'type'; text: string }
  /** A symbol or a phrase, set off by spaces. */
  | { type: 'words'; text: string; tileId?: string }
  /** A suggestion: the text before the caret as it stands afterwards. */
  | { type: 'complete'; before: string }
  | { type: 'replace'; text: string }
  /** Deletes from the start of a word to the end of the message. */
  | { type: 'deleteFrom'; index: number }
  | { type: 'move'; to: CaretMove }
  | { type: 'backspace' | 'deleteWord' | 'clear' | 'undo' | 'finish' }

export function messageOf(text: string): Message {
  return { text, caret: text.length, finished: false, softSpace: false, spans: [], past: [] }
}

/** What suggestions continue. After Speak that is nothing, since they start a new message. */
export function textBeforeCaret({ text, caret, finished }: Snapshot) {
  return finished ? '' : text.slice(0, caret)
}

export function editMessage(message: Message, edit: Edit): Message {
  const { past, ...now } = message
  const before = now.text.slice(0, now.caret)
  const after = now.text.slice(now.caret)
  const startsAfresh = now.finished && startsAMessage(edit)
  const [kept, keptAfter] = startsAfresh ? ['', ''] : [before, after]

  function write(head: string, tail: string, softSpace = false): Message {
    const spans = startsAfresh ? [] : keepSpans(now, head, tail)
    const next = { text: head + tail, caret: head.length, finished: false, softSpace, spans }
    const unchanged = next.text === now.text && !now.finished
    return { ...next, past: unchanged ? past : [...past.slice(1 - UNDO_STEPS), now] }
  }

  /** The chosen words run from `start` to the end of `head`. */
  function writeWords(head: string, start: number, tileId?: string): Message {
    const spaced = head.endsWith(' ')
    const written = write(head, spaced ? keptAfter.replace(/^ /, '') : keptAfter, spaced)
    const span = { start, end: head.trimEnd().length, ...(tileId && { tileId }) }
    return { ...written, spans: addSpan(written.spans, span) }
  }

  switch (edit.type) {
    case 'type':
      if (startsAfresh) return write(kept + edit.text, keptAfter)
      if (!now.softSpace || !CLOSES_A_WORD.test(edit.text)) return write(before + edit.text, after)
      return write(`${before.slice(0, -1)}${edit.text} `, after, true)
    case 'words': {
      const lead = /\S$/.test(kept) ? `${kept} ` : kept
      return writeWords(`${lead}${edit.text.trim()} `, lead.length, edit.tileId)
    }
    case 'complete':
      return writeWords(edit.before, firstChangedWord(kept, edit.before))
    case 'replace':
      return { ...write(edit.text, ''), spans: [] }
    case 'deleteFrom':
      return write(now.text.slice(0, edit.index), '', edit.index > 0)
    case 'clear':
      return write('', '')
    case 'backspace':
      return write(before.slice(0, caretAfter(now, 'left')), after)
    case 'deleteWord':
      return write(before.slice(0, wordStart(before)), after)
    case 'move':
      return { ...message, caret: caretAfter(now, edit.to), finished: false, softSpace: false }
    case 'finish':
      return { ...message, finished: true }
    case 'undo':
      return { ...(past.at(-1) ?? now), past: past.slice(0, -1) }
  }
}

const CLOSES_A_WORD = /^[.,?!:;)]$/

function startsAMessage(edit: Edit) {
  if (edit.type === 'type') return /^[\p{L}\p{N}]/u.test(edit.text)
  return edit.type === 'words' || edit.type === 'complete'
}

/** A suggestion completes the word at the caret, or leaves it whole and adds the next. */
function firstChangedWord(before: string, completed: string) {
  return completed.lastIndexOf(' ', sharedStart(before, completed.trimEnd().slice(0, -1))) + 1
}

/** Word moves stop at the ends of words, where Delete word and Backspace correct them. */
function caretAfter({ text, caret }: Snapshot, move: CaretMove) {
  switch (move) {
    case 'start':
      return 0
    case 'end':
      return text.length
    case 'left':
      return caret - ([...text.slice(Math.max(0, caret - 2), caret)].at(-1)?.length ?? 0)
    case 'right':
      return caret + ([...text.slice(caret, caret + 2)][0]?.length ?? 0)
    case 'wordLeft': {
      const before = text.slice(0, caret)
      const withoutWord = /\s$/.test(before) ? before : before.slice(0, wordStart(before))
      return withoutWord.trimEnd().length
    }
    case 'wordRight':
      return caret + (/^\s*\S*/.exec(text.slice(caret))?.[0].length ?? 0)
  }
}

function wordStart(before: string) {
  const trimmed = before.trimEnd()
  return Math.max(trimmed.lastIndexOf(' '), trimmed.lastIndexOf('\n')) + 1
}
