import CameraOff from 'lucide-react-native/icons/camera-off'
import { useTranslation } from 'react-i18next'
import { Zone } from '@/components/access/zone'
import { Button } from '@/components/ui/button'
import { StatusStrip } from '@/components/ui/status-strip'
import { profileStore } from '@/lib/stores/profile'
import { trackingStore } from '@/lib/stores/tracking'
import { needsCamera } from '@/lib/tracking/tracker'
import { useActions, useAppStore } from '@/lib/use-app'

/** Says why the app has fallen back to touch, and leads to the cure where there is one. */
export function CameraBanner() {
  const { t } = useTranslation('tracking')
  const needed = useAppStore(profileStore, ({ profile }) => needsCamera(profile))
  const support = useAppStore(trackingStore, (tracking) => tracking.support)
  const permission = useAppStore(trackingStore, (tracking) => tracking.permission)
  const { openSystemSettings, requestPermission } = useActions(trackingStore)
  if (!needed || support === 'checking' || permission === 'checking') return null

  const strip = {
    icon: CameraOff,
    mood: 'warning',
    label: t('banner.title'),
    className: 'mx-2 mb-1 py-1 pr-1 tablet:py-1 tablet:pr-1',
  } as const
  if (support !== 'supported') {
    return <StatusStrip {...strip} description={t(`unsupported.${support}`)} />
  }
  if (permission === 'granted') return null
  return (
    <StatusStrip {...strip} description={t('banner.notAllowed')}>
      <Zone order="header">
        <Button
          label={t(`banner.${permission}`)}
          variant="plain"
          touchOnly
          onSelect={() => (permission === 'denied' ? openSystemSettings() : requestPermission())}
          className="w-28 tablet:w-64"
        />
      </Zone>
    </StatusStrip>
  )
}
