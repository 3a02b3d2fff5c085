import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createLauncher } from '@/lib/runtime/launcher'
import { messageStore } from '@/lib/stores/message'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { openMemoryDb } from '../support/memory-db'
import { createTestDevice } from '../support/test-app'

const EVERY_STORE = Object.values(import.meta.glob('../../lib/stores/*.ts', { eager: true }))
  .flatMap(Object.entries)
  .flatMap(([name, store]) => (name.endsWith('Store') ? store : []))

beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function countListeners(...sources: [owner: object, method: string][]) {
  const listening = new Set()
  for (const [owner, method] of sources) {
    const listen = owner[method]
    owner[method] = (listener) => {
      const stop = listen(listener)
      listening.add(stop)
      return () => listening.delete(stop) && stop()
    }
  }
  return listening
}

test('a stopped app holds no timer, listener, camera, voice or database', async () => {
  const { launch, services, connection } = await createTestDevice()
  const { face, billing, speech } = services
  face.checkSupport = async () => 'supported'
  face.checkPermission = async () => 'granted'
  billing.getEntitlement = () => new Promise(() => {})
  const listening = countListeners(
    [services, 'watchOnline'],
    [services, 'watchForeground'],
    [face, 'onFrame'],
    [face, 'onEvent'],
    [billing, 'onChange']
  )
  const app = await launch()
  EVERY_STORE.forEach((store) => store(app))
  profileStore(app).getState().finishSetup()
  profileStore(app).getState().update({ accessMethod: 'headGaze' })
  noticeStore(app).getState().show({ text: 'Saved' })
  restStore(app).getState().ask('wake')
  messageStore(app).getState().edit({ type: 'words', text: 'hello' })
  messageStore(app).getState().speak()
  await vi.advanceTimersByTimeAsync(100)
  expect(listening.size).toBeGreaterThan(0)

  const releases = [
    vi.spyOn(face, 'stop'),
    vi.spyOn(speech, 'stop'),
    vi.spyOn(connection, 'closeAsync'),
  ]
  await app.stop()
  await vi.advanceTimersByTimeAsync(0)
  expect([vi.getTimerCount(), listening.size]).toEqual([0, 0])
  for (const release of releases) expect(release).toHaveBeenCalledOnce()
})

test('the app starts again on another database, and the first keeps its last write', async () => {
  const { services, connection } = await createTestDevice()
  const launcher = createLauncher(services)
  const message = () => messageStore(launcher.running.getState()!).getState()
  const restartOn = (db) =>
    launcher.restart(async () => void (services.openDatabase = async () => db))

  await restartOn(connection)
  for (const text of 'first') message().edit({ type: 'type', text })
  await restartOn(await openMemoryDb())
  expect(message().message.text).toBe('')
  await restartOn(connection)
  expect(message().message.text).toBe('first')
})

test('a draft that could not be saved is saved as the app stops', async () => {
  const { launch, connection } = await createTestDevice()
  const { edit } = messageStore(await launch()).getState()
  const full = vi.spyOn(connection, 'runAsync').mockRejectedValue(new Error('full'))
  edit({ type: 'type', text: 'hi' })
  await vi.advanceTimersByTimeAsync(100)
  full.mockRestore()
  expect(messageStore(await launch()).getState().message.text).toBe('hi')
})

test('the app comes back although the work between two starts fails', async () => {
  const launcher = createLauncher((await createTestDevice()).services)
  await expect(launcher.restart(() => Promise.reject(new Error('full')))).rejects.toThrow('full')
  expect(launcher.running.getState()?.signal.aborted).toBe(false)
})

test('the app comes back although its database never closes, and the file is left alone', async () => {
  const { services } = await createTestDevice({ openDatabase: () => new Promise(() => {}) })
  const launcher = createLauncher(services)
  const replaceFile = vi.fn()
  const outcome = launcher.restart(replaceFile).catch(({ name }) => name)
  await vi.advanceTimersByTimeAsync(30_000)
  expect(launcher.running.getState()?.signal.aborted).toBe(false)
  expect(await outcome).toBe('TimeoutError')
  expect(replaceFile).not.toHaveBeenCalled()
})

test('a database that never answers holds up the start for 8 s and no longer', async () => {
  const device = await createTestDevice({ openDatabase: () => new Promise(() => {}) })
  device.secrets.set('spareProfile', JSON.stringify({ accessMethod: 'switch' }))
  const starting = device.launch()
  await vi.advanceTimersByTimeAsync(8000)
  expect(profileStore(await starting).getState().profile.accessMethod).toBe('switch')
})
