import { afterEach, expect, test, vi } from 'vitest'
import { draftOf } from '@/lib/favourites/phrase'
import { lockStore } from '@/lib/stores/lock'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { transferStore } from '@/lib/stores/transfer'
import { blankTile } from '@/lib/symbols/edits'
import { pageSchema } from '@/lib/symbols/tile'
import { freshInstall, usedInstall } from '../support/transfer-app'

const PHOTO = { bytes: Uint8Array.of(1, 2, 3), extension: 'jpg' }

async function preview(install, file) {
  install.files.toPick.push(file)
  await install.transfer().pick('backup')
  const { mode, changes } = install.transfer().step.found
  const lines = (each) =>
    changes[each].map(({ effect, kind, names }) => `${effect} ${kind}: ${names}`)
  return { mode, add: lines('add'), replace: lines('replace') }
}

async function withWorkSinceBackup() {
  const install = await usedInstall()
  const { editor, tile, phrases, photos, symbols, settings } = install
  const [file, atBackup] = [await install.backUp(), await install.snapshot()]
  // What is edited later wins, although the clock says otherwise.
  vi.setSystemTime(Date.now() - 1e9)
  photos.pick = async () => PHOTO
  await editor.revise(tile('Sam'), { label: 'Samuel', wordClass: 'social' })
  await editor.move(tile('Cousin 0'), { pageId: 'family', position: 9 })
  await editor.revise(tile('Cousin 1'), { hidden: true })
  await editor.setPhoto(tile('Cousin 2'), 'library')
  await editor.renamePage(symbols().library.page('family'), 'Kin')
  await editor.addTile({ pageId: 'family', position: 0 }, 'Baby')
  vi.useRealTimers()
  const [water] = phrases().phrases
  await phrases().save({ ...water, text: 'I need iced water' }, { id: water.id })
  await phrases().save(draftOf('Made since'))
  settings().update({ rate: 1.4 })
  return { install, file, atBackup }
}

afterEach(() => vi.useRealTimers())

test('Add is offered first, and undoes no newer rename, move, hide, colour, photo or setting', async () => {
  const { install, file } = await withWorkSinceBackup()
  const before = await install.snapshot()
  expect(await preview(install, file)).toMatchObject({ mode: 'add', add: [] })
  expect(await install.transfer().accept()).toBe(true)
  expect(await install.snapshot()).toEqual(before)
})

test('a restore that nobody has answered is dropped when Settings locks', async () => {
  const install = await usedInstall()
  const lock = lockStore(install.app)
  lock.setState({ open: true })
  await preview(install, await install.backUp())
  lock.getState().close()
  expect(install.transfer().step).toBeNull()
  expect(await install.transfer().accept()).toBe(false)
})

test('Replace says what it removes and changes, gives just the backup, and keeps the history', async () => {
  const { install, file, atBackup } = await withWorkSinceBackup()
  expect((await preview(install, file)).replace).toEqual([
    'removed phrases: Made since',
    'changed phrases: Water',
    'changed pages: Kin',
    'removed tiles: Baby',
    'changed tiles: Samuel,Kin,Cousin 0,Cousin 1,Cousin 2',
    'removed photos: Cousin 2',
    'added photos: Cousin 2',
  ])
  await install.transfer().accept({ mode: 'replace' })
  expect(await install.snapshot()).toEqual({ ...atBackup, photos: expect.anything() })
})

async function twoDevices() {
  const [one, other] = [await usedInstall(), await freshInstall()]
  await other.take('backup', await one.backUp())
  return [one, other]
}

test('Add deletes nothing that the other device has deleted, and pushes no tile aside', async () => {
  const [one, other] = await twoDevices()
  const { pageId, position } = other.tile('juice')
  for (const id of ['family', 'starter:animals'])
    await other.editor.removePage(other.symbols().library.page(id))
  await other.editor.removeTile(other.tile('juice'))
  await other.editor.addTile({ pageId, position }, 'squash')
  expect((await preview(one, await other.backUp())).add).toEqual(['added tiles: squash'])
  await one.transfer().accept()
  expect(['Cousin 0', 'spider', 'squash'].map(one.tile)).not.toContain(undefined)
  expect(one.tile('juice').position).toBe(position)
})

test('newer work from the other device wins, and the words that it replaces wait in Recently deleted', async () => {
  const [one, other] = await twoDevices()
  await one.editor.revise(one.tile('Cousin 0'), { label: 'Jo' })
  vi.setSystemTime(Date.now() + 1000)
  await other.editor.revise(other.tile('Cousin 0'), { label: 'Joanna' })
  const [water] = other.phrases().phrases
  await other.phrases().save({ ...water, label: 'Drink' }, { id: water.id })
  const file = await other.backUp()
  for (let time = 0; time < 2; time++) {
    await one.take('backup', file)
    expect(one.tile('Joanna').position).toBe(0)
    expect(one.phrases().phrases.map(({ label }) => label)).toEqual(['Drink', 'Night'])
    const deleted = await one.symbols().deletedTiles.listDeleted(one.app.db)
    expect(deleted.filter(({ label }) => label === 'Jo')).toHaveLength(1)
  }
})

test('Add brings back what was deleted since, with the edits that it had by then', async () => {
  const install = await usedInstall()
  const { editor, tile, phrases, symbols } = install
  const file = await install.backUp()
  await editor.revise(tile('Cousin 0'), { label: 'Jo' })
  const [{ vocabulary }, favourites] = [symbols(), phrases().phrases]
  await editor.removeTile(tile('Jo'))
  await editor.removePage(symbols().library.page('family'))
  await phrases().remove(favourites[0])
  await install.take('backup', file)
  expect([symbols().vocabulary, phrases().phrases]).toEqual([vocabulary, favourites])
})

test('the app takes in only what it can back up and read again', async () => {
  const install = await freshInstall()
  const { app, files, photos, transfer, symbols, editor } = install
  // Every picture is the same 40 MB, and hashing is left out, to keep this quick.
  const picture = new Uint8Array(40e6)
  files.digest = async ({ length }) => String(length)
  function importSet(name) {
    const paths = [0, 1, 2, 3].map((index) => `photos/${name}-${index}.jpg`)
    const boards = {
      pages: [pageSchema.parse({ id: name, name, rows: 1, columns: 4 })],
      tiles: paths.map((path, position) => ({
        ...blankTile(path, { pageId: name, position }),
        picture: `photo:${path}`,
      })),
      links: [],
      recordings: [],
      photos: new Map(paths.map((path) => [path, picture])),
    }
    transferStore(app).setState({ step: { stage: 'found', found: { kind: 'boards', boards } } })
    return transfer().accept()
  }

  expect([await importSet('a'), await importSet('b'), await importSet('c')]).toEqual([
    true,
    true,
    false,
  ])
  expect([transfer().step.message, photos.files.size]).toEqual([
    expect.stringContaining('400 MB'),
    8,
  ])
  files.share = async ({ chunks }) => {
    const bytes = Buffer.concat(chunks)
    files.toPick.push({ name: 'backup.zip', size: bytes.length, read: async () => bytes })
  }
  await transfer().exportBackup(false)
  await transfer().pick('backup')
  expect(transfer().step.found.backup.files.sizes.size).toBe(8)

  await editor.removePage(symbols().library.page('a'))
  await recentlyDeletedStore(app).getState().empty()
  expect(await importSet('c')).toBe(true)
})
