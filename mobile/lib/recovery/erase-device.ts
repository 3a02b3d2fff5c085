import { TOKEN_NAMES } from '@/lib/relay/client'
import { retireTokens } from '@/lib/relay/retired-tokens'
import { SECRET_NAMES, type Services } from '@/lib/services'
import { listUserFiles } from '@/lib/user-files'
import { LIVE_DATABASE } from './database-files'

/** The closed database goes last, so that an erasing that was cut off does not look finished. */
export async function eraseDevice(services: Services) {
  const { databaseFiles, userFiles, secrets, files, errorLogFile } = services
  for (const name of await databaseFiles.list()) await databaseFiles.remove(name)
  for (const path of (await listUserFiles(userFiles)).keys()) await userFiles.remove(path)
  // The next start has the relay revoke these, or the home's access would outlive the device's.
  await retireTokens(secrets, TOKEN_NAMES)
  for (const name of SECRET_NAMES) if (name !== 'retiredTokens') await secrets.remove(name)
  await files.removeCopies()
  await errorLogFile.write('[]')
  await databaseFiles.remove(LIVE_DATABASE)
}
