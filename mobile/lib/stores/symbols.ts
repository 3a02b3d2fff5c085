import { listPages, writePages } from '@/db/symbol-pages'
import { listTiles, writeTiles } from '@/db/symbol-tiles'
import { linkFromTopics, standAlone } from '@/lib/symbols/edits'
import { wordsKey } from '@/lib/symbols/illustrate'
import type { Picture } from '@/lib/symbols/picture'
import { starterSet } from '@/lib/symbols/starter'
import { type Page, pageSchema, type PageSet, type Tile, tileSchema } from '@/lib/symbols/tile'
import { buildVocabulary, type Vocabulary } from '@/lib/symbols/vocabulary'
import { defineStore } from './app'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { type Bin, recentlyDeletedStore } from './recently-deleted'
import { createSymbolBins } from './symbol-bins'

type SymbolState = {
  /** The starter set alone while storage is unreadable, so that the user can still talk. */
  vocabulary: Vocabulary
  status: 'loading' | 'ready' | 'unreadable'
  /** For each text, the picture of the tile that last put it into a message. */
  chosen: ReadonlyMap<string, Picture | null>
  tileBin: Bin
  pageBin: Bin
  reload(): Promise<void>
  noteChosen(tile: Tile): void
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
      set({ vocabulary, status: 'ready', chosen: new Map() })
      await writeTiles(app.db, displaced)
    } catch {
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
    } catch {
      noticeStore(app).getState().storageFailed()
      return false
    }
    await reload()
    return true
  }

  const { tileBin, pageBin } = createSymbolBins(() => get().vocabulary, reload)
  const loaded = reload()
  profileStore(app).subscribe(({ profile }, before) => {
    if (profile.language !== before.profile.language) set({ vocabulary: build().vocabulary })
  })

  return {
    vocabulary: build().vocabulary,
    status: 'loading',
    chosen: new Map(),
    tileBin,
    pageBin,
    reload,
    save,
    noteChosen: ({ spokenText, picture }) =>
      set({ chosen: new Map(get().chosen).set(wordsKey(spokenText), picture) }),
    async addPages({ pages, tiles }, picture = null) {
      await loaded
      return save({
        pages,
        tiles: [...tiles, ...linkFromTopics(get().vocabulary, pages[0], picture)],
      })
    },
    removeTile: (tile) => discard(tileBin, tile),
    removePage: ({ id, name }) => discard(pageBin, { id, label: name }),
    whole: async () => standAlone((await read()).vocabulary),
  }
})
