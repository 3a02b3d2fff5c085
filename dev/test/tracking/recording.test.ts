import { spawnSync } from 'node:child_process'
import { strFromU8 } from 'fflate'
import { expect, test } from 'vitest'
import { createEmitter } from '@/lib/utils/emitter'
import { startRecorder } from '../../face/recorder'
import { parseRecording } from '../../face/recording'

const CLEAN =
  'at,tracked,yaw,pitch,eyeYaw,faceLuma,frameLuma\n0,1,1.5,-20,3,0.25,0.5\n16.7,0,,,,,0.5\n'
const TRACE = 'mobile/test/tracking/outdoor/seated-overcast.csv'

const runReplay = (...args) =>
  spawnSync('npm', ['run', '-s', 'replay', '--', ...args], { encoding: 'utf8' })

test.each([
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs and capitals', CLEAN.replaceAll(',', '\t').toUpperCase()],
  ['a byte order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['a title and empty rows', `Garden, noon\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}`],
])('a recording with %s reads like a clean one', (_, text) => {
  expect(parseRecording(text)).toEqual(parseRecording(CLEAN))
})

test.each([
  ['', /no header/],
  ['at,yaw\n', /no frames/],
  ['at,yaw\n0,left', /Line 2: yaw is not a number/],
  ['at,yaw\n5,0\n1,0', /Line 3 goes back in time/],
  ['at,yaw\n0,1,5', /Line 2 has more cells/],
])('%j is refused with its cause', (text, cause) => {
  expect(() => parseRecording(text)).toThrow(cause)
})

test('what the recorder saves reads back the same', async () => {
  const frames = createEmitter()
  let saved
  const save = startRecorder({ onFrame: frames.on }, { share: async (file) => (saved = file) })
  parseRecording(CLEAN).forEach((frame) => frames.emit({ ...frame, at: frame.at + 9000 }))
  await save()
  expect(parseRecording(strFromU8(saved.chunks[0]))).toEqual(parseRecording(CLEAN))
})

test('replay prints a line a frame, starts each file afresh and carries on past a bad one', () => {
  const { stdout, stderr, status } = runReplay(TRACE, 'missing.csv', TRACE)
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  expect(lines[0]).toEqual({ file: TRACE, at: 0, x: null, y: null, selected: false })
  expect(lines.slice(250)).toEqual(lines.slice(0, 250))
  expect(lines.filter(({ selected }) => selected)).toHaveLength(2)
  expect([status, stderr]).toEqual([1, expect.stringContaining('missing.csv')])
})
