import { z } from 'zod'
import { mendProfile } from '@/lib/mend-profile'
import { inertPicture } from '@/lib/symbols/picture-file'
import { isTooLargeToShow } from '@/lib/symbols/picture-size'
import { decodeJson, readBytes } from '@/lib/transfer/archive/contents'
import { BACKUP_MANIFEST, type PickedFile } from '@/lib/transfer/archive/files'
import type { Job } from '@/lib/transfer/archive/job'
import { type Archive, isArchive, openArchive } from '@/lib/transfer/archive/read-archive'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { isUserFilePath } from '@/lib/user-files'
import { type Backup, BACKUP_VERSION, manifestSchema, PROFILE_ENTRY, versionSchema } from './format'
import { BACKUP_LIMITS } from './limits'
import { ROWS_PER_PART, SECTION_NAMES, type SectionName, SECTIONS, type Sections } from './sections'

/** Checks every entry and every row, so that what it returns can be stored whole. */
export async function readBackup(file: PickedFile, job: Job): Promise<Backup> {
  const bytes = await readBytes(file, BACKUP_LIMITS.archiveMegabytes)
  const archive = isArchive(bytes) ? openArchive(bytes, BACKUP_LIMITS) : null
  if (!archive?.paths.has(BACKUP_MANIFEST)) throw new Refusal('notBackup')
  const { createdAt, sha256 } = readManifest(archive)
  const paths = [PROFILE_ENTRY, ...Object.keys(sha256)]
  const missing = paths.find((path) => !archive.paths.has(path))
  if (missing) throw new Refusal('missingEntry', { name: missing })

  const sizes = new Map<string, number>()
  const parts = new Map<string, unknown>()
  await archive.unpack(paths, job, async (name, entry) => {
    if ((await job.digest(entry)) !== sha256[name]) throw new Refusal('damagedEntry', { name })
    const section = sectionOf(name)
    if (section) parts.set(name, decode(partSchema(section), entry, name))
    else if (name === PROFILE_ENTRY) return
    else if (!isUserFilePath(name)) throw new Refusal('damagedEntry', { name })
    else if (!isTooLargeToShow(entry) && asKept(name, entry)) sizes.set(name, entry.length)
  })

  const sections = SECTION_NAMES.map((section) => [
    section,
    paths.filter((path) => sectionOf(path) === section).flatMap((path) => parts.get(path)),
  ])
  const profile = mendProfile(decodeJson(archive.read(PROFILE_ENTRY), PROFILE_ENTRY))
  if (!profile) throw new Refusal('damagedEntry', { name: PROFILE_ENTRY })
  const read: Archive['unpack'] = (wanted, step, visit) =>
    archive.unpack(wanted, step, async (name, entry) => {
      const kept = asKept(name, entry)
      if (kept) await visit(name, kept)
    })
  const files = { sizes, read }
  return { ...(Object.fromEntries(sections) as Sections), createdAt, profile, files }
}

function asKept(name: string, bytes: Uint8Array) {
  return name.endsWith('.svg') ? inertPicture({ bytes, extension: 'svg' })?.bytes : bytes
}

/** The rows are counted first, since each one that is refused costs memory. */
function partSchema(section: SectionName) {
  const row: z.ZodType = SECTIONS[section].row
  return z.array(z.unknown()).max(ROWS_PER_PART).pipe(row.array())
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
  return SECTION_NAMES.find((section) => path.startsWith(`${section}/`))
}
