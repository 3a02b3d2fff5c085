export type Neighbours = Map<string, string>

/** The letters around each letter of a keyboard, given as its rows. */
export function neighboursOn(rows: string[]): Neighbours {
  const neighbours: Neighbours = new Map()
  rows.forEach((row, line) =>
    [...row].forEach((letter, column) => {
      const around = rows
        .slice(Math.max(0, line - 1), line + 2)
        .flatMap((near) => [...near.slice(Math.max(0, column - 1), column + 2)])
      neighbours.set(
        letter,
        around.filter((near) => near !== letter && /\p{L}/u.test(near)).join('')
      )
    })
  )
  return neighbours
}

/** The known beginnings that may have been meant, if one letter was a neighbouring key. */
export function slipsOf(
  typed: string,
  neighbours: Neighbours,
  isKnown: (start: string) => boolean
) {
  const slips: string[] = []
  if (typed.length < 2) return slips
  for (let at = 0; at < typed.length && isKnown(typed.slice(0, at)); at++) {
    for (const letter of neighbours.get(typed[at]) ?? '') {
      const meant = typed.slice(0, at) + letter + typed.slice(at + 1)
      if (isKnown(meant)) slips.push(meant)
    }
  }
  return slips
}
