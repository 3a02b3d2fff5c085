import { afterEach, expect, test, vi } from 'vitest'
import { writeExchange } from '@/db/assistant-exchanges'
import { draftOf } from '@/lib/favourites/phrase'
import { listSnapshots } from '@/lib/recovery/snapshots'
import { IDLE_MS } from '@/lib/runtime/upkeep'
import { assistantStore } from '@/lib/stores/assistant'
import { erasureStore } from '@/lib/stores/erasure'
import { eyesStore } from '@/lib/stores/eyes'
import { lockStore } from '@/lib/stores/lock'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { recoveryStore } from '@/lib/stores/recovery'
import { snapshotStore } from '@/lib/stores/snapshots'
import { userFileStore } from '@/lib/stores/user-files'
import { DAY_MS } from '@/lib/utils/time'
import { freshInstall, installOn, relaunch, usedInstall } from '../support/transfer-app'
import { damageTable } from './damage'

const takeDaily = ({ app }) => snapshotStore(app).getState().take('daily')

function filesHolding({ connection, databaseFiles }, text) {
  const images = [connection.image(), ...databaseFiles.images.values()]
  return images.filter((image) => Buffer.from(image).includes(text)).length
}

async function passDays(days) {
  vi.setSystemTime(Date.now() + days * DAY_MS)
  await vi.advanceTimersByTimeAsync(2 * IDLE_MS)
}

afterEach(() => vi.useRealTimers())

test('one is taken each day while the app is idle, and three are kept whatever the clock does', async () => {
  vi.useFakeTimers()
  const { device, settings } = await freshInstall()
  settings().finishSetup()
  const numbers = async () =>
    (await listSnapshots(device.databaseFiles)).map(({ number }) => number)
  await vi.advanceTimersByTimeAsync(IDLE_MS / 2)
  expect(await numbers()).toEqual([])
  for (const days of [0, 0.5]) await passDays(days)
  expect(await numbers()).toEqual([1])
  for (const days of [0.5, 1, 4000, -9000]) await passDays(days)
  expect(await numbers()).toEqual([5, 4, 3])
})

test('going back brings the photos too, and can itself be taken back', async () => {
  const install = await usedInstall()
  const { device, editor, phrases, settings } = install
  await takeDaily(install)
  const earlier = await install.snapshot()
  await editor.revise(install.tile('Cousin 0'), { picture: null })
  await phrases().save(draftOf('Made since'))
  settings().update({ rate: 1.4 })
  const next = await relaunch(device)
  await userFileStore(next.app).getState().sweep()
  const later = await next.snapshot()

  for (const expected of [earlier, later]) {
    await next.transfer().openSnapshot((await listSnapshots(device.databaseFiles))[0])
    expect(await next.transfer().accept()).toBe(true)
    expect(await next.snapshot()).toEqual(expected)
  }
})

test('a run of imports pushes out no snapshot of another kind', async () => {
  const install = await usedInstall()
  await takeDaily(install)
  await install.take('backup', await install.backUp())
  for (const word of ['one', 'two', 'three', 'four']) {
    await install.transfer().pasteList(word)
    await install.transfer().accept()
  }
  const snapshots = await listSnapshots(install.device.databaseFiles)
  expect(snapshots.map(({ reason }) => reason)).toEqual(['import', 'import', 'restore', 'daily'])
})

test('what is cleared leaves no trace in a snapshot, a damaged one or a file set aside', async () => {
  const first = await usedInstall()
  const { device } = first
  await takeDaily(first)
  await takeDaily(first)
  await damageTable(device.connection, 'ngrams')
  const { app } = await relaunch(device)
  const [, , oldest] = await listSnapshots(device.databaseFiles)
  device.databaseFiles.images.get(oldest.name).fill(0xff, 0, 100)
  expect(filesHolding(device, 'rooibos')).toBe(4)

  for (const of of ['history', 'learning']) await erasureStore(app).getState().erase({ of })
  expect([filesHolding(device, 'rooibos'), filesHolding(device, 'I need water')]).toEqual([0, 2])
})

