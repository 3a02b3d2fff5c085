import type { Size } from '@/lib/access/scene'
import { fitLabel } from './fit-label'

const READABLE_SIZE = 13
/** The most that pictures take of the height above words, or of the width beside them. */
const SHARE = { above: 0.7, beside: 0.55 }

/** How large a row of pictures can be in a tile, while its lines of words stay easy to read. */
export function layOutPictures(count: number, words: string[], room: Size) {
  const heightIn = (width: number) =>
    words.reduce((sum, text) => sum + fitLabel(text, { ...room, width }, READABLE_SIZE).height, 0)
  const isWide = room.width > 4.2 * room.height
  const beside = isWide && heightIn(room.width * (1 - SHARE.beside)) < room.height
  const size = beside
    ? Math.min((room.width * SHARE.beside) / count, room.height)
    : Math.min(room.width / count, room.height * SHARE.above, room.height - heightIn(room.width))
  return { beside, size: Math.floor(size) }
}
