import FileCheck from 'lucide-react-native/icons/file-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { PagedStack } from '@/components/ui/paged-stack'
import { StatusStrip } from '@/components/ui/status-strip'
import type { Found, FoundOf } from '@/lib/transfer/found'

export type FoundProps<Kind extends Found['kind']> = {
  found: FoundOf<Kind>
  onAccept(choices?: Partial<FoundOf<Kind>>): void
  onClose(): void
}

type FoundDialogProps = {
  wording: 'backup' | 'snapshot' | 'boards' | 'pictureSet' | 'recordings'
  subject: Date | string
  effect: string
  /** Accepting takes something away. */
  destructive?: boolean
  onAccept(): void
  onClose(): void
  children: ReactNode
}

/** The frame in which each kind of file shows what it holds. */
export function FoundDialog({
  wording,
  destructive,
  onAccept,
  onClose,
  ...content
}: FoundDialogProps) {
  const { t } = useTranslation(['backup', 'common'])
  return (
    <Dialog
      full
      title={t(`${wording}.title`)}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:cancel')} onSelect={onClose} className="flex-1" />
          <Button
            label={t(`${wording}.accept`)}
            variant={destructive ? 'alert' : 'primary'}
            risky={destructive}
            onSelect={() => onAccept()}
            className="flex-1"
          />
        </>
      }>
      <PagedStack>
        <StatusStrip
          icon={FileCheck}
          label={t(`${wording}.subject`, { subject: content.subject })}
          description={content.effect}
        />
        {content.children}
      </PagedStack>
    </Dialog>
  )
}
