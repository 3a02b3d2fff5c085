import type { Device } from '@glancewell/core/contract/home'

export type RoomSection = { room: string; rows: Device[][] }

/** Heights include the gap below. */
export type RoomGrid = { columns: number; height: number; rowHeight: number; headingHeight: number }

export function groupByRoom(devices: Device[]) {
  const rooms = new Map<string, Device[]>()
  for (const device of devices) {
    if (!rooms.get(device.room)?.push(device)) rooms.set(device.room, [device])
  }
  return rooms
}

/** Fills each page with rows of tiles. A room that runs over is headed again on the next page. */
export function pageRooms(devices: Device[], grid: RoomGrid): RoomSection[][] {
  const pages: RoomSection[][] = []
  let page: RoomSection[] = []
  let spaceLeft = 0
  for (const [room, inRoom] of groupByRoom(devices)) {
    let section: RoomSection | undefined
    for (let start = 0; start < inRoom.length; start += grid.columns) {
      if (spaceLeft < grid.rowHeight + (section ? 0 : grid.headingHeight)) {
        pages.push((page = []))
        spaceLeft = grid.height
        section = undefined
      }
      if (!section) {
        page.push((section = { room, rows: [] }))
        spaceLeft -= grid.headingHeight
      }
      section.rows.push(inRoom.slice(start, start + grid.columns))
      spaceLeft -= grid.rowHeight
    }
  }
  return pages
}
