import { router } from 'expo-router'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Download from 'lucide-react-native/icons/download'
import Eraser from 'lucide-react-native/icons/eraser'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { transferStore } from '@/lib/stores/transfer'
import { useActions } from '@/lib/use-app'
import type { en } from '@/locales/en'
import { EraseDialog } from './erase-dialog'
import { TransferDialog } from './transfer-dialog'

export function DataScreen() {
  const { t } = useTranslation('backup')
  const { exportBackup, exportBoards, pick } = useActions(transferStore)
  const [withHistory, setWithHistory] = useState(false)
  const [erasing, setErasing] = useState(false)
  const wording = (row: keyof typeof en.backup.rows) => ({
    label: t(`rows.${row}.label`),
    description: t(`rows.${row}.description`),
  })

  return (
    <SettingsPage
      title={t('title')}
      dialogs={erasing ? <EraseDialog onClose={() => setErasing(false)} /> : <TransferDialog />}>
      <LinkRow
        {...wording('exportBackup')}
        icon={Share}
        touchOnly
        onSelect={() => exportBackup(withHistory)}
      />
      <ToggleRow {...wording('withHistory')} value={withHistory} onChange={setWithHistory} />
      <LinkRow
        {...wording('restore')}
        icon={ArchiveRestore}
        touchOnly
        onSelect={() => pick('backup')}
      />
      <LinkRow
        {...wording('snapshots')}
        icon={CalendarClock}
        onSelect={() => router.push('/settings/snapshots')}
      />
      <LinkRow
        {...wording('importBoards')}
        icon={Download}
        touchOnly
        onSelect={() => pick('boards')}
      />
      <LinkRow {...wording('exportBoards')} icon={Share} touchOnly onSelect={exportBoards} />
      <LinkRow
        {...wording('erase')}
        icon={Eraser}
        variant="alert"
        onSelect={() => setErasing(true)}
      />
    </SettingsPage>
  )
}
