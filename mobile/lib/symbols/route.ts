import {
  follow,
  type Keyboard,
  type Move,
  MOVES,
  pageOpenedBy,
  type Trail,
  viewAt,
} from './keyboard'
import type { Tile } from './tile'

export type Route = (Move | Tile)[]

/** The fewest selections that lead to a tile, itself the last. It adds no other word if it need not. */
export function routeTo(keyboard: Keyboard, from: Trail, tileId: string): Route | undefined {
  for (const silently of [true, false]) {
    for (const { tiles, route } of screensFrom(keyboard, from, silently)) {
      const tile = tiles.find(({ id }) => id === tileId)
      if (tile) return [...route, tile]
    }
  }
}

/** Every tile that the keys on show can lead to, the nearest first. */
export function tilesInReach(keyboard: Keyboard, from: Trail) {
  return [...screensFrom(keyboard, from, false)].flatMap(({ tiles }) => tiles)
}

export function* screensFrom(keyboard: Keyboard, from: Trail, silently: boolean) {
  const moves = MOVES.filter((move) => keyboard.keys.includes(move))
  const queue = [{ trail: from, route: [] as Route }]
  const seen = new Set([placeOf(from)])
  for (const { trail, route } of queue) {
    const { rows, shortcuts } = viewAt(keyboard, trail)
    const tiles = [...rows.flat(), ...(shortcuts?.tiles ?? [])].filter((tile) => tile !== null)
    yield { tiles, route }
    const links = tiles.filter(
      (tile) => pageOpenedBy(keyboard, tile) && !(silently && tile.spokenText)
    )
    for (const step of [...links, ...moves]) {
      const next = follow(keyboard, trail, step)
      if (!seen.has(placeOf(next))) queue.push({ trail: next, route: [...route, step] })
      seen.add(placeOf(next))
    }
  }
}

function placeOf(trail: Trail) {
  const { pageId, screen } = trail[trail.length - 1]
  return `${screen} ${pageId}`
}
