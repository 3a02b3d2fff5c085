import { defineStore } from '@/lib/runtime/app'
import { shorten } from '@/lib/symbols/tile'
import type { OutgoingFile, PickedFile } from '@/lib/transfer/archive/files'
import { createJob, type Job } from '@/lib/transfer/archive/job'
import { describeRefusal, Refusal } from '@/lib/transfer/archive/refusal'
import type { Backup } from '@/lib/transfer/backup/format'
import { readBackup } from '@/lib/transfer/backup/read-backup'
import { backupFile, boardsFile } from '@/lib/transfer/exports'
import type { Found } from '@/lib/transfer/found'
import { storeBackup, storeWithPhotos, storeWordList } from '@/lib/transfer/imports'
import { chooseCover } from '@/lib/transfer/open-board/cover'
import { type BoardSet, readBoards } from '@/lib/transfer/open-board/read-boards'
import { writeBoards } from '@/lib/transfer/open-board/write-boards'
import { readWordList, readWordListFile } from '@/lib/transfer/word-list'
import { noticeStore } from './notices'
import { phraseStore } from './phrases'
import { pictureStore } from './pictures'
import { predictionStore } from './prediction'
import { accessChoice, profileStore } from './profile'
import { symbolStore } from './symbols'
import { tileEditorStore } from './tile-editor'
import { wordStore } from './words'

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

export const transferStore = defineStore<TransferState>((app) => (set, get) => {
  const { files, photos, newId } = app.services
  const storage = { db: app.db, photos, newId }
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

  async function read(kind: Found['kind'], file: PickedFile, job: Job): Promise<Found> {
    if (kind === 'backup') return { kind, backup: await readBackup(file, job) }
    if (kind === 'list') {
      return { kind, entries: await readWordListFile(file), name: file.name.replace(/\.\w+$/, '') }
    }
    const boards = await readBoards(file, settings().profile.language, job)
    await symbols().reload()
    // A second import would undo every edit made since the first.
    const earlier = symbols().vocabulary.grids.get(boards.pages[0].id)
    if (earlier) throw new Refusal('alreadyImported', { name: earlier.page.name })
    return { kind, boards }
  }

  const reloadWordsAndPhrases = () =>
    Promise.all([phraseStore(app).getState().reload(), wordStore(app).getState().reload()])

  async function restoreBackup(backup: Backup, job: Job) {
    // Storage keeps the way of selecting that works until the restored one has passed its trial.
    function profile() {
      const { setupDone, provenAccess, profile } = settings()
      return { ...backup.profile, ...(setupDone && (provenAccess ?? accessChoice(profile))) }
    }
    await storeBackup(storage, backup, { now: Date.now(), profile }, job)
    settings().update(backup.profile)
    await Promise.all([
      reloadWordsAndPhrases(),
      symbols().reload(),
      predictionStore(app).getState().reload(),
    ])
  }

  async function addBoards(boards: BoardSet, job: Job) {
    const added = { pages: boards.pages, tiles: [...boards.tiles, ...boards.links] }
    const { openSearch } = pictureStore(app).getState()
    const search = await openSearch(settings().profile.language).catch(
      app.log.catching('open pictures')
    )
    const cover = chooseCover(boards, symbols().vocabulary, search?.named)
    return storeWithPhotos(storage, boards.photos, job, async () => {
      if (!(await symbols().addPages(added, cover))) throw new Refusal('deviceFailed')
    })
  }

  async function addWordList(entries: string[]) {
    await storeWordList(storage, entries, Date.now())
    await reloadWordsAndPhrases()
  }

  async function store(found: Found, listAsTiles: boolean, job: Job) {
    if (found.kind === 'backup') return restoreBackup(found.backup, job)
    if (found.kind === 'boards') return addBoards(found.boards, job)
    if (!listAsTiles) return addWordList(found.entries)
    const name = shorten(found.name || app.i18n.t('backup:list.pageName'))
    const page = await tileEditorStore(app).getState().addPage(name, found.entries)
    if (!page) throw new Refusal('deviceFailed')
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
