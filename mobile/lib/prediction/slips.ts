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

/** What may have been meant, if one of the letters was a neighbouring key. */
export function slipsOf(typed: string, neighbours: Neighbours) {
  return [...typed].flatMap((letter, at) =>
    [...(neighbours.get(letter) ?? '')].map(
      (meant) => typed.slice(0, at) + meant + typed.slice(at + 1)
    )
  )
}
