import { type Job, mapPaced } from '@/lib/transfer/archive/job'
import { holdsForMost, type Line } from './lines'

/** Word's own bullets arrive as private-use characters, or as the letter that its font draws so. */
const BULLETS =
  /^(?:\s*(?:[•‣⁃∙❖·★☆✦✧✓✔✗✘☐☑☒🔸🔹\u25a0-\u25ff\u2794\u2798-\u27af\uf020-\uf0ff]\ufe0f?|\[[ xX✓✔-]?\]|\([ xX]?\)|(?:[-=]>|[-\u2010-\u2015*+−>»›→⇒⬜✅])(?=\s|$)|[o§Øü]\t(?=\s*\p{L})))+\s*/u
/** "-apple" has a bullet only among its like. Elsewhere it is an ending, such as "-ing". */
const TIGHT_BULLET = /^\s*[-*–](?=\p{L}[^*]*$)/u

const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ')

type Numbering = { mark: RegExp; valueOf(written: string): number; least: number }

const NUMBERINGS: Numbering[] = [
  {
    mark: /^\s*\(?(\d{1,5})(?:\.?[)-]|[.:、]| [-–])(?:\s+|(?=\p{L})|$)/u,
    valueOf: Number,
    least: 1,
  },
  { mark: /^\s*(?:\d{1,3}\.)+(\d{1,3})(?:\.\s|\t)\s*/, valueOf: Number, least: 2 },
  { mark: /^\s*\(?([ivx]+)[.)]\s+/i, valueOf: (n) => ROMAN.indexOf(n.toLowerCase()) + 1, least: 2 },
  { mark: /^\s*\(?([a-z])[.)]\s+/i, valueOf: (letter) => parseInt(letter, 36) - 9, least: 2 },
  { mark: /^\s*#(\d{1,5})[.:]?\s+/, valueOf: Number, least: 2 },
  { mark: /^\s*(\d{1,5}) +(?=\p{L})/u, valueOf: Number, least: 3 },
]

/** Takes off bullets, tick boxes and numbering, and notes which lines had any. */
export async function withoutMarks(lines: Line[], job: Job) {
  const tight = lines.length > 1 && holdsForMost(lines, ({ text }) => TIGHT_BULLET.test(text))
  let plain = await mapPaced(lines, job, (line) =>
    strip(tight ? strip(line, TIGHT_BULLET) : line, BULLETS)
  )
  for (const numbering of NUMBERINGS) {
    if (countsUp(plain, numbering)) {
      plain = await mapPaced(plain, job, (line) => strip(strip(line, numbering.mark), BULLETS))
    }
    await job.advance(1)
  }
  return plain.filter(({ text }) => text.trim() !== '')
}

function strip(line: Line, mark: RegExp): Line {
  return mark.test(line.text) ? { ...line, text: line.text.replace(mark, ''), marked: true } : line
}

/** Dates and amounts, such as "3. Oktober" or "2 sugars", look the same but do not count the lines. */
function countsUp(lines: Line[], { mark, valueOf, least }: Numbering) {
  const numbered = lines.filter(({ text }) => mark.test(text))
  if (numbered.length < least) return false
  const values = numbered.map(({ text }) => valueOf(mark.exec(text)![1]))
  if (values.length === 1) return values[0] === 1 && numbered[0] === lines.at(-1)

  const things = new Set(numbered.map(({ text }) => text.replace(mark, '').replace(/s$/, '')))
  const inOrder = holdsForMost(values.slice(1), (value, at) => [1, values[at] + 1].includes(value))
  const hasGaps = values[0] === 1 && values.length > 2 && least === 1
  return things.size > 1 && (inOrder || hasGaps) && (values[0] === 1 || least === 1)
}
