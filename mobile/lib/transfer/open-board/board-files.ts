import { decodeDataUri } from '@/lib/symbols/picture-file'
import { forEachPaced, type Job, stepOf } from '@/lib/transfer/archive/job'
import { tidyPath } from '@/lib/transfer/archive/read-archive'
import type { BoardPackage } from './board-package'
import { type BoardFile, lookUp } from './format'

/**
 * Hands over the bytes of each picture or sound that the package itself holds. Where `take` refuses
 * what is written into a board, the archive's copy is tried.
 */
export async function loadBoardFiles(
  kind: 'images' | 'sounds',
  files: BoardFile[],
  { archive, manifest }: BoardPackage,
  job: Job,
  take: (bytes: Uint8Array, users: BoardFile[]) => Promise<boolean>
) {
  const packed = new Map<string, BoardFile[]>()
  await forEachPaced(files, stepOf(job, 0, 0.2), async (file) => {
    const inline = decodeDataUri(file.data) ?? decodeDataUri(file.url)
    if (inline && (await take(inline, [file]))) return
    // Cboard's own `path` leads nowhere, and only its manifest has the right one.
    const path = [file.path, lookUp(manifest.paths[kind], file.id ?? '')]
      .map((candidate) => tidyPath(candidate ?? ''))
      .find((candidate) => archive?.paths.has(candidate))
    if (path === undefined) return
    if (!packed.has(path)) packed.set(path, [])
    packed.get(path)?.push(file)
  })
  await archive?.unpack(packed.keys(), stepOf(job, 0.2, 1), (path, bytes) =>
    take(bytes, packed.get(path) ?? [])
  )
}
