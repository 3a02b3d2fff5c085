import Papa from 'papaparse'
import type { Face, FaceFrame, Light, RegionLight } from '@/lib/tracking/face-frame'
import { RESTING_FACE } from './resting-face'

type Row = Record<string, number | undefined>

const FACE_COLUMNS = Object.keys(RESTING_FACE) as (keyof Face)[]
const LIGHT_COLUMNS = ['face', 'frame'].flatMap((region) =>
  ['Luma', 'Contrast', 'Clipped'].map((measure) => region + measure)
)
const COLUMNS = ['at', 'tracked', ...FACE_COLUMNS, ...LIGHT_COLUMNS, 'brightness']

/** Reads the CSV format that docs/developers/selection.md describes. */
export function parseRecording(text: string): FaceFrame[] {
  const lines = text.split(/\r\n?|\n/)
  const headerLine = lines.findIndex((line) => /(^|[,;\t|])[\s"]*at[\s"]*([,;\t|]|$)/i.test(line))
  if (headerLine < 0) throw new Error('There is no header with an "at" column.')

  const delimiter = /[,;\t|]/.exec(lines[headerLine])?.[0]
  const [header, ...rows] = Papa.parse<string[]>(lines.slice(headerLine).join('\n'), {
    delimiter,
  }).data
  const columns = header.map((name) =>
    COLUMNS.find((column) => column.toLowerCase() === name.trim().toLowerCase())
  )

  const frames: FaceFrame[] = []
  rows.forEach((cells, index) => {
    if (cells.every((cell) => !cell.trim())) return
    const line = headerLine + index + 2
    const row = readRow(columns, cells, line)
    if (row.at === undefined) throw new Error(`Line ${line} has no time.`)
    if (row.at < (frames[frames.length - 1]?.at ?? row.at)) {
      throw new Error(`Line ${line} goes back in time.`)
    }
    const poseMissing = ['yaw', 'pitch'].some((name) => columns.includes(name) && !(name in row))
    const face = row.tracked === 0 || poseMissing ? null : faceIn(row, frames[frames.length - 1])
    frames.push({ at: row.at, face, light: lightIn(row) })
  })
  if (frames.length === 0) throw new Error('There are no frames under the header.')
  return frames
}

export function formatRecording(frames: FaceFrame[]) {
  const data = frames.map(({ at, face, light }) => {
    const row: Record<string, number | null | undefined> = {
      at: at - frames[0].at,
      tracked: face ? 1 : 0,
      ...(face && withEyesReversed(face)),
      ...regionCells('face', light?.face),
      ...regionCells('frame', light?.frame),
      brightness: light?.brightness,
    }
    return COLUMNS.map((column) => row[column]?.toFixed(3).replace(/\.?0+$/, '') ?? '')
  })
  return `${Papa.unparse({ fields: COLUMNS, data }, { newline: '\n' })}\n`
}

function readRow(columns: (string | undefined)[], cells: string[], line: number) {
  if (cells.slice(columns.length).some((cell) => cell.trim())) {
    throw new Error(`Line ${line} has more cells than the header.`)
  }
  const row: Row = {}
  columns.forEach((column, index) => {
    const cell = cells[index]?.trim()
    if (!column || !cell) return
    const value = Number(cell.replace(',', '.'))
    if (!Number.isFinite(value)) throw new Error(`Line ${line}: ${column} is not a number.`)
    row[column] = value
  })
  return row
}

/** A score that was not measured keeps its last value, since a fall to 0 would end a blink. */
function faceIn(row: Row, previous: FaceFrame | undefined): Face {
  const face = withEyesReversed(previous?.face ?? RESTING_FACE)
  for (const column of FACE_COLUMNS) face[column] = row[column] ?? face[column]
  return withEyesReversed(face)
}

/** In the files, gaze is the head's angle minus the eyes'. In the app it is their sum. */
function withEyesReversed(face: Face): Face {
  return { ...face, eyeYaw: 0 - face.eyeYaw, eyePitch: 0 - face.eyePitch }
}

function lightIn(row: Row): Light | null {
  const frame = regionIn(row, 'frame')
  return frame && { frame, face: regionIn(row, 'face'), brightness: row.brightness ?? null }
}

function regionIn(row: Row, name: string): RegionLight | null {
  const luma = row[`${name}Luma`]
  if (luma === undefined) return null
  return { luma, contrast: row[`${name}Contrast`] ?? null, clipped: row[`${name}Clipped`] ?? 0 }
}

function regionCells(name: string, region: RegionLight | null | undefined) {
  return {
    [`${name}Luma`]: region?.luma,
    [`${name}Contrast`]: region?.contrast,
    [`${name}Clipped`]: region?.clipped,
  }
}
