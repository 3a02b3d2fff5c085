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

type FoundDialogProps = FoundProps<'backup' | 'boards'> & {
  subject: Date | string
  /** Further buttons before the one that accepts, each with `flex-1`. */
  actions?: ReactNode
  children: ReactNode
}

/** The frame in which each kind of file shows what it holds. */
export function FoundDialog({ found: { kind }, onAccept, onClose, ...content }: FoundDialogProps) {
  const { t } = useTranslation(['backup', 'common'])
  return (
    <Dialog
      full
      title={t(`${kind}.title`)}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:cancel')} onSelect={onClose} className="flex-1" />
          {content.actions}
          <Button
            label={t(`${kind}.accept`)}
            variant="primary"
            onSelect={() => onAccept()}
            className="flex-1"
          />
        </>
      }>
      <PagedStack>
        <StatusStrip
          icon={FileCheck}
          label={t(`${kind}.subject`, { subject: content.subject })}
          description={t(`${kind}.effect`)}
        />
        {content.children}
      </PagedStack>
    </Dialog>
  )
}
