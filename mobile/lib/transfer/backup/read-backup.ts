import type { z } from 'zod'
import { profileSchema } from '@/lib/profile'
import { pictureSchema } from '@/lib/symbols/picture'
import { decodeJson, readBytes } from '@/lib/transfer/archive/contents'
import { BACKUP_MANIFEST, type PickedFile } from '@/lib/transfer/archive/files'
import type { Job } from '@/lib/transfer/archive/job'
import { FILE_LIMITS } from '@/lib/transfer/archive/limits'
import { type Archive, isArchive, openArchive } from '@/lib/transfer/archive/read-archive'
import { Refusal } from '@/lib/transfer/archive/refusal'
import {
  type Backup,
  BACKUP_VERSION,
  manifestSchema,
  PROFILE_ENTRY,
  SECTIONS,
  type Sections,
  sectionsSchema,
  versionSchema,
} from './format'

/** Checks every entry and every row, so that what it returns can be stored whole. */
export async function readBackup(file: PickedFile, job: Job): Promise<Backup> {
  const bytes = await readBytes(file, FILE_LIMITS.archiveMegabytes)
  const archive = isArchive(bytes) ? openArchive(bytes) : null
  if (!archive?.paths.has(BACKUP_MANIFEST)) throw new Refusal('notBackup')
  const { createdAt, sha256 } = readManifest(archive)
  const paths = [PROFILE_ENTRY, ...Object.keys(sha256)]
  const missing = paths.find((path) => !archive.paths.has(path))
  if (missing) throw new Refusal('missingEntry', { name: missing })

  const photos = new Map<string, Uint8Array>()
  const parts = new Map<string, unknown>()
  await archive.unpack(paths, job, async (name, entry) => {
    if ((await job.digest(entry)) !== sha256[name]) throw new Refusal('damagedEntry', { name })
    const section = sectionOf(name)
    if (section) parts.set(name, decode<unknown>(sectionsSchema.shape[section], entry, name))
    else if (pictureSchema.safeParse(`photo:${name}`).success) photos.set(name, entry)
    else if (name !== PROFILE_ENTRY) throw new Refusal('damagedEntry', { name })
  })

  const sections = SECTIONS.map((section) => [
    section,
    paths.filter((path) => sectionOf(path) === section).flatMap((path) => parts.get(path)),
  ])
  const profile = decode(profileSchema, archive.read(PROFILE_ENTRY), PROFILE_ENTRY)
  return { ...(Object.fromEntries(sections) as Sections), createdAt, profile, photos }
}

/** The version is read alone first, since a newer manifest may have any other shape. */
function readManifest(archive: Archive) {
  const bytes = archive.read(BACKUP_MANIFEST)
  const { version } = decode(versionSchema, bytes, BACKUP_MANIFEST)
  if (version > BACKUP_VERSION) throw new Refusal('newerBackup')
  return decode(manifestSchema, bytes, BACKUP_MANIFEST)
}

function decode<Value>(schema: z.ZodType<Value>, bytes: Uint8Array, name: string) {
  const result = schema.safeParse(decodeJson(bytes, name))
  if (!result.success) throw new Refusal('damagedEntry', { name })
  return result.data
}

function sectionOf(path: string) {
  return SECTIONS.find((section) => path.startsWith(`${section}/`))
}
