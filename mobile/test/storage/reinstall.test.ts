import { expect, test } from 'vitest'
import { lockStore } from '@/lib/stores/lock'
import { profileStore } from '@/lib/stores/profile'
import { createTestDevice } from '../support/test-app'

/** An empty database, beside the keychain of a switch user with a PIN and a linked home. */
async function startOnOldKeychain(isNewInstall: boolean) {
  const before = await createTestDevice()
  const used = await before.launch()
  profileStore(used).getState().update({ accessMethod: 'switch' })
  profileStore(used).getState().finishSetup()
  await lockStore(used).getState().setPin('2580')
  await used.stop()
  for (const name of ['stopToken', 'matterKeys']) before.secrets.set(name, 'https://relay.test old')

  const after = await createTestDevice({ secrets: before.services.secrets })
  after.databaseFiles.isNewInstall = () => isNewInstall
  const app = await after.launch()
  return { settings: profileStore(app).getState(), names: [...before.secrets.keys()] }
}

test("a new install forgets the last user's secrets, and begins with Setup", async () => {
  const { settings, names } = await startOnOldKeychain(true)
  expect(settings).toMatchObject({ setupDone: false, profile: { accessMethod: 'touch' } })
  expect(names).toEqual([])
})

test('an emptied database is no new install, and the user keeps their method and PIN', async () => {
  const { settings, names } = await startOnOldKeychain(false)
  expect(settings).toMatchObject({ setupDone: true, profile: { accessMethod: 'switch' } })
  expect(names).toContain('supporterPin')
})
