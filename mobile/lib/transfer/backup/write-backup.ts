import { BACKUP_MANIFEST } from '@/lib/transfer/archive/files'
import { forEachPaced, type Job, stepOf } from '@/lib/transfer/archive/job'
import { createArchiveWriter, encodeJson } from '@/lib/transfer/archive/write-archive'
import { type Backup, BACKUP_VERSION, PROFILE_ENTRY } from './format'
import { BACKUP_LIMITS } from './limits'
import { inParts, SECTION_NAMES } from './sections'

export async function writeBackup(backup: Backup, job: Job) {
  const { createdAt, profile, files } = backup
  const archive = createArchiveWriter(BACKUP_LIMITS)
  const sha256: Record<string, string> = {}
  async function add(path: string, bytes: Uint8Array) {
    archive.add(path, bytes)
    sha256[path] = await job.digest(bytes)
  }

  const parts = SECTION_NAMES.flatMap((section) =>
    inParts<unknown>(backup[section]).map((rows, index) => ({
      path: `${section}/${index + 1}.json`,
      rows,
    }))
  )
  await add(PROFILE_ENTRY, encodeJson(profile))
  await forEachPaced(parts, stepOf(job, 0, 0.4), ({ path, rows }) => add(path, encodeJson(rows)))
  await files.read([...files.sizes.keys()], stepOf(job, 0.4, 1), add)
  archive.add(BACKUP_MANIFEST, encodeJson({ version: BACKUP_VERSION, createdAt, sha256 }))
  return archive.finish()
}
