import { listRecordings } from '@/db/recordings'
import { type Paper, PAPERS, type Sheet } from '@/lib/print/sheet'
import { writeHtml } from '@/lib/print/write-html'
import { indexByWords } from '@/lib/recordings/recording'
import type { Snapshot } from '@/lib/recovery/snapshots'
import { defineStore } from '@/lib/runtime/app'
import { backupImporter, readSnapshot } from '@/lib/runtime/importers/backup'
import { boardsImporter } from '@/lib/runtime/importers/boards'
import type { Importer } from '@/lib/runtime/importers/importer'
import { listImporter, readListText } from '@/lib/runtime/importers/list'
import { pictureSetImporter } from '@/lib/runtime/importers/picture-set'
import { readRecordings, recordingsImporter } from '@/lib/runtime/importers/recordings'
import { createJob, type Job } from '@/lib/transfer/archive/job'
import { describeRefusal, Refusal } from '@/lib/transfer/archive/refusal'
import { gatherFiles, gatherSections } from '@/lib/transfer/backup/gather'
import { SECTION_NAMES, SECTIONS } from '@/lib/transfer/backup/sections'
import { writeBackup } from '@/lib/transfer/backup/write-backup'
import { backupFile, boardsFile, datedName } from '@/lib/transfer/exports'
import type { Found } from '@/lib/transfer/found'
import { writeBoards } from '@/lib/transfer/open-board/write-boards'
import { lockStore } from './lock'
import { noticeStore } from './notices'
import { pictureStore } from './pictures'
import { profileStore } from './profile'
import { recoveryStore } from './recovery'
import { snapshotStore } from './snapshots'
import { symbolStore } from './symbols'
import { userFileStore } from './user-files'

const IMPORTERS: Record<Found['kind'], Importer<Found>> = {
  backup: backupImporter,
  boards: boardsImporter,
  list: listImporter,
  pictureSet: pictureSetImporter,
  recordings: recordingsImporter,
}

type Work = 'reading' | 'storing' | 'packing'

type TransferStep =
  | { stage: Work; percent: number }
  | { stage: 'found'; found: Found }
  | { stage: 'refused' | 'damaged' | 'incomplete'; message: string }

type TransferState = {
  step: TransferStep | null
  exportBackup(withHistory: boolean): Promise<boolean>
  exportBoards(): Promise<boolean>
  exportPdf(sheets: Sheet[], paper: Paper): Promise<boolean>
  /** These four only read. Nothing is stored until `accept`. */
  pick(kind: Found['kind']): Promise<void>
  pickRecordings(): Promise<void>
  pasteList(text: string): Promise<boolean>
  openSnapshot(snapshot: Snapshot): Promise<boolean>
  /** Stores what was found, with the user's `choices` laid over it. After false, none is stored. */
  accept(choices?: Partial<Found>): Promise<boolean>
  /** Also stops work that is under way, and takes back what it had stored. */
  dismiss(): void
}

