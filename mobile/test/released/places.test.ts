import { describe, expect, test } from 'vitest'
import { blankTile } from '@/lib/symbols/edits'
import { keyboardFor, mendTrail, viewAt } from '@/lib/symbols/keyboard'
import { atStage } from '@/lib/symbols/stages'
import { starterSet } from '@/lib/symbols/starter'
import { allTiles, buildVocabulary, byId } from '@/lib/symbols/vocabulary'
import { relaunch } from '../support/transfer-app'
import { fromBackup, fromDatabase } from './released'

/** The keyboard's room on an 11-inch iPad on its side. */
const WIDE_TABLET = { width: 1156, height: 361 }

const starter = starterSet('en')
const original = (key) => byId([...starter.pages, ...starter.tiles]).get(`starter:${key}`)

function rowLengths({ symbols, settings }) {
  const profile = { ...settings().profile, symbolSize: 'medium' }
  const keyboard = keyboardFor(symbols().vocabulary, profile, WIDE_TABLET)
  return viewAt(keyboard, mendTrail(keyboard, [])).rows.map((row) => row.length)
}

describe('on a wide tablet', () => {
  test.each([
    ['database', fromDatabase],
    ['backup', fromBackup],
  ])('a %s of version 1 keeps its long rows, until they are turned off', async (_, open) => {
    const install = await open(1)
    install.settings().finishSetup()
    expect(rowLengths(install)).toEqual([12, 12])
    const restarted = await relaunch(install.device)
    expect(rowLengths(restarted)).toEqual([12, 12])
    restarted.settings().update({ longRows: false })
    expect(rowLengths(await relaunch(install.device))).toEqual([6, 6, 6, 6])
  })

  test('a later install that has no such setting keeps its short rows', async () => {
    const { app, device } = await fromDatabase(6)
    await app.db.execAsync("UPDATE profile SET settings = json_remove(settings, '$.longRows')")
    expect(rowLengths(await relaunch(device))).toEqual([6, 6, 6, 6])
  })
})

test('a new starter tile that gives way takes no place of one that was deleted or moved', () => {
  const inPlaceOf = ({ pageId, position }) => blankTile(`own ${pageId}`, { pageId, position })
  const { vocabulary, displaced } = buildVocabulary(starter, {
    pages: [{ ...original('clothes'), deletedAt: 1 }],
    tiles: [
      { ...original('food:milk'), deletedAt: 1 },
      { ...original('food:water'), position: 95 },
      inPlaceOf(original('food:breakfast')),
      inPlaceOf(original('topics:Safety, consent')),
    ],
  })
  expect(displaced.map(({ label }) => label)).toEqual(['Safety, consent', 'breakfast'])
  for (const { pageId, position } of ['food:milk', 'food:water', 'topics:Clothes'].map(original))
    expect(vocabulary.grids.get(pageId).cells.get(position)).toBeUndefined()
})

test('tiles that version 1 reworded or gave a photo show at the first stage', () => {
  const tiles = [
    { ...original('people:Mum'), label: 'Mam', followsLanguage: false },
    { ...original('people:Dad'), picture: 'photo:photos/dad.jpg' },
  ]
  const staged = atStage(buildVocabulary(starter, { pages: [], tiles }).vocabulary, 1)
  const people = allTiles(staged).filter((tile) => tile.pageId === 'starter:people' && !tile.hidden)
  expect(people).toEqual(tiles)
})
