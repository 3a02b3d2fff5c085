import fc from 'fast-check'
import { expect, test } from 'vitest'
import { filesInUse } from '@/db/files-in-use'
import { draftOf } from '@/lib/favourites/phrase'
import { editHistoryStore } from '@/lib/stores/edit-history'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { userFileStore } from '@/lib/stores/user-files'
import { photosUsedBy } from '@/lib/symbols/tile'
import { allTiles, byId, isPermanent } from '@/lib/symbols/vocabulary'
import { fileOf } from '../support/memory-files'
import { freshInstall, relaunch } from '../support/transfer-app'

const unavailable = () => Promise.reject(new Error('Not needed here.'))
const QUICK = { models: { read: unavailable }, readPicturePack: unavailable }
const STARTER_PAGES = ['starter:topics', 'starter:chat', 'starter:body']

/** The work keeps to a few cells of a few pages, so that its steps run into one another. */
async function supporter() {
  const install = await freshInstall(QUICK)
  const { app, symbols, phrases } = install
  const bin = recentlyDeletedStore(app).getState()
  const isNear = (pageId) => STARTER_PAGES.includes(pageId) || !pageId.startsWith('starter:')
  const tiles = () => allTiles(symbols().vocabulary)
  const pages = () => [...symbols().vocabulary.grids.values()].map(({ page }) => page)
  const page = (n) =>
    nth(
      pages().filter(({ id }) => isNear(id)),
      n
    )
  install.photos.pick = async () => ({ bytes: Uint8Array.of(1), extension: 'jpg' })
  await symbols().reload()
  return {
    ...install,
    bin,
    tiles,
    page,
    history: editHistoryStore(app).getState,
    deleted: () => bin.list([phrases().deletable, symbols().deletedTiles, symbols().deletedPages]),
    place: (n) => ({ pageId: page(n).id, position: n % 3 }),
    withTile(n, work) {
      const near = tiles().filter(
        ({ id, pageId, position }) => isNear(pageId) && (position < 3 || !id.startsWith('starter:'))
      )
      return near.length > 0 && work(nth(near, n))
    },
    inSight: () => byId([...tiles(), ...phrases().phrases]),
    /** What was ever in sight, and was not given up by Empty or Replace. */
    owed: new Set(),
  }
}

const nth = (items, n) => items[n % items.length]

const boardFile = (n) =>
  fileOf('set.obf', {
    format: 'open-board-0.1',
    name: `Set ${n}`,
    buttons: [{ id: '1', label: `imported ${n}`, image_id: 'a' }],
    images: [{ id: 'a', data: `data:image/svg+xml,<svg id="${n}"></svg>` }],
  })

let favourites = 1e6

const STEPS = {
  addTile: (s, a) => s.editor.addTile(s.place(a), `tile ${a}`),
  addPage: (s, a) => s.editor.addPage(`page ${a}`, [`first ${a}`]),
  rename: (s, a, b) => s.withTile(a, (tile) => s.editor.revise(tile, { label: `name ${b}` })),
  reword: (s, a, b) =>
    s.withTile(a, (tile) => s.editor.revise(tile, { spokenText: b % 2 ? 'hello' : '' })),
  hide: (s, a) => s.withTile(a, (tile) => s.editor.revise(tile, { hidden: !tile.hidden })),
  link: (s, a, b) => s.withTile(a, (tile) => s.editor.revise(tile, { opensPageId: s.page(b).id })),
  photo: (s, a) => s.withTile(a, (tile) => s.editor.setPhoto(tile, 'library')),
  move: (s, a, b) => s.withTile(a, (tile) => s.editor.move(tile, s.place(b))),
  resetTile: (s, a) => s.withTile(a, s.editor.resetTile),
  deleteTile: (s, a) => s.withTile(a, s.editor.removeTile),
  showPage: (s, a, b) => s.editor.showPage(s.page(a), b % 3 > 0),
  resetPage: (s, a) => s.editor.resetPage(s.page(a)),
  deletePage: (s, a) => isPermanent(s.page(a).id) || s.editor.removePage(s.page(a)),
  undo: ({ history }, a) => history().undo(nth(history().past.slice(-3), a)),
  favourite: (s) => s.phrases().save(draftOf(`favourite ${++favourites}`)),
  deleteFavourite: ({ phrases }, a) =>
    phrases().phrases.length > 0 && phrases().remove(nth(phrases().phrases, a)),
  async undelete({ bin, deleted }, a) {
    const item = nth(
      (await deleted()).sort((x, y) => x.label.localeCompare(y.label)),
      a
    )
    if (item) await bin.restore(item.deletable, item.id)
  },
  empty: ({ bin }) => bin.empty(),
  importBoards: (s, a) => s.take('boards', boardFile(a % 2)),
  backUp: async (s, a, b, backups) => backups.push(await s.backUp()),
  add: (s, a, b, backups) => restore(s, nth(backups, a), 'add'),
  replace: (s, a, b, backups) => restore(s, nth(backups, a), 'replace'),
}

