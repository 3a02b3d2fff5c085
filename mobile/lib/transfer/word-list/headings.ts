import { foldText } from '@glancewell/core/text'
import { type Job, mapPaced } from '@/lib/transfer/archive/job'
import { countWords, holdsForMost, type Line, startsWithCapital } from './lines'
import { isTalk } from './talk'

/** What stands over a column, in the four languages, as `foldText` spells it. */
const COLUMN_NAMES = {
  words:
    /^((core|target|new|my) )?(words?|word ?list|phrases?|vocab(ulary)?|palabras?|frases?|vocabulario|mots?|vocabulaire|wort|worter|wortliste|wortschatz)( (or |and |o |ou |oder )?(phrases?|frases?|satz))?$/,
  /** These are everyday words too. */
  others:
    /^((first |full )?names?|person|nombres?|(pre)?noms?|(vor)?namen?|text[eo]?|labels?|terms?|items?|entry|entries|etiqueta|libelle|begriffe?|satz)$/,
  sayAs:
    /^(say ?(it ?)?(as|like)|said as|how to say( it)?|sounds like|spoken as|pronunciation( guide)?|pronounced( as)?|pronounce( it)? as|phonetic( spelling)?|decirl[ao] como|se (dice|pronuncia)|pronunciacion|(se )?prononcer?( comme)?|prononciation|aussprechen wie|aussprache|gesprochen)$/,
  people:
    /\b(names?|people|family|friends|nombres?|personas|familia|(pre)?noms?|personnes|famille|namen|leute|familie)\b/,
}

const TITLE_WORD =
  /\b(words|list[ae]?|vocab\w*|spellings?|phrases|week \d+|palabras|frases|mots|\w*worter|wort(liste|schatz))\b/
const ENDS_IN_COLON = /[\p{L}\p{N})*_] ?[:：][*_]*$/u
const EMPHASIS = /^(\*\*|__|={2,6} ?|\[)(.{1,100}?)(\*\*|__| ?={2,6}|\])$/
const MOST_TITLE_LINES = 3

export function namesColumn(text: string, kind: keyof typeof COLUMN_NAMES) {
  return COLUMN_NAMES[kind].test(
    foldText(text)
      .replace(/\([^()]*\)$/, '')
      .replace(/[\s:*_/&…."-]+/g, ' ')
      .trim()
  )
}

/** Flags the titles and the headings of sections. */
export function markHeadings(lines: Line[], job: Job): Promise<Line[]> {
  const headings = new Set([...findTitle(lines), ...overMarks(lines), ...overBlocks(lines)])
  const allEmphasised = holdsForMost(lines, ({ text }) => EMPHASIS.test(text))
  const startsEmphasised = EMPHASIS.test(lines[0]?.text ?? '')
  return mapPaced(lines, job, (line) => {
    const text = line.text.replace(EMPHASIS, '$2')
    const emphasised =
      text !== line.text && !allEmphasised && !line.marked && (startsEmphasised || line.afterGap)
    const heading = headings.has(line) || emphasised || ENDS_IN_COLON.test(line.text)
    return { ...line, text, heading: line.heading || (heading && lines.length > 1) }
  })
}

function findTitle(lines: Line[]) {
  const [first, second] = lines
  if (!second || first.marked || first.inline) return []
  if (lines.length > 2 && countWords(first.text) > 1 && headsColumn(second, lines[2])) {
    return [first, second]
  }
  if (headsColumn(first, second)) return [first]

  const gap = lines.findIndex((line, index) => index > 0 && line.afterGap)
  const standsApart = gap > 0 && gap <= MOST_TITLE_LINES && lines[gap + 1]?.afterGap !== true
  const top = lines.slice(0, standsApart ? gap : 1)
  const body = lines.slice(top.length)
  if (standsApart && couldHead(first) && body.length > 1 && headsColumn(body[0], body[1]))
    return [...top, body[0]]
  const readsAsTitle =
    (TITLE_WORD.test(foldText(first.text)) &&
      (standsApart || !holdsForMost(body, (line) => !isOneWord(line)))) ||
    (standsApart &&
      body.length > 2 &&
      top.every(({ text }) => countWords(text) > 2) &&
      holdsForMost(body, isOneWord))
  return readsAsTitle && couldHead(first) ? top : []
}

function headsColumn({ text }: Line, below: Line) {
  const isEverydayWord = !startsWithCapital(text) && !startsWithCapital(below.text)
  const headsNames =
    countWords(text) === 1 && namesColumn(text, 'people') && !namesColumn(below.text, 'people')
  return (
    namesColumn(text, 'words') || ((namesColumn(text, 'others') || headsNames) && !isEverydayWord)
  )
}

/** Where the entries have bullets or numbers, a bare line above a run of them is its heading. */
function overMarks(lines: Line[]) {
  const first = lines.findIndex(({ marked }) => marked)
  const fromFirst = lines.slice(first)
  if (first < 0 || first > MOST_TITLE_LINES || !holdsForMost(fromFirst, ({ marked }) => marked)) {
    return []
  }
  return lines.filter(({ marked, afterGap }, index) =>
    index < first
      ? first === 1 || first < fromFirst.length
      : !marked && lines[index + 1]?.marked && (first > 0 || afterGap)
  )
}

/** Groups that each stand under a line with more capitals than the rest have. */
function overBlocks(lines: Line[]) {
  const blocks: Line[][] = []
  for (const line of lines) {
    if (line.afterGap || blocks.length === 0 || /^[\p{Lu} ]{4,}$/u.test(line.text)) blocks.push([])
    blocks[blocks.length - 1].push(line)
  }
  const sizeOf = ({ text }: Line) => Number(startsWithCapital(text)) + Number(!/\p{Ll}/u.test(text))
  const headed = blocks.filter(([first, ...rest]) => rest.length > 1 && couldHead(first))
  const standOut = headed.filter(([first, ...rest]) =>
    rest.every((line) => line.inline || sizeOf(line) < sizeOf(first))
  )
  return standOut.length > 1 && standOut.length * 2 > blocks.length
    ? headed.map(([first]) => first)
    : []
}

function isOneWord({ text }: Line) {
  return countWords(text) === 1
}

function couldHead({ text, marked, inline }: Line) {
  return !marked && !inline && startsWithCapital(text) && !isTalk(text) && !/[.!?]$/.test(text)
}
