import type { Db } from '@/db/database'
import { filesInUse } from '@/db/files-in-use'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'
import { type FileBatch, listUserFiles, type UserFiles } from '@/lib/user-files'
import { inParts, SECTION_NAMES, type SectionName, SECTIONS, type Sections } from './sections'

/**
 * Reads the named sections, and leaves the others empty. Damage costs only the rows that it touches,
 * and `incomplete` names their sections. It rejects when no section can be read.
 */
export async function gatherSections(db: Db, names: SectionName[], job: Job) {
  const gathered = new Map(SECTION_NAMES.map((name) => [name, [] as unknown[]]))
  const failures = new Map<SectionName, unknown>()
  const garbled = new Set<SectionName>()
  for (const name of names) {
    const { read, row: schema } = SECTIONS[name]
    async function take(rows: unknown[]) {
      for (const part of inParts(rows)) {
        // One row that a restore would refuse would cost the user all the others.
        for (const { data, error } of part.map((row) => schema.safeParse(row))) {
          if (error) garbled.add(name)
          else gathered.get(name)!.push(data)
        }
        await job.advance(0)
      }
    }
    await read(db, take).catch((cause) => failures.set(name, cause))
    await job.advance(0)
  }
  if (failures.size === names.length) throw failures.get(names[0])
  return {
    sections: Object.fromEntries(gathered) as Sections,
    incomplete: names.filter((name) => failures.has(name) || garbled.has(name)),
    failures: [...failures.values()],
  }
}

/** The files that the database names. When that cannot be read, all of them. */
export async function gatherFiles(db: Db, userFiles: UserFiles): Promise<FileBatch> {
  const used = await filesInUse(db).catch(() => null)
  const stored = [...(await listUserFiles(userFiles))]
  return {
    sizes: new Map(stored.filter(([path]) => used?.has(path) ?? true)),
    read: (paths, job, visit) =>
      forEachPaced(paths, job, async (path) => {
        const bytes = await userFiles.read(path)
        if (bytes) await visit(path, bytes)
      }),
  }
}
