import { DAY_MS } from '@/lib/utils/time'
import { type DatabaseFiles, LIVE_DATABASE } from './database-files'

/** How many are kept for each reason, so that a run of imports cannot push out the others. */
const KEPT = { daily: 3, update: 1, restore: 1, import: 2, damaged: 2 }
const KEPT_MS = 30 * DAY_MS

export type SnapshotReason = keyof typeof KEPT

/** A copy of the database. One whose reason is `damaged` was set aside, and is never gone back to. */
export type Snapshot = { name: string; number: number; takenAt: number; reason: SnapshotReason }

const NAME = new RegExp(`^(\\d+)-(\\d+)-(${Object.keys(KEPT).join('|')})\\.db$`)

/** Newest first. They are numbered, since the clock may have been wrong. */
export async function listSnapshots(files: DatabaseFiles): Promise<Snapshot[]> {
  const snapshots = (await files.list()).flatMap((name) => {
    const [, number, takenAt, reason] = NAME.exec(name) ?? []
    if (!reason) return []
    return { name, number: +number, takenAt: +takenAt, reason: reason as SnapshotReason }
  })
  return snapshots.sort((a, b) => b.number - a.number)
}

export function isSetAside({ reason }: Snapshot) {
  return reason === 'damaged'
}

/** Nothing may write to the database meanwhile. It gives the copy's name. */
export async function takeSnapshot(files: DatabaseFiles, reason: SnapshotReason, now: number) {
  const [newest] = await listSnapshots(files)
  const name = `${(newest?.number ?? 0) + 1}-${now}-${reason}.db`
  await files.copy(LIVE_DATABASE, name)
  await pruneSnapshots(files, now)
  return name
}

/** Removes the snapshots that have had their time, and whatever work that was cut off left behind. */
export async function pruneSnapshots(files: DatabaseFiles, now: number) {
  const snapshots = await listSnapshots(files)
  const newest = snapshots.find((snapshot) => !isSetAside(snapshot))
  const kept = snapshots.filter((snapshot) => {
    const age = now - snapshot.takenAt
    // Whoever tries one snapshot after another must still find the state that they began from.
    if (snapshot === newest || (snapshot.reason === 'restore' && Math.abs(age) < DAY_MS))
      return true
    const rank = snapshots.filter(({ reason }) => reason === snapshot.reason).indexOf(snapshot)
    // Daily ones go only as others come, so that a clock which leaps ahead cannot take them all.
    return rank < KEPT[snapshot.reason] && (snapshot.reason === 'daily' || age < KEPT_MS)
  })
  for (const name of await files.list()) {
    if (!kept.some((snapshot) => snapshot.name === name)) await files.remove(name)
  }
}
