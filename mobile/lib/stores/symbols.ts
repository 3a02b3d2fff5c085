import { deletedSymbols } from '@/db/deleted-symbols'
import { listPages, writePages } from '@/db/symbol-pages'
import { listTiles, writeTiles } from '@/db/symbol-tiles'
import { defineStore } from '@/lib/runtime/app'
import { linkFromTopics, standAlone } from '@/lib/symbols/edits'
import type { Picture } from '@/lib/symbols/picture'
import { starterSet } from '@/lib/symbols/starter'
import { type Page, pageSchema, type PageSet, type Tile, tileSchema } from '@/lib/symbols/tile'
import { buildVocabulary, type Vocabulary } from '@/lib/symbols/vocabulary'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { type Deletable, recentlyDeletedStore } from './recently-deleted'

type SymbolState = {
  /** The starter set alone while storage is unreadable, so that the user can still talk. */
  vocabulary: Vocabulary
  status: 'loading' | 'ready' | 'unreadable'
  deletableTiles: Deletable
  deletablePages: Deletable
  reload(): Promise<void>
  /** All or nothing. This and the three below give false, and tell the user, when storage fails. */
  save(change: Partial<PageSet>): Promise<boolean>
  /** The first page gets a tile on the Topics page. */
  addPages(added: PageSet, picture?: Picture | null): Promise<boolean>
  removeTile(tile: Tile): Promise<boolean>
  removePage(page: Page): Promise<boolean>
  /** Everything as the user sees it, in a form that another app can use. */
  whole(): Promise<PageSet>
}

export const symbolStore = defineStore<SymbolState>((app) => (set, get) => {
  const { discard } = recentlyDeletedStore(app).getState()
  let stored: PageSet = { pages: [], tiles: [] }

  function build() {
    return buildVocabulary(starterSet(profileStore(app).getState().profile.language), stored)
  }

  async function read() {
    const [pages, tiles] = await Promise.all([listPages(app.db), listTiles(app.db)])
    stored = { pages, tiles }
    return build()
  }

  async function reload() {
    try {
      const { vocabulary, displaced } = await read()
      set({ vocabulary, status: 'ready' })
      await writeTiles(app.db, displaced)
    } catch (cause) {
      app.log.record('read tiles', cause)
      if (get().status === 'loading') set({ status: 'unreadable' })
    }
  }

  async function save({ pages = [], tiles = [] }: Partial<PageSet>) {
    try {
      await app.db.transaction(async (tx) => {
        // One row that broke these rules would make every later backup unreadable.
        await writePages(tx, pageSchema.array().parse(pages))
        await writeTiles(tx, tileSchema.array().parse(tiles))
      })
    } catch (cause) {
      noticeStore(app).getState().storageFailed('save tiles', cause)
      return false
    }
    await reload()
    return true
  }

  const { deletedTiles, deletedPages } = deletedSymbols(() => get().vocabulary)
  const deletableTiles: Deletable = { kind: 'tile', ...deletedTiles, changed: reload }
  const deletablePages: Deletable = { kind: 'page', ...deletedPages, changed: reload }
  const loaded = reload()
  profileStore(app).subscribe(({ profile }, before) => {
    if (profile.language !== before.profile.language) set({ vocabulary: build().vocabulary })
  })

  return {
    vocabulary: build().vocabulary,
    status: 'loading',
    deletableTiles,
    deletablePages,
    reload,
    save,
    async addPages({ pages, tiles }, picture = null) {
      await loaded
      return save({
        pages,
        tiles: [...tiles, ...linkFromTopics(get().vocabulary, pages[0], picture)],
      })
    },
    removeTile: (tile) => discard(deletableTiles, tile),
    removePage: ({ id, name }) => discard(deletablePages, { id, label: name }),
    whole: async () => standAlone((await read()).vocabulary),
  }
})
