import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow } from '@/components/ui/choice-row'
import { StatusStrip } from '@/components/ui/status-strip'
import { isSetAside } from '@/lib/recovery/snapshots'
import { noticeStore } from '@/lib/stores/notices'
import { snapshotStore } from '@/lib/stores/snapshots'
import { transferStore } from '@/lib/stores/transfer'
import { useActions, useAppStore } from '@/lib/use-app'
import { TransferDialog } from './transfer-dialog'

export function SnapshotsScreen() {
  const { t } = useTranslation('backup')
  const { snapshots, reload } = useAppStore(snapshotStore, (state) => state)
  const { openSnapshot } = useActions(transferStore)
  const { catchStorage } = useActions(noticeStore)
  useEffect(() => void reload().catch(catchStorage('list snapshots')), [reload, catchStorage])

  return (
    <SettingsPage title={t('rows.snapshots.label')} dialogs={<TransferDialog />}>
      <StatusStrip
        icon={CalendarClock}
        mood="plain"
        label={t(snapshots?.length === 0 ? 'snapshots.none' : 'snapshots.kept')}
        description={t('snapshots.how')}
      />
      {snapshots?.map((snapshot) => {
        const wording = {
          label: t('snapshots.takenAt', { at: new Date(snapshot.takenAt) }),
          description: t(`snapshots.reasons.${snapshot.reason}`),
        }
        return isSetAside(snapshot) ? (
          <StatusStrip key={snapshot.name} icon={TriangleAlert} mood="warning" {...wording} />
        ) : (
          <LinkRow key={snapshot.name} {...wording} onSelect={() => openSnapshot(snapshot)} />
        )
      })}
    </SettingsPage>
  )
}
