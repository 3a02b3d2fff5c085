import { afterEach, describe, expect, test, vi } from 'vitest'
import { listPages } from '@/db/symbol-pages'
import { listTiles } from '@/db/symbol-tiles'
import { profileStore } from '@/lib/stores/profile'
import { userFileStore } from '@/lib/stores/user-files'
import { isShown } from '@/lib/symbols/edits'
import { starterSet } from '@/lib/symbols/starter'
import { allTiles, buildVocabulary } from '@/lib/symbols/vocabulary'
import { openSymbolApp } from './symbol-app'

const FREE = { pageId: 'starter:food', position: 47 }
const placesOf = (tiles) => Object.fromEntries(tiles.map((t) => [t.id, [t.pageId, t.position]]))

afterEach(() => vi.useRealTimers())

describe('tiles', () => {
  test('a new tile finds its picture and colour, says its label, and is there after a restart', async () => {
    const { editor, launch } = await openSymbolApp()
    await editor.addTile(FREE, ' Mango ')
    await editor.addTile({ ...FREE, position: 46 }, 'GRANDMA')
    await editor.addTile({ ...FREE, position: 45 }, 'Mang')
    const { tile } = await launch()
    expect(tile('Mango')).toMatchObject({ ...FREE, spokenText: 'Mango', picture: 'emoji:1F96D' })
    expect(tile('GRANDMA').wordClass).toBe('person')
    expect(tile('Mang').picture).toBeNull()
  })

  test('a new label is also said, unless the tile has words of its own', async () => {
    const { editor, tile } = await openSymbolApp()
    await editor.revise(tile('Mum'), { label: 'Mam' })
    await editor.revise(tile('dizzy'), { label: 'woozy' })
    expect([tile('Mam').spokenText, tile('woozy').spokenText]).toEqual(['Mam', 'I feel dizzy'])
  })

  test('a tile that is made to open a page only opens it, unless it has words of its own', async () => {
    const { editor, tile } = await openSymbolApp()
    await editor.addTile(FREE, 'Pets')
    for (const label of ['Pets', 'dizzy'])
      await editor.revise(tile(label), { opensPageId: 'starter:animals' })
    expect([tile('Pets').spokenText, tile('dizzy').spokenText]).toEqual(['', 'I feel dizzy'])
    await editor.revise(tile('Pets'), { opensPageId: null })
    expect(tile('Pets').spokenText).toBe('Pets')
  })

  test('two edits at once both count, and neither reads a tile or touches another page', async () => {
    const { editor, device, symbols, tile } = await openSymbolApp()
    const [mum, food] = [tile('Mum'), symbols().vocabulary.grids.get('starter:food')]
    const reads = vi.spyOn(device.connection, 'getAllAsync')
    await Promise.all([editor.revise(mum, { label: 'Mam' }), editor.revise(mum, { hidden: true })])
    expect(tile('Mam').hidden).toBe(true)
    expect(reads.mock.calls.filter(([sql]) => sql.includes('symbol_'))).toEqual([])
    expect(symbols().vocabulary.grids.get('starter:food')).toBe(food)
  })

  test('a move onto another tile swaps the two and shifts no third', async () => {
    const { editor, tile, tiles } = await openSymbolApp()
    const [juice, why, before] = [tile('juice'), tile('why'), placesOf(tiles())]
    await editor.move(juice, { pageId: why.pageId, position: why.position })
    const swapped = { [juice.id]: before[why.id], [why.id]: before[juice.id] }
    expect(placesOf(tiles())).toEqual({ ...before, ...swapped })
  })

  test('undo brings a tile back, and never pushes aside one that took its cell', async () => {
    const { editor, tile, notice } = await openSymbolApp()
    const { pageId, position } = tile('juice')
    await editor.removeTile(tile('juice'))
    expect(tile('juice')).toBeUndefined()
    await editor.addTile({ pageId, position }, 'squash')
    notice().undo()
    await vi.waitFor(() => expect(tile('juice').pageId).toBe(pageId))
    expect(tile('squash').position).toBe(position)
  })

  test('a failed save is shown and changes nothing', async () => {
    const { editor, device, tile, notice } = await openSymbolApp()
    await device.connection.execAsync('PRAGMA query_only = ON')
    expect(await editor.revise(tile('Mum'), { label: 'Mam' })).toBe(false)
    expect([notice().tone, tile('Mum').label]).toEqual(['error', 'Mum'])
  })
})

