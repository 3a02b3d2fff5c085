import { colord } from 'colord'
import { shorten, SYMBOL_LIMITS, TILE_ACTIONS, type WordClass } from '@/lib/symbols/tile'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { type Board, type BoardButton, lookUp } from './format'

/** What a button shows, says and does. One whose action is another app's own comes in hidden. */
export function readButton(button: BoardButton, translate: Translate, opensPage: boolean) {
  const vocalization = translate(button.vocalization)
  const label = translate(button.label) || vocalization
  const commands = [button.action ?? '', ...button.actions].filter((each) => /^[:+]./.test(each))
  const command = commands.map(readCommand).find(Boolean)
  const silent = commands.length > 0 || (opensPage && !button.ext_coughdrop_add_vocalization)
  const spokenText = command?.letters ?? (vocalization || (silent ? '' : label))
  if (spokenText.length > SYMBOL_LIMITS.spokenText) {
    throw new Refusal('textTooLong', {
      text: spokenText.slice(0, 30),
      limit: SYMBOL_LIMITS.spokenText,
    })
  }
  const unknownAction = commands.length > 0 && !command && !opensPage && !spokenText
  return {
    unknownAction,
    label: shorten(label),
    spokenText,
    action: command?.action ?? null,
    wordClass: wordClassOf(button.background_color),
    hidden: button.hidden || unknownAction,
  }
}

type Translate = (text: string | null | undefined) => string

/** A board may carry its words in several languages. The user's own comes before the board's. */
export function translatorFor({ strings, locale }: Board, language: string): Translate {
  const own = Object.keys(strings).find((tag) => tag.toLowerCase().split(/[-_]/)[0] === language)
  const [first, second] = [own, locale].map((tag) => strings[tag ?? ''])
  return (text) => (text ? (lookUp(first, text) ?? lookUp(second, text) ?? text).trim() : '')
}

function readCommand(command: string) {
  if (command.startsWith('+')) return { action: 'spell' as const, letters: command.slice(1) }
  if (command === ':space') return { action: 'spell' as const, letters: ' ' }
  const action = TILE_ACTIONS.find((known) => known !== 'spell' && command === `:${known}`)
  return action && { action, letters: undefined }
}

/** Where each colour of the Fitzgerald key ends on the colour wheel. */
const HUES: [upTo: number, WordClass][] = [
  [12, 'urgent'],
  [42, 'thing'],
  [70, 'person'],
  [170, 'action'],
  [250, 'describing'],
  [295, 'question'],
  [352, 'social'],
]
const LEAST_TINT = 5

/** The format has no word class, but most boards are coloured by the same key as ours. */
function wordClassOf(colour: string | null | undefined): WordClass {
  const { h, s, a } = colord(colour?.trim() ?? '').toHsv()
  if (s * a < LEAST_TINT) return 'little'
  return HUES.find(([upTo]) => h < upTo)?.[1] ?? 'urgent'
}
