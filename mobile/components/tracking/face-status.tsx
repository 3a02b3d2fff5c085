import CameraOff from 'lucide-react-native/icons/camera-off'
import Crosshair from 'lucide-react-native/icons/crosshair'
import ScanFace from 'lucide-react-native/icons/scan-face'
import Sun from 'lucide-react-native/icons/sun'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { StatusStrip } from '@/components/ui/status-strip'
import { trackingStore } from '@/lib/stores/tracking'
import { useAppStore } from '@/lib/use-app'
import { CameraProblem, useCameraProblem } from './camera-banner'

export function FaceStatus() {
  const { t } = useTranslation(['tracking', 'access'])
  const { support, running, faceLost, sunny, shaky, recentre } = useAppStore(
    trackingStore,
    (all) => all
  )

  if (useCameraProblem()) return <CameraProblem />
  if (!running) {
    const possible = support === 'supported' || support === 'checking'
    const description = t(possible ? 'advice.off' : `unsupported.${support}`)
    return (
      <StatusStrip
        icon={CameraOff}
        mood="plain"
        label={t('status.off')}
        description={description}
      />
    )
  }
  return (
    <StatusStrip
      fixedHeight
      icon={ScanFace}
      mood={faceLost || shaky ? 'warning' : 'good'}
      label={t(faceLost ? 'status.lost' : 'status.found')}
      description={t(`advice.${faceLost ? 'lost' : shaky ? 'shaky' : sunny ? 'sunny' : 'steady'}`)}>
      <Button
        label={t('access:recentre')}
        icon={Crosshair}
        variant="plain"
        stacked
        onSelect={() => recentre()}
        className="w-20 tablet:w-40"
      />
    </StatusStrip>
  )
}

export function FixedExposureNote() {
  const { t } = useTranslation('tracking')
  if (!useAppStore(trackingStore, (tracking) => tracking.fixedExposure)) return null
  return <StatusStrip icon={Sun} mood="plain" {...t('fixedExposure', { returnObjects: true })} />
}
