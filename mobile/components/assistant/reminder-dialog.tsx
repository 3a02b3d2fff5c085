import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import type { Reminder } from '@/db/reminders'
import { createWording } from '@/lib/requests/wording'
import { accessStore } from '@/lib/stores/access'
import { bedStore } from '@/lib/stores/bed'
import { reminderStore } from '@/lib/stores/reminders'
import { useActions, useAppStore } from '@/lib/use-app'

const PUT_OFF_MINUTES = 5

/** Stays until it is answered. It never covers a bed's Stop. */
export function ReminderDialog() {
  const due = useAppStore(reminderStore, (store) => store.due)
  const bedMayMove = useAppStore(bedStore, ({ stoppableId }) => stoppableId !== null)
  return due && !bedMayMove ? <DueReminder key={due.id} reminder={due} /> : null
}

function DueReminder({ reminder }: { reminder: Reminder }) {
  const { t, i18n } = useTranslation(['requests', 'common'])
  const { remove, putOff } = useActions(reminderStore)
  const isFree = useAppStore(accessStore, ({ dialogs }) => dialogs.length === 0)
  const [now] = useState(Date.now)
  // It waits for any other dialog to close, and then counts as one itself.
  const [hasOpened, setHasOpened] = useState(false)
  if (isFree && !hasOpened) setHasOpened(true)
  if (!hasOpened) return null

  const wording = createWording(i18n, [], now)
  const later = () => putOff(reminder, PUT_OFF_MINUTES * 60_000)
  return (
    <Dialog
      title={t('reminder.title', { when: wording.when({ at: reminder.dueAt }) })}
      text={reminder.note || wording.due(reminder)}
      onClose={later}
      actions={
        <>
          <Button
            label={t('reminder.putOff', { number: PUT_OFF_MINUTES })}
            onSelect={later}
            className="flex-1"
          />
          <Button
            label={t('common:done')}
            icon={Check}
            variant="primary"
            risky
            onSelect={() => remove([reminder])}
            className="flex-1"
          />
        </>
      }
    />
  )
}
