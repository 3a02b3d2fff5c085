import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Button } from './button'
import { Dialog } from './dialog'

export type ConfirmDialogProps = {
  title: string
  text?: string
  confirmLabel: string
  destructive?: boolean
  /** A milder answer, between Cancel and the main one. */
  alternative?: { label: string; onSelect(): void }
  onConfirm(): void
  /** Runs on any answer, before the answer's own work. */
  onClose(): void
}

export function ConfirmDialog({
  confirmLabel,
  destructive,
  alternative,
  onConfirm,
  ...dialog
}: ConfirmDialogProps) {
  const { t } = useTranslation()
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            label={t('cancel')}
            icon={X}
            onSelect={() => dialog.onClose()}
            className="flex-1"
          />
          {alternative && (
            <Button
              label={alternative.label}
              className="flex-1"
              onSelect={() => {
                dialog.onClose()
                alternative.onSelect()
              }}
            />
          )}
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
