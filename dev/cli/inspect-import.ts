import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import { BACKUP_MANIFEST, withoutDeleted } from '@/lib/backup/format'
import { readBackup } from '@/lib/backup/read-backup'
import { createI18n } from '@/lib/i18n'
import { readBytes } from '@/lib/import/contents'
import type { PickedFile } from '@/lib/import/files'
import { createJob } from '@/lib/import/job'
import { FILE_LIMITS } from '@/lib/import/limits'
import { isArchive, openArchive } from '@/lib/import/read-archive'
import { describeRefusal, Refusal } from '@/lib/import/refusal'
import { readWordListFile } from '@/lib/import/word-list'
import { readBoards } from '@/lib/open-board/read-boards'
import type { PageSet } from '@/lib/symbols/tile'
import { hash } from 'node:crypto'

const job = createJob(async (bytes) => hash('sha256', bytes))

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof Refusal ? describeRefusal(error, createI18n()) : error.message)
  process.exitCode = 1
})

async function main([path, ...extra]: string[]) {
  if (!path || extra.length > 0) throw new Error('Usage: npm run -s inspect-import -- FILE')
  const file = { name: basename(path), size: (await stat(path)).size, read: () => readFile(path) }
  console.log(JSON.stringify(await inspect(file)))
}

/** In the app, the button that was pressed chooses the reader. Here the file has to. */
async function inspect(picked: PickedFile) {
  const bytes = await readBytes(picked, FILE_LIMITS.archiveMegabytes)
  const file = { ...picked, read: async () => bytes }
  if (isArchive(bytes) && openArchive(bytes).paths.has(BACKUP_MANIFEST)) {
    const backup = await readBackup(file, job)
    return { ...summarise(withoutDeleted(backup)), words: backup.words.map(({ word }) => word) }
  }
  const opensAsJson = /^\s*(\{\s*["}]|\[\s*[[{"\]])/.test(
    new TextDecoder().decode(bytes.subarray(0, 1000))
  )
  if (isArchive(bytes) || opensAsJson || /\.(ob[fz]|json|zip)$/i.test(file.name)) {
    return { ...summarise(await readBoards(file, 'en', job)), words: [] }
  }
  return { pages: 0, tiles: [], words: await readWordListFile(file) }
}

function summarise({ pages, tiles }: PageSet) {
  return { pages: pages.length, tiles: tiles.map((tile) => tile.label) }
}
