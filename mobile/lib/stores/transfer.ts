import { defineStore } from '@/lib/runtime/app'
import { backupImporter } from '@/lib/runtime/importers/backup'
import { boardsImporter } from '@/lib/runtime/importers/boards'
import type { Importer } from '@/lib/runtime/importers/importer'
import { listImporter, readListText } from '@/lib/runtime/importers/list'
import type { OutgoingFile } from '@/lib/transfer/archive/files'
import { createJob, type Job } from '@/lib/transfer/archive/job'
import { describeRefusal } from '@/lib/transfer/archive/refusal'
import { backupFile, boardsFile } from '@/lib/transfer/exports'
import type { Found } from '@/lib/transfer/found'
import { writeBoards } from '@/lib/transfer/open-board/write-boards'
import { noticeStore } from './notices'
import { pictureStore } from './pictures'
import { profileStore } from './profile'
import { symbolStore } from './symbols'

const IMPORTERS: Record<Found['kind'], Importer<Found>> = {
  backup: backupImporter,
  boards: boardsImporter,
  list: listImporter,
}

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
  /** Stores what was found, with the user's `choices` laid over it. After false, none is stored. */
  accept(choices?: Partial<Found>): Promise<boolean>
  /** Also stops work that is under way, and takes back what it had stored. */
  dismiss(): void
}

export const transferStore = defineStore<TransferState>((app) => (set, get) => {
  const { files, userFiles } = app.services
  const storage = { db: app.db, photos: userFiles }
  const settings = profileStore(app).getState
  const symbols = symbolStore(app).getState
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
    app.log.record('import or export', cause)
    set({ step: { stage: 'refused', message: describeRefusal(cause, app.i18n) } })
  }

  function share(pack: (job: Job) => Promise<OutgoingFile>) {
    return run('packing', async (job) => files.share(await pack(job)))
  }

  app.onStop(() => (running = null))

  return {
    step: null,
    exportBackup: (withHistory) =>
      share((job) => {
        const profile = { ...settings().profile, ...settings().provenAccess }
        return backupFile({ ...storage, profile, withHistory }, new Date(), job)
      }),
    exportBoards: () =>
      share(async (job) => {
        const { read } = pictureStore(app).getState()
        const pages = await symbols().whole()
        return boardsFile(
          await writeBoards(pages, settings().profile.language, read, job),
          new Date()
        )
      }),
    async pick(kind) {
      const file = await files.pick().catch(refuse)
      if (file) await run('reading', (job) => IMPORTERS[kind].read(app, file, job))
    },
    pasteList: (text) => run('reading', () => readListText(app, text)),
    async accept(choices) {
      const { step } = get()
      if (step?.stage !== 'found') return false
      const found = { ...step.found, ...choices } as Found
      const { store } = IMPORTERS[found.kind]
      if (!(await run('storing', (job) => store(app, found, job)))) return false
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
