import { CameraView } from 'expo-camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { Text } from '@/components/ui/text'
import { useTimeout } from '@/components/ui/use-timeout'
import { trackingStore } from '@/lib/stores/tracking'
import { useActions, useApp } from '@/lib/use-app'

/** The communicator has no pointer while the camera scans, so the scan ends by itself. */
const LONGEST_SCAN_MS = 30_000

type ScanDialogProps = { onScanned(code: string): void; onClose(): void }

export function ScanDialog({ onScanned, onClose }: ScanDialogProps) {
  const { t } = useTranslation('devices')
  const { log } = useApp()
  const { requestPermission, lendCamera } = useActions(trackingStore)
  const [camera, setCamera] = useState<'asking' | 'ready' | 'unusable'>('asking')
  const [sawOtherCode, setSawOtherCode] = useState(false)

  useTimeout(onClose, camera === 'ready' ? LONGEST_SCAN_MS : null)
  useEffect(() => (camera === 'ready' ? lendCamera() : undefined), [camera, lendCamera])
  useEffect(() => {
    void requestPermission()
      .catch(log.catching('ask for camera'))
      .then((permission) => setCamera(permission === 'granted' ? 'ready' : 'unusable'))
  }, [requestPermission, log])

  return (
    <Dialog
      full
      title={t('matter.scan.label')}
      onClose={onClose}
      actions={<BackButton onSelect={onClose} />}>
      {camera === 'unusable' ? (
        <EmptyState
          icon={CameraOff}
          title={t('matter.scan.noCamera')}
          text={t('matter.scan.typeInstead')}
        />
      ) : (
        <>
          <View className="flex-1 items-center justify-center overflow-hidden rounded-xl bg-black">
            {camera === 'ready' && (
              <CameraView
                style={StyleSheet.absoluteFill}
                barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
                onBarcodeScanned={({ data }) =>
                  data.startsWith('MT:') ? onScanned(data) : setSawOtherCode(true)
                }
                onMountError={() => setCamera('unusable')}
              />
            )}
            <View className="h-40 w-40 rounded-2xl border-4 border-white tablet:h-72 tablet:w-72" />
          </View>
          <Text role="status" tone="muted" className="px-3 py-1 text-center">
            {t(sawOtherCode ? 'matter.scan.otherCode' : 'matter.scan.aim')}
          </Text>
        </>
      )}
    </Dialog>
  )
}
