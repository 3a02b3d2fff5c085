import { AUDIO_TYPES, RECORDING_FOLDER } from './recordings/audio-file'
import { PHOTO_FOLDER, PHOTO_TYPES } from './symbols/picture'
import { forEachPaced, type Job } from './transfer/archive/job'

/**
 * Each kind of file that users add, and the column whose values name one as `prefix` and its path.
 * A kind that is listed here is backed up, kept for the snapshots, tidied away and erased.
 */
export const FILE_KINDS = [
  {
    folder: PHOTO_FOLDER,
    extensions: Object.keys(PHOTO_TYPES),
    table: 'symbol_tiles',
    column: 'picture',
    prefix: 'photo:',
  },
  {
    folder: RECORDING_FOLDER,
    extensions: Object.keys(AUDIO_TYPES),
    table: 'recordings',
    column: 'file',
    prefix: '',
  },
]

/** A path is `folder/name.extension`. Snapshots share the files, so one is never given new contents. */
export type UserFiles = {
  /** Null when there is no such file. */
  read(path: string): Promise<Uint8Array | null>
  write(path: string, bytes: Uint8Array): Promise<void>
  remove(path: string): Promise<void>
  list(folder: string): Promise<[path: string, size: number][]>
  /** An address for a view or a player. It may differ at the next launch, so it is never stored. */
  locate(path: string): Promise<string | null>
}

/** Files on their way in or out. They are read one at a time, to spare the memory. */
export type FileBatch = {
  sizes: Map<string, number>
  read(
    paths: string[],
    job: Job,
    visit: (path: string, bytes: Uint8Array) => Promise<unknown>
  ): Promise<void>
}

export function batchOf(files: Map<string, Uint8Array>): FileBatch {
  return {
    sizes: new Map([...files].map(([path, bytes]) => [path, bytes.length])),
    read: (paths, job, visit) => forEachPaced(paths, job, (path) => visit(path, files.get(path)!)),
  }
}

/** The size of every file, by its path. */
export async function listUserFiles(userFiles: UserFiles) {
  const folders = await Promise.all(FILE_KINDS.map(({ folder }) => userFiles.list(folder)))
  return new Map(folders.flat())
}

export function isUserFilePath(path: string) {
  const [, folder, extension] = /^([\w-]+)\/[\w-]{1,80}\.(\w+)$/.exec(path) ?? []
  return FILE_KINDS.some((kind) => kind.folder === folder && kind.extensions.includes(extension))
}