describe('edits to starter tiles', () => {
  async function edited() {
    const opened = await openSymbolApp()
    const { editor, tile } = opened
    await editor.revise(tile('Mum'), { label: 'Mam' })
    await editor.revise(tile('tea'), { hidden: true })
    await editor.move(tile('water'), FREE)
    await editor.removeTile(tile('spider'))
    return opened
  }

  test('survive a change of language, and words that were left alone follow it', async () => {
    const { app, tile } = await edited()
    await profileStore(app).getState().update({ language: 'de' })
    expect(tile('Mam').spokenText).toBe('Mam')
    expect(tile('Tee').hidden).toBe(true)
    expect(tile('Wasser')).toMatchObject(FREE)
    expect(tile('Spinne')).toBeUndefined()
  })

  test('survive a starter set that drops one tile and puts a new one in a used cell', async () => {
    const { app, tiles, tile } = await edited()
    const starter = starterSet('en')
    const newcomer = { ...tile('milk'), ...FREE, id: 'starter:food:new' }
    const next = [...starter.tiles.filter(({ id }) => id !== 'starter:people:Mum'), newcomer]
    const stored = { pages: await listPages(app.db), tiles: await listTiles(app.db) }
    const { vocabulary, displaced } = buildVocabulary({ ...starter, tiles: next }, stored)
    expect(displaced.map(({ id }) => id)).toEqual([newcomer.id])
    expect(placesOf(allTiles(vocabulary))).toEqual(placesOf([...tiles(), ...displaced]))
  })
})

describe('pages', () => {
  test('a list becomes a page that Topics opens, however long it is', async () => {
    const { editor, tile, tiles } = await openSymbolApp()
    const labels = ['flamingo', ...Array.from({ length: 499 }, (_, index) => `word ${index}`)]
    const page = await editor.addPage('Trip', labels)
    expect(tiles().filter(({ pageId }) => pageId === page.id)).toHaveLength(500)
    expect(tile('flamingo')).toMatchObject({ position: 0, picture: 'emoji:1F9A9' })
    expect(tile('Trip')).toMatchObject({ pageId: 'starter:topics', opensPageId: page.id })
  })

  test('the tile that opens a page is renamed, deleted and brought back with it', async () => {
    const { editor, page, tile, tiles, notice } = await openSymbolApp()
    await editor.renamePage(page('food'), 'Meals')
    const before = placesOf(tiles())
    await editor.removePage(page('food'))
    expect([tile('Meals'), tile('juice')]).toEqual([undefined, undefined])
    notice().undo()
    await vi.waitFor(() => expect(placesOf(tiles())).toEqual(before))
    expect(tile('Meals').opensPageId).toBe('starter:food')
  })

  test('a page whose tile was hidden, deleted or moved onto itself can be shown again', async () => {
    const { editor, symbols, page, tile } = await openSymbolApp()
    await editor.showPage(page('food'), false)
    await editor.removeTile(tile('Animals'))
    await editor.move(tile('Clothes'), { pageId: 'starter:clothes', position: 47 })
    for (const key of ['food', 'animals', 'clothes']) {
      expect(isShown(symbols().vocabulary, page(key))).toBe(false)
      await editor.showPage(page(key), true)
      expect(isShown(symbols().vocabulary, page(key))).toBe(true)
    }
  })

  test('the core words stay within reach when another page opens first', async () => {
    const { editor, symbols, page } = await openSymbolApp()
    await editor.openFirst(page('care'), true)
    expect(symbols().vocabulary.startId).toBe('starter:care')
    expect(isShown(symbols().vocabulary, page('start'))).toBe(true)
  })
})

describe('photos', () => {
  async function withPhoto() {
    const opened = await openSymbolApp()
    vi.useFakeTimers()
    opened.photos.pick = async () => ({ bytes: Uint8Array.of(1, 2, 3), extension: 'jpg' })
    await opened.editor.setPhoto(opened.tile('Mum'), 'library')
    return opened
  }

  test('one is kept by relative path, also while its tile is in Recently deleted', async () => {
    const { app, editor, photos, tile } = await withPhoto()
    const { picture } = tile('Mum')
    expect(picture).toMatch(/^photo:photos\/[\w-]+\.jpg$/)
    await editor.removeTile(tile('Mum'))
    await userFileStore(app).getState().sweep()
    expect([...photos.files.keys()]).toEqual([picture.slice('photo:'.length)])
  })

  test('a replaced one is kept for as long as Undo can bring it back, and no longer', async () => {
    const { app, editor, photos, tile, notice } = await withPhoto()
    const { sweep } = userFileStore(app).getState()
    const kept = [...photos.files.keys()]
    for (let time = 0; time < 2; time++) {
      await editor.setPhoto(tile('Mum'), 'library')
      await vi.advanceTimersByTimeAsync(4000)
      await sweep()
      notice().undo()
      await vi.advanceTimersByTimeAsync(7000)
      await sweep()
      expect([tile('Mum').picture, [...photos.files.keys()]]).toEqual([`photo:${kept}`, kept])
    }
    await editor.revise(tile('Mum'), { picture: null })
    await vi.advanceTimersByTimeAsync(30 * 60_000)
    await sweep()
    expect(photos.files.size).toBe(0)
  })

  test.each([
    ['a refused camera', async () => 'denied', /not allowed/],
    ['an unreadable file', () => Promise.reject(new Error()), /could not be read/],
  ])('%s is explained, and the tile keeps its picture', async (_, pick, message) => {
    const { editor, photos, tile, notice } = await withPhoto()
    const before = tile('Mum')
    photos.pick = pick
    expect(await editor.setPhoto(before, 'camera')).toBe(false)
    expect(notice().text).toMatch(message)
    expect(tile('Mum')).toEqual(before)
  })
})
