import fc from 'fast-check'
import { expect, test } from 'vitest'
import { levelOf, stepLevel } from '@/lib/home/levels'
import { pageRooms } from '@/lib/home/room-pages'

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

test('every device is on one page, under its room, and no page overflows', () => {
  const rooms = fc.array(fc.constantFrom('Bedroom', 'Hall', 'Kitchen', ''), {
    maxLength: 200,
    size: 'max',
  })
  const columns = fc.integer({ min: 1, max: 6 })
  const height = fc.integer({ min: 130, max: 1000 })
  fc.assert(
    fc.property(rooms, columns, height, (rooms, columns, height) => {
      const devices = rooms.sort().map((room, index) => ({ endpointId: String(index), room }))
      const pages = pageRooms(devices as never, {
        columns,
        height,
        rowHeight: 100,
        headingHeight: 30,
      })
      const placed = pages
        .flat()
        .flatMap(({ room, rows }) => rows.flat().map(({ endpointId }) => ({ endpointId, room })))
      expect(placed).toEqual(devices)
      for (const page of pages) {
        const rows = page.flatMap((section) => section.rows)
        expect(page.length * 30 + rows.length * 100).toBeLessThanOrEqual(height)
      }
    }),
    { seed: 7 }
  )
})
