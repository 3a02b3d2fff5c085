import { BACKUP_MANIFEST } from '@/lib/transfer/archive/files'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'
import { createArchiveWriter, encodeJson } from '@/lib/transfer/archive/write-archive'
import { type Backup, BACKUP_VERSION, inParts, PROFILE_ENTRY, SECTIONS } from './format'

export async function writeBackup(backup: Backup, job: Job) {
  const parts = SECTIONS.flatMap((section) =>
    inParts<unknown>(backup[section]).map(
      (rows, index) => [`${section}/${index + 1}.json`, rows] as const
    )
  )
  const entries = [[PROFILE_ENTRY, backup.profile] as const, ...parts, ...backup.photos]

  const archive = createArchiveWriter()
  const sha256: Record<string, string> = {}
  await forEachPaced(entries, job, async ([path, contents]) => {
    const bytes = contents instanceof Uint8Array ? contents : encodeJson(contents)
    archive.add(path, bytes)
    sha256[path] = await job.digest(bytes)
  })
  const { createdAt } = backup
  archive.add(BACKUP_MANIFEST, encodeJson({ version: BACKUP_VERSION, createdAt, sha256 }))
  return archive.finish()
}
