import Papa from 'papaparse'
import { type Job, mapPaced } from '@/lib/transfer/archive/job'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { namesColumn } from './headings'
import { hasLeadingHeading } from './inline-lists'
import { holdsForMost, type Line, startsWithCapital, tidy } from './lines'

const SEPARATORS = ['\t', ';', ',', '|', ' = ', ' - ', ' – ']
const TITLE_ROWS = 4
const MOST_COLUMNS = 50
const TOTAL = /^(total|sum|suma|summe|gesamt)$/i
const NUMBER = /^[\d\s.,:/%+-]*$/

export type Column = number | 'all'

export type Table = {
  rows: string[][]
  /** The columns that hold words, each with its first few cells. */
  columns: { index: number; sample: string[] }[]
  /** Null where only the supporter can know which column is meant. */
  likely: Column | null
  header?: string[]
}

/** A table whose header names the column of words. */
export function findHeadedTable(lines: Line[], job: Job) {
  return findTable(lines, job, (rows, isTyped) => {
    const top = rows.slice(0, TITLE_ROWS + 1).map((row) => row.slice(0, MOST_COLUMNS))
    const start = top.findIndex(
      (row) => row.filter(isWords).length > 1 && findWordColumn(row, isTyped) >= 0
    )
    if (start < 0) return null
    const [header, ...body] = rows.slice(start)
    const hasSayAs = header.some((cell) => namesColumn(cell, 'sayAs'))
    if (!hasSayAs && !holdsForMost(body, (row) => row.length > 1)) return null
    return {
      rows: body,
      header,
      columns: describeColumns(body),
      likely: findWordColumn(header, isTyped),
    }
  })
}

/** Rows and columns as a spreadsheet writes them, with no header that we know. */
export async function findBareTable(lines: Line[], job: Job) {
  if (
    lines.length === 1 ||
    holdsForMost(lines, ({ text, marked }) => marked || hasLeadingHeading(text))
  )
    return null
  return findTable(lines, job, (rows, isTyped) => {
    if (isTyped || !holdsForMost(rows, (row) => row.length > 1)) return null
    const words = rows.map((row) => row.filter(isWords))
    if (words.every((row) => row.length <= 1)) {
      const cells = rows.map((row, index) => [words[index][0] ?? row.find(Boolean) ?? ''])
      return { rows: cells, columns: [], likely: 0 }
    }
    const columns = describeColumns(rows)
    const widths = new Set(rows.flatMap((row) => (row.length > 1 ? row.length : [])))
    const allNames =
      columns.length > 2 && columns.length > rows.length && words.flat().every(startsWithCapital)
    const runsOn = allNames || (widths.size > 1 && columns.length >= rows.length)
    return { rows, columns, likely: runsOn ? 'all' : columnAmongTopics(rows, columns) }
  })
}

export function readColumn({ rows, header = [], columns }: Table, column: Column): Line[] {
  const sayAs = header.findIndex((cell) => namesColumn(cell, 'sayAs'))
  if (column === 'all') {
    return rows.flatMap((row) =>
      row.filter(isWords).map((text) => ({ text, inline: columns.length > 1 }))
    )
  }
  return rows.map((row) => ({
    text: row[column] ?? '',
    sayAs: sayAs !== column && /[\p{L}\p{N}]/u.test(row[sayAs] ?? '') ? row[sayAs] : undefined,
  }))
}

/** `isTyped` says that the separator looks like punctuation, as in "Yes, please". */
async function findTable(
  lines: Line[],
  job: Job,
  read: (rows: string[][], isTyped: boolean) => Table | null
) {
  const texts = lines.map(({ text }) => text)
  const withoutNumbers = texts
    .map((text) => text.trim())
    .join('\n')
    .replace(/\b\d+,\d/g, '')
  for (const delimiter of SEPARATORS.filter((each) => withoutNumbers.includes(each))) {
    const { data, errors } = Papa.parse<string[]>(texts.join('\n'), {
      delimiter,
      skipEmptyLines: 'greedy',
    })
    const cells = errors.length === 0 ? data : texts.map((text) => text.split(delimiter))
    const separated = cells.filter((row) => row.length > 1)
    const isTyped = /[,;]/.test(delimiter) && holdsForMost(separated, hasSpacedWords)
    const rows = await mapPaced(cells, job, (row) => row.map(tidy))
    const table = read(withoutTotal(rows), isTyped)
    if (table && errors.length > 0) throw new Refusal('openQuote')
    if (table) return table
  }
  return null
}

function findWordColumn(row: string[], isTyped: boolean) {
  const hasSayAs = row.some((cell) => namesColumn(cell, 'sayAs'))
  const candidates = [
    row.findIndex((cell) => namesColumn(cell, 'words')),
    row.findIndex((cell) => namesColumn(cell, 'others') && (!isTyped || startsWithCapital(cell))),
    row.findIndex((cell) => hasSayAs && /\p{L}{3}/u.test(cell) && !namesColumn(cell, 'sayAs')),
  ]
  return candidates.find((index) => index >= 0) ?? -1
}

/** Topics recur and words do not. A first row whose topic never recurs may be a header. */
function columnAmongTopics(rows: string[][], columns: Table['columns']) {
  const cellsOf = (index: number) => rows.map((row) => row[index] ?? '')
  const [only, ...others] = columns.filter(({ index }) => {
    const cells = cellsOf(index)
    return !cells[0] || !cells.includes(cells[0], 1) || new Set(cells).size * 2 > cells.length
  })
  const holdsWords =
    only && others.length === 0 && new Set(cellsOf(only.index)).size === rows.length
  return holdsWords ? only.index : null
}

/** People put a space after punctuation. Spreadsheets put none after a separator. */
function hasSpacedWords(row: string[]) {
  const words = row.slice(1).filter(isWords)
  return isWords(row[0]) && words.length > 0 && words.every((cell) => /^\s/.test(cell))
}

function describeColumns(rows: string[][]) {
  const samples: string[][] = []
  for (const row of rows) {
    row.slice(0, MOST_COLUMNS).forEach((cell, index) => {
      if (isWords(cell) && (samples[index] ??= []).length < 3) samples[index].push(cell)
    })
  }
  return samples.flatMap((sample, index) => ({ index, sample }))
}

/** "Total" is a word like any other, unless its row does add up a column. */
function withoutTotal(rows: string[][]) {
  const [above, last = []] = [rows.slice(0, -1), rows.at(-1)]
  const addsUp = (cell: string, column: number) =>
    Number(cell) > 0 &&
    Number(cell) === above.reduce((sum, row) => sum + (Number(row[column]) || 0), 0)
  return last.some((cell) => TOTAL.test(cell)) && last.slice(0, MOST_COLUMNS).some(addsUp)
    ? above
    : rows
}

function isWords(cell: string) {
  return !NUMBER.test(cell)
}
