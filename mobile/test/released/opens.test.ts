import { createHash } from 'node:crypto'
import { strFromU8, unzipSync } from 'fflate'
import { describe, expect, test, vi } from 'vitest'
import { listExchanges } from '@/db/assistant-exchanges'
import { listLatestChatMessages } from '@/db/chat-messages'
import { listDevices } from '@/db/devices'
import { migrate, MIGRATIONS } from '@/db/migrate'
import { listQueuedCommands } from '@/db/queued-commands'
import { callStore } from '@/lib/stores/call'
import { collectionStore } from '@/lib/stores/collection'
import { draftStore } from '@/lib/stores/drafts'
import { entitlementStore } from '@/lib/stores/entitlement'
import { homeChoiceStore } from '@/lib/stores/home-choices'
import { linkStore } from '@/lib/stores/link'
import { localDeviceStore } from '@/lib/stores/local-devices'
import { lockStore } from '@/lib/stores/lock'
import { messageStore } from '@/lib/stores/message'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { relayStore } from '@/lib/stores/relay'
import { reminderStore } from '@/lib/stores/reminders'
import { restStore } from '@/lib/stores/rest'
import { skillStore } from '@/lib/stores/skill'
import { upnpStore } from '@/lib/stores/upnp'
import { openMemoryDb } from '../support/memory-db'
import { fromBackup, fromDatabase, frozen } from './released'

const COLUMNS = `SELECT tables.name AS tableName, columns.name, columns.type
  FROM sqlite_schema tables, pragma_table_info(tables.name) columns ORDER BY 1, 2`
const INDEXES = "SELECT name, sql FROM sqlite_schema WHERE type = 'index' ORDER BY 1"

/** Each is one install: its database, the backup that it exported, and the labels in some cells. */
const INSTALLS = [
  {
    database: 1,
    backup: 1,
    cells: {
      'Core words': { 0: 'Sam', 12: undefined },
      Topics: { 4: 'Family' },
      Family: { 0: 'Cousin 0', 2: 'Cousin 1' },
    },
  },
  {
    database: 6,
    backup: 2,
    cells: {
      'Core words': { 0: 'I', 24: 'Dad' },
      People: { 0: 'Mam', 12: 'it' },
      Food: { 13: 'lassi', 25: undefined },
      Topics: { 37: 'Cousins' },
      Cousins: { 13: 'Pip' },
      Garden: { 0: 'rake' },
    },
  },
]

/** Read with none of the app's code. */
function contentsOf(backup) {
  const entries = Object.entries(unzipSync(new Uint8Array(frozen(`backup-${backup}.zip`))))
  const parts = entries.filter(([path]) => /^(profile|\w+\/\d+)\.json$/.test(path))
  return {
    sections: Object.fromEntries(
      parts.map(([path, bytes]) => [path.split(/[/.]/)[0], JSON.parse(strFromU8(bytes))])
    ),
    files: new Map(entries.filter(([path]) => !path.endsWith('.json'))),
  }
}

