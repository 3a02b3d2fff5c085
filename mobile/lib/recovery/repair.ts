import { z } from 'zod'
import type { Db } from '@/db/database'
import { deviceValue } from '@/db/device-values'
import { bytesInUse, isDamaged } from '@/db/integrity'
import { migrate, MIGRATIONS, versionOf } from '@/db/migrate'
import { deleteProfile } from '@/db/profile'
import { salvage } from '@/db/salvage'
import type { Services } from '@/lib/services'
import { type DatabaseFiles, LIVE_DATABASE, withDatabase } from './database-files'
import { isSetAside, listSnapshots, takeSnapshot } from './snapshots'

const REPAIRED = 'repaired.db'
const MOST_BYTES_CHECKED_AT_LAUNCH = 20_000_000

const repairSchema = z.object({ snapshotAt: z.number().nullable() })

export type Repair = z.infer<typeof repairSchema>

/** It stands until the user has been told. */
export const untoldRepair = deviceValue('untoldRepair', repairSchema.nullable())

export async function needsRepair(db: Db, files: DatabaseFiles) {
  // A file too damaged to tell its size goes on to the check.
  if (await isTooLargeToWaitFor(db).catch(() => false)) return false
  if (await isDamaged(db, 'quick_check')) return true
  // A file that was lost, or cut down to nothing, opens as a sound and empty one.
  return (await versionOf(db)) === 0 && (await listSnapshots(files)).length > 0
}

/**
 * Checking years of data would hold up the first screen for a second, so such a file is checked
 * once a read or write fails. It is always checked before a migration.
 */
async function isTooLargeToWaitFor(db: Db) {
  const isLarge = (await bytesInUse(db)) > MOST_BYTES_CHECKED_AT_LAUNCH
  return isLarge && (await versionOf(db)) === MIGRATIONS.length
}

/**
 * Sets the closed database aside. In its place comes the newest good snapshot, with every row
 * that can still be read laid over it. Until the last step, the database itself is not changed.
 */
export async function repairDatabase({ databaseFiles: files, secrets }: Services, now: number) {
  const setAside = await takeSnapshot(files, 'damaged', now)
  const snapshot = await newestGoodSnapshot(files)
  if (snapshot) await files.copy(snapshot.name, REPAIRED)

  await withDatabase(files, REPAIRED, async (repaired) => {
    const incomplete = await withDatabase(files, setAside, (damaged) =>
      salvageAtItsVersion(damaged, repaired)
    )
    // A kill during an earlier repair's last step leaves no database, and its rows set aside.
    const [, earlier] = await listSnapshots(files)
    if (!incomplete && earlier && isSetAside(earlier)) {
      await withDatabase(files, earlier.name, (damaged) => salvageAtItsVersion(damaged, repaired))
    }
    await migrate(repaired)
    // The snapshot may hold a way of selecting that the user has since lost. The spare is current.
    const settingsLost = incomplete?.includes('profile') ?? true
    if (settingsLost && (await secrets.read('spareProfile'))) await deleteProfile(repaired)
    await untoldRepair.write(repaired, { snapshotAt: snapshot?.takenAt ?? null })
  })
  await files.copy(REPAIRED, LIVE_DATABASE)
  await files.remove(REPAIRED)
}

async function newestGoodSnapshot(files: DatabaseFiles) {
  for (const snapshot of await listSnapshots(files)) {
    if (isSetAside(snapshot)) continue
    const isGood = async (db: Db) =>
      !(await isDamaged(db, 'integrity_check')) && (await versionOf(db)) > 0
    if (await withDatabase(files, snapshot.name, isGood)) return snapshot
  }
  return null
}

/** Null when nothing can be read at all. */
async function salvageAtItsVersion(damaged: Db, repaired: Db) {
  // With this, SQLite also reads a file that is cut short, or whose list of tables has a fault.
  const lenient = damaged.execAsync('PRAGMA writable_schema = ON')
  const version = await lenient.then(() => versionOf(damaged)).catch(() => 0)
  if (version < Math.max(1, await versionOf(repaired))) return null
  await migrate(repaired, MIGRATIONS.slice(0, version))
  await repaired.execAsync('PRAGMA foreign_keys = OFF')
  return salvage(damaged, repaired)
}