export const transferStore = defineStore<TransferState>((app) => (set, get) => {
  const { files, userFiles } = app.services
  const { t } = app.i18n
  const settings = profileStore(app).getState
  const symbols = symbolStore(app).getState
  let running: Job | null = null
  let offeredFiles: string[] = []

  async function run(stage: Work, work: (job: Job) => Promise<TransferStep | void>) {
    const job = createJob(files.digest, (done) => {
      checkRunning(job)
      set({ step: { stage, percent: Math.round(done * 100) } })
    })
    running = job
    set({ step: { stage, percent: 0 } })
    try {
      const next = await work(job)
      if (running === job) set({ step: next ?? null })
      return true
    } catch (cause) {
      if (running === job) await refuse(cause)
      return false
    }
  }

  function checkRunning(job: Job) {
    if (running !== job) throw new Error('Cancelled.')
  }

  async function refuse(cause: unknown) {
    app.log.record('import or export', cause)
    const isTheFile = cause instanceof Refusal && cause.code !== 'deviceFailed'
    if (!isTheFile && (await recoveryStore(app).getState().findDamage())) {
      return set({ step: { stage: 'damaged', message: t('backup:damagedHere') } })
    }
    set({ step: { stage: 'refused', message: describeRefusal(cause, app.i18n) } })
  }

  function read(find: (job: Job) => Promise<Found>) {
    return run('reading', async (job) => {
      const found = await find(job)
      offeredFiles = found.kind === 'backup' ? [...found.backup.files.sizes.keys()] : []
      return { stage: 'found', found }
    })
  }

  async function store(found: Found, job: Job) {
    const { take } = snapshotStore(app).getState()
    // A picture set changes no row, and its snapshot would push out one that matters.
    if (found.kind !== 'pictureSet') await take(found.kind === 'backup' ? 'restore' : 'import')
    checkRunning(job)
    await IMPORTERS[found.kind].store(app, found, job)
    offeredFiles = []
  }

  async function shareBackup(withHistory: boolean, job: Job): Promise<TransferStep | void> {
    const now = new Date()
    const names = SECTION_NAMES.filter((name) => withHistory || !SECTIONS[name].isHistory)
    const { sections, incomplete } = await gatherSections(app.db, names, job)
    const backup = {
      ...sections,
      createdAt: now.toISOString(),
      profile: { ...settings().profile, ...settings().provenAccess },
      files: await gatherFiles(app.db, userFiles),
    }
    await files.share(backupFile(await writeBackup(backup, job), now))
    if (incomplete.length === 0) return
    const parts = incomplete.map((name) => t(`backup:counts.${name}`)).join(', ')
    return { stage: 'incomplete', message: t('backup:incomplete', { parts }) }
  }

  app.onStop(() => (running = null))
  // An unanswered Restore would meet the next supporter on any page that imports or prints.
  lockStore(app).subscribe(({ open }, before) => {
    const { step } = get()
    const offersRestore = step?.stage === 'found' && step.found.kind === 'backup'
    if (before.open && !open && offersRestore) get().dismiss()
  })
  // A snapshot that is on offer may be pushed out by a newer one before the user has answered.
  userFileStore(app)
    .getState()
    .hold(() => offeredFiles)

  return {
    step: null,
    exportBackup: (withHistory) => run('packing', (job) => shareBackup(withHistory, job)),
    exportBoards: () =>
      run('packing', async (job) => {
        const readPicture = pictureStore(app).getState().read
        const pages = await symbols().whole()
        const sounds = {
          recordings: indexByWords(await listRecordings(app.db)),
          read: userFiles.read,
        }
        const { language } = settings().profile
        const chunks = await writeBoards(pages, language, readPicture, sounds, job)
        await files.share(boardsFile(chunks, new Date()))
      }),
    exportPdf: (sheets, paper) =>
      run('packing', async (job) => {
        const { language } = settings().profile
        const readPicture = pictureStore(app).getState().read
        const html = await writeHtml(sheets, { paper, language, readPicture }, job)
        checkRunning(job)
        await files.sharePdf({
          name: datedName('boards', new Date(), 'pdf'),
          html,
          ...PAPERS[paper],
        })
      }),
    async pick(kind) {
      const file = await files.pick().catch(refuse)
      if (file) await read((job) => IMPORTERS[kind].read(app, file, job))
    },
    async pickRecordings() {
      const picked = await files.pickMany().catch(refuse)
      if (picked?.length) await read((job) => readRecordings(app, picked, job))
    },
    pasteList: (text) => read((job) => readListText(app, text, job)),
    openSnapshot: (snapshot) => read((job) => readSnapshot(app, snapshot, job)),
    async accept(choices) {
      const { step } = get()
      if (step?.stage !== 'found') return false
      const found = { ...step.found, ...choices } as Found
      if (!(await run('storing', (job) => store(found, job)))) return false
      noticeStore(app)
        .getState()
        .show({ text: t(`backup:${found.kind === 'backup' ? found.source : found.kind}.done`) })
      return true
    },
    dismiss() {
      offeredFiles = []
      running = null
      set({ step: null })
    },
  }
})
