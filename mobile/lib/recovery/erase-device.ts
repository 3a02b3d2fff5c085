import { SET_FOLDER } from '@/lib/picture-sets/picture-set'
import { TOKEN_NAMES } from '@/lib/relay/client'
import { retireTokens } from '@/lib/relay/retired-tokens'
import { SECRET_NAMES, type Secrets, type Services } from '@/lib/services'
import { listUserFiles } from '@/lib/user-files'
import { LIVE_DATABASE } from './database-files'

/** The closed database goes last, so that an erasing that was cut off does not look finished. */
export async function eraseDevice(services: Services) {
  const { databaseFiles, userFiles, secrets, files, errorLogFile } = services
  for (const name of await databaseFiles.list()) await databaseFiles.remove(name)
  for (const path of (await listUserFiles(userFiles)).keys()) await userFiles.remove(path)
  for (const [path] of await userFiles.list(SET_FOLDER)) await userFiles.remove(path)
  await forgetSecrets(secrets)
  await files.removeCopies()
  await errorLogFile.write('[]')
  await databaseFiles.remove(LIVE_DATABASE)
}

export async function forgetSecrets(secrets: Secrets) {
  // The app has the relay revoke these as it starts, or the home's access would outlive the device's.
  await retireTokens(secrets, TOKEN_NAMES)
  for (const name of SECRET_NAMES) if (name !== 'retiredTokens') await secrets.remove(name)
}
