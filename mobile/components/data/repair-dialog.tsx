import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { DialogInPlace } from '@/components/ui/dialog'
import { recoveryStore } from '@/lib/stores/recovery'
import { useAppStore } from '@/lib/use-app'

export function RepairDialog() {
  const { t } = useTranslation(['backup', 'common'])
  const { untold, acknowledge } = useAppStore(recoveryStore, (state) => state)
  if (!untold) return null
  const { snapshotAt } = untold
  return (
    <DialogInPlace
      title={t('repair.title')}
      text={
        snapshotAt === null
          ? t('repair.noSnapshot')
          : t('repair.fromSnapshot', { at: new Date(snapshotAt) })
      }
      onClose={acknowledge}
      actions={
        <Button
          label={t('common:close')}
          icon={X}
          variant="primary"
          onSelect={acknowledge}
          className="flex-1"
        />
      }
    />
  )
}