test.each([
  ['clearing the conversation', (app) => assistantStore(app).getState().clear(), []],
  [
    'forgetting the word',
    (app) => erasureStore(app).getState().erase({ of: 'word', word: 'zorblin', language: 'en' }),
    ['What day is it?'],
  ],
])('%s takes what the assistant heard or said from every file', async (_, erase, left) => {
  const first = await freshInstall()
  const texts = [
    ['Who is Zorblin?', null],
    ['Who rang?', 'Zorblin did.'],
    ['What day is it?', 'Friday.'],
  ]
  for (const [requestText, replyText] of texts) {
    const rest = { status: 'answered', failureReason: null, createdAt: 1 }
    await writeExchange(first.app.db, { id: requestText, requestText, replyText, ...rest })
  }
  await takeDaily(first)
  const { app, device } = await relaunch(first.device)
  const assistant = assistantStore(app).getState
  await vi.waitUntil(() => assistant().ready)
  expect(filesHolding(device, 'Zorblin')).toBe(2)
  await erase(app)
  expect(filesHolding(device, 'Zorblin')).toBe(0)
  expect(assistant().exchanges.map(({ requestText }) => requestText)).toEqual(left)
})

test('what is forgotten of the eyes leaves the snapshots too', async () => {
  const install = await freshInstall()
  const { app, device } = install
  const { forget } = eyesStore(app).getState()
  await app.db.runAsync("INSERT INTO device_values VALUES ('eyes', '[0.123456]')", [])
  await takeDaily(install)
  expect(filesHolding(device, '0.123456')).toBe(2)
  forget()
  await snapshotStore(app).getState().reload()
  expect(filesHolding(device, '0.123456')).toBe(0)
})

async function withDeletions() {
  const install = await usedInstall()
  const { editor, phrases, words, symbols } = install
  await takeDaily(install)
  await editor.removePage(symbols().library.page('family'))
  await editor.removeTile(install.tile('Sam'))
  await phrases().remove(phrases().phrases[0])
  await words().remove(words().words[0])
  return install
}

const DELETED = ['Cousin', 'Family', 'Sam', 'I need water', 'shiv awn']

test('emptying Recently deleted erases it and its photos, from the snapshots too', async () => {
  const { app, device, photos, symbols } = await withDeletions()
  const { vocabulary } = symbols()
  expect(await recentlyDeletedStore(app).getState().empty()).toBe(true)
  expect(DELETED.filter((text) => filesHolding(device, text) > 0)).toEqual([])
  expect(photos.files.size).toBe(0)
  expect(symbols().vocabulary).toEqual(vocabulary)
})

test('Recently deleted empties by itself at 30 days, and the photos go with the last snapshot', async () => {
  vi.useFakeTimers()
  const { app, photos } = await withDeletions()
  const rows = () =>
    app.db.getAllAsync(
      "SELECT id FROM phrases WHERE deleted_at UNION SELECT id FROM symbol_tiles WHERE label != ''",
      []
    )
  await passDays(29)
  expect(await rows()).toHaveLength(7)
  await passDays(1)
  expect([await rows(), photos.files.size]).toEqual([[], 3])
  for (let day = 0; day < 3; day++) await passDays(1)
  expect(photos.files.size).toBe(0)
})

test('erasing everything leaves the device as it was new', async () => {
  const install = await usedInstall()
  const { app, device } = install
  await takeDaily(install)
  await lockStore(app).getState().setPin('4821')
  for (const name of ['refreshToken', 'supportToken']) device.secrets.set(name, ' token')
  app.log.record('something', new Error())

  await recoveryStore(app).getState().eraseEverything()
  const next = installOn(device)
  expect(await next.snapshot()).toEqual(await (await freshInstall()).snapshot())
  expect(next.settings().setupDone).toBe(false)
  expect([...device.secrets.keys(), ...device.databaseFiles.images.keys()]).toEqual([
    'retiredTokens',
  ])
  expect(await device.services.errorLogFile.read()).not.toContain('something')
})
