import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { ConfirmButton } from '@/components/ui/confirm-button'
import type { ConfirmDialogProps } from '@/components/ui/confirm-dialog'
import { KEPT_DAYS } from '@/lib/stores/recently-deleted'

type DeleteButtonProps = Pick<ConfirmDialogProps, 'alternative'> & {
  name: string
  warning?: string
  onDelete(): void
}

export function DeleteButton({ name, warning = '', alternative, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation(['symbols', 'common'])
  return (
    <ConfirmButton
      label={t('common:delete')}
      icon={Trash}
      destructive
      title={t('deleting.title', { name })}
      text={`${warning} ${t('deleting.kept', { days: KEPT_DAYS })}`.trim()}
      alternative={alternative}
      onConfirm={onDelete}
    />
  )
}
