import { expect, test } from 'vitest'
import { profileStore } from '@/lib/stores/profile'
import { createTestDevice } from '../support/test-app'

test('each language keeps its own voice, through a restart too', async () => {
  const device = await createTestDevice()
  const before = profileStore(await device.launch()).getState
  before().finishSetup()
  for (const change of [{ voiceId: 'anna' }, { language: 'es' }]) before().update(change)
  expect(before().profile.voiceId).toBeNull()
  before().update({ voiceId: 'lucía' })

  const after = profileStore(await device.launch()).getState
  after().update({ language: 'en' })
  expect(after().profile.voiceId).toBe('anna')
  after().update({ language: 'es' })
  expect(after().profile.voiceId).toBe('lucía')
})
