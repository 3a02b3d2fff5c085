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
const NUMBERED_RUN = /^\s*1[.)] .+ 2[.)] /

export function splitLines(text: string): Line[] {
  const rows = text
    .normalize('NFC')
    .replace(/[\ufeff\u200b\u00ad\u2060\x1a]/g, '')
    .replace(QUOTED_ROW, (cell) => cell.replace(/[\r\n]+/g, ' '))
    .split(/\r\r?\n|[\r\n\v\f\u0085\u2028\u2029]/)
    .flatMap((row) => (NUMBERED_RUN.test(row) ? row.split(/[,;]? (?=\d+[.)] )/) : row))
  return rows.flatMap((row, index) =>
    NO_ENTRY.test(row) ? [] : { text: row, afterGap: index > 0 && NO_ENTRY.test(rows[index - 1]) }
  )
}

export function tidy(cell: string) {
  const text = cell.trim()
  const quoted = /^".*"$/.test(text) && !text.slice(1, -1).replace(/""/g, '').includes('"')
  return (quoted ? text.slice(1, -1).replace(/""/g, '"') : text).trim().replace(/\s+/g, ' ')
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
