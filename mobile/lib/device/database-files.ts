import { Directory, File, Paths } from 'expo-file-system'
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite'
import { type DatabaseFiles, LIVE_DATABASE } from '@/lib/recovery/database-files'

const COPIES = 'snapshots'
const JOURNAL = '-journal'
const UNFINISHED = 'unfinished.db'

export const deviceDatabaseFiles: DatabaseFiles = {
  // Only an uninstall removes the folder.
  isNewInstall: () => !databases().exists,
  async list() {
    const names = copies().exists ? copies().list() : []
    return names.map(({ name }) => name).filter((name) => !name.endsWith(JOURNAL))
  },
  open: (name) => openDatabaseAsync(name, {}, `${defaultDatabaseDirectory}/${COPIES}`),
  async copy(from, to) {
    copies().create({ idempotent: true, intermediates: true })
    try {
      await fileNamed(from).copy(fileNamed(UNFINISHED), { overwrite: true })
      // Expo cannot replace a file in one step, so nothing is awaited between these two.
      remove(to)
      fileNamed(UNFINISHED).moveSync(fileNamed(to))
    } finally {
      // A copy that ran out of room has taken all that was left, and no save would work.
      remove(UNFINISHED)
    }
  },
  remove: async (name) => remove(name),
}

/** A journal that stayed would be played into the next file of that name. */
function remove(name: string) {
  for (const file of [fileNamed(name + JOURNAL), fileNamed(name)]) if (file.exists) file.delete()
}

function fileNamed(name: string) {
  return new File(name.startsWith(LIVE_DATABASE) ? databases() : copies(), name)
}

/** expo-sqlite's own folder, which it gives only as a bare path. */
function databases() {
  return new Directory(Paths.document, 'SQLite')
}

function copies() {
  return new Directory(databases(), COPIES)
}
