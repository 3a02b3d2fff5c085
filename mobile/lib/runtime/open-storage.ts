import type { Db } from '@/db/database'
import { migrate, MIGRATIONS, versionOf } from '@/db/migrate'
import { needsRepair, repairDatabase } from '@/lib/recovery/repair'
import { takeSnapshot } from '@/lib/recovery/snapshots'
import type { Services } from '@/lib/services'
import type { ErrorLog } from './error-log'

/** The function that it gives opens the database: checked, repaired if need be, and migrated. */
export function createStorageOpener(services: Services, log: ErrorLog) {
  // A database that will not open is tried again at each key press, but is copied only once.
  let checked = false

  return async () => {
    let connection = await services.openDatabase()
    try {
      if (!checked && (await needsRepair(connection, services.databaseFiles))) {
        await connection.closeAsync()
        // With no room for the repair, the damaged file's intact parts still serve.
        await repairDatabase(services, Date.now()).catch(log.catching('repair database'))
        connection = await services.openDatabase()
      } else if (!checked) {
        await snapshotBeforeUpdate(connection, services).catch(log.catching('take snapshot'))
      }
      checked = true
      await migrate(connection)
      return connection
    } catch (cause) {
      await connection.closeAsync().catch(log.catching('close database'))
      throw cause
    }
  }
}

async function snapshotBeforeUpdate(db: Db, { databaseFiles }: Services) {
  const version = await versionOf(db)
  if (version === 0 || version >= MIGRATIONS.length) return
  await takeSnapshot(databaseFiles, 'update', Date.now())
}
