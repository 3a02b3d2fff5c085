import { randomBytes } from 'node:crypto'
import fc from 'fast-check'
import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { BACKUP_MANIFEST } from '@/lib/transfer/archive/files'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { BACKUP_VERSION } from '@/lib/transfer/backup/format'
import { readBackup } from '@/lib/transfer/backup/read-backup'
import { createTestJob, fileOf, zipOf } from '../support/memory-files'
import { freshInstall, usedInstall } from '../support/transfer-app'

const good = await (await (await usedInstall()).backUp()).read()
const entries = unzipSync(good)
const backupOf = (contents) => fileOf('backup.zip', contents)
const changed = (change) => backupOf(zipOf({ ...entries, ...change }))
const rezipped = (rewrite) => backupOf(zipOf(Object.fromEntries(rewrite(Object.entries(entries)))))

async function contentsOf(file) {
  const { files, ...backup } = await readBackup(file, createTestJob())
  const photos = new Map()
  await files.read([...files.sizes.keys()], createTestJob(), async (...photo) =>
    photos.set(...photo)
  )
  return { ...backup, photos }
}

function claimingSize(size) {
  const bytes = Buffer.from(zipOf({ 'tiles/1.json': randomBytes(size / 1000) }))
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24)
  return backupOf(bytes)
}

test.each([
  ['cut off or damaged', backupOf(good.subarray(0, good.length - 40))],
  ['newer version of Glancewell', changed({ [BACKUP_MANIFEST]: { version: BACKUP_VERSION + 1 } })],
  ['“../escape.jpg” leads outside', changed({ '../escape.jpg': 'x' })],
  ['“photos\\..\\..\\a.jpg” leads outside', changed({ 'photos\\..\\..\\a.jpg': 'x' })],
  ['“/a.jpg” leads outside', changed({ '/a.jpg': 'x' })],
  ['The limit is 500 MB', { name: 'big.zip', size: 500_000_001, read: expect.unreachable }],
  ['too large once unpacked', claimingSize(1_100_000_000)],
  ['The limit for one part is 50 MB', claimingSize(60_000_000)],
  ['“photos/cousin-1.jpg” in this file is damaged', changed({ 'photos/cousin-1.jpg': 'other' })],
  ['“tiles/1.json” is missing', rezipped((all) => all.filter(([path]) => path !== 'tiles/1.json'))],
  ['not a Glancewell backup', backupOf(zipOf({ 'notes.txt': 'hello' }))],
  ['not a Glancewell backup', backupOf('hello')],
  ['This file is empty', backupOf('')],
])('refuses with "%s" and changes nothing', async (message, file) => {
  const install = await freshInstall()
  const before = await install.snapshot()
  expect(await install.take('backup', file)).toBe(false)
  expect(install.transfer().step.message).toContain(message)
  expect(await install.snapshot()).toEqual(before)
})

test('a backup that was unpacked and zipped again on a computer reads the same', async () => {
  const file = rezipped((all) => [
    ['__MACOSX/backup/._profile.json', 'x'],
    ['backup/.DS_Store', 'x'],
    ...all.reverse().map(([path, bytes]) => [`backup/${path}`, bytes]),
  ])
  const expected = await contentsOf(backupOf(good))
  expect(await contentsOf(file)).toEqual(expected)
})

test('a flipped bit is refused or does no harm', async () => {
  const expected = await contentsOf(backupOf(good))
  const flips = fc.asyncProperty(fc.nat(good.length - 1), fc.nat(7), async (at, bit) => {
    const bytes = good.slice()
    bytes[at] ^= 1 << bit
    const result = await contentsOf(backupOf(bytes)).catch((error) => error)
    if (result instanceof Refusal) return
    expect(result).toEqual({ ...expected, createdAt: expect.any(String) })
  })
  await fc.assert(flips, { seed: 6, numRuns: 400 })
})
