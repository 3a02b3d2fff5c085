import { formsFor, kindOf, realise, type Speaker } from '@/lib/grammar'
import { type Piece, textOf, wordsOf } from '@/lib/grammar/pieces'
import type { Form, Word } from '@/lib/grammar/word'
import { type Edit, type Message, textBeforeCaret } from '@/lib/message/message'
import { readyForAWord } from '@/lib/message/spacing'
import type { Span } from '@/lib/message/spans'
import { capitalise, lowerCase } from '@/lib/prediction/text'
import type { Profile } from '@/lib/profile'
import type { Tile } from './tile'
import { takesForms, wordOfTile, wordsOfTyped } from './tile-words'
import type { Vocabulary } from './vocabulary'

/** No rule looks further back than this, so a long message costs no more than a short one. */
const MOST = { tiles: 16, typedWords: 8, typedLetters: 120 }

export type Composer = ReturnType<typeof createComposer>

/** `form` is undefined for the word as grammar alone would have it. */
export type FormChoice = { form?: Form; text: string; tileId?: string; edit: Edit }

/** The sentence that the next tile joins. `lead` is the words before its first tile. */
type Open = { start: number; lead: string; words: Word[] }

/** What each tile would do to one state of the message. Nothing is worked out until it is asked. */
export function createComposer(
  message: Message,
  vocabulary: Vocabulary,
  speaker: Speaker & Pick<Profile, 'grammar'>
) {
  const before = textBeforeCaret({ ...message, finished: false })
  const leads = new Map<string, { context: Word[]; isFree: boolean }>()
  const additions = new WeakMap<Tile, { edit: Edit; says: string }>()
  let opened: Open | undefined

  /** Typed words may change, as "a" does to "an", only if grammar would have written them so. */
  function readLead(lead: string) {
    if (!leads.has(lead)) {
      const typed = lead.split(' ').filter(Boolean)
      const context = typed.flatMap((text) => wordsOfTyped(text, vocabulary, speaker))
      const isFree = lowerCase(textOf(realise(context, speaker))) === lowerCase(lead.trim())
      leads.set(lead, { context, isFree })
    }
    return leads.get(lead)!
  }

  function write({ start, lead, words }: Open, afresh = false) {
    const { context, isFree } = readLead(lead)
    const all = realise([...context, ...words], speaker)
    const head = isFree ? '' : readyForAWord(lead)
    const written = wordsOf(isFree ? all : withoutLead(all, context, words)).map((word) => ({
      text: word.text,
      says: word.says.map((at) => at - context.length).filter((at) => at >= 0),
    }))
    const text = keepCapitals(head + written.map((word) => word.text).join(' '), lead)
    const spans = spansOf(written, words, head.length)
    return {
      edit: { type: 'compose', sentence: { start, lead, words }, text, spans, afresh } as const,
      saidBy: (at: number) =>
        written.flatMap((word) => (word.says.includes(at) ? word.text : [])).join(' '),
    }
  }

  function open(): Open {
    const { sentence } = message
    // The language or a setting may have changed since it was written.
    opened ??=
      sentence?.words.length && write(sentence).edit.text === before.slice(sentence.start).trimEnd()
        ? sentence
        : fromText(before)
    return opened
  }

  function add(tile: Tile): { edit: Edit; says: string } {
    const says = tile.spokenText
    if (!speaker.grammar || !takesForms(tile) || (message.inWord && !message.finished))
      return { edit: { type: 'words', text: says, tileId: tile.id }, says }
    const isFull = !message.finished && open().words.length >= MOST.tiles
    const { words, ...place } = message.finished ? fromText('') : isFull ? fromText(before) : open()
    const { edit, saidBy } = write(
      { ...place, words: [...words, wordOfTile(tile)] },
      message.finished
    )
    return { edit, says: saidBy(words.length) || says }
  }

  function addition(tile: Tile) {
    if (!additions.has(tile)) additions.set(tile, add(tile))
    return additions.get(tile)!
  }

  /** With no tile to change, the last typed or suggested word stands in for one. */
  function withLastWord({ start, lead, words }: Open): Open {
    const cut = lead.trimEnd().lastIndexOf(' ') + 1
    if (words.length > 0 || lead.trim() === '') return { start, lead, words }
    const taken = wordsOfTyped(lead.slice(cut).trim(), vocabulary, speaker)
    const span = message.spans.find((one) => one.start === start + cut)
    const pictured = taken.map((word) => ({ ...word, tileId: span?.tileId ?? word.tileId }))
    return { start, lead: lead.slice(0, cut), words: pictured }
  }

  return {
    /** The edit that adds a tile, and the words that it then says. */
    add: addition,
    /** A tile that says more than its label, as "jus" says "du jus", keeps the label while it fits. */
    labelOf(tile: Tile) {
      const { label, spokenText } = tile
      const { says } = addition(tile)
      const stillFits =
        label !== spokenText && ` ${says} `.replaceAll("'", ' ').includes(` ${label} `)
      return says === spokenText || label === '' || stillFits ? label : says
    },
    /** Takes back the last selection, wherever its words went. */
    removeLast(): Edit | undefined {
      if (!message.sentence) return undefined
      const { words, ...place } = open()
      return words.length > 0 ? write({ ...place, words: words.slice(0, -1) }).edit : undefined
    },
    /** The forms of the last word, and then the tenses of the verb before it. */
    forms(): FormChoice[] {
      if (message.inWord) return []
      const { words, ...place } = withLastWord(open())
      const last = words.length - 1
      if (last < 0) return []
      const verb = words.map((word) => kindOf(word, speaker)).lastIndexOf('verb')
      const tenses =
        verb >= 0 && verb < last ? (['past', 'future', undefined, 'present'] as const) : []
      const seen = new Set([before.slice(place.start).trimEnd()])
      return [
        ...[undefined, ...formsFor(words[last], speaker)].map((form) => ({ at: last, form })),
        ...tenses.map((form) => ({ at: verb, form })),
      ].flatMap(({ at, form }) => {
        const changed = words.map((word, index) => (index === at ? { ...word, form } : word))
        const { edit, saidBy } = write({ ...place, words: changed })
        if (seen.has(edit.text) || !saidBy(at)) return []
        seen.add(edit.text)
        return { form, text: saidBy(at), tileId: words[at].tileId, edit }
      })
    },
  }
}

