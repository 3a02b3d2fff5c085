import { readBackup } from '@/lib/backup/read-backup'
import type { OutgoingFile, PickedFile } from '@/lib/import/files'
import type { Found } from '@/lib/import/found'
import { createJob, type Job } from '@/lib/import/job'
import { describeRefusal, Refusal } from '@/lib/import/refusal'
import { readWordList, readWordListFile } from '@/lib/import/word-list'
import { readBoards } from '@/lib/open-board/read-boards'
import { shorten } from '@/lib/symbols/tile'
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

type Work = 'reading' | 'storing' | 'packing'

type TransferStep =
  | { stage: Work; percent: number }
  | { stage: 'found'; found: Found }
  | { stage: 'refused'; message: string }

type TransferState = {
  step: TransferStep | null
  exportBackup(withHistory: boolean): Promise<boolean>
  exportBoards(): Promise<boolean>
  /** This and `pasteList` only read. Nothing is stored until `accept`. */
  pick(kind: Found['kind']): Promise<void>
  pasteList(text: string): Promise<boolean>
  /** True once all that was found is stored. Otherwise none of it is. */
  accept(options?: { listAsTiles: boolean }): Promise<boolean>
  /** Also stops work that is under way, and takes back what it had stored. */
  dismiss(): void
}

export const transferStore = defineStore<TransferState, TransferServices>((app) => (set, get) => {
  const { files } = app.services
  let running: Job | null = null

  async function run(stage: Work, work: (job: Job) => Promise<Found | void>) {
    const job = createJob(files.digest, (done) => {
      if (running !== job) throw new Error('Cancelled.')
      set({ step: { stage, percent: Math.round(done * 100) } })
    })
    running = job
    set({ step: { stage, percent: 0 } })
    try {
      const found = await work(job)
      if (running === job) set({ step: found ? { stage: 'found', found } : null })
      return true
    } catch (cause) {
      if (running === job) refuse(cause)
      return false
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
      if (!(await run('storing', (job) => store(step.found, listAsTiles, job)))) return false
      noticeStore(app)
        .getState()
        .show({ text: app.i18n.t(`backup:${step.found.kind}.done`) })
      return true
    },
    dismiss() {
      running = null
      set({ step: null })
    },
  }
})
