import { expect, test } from 'vitest'
import { createDatabase } from '@/db/database'
import { migrate } from '@/db/migrate'
import { readProfile } from '@/db/profile'
import { messageStore } from '@/lib/stores/message'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { openMemoryDb } from '../support/memory-db'
import { createTestDevice } from '../support/test-app'

const FIRST = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')"

const failure = () => Promise.reject(new Error('disk I/O error'))

test('a migration that stops half way changes nothing, and runs whole the next time', async () => {
  const db = await openMemoryDb()
  await expect(migrate(db, [FIRST, 'DELETE FROM notes; SELECT * FROM missing'])).rejects.toThrow(
    'missing'
  )
  await migrate(db, [FIRST, 'ALTER TABLE notes ADD size DEFAULT 1'])
  expect(await db.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept', size: 1 }])
  await expect(migrate(db, [FIRST])).rejects.toThrow('The database is version 2')
})

test('a write made during a failing transaction is not rolled back with it', async () => {
  const db = createDatabase(openMemoryDb)
  await db.execAsync(FIRST)
  const doomed = db.transaction((tx) => tx.execAsync('DELETE FROM notes').then(failure))
  const beside = db.runAsync('INSERT INTO notes VALUES (?)', ['added'])
  await expect(doomed).rejects.toThrow('disk')
  await beside
  expect(await db.getAllAsync('SELECT * FROM notes', [])).toEqual([
    { text: 'kept' },
    { text: 'added' },
  ])
})

test('a storage failure is shown and never stops speech, and saving resumes after it', async () => {
  const device = await createTestDevice()
  const app = await device.launch()
  const { edit, speak } = messageStore(app).getState()
  const { runAsync } = device.connection
  device.connection.runAsync = failure
  edit({ type: 'words', text: 'Help' })
  speak()
  expect(device.spoken).toMatchObject([{ text: 'Help' }])
  await expect.poll(() => noticeStore(app).getState().notice?.text).toContain('could not save')

  device.connection.runAsync = runAsync
  edit({ type: 'words', text: 'Better' })
  const reopened = messageStore(await device.launch())
  expect(reopened.getState().message.text).toBe('Better ')
})

test('when the database will not open, the user keeps their own way of selecting', async () => {
  const device = await createTestDevice()
  const first = profileStore(await device.launch()).getState()
  first.update({ accessMethod: 'switch', scanMs: 2500 })
  first.finishSetup()
  await expect.poll(() => readProfile(device.connection)).not.toBeNull()

  const { openDatabase } = device.services
  device.services.openDatabase = failure
  const app = await device.launch()
  const settings = profileStore(app).getState
  expect(settings()).toMatchObject({
    setupDone: true,
    profile: { accessMethod: 'switch', scanMs: 2500 },
  })

  device.services.openDatabase = openDatabase
  settings().update({ scanMs: 400 })
  expect(await readProfile(app.db)).toMatchObject({ scanMs: 2500 })
})
