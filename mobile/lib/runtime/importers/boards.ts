import { pictureStore } from '@/lib/stores/pictures'
import { profileStore } from '@/lib/stores/profile'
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
    return { kind: 'boards', boards }
  },
  async store(app, { boards }, job) {
    const added = { pages: boards.pages, tiles: [...boards.tiles, ...boards.links] }
    const symbols = symbolStore(app).getState
    const { language } = profileStore(app).getState().profile
    const { openSearch } = pictureStore(app).getState()
    const search = await openSearch(language).catch(app.log.catching('open pictures'))
    const cover = chooseCover(boards, symbols().vocabulary, search?.named)
    async function addPages() {
      if (!(await symbols().addPages(added, cover))) throw new Refusal('deviceFailed')
    }
    return userFileStore(app).getState().add(batchOf(boards.photos), addPages, { job })
  },
}
