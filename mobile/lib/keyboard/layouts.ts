import type { Edit } from '@/lib/message/message'
import type { Language, Profile } from '@/lib/profile'

export const QWERTY_ROWS = ['qwertyuiop', "asdfghjkl'", 'zxcvbnm']
export const ABC_ROWS = ['abcdef', 'ghijkl', 'mnopqr', 'stuvwx', 'yz']
const WIDE_ABC_ROWS = ['abcdefghi', 'jklmnopqr', "stuvwxyz'"]

/**
 * Characters by how often they are typed when suggestions are taken, which favours those that start
 * words. The rare ones share a key, and those after the 26th are left off an upright phone.
 */
const BY_FREQUENCY: Record<Language, { common: string; rare: string }> = {
  en: { common: "tawocihsedrlpmnbgfu yv?k'.,!-", rare: 'jqxz' },
  es: { common: "eascoptlrnimdu hvbqgfyjéáñí?'", rare: 'kwxz' },
  fr: { common: "aeplscortnmdiuv'féq jbhgàyç?.", rare: 'kwxz' },
  de: { common: "easidwnrhgmltubkofcv zpäüjß?'", rare: 'öqxy' },
}
const FREQUENCY_GRID = { narrow: { rows: 5, columns: 6 }, wide: { rows: 4, columns: 9 } }
const BACKSPACE_RANK = 20

export const ACCENTED_LETTERS: Record<Language, string> = {
  en: 'éèêëáàâäíïóôöúüñç',
  es: 'áéíóúüñ¿¡',
  fr: 'éèêëàâæçîïôœùûüÿ',
  de: 'äöüß',
}

export const EDIT_KEYS = {
  space: { type: 'type', text: ' ' },
  backspace: { type: 'backspace' },
  deleteWord: { type: 'deleteWord' },
  left: { type: 'move', to: 'left' },
  right: { type: 'move', to: 'right' },
  wordLeft: { type: 'move', to: 'wordLeft' },
  wordRight: { type: 'move', to: 'wordRight' },
  start: { type: 'move', to: 'start' },
  end: { type: 'move', to: 'end' },
} as const satisfies Record<string, Edit>

export type EditKeyName = keyof typeof EDIT_KEYS
export type PageName = 'letters' | 'numbers' | 'accents' | 'editing'

export type KeySpec = { width: number } & (
  | { kind: 'character'; text: string }
  | { kind: 'edit'; name: EditKeyName }
  | { kind: 'shift' }
  /** Has the next word typed, where words are otherwise traced. */
  | { kind: 'spell' }
  /** The main action of the screen or dialog, such as Speak. */
  | { kind: 'finish' }
  | { kind: 'page'; page: PageName }
  /** Opens a page of just these characters. */
  | { kind: 'group'; characters: string }
)

/** `oneShot`: typing a character returns to the letters. */
export type KeyPage = { rows: KeySpec[][]; oneShot?: boolean }

export type LetterLayout = 'qwerty' | 'frequency' | 'abc' | 'largeAbc'

export type LayoutChoice = {
  layout: LetterLayout
  language: Language
  wide: boolean
  tracing?: boolean
}

/** Someone who writes with symbols gets ABC order where only letters will do. */
export function letterLayoutFor(profile: Profile): LetterLayout {
  if (profile.activeKeyboard === 'qwerty')
    return ordersByFrequency(profile) ? 'frequency' : 'qwerty'
  return profile.largeKeys ? 'largeAbc' : 'abc'
}

/** It takes QWERTY's place only, so that a familiar order stays within the communicator's reach. */
export function ordersByFrequency({ fasterTyping, accessMethod }: Profile) {
  return fasterTyping && (accessMethod === 'switch' || accessMethod === 'swipe')
}

export function keyPage(name: PageName, choice: LayoutChoice): KeyPage {
  const large = choice.layout === 'largeAbc'
  switch (name) {
    case 'letters':
      if (large) return { rows: largeLetters() }
      return { rows: choice.tracing ? letters(choice).map(withSpell) : letters(choice) }
    case 'numbers':
      return { rows: large ? largeNumbers() : numbers(choice) }
    case 'accents':
      return groupPage(ACCENTED_LETTERS[choice.language])
    case 'editing':
      return {
        rows: [
          [edit('wordLeft'), edit('left'), edit('right'), edit('wordRight')],
          [edit('start'), edit('deleteWord'), edit('backspace'), edit('end')],
          [page('letters'), edit('space', 3)],
        ],
      }
  }
}

