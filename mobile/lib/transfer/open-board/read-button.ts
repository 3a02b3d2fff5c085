import { isOnlyEmoji, withoutEmoji } from '@/lib/speech/emoji'
import { shorten, SYMBOL_LIMITS, type TileAction } from '@/lib/symbols/tile'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { isFirstPerson } from '@/lib/utils/first-person'
import { type Board, type BoardButton, isOwnExport, lookUp } from './format'
import { wordClassOf } from './word-class'

const KEYS = ['backspace', 'clear', 'speak', 'home'] as const
/** What some apps write as the action of an ordinary button. */
const NO_ACTION = /^(:?(add|append|insert|none|default)|speak|say|[:+])?$/i
const SPEAK_KEY =
  /^(speak|say it|hablar|parler|sprechen|vorlesen)\W*$|^(speak|say|read|play|decir|leer|dire|lire)( \S+)? (all|aloud|out|loud|message|sentence|text|phrase|frase|mensaje)\W*$|^(satz|text|nachricht) (sprechen|vorlesen)$|^[^\p{L}\p{N}]*$/iu

type Translate = (text: string | null | undefined) => string
type Command = { action: TileAction | null; letters?: string }
type Button = ReturnType<typeof describe>

/** Reads what each button of a board shows, says and does. */
export function createButtonReader(board: Board, translate: Translate) {
  const exact = isOwnExport(board)
  const described = new Map(board.buttons.map((button) => [button, describe(button, translate)]))
  const sentences = exact ? null : findSentences([...described.values()])

  return (source: BoardButton, opensPage: boolean) => {
    const button = described.get(source)!
    const { command } = button
    const saysAtOnce =
      command?.action === 'speak' && (sentences?.has(button) ?? button.vocalization !== '')
    const action = saysAtOnce ? 'say' : (command?.action ?? null)
    const words = exact ? (source.vocalization ?? button.label) : button.words
    const spokenText = command?.letters ?? (saysAtOnce || addsWords(button) ? words : '')
    if (spokenText.length > SYMBOL_LIMITS.spokenText) {
      const limit = SYMBOL_LIMITS.spokenText
      throw new Refusal('textTooLong', { text: spokenText.slice(0, 30), limit })
    }
    const doesNothing = !action && !opensPage && !spokenText
    return {
      unknownAction: doesNothing && command !== null,
      label: shorten(button.label || (exact ? '' : button.vocalization)),
      spokenText,
      action,
      wordClass: wordClassOf(source.background_color),
      // A key that cannot work here would only cost a scanning user time.
      hidden: source.hidden || (doesNothing && (command !== null || button.isLink)),
    }
  }
}

/** A board may carry its words in several languages. The user's own comes before the board's. */
export function translatorFor({ strings, locale }: Board, language: string): Translate {
  const own = Object.keys(strings).find((tag) => tag.toLowerCase().split(/[-_]/)[0] === language)
  const [first, second] = [own, locale].map((tag) => strings[tag ?? ''])
  return (text) => (text ? (lookUp(first, text) ?? lookUp(second, text) ?? text).trim() : '')
}

function describe(button: BoardButton, translate: Translate) {
  const [label, vocalization] = [button.label, button.vocalization].map(translate)
  const commands = [button.action ?? '', ...button.actions]
    .filter((action) => !NO_ACTION.test(action.trimStart()))
    .map(readCommand)
  return {
    label,
    vocalization,
    words: withoutEmoji(isOnlyEmoji(vocalization) ? label || vocalization : vocalization || label),
    command: commands.find(({ action }) => action) ?? commands.at(0) ?? null,
    isLink: Object.values(button.load_board ?? {}).some(Boolean),
    linkAddsWords: button.ext_coughdrop_add_vocalization,
  }
}

/** The action is null where it is another app's own. */
function readCommand(written: string): Command {
  if (written.startsWith('+')) return { action: 'spell', letters: written.slice(1) }
  const name = written.trim().toLowerCase().replace(/^:/, '')
  if (name === 'space') return { action: 'spell', letters: ' ' }
  return { action: KEYS.find((key) => key === name) ?? null }
}

/**
 * The vocalization of a link or a key is a cue, such as "Go to Food". A link adds it only if the file
 * says so, or if it starts a sentence that the label shows, such as "I want".
 */
function addsWords({ command, isLink, linkAddsWords, label, vocalization, words }: Button) {
  if (command) return false
  if (!isLink || linkAddsWords) return true
  const shown = withoutEmoji(label)
    .replace(/(…|\.\.\.)$/, '')
    .trim()
    .toLowerCase()
  return vocalization !== '' && isFirstPerson(shown) && words.toLowerCase().startsWith(shown)
}

/**
 * The buttons whose `:speak` means "say my words", as some apps use it, and not "say the message".
 * No board has several Speak keys, or one with nothing to write a message.
 */
function findSentences(buttons: Button[]) {
  const speakers = buttons.filter(
    ({ command, words }) => command?.action === 'speak' && !SPEAK_KEY.test(words)
  )
  const others = buttons.filter((button) =>
    speakers.length > 1 ? addsWords(button) || button.command?.letters : button !== speakers[0]
  )
  if (speakers.length > Math.min(2, others.length)) return new Set(speakers)
  return new Set(
    speakers.filter(
      ({ label, words }) => isFirstPerson(words) && !SPEAK_KEY.test(withoutEmoji(label))
    )
  )
}
