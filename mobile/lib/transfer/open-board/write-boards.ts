import { colord } from 'colord'
import { imageDimensionsFromData } from 'image-dimensions'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import { rootOfImport } from '@/lib/symbols/imported-ids'
import { PHOTO_TYPES, type PhotoExtension, type Picture } from '@/lib/symbols/picture'
import type { Page, PageSet, Tile } from '@/lib/symbols/tile'
import { forEachPaced, type Job, stepOf } from '@/lib/transfer/archive/job'
import { createArchiveWriter, encodeJson } from '@/lib/transfer/archive/write-archive'
import { packSounds, type SoundSource } from './board-sounds'
import { BOARD_FORMAT, BOARD_MANIFEST } from './format'

type ReadPicture = (
  picture: Picture
) => Promise<{ bytes: Uint8Array; extension: PhotoExtension } | null>

type Entry = { id: string; path: string }

/** The format asks for a size even of a drawing that has none. */
const VECTOR_SIZE = { width: 300, height: 300 }

const OPENMOJI_LICENCE = {
  type: 'CC BY-SA 4.0',
  copyright_notice_url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  author_name: 'OpenMoji',
  author_url: 'https://openmoji.org',
}

/** An .obz archive whose root is the first page. */
export async function writeBoards(
  { pages, tiles }: PageSet,
  locale: string,
  readPicture: ReadPicture,
  soundSource: SoundSource,
  job: Job
) {
  const archive = createArchiveWriter()
  const images = new Map<Picture | null, Entry>()
  const pictures = [...new Set(tiles.flatMap((tile) => tile.picture ?? []))]
  await forEachPaced(pictures, stepOf(job, 0, 0.7), async (picture, index) => {
    const file = await readPicture(picture)
    if (!file) return
    const { width, height } = imageDimensionsFromData(file.bytes) ?? VECTOR_SIZE
    const image = {
      id: `image-${index + 1}`,
      path: `images/${index + 1}.${file.extension}`,
      content_type: PHOTO_TYPES[file.extension],
      width,
      height,
      license: picture.startsWith('emoji:') ? OPENMOJI_LICENCE : undefined,
    }
    archive.add(image.path, file.bytes)
    images.set(picture, image)
  })
  const sounds = await packSounds(tiles, soundSource, archive.add, stepOf(job, 0.7, 0.8))

  const boards = new Map<string | null, Entry>(
    pages.map(({ id }, index) => [
      id,
      { id: `board-${index + 1}`, path: `boards/${index + 1}.obf` },
    ])
  )
  const tilesOn = new Map(pages.map((page) => [page.id, [] as Tile[]]))
  tiles.forEach((tile) => tilesOn.get(tile.pageId)?.push(tile))
  await forEachPaced(pages, stepOf(job, 0.8, 1), (page) => {
    const own = tilesOn.get(page.id)!
    const { id, path } = boards.get(page.id)!
    const board = {
      format: BOARD_FORMAT,
      id,
      locale,
      name: page.name,
      buttons: own.map((tile) => ({
        ...buttonOf(tile, images.get(tile.picture), boards.get(destinationOf(tile, pages[0]))),
        sound_id: sounds.get(tile)?.id,
      })),
      grid: gridOf(page, own),
      images: [...new Set(own.flatMap((tile) => images.get(tile.picture) ?? []))],
      sounds: [...new Set(own.flatMap((tile) => sounds.get(tile) ?? []))],
      ext_glancewell_rows: page.rows,
    }
    archive.add(path, encodeJson(board))
  })

  const root = boards.get(pages[0].id)?.path
  const paths = { boards: pathsOf(boards), images: pathsOf(images), sounds: pathsOf(sounds) }
  archive.add(BOARD_MANIFEST, encodeJson({ format: BOARD_FORMAT, root, paths }))
  return archive.finish()
}

/** The Home key of an imported set leads to that set's first page, which the file's root may not be. */
function destinationOf({ opensPageId, action, pageId }: Tile, root: Page) {
  const home = action === 'home' ? rootOfImport(pageId) : null
  return opensPageId ?? (home === root.id ? null : home)
}

function buttonOf(tile: Tile, image?: Entry, link?: Entry) {
  const { label, spokenText, action } = tile
  const implied = action ? action !== 'say' : spokenText === (link ? '' : label)
  return {
    id: buttonId(tile.position),
    label,
    vocalization: implied ? undefined : spokenText,
    action: commandOf(tile),
    image_id: image?.id,
    load_board: link,
    ext_coughdrop_add_vocalization: (link && !implied) || undefined,
    hidden: tile.hidden || undefined,
    background_color: colord(WORD_CLASS_COLOURS.sunlight[tile.wordClass]).toRgbString(),
  }
}

function commandOf({ action, spokenText }: Tile) {
  if (action === 'spell') return spokenText === ' ' ? ':space' : `+${spokenText}`
  if (action === 'say') return ':speak'
  return action ? `:${action}` : undefined
}

/** A page's further sheets become further rows. */
function gridOf({ rows, columns }: Page, tiles: Tile[]) {
  const filled = new Set(tiles.map((tile) => tile.position))
  const last = tiles.reduce((most, tile) => Math.max(most, tile.position), 0)
  const order = Array.from({ length: Math.max(rows, Math.floor(last / columns) + 1) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => row * columns + column).map((position) =>
      filled.has(position) ? buttonId(position) : null
    )
  )
  return { rows: order.length, columns, order }
}

function buttonId(position: number) {
  return String(position + 1)
}

function pathsOf(entries: Map<unknown, Entry>) {
  return Object.fromEntries([...entries.values()].map(({ id, path }) => [id, path]))
}
