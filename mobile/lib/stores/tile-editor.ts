import { placeInSet } from '@/lib/picture-sets/picture-set'
import { defineStore } from '@/lib/runtime/app'
import { deletePage } from '@/lib/symbols/deletion'
import {
  blankPage,
  blankTile,
  moveTile,
  openFirst,
  type Place,
  renamePage,
  reviseTile,
  showPage,
  type TileChange,
} from '@/lib/symbols/edits'
import type { Library } from '@/lib/symbols/library'
import type { PhotoSource, PictureFile } from '@/lib/symbols/photos'
import { photoPath, type Picture } from '@/lib/symbols/picture'
import { PICTURE_LIMITS } from '@/lib/symbols/picture-size'
import { resetPage, resetTile } from '@/lib/symbols/reset'
import { START_PAGE_ID } from '@/lib/symbols/starter/ids'
import type { Page, Tile } from '@/lib/symbols/tile'
import { createTileStyles } from '@/lib/symbols/tile-style'
import { freePositions, leadsNowhere } from '@/lib/symbols/vocabulary'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { batchOf } from '@/lib/user-files'
import { editHistoryStore, type EditKind } from './edit-history'
import { noticeStore } from './notices'
import { pictureStore } from './pictures'
import { profileStore } from './profile'
import { symbolStore } from './symbols'
import { userFileStore } from './user-files'

type PhotoFailure = 'denied' | 'tooLarge' | 'noRoom' | 'failed'

/** Each gives null or false when nothing was stored, and the user has then been told why. */
type TileEditorState = {
  addTile(place: Place, label: string): Promise<Tile | null>
  /** The page gets a tile for each label, and a tile on the Topics page. */
  addPage(name: string, labels?: string[]): Promise<Page | null>
  revise(tile: Tile, change: TileChange): Promise<boolean>
  /** A picture from a set is copied, and is from then on kept as a photo is. */
  setPicture(tile: Tile, picture: Picture | null): Promise<boolean>
  setPhoto(tile: Tile, source: PhotoSource): Promise<boolean>
  move(tile: Tile, to: Place): Promise<boolean>
  resetTile(tile: Tile): Promise<boolean>
  removeTile(tile: Tile): Promise<boolean>
  renamePage(page: Page, name: string): Promise<boolean>
  showPage(page: Page, shown: boolean): Promise<boolean>
  openFirst(page: Page, first: boolean): Promise<boolean>
  resetPage(page: Page): Promise<boolean>
  removePage(page: Page): Promise<boolean>
}

export const tileEditorStore = defineStore<TileEditorState>((app) => () => {
  const { photos, newId } = app.services
  const symbols = symbolStore(app).getState
  const { show } = noticeStore(app).getState()
  const { perform } = editHistoryStore(app).getState()

  async function openStyles() {
    const { language } = profileStore(app).getState().profile
    const { openSearch } = pictureStore(app).getState()
    const search = await openSearch(language).catch(app.log.catching('open pictures'))
    return createTileStyles(language, (label) => search?.named(label) ?? null)
  }

  /** `plan` gets the tile as it is by then, since the caller's may be an edit behind. */
  function editTile(
    kind: EditKind,
    { id, label }: Tile,
    plan: (tile: Tile, library: Library) => Tile[]
  ) {
    return perform(kind, label, (library) => {
      const tile = library.tile(id)
      return { tiles: tile?.deletedAt === null ? plan(tile, library) : [] }
    })
  }

  function revise(tile: Tile, change: TileChange) {
    const kind = change.hidden === undefined ? 'changed' : change.hidden ? 'hidden' : 'shown'
    return editTile(kind, tile, (current, { vocabulary }) => {
      const revised = reviseTile(current, change)
      // Left with no words and a page that is deleted, the tile would drop out of sight.
      const stranded = leadsNowhere(revised, vocabulary.grids)
      return [stranded ? reviseTile(revised, { opensPageId: null }) : revised]
    })
  }

  function refusePhoto(reason: PhotoFailure) {
    show({ text: app.i18n.t(`symbols:picture.${reason}`, PICTURE_LIMITS), tone: 'error' })
    return false
  }

  async function attachFile(
    tile: Tile,
    obtain: () => Promise<PictureFile | PhotoFailure | 'cancelled'>
  ) {
    try {
      const picked = await obtain()
      if (picked === 'cancelled') return false
      if (typeof picked === 'string') return refusePhoto(picked)
      const path = photoPath(newId(), picked.extension)
      const { add } = userFileStore(app).getState()
      await add(batchOf(new Map([[path, picked.bytes]])), async () => {
        if (!(await revise(tile, { picture: `photo:${path}` }))) throw new Error('Not stored.')
      })
      return true
    } catch (cause) {
      app.log.record('add photo', cause)
      return refusePhoto(cause instanceof Refusal ? 'noRoom' : 'failed')
    }
  }

  return {
    async addTile(place, label) {
      const tile = reviseTile(blankTile(newId(), place), (await openStyles())(label))
      return (await symbols().edit(() => ({ tiles: [tile] })))?.after.tiles[0] ?? null
    },
    async addPage(name, labels = []) {
      const style = await openStyles()
      const page = blankPage(newId(), name)
      const free = freePositions({ page, cells: new Map() })
      const tiles = labels.map((label) =>
        reviseTile(
          blankTile(newId(), { pageId: page.id, position: free.next().value }),
          style(label)
        )
      )
      return (await symbols().addPages({ pages: [page], tiles }, style(name).picture)) ? page : null
    },
    revise,
    setPhoto: (tile, source) => attachFile(tile, () => photos.pick(source)),
    setPicture(tile, picture) {
      if (!picture || !placeInSet(picture)) return revise(tile, { picture })
      const { read } = pictureStore(app).getState()
      return attachFile(tile, async () => (await read(picture)) ?? 'failed')
    },
    move: (tile, to) =>
      editTile('moved', tile, (current, { vocabulary }) =>
        vocabulary.grids.has(to.pageId) ? moveTile(vocabulary, current, to) : []
      ),
    resetTile: ({ id, label }) => perform('reset', label, (library) => resetTile(library, id)),
    removeTile: (tile) =>
      editTile('deleted', tile, (current) => [{ ...current, deletedAt: Date.now() }]),
    renamePage: (page, name) =>
      perform('changed', page.name, ({ vocabulary }) => renamePage(vocabulary, page, name)),
    showPage: (page, shown) =>
      perform(shown ? 'shown' : 'hidden', page.name, (library) => ({
        tiles: showPage(library, page, shown),
      })),
    openFirst: ({ id, name }, first) =>
      perform('changed', name, (library) => openFirst(library, first ? id : START_PAGE_ID)),
    resetPage: ({ id, name }) => perform('reset', name, (library) => resetPage(library, id)),
    removePage: ({ id, name }) =>
      perform('deleted', name, (library) => deletePage(library, id, Date.now())),
  }
})
