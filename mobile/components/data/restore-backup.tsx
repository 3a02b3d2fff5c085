import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { transferStore } from '@/lib/stores/transfer'
import { useActions } from '@/lib/use-app'
import { TransferDialog } from './transfer-dialog'

export function RestoreBackup({ onRestored }: { onRestored(): void }) {
  const { t } = useTranslation('backup')
  const { pick } = useActions(transferStore)
  return (
    <>
      <Button
        label={t('rows.restore.label')}
        touchOnly
        onSelect={() => pick('backup')}
        className="flex-1"
      />
      <TransferDialog onStored={onRestored} />
    </>
  )
}
