import { readFileSync } from 'node:fs'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { listExchanges } from '@/db/assistant-exchanges'
import { listLatestChatMessages } from '@/db/chat-messages'
import { listDevices } from '@/db/devices'
import { listQueuedCommands } from '@/db/queued-commands'
import { entitlementStore } from '@/lib/stores/entitlement'
import { linkStore } from '@/lib/stores/link'
import { messageStore } from '@/lib/stores/message'
import { relayStore } from '@/lib/stores/relay'
import { openMemoryDb } from '../support/memory-db'
import { fileOf } from '../support/memory-files'
import { freshInstall } from '../support/transfer-app'

// The two files stand for users' phones and backups. When a test fails, change the app, not them.
const frozen = (name) => readFileSync(new URL(name, import.meta.url))

const COLUMNS = `SELECT tables.name AS tableName, columns.name, columns.type
  FROM sqlite_schema tables, pragma_table_info(tables.name) columns ORDER BY 1, 2`

async function fromDatabase() {
  const connection = await openMemoryDb()
  await connection.execAsync(String(frozen('database-1.sql')))
  const billing = { getEntitlement: () => Promise.reject(Error()), onChange: () => () => {} }
  // Offline, and just after the file's queued command was chosen, so that the command stays queued.
  const watchOnline = (listener) => (listener(false), () => {})
  const [queued] = await connection.getAllAsync('SELECT created_at FROM queued_commands', [])
  vi.setSystemTime(queued.created_at)
  onTestFinished(vi.useRealTimers)
  return freshInstall({ openDatabase: async () => connection, watchOnline, billing })
}

async function fromBackup() {
  const install = await freshInstall()
  expect(await install.take('backup', fileOf('backup.zip', frozen('backup-1.zip')))).toBe(true)
  return install
}

describe.each([
  ['database', fromDatabase],
  ['backup', fromBackup],
])('a version 1 %s', (_, open) => {
  test('keeps the settings, favourites, words, learning and history', async () => {
    expect(await (await open()).snapshot()).toMatchObject({
      profile: { accessMethod: 'switch', switchCount: 2, scanMs: 2500, rate: 0.8 },
      phrases: [
        { label: 'Water', text: 'I need water', category: 'Needs' },
        { text: 'Good night, Zoë 🌙' },
      ],
      words: [{ word: 'Siobhán', sayAs: 'shiv awn' }],
      learnedWords: [{ word: 'rooibos', frequency: 4 }],
      ngrams: [{ context: 'want', next: 'rooibos', count: 4 }],
      learnedMessages: [{ text: 'I want rooibos', count: 4 }],
      history: [{ text: 'I want rooibos', wasOffline: true }],
    })
  })

  test('keeps its own page, and its edits to starter tiles', async () => {
    const { symbols } = await open()
    await symbols().reload()
    const cell = (page, position) => symbols().vocabulary.grids.get(page).cells.get(position)
    const start = [...symbols().vocabulary.grids.get('starter:start').cells.values()]
    expect(start.filter(({ label }) => ['I', 'you'].includes(label))).toEqual([])
    expect(cell('starter:start', 0).label).toBe('Sam')
    expect(cell('starter:topics', 4).opensPageId).toBe('family')
    expect(cell('family', 2).picture).toBe('photo:photos/cousin-1.jpg')
  })
})

test('the backup keeps its photos', async () => {
  const photo = await (await fromBackup()).photos.read('photos/cousin-1.jpg')
  expect(new TextDecoder().decode(photo)).toBe('pixels of Cousin 1')
})

test('the database keeps the draft, plan, link, home and conversations', async () => {
  const { app } = await fromDatabase()
  await entitlementStore(app).getState().refresh()
  await linkStore(app).getState().loaded
  expect(messageStore(app).getState().message.text).toBe('I want ')
  expect(entitlementStore(app).getState().entitlement.status).toBe('lifetime')
  expect(linkStore(app).getState()).toMatchObject({ status: 'linked', hasHome: true })
  expect((await relayStore(app).getState().client()).address).toBe('https://relay.example.org')

  expect(await listExchanges(app.db, 9)).toMatchObject([{ replyText: 'Now: sunny, 18°C.' }])
  expect(await listDevices(app.db)).toMatchObject([{ state: { head: 20 } }, { kind: 'light' }])
  expect(await listQueuedCommands(app.db)).toMatchObject([{ command: { action: 'power' } }])
  expect(await listLatestChatMessages(app.db, 9)).toMatchObject([
    { body: 'How do I slow the scan?' },
    { fromUser: false },
  ])
})

test('the database is migrated to the same columns as a new one', async () => {
  const [old, fresh] = [await fromDatabase(), await freshInstall()]
  const columnsOf = ({ app }) => app.db.getAllAsync(COLUMNS, [])
  expect(await columnsOf(old)).toEqual(await columnsOf(fresh))
})
