import pLimit from 'p-limit'
import type { Db } from '@/db/database'
import { listDeletedPages, listPages, writePages } from '@/db/symbol-pages'
import { listDeletedTiles, listTiles, writeTiles } from '@/db/symbol-tiles'
import { defineStore } from '@/lib/runtime/app'
import { addPages, restorePage, restoreTile } from '@/lib/symbols/deletion'
import { standAlone } from '@/lib/symbols/edits'
import { withFirstWords } from '@/lib/symbols/first-words'
import { type Change, createLibrary, type Library } from '@/lib/symbols/library'
import type { Picture } from '@/lib/symbols/picture'
import { starterSet } from '@/lib/symbols/starter'
import {
  isSameWork,
  type Page,
  pageSchema,
  type PageSet,
  type Tile,
  tileSchema,
} from '@/lib/symbols/tile'
import type { Edit } from '@/lib/symbols/undo'
import type { Vocabulary } from '@/lib/symbols/vocabulary'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import type { Restorable } from './recently-deleted'

export type Plan = (library: Library) => Change

type Write = (tx: Db) => Promise<void>

type SymbolState = {
  /** The starter set alone while storage is unreadable, so that the user can still talk. */
  vocabulary: Vocabulary
  /** It changes in place, whenever `vocabulary` does. */
  library: Library
  status: 'loading' | 'ready' | 'unreadable'
  deletedTiles: Restorable
  deletedPages: Restorable
  reload(): Promise<void>
  /**
   * All or nothing. `plan` is asked once every earlier edit is stored. When storage fails, this and
   * `addPages` tell the user, and give null or false.
   */
  edit(plan: Plan): Promise<Edit | null>
  /** The first page gets a tile on the Topics page. `alsoWrite` joins the same transaction. */
  addPages(added: PageSet, picture?: Picture | null, alsoWrite?: Write): Promise<boolean>
  /** Everything as the user sees it, in a form that another app can use. */
  whole(): Promise<PageSet>
}

export const symbolStore = defineStore<SymbolState>((app) => (set, get) => {
  const { show, catchStorage } = noticeStore(app).getState()
  const language = () => profileStore(app).getState().profile.language
  const starter = () => withFirstWords(starterSet(language()), language())
  const inTurn = pLimit(1)
  let library = createLibrary(starter(), { pages: [], tiles: [] })
  let inStep = false

  async function read() {
    inStep = false
    const [pages, tiles] = await Promise.all([listPages(app.db), listTiles(app.db)])
    library = createLibrary(starter(), { pages, tiles })
    set({ library, vocabulary: library.vocabulary, status: 'ready' })
    await writeTiles(app.db, library.displaced)
    inStep = true
  }

  function reload() {
    return inTurn(read).catch((cause) => {
      app.log.record('read tiles', cause)
      if (get().status === 'loading') set({ status: 'unreadable' })
    })
  }

  async function store(plan: Plan, alsoWrite?: Write): Promise<Edit> {
    if (!inStep) await read()
    const { pages = [], tiles = [] } = plan(library)
    const { rows, commit } = library.prepare({
      // A row that broke these rules could not be backed up.
      pages: pages.map((page) => stamp(pageSchema.parse(page), library.page(page.id))),
      tiles: tiles.map((tile) => stamp(tileSchema.parse(tile), library.tile(tile.id))),
    })
    const before = {
      pages: rows.pages.flatMap(({ id }) => library.page(id) ?? []),
      tiles: rows.tiles.flatMap(({ id }) => library.tile(id) ?? []),
    }
    await app.db.transaction(async (tx) => {
      await writePages(tx, rows.pages)
      await writeTiles(tx, rows.tiles)
      await alsoWrite?.(tx)
    })
    commit()
    set({ vocabulary: library.vocabulary })
    return { before, after: rows }
  }

  const edit = async (plan: Plan, alsoWrite?: Write) =>
    (await inTurn(store, plan, alsoWrite).catch(catchStorage('save tiles'))) ?? null

  async function restoreDeletedTile(id: string) {
    const restored = await edit(() => restoreTile(library, id))
    const [page] = restored?.after.pages ?? []
    if (page) show({ text: app.i18n.t('symbols:edits.pageReturned', { label: page.name }) })
    return restored !== null
  }

  void reload()
  profileStore(app).subscribe(({ profile }, before) => {
    if (profile.language === before.profile.language) return
    library.setStarter(starter())
    set({ vocabulary: library.vocabulary })
  })

  return {
    vocabulary: library.vocabulary,
    library,
    status: 'loading',
    deletedTiles: { kind: 'tile', listDeleted: listDeletedTiles, restore: restoreDeletedTile },
    deletedPages: {
      kind: 'page',
      listDeleted: listDeletedPages,
      restore: async (id) => (await edit(() => restorePage(library, id))) !== null,
    },
    reload,
    edit,
    addPages: async (added, picture = null, alsoWrite) =>
      (await edit(() => addPages(library, added, picture), alsoWrite)) !== null,
    whole: () =>
      inTurn(async () => {
        if (!inStep) await read()
        return standAlone(library.vocabulary)
      }),
  }
})

/** Always later than the row's last change, also when the clock has been set back. */
function stamp<Row extends Page | Tile>(row: Row, former: Row | undefined): Row {
  if (!former) return row
  const { updatedAt } = former
  return {
    ...row,
    updatedAt: isSameWork(row, former) ? updatedAt : Math.max(Date.now(), updatedAt + 1),
  }
}
