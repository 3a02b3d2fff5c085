import type { Endings, Paradigm } from '../../lib/grammar/endings'
import { sharedStart } from '../../lib/message/spans'

export type Inflected = [word: string, paradigm: Paradigm]

type Row = { word: string; cut: number; pattern: string }

/** Fewer words than this are exceptions, and make no rule for words that only end like them. */
const LEAST_FOR_A_RULE = 3
/** "Saft" is a rule for "Apfelsaft". A shorter word ends too many others by chance. */
const SHORTEST_IN_COMPOUNDS = 4

/** Keeps the shortest endings that give every word its own paradigm. A later word replaces an earlier. */
export function packEndings(words: Inflected[]): Endings {
  const patterns: string[] = []
  const endings: string[] = []

  function visit(ending: string, rows: Row[], inherited?: string) {
    const counts = new Map<string | undefined, number>([[inherited, 0]])
    for (const { cut, pattern } of rows) {
      if (cut <= ending.length) counts.set(pattern, (counts.get(pattern) ?? 0) + 1)
    }
    const [commonest, count] = [...counts].reduce((a, b) => (b[1] > a[1] ? b : a))
    const whole = rows.find(
      ({ word }) =>
        word === ending || (word === `^${ending}` && ending.length >= SHORTEST_IN_COMPOUNDS)
    )
    const pattern = count >= LEAST_FOR_A_RULE ? commonest : (whole?.pattern ?? inherited)
    if (pattern !== undefined && pattern !== inherited) {
      if (!patterns.includes(pattern)) patterns.push(pattern)
      endings.push(` ${ending}:${patterns.indexOf(pattern)}`)
    }
    const longer = (row: Row) => row.word.slice(-ending.length - 1)
    for (const next of new Set(
      rows
        .filter((row) => row.pattern !== pattern)
        .map(longer)
        .sort()
    )) {
      visit(
        next,
        rows.filter(({ word }) => word.endsWith(next)),
        pattern
      )
    }
  }

  visit('', [...new Map(words.map(toRow).map((row) => [row.word, row])).values()])
  return { patterns, endings: endings.join('') }
}

/** A noun, and its plural where that is a word of its own. */
export function nounRows(gender: string, forms: string[], withPlural: boolean): Inflected[] {
  const singular: Inflected = [forms[0], { tag: gender, forms }]
  return withPlural && forms[0] !== forms[1]
    ? [[forms[1], { tag: `${gender}p`, forms }], singular]
    : [singular]
}

/** A word that is one noun's singular and another's plural counts as the singular. */
export function singularsLast(rows: Inflected[]) {
  return rows.sort(([, a], [, b]) => b.tag.length - a.tag.length)
}

/** Reads `tag:singular:plural`. A tag that ends in `p` makes a word that is only ever plural. */
export function corrected(corrections: string[], pluralOf: (word: string) => string) {
  return corrections.flatMap((correction): Inflected[] => {
    const [tag, word, plural = pluralOf(word), ...others] = correction.split(':')
    if (tag.endsWith('p')) return [[word, { tag, forms: [word, word] }]]
    return nounRows(tag, [word, plural, ...others], true)
  })
}

function toRow([given, { tag, forms }]: Inflected): Row {
  const word = given.toLowerCase()
  const stem = Math.min(...forms.map((form) => sharedStart(word, form.toLowerCase())))
  const cut = word.length - stem
  return {
    word: `^${word}`,
    cut,
    pattern: [cut, tag, ...forms.map((form) => form.slice(stem))].join(),
  }
}
