import { decodeText, isPlainText, readBytes } from '@/lib/transfer/archive/contents'
import type { PickedFile } from '@/lib/transfer/archive/files'
import { type Job, mapPaced, stepOf } from '@/lib/transfer/archive/job'
import { FILE_LIMITS, MEGABYTE } from '@/lib/transfer/archive/limits'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { guessingNames, hasNeedlessCapitals, type Speller, withUsualCase } from './capitals'
import { checkLengths, likelyUse, type ListEntry, withoutRepeats } from './entries'
import { markHeadings, namesColumn } from './headings'
import { splitInlineLists } from './inline-lists'
import { type Line, splitLines } from './lines'
import { withoutMarks } from './marks'
import { type Column, findBareTable, findHeadedTable, readColumn, type Table } from './table'

/** Room for headings and repeats, which the limit on entries does not count. */
const MOST_LINES = 3 * FILE_LIMITS.wordListEntries
const MOST_CELLS = 15 * FILE_LIMITS.wordListEntries

/** What a list can leave open. */
export type ListChoices = { column?: Column; splitLines?: boolean; smallLetters?: boolean }

export type WordList = {
  /** Each once and in order. There are none until a column is chosen, where one has to be. */
  entries: ListEntry[]
  /** How the list was read. A choice that it does not raise is undefined. */
  choices: ListChoices
  columns: Table['columns']
}

/** Reads a pasted list or a spreadsheet's text. What `wanted` leaves open goes the likelier way. */
export async function readWordList(
  text: string,
  job: Job,
  wanted: ListChoices = {},
  spell?: Speller
): Promise<WordList> {
  const { wordListEntries, wordListMegabytes } = FILE_LIMITS
  if (text.length > wordListMegabytes * MEGABYTE) {
    throw new Refusal('tooLarge', { limit: wordListMegabytes })
  }
  if (!isPlainText(text)) throw new Refusal('notText')
  atMost(MOST_CELLS, text.split(/[,;|\t\r\n]+/, MOST_CELLS + 1))

  // How often a step goes through the lines depends on the list, so progress stands still in it.
  const heldAt = (done: number) => stepOf(job, done, done)
  const written = atMost(MOST_LINES, await splitLines(text, stepOf(job, 0, 0.2)))
  const {
    lines,
    columns = [],
    title = '',
    ...layout
  } = await readLayout(written, heldAt(0.3), wanted)
  if (lines.length === 0 && columns.length < 2) throw new Refusal('noWords')
  lines.forEach(checkLengths)

  const needless = await hasNeedlessCapitals(
    lines.filter(({ heading }) => !heading),
    heldAt(0.5),
    spell
  )
  const smallLetters = needless === undefined ? undefined : (wanted.smallLetters ?? needless)
  const toEntry = smallLetters ? inSmallLetters(lines, title, spell) : entryOf
  const entries = await mapPaced(lines, stepOf(job, 0.6, 1), toEntry)
  return {
    entries: atMost(wordListEntries, withoutRepeats(entries)),
    choices: { ...layout, smallLetters },
    columns,
  }
}

export async function readListFile(file: PickedFile) {
  return decodeText(await readBytes(file, FILE_LIMITS.wordListMegabytes))
}

type Layout = ListChoices & { lines: Line[]; columns?: Table['columns']; title?: string }

async function readLayout(written: Line[], job: Job, wanted: ListChoices): Promise<Layout> {
  // Under a header, a bullet or a number fills a column, and taking it off would shift the others.
  const headed = await findHeadedTable(written, job)
  const plain = headed ? written : await withoutMarks(written, job)
  const table = headed ?? (await findBareTable(plain, job))
  const { columns, header } = table ?? {}
  const column = wanted.column ?? table?.likely
  if (column === null) return { lines: [], columns }

  const cells =
    table && column !== undefined ? await withoutMarks(readColumn(table, column), job) : plain
  const { lines: pieces, isSplit } = await splitInlineLists(
    atMost(MOST_LINES, cells),
    job,
    wanted.splitLines
  )
  const lines = await withoutMarks(atMost(MOST_LINES, pieces), job)
  return {
    lines: header ? lines : await markHeadings(lines, job),
    title: typeof column === 'number' ? header?.[column] : undefined,
    splitLines: isSplit,
    column,
    columns,
  }
}

function entryOf(line: Line): ListEntry {
  return { text: line.text, sayAs: line.sayAs, use: likelyUse(line) }
}

/** The function that this returns must be given the lines in order, since it follows the headings. */
function inSmallLetters(lines: Line[], title: string, dictionary?: Speller) {
  const spell = dictionary && guessingNames(lines, dictionary)
  let listsPeople = namesColumn(title, 'people')
  return (line: Line) => {
    if (line.heading) listsPeople = namesColumn(line.text, 'people')
    const entry = entryOf(line.heading ? line : withUsualCase(line, listsPeople, spell))
    if (entry.use !== 'phrase') return entry
    return { ...entry, text: entry.text.replace(/\p{L}/u, (first) => first.toUpperCase()) }
  }
}

function atMost<Item>(most: number, items: Item[]) {
  if (items.length > most) throw new Refusal('tooManyWords', { limit: FILE_LIMITS.wordListEntries })
  return items
}
