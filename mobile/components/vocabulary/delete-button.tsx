import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { KEPT_DAYS } from '@/lib/stores/recently-deleted'

type DeleteButtonProps = { name: string; warning?: string; onDelete(): void }

export function DeleteButton({ name, warning = '', onDelete }: DeleteButtonProps) {
  const { t } = useTranslation(['symbols', 'common'])
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button
        label={t('common:delete')}
        icon={Trash}
        variant="alert"
        onSelect={() => setAsking(true)}
        className="flex-1"
      />
      {asking && (
        <ConfirmDialog
          title={t('deleting.title', { name })}
          text={`${warning} ${t('deleting.kept', { days: KEPT_DAYS })}`.trim()}
          confirmLabel={t('common:delete')}
          destructive
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
