import { accessStore } from '@/lib/stores/access'
import { deviceStateStore } from '@/lib/stores/device-state'
import { lockStore } from '@/lib/stores/lock'
import { profileStore } from '@/lib/stores/profile'
import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { recoveryStore } from '@/lib/stores/recovery'
import { snapshotStore } from '@/lib/stores/snapshots'
import { speechStore } from '@/lib/stores/speech'
import { userFileStore } from '@/lib/stores/user-files'
import { DAY_MS, HOUR_MS } from '@/lib/utils/time'
import type { App } from './app'

export const IDLE_MS = 60_000

/** Looks after storage while nothing is being selected, and as the app leaves the screen. */
export function startUpkeep(app: App) {
  const { db, log } = app
  const idle = app.createTimer()
  let selected = false
  let failuresChecked = 0
  let tidiedAt = -Infinity

  const eraseExpired = () =>
    recentlyDeletedStore(app).getState().eraseExpired().catch(log.catching('erase expired'))

  async function tidy() {
    if (isWithin(HOUR_MS, tidiedAt) || !profileStore(app).getState().setupDone) return
    tidiedAt = Date.now()
    await takeDailySnapshot(app).catch(log.catching('take snapshot'))
    await eraseExpired()
    await userFileStore(app).getState().sweep().catch(log.catching('remove unused files'))
  }

  async function whileIdle() {
    selected = false
    await tidy()
    awaitIdle()
    if (db.failures() === failuresChecked || !mayRestart(app)) return
    const { findDamage, repair } = recoveryStore(app).getState()
    if (!(await findDamage())) failuresChecked = db.failures()
    else if (!selected && mayRestart(app)) await repair()
  }

  const awaitIdle = () => idle.start(whileIdle, IDLE_MS)
  accessStore(app)
    .getState()
    .onSelected(() => {
      selected = true
      awaitIdle()
    })
  deviceStateStore(app).subscribe(({ foreground }) => foreground || void tidy())
  awaitIdle()
  void eraseExpired()
}

async function takeDailySnapshot(app: App) {
  const snapshots = snapshotStore(app).getState
  await snapshots().reload()
  const last = snapshots().snapshots?.find(({ reason }) => reason === 'daily')
  if (!last || !isWithin(DAY_MS, last.takenAt)) await snapshots().take('daily')
}

/** A restart must cut nothing short, nor come again and again when the repair cannot work. */
function mayRestart(app: App) {
  const failedLately = app.log.entries
    .getState()
    .some(({ operation, at }) => operation === 'restart' && isWithin(DAY_MS, Date.parse(at)))
  const inUse =
    speechStore(app).getState().speaking ||
    lockStore(app).getState().open ||
    accessStore(app).getState().dialogs.length > 0
  return !failedLately && !inUse
}

/** Either way, since the clock may have been set back. */
function isWithin(ms: number, time: number) {
  return Math.abs(Date.now() - time) < ms
}
