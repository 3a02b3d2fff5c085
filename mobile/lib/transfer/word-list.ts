import Papa from 'papaparse'
import { countCharacters, PHRASE_LIMITS } from '@/lib/favourites/phrase'
import { decodeText, readBytes } from './archive/contents'
import type { PickedFile } from './archive/files'
import { FILE_LIMITS, MEGABYTE } from './archive/limits'
import { Refusal } from './archive/refusal'

const SEPARATORS = ['\t', ';', ',', '|']
const TITLE_ROWS = 4
const HEADING =
  /^(words?|word ?list|phrases?|vocabulary|palabras?|frases?|vocabulario|mots?|vocabulaire|wort|wörter|wortliste|wortschatz)$/i
const COLUMN_HEADING = /^(text[eo]?|label|term|etiqueta|libellé|begriff|satz)$/i
/** An empty row, a comment, a code fence, or the line in which Excel names its separator. */
const NO_ENTRY = /^([\s,;|"]*$|\s*#+ |```|sep=.$)/
const TOTAL = /^(total|sum|suma|summe|gesamt)$/i
const QUOTED_ROW = /^"[^"]*"$/gm
const BULLET = /^[-*•–] /
const NUMBERING = /^\d+[.)] /
const NUMBER = /^[\d\s.,%+-]*$/
const SENTENCE = /[.!?]$|^\p{Lu}[^,;]*[,;] (\p{Ll}|I\b)[^,;]*$/u
const NOT_PLAIN_TEXT = /[\0-\x08\x0e-\x19]|^(\{\\rtf|%PDF|<(\?xml|!doctype|html))/i

/** The words and phrases of a pasted list or a spreadsheet's text, each once and in order. */
export function readWordList(text: string): string[] {
  const { wordListEntries, wordListMegabytes } = FILE_LIMITS
  if (text.length > wordListMegabytes * MEGABYTE) {
    throw new Refusal('tooLarge', { limit: wordListMegabytes })
  }
  if (NOT_PLAIN_TEXT.test(text)) throw new Refusal('notText')

  const lines = text
    .normalize('NFC')
    .replace(/[\ufeff\u200b\x1a]/g, '')
    .replace(QUOTED_ROW, (cell) => cell.replace(/[\r\n]+/g, ' '))
    .split(/\r\n|[\r\n\v\u0085\u2028\u2029]/)
    .filter((line) => !NO_ENTRY.test(line))
  const entries = [...new Set(withoutBullets(findEntries(lines).filter(Boolean)))]

  if (entries.length === 0) throw new Refusal('noWords')
  if (entries.length > wordListEntries)
    throw new Refusal('tooManyWords', { limit: wordListEntries })
  entries.forEach(checkLength)
  return entries
}

export async function readWordListFile(file: PickedFile) {
  return readWordList(decodeText(await readBytes(file, FILE_LIMITS.wordListMegabytes)))
}

function findEntries(lines: string[]) {
  const text = lines.join('\n')
  const withoutNumbers = text.replace(/\b\d+,\d/g, '')
  for (const separator of SEPARATORS) {
    if (!withoutNumbers.includes(separator)) continue
    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter: separator,
      skipEmptyLines: 'greedy',
    })
    const quotesPair = errors.length === 0
    const entries = readTable(quotesPair ? data : lines.map((line) => line.split(separator)), text)
    if (entries && !quotesPair) throw new Refusal('openQuote')
    if (entries) return entries
  }
  return withoutTitle(lines.map(tidy))
}

function withoutBullets(entries: string[]) {
  const numbered = entries.length > 1 && entries.every((entry) => NUMBERING.test(entry))
  const mark = numbered && /^1\D/.test(entries[0]) ? NUMBERING : BULLET
  return entries.map((entry) => entry.replace(mark, ''))
}

/** Null when the separator is only punctuation, as in "Yes, please". */
function readTable(cells: string[][], text: string) {
  const rows = withoutTotal(cells.map((row) => row.map(tidy)))
  const headed = readHeadedColumn(rows, HEADING) ?? readHeadedColumn(rows, COLUMN_HEADING)
  if (headed) return headed
  if (rows.length === 1 && rows[0].length > 1) {
    return hasColumns(cells[0]) || !SENTENCE.test(text.trim()) ? rows[0] : null
  }
  if (!holdsForMost(cells, hasColumns)) return null

  return withoutTitle(
    rows.map((row) => {
      const words = row.filter((cell) => !NUMBER.test(cell))
      if (words.length > 1) throw new Refusal('whichColumn', { text: words.slice(0, 3).join(', ') })
      return words[0] ?? row.find(Boolean) ?? ''
    })
  )
}

function readHeadedColumn(rows: string[][], heading: RegExp) {
  const start = rows
    .slice(0, TITLE_ROWS + 1)
    .findIndex((row) => countFilled(row) > 1 && row.some((cell) => heading.test(cell)))
  const body = rows.slice(start + 1)
  if (start < 0 || !holdsForMost(body, (row) => row.length > 1)) return null
  const column = rows[start].findIndex((cell) => heading.test(cell))
  return body.map((row) => row[column] ?? '')
}

function holdsForMost(rows: string[][], holds: (row: string[]) => boolean) {
  return rows.filter(holds).length * 2 > rows.length
}

/** People put a space after punctuation. Spreadsheets put none after a separator. */
function hasColumns(row: string[]) {
  return row.slice(1).some((cell) => !/^\s+\S/.test(cell))
}

function withoutTitle(entries: string[]) {
  const titleThenHeading = entries.length > 2 && / /.test(entries[0]) && HEADING.test(entries[1])
  if (titleThenHeading) return entries.slice(2)
  const titled = entries.length > 1 && (HEADING.test(entries[0]) || /.:$/.test(entries[0]))
  return titled ? entries.slice(1) : entries
}

/** "Total" is a word like any other, unless its row does add up a column. */
function withoutTotal(rows: string[][]) {
  const [above, last = []] = [rows.slice(0, -1), rows.at(-1)]
  const addsUp = (cell: string, column: number) =>
    Number(cell) > 0 &&
    Number(cell) === above.reduce((sum, row) => sum + (Number(row[column]) || 0), 0)
  return last.some((cell) => TOTAL.test(cell)) && last.some(addsUp) ? above : rows
}

function checkLength(entry: string) {
  if (entry.length > PHRASE_LIMITS.text && countCharacters(entry) > PHRASE_LIMITS.text) {
    throw new Refusal('textTooLong', { text: entry.slice(0, 30), limit: PHRASE_LIMITS.text })
  }
}

function countFilled(row: string[]) {
  return row.filter(Boolean).length
}

function tidy(cell: string) {
  const text = cell.trim()
  const quoted = /^".*"$/.test(text) && !text.slice(1, -1).replace(/""/g, '').includes('"')
  return (quoted ? text.slice(1, -1).replace(/""/g, '"') : text).trim().replace(/\s+/g, ' ')
}
