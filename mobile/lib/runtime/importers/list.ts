import { phraseStore } from '@/lib/stores/phrases'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { wordStore } from '@/lib/stores/words'
import { shorten } from '@/lib/symbols/tile'
import { Refusal } from '@/lib/transfer/archive/refusal'
import type { FoundOf } from '@/lib/transfer/found'
import { storeWordList } from '@/lib/transfer/store-word-list'
import { readWordListFile } from '@/lib/transfer/word-list'
import type { Importer } from './importer'

export const listImporter: Importer<FoundOf<'list'>> = {
  read: async (_, file) => ({
    kind: 'list',
    entries: await readWordListFile(file),
    name: file.name.replace(/\.\w+$/, ''),
  }),
  async store(app, { entries, name, listAsTiles }) {
    if (listAsTiles) {
      const pageName = shorten(name || app.i18n.t('backup:list.pageName'))
      const page = await tileEditorStore(app).getState().addPage(pageName, entries)
      if (!page) throw new Refusal('deviceFailed')
      return
    }
    await storeWordList({ db: app.db, newId: app.services.newId }, entries, Date.now())
    await Promise.all([phraseStore(app).getState().reload(), wordStore(app).getState().reload()])
  },
}
