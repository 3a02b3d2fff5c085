import { expect, test } from 'vitest'
import { editHistoryStore } from '@/lib/stores/edit-history'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { isShown } from '@/lib/symbols/edits'
import { byId } from '@/lib/symbols/vocabulary'
import { fileOf } from '../support/memory-files'
import { freshInstall } from '../support/transfer-app'
import { openSymbolApp } from './symbol-app'

const FREE = { pageId: 'starter:food', position: 47 }
const undated = (tiles) => byId(tiles.map(({ updatedAt, ...tile }) => tile))

test('Undo goes back through every kind of edit, one at a time', async () => {
  const { app, editor, page, tile, tiles } = await openSymbolApp()
  const history = editHistoryStore(app).getState
  const states = []
  for (const edit of [
    () => editor.revise(tile('Mum'), { label: 'Mam' }),
    () => editor.revise(tile('Mam'), { spokenText: 'I want Mam' }),
    () => editor.revise(tile('Mam'), { picture: 'emoji:1F427' }),
    () => editor.revise(tile('Mam'), { wordClass: 'urgent' }),
    () => editor.revise(tile('Dad'), { opensPageId: 'starter:play' }),
    () => editor.move(tile('Mam'), { pageId: 'starter:food', position: 0 }),
    () => editor.resetTile(tile('Mam')),
    () => editor.removeTile(tile('juice')),
    () => editor.renamePage(page('food'), 'Meals'),
    () => editor.showPage(page('food'), false),
    () => editor.openFirst(page('care'), true),
    () => editor.resetPage(page('food')),
    () => editor.removePage(page('play')),
  ]) {
    states.push(undated(tiles()))
    await edit()
    expect(undated(tiles())).not.toEqual(states.at(-1))
  }
  for (const state of states.reverse()) {
    await history().undo(history().past.at(-1))
    expect(undated(tiles())).toEqual(state)
  }
  expect(page('food')).toMatchObject({ name: 'Food', followsLanguage: true })
})

test('Undo of a move leaves a later Hide, and pressed twice it undoes once', async () => {
  const { app, editor, tile } = await openSymbolApp()
  const history = editHistoryStore(app).getState
  const { pageId, position } = tile('Mum')
  await editor.move(tile('Mum'), FREE)
  await editor.revise(tile('Mum'), { hidden: true })
  const [move] = history().past
  await Promise.all([history().undo(move), history().undo(move)])
  expect(tile('Mum')).toMatchObject({ pageId, position, hidden: true })
  expect(history().past).toHaveLength(1)
})

test('a reset page is as it came, and keeps the tiles that were added to it', async () => {
  const { editor, page, tile, tiles, launch } = await openSymbolApp()
  const [before, { pageId, position }] = [undated(tiles()), tile('juice')]
  await editor.removeTile(tile('juice'))
  await editor.addTile({ pageId, position }, 'squash')
  await editor.move(tile('tea'), { pageId: 'starter:play', position: 47 })
  await editor.revise(tile('milk'), { label: 'moo', picture: null, hidden: true })
  await editor.resetPage(page('food'))
  const next = await launch()
  expect(next.tile('squash').pageId).toBe(pageId)
  expect(undated(next.tiles().filter(({ label }) => label !== 'squash'))).toEqual(before)
})

test('resetting Topics brings back a starter page that was erased', async () => {
  const { app, editor, page, tiles } = await openSymbolApp()
  const before = undated(tiles())
  await editor.removePage(page('animals'))
  await recentlyDeletedStore(app).getState().empty()
  await editor.resetPage(page('topics'))
  expect([undated(tiles()), page('animals').name]).toEqual([before, 'Animals'])
})

test('a tile that is restored to a deleted page brings the page back, within reach', async () => {
  const { editor, symbols, tile, notice } = await openSymbolApp()
  const zoo = await editor.addPage('Zoo', ['okapi'])
  const { id } = tile('okapi')
  await editor.removeTile(tile('okapi'))
  await editor.removeTile(tile('Zoo'))
  await editor.removePage(zoo)
  await symbols().deletedTiles.restore(id)
  expect([tile('okapi').pageId, isShown(symbols().vocabulary, zoo)]).toEqual([zoo.id, true])
  expect(notice().text).toContain('“Zoo” came back')
})

test('showing a page overwrites no tile that once opened it', async () => {
  const { editor, tile } = await openSymbolApp()
  const zoo = await editor.addPage('Zoo')
  await editor.revise(tile('Zoo'), { label: 'Day out', picture: 'emoji:1F427' })
  await editor.removeTile(tile('Day out'))
  await editor.showPage(zoo, true)
  expect(tile('Day out').picture).toBe('emoji:1F427')
  await editor.revise(tile('Day out'), { opensPageId: null })
  await editor.showPage(zoo, true)
  expect([tile('Day out').opensPageId, tile('Zoo').opensPageId]).toEqual([null, zoo.id])
})

test('a deleted set that is imported again comes back with its edits', async () => {
  const { take, editor, symbols, tile } = await freshInstall()
  const board = { format: 'open-board-0.1', name: 'Garden', buttons: [{ id: '1', label: 'rake' }] }
  await take('boards', fileOf('garden.obf', board))
  await editor.revise(tile('rake'), { label: 'my rake' })
  const { vocabulary, library } = symbols()
  await editor.removePage(library.page(tile('my rake').pageId))
  expect(await take('boards', fileOf('garden.obf', board))).toBe(true)
  expect(symbols().vocabulary).toEqual(vocabulary)
})
