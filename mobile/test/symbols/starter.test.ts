import { createHash } from 'node:crypto'
import { THEMES } from '@glancewell/core/palette'
import { Resvg } from '@resvg/resvg-js'
import { colord, extend } from 'colord'
import a11y from 'colord/plugins/a11y'
import { describe, expect, test } from 'vitest'
import { LANGUAGES } from '@/lib/profile'
import { pictureStore } from '@/lib/stores/pictures'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import { illustrate, pictureForText } from '@/lib/symbols/illustrate'
import { openPicturePack } from '@/lib/symbols/picture-pack'
import { starterSet } from '@/lib/symbols/starter'
import { START_PAGE_ID, starterId } from '@/lib/symbols/starter/ids'
import { tileSchema } from '@/lib/symbols/tile'
import { allTiles, buildVocabulary } from '@/lib/symbols/vocabulary'
import { readPicturePack } from '../support/test-app'
import { openSymbolApp } from './symbol-app'

const pack = openPicturePack(await readPicturePack())
const build = (language) => buildVocabulary(starterSet(language), { pages: [], tiles: [] })

/** How many tiles each page had in version 1, and a digest of their ids, cells and words. */
const RELEASED_TILES = {
  start: 48,
  topics: 16,
  chat: 24,
  body: 32,
  care: 32,
  feelings: 24,
  people: 24,
  food: 32,
  home: 24,
  school: 36,
  play: 24,
  places: 24,
  clothes: 20,
  animals: 24,
  actions: 24,
  describing: 32,
  time: 24,
  little: 24,
}
const RELEASED_DIGESTS = {
  en: '1ec9dc58df1e',
  es: '7cdc23b72f54',
  fr: '35f7b96e0ea8',
  de: '5d9044611324',
}

describe.each(LANGUAGES)('the starter set in %s', (language) => {
  const { tiles } = starterSet(language)

  test('says at least 1,800 different things, each tile in a cell of its own', () => {
    tiles.forEach((tile) => tileSchema.parse(tile))
    expect(new Set(tiles.map((tile) => tile.spokenText)).size).toBeGreaterThan(1800)
    expect(new Set(tiles.map((tile) => tile.id)).size).toBe(tiles.length)
    expect(build(language).displaced).toEqual([])
  })

  test('has each tile of version 1 in its cell, with its words', () => {
    const released = Object.entries(RELEASED_TILES)
      .flatMap(([key, count]) =>
        tiles.filter(({ pageId }) => pageId === starterId(key)).slice(0, count)
      )
      .map(({ id, position, label, spokenText }) => `${id} ${position} ${label} ${spokenText}`)
    const digest = createHash('sha256').update(released.sort().join('\n')).digest('hex')
    expect(digest.slice(0, 12)).toBe(RELEASED_DIGESTS[language])
  })

  test('gives way to tiles that a user put where new ones now come, and loses none', () => {
    const own = [
      ['food', 8],
      ['topics', 4],
    ].map(([key, position]) =>
      tileSchema.parse({ id: key, pageId: starterId(key), position, label: key, spokenText: key })
    )
    const { vocabulary, displaced } = buildVocabulary(starterSet(language), {
      pages: [],
      tiles: own,
    })
    for (const tile of own)
      expect(vocabulary.grids.get(tile.pageId).cells.get(tile.position)).toBe(tile)
    expect(displaced.map(({ id }) => id).sort()).toEqual([
      'starter:food:breakfast',
      'starter:topics:Safety, consent',
    ])
    expect(allTiles(vocabulary)).toHaveLength(tiles.length + own.length)
  })

  test('has no label twice on a page', () => {
    const places = tiles.map((tile) => `${tile.pageId} ${tile.label}`)
    expect(places.filter((place, index) => places.indexOf(place) !== index)).toEqual([])
  })
})

describe('pictures', () => {
  const tiles = starterSet('en').tiles.filter((tile) => tile.picture)

  test('each that a starter tile names is in the pack, and no page shows one twice', () => {
    expect(tiles.filter((tile) => !pack.svg(tile.picture)).map((tile) => tile.id)).toEqual([])
    expect(new Set(tiles.map((tile) => `${tile.pageId} ${tile.picture}`)).size).toBe(tiles.length)
  })

  test('any two core words differ in half of their drawn pixels, at the size of a small tile', () => {
    const options = { fitTo: { mode: 'width', value: 32 }, font: { loadSystemFonts: false } }
    const drawn = tiles
      .filter((tile) => tile.pageId === START_PAGE_ID)
      .map(({ label, picture }) => {
        const { pixels } = new Resvg(Buffer.from(pack.svg(picture)), options).render()
        const coarse = (at) => (pixels[at + 3] < 128 ? 0 : pixels.readUInt32BE(at) & 0x80808080)
        return { label, colours: Array.from({ length: 32 * 32 }, (_, at) => coarse(at * 4)) }
      })
    const alike = drawn.flatMap((a, index) =>
      drawn.slice(index + 1).flatMap((b) => {
        const inked = a.colours.filter((colour, at) => colour || b.colours[at]).length
        const differing = a.colours.filter((colour, at) => colour !== b.colours[at]).length
        return differing < inked / 2 ? `${a.label} and ${b.label}` : []
      })
    )
    expect(alike).toEqual([])
  })

  test('labels keep a contrast of 4.5 on every word class, in every theme', () => {
    extend([a11y])
    for (const [theme, colours] of Object.entries(WORD_CLASS_COLOURS)) {
      for (const colour of Object.values(colours)) {
        expect(colord(THEMES[theme].ink).contrast(colour)).toBeGreaterThanOrEqual(4.5)
      }
    }
  })

  test.each([
    ['en', 'want', 'drawing:want'],
    ['en', ' PENGU ', 'emoji:1F427'],
    ['en', 'aubergine', 'emoji:1F346'],
    ['en', 'eggplant', 'emoji:1F346'],
    ['es', 'pinguino', 'emoji:1F427'],
    ['fr', 'oeuf', 'emoji:1F373'],
    ['de', 'FUSSBALL', 'emoji:26BD'],
    ['en', 'girl dark skin tone', 'emoji:1F467-1F3FF'],
  ])('a search in %s for "%s" gives %s first', async (language, query, picture) => {
    const { app } = await openSymbolApp()
    const search = await pictureStore(app).getState().openSearch(language)
    expect(search.find(query)[0].picture).toBe(picture)
  })
})

describe('pictures beside words', () => {
  const { vocabulary } = build('en')

  test('the longest phrase wins, and an unknown word keeps its text', () => {
    const segments = illustrate({ text: 'Thank you, Zed! I need the toilet' }, vocabulary)
    expect(segments.map(({ text, picture }) => [text, picture])).toEqual([
      ['Thank you,', 'drawing:thanks'],
      ['Zed!', null],
      ['I need the toilet', 'emoji:1F6BD'],
    ])
  })

  test('a phrase is shown by the thing that it names', () => {
    expect(pictureForText('I want water please', vocabulary)).toBe('emoji:1F4A7')
    expect(pictureForText('Zed', vocabulary)).toBeNull()
  })
})
