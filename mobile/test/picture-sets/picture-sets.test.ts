import { strFromU8, strToU8, unzipSync } from 'fflate'
import { describe, expect, test, vi } from 'vitest'
import { readPictureSet } from '@/lib/picture-sets/read-picture-set'
import { listSnapshots } from '@/lib/recovery/snapshots'
import { pictureSetStore } from '@/lib/stores/picture-sets'
import { pictureStore } from '@/lib/stores/pictures'
import { recoveryStore } from '@/lib/stores/recovery'
import { snapshotStore } from '@/lib/stores/snapshots'
import { userFileStore } from '@/lib/stores/user-files'
import { inertSvg } from '@/lib/symbols/inert-svg'
import { board } from '../open-board/board-files'
import { createTestJob, fileOf, refusalOf, zipOf } from '../support/memory-files'
import { freshInstall, type Install, relaunch } from '../support/transfer-app'

const svg = (inside: string) => `<svg viewBox="0 0 9 9">${inside}</svg>`
const SWIM = svg('<circle r="4"/>')
const SET = fileOf('Ours.zip', zipOf({ 'swim_,_to.svg': SWIM, 'swim_ring.svg': svg('<g/>') }))

function png(side: number) {
  const bytes = Buffer.from(`89504e470d0a1a0a0000000d49484452${'0'.repeat(34)}`, 'hex')
  for (const at of [16, 20]) bytes.writeUInt32BE(side, at)
  return bytes
}

const pictures = ({ app }: Install) => pictureStore(app).getState()
const sets = ({ app }: Install) => pictureSetStore(app).getState()
const drawnOn = async (install: Install, label: string) =>
  strFromU8((await pictures(install).read(install.tile(label).picture)).bytes)

test('an untidy zip gives its pictures by name, and counts what it leaves out', async () => {
  const zip = zipOf({
    'Set/Family/ZoÃ«.PNG': png(64),
    'Set/ice_cream.svg': `\ufeff<?xml version="1.0"?>\n<!-- by Ann -->\n${SWIM}`,
    'Set/._ice_cream.svg': 'resource fork',
    '__MACOSX/Set/Family/._Zoe.PNG': 'resource fork',
    'Set/Family/ZoÃ« (1).png': png(64),
    'Set/Old/': '',
    'Set/Old/zoÃ«.png': png(64),
    'Set/Thumbs.db': 'thumbnails',
    'Set/cut off.svg': SWIM.slice(0, -6),
    'Set/words.png': 'not a picture',
    'Set/poster.png': png(9000),
    'Set/holiday.jpg': 'a photo',
    'Set/LICENSE.txt': 'Free to use',
  })
  const { set, leftOut } = await readPictureSet(fileOf('Set.zip', zip), createTestJob())
  expect(set.pictures).toMatchObject([{ name: 'Zoë', folders: ['Family'] }, { name: 'ice cream' }])
  expect(leftOut).toEqual({ pictures: 2, hugePictures: 1, otherPictures: 1 })
})

test.each([
  [fileOf('one.svg', SWIM), 'not a zip file'],
  [fileOf('notes.zip', zipOf({ 'a.txt': 'a' })), 'holds no SVG or PNG'],
  [fileOf('half.zip', zipOf({ 'a.svg': SWIM }).slice(0, 60)), 'cut off or damaged'],
  [{ ...SET, size: 201e6 }, 'The limit is 200 MB'],
])('a file that is no set is refused with the cause: %#', async (file, cause) => {
  expect(await refusalOf(readPictureSet(file, createTestJob()))).toContain(cause)
})

test('a tile keeps its picture through removal of the set, a backup, an export and a snapshot', async () => {
  const first = await freshInstall()
  await first.take('pictureSet', SET)
  const install = await relaunch(first.device)
  const { app, editor, tile, transfer, files, device } = install
  const found = (await pictures(install).openSearchWithSets('en')).find('swim')
  await editor.setPicture(tile('play'), found[0].picture)
  await sets(install).remove(sets(install).sets[0])
  await userFileStore(app).getState().sweep()
  expect(install.photos.files.size).toBe(1)
  expect(await drawnOn(install, 'play')).toBe(inertSvg(SWIM))

  await transfer().exportBoards()
  const exported = Object.values(unzipSync(await files.shared.pop().read()))
  expect(exported.some((bytes) => strFromU8(bytes) === inertSvg(SWIM))).toBe(true)

  const backup = await install.backUp()
  await snapshotStore(app).getState().take('import')
  await editor.setPicture(tile('play'), null)
  await transfer().openSnapshot((await listSnapshots(device.databaseFiles))[0])
  await transfer().accept({ mode: 'replace' })
  expect(await drawnOn(install, 'play')).toBe(inertSvg(SWIM))

  const other = await freshInstall()
  await other.take('backup', backup)
  expect(await drawnOn(other, 'play')).toBe(inertSvg(SWIM))
})

test('a set is stored whole or not at all, only once, and is erased with everything', async () => {
  const install = await freshInstall()
  const { photos, transfer, app } = install
  photos.files.set('picture-sets/abc-0.zip', png(1))
  expect(await sets(install).load()).toEqual([])
  const { write } = photos
  vi.spyOn(photos, 'write').mockImplementationOnce(write).mockRejectedValueOnce(new Error('Full'))
  expect(await install.take('pictureSet', SET)).toBe(false)
  expect(photos.files.size).toBe(0)

  expect(await install.take('pictureSet', SET)).toBe(true)
  await install.take('pictureSet', { ...SET, name: 'Copy.zip' })
  expect(transfer().step.message).toContain('here already, as “Ours”')
  await recoveryStore(app).getState().eraseEverything()
  expect(photos.files.size).toBe(0)
})

describe('an SVG', () => {
  test.each([
    '<script>outside()</script>',
    '<g onload="outside()" ONCLICK="outside()"/>',
    '<a href="javascript:outside()"><g/></a>',
    '<image xlink:href="https://outside.example/a.png"/>',
    '<use href="outside.svg#a"/>',
    '<foreignObject><iframe src="outside"/></foreignObject>',
    '<set attributeName="href" to="outside"/>',
    '<g fill="&#117;rl(outside)" style="fill:\\75rl(outside)"/>',
    '<style>@import "outside";</style>',
    '<style>g{fill:u<![CDATA[rl(outside)]]>}</style>',
  ])('loses what could run or fetch in %s', (part) => {
    const written = inertSvg(svg(`${part}<circle r="4"/>`))
    expect(written).not.toContain('outside')
    expect(written).toContain('<circle r="4">')
  })

  test('is made inert when it comes in a board or a backup', async () => {
    const active = svg('<script>outside()</script><circle r="4"/>')
    const install = await freshInstall()
    const images = [{ id: 'a', data: `data:,${active}` }]
    const boards = board('Zib', [{ label: 'zib', image_id: 'a' }], { images })
    await install.take('boards', fileOf('a.obf', boards))
    const [[path, imported]] = install.photos.files
    expect(strFromU8(imported)).toBe(inertSvg(SWIM))

    install.photos.files.set(path, strToU8(active))
    const other = await freshInstall()
    await other.take('backup', await install.backUp())
    expect(strFromU8(other.photos.files.get(path))).toBe(inertSvg(SWIM))
  })

  test('keeps its styles, inner links and text, and scales to a tile', () => {
    const inside = '<style>.a{fill:url(#b)}</style><use href="#c"></use><text>1 &#60; 2</text>'
    expect(inertSvg(`<svg width="20px" height="10">${inside}</svg>`)).toContain(
      `viewBox="0 0 20 10">${inside}</svg>`
    )
  })
})
