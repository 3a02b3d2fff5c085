import type { i18n } from 'i18next'
import type { Language } from '@/lib/profile'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import type { Area } from '@/lib/symbols/screens'
import { boxInGrid, type Cell, type Sheet } from './sheet'

const FILLS = WORD_CLASS_COLOURS.light
const DIGITS = '1234567890'

/** Each row starts with a vowel, by which a partner offers it. Accents and marks fill the ends. */
const ALPHABET_ROWS: Record<Language, string[]> = {
  en: ['ABCD.?', 'EFGH,’', 'IJKLMN', 'OPQRST', 'UVWXYZ'],
  es: ['ABCDÁÉ?', 'EFGHÍÓÚ', 'IJKLMNÑ', 'OPQRST,', 'UVWXYZ.'],
  fr: ['ABCDÀÇ?', 'EFGHÉÈÊ', 'IJKLMN’', 'OPQRST,', 'UVWXYZ.'],
  de: ['ABCDÄß?', 'EFGHÖÜ!', 'IJKLMN-', 'OPQRST,', 'UVWXYZ.'],
}
const WORDS = [
  ['yes', FILLS.action],
  ['no', FILLS.urgent],
  ['space', FILLS.describing],
  ['mistake', FILLS.describing],
  ['finished', FILLS.describing],
  ['help', FILLS.urgent],
] as const

export function alphabetBoard(area: Area, language: Language, t: i18n['t']): Sheet {
  const rows = [...ALPHABET_ROWS[language], DIGITS]
  const letters = { ...area, width: area.width * 0.78 }
  const words = { ...area, x: area.width * 0.8, width: area.width * 0.2 }
  return {
    title: t('symbols:print.alphabet.label'),
    note: t('symbols:print.alphabet.note'),
    cells: [
      ...rows.flatMap((characters, row) =>
        [...characters].map((label, column) => ({
          ...boxInGrid(letters, { rows: rows.length, columns: characters.length }, row, column),
          label,
          textSize: 48,
          fill: column === 0 && characters !== DIGITS ? FILLS.person : undefined,
        }))
      ),
      ...WORDS.map(([word, fill], row) => ({
        ...boxInGrid(words, { rows: WORDS.length, columns: 1 }, row, 0),
        label: t(`symbols:print.words.${word}`),
        textSize: 24,
        fill,
      })),
    ],
  }
}

/** Okabe and Ito's colours, which stay apart for colour-blind eyes. */
const GROUP_COLOURS = [
  { fill: '#D55E00' },
  { fill: '#F0E442' },
  { fill: '#0072B2', ink: '#FFFFFF' },
  { fill: '#009E73' },
  { fill: '#000000', ink: '#FFFFFF' },
  { fill: '#CC79A7' },
]
const FRAME = 13

/**
 * One look picks a group, and a second picks the frame of the letter's colour. A letter's place in
 * its group is that frame's place on the board, so it also works when printed in grey. The second
 * sheet is for the back, where the partner sees left and right exchanged.
 */
export function etranBoard(area: Area, language: Language, t: i18n['t']): Sheet[] {
  // There are 36 places. In Spanish, Ñ pushes out the zero, for which O serves.
  const characters = ALPHABET_ROWS[language].join('').replace(/[^A-ZÑ]/g, '') + DIGITS
  const at = (across: number, down: number, width: number, height: number) => ({
    x: across * (area.width - width),
    y: down * (area.height - height),
    width,
    height,
  })
  const groups = GROUP_COLOURS.flatMap(({ fill }, group): Cell[] => {
    const frame = at((group % 3) / 2, Math.floor(group / 3), 200, 144)
    const inset = (by: number) => ({
      x: frame.x + by,
      y: frame.y + by,
      width: frame.width - 2 * by,
      height: frame.height - 2 * by,
    })
    return [
      { ...frame, fill },
      inset(FRAME),
      ...GROUP_COLOURS.map((colours, place) => ({
        ...boxInGrid(inset(FRAME + 6), { rows: 2, columns: 3 }, Math.floor(place / 3), place % 3),
        ...colours,
        label: characters[group * GROUP_COLOURS.length + place],
        textSize: 34,
      })),
    ]
  })
  const cells: Cell[] = [
    ...groups,
    ...WORDS.slice(0, 4).map(([word, fill], index) => ({
      ...at(index % 2, index < 2 ? 0.41 : 0.59, 150, 56),
      label: t(`symbols:print.words.${word}`),
      textSize: 22,
      fill,
    })),
    {
      ...at(0.5, 0.5, 260, 140),
      label: t('symbols:print.etran.window'),
      textSize: 12,
      cutOut: true,
    },
  ]
  return [
    { title: t('symbols:print.etran.label'), note: t('symbols:print.etran.note'), cells },
    {
      title: t('symbols:print.etran.back'),
      note: t('symbols:print.etran.backNote'),
      cells: cells.map((cell) => ({ ...cell, x: area.width - cell.x - cell.width })),
    },
  ]
}
