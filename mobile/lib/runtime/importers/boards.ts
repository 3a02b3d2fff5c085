import type { Db } from '@/db/database'
import { listRecordings, putRecordings } from '@/db/recordings'
import { indexByWords, keyOfWords } from '@/lib/recordings/recording'
import { pictureStore } from '@/lib/stores/pictures'
import { profileStore } from '@/lib/stores/profile'
import { recordingStore } from '@/lib/stores/recordings'
import { symbolStore } from '@/lib/stores/symbols'
import { userFileStore } from '@/lib/stores/user-files'
import { Refusal } from '@/lib/transfer/archive/refusal'
import type { FoundOf } from '@/lib/transfer/found'
import { chooseCover } from '@/lib/transfer/open-board/cover'
import { readBoards } from '@/lib/transfer/open-board/read-boards'
import { batchOf } from '@/lib/user-files'
import type { Importer } from './importer'

export const boardsImporter: Importer<FoundOf<'boards'>> = {
  async read(app, file, job) {
    const symbols = symbolStore(app).getState
    const boards = await readBoards(file, profileStore(app).getState().profile.language, job)
    await symbols().reload()
    const earlier = symbols().vocabulary.grids.get(boards.pages[0].id)
    if (earlier) throw new Refusal('alreadyImported', { name: earlier.page.name })
    return { kind: 'boards', boards, withRecordings: true }
  },
  async store(app, { boards, withRecordings }, job) {
    const added = { pages: boards.pages, tiles: [...boards.tiles, ...boards.links] }
    const symbols = symbolStore(app).getState
    const { language } = profileStore(app).getState().profile
    const { openSearch } = pictureStore(app).getState()
    const search = await openSearch(language).catch(app.log.catching('open pictures'))
    const cover = chooseCover(boards, symbols().vocabulary, search?.named)
    // A board's recording may be in anyone's voice, so it never replaces the user's own.
    const own = indexByWords(await listRecordings(app.db))
    const recordings = boards.recordings
      .filter(({ text }) => withRecordings && !own.has(keyOfWords(text)))
      .map((recording) => ({ ...recording, id: app.services.newId() }))
    const files = new Map(boards.photos)
    for (const { file, bytes } of recordings) files.set(file, bytes)

    const addRecordings = (tx: Db) => putRecordings(tx, recordings, Date.now())
    async function addPages() {
      if (!(await symbols().addPages(added, cover, addRecordings)))
        throw new Refusal('deviceFailed')
    }
    await userFileStore(app).getState().add(batchOf(files), addPages, { job })
    await recordingStore(app).getState().reload()
  },
}
