import type { Device } from '@glancewell/core/contract/home'
import { type Db, writeRows } from './database'

type Row = Omit<Device, 'capabilities' | 'state'> &
  Record<'capabilities' | 'state' | 'otherNames', string>

export async function listDevices(db: Db): Promise<Device[]> {
  const rows = await db.getAllAsync<Row>(
    `SELECT endpoint_id AS endpointId, name, room, kind, capabilities, state,
       other_names AS otherNames
     FROM devices ORDER BY rowid`,
    []
  )
  return rows.map(({ otherNames, ...row }) => ({
    ...row,
    ...JSON.parse(otherNames),
    capabilities: JSON.parse(row.capabilities),
    state: JSON.parse(row.state),
  }))
}

export async function replaceDevices(tx: Db, devices: Device[], syncedAt: number) {
  await tx.runAsync('DELETE FROM devices', [])
  await writeRows(
    tx,
    (values) =>
      `INSERT OR REPLACE INTO devices
       (endpoint_id, name, room, kind, capabilities, state, other_names, last_sync_at)
       VALUES ${values}`,
    devices.map(({ endpointId, name, room, kind, capabilities, state, ...otherNames }) => [
      endpointId,
      name,
      room,
      kind,
      JSON.stringify(capabilities),
      JSON.stringify(state),
      JSON.stringify(otherNames),
      syncedAt,
    ])
  )
}

export async function writeDeviceState(db: Db, { endpointId, state }: Device, syncedAt: number) {
  await db.runAsync('UPDATE devices SET state = ?, last_sync_at = ? WHERE endpoint_id = ?', [
    JSON.stringify(state),
    syncedAt,
    endpointId,
  ])
}
