import type { Language } from '@/lib/profile'
import type { PictureFile } from '@/lib/symbols/photos'
import type { Picture } from '@/lib/symbols/picture'
import { toDataUri } from '@/lib/symbols/picture-file'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'
import { MEGABYTE } from '@/lib/transfer/archive/limits'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { element, escapeMarkup, openingTag } from '@/lib/utils/markup'
import { fittingSize, LINE_HEIGHT } from '@/lib/utils/text-fit'
import {
  boardArea,
  type Box,
  type Cell,
  FOOTER,
  HEADER,
  MARGIN,
  type Paper,
  PAPERS,
  type Sheet,
} from './sheet'

export const PRINT_LIMITS = { sheets: 400, megabytes: 60 }

const PADDING = 3
const LEAST_TEXT = 5
/** Bold type runs wider than `fittingSize` reckons. */
const BOLD_ROOM = 0.85

type Printing = {
  paper: Paper
  language: Language
  readPicture(picture: Picture): Promise<PictureFile | null>
}

/** One document that needs no network. The system's fonts draw it, so labels may be in any script. */
export async function writeHtml(
  sheets: Sheet[],
  { paper, language, readPicture }: Printing,
  job: Job
) {
  if (sheets.length > PRINT_LIMITS.sheets) throw new Refusal('tooMuchToPrint', PRINT_LIMITS)
  const { width, height } = boardArea(paper)
  const written: string[] = []
  let bytes = 0

  await forEachPaced(sheets, job, async ({ title, note, cells }, index) => {
    const titleSize = fittingSize(title, { width: width * 0.7, lines: 1 }, 17, LEAST_TEXT)
    const parts = [
      element(
        'header',
        { style: placed({ x: 0, y: -HEADER, width, height: HEADER }) },
        text('h1', title, titleSize),
        text('p', `Glancewell · ${index + 1}`, 13)
      ),
    ]
    for (const cell of cells) {
      const file = cell.picture ? await readPicture(cell.picture) : null
      const leadsTo = cell.opensPageId
        ? sheets.findIndex(({ pageId }) => pageId === cell.opensPageId) + 1
        : 0
      if ((bytes += file?.bytes.length ?? 0) > PRINT_LIMITS.megabytes * MEGABYTE) {
        throw new Refusal('tooMuchToPrint', PRINT_LIMITS)
      }
      parts.push(writeCell(cell, file, leadsTo))
    }
    parts.push(
      element(
        'footer',
        { style: placed({ x: 0, y: height, width, height: FOOTER }) },
        text('p', note, 10)
      )
    )
    written.push(element('section', {}, ...parts))
  })

  const policy = "default-src 'none'; img-src data:; style-src 'unsafe-inline'"
  const head = [
    openingTag('meta', { charset: 'utf-8' }),
    openingTag('meta', { 'http-equiv': 'Content-Security-Policy', content: policy }),
    element('title', {}, 'Glancewell'),
    element('style', {}, styles(paper)),
  ]
  const body = element('body', {}, ...written)
  return `<!doctype html>${element('html', { lang: language }, element('head', {}, ...head), body)}`
}

function writeCell(cell: Cell, file: PictureFile | null, leadsTo: number) {
  const { label = '', fill = '#FFFFFF', ink = '#000000', width, height } = cell
  const room = {
    width: (width - 2 * PADDING) * BOLD_ROOM,
    height: (height - 2 * PADDING) * (file ? 0.4 : 1),
  }
  const largest = cell.textSize ?? Math.max(12, Math.min(width, height) / (file ? 7 : 5))
  const border = cell.cutOut ? 'dashed' : 'solid'
  return element(
    'div',
    { style: `${placed(cell)};background:${fill};color:${ink};border-style:${border}` },
    label && text('b', label, fittingSize(label, room, largest, LEAST_TEXT)),
    file ? openingTag('img', { src: toDataUri(file), alt: '' }) : '',
    leadsTo ? text('small', `→ ${leadsTo}`, 10) : ''
  )
}

function text(tag: string, words: string, size: number) {
  return element(tag, { dir: 'auto', style: `font-size:${points(size)}` }, escapeMarkup(words))
}

function placed({ x, y, width, height }: Box) {
  return `left:${points(MARGIN + x)};top:${points(MARGIN + HEADER + y)};width:${points(width)};height:${points(height)}`
}

function points(length: number) {
  return `calc(${length.toFixed(1)}*var(--point))`
}

/**
 * iOS and Android print a CSS point at different sizes, so ours is a share of the sheet's width. A
 * sheet stops just short of the paper's foot, or rounding could add a blank page after it.
 */
function styles(paper: Paper) {
  const { width, height } = PAPERS[paper]
  return `
    @page { size: ${width}pt ${height}pt; margin: 0 }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    body { --point: ${100 / width}cqw; font-family: Roboto, Helvetica, Arial, sans-serif; line-height: ${LINE_HEIGHT} }
    section { position: relative; container-type: inline-size; aspect-ratio: ${width} / ${height - 4}; overflow: hidden; break-inside: avoid }
    section + section { break-before: page }
    section > * { position: absolute; display: flex; align-items: center; justify-content: space-between }
    div { flex-direction: column; justify-content: center; overflow: hidden; padding: ${points(PADDING)}; border: ${points(1)} #333333; border-radius: ${points(7)} }
    b { text-align: center; overflow-wrap: anywhere }
    img { flex: 1; min-height: 0; width: 100%; object-fit: contain }
    small { align-self: flex-end; font-weight: bold }`
}
