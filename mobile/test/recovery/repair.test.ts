import { readFileSync } from 'node:fs'
import { afterEach, expect, test, vi } from 'vitest'
import { versionOf } from '@/db/migrate'
import { writePhrases } from '@/db/phrases'
import { draftOf, newPhrase } from '@/lib/favourites/phrase'
import { withDatabase } from '@/lib/recovery/database-files'
import { listSnapshots } from '@/lib/recovery/snapshots'
import { IDLE_MS } from '@/lib/runtime/upkeep'
import { accessStore } from '@/lib/stores/access'
import { recoveryStore } from '@/lib/stores/recovery'
import { snapshotStore } from '@/lib/stores/snapshots'
import { createTestDevice } from '../support/test-app'
import { freshInstall, installOn, relaunch, usedInstall } from '../support/transfer-app'
import { damageAround, damageHeader, damageTable } from './damage'

const reasonsOn = async ({ databaseFiles }) =>
  (await listSnapshots(databaseFiles)).map(({ reason }) => reason)

async function untold({ app }) {
  recoveryStore(app)
  await app.db.exclusively(async () => {})
  return recoveryStore(app).getState().untold
}

/** A snapshot, and after it a new favourite and a new setting. */
async function withWorkSinceSnapshot() {
  const install = await usedInstall()
  await snapshotStore(install.app).getState().take('daily')
  const atSnapshot = await install.snapshot()
  await install.phrases().save(draftOf('Made since'))
  install.settings().update({ rate: 1.4 })
  return { install, device: install.device, atSnapshot, latest: await install.snapshot() }
}

afterEach(() => vi.useRealTimers())

test.each(['ngrams', 'symbol_tiles', 'profile', 'utterances_by_time'])(
  'with a bad page in %s, the snapshot fills the gap and newer work is kept',
  async (table) => {
    const { device, latest } = await withWorkSinceSnapshot()
    await damageTable(device.connection, table)
    const next = await relaunch(device)
    expect(await next.snapshot()).toEqual(latest)
    expect(await reasonsOn(device)).toEqual(['damaged', 'daily'])
    expect(await recoveryStore(next.app).getState().findDamage()).toBe(false)
  }
)

test.each([
  ['is no database', damageHeader],
  ['is empty', (db) => db.load()],
])('a file that %s gives way to the snapshot, with the latest settings', async (_, damage) => {
  const { device, atSnapshot, latest } = await withWorkSinceSnapshot()
  damage(device.connection)
  expect(await (await relaunch(device)).snapshot()).toEqual({
    ...atSnapshot,
    profile: latest.profile,
  })
})

test('a repair that is killed as it swaps the files loses no work since the snapshot', async () => {
  const { device, latest } = await withWorkSinceSnapshot()
  await damageTable(device.connection, 'ngrams')
  await relaunch(device)
  device.connection.load()
  expect(await (await relaunch(device)).snapshot()).toEqual(latest)
})

test('a file that is cut short keeps what lies before the cut', async () => {
  const { device, latest } = await withWorkSinceSnapshot()
  device.connection.load(device.connection.image().subarray(0, -3 * 4096))
  expect(await (await relaunch(device)).snapshot()).toEqual(latest)
})

test('a damaged snapshot is passed over, and the user is told until they have read it', async () => {
  const { install, device, atSnapshot } = await withWorkSinceSnapshot()
  await snapshotStore(install.app).getState().take('import')
  const [newest, older] = await listSnapshots(device.databaseFiles)
  device.databaseFiles.images.get(newest.name).fill(0xff, 4096, 8192)
  damageHeader(device.connection)
  expect((await (await relaunch(device)).snapshot()).phrases).toEqual(atSnapshot.phrases)

  const second = await relaunch(device)
  expect(await untold(second)).toEqual({ snapshotAt: older.takenAt })
  recoveryStore(second.app).getState().acknowledge()
  expect(await untold(await relaunch(device))).toBeNull()
})

test('with no snapshot, one bad page costs only the favourites on it', async () => {
  const { app, device } = await freshInstall()
  const phrases = Array.from({ length: 1000 }, (_, n) =>
    newPhrase(`p${n}`, draftOf(`Say ${n}.`), 1)
  )
  await writePhrases(app.db, phrases)
  damageAround(device.connection, 'Say 500.')
  const next = await relaunch(device)
  const kept = new Set((await next.snapshot()).phrases.map(({ id }) => id))
  expect([...kept]).toEqual(phrases.map(({ id }) => id).filter((id) => kept.has(id)))
  expect([kept.size > 850, kept.has('p500')]).toEqual([true, false])
  expect(await untold(next)).toEqual({ snapshotAt: null })
})

test('with no room for a repair, the damaged file stays and its intact parts serve', async () => {
  const { device } = await usedInstall()
  await damageTable(device.connection, 'ngrams')
  vi.spyOn(device.databaseFiles, 'copy').mockRejectedValue(new Error('full'))
  const next = await relaunch(device)
  await expect.poll(() => next.phrases().phrases).toHaveLength(2)
})

test('damage during use: a backup holds what is intact, and a restore works after Repair', async () => {
  const install = await usedInstall()
  const whole = await install.snapshot()
  await damageTable(install.device.connection, 'ngrams')
  const file = await install.backUp(true)
  expect(install.transfer().step.message).toContain('Learned word pairs')
  const other = await freshInstall()
  await other.take('backup', file)
  expect(await other.snapshot()).toEqual({ ...whole, ngrams: [] })

  expect(await install.take('backup', file)).toBe(false)
  expect(install.transfer().step.stage).toBe('damaged')
  await recoveryStore(install.app).getState().repair()
  expect(await installOn(install.device).take('backup', file)).toBe(true)
})

test('damage during use is repaired once the app is idle with no dialog open', async () => {
  vi.useFakeTimers()
  const { app, device } = await usedInstall()
  await damageTable(device.connection, 'ngrams')
  const closeDialog = accessStore(app).getState().openDialog('rest')
  await vi.advanceTimersByTimeAsync(3 * IDLE_MS)
  expect(await reasonsOn(device)).toEqual([])
  closeDialog()
  await vi.advanceTimersByTimeAsync(IDLE_MS)
  await vi.waitFor(() => expect(device.runningApp()).not.toBe(app))
  expect(await untold(installOn(device))).toEqual({ snapshotAt: null })
})

async function deviceOfVersion1() {
  const device = await createTestDevice()
  await device.connection.execAsync(
    String(readFileSync(new URL('../released/database-1.sql', import.meta.url)))
  )
  return device
}

test('a snapshot is taken before a migration', async () => {
  const { launch, databaseFiles } = await deviceOfVersion1()
  await launch()
  const [{ name, reason }] = await listSnapshots(databaseFiles)
  expect([reason, await withDatabase(databaseFiles, name, versionOf)]).toEqual(['update', 1])
})

test('a file that was damaged under version 1 is repaired and migrated', async () => {
  const device = await deviceOfVersion1()
  await damageTable(device.connection, 'ngrams')
  const { phrases, tiles, profile } = await (await relaunch(device)).snapshot()
  expect([phrases.length, tiles.has('Cousin 1'), profile.accessMethod]).toEqual([2, true, 'switch'])
})
