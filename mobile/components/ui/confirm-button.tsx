import { useState } from 'react'
import { Button } from './button'
import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog'
import type { IconShape } from './icon'

type ConfirmButtonProps = Omit<ConfirmDialogProps, 'confirmLabel' | 'onClose'> & {
  label: string
  icon: IconShape
  disabled?: boolean
}

/** A button for a row, which asks before it acts. */
export function ConfirmButton({ label, icon, disabled, ...dialog }: ConfirmButtonProps) {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button
        {...{ label, icon, disabled }}
        variant={dialog.destructive ? 'alert' : 'function'}
        risky={dialog.destructive}
        onSelect={() => setAsking(true)}
        className="flex-1"
      />
      {asking && (
        <ConfirmDialog {...dialog} confirmLabel={label} onClose={() => setAsking(false)} />
      )}
    </>
  )
}
