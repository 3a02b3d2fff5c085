import { z } from 'zod'
import { wordSchema } from '@/lib/grammar/word'
import { lowerCase, mentions, withoutMentions } from '@/lib/prediction/text'
import { caretAfter, type CaretMove, wordAround, wordStart } from './caret'
import { correct, type Correction, correctingSchema, goOnCorrecting, resume } from './correcting'
import { closes, extendsWord, leansBack, makesANegative, readyForAWord } from './spacing'
import { addSpan, sharedStart, shiftSpan, type Span, spanSchema } from './spans'
import { move, SETTLED, write, writeSpaced } from './write'

export const MAX_MESSAGE_LENGTH = 10_000
const UNDO_STEPS = 200

/** The tiles that wrote the text from `start` to the caret, after the words in `lead`. */
const sentenceSchema = z.object({ start: z.int(), lead: z.string(), words: z.array(wordSchema) })

/** A message without its Undo steps. A draft that an earlier version stored has only the first three. */
export const snapshotSchema = z.object({
  text: z.string(),
  caret: z.number(),
  /** It has been said, so the next letter, word or symbol starts a new message. */
  finished: z.boolean(),
  /**
   * A space at the caret came with a word, so punctuation may go in front of it. Where punctuation
   * follows already, that space is left out of the text until another word needs it.
   */
  softSpace: z.boolean().default(false),
  /** The caret was moved into a word. Letters typed in front of a word are not part of it. */
  inWord: z.boolean().default(false),
  spans: z.array(spanSchema).readonly().default([]),
  /** It lasts only until another kind of edit. A draft keeps its text if this cannot be read. */
  sentence: sentenceSchema.optional().catch(undefined),
  correcting: correctingSchema.optional().catch(undefined),
  /** It is never stored or learned from. With `andNext`, nor is the message that follows it. */
  privacy: z.enum(['this', 'andNext']).optional(),
})

export type Snapshot = z.infer<typeof snapshotSchema> & {
  /** The press of Backspace that the last Undo step takes back. */
  press?: number
}

export type Message = Snapshot & { past: readonly Snapshot[] }

/** A sentence of tiles, written anew. Its spans count from its own start. */
type Composed = {
  type: 'compose'
  sentence: z.infer<typeof sentenceSchema>
  text: string
  spans: Span[]
  /** It takes the place of a message that has been said. */
  afresh: boolean
}

export type Edit =
  | Composed
  | Correction
  | { type: 'type'; text: string }
  /** A symbol or a phrase, set off by spaces. */
  | { type: 'words'; text: string; tileId?: string }
  /** A suggestion: the text before the caret as it stands afterwards. */
  | { type: 'complete'; before: string; tileId?: string }
  | { type: 'replace'; text: string }
  /** Deletes from the start of a word to that of another, or to the end of the message. */
  | { type: 'deleteFrom'; index: number; until?: number }
  | { type: 'move'; to: CaretMove }
  /** All that one `press` of a held key deletes is one Undo step. */
  | { type: 'backspace'; press?: number }
  | { type: 'deleteWord' | 'clear' }
  /** With a `press`, it takes back that press or nothing. */
  | { type: 'undo'; press?: number }
  | { type: 'finish' }

export function messageOf(text: string): Message {
  return { ...SETTLED, text, caret: text.length, spans: [], past: [] }
}

/** What suggestions continue. After Speak that is nothing, since they start a new message. */
export function textBeforeCaret({ text, caret, finished, softSpace }: Snapshot) {
  if (finished) return ''
  return softSpace ? readyForAWord(text.slice(0, caret)) : text.slice(0, caret)
}

export function editMessage(message: Message, edit: Edit): Message {
  const next = editWords(message, edit)
  if (edit.type === 'undo') return next
  if (edit.type === 'finish') return next.privacy ? next : withoutPrivateSteps(next)
  if (!message.privacy) return next
  const isOver =
    message.finished &&
    (edit.type === 'clear' || edit.type === 'replace' || startsAMessage(message, edit))
  if (!isOver) return { ...next, privacy: message.privacy }
  return message.privacy === 'andNext' ? { ...next, privacy: 'this' } : next
}

/**
 * A spoken message stays on show, so the user may mean that one or the one to come, and gets both.
 * The Undo steps are marked too, since they hold the same words half typed.
 */
export function markedPrivate(message: Message): Message {
  const past = message.past.map((step): Snapshot => ({ ...step, privacy: 'this' }))
  return { ...message, privacy: message.finished ? 'andNext' : 'this', past }
}

/** The message as it was each time that it has been said, while it grew. */
export function spokenFormsOf(message: Message) {
  const said = [...message.past, message]
    .filter(({ finished }) => finished)
    .map(({ text }) => text.trim())
  return [...new Set(said)].filter((text) => text && message.text.trim().startsWith(text))
}

/** Once something else has been said, Undo must not show a private message to whoever presses it. */
function withoutPrivateSteps(message: Message): Message {
  const last = message.past.findLastIndex(({ privacy }) => privacy)
  return { ...message, past: message.past.slice(last + 1) }
}

