import type { RecordingDraft } from '@/lib/recordings/recording'
import { importedPageId } from '@/lib/symbols/imported-ids'
import {
  type Page,
  pageSchema,
  type PageSet,
  shorten,
  type Tile,
  tileSchema,
} from '@/lib/symbols/tile'
import { readBytes } from '@/lib/transfer/archive/contents'
import type { PickedFile } from '@/lib/transfer/archive/files'
import { forEachPaced, type Job, stepOf } from '@/lib/transfer/archive/job'
import { FILE_LIMITS } from '@/lib/transfer/archive/limits'
import { tidyPath } from '@/lib/transfer/archive/read-archive'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { type BoardPackage, openBoardPackage } from './board-package'
import { isOnTheWeb, loadPictures } from './board-pictures'
import { loadSounds } from './board-sounds'
import { type BoardButton, type BoardFile, isOwnExport } from './format'
import { layOut } from './layout'
import { linkStrays } from './link-strays'
import { createButtonReader, translatorFor } from './read-button'

/** How many tiles lost each kind of thing on the way in. */
const NONE_LEFT_OUT = {
  webPictures: 0,
  hugePictures: 0,
  pictures: 0,
  links: 0,
  actions: 0,
  sounds: 0,
}

export type BoardSet = PageSet & {
  /** Tiles that the file lacks, without which some of its pages could not be opened. */
  links: Tile[]
  photos: Map<string, Uint8Array>
  recordings: (RecordingDraft & { bytes: Uint8Array })[]
  leftOut: typeof NONE_LEFT_OUT
}

/** Open Board Format as pages and tiles, root page first. The same file gives the same ids. */
export async function readBoards(file: PickedFile, language: string, job: Job): Promise<BoardSet> {
  const bytes = await readBytes(file, FILE_LIMITS.archiveMegabytes)
  const source = await openBoardPackage(bytes, file.name, stepOf(job, 0, 0.3))
  const digest = await job.digest(bytes)
  const pageIds = source.boards.map((_, index) => importedPageId(digest, index))
  const findPage = createLinkFinder(source, pageIds)
  const sharedImages = indexFiles(source.boards.flatMap((board) => board.images))
  const sharedSounds = indexFiles(source.boards.flatMap((board) => board.sounds))

  const pages: Page[] = []
  const tiles: Tile[] = []
  const wanted = new Map<Tile, BoardFile>()
  const wantedSounds = new Map<Tile, BoardFile>()
  const leftOut = { ...NONE_LEFT_OUT }

  await forEachPaced(source.boards, stepOf(job, 0.3, 0.4), (board, index) => {
    const pageId = pageIds[index]
    const translate = translatorFor(board, language)
    const name = shorten(translate(board.name) || board.path.replace(/^.*\/|\.\w+$/g, ''))
    const { rows, columns, cells } = layOut(board, name)
    if (tiles.length + cells.length > FILE_LIMITS.tiles) {
      throw new Refusal('tooManyBoards', FILE_LIMITS)
    }
    const [images, sounds] = [board.images, board.sounds].map(indexFiles)
    const readButton = createButtonReader(board, translate)
    pages.push(pageSchema.parse({ id: pageId, name, rows, columns }))

    for (const { button, position } of cells) {
      const { image_id: imageId, sound_id: soundId, load_board: link } = button
      const opensPageId = findPage(link)
      const { unknownAction, ...fields } = readButton(button, opensPageId !== null)
      if (!(fields.label || fields.spokenText || fields.action || opensPageId || imageId)) continue
      const id = `${pageId}-${position}`
      const tile = tileSchema.parse({ ...fields, id, pageId, position, opensPageId })
      tiles.push(tile)
      if (imageId)
        wanted.set(tile, images.get(imageId) ?? sharedImages.get(imageId) ?? { id: imageId })
      if (link && !opensPageId) leftOut.links++
      if (unknownAction) leftOut.actions++
      if (soundId)
        wantedSounds.set(tile, sounds.get(soundId) ?? sharedSounds.get(soundId) ?? { id: soundId })
    }
  })

  const images = [...new Set(wanted.values())]
  const { photos, pictures, huge } = await loadPictures(images, source, stepOf(job, 0.4, 0.9))
  for (const [tile, image] of wanted) {
    tile.picture = pictures.get(image) ?? null
    if (tile.picture) continue
    leftOut[huge.has(image) ? 'hugePictures' : isOnTheWeb(image) ? 'webPictures' : 'pictures']++
  }
  const { recordings, lost } = await loadSounds(wantedSounds, source, stepOf(job, 0.9, 1))
  leftOut.sounds = lost
  // A page of ours that nothing opens was out of the user's sight, and stays so.
  const hidden = isOwnExport(source.boards[0])
  const links = linkStrays({ pages, tiles }).map((link) => ({ ...link, hidden }))
  return { pages, tiles, links, photos, recordings, leftOut }
}

/** Apps link by path, by the board's id, by the manifest's name for it, or by its web address. */
function createLinkFinder({ boards, manifest }: BoardPackage, pageIds: string[]) {
  const byPath = new Map(boards.map(({ path }, index) => [path, pageIds[index]]))
  const byName = new Map<unknown, string | undefined>()
  boards.forEach(({ id, url, data_url }, index) => {
    for (const name of [id, url, data_url]) if (name) byName.set(name, pageIds[index])
  })
  for (const [id, path] of Object.entries(manifest.paths.boards)) {
    byName.set(id, byPath.get(tidyPath(String(path))) ?? byName.get(id))
  }
  return (link: BoardButton['load_board']) => {
    if (!link) return null
    const named = [link.id, link.path, link.url, link.data_url].map((name) => byName.get(name))
    return byPath.get(tidyPath(link.path ?? '')) ?? named.find(Boolean) ?? null
  }
}

function indexFiles(files: BoardFile[]) {
  return new Map(files.map((file) => [file.id, file]))
}
