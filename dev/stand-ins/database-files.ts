import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite'
import { type DatabaseFiles, LIVE_DATABASE } from '@/lib/recovery/database-files'
import { browserUserFiles as storage } from './user-files'

const FOLDER = 'snapshots'
const ALONE = { useNewConnection: true }

/**
 * In a browser expo-sqlite has room for six files and gives no path to them. So a copy is kept as
 * bytes, and opened in memory.
 */
export const browserDatabaseFiles: DatabaseFiles = {
  // As on Android, a reinstall leaves no secret to forget.
  isNewInstall: () => false,
  list: async () => (await storage.list(FOLDER)).map(([path]) => path.split('/')[1]),
  async open(name) {
    const db = await openInMemory(await read(name))
    const close = db.closeAsync.bind(db)
    db.closeAsync = async () => {
      const bytes = await db.serializeAsync().catch(() => null)
      await close()
      if (bytes) await write(name, bytes)
    }
    return db
  },
  copy: async (from, to) => write(to, await read(from)),
  remove: (name) =>
    name === LIVE_DATABASE ? deleteDatabaseAsync(name) : storage.remove(`${FOLDER}/${name}`),
}

async function read(name: string) {
  if (name !== LIVE_DATABASE) return storage.read(`${FOLDER}/${name}`)
  const db = await openDatabaseAsync(name, ALONE)
  // The pragma lets SQLite read a file that is cut short. One with a bad header is copied as empty.
  const bytes = await db
    .execAsync('PRAGMA writable_schema = ON')
    .then(() => db.serializeAsync())
    .catch(() => null)
  await db.closeAsync()
  return bytes
}

async function write(name: string, bytes: Uint8Array | null) {
  if (name !== LIVE_DATABASE) return storage.write(`${FOLDER}/${name}`, bytes ?? new Uint8Array())
  const sourceDatabase = await openInMemory(bytes)
  await deleteDatabaseAsync(name)
  const destDatabase = await openDatabaseAsync(name, ALONE)
  await backupDatabaseAsync({ sourceDatabase, destDatabase })
  await destDatabase.closeAsync()
  await sourceDatabase.closeAsync()
}

function openInMemory(bytes: Uint8Array | null) {
  return bytes?.length
    ? deserializeDatabaseAsync(bytes, ALONE)
    : openDatabaseAsync(':memory:', ALONE)
}
