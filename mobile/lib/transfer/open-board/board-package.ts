import { countJsonValues } from '@/lib/transfer/archive/contents'
import { BACKUP_MANIFEST } from '@/lib/transfer/archive/files'
import { forEachPaced, type Job, stepOf } from '@/lib/transfer/archive/job'
import { FILE_LIMITS, MEGABYTE } from '@/lib/transfer/archive/limits'
import { type Archive, isArchive, openArchive, tidyPath } from '@/lib/transfer/archive/read-archive'
import { Refusal } from '@/lib/transfer/archive/refusal'
import {
  type Board,
  BOARD_MANIFEST,
  type BoardManifest,
  type BoardOutline,
  checkBoard,
  decodeBoardManifest,
  decodeOutline,
  NO_MANIFEST,
} from './format'

export type BoardPackage = {
  /** The root board is first. */
  boards: Board[]
  manifest: BoardManifest
  archive: Archive | null
}

/** An .obz archive or a single .obf board, whatever the file is called. */
export async function openBoardPackage(
  bytes: Uint8Array,
  name: string,
  job: Job
): Promise<BoardPackage> {
  const admit = createSizeCheck()
  if (!isArchive(bytes)) {
    const limit = FILE_LIMITS.entryMegabytes
    if (bytes.length > limit * MEGABYTE) throw new Refusal('tooLarge', { limit })
    return { boards: [checkBoard(admit(bytes, name))], manifest: NO_MANIFEST, archive: null }
  }

  const archive = openArchive(bytes)
  if (archive.paths.has(BACKUP_MANIFEST)) throw new Refusal('backupNotBoards')
  const manifest = archive.paths.has(BOARD_MANIFEST)
    ? decodeBoardManifest(archive.read(BOARD_MANIFEST))
    : NO_MANIFEST
  const paths = findBoardPaths(archive, manifest)
  const outlines = new Map<string, BoardOutline>()
  await archive.unpack(paths, stepOf(job, 0, 0.5), (path, board) => {
    outlines.set(path, admit(board, path))
  })
  const boards: Board[] = []
  await forEachPaced(paths, stepOf(job, 0.5, 1), (path) => {
    boards.push(checkBoard(outlines.get(path)!))
  })
  return { boards, manifest, archive }
}

/** Decodes one board after another, and refuses as soon as they are too much together. */
function createSizeCheck() {
  const { values, setValues, tiles } = FILE_LIMITS
  const total = { values: 0, tiles: 0 }
  return (bytes: Uint8Array, name: string) => {
    const held = countJsonValues(bytes)
    total.values += held
    if (held > values || total.values > setValues) throw new Refusal('tooManyBoards', FILE_LIMITS)

    const outline = decodeOutline(bytes, name)
    const cells = outline.grid?.order?.reduce((sum, row) => sum + row.filter(Boolean).length, 0)
    total.tiles += Math.max(outline.buttons.length, cells ?? 0)
    if (total.tiles > tiles || Math.max(outline.images.length, outline.sounds.length) > tiles) {
      throw new Refusal('tooManyBoards', FILE_LIMITS)
    }
    return outline
  }
}

function findBoardPaths(archive: Archive, manifest: BoardManifest) {
  const root = tidyPath(manifest.root ?? '')
  if (root && !archive.paths.has(root)) throw new Refusal('missingEntry', { name: root })
  const listed = Object.values(manifest.paths.boards).map((path) => tidyPath(String(path)))
  const unlisted = [...archive.paths].filter((path) => /\.obf$/i.test(path))
  const paths = [...new Set([root, ...listed, ...unlisted])].filter((path) =>
    archive.paths.has(path)
  )
  if (paths.length === 0) throw new Refusal('noBoards')
  if (paths.length > FILE_LIMITS.pages) throw new Refusal('tooManyBoards', FILE_LIMITS)
  return paths
}
