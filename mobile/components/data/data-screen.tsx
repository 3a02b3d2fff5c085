import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { transferStore } from '@/lib/stores/transfer'
import { useActions } from '@/lib/use-app'
import type { en } from '@/locales/en'
import { TransferDialog } from './transfer-dialog'

export function DataScreen() {
  const { t } = useTranslation('backup')
  const { exportBackup, exportBoards, pick } = useActions(transferStore)
  const [withHistory, setWithHistory] = useState(false)
  const wording = (row: keyof typeof en.backup.rows) => ({
    label: t(`rows.${row}.label`),
    description: t(`rows.${row}.description`),
  })

  return (
    <SettingsPage title={t('title')} dialogs={<TransferDialog />}>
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
        {...wording('importBoards')}
        icon={Download}
        touchOnly
        onSelect={() => pick('boards')}
      />
      <LinkRow {...wording('exportBoards')} icon={Share} touchOnly onSelect={exportBoards} />
    </SettingsPage>
  )
}