function fromText(before: string): Open {
  const recent = before.slice(-MOST.typedLetters)
  const clause = recent.split(/[^\p{L}\p{M}\p{N}'’ -]/u).pop()!
  const isCut = clause === recent && recent !== before
  const words = clause.split(' ').slice(Number(isCut))
  const lead = words
    .slice(-MOST.typedWords - 1)
    .join(' ')
    .trimStart()
  return { start: before.length - lead.length, lead, words: [] }
}

/** Where the lead must stay as it is, a tile that would have gone inside it says its own words. */
function withoutLead(pieces: Piece[], context: Word[], words: Word[]): Piece[] {
  const end = pieces.map(({ at }) => at < context.length).lastIndexOf(true) + 1
  const [inside, after] = [pieces.slice(0, end), pieces.slice(end)]
  const intrudes = inside.some((piece) => Math.max(piece.at, piece.with ?? 0) >= context.length)
  return intrudes ? words.map(({ text }, at) => ({ text, at: context.length + at })) : after
}

function keepCapitals(text: string, lead: string) {
  const typed = lead.trimEnd()
  if (lowerCase(text.slice(0, typed.length)) === lowerCase(typed))
    return typed + text.slice(typed.length)
  return /^\p{Lu}\p{Ll}/u.test(typed) ? capitalise(text) : text
}

/** A span for each run of words that the same selections say. */
function spansOf(written: { text: string; says: number[] }[], words: Word[], from: number) {
  const runs: { start: number; end: number; says: number[] }[] = []
  let start = from
  for (const { text, says } of written) {
    const [run, end] = [runs.at(-1), start + text.length]
    const goesOn = run?.end === start - 1 && says.some((at) => run.says.includes(at))
    if (goesOn) Object.assign(run, { end, says: [...run.says, ...says] })
    else if (says.length > 0) runs.push({ start, end, says })
    start = end + 1
  }
  return runs.map(({ says, ...span }): Span => {
    const [tileId, joinedTileId] = [...new Set(says)].map((at) => words[at].tileId)
    return { ...span, tileId, ...(joinedTileId && { joinedTileId }) }
  })
}
