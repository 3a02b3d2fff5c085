import { describe, expect, test } from 'vitest'
import { createI18n } from '@/lib/i18n'
import { planSheets } from '@/lib/print/plan-sheets'
import { boardArea } from '@/lib/print/sheet'
import { writeHtml } from '@/lib/print/write-html'
import { LANGUAGES } from '@/lib/profile'
import { LAST_STAGE } from '@/lib/symbols/stages'
import { starterSet } from '@/lib/symbols/starter'
import { START_PAGE_ID, starterId, TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import { buildVocabulary } from '@/lib/symbols/vocabulary'
import { createTestJob, refusalOf } from '../support/memory-files'

const NOTHING = { pageIds: [], tileSize: 'medium', alphabet: false, etran: false, paper: 'a4' }
const { vocabulary } = buildVocabulary(starterSet('en'), { pages: [], tiles: [] })
const { t } = createI18n()

const plan = (choices, profile = {}) =>
  planSheets(
    { ...NOTHING, ...choices },
    vocabulary,
    { language: 'en', wordStage: LAST_STAGE, ...profile },
    t
  )
const write = (sheets) =>
  writeHtml(sheets, { paper: 'a4', language: 'en', readPicture: async () => null }, createTestJob())

test.each([
  ['large', [8, 8, 8, 8, 8, 8]],
  ['medium', [24, 24]],
  ['small', [48]],
])('%s tiles cut the core words into sheets of %j', (tileSize, counts) => {
  for (const paper of ['a4', 'letter']) {
    const sheets = plan({ pageIds: [START_PAGE_ID], tileSize, paper })
    expect(sheets.map(({ cells }) => cells.length)).toEqual(counts)
  }
})

test('words of a later stage leave blanks, and the others keep their places', () => {
  const [all] = plan({ pageIds: [START_PAGE_ID] })
  const [early] = plan({ pageIds: [START_PAGE_ID] }, { wordStage: 1 })
  expect(early.cells.length).toBeLessThan(all.cells.length)
  expect(all.cells).toEqual(expect.arrayContaining(early.cells))
})

describe.each(LANGUAGES)('in %s', (language) => {
  const sheets = plan({ alphabet: true, etran: true }, { language })

  test('each letter board has the whole alphabet once', () => {
    const alphabet = `ABCDEFGHIJKLMN${language === 'es' ? 'Ñ' : ''}OPQRSTUVWXYZ`
    for (const { cells } of sheets) {
      const letters = cells.map(({ label }) => label).filter((label) => /^[A-ZÑ]$/.test(label))
      expect(letters.join('')).toBe(alphabet)
    }
  })

  test('back to back, each letter of the E-Tran board lies behind itself', () => {
    const [, front, back] = sheets
    front.cells.forEach(({ x, width }, at) =>
      expect(x + width + back.cells[at].x).toBeCloseTo(boardArea('a4').width)
    )
  })
})

test('a tile that opens a page names its sheet, if that is printed', async () => {
  const sheets = plan({ pageIds: [TOPICS_PAGE_ID, starterId('food')], tileSize: 'small' })
  expect((await write(sheets)).match(/→ \d+/g)).toEqual(['→ 2'])
})

test('labels and page names stay text', async () => {
  const [sheet] = plan({ pageIds: [START_PAGE_ID] })
  const label = '<i>ماء</i>'
  const html = await write([{ ...sheet, title: label, cells: [{ ...sheet.cells[0], label }] }])
  expect(html.match(/&#60;i&#62;ماء/g)).toHaveLength(2)
})

test('more sheets than a PDF may hold are refused', async () => {
  expect(await refusalOf(write(Array(401).fill(plan({ alphabet: true })[0])))).toContain(
    'up to 400 sheets'
  )
})
