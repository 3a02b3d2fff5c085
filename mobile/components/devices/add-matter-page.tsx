import { router } from 'expo-router'
import Hash from 'lucide-react-native/icons/hash'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { Card, CardText } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/choice-row'
import { StatusStrip } from '@/components/ui/status-strip'
import { matterPairingStore } from '@/lib/stores/matter-pairing'
import { useAppStore } from '@/lib/use-app'
import { CodeDialog, inGroups } from './code-dialog'
import { deviceRoute } from './device-page'
import { PairingProgress } from './pairing-progress'
import { ScanDialog } from './scan-dialog'

const HELP = ['new', 'sharing', 'thread'] as const
const WORTH_NO_RETRY = ['badCode', 'wrongCode', 'alreadyAdded', 'unsupported']

export function AddMatterPage() {
  const { t } = useTranslation('devices')
  const { code, step, failure, addedIds, setCode, pair, cancel, acknowledge } = useAppStore(
    matterPairingStore,
    (pairing) => pairing
  )
  const [asking, setAsking] = useState<'scan' | 'type' | null>(null)
  const close = () => setAsking(null)
  const digits = /^\d+$/.test(code) ? code : ''

  function add(entered: string) {
    close()
    setCode(entered)
    void pair()
  }

  useEffect(() => {
    if (addedIds.length === 0) return
    acknowledge()
    const [only, another] = addedIds
    router.replace(another ? '/settings/devices' : deviceRoute(only, { isNew: true }))
  }, [addedIds, acknowledge])

  if (step) return <PairingProgress step={step} onCancel={cancel} />
  return (
    <SettingsPage
      title={t('add')}
      actions={
        failure &&
        !WORTH_NO_RETRY.includes(failure) && (
          <Button
            label={t('matter.tryAgain')}
            icon={RotateCw}
            variant="primary"
            onSelect={() => add(code)}
            className="flex-1"
          />
        )
      }
      dialogs={
        <>
          {asking === 'scan' && <ScanDialog onScanned={add} onClose={close} />}
          {asking === 'type' && (
            <CodeDialog digits={digits} onChange={setCode} onEnter={add} onClose={close} />
          )}
        </>
      }>
      {failure && (
        <StatusStrip
          icon={TriangleAlert}
          mood="warning"
          label={t(`matter.failure.${failure}.label`)}
          description={t(`matter.failure.${failure}.description`)}
        />
      )}
      <LinkRow
        icon={ScanQrCode}
        label={t('matter.scan.label')}
        description={t('matter.scan.description')}
        touchOnly
        onSelect={() => setAsking('scan')}
      />
      <LinkRow
        icon={Hash}
        label={t('matter.type.label')}
        description={inGroups(digits) || t('matter.type.description')}
        onSelect={() => setAsking('type')}
      />
      {HELP.map((topic) => (
        <Card key={topic} className="flex-row border-transparent bg-transparent">
          <CardText
            label={t(`matter.help.${topic}.label`)}
            description={t(`matter.help.${topic}.description`)}
          />
        </Card>
      ))}
    </SettingsPage>
  )
}