const MAY_TAKE_OUT_OF_SIGHT = ['deleteTile', 'deletePage', 'deleteFavourite', 'undo', 'replace']
const MAY_DROP_PHOTOS = ['photo', 'resetTile', 'resetPage', 'undo', 'empty', 'replace']
const MAY_MOVE_TILES = ['move', 'resetTile', 'resetPage', 'undo', 'add', 'replace']

/** What the user confirms is just what goes. */
async function restore({ files, transfer, inSight }, file, mode) {
  const before = inSight()
  files.toPick.push(file)
  await transfer().pick('backup')
  const announced = transfer()
    .step.found.changes[mode].filter(
      ({ effect, kind }) => effect === 'removed' && ['tiles', 'phrases'].includes(kind)
    )
    .flatMap(({ names }) => names)
  expect(await transfer().accept({ mode })).toBe(true)
  const after = inSight()
  const gone = [...before.values()].filter(({ id }) => !after.has(id))
  expect(gone.map(({ label }) => label).sort()).toEqual(announced.sort())
}

async function takeStep(s, [name, a, b], backups) {
  const [before, photosBefore] = [s.inSight(), photosUsedBy(s.tiles())]
  await STEPS[name](s, a, b, backups)
  await userFileStore(s.app).getState().sweep()
  const [after, photos] = [s.inSight(), await filesInUse(s.app.db)]
  const placeOf = ({ pageId, position }) => `${pageId} ${position}`
  const unless = (allowed, found) => (allowed.includes(name) ? [] : found)

  expect({
    vanished: unless(
      MAY_TAKE_OUT_OF_SIGHT,
      [...before.keys()].filter((id) => !after.has(id))
    ),
    dropped: unless(
      MAY_DROP_PHOTOS,
      [...photosBefore].filter((path) => !photos.has(path))
    ),
    shifted: unless(
      MAY_MOVE_TILES,
      [...before.values()].filter((row) => placeOf(row) !== placeOf(after.get(row.id) ?? row))
    ),
    blank: [...photos].filter((path) => !s.photos.files.has(path)),
  }).toEqual({ vanished: [], dropped: [], shifted: [], blank: [] })

  if (name === 'empty' || name === 'replace') s.owed.clear()
  else for (const id of before.keys()) s.owed.add(id)
}

const placesOn = ({ symbols }) =>
  allTiles(symbols().vocabulary)
    .map((tile) => JSON.stringify(Object.entries(tile).sort()))
    .sort()

/** Steps on either of two devices, which pass their backups to one another. */
const RUNS = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99), fc.nat(99), fc.nat(3)),
  { maxLength: 80, size: 'max' }
)

test('no run of work loses a tile, photo or favourite unasked, and a backup keeps every place', async () => {
  const property = fc.asyncProperty(RUNS, async (steps) => {
    const [one, other] = [await supporter(), await supporter()]
    const backups = [await other.backUp()]
    for (const step of steps) await takeStep(step[3] < 3 ? one : other, step, backups)

    await other.take('backup', await one.backUp(), { mode: 'replace' })
    expect(placesOn(other)).toEqual(placesOn(one))
    expect(other.phrases().phrases).toEqual(one.phrases().phrases)
    expect(
      [...photosUsedBy(other.tiles())].filter((path) => !other.photos.files.has(path))
    ).toEqual([])

    for (const { deletable, id } of await one.deleted()) await one.bin.restore(deletable, id)
    const inSight = one.inSight()
    expect([...one.owed].filter((id) => !inSight.has(id))).toEqual([])

    const restarted = await relaunch(one.device)
    await restarted.symbols().reload()
    expect(placesOn(restarted)).toEqual(placesOn(one))
  })
  await fc.assert(property, { seed: 16, numRuns: 8 })
})
