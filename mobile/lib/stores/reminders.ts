import { type Reminder, storedReminders } from '@/db/reminders'
import { createWording } from '@/lib/requests/wording'
import { defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { sayReply } from '@/lib/runtime/requests/say-reply'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'

export const MOST_REMINDERS = 50

/** A timer stands still while the device sleeps, so the clock is read again at least this often. */
const CHECK_EVERY_MS = 60_000
/** Someone who dozes may miss the first. */
const TIMES_SAID = 3

type ReminderState = {
  /** The soonest first. One stays, through a restart too, until it is removed. */
  reminders: Reminder[]
  /** The earliest whose time has come. */
  due: Reminder | null
  /** Replaces any with the same id. */
  put(reminders: Reminder[]): void
  remove(reminders: Reminder[]): void
  putOff(reminder: Reminder, ms: number): void
}

export const reminderStore = defineStore<ReminderState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const device = deviceStateStore(app)
  const nextCheck = app.createTimer()
  const save = createAutosave(app, 'save reminders', () =>
    loaded.then(() => storedReminders.write(app.db, get().reminders))
  )
  const said = new WeakMap<Reminder, { times: number; at: number }>()

  function check() {
    const now = Date.now()
    const { reminders } = get()
    const due = reminders.filter(({ dueAt }) => dueAt <= now)
    set({ due: due.at(0) ?? null })
    if (device.getState().foreground) due.forEach((reminder) => announce(reminder, now))
    const wait = (reminders.at(due.length)?.dueAt ?? Infinity) - now
    if (reminders.length === 0) nextCheck.clear()
    else nextCheck.start(check, Math.min(wait, CHECK_EVERY_MS))
  }

  function announce(reminder: Reminder, now: number) {
    const { times = 0, at = -Infinity } = said.get(reminder) ?? {}
    if (times >= TIMES_SAID || now - at < CHECK_EVERY_MS / 2) return
    said.set(reminder, { times: times + 1, at: now })
    const text = createWording(app.i18n, [], now).due(reminder)
    notices.show({ text })
    sayReply(app, text)
  }

  function hold(reminders: Reminder[]) {
    set({ reminders: reminders.sort((a, b) => a.dueAt - b.dueAt) })
    check()
  }

  function change(removed: Reminder[], added: Reminder[]) {
    const kept = get().reminders.filter(({ id }) => !removed.some((one) => one.id === id))
    hold([...kept, ...added])
    void save()
  }

  const loaded: Promise<void> = storedReminders
    .read(app.db)
    .then(
      (stored) => hold([...(stored ?? []), ...get().reminders]),
      app.log.catching('read reminders')
    )
  device.subscribe(({ foreground }, before) => foreground && !before.foreground && check())

  return {
    reminders: [],
    due: null,
    put: (reminders) => change(reminders, reminders),
    remove: (reminders) => change(reminders, []),
    putOff: (reminder, ms) => get().put([{ ...reminder, dueAt: Date.now() + ms }]),
  }
})
