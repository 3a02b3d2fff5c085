import { expect, test, vi } from 'vitest'
import { migrate, MIGRATIONS } from '@/db/migrate'
import { needsRepair } from '@/lib/recovery/repair'
import { openMemoryDb } from '../support/memory-db'

test.each([
  [1, MIGRATIONS.length, true],
  [25, MIGRATIONS.length, false],
  [25, 1, true],
])('%i MB at version %i is read whole at launch: %s', async (megabytes, version, checked) => {
  const db = await openMemoryDb()
  await migrate(db, MIGRATIONS.slice(0, version))
  await db.execAsync(`CREATE TABLE filling AS SELECT zeroblob(${megabytes * 1_000_000})`)
  const asked = vi.spyOn(db, 'getFirstAsync')
  expect(await needsRepair(db, { list: async () => [] })).toBe(false)
  expect(asked.mock.calls.some(([sql]) => sql.includes('quick_check'))).toBe(checked)
})