function editWords(message: Message, edit: Edit): Message {
  const { past, ...now } = message
  const press = 'press' in edit ? edit.press : undefined
  const samePress = press !== undefined && press === now.press
  if (edit.type === 'undo') {
    if (press !== undefined && !samePress) return message
    return { ...(past.at(-1) ?? now), past: past.slice(0, -1) }
  }
  if (edit.type === 'finish') return { ...resume(now), privacy: now.privacy, finished: true, past }

  const withStep = [...past.slice(1 - UNDO_STEPS), now]
  if (edit.type === 'correct') {
    const corrected = correct(now, edit)
    return corrected === now ? message : { ...corrected, past: withStep }
  }

  // A hyphen went against the last word, and the digit now shows that it was a minus sign.
  const last = past.at(-1)
  if (last && edit.type === 'type' && makesANegative(textBeforeCaret(now), edit.text)) {
    const retype = (text: string) => editWords({ ...last, past: [] }, { type: 'type', text })
    const hyphenated = retype('-')
    if (hyphenated.text === now.text && hyphenated.caret === now.caret) {
      return { ...retype(`-${edit.text}`), past: withStep }
    }
  }

  const afresh = now.finished && startsAMessage(now, edit)
  const next = apply(afresh ? messageOf('') : { ...now, finished: false }, edit)
  const undoable = next.text !== now.text || (now.finished && edit.type !== 'move')
  return {
    ...goOnCorrecting(now, next, edit),
    ...(press !== undefined && (undoable || samePress) && { press }),
    past: undoable && !samePress ? withStep : past,
  }
}

/** The message with no trace of a word. One that was spoken goes whole, as it does from Recent. */
export function withoutWord(message: Message, word: string): Message {
  const holdsIt = ({ text }: Snapshot) => mentions(text, word)
  if (holdsIt(message))
    return messageOf(message.finished ? '' : withoutMentions(message.text, word))
  // All Undo steps are dropped, since some may hold the word half typed.
  return message.past.some(holdsIt) ? { ...message, past: [] } : message
}

function apply(
  now: Snapshot,
  edit: Exclude<Edit, { type: 'undo' | 'finish' | 'correct' }>
): Snapshot {
  const before = now.text.slice(0, now.caret)
  const after = now.text.slice(now.caret)
  switch (edit.type) {
    case 'type':
      return type(now, edit.text)
    case 'words':
      return addWords(now, edit.text.trim(), edit.tileId)
    case 'compose':
      return compose(now, edit)
    case 'complete':
      return complete(now, edit.before, edit.tileId)
    case 'replace':
      return { ...SETTLED, text: edit.text, caret: edit.text.length, spans: [] }
    case 'deleteFrom':
      return writeSpaced(now, now.text.slice(0, edit.index), now.text.slice(edit.until ?? Infinity))
    case 'clear':
      return write(now, '', '')
    case 'backspace':
      return write(now, before.slice(0, caretAfter(now, 'left')), after)
    case 'deleteWord':
      return writeSpaced(now, before.slice(0, wordStart(before)), after, true)
    case 'move':
      return move(now, edit.to)
  }
}

function type(now: Snapshot, text: string) {
  const before = textBeforeCaret(now)
  const after = now.text.slice(now.caret)
  if (text === ' ' && before.endsWith(' ')) return write(now, before, after)
  const bare = before.slice(0, -1)
  if (!now.softSpace || !leansBack(bare, text)) return write(now, before + text, after)
  return (closes(bare, text) ? writeSpaced : write)(now, bare + text, after)
}

function addWords(now: Snapshot, words: string, tileId?: string) {
  const after = now.text.slice(now.caret)
  const rest = now.inWord ? wordAround(textBeforeCaret(now), after).rest : ''
  const before = textBeforeCaret(now) + rest
  const bare = before.trimEnd()
  const lead = leansBack(bare, words) ? bare : readyForAWord(before)
  return writeChosen(now, lead + words, after.slice(rest.length), lead.length, tileId)
}

function compose(now: Snapshot, { sentence, text, spans }: Composed): Snapshot {
  const lead = readyForAWord(textBeforeCaret(now).slice(0, sentence.start))
  const written = writeSpaced(now, lead + text, now.text.slice(now.caret))
  return {
    ...written,
    spans: spans.map((span) => shiftSpan(span, lead.length)).reduce(addSpan, written.spans),
    sentence: { ...sentence, start: lead.length },
  }
}

/** A suggestion takes the place of the whole word that the caret is in. */
function complete(now: Snapshot, completed: string, tileId?: string) {
  const before = textBeforeCaret(now)
  const after = now.text.slice(now.caret)
  const { letters, rest } = wordAround(before, after)
  const chosen = lowerCase(completed.slice(before.length - letters.length))
  const replaced = now.inWord || chosen.startsWith(lowerCase(letters + rest)) ? rest : ''
  const start = firstChange(before, completed)
  return writeChosen(now, completed, after.slice(replaced.length), start, tileId)
}

/** The chosen words run from `start` to the end of `head`. */
function writeChosen(now: Snapshot, head: string, tail: string, start: number, tileId?: string) {
  const written = writeSpaced(now, head, tail)
  const span = { start, end: head.trimEnd().length, ...(tileId && { tileId }) }
  return { ...written, spans: addSpan(written.spans, span) }
}

/** Only a space, a closing mark or a word's ending goes on with a message that has been said. */
function startsAMessage({ text, caret }: Snapshot, edit: Edit) {
  if (edit.type === 'compose') return edit.afresh
  if (edit.type !== 'type' && edit.type !== 'words') return edit.type === 'complete'
  const [said, next] = [text.slice(0, caret).trimEnd(), edit.text.trim()]
  return next !== '' && !closes(said, next) && !extendsWord(said, next)
}

/** A suggestion completes the word at the caret, or leaves it whole and adds the next. */
function firstChange(before: string, completed: string) {
  return completed.lastIndexOf(' ', sharedStart(before, completed.trimEnd().slice(0, -1))) + 1
}
