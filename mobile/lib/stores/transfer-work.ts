import { listCustomWords, mergeCustomWords } from '@/db/custom-words'
import { listPhrases, writePhrases } from '@/db/phrases'
import { writeProfile } from '@/db/profile'
import type { Backup } from '@/lib/backup/format'
import { gatherPhotos, gatherSections } from '@/lib/backup/gather'
import { mergeSections } from '@/lib/backup/merge'
import { writeBackup } from '@/lib/backup/write-backup'
import { draftOf, newPhrase, phrasesToAdd } from '@/lib/favourites/phrase'
import type { Files, OutgoingFile } from '@/lib/import/files'
import { type Job, stepOf } from '@/lib/import/job'
import { Refusal } from '@/lib/import/refusal'
import { sortEntries } from '@/lib/import/sort-entries'
import { storeWithPhotos } from '@/lib/import/store-with-photos'
import { linkStrays } from '@/lib/open-board/link-strays'
import type { BoardSet } from '@/lib/open-board/read-boards'
import { writeBoards } from '@/lib/open-board/write-boards'
import { MAX_CUSTOM_WORDS } from '@/lib/prediction/custom-word'
import type { App } from './app'
import { phraseStore } from './phrases'
import { type PictureServices, pictureStore } from './pictures'
import { type Models, predictionStore } from './prediction'
import { accessChoice, profileStore } from './profile'
import { symbolStore } from './symbols'
import { wordStore } from './words'

export type TransferServices = PictureServices & { files: Files; models: Models }

type TransferApp = App<TransferServices>

export async function packBackup(
  app: TransferApp,
  withHistory: boolean,
  job: Job
): Promise<OutgoingFile> {
  const { profile, provenAccess } = profileStore(app).getState()
  const sections = await gatherSections(app.db, withHistory, job)
  const backup = {
    ...sections,
    createdAt: new Date().toISOString(),
    profile: { ...profile, ...provenAccess },
    photos: await gatherPhotos(app.services.photos, sections.tiles, stepOf(job, 0, 0.3)),
  }
  const chunks = await writeBackup(backup, stepOf(job, 0.3, 1))
  return { name: datedName('backup', 'zip'), mimeType: 'application/zip', chunks }
}

export async function packBoards(app: TransferApp, job: Job): Promise<OutgoingFile> {
  const chunks = await writeBoards(
    await symbolStore(app).getState().whole(),
    profileStore(app).getState().profile.language,
    pictureStore(app).getState().read,
    job
  )
  // Given the type of a zip, some apps would rename the file to match.
  return { name: datedName('boards', 'obz'), mimeType: 'application/octet-stream', chunks }
}

export async function restoreBackup(app: TransferApp, backup: Backup, job: Job) {
  const { db, services } = app
  const settings = profileStore(app).getState
  await storeWithPhotos({ db, photos: services.photos }, backup.photos, stepOf(job, 0, 0.4), () =>
    db.transaction(async (tx) => {
      await mergeSections(tx, backup, services.newId, stepOf(job, 0.4, 1))
      // Storage keeps the way of selecting that works until the restored one has passed its trial.
      const { setupDone, provenAccess, profile } = settings()
      const working = setupDone ? (provenAccess ?? accessChoice(profile)) : null
      const ifNew = { id: services.newId(), createdAt: Date.now() }
      await writeProfile(tx, { ...backup.profile, ...working }, ifNew)
    })
  )
  settings().update(backup.profile)
  await Promise.all([
    phraseStore(app).getState().reload(),
    wordStore(app).getState().reload(),
    symbolStore(app).getState().reload(),
    predictionStore(app).getState().reload(),
  ])
}

export async function addBoards(app: TransferApp, set: BoardSet, job: Job) {
  const { addPages } = symbolStore(app).getState()
  const tiles = [...set.tiles, ...linkStrays(set)]
  await storeWithPhotos({ db: app.db, photos: app.services.photos }, set.photos, job, async () => {
    if (!(await addPages({ pages: set.pages, tiles }))) throw new Refusal('deviceFailed')
  })
}

export async function addEntries(app: App, entries: string[]) {
  const { words, phrases } = sortEntries(entries)
  const { newId } = app.services
  const favourites = phrases.map((text) => newPhrase(newId(), draftOf(text), Date.now()))
  const drafts = words.map((word) => ({ word }))
  await app.db.transaction(async (tx) => {
    await mergeCustomWords(tx, drafts)
    if ((await listCustomWords(tx)).length > MAX_CUSTOM_WORDS) {
      throw new Refusal('vocabularyFull', { limit: MAX_CUSTOM_WORDS })
    }
    await writePhrases(tx, phrasesToAdd(await listPhrases(tx), favourites, newId))
  })
  await Promise.all([phraseStore(app).getState().reload(), wordStore(app).getState().reload()])
}

function datedName(kind: string, extension: string) {
  const now = new Date()
  const localDay = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()))
  return `glancewell-${kind}-${localDay.toISOString().slice(0, 10)}.${extension}`
}
