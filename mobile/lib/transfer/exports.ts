import type { Db } from '@/db/database'
import type { Profile } from '@/lib/profile'
import type { UserFiles } from '@/lib/user-files'
import type { OutgoingFile } from './archive/files'
import { type Job, stepOf } from './archive/job'
import { gatherPhotos, gatherSections } from './backup/gather'
import { writeBackup } from './backup/write-backup'

type BackupSource = { db: Db; photos: UserFiles; profile: Profile; withHistory: boolean }

export async function backupFile(source: BackupSource, now: Date, job: Job): Promise<OutgoingFile> {
  const sections = await gatherSections(source.db, source.withHistory, job)
  const backup = {
    ...sections,
    createdAt: now.toISOString(),
    profile: source.profile,
    photos: await gatherPhotos(source.photos, sections.tiles, stepOf(job, 0, 0.3)),
  }
  const chunks = await writeBackup(backup, stepOf(job, 0.3, 1))
  return { name: datedName('backup', now, 'zip'), mimeType: 'application/zip', chunks }
}

export function boardsFile(chunks: Uint8Array[], now: Date): OutgoingFile {
  // Given the type of a zip, some apps would rename the file to match.
  return { name: datedName('boards', now, 'obz'), mimeType: 'application/octet-stream', chunks }
}

function datedName(kind: string, now: Date, extension: string) {
  const localDay = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()))
  return `glancewell-${kind}-${localDay.toISOString().slice(0, 10)}.${extension}`
}
