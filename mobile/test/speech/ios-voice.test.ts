import { expect, test, vi } from 'vitest'
import { phoneCallStore } from '@/lib/stores/phone-calls'
import { profileStore } from '@/lib/stores/profile'
import { speechStore } from '@/lib/stores/speech'
import { voiceStore } from '@/lib/stores/voices'
import { createTestDevice } from '../support/test-app'

function permissionThatIs(answer) {
  const permission = {
    status: 'undetermined',
    check: async () => permission.status,
    request: async () => (permission.status = answer),
  }
  return permission
}

test.each([
  ['granted', ['mine', 'stock']],
  ['denied', ['stock', undefined]],
])('a Personal Voice that is %s gives the voices %j', async (answer, voiceIds) => {
  const personalVoice = permissionThatIs(answer)
  const device = await createTestDevice({ personalVoice })
  device.services.speech.listVoices = async () =>
    [
      { id: 'mine', language: 'en-US', personal: true },
      { id: 'stock', language: 'en-GB' },
    ].filter(({ personal }) => !personal || personalVoice.status === 'granted')
  const app = await device.launch()
  expect(personalVoice.status).toBe('undetermined')

  expect(await voiceStore(app).getState().choosePersonal()).toBe(answer === 'granted')
  speechStore(app).getState().say('Hello')
  device.spoken[0].onError()
  expect(device.spoken.map(({ voiceId }) => voiceId)).toEqual(voiceIds)
})

test('speech goes into calls once it is allowed, after a restart too, and until it is turned off', async () => {
  const phoneCalls = Object.assign(permissionThatIs('denied'), { sendAudio: vi.fn(async () => {}) })
  const device = await createTestDevice({ phoneCalls })
  const calls = () => phoneCallStore(device.runningApp()).getState()
  profileStore(await device.launch())
    .getState()
    .finishSetup()
  expect(await calls().turnOn()).toBe(false)

  device.setForeground(false)
  phoneCalls.status = 'granted'
  device.setForeground(true)
  await vi.waitFor(() => expect(calls().sending).toBe(true))

  phoneCalls.sendAudio.mockClear()
  await device.launch()
  await vi.waitFor(() => expect(phoneCalls.sendAudio).toHaveBeenLastCalledWith(true))
  calls().turnOff()
  await vi.waitFor(() => expect(phoneCalls.sendAudio).toHaveBeenLastCalledWith(false))
})
