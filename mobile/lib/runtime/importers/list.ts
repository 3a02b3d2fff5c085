import { openModel } from '@/lib/prediction/model'
import { wordOf } from '@/lib/prediction/text'
import type { App } from '@/lib/runtime/app'
import { phraseStore } from '@/lib/stores/phrases'
import { profileStore } from '@/lib/stores/profile'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { wordStore } from '@/lib/stores/words'
import { shorten } from '@/lib/symbols/tile'
import { createJob, type Job } from '@/lib/transfer/archive/job'
import { Refusal } from '@/lib/transfer/archive/refusal'
import type { FoundOf } from '@/lib/transfer/found'
import { storeWordList } from '@/lib/transfer/store-word-list'
import { readListFile, readWordList } from '@/lib/transfer/word-list'
import { keptEntries, likelyUse, type ListEntry } from '@/lib/transfer/word-list/entries'
import type { Importer } from './importer'

export const listImporter: Importer<FoundOf<'list'>> = {
  read: async (app, file, job) => ({
    ...(await readListText(app, await readListFile(file), job)),
    name: file.name.replace(/\.\w+$/, ''),
  }),
  async store(app, { entries, name, listAsTiles }) {
    if (!listAsTiles) return addEntries(app, entries)
    const kept = keptEntries(entries)
    // A tile has no pronunciation of its own, so it takes that of the word.
    const pronounced = kept.filter((entry) => entry.sayAs && likelyUse(entry) === 'word')
    await addEntries(
      app,
      pronounced.map((entry) => ({ ...entry, use: 'word' }))
    )
    const pageName = shorten(name || app.i18n.t('backup:list.pageName'))
    const labels = kept.map(({ text }) => text)
    const page = await tileEditorStore(app).getState().addPage(pageName, labels)
    if (!page) throw new Refusal('deviceFailed')
  },
}

export async function readListText(app: App, text: string, job: Job): Promise<FoundOf<'list'>> {
  const model = await app.services.models
    .read(profileStore(app).getState().profile.language)
    .then(openModel)
    .catch(app.log.catching('load language model'))
  const spell = (word: string) => model?.find(wordOf(word))?.text
  return {
    kind: 'list',
    ...(await readWordList(text, job, {}, spell)),
    // The first job's progress dialog would replace the summary, and lose its corrections.
    reread: (wanted, onSlow) => readWordList(text, createJob(job.digest, onSlow), wanted, spell),
  }
}

async function addEntries(app: App, entries: ListEntry[]) {
  await storeWordList({ db: app.db, newId: app.services.newId }, entries, Date.now())
  await Promise.all([phraseStore(app).getState().reload(), wordStore(app).getState().reload()])
}
