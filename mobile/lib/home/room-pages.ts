import type { Device } from '@glancewell/core/contract/home'

/** A room's devices, or the favourites, whose room is null. */
export type Section = { room: string | null; devices: Device[] }

/** A row can end one room and begin the next, so that no place is left empty. */
export type GridRow = { headed: boolean; parts: Section[] }

/** Heights include the gap below. */
export type RoomGrid = { columns: number; height: number; rowHeight: number; headingHeight: number }

const FEWEST_COLUMNS = 2

export function groupByRoom(devices: Device[]) {
  const rooms = new Map<string, Device[]>()
  for (const device of devices) {
    if (!rooms.get(device.room)?.push(device)) rooms.set(device.room, [device])
  }
  return rooms
}

export function withRoomFirst(devices: Device[], room: string) {
  const isThere = (device: Device) => room !== '' && device.room === room
  return [...devices.filter(isThere), ...devices.filter((device) => !isThere(device))]
}

/** Favourites keep the order in which they were chosen, so that a new one moves none of them. */
export function sectionsOf(devices: Device[], favouriteIds: string[]): Section[] {
  const favourites = favouriteIds.flatMap(
    (id) => devices.find((one) => one.endpointId === id) ?? []
  )
  const rooms = groupByRoom(devices.filter((device) => !favourites.includes(device)))
  return [
    { room: null, devices: favourites },
    ...[...rooms].map(([room, devices]) => ({ room, devices })),
  ]
}

/** Devices that would not fill a page get fewer columns, and so larger tiles. */
export function layOut(sections: Section[], grid: RoomGrid) {
  for (let columns = FEWEST_COLUMNS; columns < grid.columns; columns++) {
    const pages = pageSections(sections, { ...grid, columns })
    if (pages.length === 1) return { columns, pages }
  }
  return { columns: grid.columns, pages: pageSections(sections, grid) }
}

/** A room that runs over is headed again on the next page. */
function pageSections(sections: Section[], grid: RoomGrid) {
  const pages: GridRow[][] = []
  const heightOf = ({ headed }: GridRow) => grid.rowHeight + (headed ? grid.headingHeight : 0)
  let spaceLeft = 0
  for (const row of rowsOf(sections, grid.columns)) {
    if (spaceLeft < heightOf(row)) {
      pages.push([])
      spaceLeft = grid.height
      row.headed = true
    }
    pages[pages.length - 1].push(row)
    spaceLeft -= heightOf(row)
  }
  return pages
}

function rowsOf(sections: Section[], columns: number) {
  const rows: GridRow[] = []
  let placed = 0
  for (const { room, devices } of sections) {
    for (const [index, device] of devices.entries()) {
      if (placed++ % columns === 0) rows.push({ headed: false, parts: [] })
      const row = rows[rows.length - 1]
      if (index === 0 || row.parts.length === 0) row.parts.push({ room, devices: [] })
      row.headed ||= index === 0
      row.parts[row.parts.length - 1].devices.push(device)
    }
  }
  return rows
}
