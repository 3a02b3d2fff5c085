import { SECRET_NAMES, type Services } from '@/lib/services'
import { listUserFiles } from '@/lib/user-files'
import { LIVE_DATABASE } from './database-files'

/** The closed database goes last, so that an erasing that was cut off does not look finished. */
export async function eraseDevice(services: Services) {
  const { databaseFiles, userFiles, secrets, files, errorLogFile } = services
  for (const name of await databaseFiles.list()) await databaseFiles.remove(name)
  for (const path of (await listUserFiles(userFiles)).keys()) await userFiles.remove(path)
  for (const name of SECRET_NAMES) await secrets.remove(name)
  await files.removeCopies()
  await errorLogFile.write('[]')
  await databaseFiles.remove(LIVE_DATABASE)
}
