import { migrate, MIGRATIONS, versionOf } from '@/db/migrate'
import { needsRepair, repairDatabase } from '@/lib/recovery/repair'
import { pruneSnapshots, takeSnapshot } from '@/lib/recovery/snapshots'
import type { Services } from '@/lib/services'
import type { ErrorLog } from './error-log'

/** Gives the database checked, repaired if it was damaged, and migrated. */
export async function openStorage(services: Services, log: ErrorLog) {
  const { databaseFiles } = services
  let connection = await services.openDatabase()
  try {
    if (await needsRepair(connection, databaseFiles)) {
      await connection.closeAsync()
      // With no room for the repair, the damaged file's intact parts still serve.
      await repairDatabase(services, Date.now()).catch(log.catching('repair database'))
      connection = await services.openDatabase()
    } else {
      const version = await versionOf(connection)
      if (version > 0 && version < MIGRATIONS.length) {
        await snapshotBeforeUpdate(services).catch(log.catching('take snapshot'))
      }
    }
    await migrate(connection)
    return connection
  } catch (cause) {
    await connection.closeAsync().catch(log.catching('close database'))
    throw cause
  }
}

/** A migration that fails is tried again by each call, and its snapshots must not pile up. */
async function snapshotBeforeUpdate({ databaseFiles }: Services) {
  await takeSnapshot(databaseFiles, 'update', Date.now())
  await pruneSnapshots(databaseFiles, Date.now())
}
