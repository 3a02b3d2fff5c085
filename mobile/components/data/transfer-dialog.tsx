import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { recoveryStore } from '@/lib/stores/recovery'
import { transferStore } from '@/lib/stores/transfer'
import type { Found } from '@/lib/transfer/found'
import { useActions, useAppStore } from '@/lib/use-app'
import { BackupFound } from './backup-found'
import { BoardsFound } from './boards-found'
import { ListFound } from './list-found'
import { PictureSetFound } from './picture-set-found'
import { RecordingsFound } from './recordings-found'

/** Shows whichever step an export, an import or a restore is at. */
export function TransferDialog({ onStored }: { onStored?(): void }) {
  const { t } = useTranslation(['backup', 'common'])
  const { repair } = useActions(recoveryStore)
  const { accept, dismiss } = useActions(transferStore)
  const step = useAppStore(transferStore, (transfer) => transfer.step)

  if (!step) return null
  if (step.stage === 'found') {
    const { found } = step
    const answers = {
      onAccept: async (choices?: Partial<Found>) => (await accept(choices)) && onStored?.(),
      onClose: dismiss,
    }
    if (found.kind === 'backup') return <BackupFound found={found} {...answers} />
    if (found.kind === 'boards') return <BoardsFound found={found} {...answers} />
    if (found.kind === 'pictureSet') return <PictureSetFound found={found} {...answers} />
    if (found.kind === 'recordings') return <RecordingsFound found={found} {...answers} />
    return <ListFound found={found} {...answers} />
  }
  const title = t(`stages.${step.stage}`)
  const leave = t('message' in step ? 'common:close' : 'common:cancel')
  return (
    <Dialog
      title={title}
      onClose={dismiss}
      actions={
        <>
          <Button label={leave} onSelect={dismiss} className="flex-1" />
          {(step.stage === 'damaged' || step.stage === 'incomplete') && (
            <Button
              label={t('repair.now')}
              variant="primary"
              onSelect={repair}
              className="flex-1"
            />
          )}
        </>
      }>
      {'message' in step ? (
        <Text role="alert" tone="muted">
          {step.message}
        </Text>
      ) : (
        <ProgressBar label={title} percent={step.percent} />
      )}
    </Dialog>
  )
}
