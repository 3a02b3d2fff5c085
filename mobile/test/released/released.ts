import { readFileSync } from 'node:fs'
import { onTestFinished, vi } from 'vitest'
import { fileOf } from '../support/memory-files'
import { createTestDevice } from '../support/test-app'
import { freshInstall, relaunch } from '../support/transfer-app'

/** The files stand for users' phones and backups. When a test fails, change the app, not them. */
export const frozen = (name: string) => readFileSync(new URL(name, import.meta.url))

export async function fromDatabase(version: number) {
  const billing = { getEntitlement: () => Promise.reject(Error()), onChange: () => () => {} }
  const device = await createTestDevice({ billing })
  await device.connection.execAsync(String(frozen(`database-${version}.sql`)))
  const secrets = JSON.parse(String(frozen(`secrets-${version}.json`)))
  for (const [name, value] of Object.entries(secrets)) device.secrets.set(name, value)

  // The file names a relay, which must never be called.
  device.setOnline(false)
  vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'))
  // Any later, and the file's queued command would have expired.
  const queued = await device.connection.getFirstAsync('SELECT created_at FROM queued_commands', [])
  vi.setSystemTime(queued.created_at)
  onTestFinished(vi.useRealTimers)
  return relaunch(device)
}

export async function fromBackup(version: number) {
  const install = await freshInstall()
  const file = fileOf('backup.zip', frozen(`backup-${version}.zip`))
  if (!(await install.take('backup', file))) throw new Error('The backup was refused.')
  return install
}
