import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { historyStore } from '@/lib/stores/history'
import { transferStore } from '@/lib/stores/transfer'
import { useActions } from '@/lib/use-app'
import type { en } from '@/locales/en'
import { TransferDialog } from './transfer-dialog'

export function DataScreen() {
  const { t } = useTranslation(['backup', 'common'])
  const { exportBackup, exportBoards, pick } = useActions(transferStore)
  const { clear } = useActions(historyStore)
  const [withHistory, setWithHistory] = useState(false)
  const [clearing, setClearing] = useState(false)
  const wording = (row: keyof typeof en.backup.rows) => ({
    label: t(`rows.${row}.label`),
    description: t(`rows.${row}.description`),
  })

  return (
    <SettingsPage
      title={t('title')}
      dialogs={
        <>
          <TransferDialog />
          {clearing && (
            <ConfirmDialog
              title={t('clearHistory.title')}
              text={t('clearHistory.text')}
              confirmLabel={t('common:clear')}
              destructive
              onConfirm={clear}
              onClose={() => setClearing(false)}
            />
          )}
        </>
      }>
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
      <LinkRow
        {...wording('clearHistory')}
        icon={Trash}
        variant="alert"
        onSelect={() => setClearing(true)}
      />
    </SettingsPage>
  )
}
