import { listTiles } from '@/db/symbol-tiles'
import { defineStore } from '@/lib/runtime/app'
import {
  blankPage,
  blankTile,
  moveTile,
  type Place,
  reviseTile,
  type TileChange,
} from '@/lib/symbols/edits'
import type { PhotoSource } from '@/lib/symbols/photos'
import { photoPath, photoPathOf, type Picture } from '@/lib/symbols/picture'
import { PICTURE_LIMITS } from '@/lib/symbols/picture-size'
import { type Page, photosUsedBy, shorten, type Tile } from '@/lib/symbols/tile'
import { allTiles, freePositions } from '@/lib/symbols/vocabulary'
import { NOTICE_MS, noticeStore } from './notices'
import { pictureStore } from './pictures'
import { profileStore } from './profile'
import { symbolStore } from './symbols'

/** Each gives null or false when nothing was stored, and the user has then been told why. */
type TileEditorState = {
  addTile(place: Place, label: string): Promise<Tile | null>
  /** The page gets a tile for each label, and a tile on the Topics page. */
  addPage(name: string, labels?: string[]): Promise<Page | null>
  revise(tile: Tile, change: TileChange): Promise<boolean>
  setPicture(tile: Tile, picture: Picture | null): Promise<boolean>
  setPhoto(tile: Tile, source: PhotoSource): Promise<boolean>
  move(tile: Tile, to: Place): Promise<boolean>
  removeTile(tile: Tile): Promise<boolean>
  removePage(page: Page): Promise<boolean>
}

export const tileEditorStore = defineStore<TileEditorState>((app) => () => {
  const { photos, userFiles, newId } = app.services
  const symbols = symbolStore(app).getState
  const { show } = noticeStore(app).getState()

  /** A new tile takes the picture of its word, and the colour that this picture has elsewhere. */
  async function openStyles() {
    const { language } = profileStore(app).getState().profile
    const { openSearch } = pictureStore(app).getState()
    const search = await openSearch(language).catch(app.log.catching('open pictures'))
    const classes = new Map(
      allTiles(symbols().vocabulary)
        .filter((tile) => tile.spokenText !== '')
        .map(({ picture, wordClass }) => [picture, wordClass] as const)
        .reverse()
    )
    return (label: string) => {
      const picture = search?.named(label) ?? null
      const wordClass = (picture && classes.get(picture)) ?? 'thing'
      return { label: shorten(label), spokenText: label, picture, wordClass }
    }
  }

  async function photosInUse() {
    return photosUsedBy(await listTiles(app.db))
  }

  /** A photo that the work leaves unused is removed once Undo is past. If that fails, it stays. */
  function tidyingPhotos(work: () => Promise<boolean>) {
    const before = photosInUse().catch(app.log.catching('list photos'))
    async function tidy() {
      const kept = await photosInUse()
      for (const path of (await before) ?? []) if (!kept.has(path)) await userFiles.remove(path)
    }
    return work().finally(() =>
      app.createTimer().start(() => tidy().catch(app.log.catching('remove photos')), 2 * NOTICE_MS)
    )
  }

  function revise(tile: Tile, change: TileChange) {
    return symbols().save({ tiles: [reviseTile(tile, change)] })
  }

  async function setPicture(tile: Tile, picture: Picture | null) {
    const saved = await tidyingPhotos(() => revise(tile, { picture }))
    if (saved && photoPathOf(tile.picture)) {
      show({ text: app.i18n.t('symbols:picture.replaced'), undo: () => void revise(tile, {}) })
    }
    return saved
  }

  function refusePhoto(reason: 'denied' | 'tooLarge' | 'failed') {
    show({ text: app.i18n.t(`symbols:picture.${reason}`, PICTURE_LIMITS), tone: 'error' })
    return false
  }

  return {
    revise,
    setPicture,
    async addTile(place, label) {
      const tile = reviseTile(blankTile(newId(), place), (await openStyles())(label))
      return (await symbols().save({ tiles: [tile] })) ? tile : null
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
    async setPhoto(tile, source) {
      try {
        const picked = await photos.pick(source)
        if (picked === 'cancelled') return false
        if (typeof picked === 'string') return refusePhoto(picked)
        const path = photoPath(newId(), picked.extension)
        await userFiles.write(path, picked.bytes)
        const saved = await setPicture(tile, `photo:${path}`)
        if (!saved) await userFiles.remove(path)
        return saved
      } catch (cause) {
        app.log.record('add photo', cause)
        return refusePhoto('failed')
      }
    },
    async move(tile, to) {
      const { vocabulary, save } = symbols()
      const tiles = moveTile(vocabulary, tile, to)
      const before = allTiles(vocabulary).filter(({ id }) => tiles.some((moved) => moved.id === id))
      const saved = await save({ tiles })
      const text = app.i18n.t('symbols:tile.moved', { label: tile.label })
      if (saved) show({ text, undo: () => void save({ tiles: before }) })
      return saved
    },
    removeTile: (tile) => tidyingPhotos(() => symbols().removeTile(tile)),
    removePage: (page) => tidyingPhotos(() => symbols().removePage(page)),
  }
})
