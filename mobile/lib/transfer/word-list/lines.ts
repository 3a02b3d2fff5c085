import { type Job, mapPaced } from '@/lib/transfer/archive/job'

/** A line of a list, a cell of a table, or one of the entries that a line was split into. */
export type Line = {
  text: string
  sayAs?: string
  /** An empty line stood above it. */
  afterGap?: boolean
  /** It had a bullet, a box or a number. */
  marked?: boolean
  heading?: boolean
  /** It shared its line with other entries. */
  inline?: boolean
}

/** An empty row, a rule, a comment, a code fence, or the line in which Excel names its separator. */
const NO_ENTRY = /^([\s,;|"]*$|[\s|:=_*+~—-]{3,}$|\s*#+ |```|"?sep=."?$)/
const QUOTED_ROW = /^"[^"]*"$/gm
const WEB_MARKUP = /<\/?(b|i|u|em|strong|span|p|li|ul|ol)>|&nbsp;/gi
const IN_QUOTES = /^[“„«‘']([^“”„«»‘]+)[”“»’']$/
const UNDERLINE = /^(-{3,}|={3,})$/
/** Several lines' worth on one line: how such a line starts, and where it is cut. */
const RUNS = [
  { start: /^\s*1[.)] .+ 2[.)] /, cut: /[,;]? (?=\d+[.)] )/ },
  { start: /^[\p{L} ]{1,30}: [^.;]+, /u, cut: /[.;] (?=[\p{L} ]{1,30}: )/u },
]

export async function splitLines(text: string, job: Job): Promise<Line[]> {
  const rows = text
    .normalize('NFC')
    .replace(/[\ufeff\u200b\u00ad\u2060\x1a]/g, '')
    .replace(WEB_MARKUP, (markup) => (markup.startsWith('&') ? ' ' : ''))
    .replace(QUOTED_ROW, (cell) => cell.replace(/[\r\n]+/g, ' '))
    .split(/\r\r?\n|[\r\n\v\f\u0085\u2028\u2029]/)
  const lines = await mapPaced(rows, job, (row, index) => {
    if (NO_ENTRY.test(row)) return []
    const [above, below = ''] = [rows[index - 1], rows[index + 1]]
    const afterGap = index > 0 && NO_ENTRY.test(above) && !UNDERLINE.test(above)
    // A rule may also divide two groups, and then the line above it is an entry.
    const heading =
      UNDERLINE.test(below) && (index === 0 || afterGap || below.length === row.length)
    const run = RUNS.find(({ start }) => start.test(row))
    return (run ? row.split(run.cut) : [row]).map((piece) => ({ text: piece, afterGap, heading }))
  })
  return lines.flat()
}

export function tidy(cell: string) {
  const text = cell.trim()
  const quoted = /^".*"$/.test(text) && !text.slice(1, -1).replace(/""/g, '').includes('"')
  const bare = quoted ? text.slice(1, -1).replace(/""/g, '"') : text.replace(IN_QUOTES, '$1')
  return bare.trim().replace(/\s+/g, ' ')
}

export function holdsForMost<Item>(items: Item[], holds: (item: Item, index: number) => unknown) {
  return items.filter(holds).length * 2 > items.length
}

export function countWords(text: string) {
  return text.split(' ').length
}

export function startsWithCapital(text: string) {
  return /^[¿¡]?\p{Lu}/u.test(text)
}