describe.each(INSTALLS)('database $database and backup $backup', ({ database, backup, cells }) => {
  test.each([
    ['database', () => fromDatabase(database)],
    ['backup', () => fromBackup(backup)],
  ])("the %s keeps every setting and all of the user's work, in its place", async (_, open) => {
    const { snapshot, symbols } = await open()
    await symbols().reload()
    const { tiles, ...sections } = contentsOf(backup).sections
    const opened = await snapshot()
    expect(opened).toMatchObject(sections)
    expect(tiles.map(({ id }) => opened.tiles.get(id))).toMatchObject(tiles)

    const grids = [...symbols().vocabulary.grids.values()]
    for (const [name, labels] of Object.entries(cells)) {
      const grid = grids.find(({ page }) => page.name === name)
      const seen = Object.keys(labels).map((position) => grid.cells.get(Number(position))?.label)
      expect(seen, name).toEqual(Object.values(labels))
    }
  })

  test('the backup keeps its files', async () => {
    expect((await fromBackup(backup)).photos.files).toEqual(contentsOf(backup).files)
  })

  test('the database keeps the draft, plan, PIN, link, home and support chat', async () => {
    const { app } = await fromDatabase(database)
    await entitlementStore(app).getState().refresh()
    await linkStore(app).getState().loaded
    expect(messageStore(app).getState().message.text).toBe('I want ')
    expect(entitlementStore(app).getState().entitlement.status).toBe('lifetime')
    expect(await lockStore(app).getState().openByPin('2580')).toBe(true)
    expect(linkStore(app).getState()).toMatchObject({ status: 'linked', hasHome: true })

    const bed = (await listDevices(app.db)).find(({ kind }) => kind === 'bed')
    expect(bed).toMatchObject({ room: 'Bedroom', state: { head: 20 } })
    expect(await listQueuedCommands(app.db)).toMatchObject([{ command: { action: 'power' } }])
    expect(await listLatestChatMessages(app.db, 9)).toMatchObject([
      { body: 'How do I slow the scan?' },
      { fromUser: false },
    ])
  })

  test('migrating keeps every row, and gives the columns and indexes of a new database', async () => {
    const [old, fresh] = [await openMemoryDb(), await openMemoryDb()]
    await old.execAsync(String(frozen(`database-${database}.sql`)))
    const tables = await old.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", [])
    const rows = () =>
      Promise.all(tables.map(({ name }) => old.getAllAsync(`SELECT * FROM ${name}`, [])))
    const before = await rows()
    expect(before).not.toContainEqual([])
    await Promise.all([migrate(old), migrate(fresh)])

    expect(await rows()).toMatchObject(before)
    for (const query of [COLUMNS, INDEXES])
      expect(await old.getAllAsync(query, [])).toEqual(await fresh.getAllAsync(query, []))
  })
})

test('database 1 keeps its own relay, and what was asked', async () => {
  const { app } = await fromDatabase(1)
  expect((await relayStore(app).getState().client()).address).toBe('https://relay.example.org')
  expect(await listExchanges(app.db, 9)).toMatchObject([{ replyText: 'Now: sunny, 18°C.' }])
})

test('database 6 keeps what was deleted, and all that belongs to the device', async () => {
  const { app, phrases, symbols } = await fromDatabase(6)
  const stateOf = (store) => store(app).getState()
  // A store logs a stored value that it cannot read, and the log is checked last.
  for (const store of [collectionStore, skillStore, upnpStore]) store(app)

  await vi.waitFor(() => {
    expect(stateOf(callStore).call).not.toBeNull()
    expect(stateOf(restStore).resting).toBe(true)
    expect(stateOf(draftStore).drafts.note).toBe('hi')
    expect(stateOf(reminderStore).reminders).toMatchObject([{ note: 'take my tablets' }])
    expect(stateOf(homeChoiceStore).ticks).toMatchObject([{ name: 'Good night' }])
    expect(stateOf(localDeviceStore).devices).toMatchObject([{ name: 'TV' }])
  })
  expect(await listExchanges(app.db, 9)).toContainEqual(
    expect.objectContaining({ replyText: 'Done. Floor lamp on.' })
  )
  const kinds = [phrases().deletable, symbols().deletedTiles, symbols().deletedPages]
  const deleted = await stateOf(recentlyDeletedStore).list(kinds)
  expect(deleted.map(({ label }) => label)).toEqual([
    'Clothes',
    'juice',
    'milk',
    'Turn the radio off.',
  ])
  expect(app.log.entries.getState().filter(({ code }) => code.startsWith('ZodError'))).toEqual([])
})

test('the released migrations are as they were released', () => {
  const released = [
    'bf0a510c17c7',
    'fb825f3773b5',
    '00de42e5df52',
    '9e803d470739',
    '7921ded5dbe4',
    '8b310e3d0282',
  ]
  const digestOf = (sql) => createHash('sha256').update(sql).digest('hex').slice(0, 12)
  expect(MIGRATIONS.slice(0, released.length).map(digestOf)).toEqual(released)
})
