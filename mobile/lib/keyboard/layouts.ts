import type { Edit } from '@/lib/message/message'
import type { Language, Profile } from '@/lib/profile'

export const QWERTY_ROWS = ['qwertyuiop', "asdfghjkl'", 'zxcvbnm']
export const ABC_ROWS = ['abcdef', 'ghijkl', 'mnopqr', 'stuvwx', 'yz']
const WIDE_ABC_ROWS = ['abcdefghi', 'jklmnopqr', "stuvwxyz'"]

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
  | { kind: 'page'; page: PageName }
  /** Opens a page of just these characters. */
  | { kind: 'group'; characters: string }
)

/** `oneShot`: typing a character returns to the letters. */
export type KeyPage = { rows: KeySpec[][]; oneShot?: boolean }

export type LetterLayout = 'qwerty' | 'abc' | 'largeAbc'

export type LayoutChoice = { layout: LetterLayout; language: Language; wide: boolean }

/** Someone who writes with symbols gets ABC order where only letters will do. */
export function letterLayoutFor({ activeKeyboard, largeKeys }: Profile): LetterLayout {
  if (activeKeyboard === 'qwerty') return 'qwerty'
  return largeKeys ? 'largeAbc' : 'abc'
}

export function keyPage(name: PageName, choice: LayoutChoice): KeyPage {
  const large = choice.layout === 'largeAbc'
  switch (name) {
    case 'letters':
      return { rows: large ? largeLetters() : letters(choice) }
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

function letters({ layout, wide }: LayoutChoice): KeySpec[][] {
  if (layout === 'qwerty') {
    const [top, home, bottom] = QWERTY_ROWS.map(characters)
    return [top, home, [shift(1.5), ...bottom, edit('backspace', 1.5)], spaceRow('numbers')]
  }
  if (wide) {
    const [top, home, bottom] = WIDE_ABC_ROWS.map(characters)
    return [
      [...top, edit('backspace')],
      [...home, edit('deleteWord')],
      [...bottom, shift()],
      spaceRow('numbers'),
    ]
  }
  const rows = ABC_ROWS.map(characters)
  return [...rows.slice(0, -1), [...rows[4], edit('space', 2), edit('backspace'), page('numbers')]]
}

function numbers({ layout, wide }: LayoutChoice): KeySpec[][] {
  if (layout === 'qwerty' || wide) {
    return [
      characters('1234567890'),
      characters('-/:;()&@"!'),
      [...characters('#%*+=_£$€'), edit('backspace')],
      spaceRow('letters'),
    ]
  }
  return [
    ...[".,?!'-", '123456', '7890:/', '@()"%+'].map(characters),
    [page('letters'), shift(), page('accents'), page('editing'), edit('space'), edit('backspace')],
  ]
}

function spaceRow(other: PageName) {
  return [page(other), page('accents'), page('editing'), edit('space', 4), ...characters(',.?')]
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

function page(name: PageName): KeySpec {
  return { kind: 'page', page: name, width: 1 }
}

function shift(width = 1): KeySpec {
  return { kind: 'shift', width }
}

function group(text: string): KeySpec {
  return { kind: 'group', characters: text, width: 1 }
}
