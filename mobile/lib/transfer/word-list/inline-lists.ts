import Papa from 'papaparse'
import { countWords, type Line, startsWithCapital, tidy } from './lines'
import { endsPolitely, isTalk } from './talk'

/** In order of strength: a line is split at the first kind that it has. "1,5" is one number. */
const SEPARATORS = [/\t/, /\|/, / [•·] /, /[;；]/, /[，、،]|,(?!\d)|(?<!\d),/]
const ONLY_NUMBERS = /^\d+(,\d{1,2}){2,}$/
const LEADING_HEADING = /^\s*([*_]*\p{L}[^:：,;.!?]{0,40}[:：][*_]*)(?!\/\/|\d)(.*\S)/u
const AND = 'and|&|y|et|und'
const LAST_AFTER_AND = new RegExp(`^(?:${AND}) (?=\\S+$)`)
const TWO_NAMES = new RegExp(`^(\\S+) (?:${AND}) (\\S+)$`)

type Verdict = 'list' | 'sentence' | 'unsure'

/**
 * Splits the lines that hold several entries, such as "Food: pasta, hummus". With `wanted` false it
 * splits none, and with true it splits them all if none looks like a list.
 */
export function splitInlineLists(lines: Line[], wanted?: boolean) {
  const rows = lines.map((line) => {
    const [, heading, rest = line.text] = LEADING_HEADING.exec(line.text) ?? []
    const headed = heading !== undefined && !isTalk(heading)
    const text = headed ? rest : line.text
    const parts = partsOf(text)
    const verdict = parts.length > 1 ? judge(text, parts, lines.length === 1) : null
    return { line, heading: headed ? tidy(heading) : null, text: tidy(text), parts, verdict }
  })
  const hasLists = rows.some(({ verdict }) => verdict === 'list')
  const hasSections = rows.filter(({ heading }) => heading).length > 1
  const isList = ({ verdict, heading }: (typeof rows)[number]) =>
    verdict === 'list' || (verdict === 'unsure' && (hasLists || heading !== null))
  const looksSplit = rows.some(isList)

  const split = rows.flatMap((row): Line[] => {
    const { line, heading, text, parts } = row
    const splits = parts.length === 1 || (wanted !== false && (looksSplit ? isList(row) : wanted))
    const inline = splits && parts.length > 1
    const headed = heading && (isList(row) || inline || hasSections || countWords(text) === 1)
    if (heading && !headed) return [{ ...line, text: tidy(line.text) }]
    const entries = (inline ? withoutLastWords(parts) : splits ? parts : [text]).map((part) => ({
      text: part,
      inline,
    }))
    return [...(headed ? [{ text: heading, heading: true }] : []), ...entries].map(
      (entry, index) => ({
        ...entry,
        marked: line.marked,
        afterGap: line.afterGap && index === 0,
      })
    )
  })
  const canSplit = rows.some(({ verdict }) => verdict)
  return { lines: split, isSplit: canSplit ? (wanted ?? looksSplit) : undefined }
}

export function hasLeadingHeading(text: string) {
  return LEADING_HEADING.test(text)
}

function partsOf(line: string) {
  const text = line.trim()
  if (ONLY_NUMBERS.test(text)) return text.split(',')
  const unquoted = text.replace(/"[^"]*"/g, '')
  const separator = SEPARATORS.find((each) => each.test(unquoted))
  if (!separator) return [tidy(text)]
  const quoted =
    unquoted === text
      ? null
      : Papa.parse<string[]>(text, { delimiter: separator.exec(unquoted)![0] })
  return (quoted?.errors.length === 0 ? quoted.data[0] : text.split(separator))
    .map(tidy)
    .filter(Boolean)
}

function judge(text: string, parts: string[], isOnlyLine: boolean): Verdict {
  // People put a space after punctuation, and no sentence ends in a comma.
  if (!/[,;]\s/.test(text) || /[\t|•·]|[!?],|[,;]$/.test(text.trim())) return 'list'
  if (new Set(parts.map((part) => part.toLowerCase())).size === 1) return 'sentence'

  const last = parts[parts.length - 1]
  const clauses = parts.filter((part) => isTalk(part) || countWords(part) > 3).length
  const sameCase = new Set(parts.map(startsWithCapital)).size === 1
  const oneWordEach = parts.every((part) => countWords(part) === 1)
  if (/[!?]$/.test(last) || (last.endsWith('.') && clauses > 0)) return 'sentence'
  if (parts.length > 2) {
    return isOnlyLine ||
      clauses * 3 < parts.length ||
      (oneWordEach && (sameCase || parts.length > 3))
      ? 'list'
      : 'sentence'
  }
  if (endsPolitely(last)) return 'sentence'
  if (isOnlyLine && !startsWithCapital(parts[0])) return 'list'
  if (clauses > 0) return clauses === 2 && oneWordEach && sameCase ? 'list' : 'sentence'
  if (sameCase && (oneWordEach || startsWithCapital(last))) return 'list'
  return oneWordEach || !startsWithCapital(parts[0]) ? 'unsure' : 'sentence'
}

/** A list that is written as prose ends with "and Carla." */
function withoutLastWords(parts: string[]) {
  const others = parts.slice(0, -1)
  if (others.some((part) => /[.!?]$/.test(part))) return parts
  const last = parts[others.length].replace(/\.$/, '').replace(LAST_AFTER_AND, '')
  const names = TWO_NAMES.exec(last)?.slice(1)
  return [...others, ...(names?.every(startsWithCapital) ? names : [last])]
}
