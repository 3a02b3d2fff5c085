import Papa from 'papaparse'
import { type Job, mapPaced } from '@/lib/transfer/archive/job'
import { countWords, type Line, startsWithCapital, tidy } from './lines'
import { endsPolitely, isTalk } from './talk'

/** In order of strength: a line is split at the first kind that it has. "1,5" is one number. */
const SEPARATORS = [/\t/, /\|/, / [•·/] /, /[;；]/, /[，、،]|,(?!\d)|(?<!\d),/]
const ONLY_NUMBERS = /^\d+(,\d{1,2}){2,}$/
/** It ends in a colon, or else in a dash or a tab with a list after it. */
const LEADING_HEADING =
  /^\s*([*_]*\p{L}[^:：,;.!?\t]{0,40}(?:[:：][*_]*(?!\/\/|\d)|(?: [-–] |\t)(?=[^,\t]{1,25}, )))(.*\S)/u
const OPEN_BRACKET = /\([^)]*$/
const AND = 'and|&|y|et|und'
const LAST_AFTER_AND = new RegExp(`^(?:${AND}) (?=\\S+$)`)
const LAST_TWO = new RegExp(`^(\\S+) (?:${AND}) (\\S+)$`)

type Verdict = 'list' | 'sentence' | 'unsure'
type Row = { line: Line; heading: string; rest: string; parts: string[]; verdict: Verdict | null }

/**
 * Splits the lines that hold several entries, such as "Food: pasta, hummus". With `wanted` false it
 * splits none, and with true it splits them all if none looks like a list.
 */
export async function splitInlineLists(lines: Line[], job: Job, wanted?: boolean) {
  const rows = await mapPaced(lines, job, (line) => examine(line, lines.length === 1))
  const hasLists = rows.some(({ verdict }) => verdict === 'list')
  const hasSections = rows.filter(({ heading }) => heading).length > 1
  const isList = ({ verdict, heading }: Row) =>
    verdict === 'list' || (verdict === 'unsure' && (hasLists || heading !== ''))
  const looksSplit = rows.some(isList)
  const splits = (row: Row) =>
    looksSplit ? wanted !== false && isList(row) : wanted && row.verdict !== null

  function piecesOf(row: Row): Line[] {
    const { line, heading, rest, parts } = row
    const above = heading ? [{ text: heading, heading: true }] : []
    if (splits(row)) {
      return [...above, ...withoutLastWords(parts).map((text) => ({ text, inline: true }))]
    }
    if (!heading) return [{ text: parts.length === 1 ? parts[0] : rest }]
    const headsSection = /[:：]/.test(heading) && (hasSections || countWords(rest) === 1)
    return headsSection ? [...above, { text: rest }] : [{ text: tidy(line.text) }]
  }

  const pieces = await mapPaced(rows, job, (row) =>
    piecesOf(row).map((piece, index) => ({
      ...row.line,
      ...piece,
      afterGap: row.line.afterGap && index === 0,
    }))
  )
  return {
    lines: pieces.flat(),
    isSplit: rows.some(({ verdict }) => verdict) ? (wanted ?? looksSplit) : undefined,
  }
}

export function hasLeadingHeading(text: string) {
  return LEADING_HEADING.test(text)
}

function examine(line: Line, isOnlyLine: boolean): Row {
  if (line.sayAs) return { line, heading: '', rest: line.text, parts: [line.text], verdict: null }
  const [, lead = '', afterLead] = LEADING_HEADING.exec(line.text) ?? []
  const heading = isTalk(lead) || OPEN_BRACKET.test(lead) ? '' : tidy(lead)
  const rest = heading ? afterLead : line.text
  const parts = partsOf(rest)
  const verdict = parts.length > 1 ? judge(rest, parts, isOnlyLine) : null
  return { line, heading, rest: tidy(rest), parts, verdict }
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
  if (!/[,;]\s/.test(text) || /[\t|•·]| \/ |[!?],|[,;]$/.test(text.trim())) return 'list'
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
  const allNames = withoutLastWords(parts).join(' ').split(' ').every(startsWithCapital)
  if (allNames || (sameCase && oneWordEach)) return 'list'
  return oneWordEach || !startsWithCapital(parts[0]) ? 'unsure' : 'sentence'
}

/** A list that is written as prose ends with "and Carla." */
function withoutLastWords(parts: string[]) {
  const others = parts.slice(0, -1)
  if (others.some((part) => /[.!?]$/.test(part))) return parts
  const last = parts[others.length].replace(/\.$/, '').replace(LAST_AFTER_AND, '')
  return [...others, ...(LAST_TWO.exec(last)?.slice(1) ?? [last])]
}
