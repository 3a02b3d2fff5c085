import type { Db } from '@/db/database'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'
import { type Context, rowsToAdd } from './add'
import { gatherSections } from './gather'
import { inParts, type Section, SECTION_NAMES, SECTIONS, type Sections } from './sections'

export const RESTORE_MODES = ['add', 'replace'] as const

export type RestoreMode = (typeof RESTORE_MODES)[number]

/** What a backup is compared with. The other sections merge by themselves as they are written. */
export async function gatherHeld(db: Db, job: Job) {
  const compared = await gatherSections(
    db,
    ['phrases', 'quickPhrases', 'notes', 'words', 'learnedWords', 'pages', 'tiles', 'recordings'],
    job
  )
  if (compared.failures.length > 0) throw compared.failures[0]
  return compared.sections
}

export async function restoreSections(
  tx: Db,
  backup: Sections,
  mode: RestoreMode,
  context: Context,
  job: Job
) {
  const rows = mode === 'add' ? rowsToAdd(await gatherHeld(tx, job), backup, context) : backup
  const steps = SECTION_NAMES.flatMap((name) => {
    const { write, clear }: Section<unknown> = SECTIONS[name]
    const writes = inParts<unknown>(rows[name]).map((part) => () => write(tx, part))
    return mode === 'replace' && clear ? [() => clear(tx, rows[name]), ...writes] : writes
  })
  await forEachPaced(steps, job, (step) => step())
}
