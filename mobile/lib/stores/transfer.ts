import type { Backup } from '@/lib/backup/format'
import { readBackup } from '@/lib/backup/read-backup'
import type { OutgoingFile, PickedFile } from '@/lib/import/files'
import { createJob, type Job } from '@/lib/import/job'
import { describeRefusal, Refusal } from '@/lib/import/refusal'
import { readWordList, readWordListFile } from '@/lib/import/word-list'
import { type BoardSet, readBoards } from '@/lib/open-board/read-boards'
import { shorten } from '@/lib/open-board/read-button'
import { defineStore } from './app'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { symbolStore } from './symbols'
import { tileEditorStore } from './tile-editor'
import {
  addBoards,
  addEntries,
  packBackup,
  packBoards,
  restoreBackup,
  type TransferServices,
} from './transfer-work'

export type Found =
  | { kind: 'backup'; backup: Backup }
  | { kind: 'boards'; boards: BoardSet }
  | { kind: 'list'; entries: string[]; name?: string }

export type TransferStep =
  | { stage: 'reading' | 'storing' | 'packing'; done: number }
  | { stage: 'found'; found: Found }
  | { stage: 'refused'; message: string }

type TransferState = {
  step: TransferStep | null
  exportBackup(withHistory: boolean): Promise<void>
  exportBoards(): Promise<void>
  /** This and `pasteList` only read. Nothing is stored until `accept`. */
  pick(kind: Found['kind']): Promise<void>
  pasteList(text: string): Promise<void>
  /** True once all that was found is stored. Otherwise none of it is. */
  accept(options?: { listAsTiles: boolean }): Promise<boolean>
  dismiss(): void
}

export const transferStore = defineStore<TransferState, TransferServices>((app) => (set, get) => {
  const { files } = app.services

  async function run(
    stage: 'reading' | 'storing' | 'packing',
    work: (job: Job) => Promise<Found | void>
  ) {
    set({ step: { stage, done: 0 } })
    try {
      const found = await work(createJob(files.digest, (done) => set({ step: { stage, done } })))
      set({ step: found ? { stage: 'found', found } : null })
    } catch (cause) {
      refuse(cause)
    }
  }

  function refuse(cause: unknown) {
    set({ step: { stage: 'refused', message: describeRefusal(cause, app.i18n) } })
  }

  function share(pack: (job: Job) => Promise<OutgoingFile>) {
    return run('packing', async (job) => files.share(await pack(job)))
  }

  async function read(kind: Found['kind'], file: PickedFile, job: Job): Promise<Found> {
    if (kind === 'backup') return { kind, backup: await readBackup(file, job) }
    if (kind === 'list') {
      return { kind, entries: await readWordListFile(file), name: file.name.replace(/\.\w+$/, '') }
    }
    const boards = await readBoards(file, profileStore(app).getState().profile.language, job)
    const symbols = symbolStore(app).getState
    await symbols().reload()
    // A second import would undo every edit made since the first.
    const earlier = symbols().vocabulary.boards.get(boards.pages[0].id)
    if (earlier) throw new Refusal('alreadyImported', { name: earlier.page.name })
    return { kind, boards }
  }

  async function store(found: Found, listAsTiles: boolean, job: Job) {
    if (found.kind === 'backup') return restoreBackup(app, found.backup, job)
    if (found.kind === 'boards') return addBoards(app, found.boards, job)
    if (!listAsTiles) return addEntries(app, found.entries)
    const name = shorten(found.name || app.i18n.t('backup:list.pageName'))
    const page = await tileEditorStore(app).getState().addPage(name, found.entries)
    if (!page) throw new Refusal('deviceFailed')
  }

  return {
    step: null,
    exportBackup: (withHistory) => share((job) => packBackup(app, withHistory, job)),
    exportBoards: () => share((job) => packBoards(app, job)),
    async pick(kind) {
      const file = await files.pick().catch(refuse)
      if (file) await run('reading', (job) => read(kind, file, job))
    },
    pasteList: (text) =>
      run('reading', async () => ({ kind: 'list', entries: readWordList(text) })),
    async accept({ listAsTiles } = { listAsTiles: false }) {
      const { step } = get()
      if (step?.stage !== 'found') return false
      await run('storing', (job) => store(step.found, listAsTiles, job))
      if (get().step) return false
      noticeStore(app)
        .getState()
        .show({ text: app.i18n.t(`backup:${step.found.kind}.done`) })
      return true
    },
    dismiss: () => set({ step: null }),
  }
})