export function groupPage(text: string): KeyPage {
  const columns = text.length > 9 ? 6 : text.length > 4 ? 3 : 2
  const rows = text.match(new RegExp(`.{1,${columns}}`, 'g')) ?? []
  return { rows: [...rows.map(characters), [page('letters'), shift()]], oneShot: true }
}

function letters({ layout, language, wide }: LayoutChoice): KeySpec[][] {
  if (layout === 'frequency') return byFrequency(language, wide)
  if (layout === 'qwerty') {
    const [top, home, bottom] = QWERTY_ROWS.map(characters)
    return [top, home, [shift(1.5), ...bottom, edit('backspace', 1.5)], spaceRow('numbers', wide)]
  }
  if (wide) {
    const [top, home, bottom] = WIDE_ABC_ROWS.map(characters)
    return [
      [...top, edit('backspace')],
      [...home, edit('deleteWord')],
      [...bottom, shift()],
      spaceRow('numbers', wide),
    ]
  }
  const rows = ABC_ROWS.map(characters)
  return [...rows.slice(0, -1), [...rows[4], edit('space', 2), edit('backspace'), page('numbers')]]
}

/** A traced word brings its own space, so that key is free. */
function withSpell(row: KeySpec[]): KeySpec[] {
  return row.map((key) =>
    key.kind === 'edit' && key.name === 'space' ? { kind: 'spell', width: key.width } : key
  )
}

/** A scan takes a step for each row down and each key along, so the keys fill the diagonals. */
function byFrequency(language: Language, wide: boolean) {
  const { common, rare } = BY_FREQUENCY[language]
  const { rows, columns } = FREQUENCY_GRID[wide ? 'wide' : 'narrow']
  const last = [group(rare), ...(wide ? [shift(), page('accents'), page('editing')] : [])]
  const keys: KeySpec[] = [
    { kind: 'finish', width: 1 },
    ...[...common].flatMap((text) => (text === ' ' ? edit('space') : characters(text))),
  ]
  keys.splice(BACKSPACE_RANK, 0, edit('backspace'))
  keys.splice(rows * columns - last.length - 1, Infinity, ...last, page('numbers'))

  const grid = Array.from({ length: rows }, (): KeySpec[] => [])
  for (let steps = 0; keys.length > 0; steps++) {
    const unfilled = grid.slice(0, steps + 1).filter((row) => row.length < columns)
    for (const row of unfilled) row.push(...keys.splice(0, 1))
  }
  return grid
}

function numbers({ layout, wide }: LayoutChoice): KeySpec[][] {
  if (layout === 'qwerty' || wide) {
    return [
      characters('1234567890'),
      characters('-/:;()&@"!'),
      [...characters('#%*+=_£$€'), edit('backspace')],
      spaceRow('letters', wide),
    ]
  }
  return [
    ...[".,?!'-", '123456', '7890:/', '@()"%+'].map(characters),
    [page('letters'), shift(), page('accents'), page('editing'), edit('space'), edit('backspace')],
  ]
}

/** On an upright phone, the space bar gives up enough for the two keys beside it to show their names. */
function spaceRow(other: PageName, wide: boolean) {
  const width = wide ? 1 : 1.3
  const named = [page('accents', width), page('editing', width)]
  return [page(other), ...named, edit('space', 6 - 2 * width), ...characters(',.?')]
}

function largeLetters(): KeySpec[][] {
  return [
    [group('abcdef'), group('ghijkl'), group('mnopqr')],
    [group('stuvwx'), group("yz'.,?"), page('numbers')],
    [edit('space', 2), edit('backspace')],
  ]
}

function largeNumbers(): KeySpec[][] {
  return [
    [group('12345'), group('67890'), group('!-:/@"')],
    [page('letters'), page('accents'), page('editing')],
  ]
}

function characters(text: string): KeySpec[] {
  return [...text].map((character) => ({ kind: 'character', text: character, width: 1 }))
}

function edit(name: EditKeyName, width = 1): KeySpec {
  return { kind: 'edit', name, width }
}

function page(name: PageName, width = 1): KeySpec {
  return { kind: 'page', page: name, width }
}

function shift(width = 1): KeySpec {
  return { kind: 'shift', width }
}

function group(text: string): KeySpec {
  return { kind: 'group', characters: text, width: 1 }
}
