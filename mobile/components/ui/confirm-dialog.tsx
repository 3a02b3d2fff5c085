import { useTranslation } from 'react-i18next'
import { Button } from './button'
import { Dialog } from './dialog'

type ConfirmDialogProps = {
  title: string
  text?: string
  confirmLabel: string
  destructive?: boolean
  onConfirm(): void
  /** Runs on either answer, before `onConfirm`. */
  onClose(): void
}

export function ConfirmDialog({
  confirmLabel,
  destructive,
  onConfirm,
  ...dialog
}: ConfirmDialogProps) {
  const { t } = useTranslation()
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button label={t('cancel')} onSelect={() => dialog.onClose()} className="flex-1" />
          <Button
            label={confirmLabel}
            variant={destructive ? 'alert' : 'primary'}
            risky={destructive}
            className="flex-1"
            onSelect={() => {
              dialog.onClose()
              onConfirm()
            }}
          />
        </>
      }
    />
  )
}
