/**
 * A dictionary, boiled down to the word endings that tell its patterns apart. `endings` is a run of
 * ` ending:pattern`, where `^` starts a whole word. A pattern is `letters to cut,tag,…new endings`.
 */
export type Endings = { patterns: string[]; endings: string }

export type Paradigm = { tag: string; forms: string[] }

/**
 * A word follows the longest ending that is listed, so one that no dictionary has is treated like
 * those that it resembles. The text is searched as it lies, and so costs nothing to load.
 */
export function openEndings({ patterns, endings }: Endings) {
  const known = new Map<string, Paradigm>()

  function lookUp(word: string): Paradigm {
    const whole = `^${word.toLowerCase()}`
    for (let from = 0; from <= whole.length; from++) {
      const sought = ` ${whole.slice(from)}:`
      const at = endings.indexOf(sought) + sought.length
      if (at < sought.length) continue
      const [cut, tag, ...tails] = patterns[parseInt(endings.slice(at, at + 5))].split(',')
      const stem = word.slice(0, word.length - Number(cut))
      return { tag, forms: tails.map((tail) => stem + tail) }
    }
    return { tag: '', forms: [] }
  }

  return (word: string) => {
    if (!known.has(word)) known.set(word, lookUp(word))
    return known.get(word)!
  }
}

/** `list` has a space on both sides of each word. */
export function lists(list: string, word: string) {
  return list.includes(` ${word.toLowerCase()} `)
}
