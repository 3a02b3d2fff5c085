import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ToggleRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { Spinner } from '@/components/ui/spinner'
import { recoveryStore } from '@/lib/stores/recovery'
import { useActions, useAppStore } from '@/lib/use-app'

/** It takes two different targets, so that no stare or double press can erase anything. */
export function EraseDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['backup', 'common'])
  const { eraseEverything } = useActions(recoveryStore)
  const [sure, setSure] = useState(false)
  const isErasing = useAppStore(recoveryStore, (recovery) => recovery.isErasing)
  if (isErasing) {
    return (
      <Dialog title={t('erase.underway')} onClose={() => {}}>
        <Spinner large />
      </Dialog>
    )
  }
  return (
    <Dialog
      title={t('erase.title')}
      text={t('erase.text')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:cancel')} onSelect={onClose} className="flex-1" />
          <Button
            label={t('erase.confirm')}
            variant="alert"
            risky
            disabled={!sure}
            onSelect={eraseEverything}
            className="flex-1"
          />
        </>
      }>
      <ToggleRow label={t('erase.sure')} value={sure} onChange={setSure} />
    </Dialog>
  )
}
