import type { Reminder } from '@/db/reminders'
import { MOST_CHOICES, type Remind, type Understanding } from '@/lib/requests/understanding'
import { createWording } from '@/lib/requests/wording'
import { noticeStore } from '@/lib/stores/notices'
import { profileStore } from '@/lib/stores/profile'
import { MOST_REMINDERS, reminderStore } from '@/lib/stores/reminders'
import type { App } from '../app'

/** A reply, or choices that each give one. */
export type Answer = string | { label: string; answer(): string }[]

/** What needs neither a link nor the network. Undefined for anything else. */
export function answerOnDevice(app: App, meaning: Understanding): Answer | undefined {
  const { t } = app.i18n
  const wording = createWording(app.i18n, [], Date.now())
  const { reminders, put, remove } = reminderStore(app).getState()
  const listOf = (some: Reminder[]) => some.map(wording.waiting).join('. ')

  function remind({ note, when }: Remind) {
    if (reminders.length >= MOST_REMINDERS)
      return t('requests:reminder.tooMany', { limit: MOST_REMINDERS })
    const time = 'at' in when ? { dueAt: when.at } : { ...when, dueAt: Date.now() + when.afterMs }
    put([{ id: app.services.newId(), note, ...time }])
    return t('requests:reminder.set', { what: wording.reminder({ note, when }) })
  }

  function cancel(some: Reminder[]) {
    remove(some)
    noticeStore(app)
      .getState()
      .show({ text: t('requests:reminder.cancelledShort'), undo: () => put(some) })
    return t('requests:reminder.cancelled', { what: listOf(some) })
  }

  /** The room decides whose bed "bed up" moves, so one that is set changes only when confirmed. */
  function changeRoom(room: string): Answer {
    const { profile, update } = profileStore(app).getState()
    function answer() {
      update({ room })
      return t('requests:room.changed', { room })
    }
    const replacesOne = profile.room && profile.room !== room
    return replacesOne ? [{ label: t('requests:room.change', { room }), answer }] : answer()
  }

  switch (meaning.kind) {
    case 'declined':
      return t(`requests:declined.${meaning.reason}`)
    case 'time':
      if (meaning.tell === 'clock') return t('requests:time', { time: wording.clock(meaning.at) })
      return t('requests:date', { date: wording.date(meaning.at, 'numeric') })
    case 'state':
      return wording.state(meaning.device)
    case 'room':
      return changeRoom(meaning.room)
    case 'remind':
      return remind(meaning)
    case 'listReminders':
      return reminders.length > 0 ? `${listOf(reminders)}.` : t('requests:reminder.none')
    case 'cancelReminders':
      if (reminders.length === 0) return t('requests:reminder.none')
      if (meaning.all || reminders.length === 1) return cancel(reminders)
      return reminders.slice(0, MOST_CHOICES).map((reminder) => ({
        label: t('requests:reminder.cancel', { what: wording.waiting(reminder) }),
        answer: () => cancel([reminder]),
      }))
  }
}
