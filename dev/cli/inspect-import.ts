import { hash } from 'node:crypto'
import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import { createI18n } from '@/lib/i18n'
import { type PageSet, wordsOf } from '@/lib/symbols/tile'
import { readBytes } from '@/lib/transfer/archive/contents'
import { BACKUP_MANIFEST, type PickedFile } from '@/lib/transfer/archive/files'
import { createJob } from '@/lib/transfer/archive/job'
import { FILE_LIMITS } from '@/lib/transfer/archive/limits'
import { isArchive, openArchive } from '@/lib/transfer/archive/read-archive'
import { describeRefusal, Refusal } from '@/lib/transfer/archive/refusal'
import { withoutDeleted } from '@/lib/transfer/backup/format'
import { BACKUP_LIMITS } from '@/lib/transfer/backup/limits'
import { readBackup } from '@/lib/transfer/backup/read-backup'
import { readBoards } from '@/lib/transfer/open-board/read-boards'
import { readListFile, readWordList } from '@/lib/transfer/word-list'
import { keptEntries } from '@/lib/transfer/word-list/entries'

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
  const limits = /\.zip$/i.test(picked.name) ? BACKUP_LIMITS : FILE_LIMITS
  const bytes = await readBytes(picked, limits.archiveMegabytes)
  const file = { ...picked, read: async () => bytes }
  if (isArchive(bytes) && openArchive(bytes, limits).paths.has(BACKUP_MANIFEST)) {
    const backup = await readBackup(file, job)
    return { ...summarise(withoutDeleted(backup)), words: backup.words.map(({ word }) => word) }
  }
  const opensAsJson = /^\s*(\{\s*["}]|\[\s*([[{"]|\]\s*$))/.test(
    new TextDecoder().decode(bytes.subarray(0, 1000))
  )
  if (isArchive(bytes) || opensAsJson || /\.(ob[fz]|json|zip)$/i.test(file.name)) {
    return { ...summarise(await readBoards(file, 'en', job)), words: [] }
  }
  return { pages: 0, tiles: [], says: [], words: await listWords(await readListFile(file)) }
}

/** The app would ask which column is meant. Here nobody can answer. */
async function listWords(list: string) {
  const { entries, columns } = await readWordList(list, job)
  if (entries.length > 0) return keptEntries(entries).map(({ text }) => text)
  const text = columns.slice(0, 3).map(({ sample }) => sample[0])
  throw new Refusal('whichColumn', { text: text.join(', ') })
}

function summarise({ pages, tiles }: PageSet) {
  return { pages: pages.length, tiles: tiles.map((tile) => tile.label), says: tiles.map(wordsOf) }
}
