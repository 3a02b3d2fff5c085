import { listPhrases, writePhrases } from '@/db/phrases'
import { putRecordings } from '@/db/recordings'
import { draftOf, newPhrase, PHRASE_LIMITS, phrasesToAdd } from '@/lib/favourites/phrase'
import { type BankEntry, readMessageBank } from '@/lib/recordings/message-bank'
import { keyOfWords } from '@/lib/recordings/recording'
import type { App } from '@/lib/runtime/app'
import { phraseStore } from '@/lib/stores/phrases'
import { profileStore } from '@/lib/stores/profile'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { recordingStore } from '@/lib/stores/recordings'
import { symbolStore } from '@/lib/stores/symbols'
import { userFileStore } from '@/lib/stores/user-files'
import { wordsOf } from '@/lib/symbols/tile'
import type { PickedFile } from '@/lib/transfer/archive/files'
import type { Job } from '@/lib/transfer/archive/job'
import type { FoundOf } from '@/lib/transfer/found'
import type { Importer } from './importer'

export const recordingsImporter: Importer<FoundOf<'recordings'>> = {
  read: (app, file, job) => readRecordings(app, [file], job),
  async store(app, { entries, files, asFavourites }, job) {
    const { newId } = app.services
    const now = Date.now()
    const phrases = new Set((await listPhraseTexts(app)).map(keyOfWords))
    const favourites = entries
      .filter(({ text }) => asFavourites && !phrases.has(keyOfWords(text)))
      .map((entry) => newPhrase(newId(), favouriteOf(app, entry), now))
    const recordings = entries.map((entry) => ({ ...entry, id: newId() }))
    const sizes = new Map(entries.map(({ file }) => [file, files.sizes.get(file)!]))
    const writeRows = () =>
      app.db.transaction(async (tx) => {
        await putRecordings(tx, recordings, now)
        await writePhrases(tx, phrasesToAdd(await listPhrases(tx), favourites, newId))
      })
    const { add } = userFileStore(app).getState()
    await add({ ...files, sizes }, writeRows, { job })
    await Promise.all([recordingStore, phraseStore].map((store) => store(app).getState().reload()))
  },
}

export async function readRecordings(
  app: App,
  picked: PickedFile[],
  job: Job
): Promise<FoundOf<'recordings'>> {
  const { language } = profileStore(app).getState().profile
  const { tiles } = await symbolStore(app).getState().whole()
  const known = [...(await listPhraseTexts(app)), ...tiles.map(wordsOf)]
  const bank = await readMessageBank(picked, { language, known }, job)
  return { kind: 'recordings', ...bank, asFavourites: true }
}

/** Those of the favourites and the quick phrases. */
async function listPhraseTexts(app: App) {
  const quick = quickPhraseStore(app).getState
  await quick().reload()
  return [...(await listPhrases(app.db)), ...quick().phrases].map(({ text }) => text)
}

function favouriteOf(app: App, { text, folder }: BankEntry) {
  const fits = folder !== '' && folder.length <= PHRASE_LIMITS.category
  return { ...draftOf(text), category: fits ? folder : app.i18n.t('voice:recordings.title') }
}
