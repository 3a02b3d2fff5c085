import fc from 'fast-check'
import { expect, test } from 'vitest'
import { levelOf, stepLevel, stepTemperature } from '@/lib/home/levels'
import { layOut, sectionsOf, withRoomFirst } from '@/lib/home/room-pages'

test.each([
  { level: 60, down: 50, up: 70 },
  { level: 63, down: 60, up: 70 },
  { level: 29.8, down: 20, up: 40 },
  { level: 0, down: undefined, up: 10 },
  { level: 100, down: 90, up: undefined },
  { level: 50, gap: 1, down: 40, up: 60 },
  { level: 33, gap: 33.3, down: 0, up: 66 },
  { level: 67, gap: 33.3, down: 33, up: 100 },
])('from $level the steps are $down and $up', ({ level, gap, down, up }) => {
  expect([stepLevel(level, -1, gap), stepLevel(level, 1, gap)]).toEqual([down, up])
})

test('a light that is off steps up from 0, and an unreported volume is not guessed', () => {
  expect(levelOf({ available: true, power: false, brightness: 60 }, 'brightness')).toBe(0)
  expect(levelOf({ available: true, power: true }, 'volume')).toBeUndefined()
})

test.each([
  { from: 20, down: 19, up: 21 },
  { from: 25.5, down: 24.5, up: 26 },
  { from: 16, down: undefined, up: 17 },
  { from: 7, down: undefined, up: 16 },
  { from: 30, down: 26, up: undefined },
])('from $from degrees the steps are $down and $up', ({ from, down, up }) => {
  const range = { min: 16, max: 26, step: 0.5 }
  expect([stepTemperature(from, range, -1), stepTemperature(from, range, 1)]).toEqual([down, up])
})

test('favourites come first, each device once under its heading, with no gap and no overflow', () => {
  const rooms = fc.array(fc.constantFrom('Bedroom', 'Hall', 'Kitchen', ''), {
    minLength: 4,
    maxLength: 200,
    size: 'max',
  })
  const columns = fc.integer({ min: 1, max: 6 })
  const height = fc.integer({ min: 130, max: 1000 })
  fc.assert(
    fc.property(rooms, columns, height, (rooms, most, height) => {
      const devices = rooms.sort().map((room, index) => ({ endpointId: String(index), room }))
      const sections = sectionsOf(devices as never, ['3', 'gone', '1'])
      const { columns, pages } = layOut(sections, {
        columns: most,
        height,
        rowHeight: 100,
        headingHeight: 30,
      })
      const rows = pages
        .flat()
        .map(({ parts }) =>
          parts.flatMap(({ room, devices }) =>
            devices.map(({ endpointId }) => ({ endpointId, room }))
          )
        )
      const favourites = ['3', '1'].map((endpointId) => ({ endpointId, room: null }))
      expect(rows.flat()).toEqual([...favourites, devices[0], devices[2], ...devices.slice(4)])
      expect(rows.slice(0, -1).filter((row) => row.length !== columns)).toEqual([])
      for (const page of pages) {
        const used = page.length * 100 + page.filter((row) => row.headed).length * 30
        expect(page[0].headed).toBe(true)
        expect(used).toBeLessThanOrEqual(height)
        if (page !== pages.at(-1)) expect(height - used).toBeLessThan(130)
      }
    }),
    { seed: 7 }
  )
})

test('a few devices spread over a wide page', () => {
  const devices = [...'abcd'].map((endpointId) => ({ endpointId, room: 'Bedroom' }))
  const grid = { columns: 5, height: 300, rowHeight: 100, headingHeight: 30 }
  expect(layOut(sectionsOf(devices as never, []), grid).columns).toBe(2)
})

test('the communicator’s own room comes first, once it is set', () => {
  const devices = ['Hall', 'Study', ''].map((room) => ({ room })) as never
  expect(withRoomFirst(devices, 'Study').map(({ room }) => room)).toEqual(['Study', 'Hall', ''])
  expect(withRoomFirst(devices, '')).toEqual(devices)
})
