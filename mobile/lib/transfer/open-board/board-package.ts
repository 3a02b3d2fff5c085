import { BACKUP_MANIFEST } from '@/lib/transfer/archive/files'
import type { Job } from '@/lib/transfer/archive/job'
import { FILE_LIMITS, MEGABYTE } from '@/lib/transfer/archive/limits'
import { type Archive, isArchive, openArchive, tidyPath } from '@/lib/transfer/archive/read-archive'
import { Refusal } from '@/lib/transfer/archive/refusal'
import {
  type Board,
  BOARD_MANIFEST,
  type BoardManifest,
  decodeBoard,
  decodeBoardManifest,
  NO_MANIFEST,
} from './format'

export type BoardPackage = {
  /** The root board is first. */
  boards: (Board & { path: string })[]
  manifest: BoardManifest
  archive: Archive | null
}

/** An .obz archive or a single .obf board, whatever the file is called. */
export async function openBoardPackage(
  bytes: Uint8Array,
  name: string,
  job: Job
): Promise<BoardPackage> {
  if (!isArchive(bytes)) {
    const limit = FILE_LIMITS.entryMegabytes
    if (bytes.length > limit * MEGABYTE) throw new Refusal('tooLarge', { limit })
    const board = { ...decodeBoard(bytes, name), path: name }
    return { boards: [board], manifest: NO_MANIFEST, archive: null }
  }

  const archive = openArchive(bytes)
  if (archive.paths.has(BACKUP_MANIFEST)) throw new Refusal('backupNotBoards')
  const manifest = archive.paths.has(BOARD_MANIFEST)
    ? decodeBoardManifest(archive.read(BOARD_MANIFEST))
    : NO_MANIFEST
  const paths = findBoardPaths(archive, manifest)
  const decoded = new Map<string, Board>()
  await archive.unpack(
    paths,
    job,
    (path, board) => void decoded.set(path, decodeBoard(board, path))
  )
  return { boards: paths.map((path) => ({ ...decoded.get(path)!, path })), manifest, archive }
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
