import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Dialog } from '@/components/ui/dialog'
import { Column } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { usePictured } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'

type FormDialogProps = {
  title: string
  /** Cancel then asks first. */
  typedIn: boolean
  /** A button between Cancel and Save. */
  otherAction?: ReactNode
  onSave(): void
  onClose(): void
  children: ReactNode
}

export function FormDialog({
  title,
  typedIn,
  otherAction,
  onSave,
  onClose,
  children,
}: FormDialogProps) {
  const { t } = useTranslation(['favourites', 'common'])
  const { short } = useLook()
  // The fields open a letter keyboard, so for someone who cannot read the answers are scanned first.
  const answerOrder = usePictured() ? 'suggestions' : 'actions'
  const [leaving, setLeaving] = useState(false)
  const cancel = typedIn ? () => setLeaving(true) : onClose

  return (
    <>
      <Dialog
        title={title}
        full={short}
        onClose={cancel}
        actions={
          <ScanGroup order={answerOrder}>
            <Button label={t('common:cancel')} icon={X} onSelect={cancel} className="flex-1" />
            {otherAction}
            <Button
              label={t('common:save')}
              icon={Check}
              variant="primary"
              onSelect={onSave}
              className="flex-1"
            />
          </ScanGroup>
        }>
        <Column className={cn(short && 'flex-1')}>{children}</Column>
      </Dialog>
      {leaving && (
        <ConfirmDialog
          title={t('discard.title')}
          confirmLabel={t('discard.confirm')}
          destructive
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  )
}
