import CameraOff from 'lucide-react-native/icons/camera-off'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { Button, type ButtonProps } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { StatusStrip } from '@/components/ui/status-strip'
import { TileText } from '@/components/ui/tile-text'
import { profileStore } from '@/lib/stores/profile'
import { trackingStore } from '@/lib/stores/tracking'
import { needsCamera } from '@/lib/tracking/tracker'
import { useActions, useAppStore } from '@/lib/use-app'

/** Says why the app has fallen back to touch, and leads to the cure where there is one. */
export function CameraBanner() {
  const problem = useCameraProblem()
  return problem && <Banner {...problem} />
}

/** The same for Settings, where it cannot be closed. */
export function CameraProblem() {
  const { t } = useTranslation('tracking')
  const problem = useCameraProblem()
  if (!problem) return null
  return (
    <StatusStrip
      icon={CameraOff}
      mood="warning"
      label={t('banner.title')}
      description={problem.reason}>
      {problem.cure && <Cure {...problem.cure} />}
    </StatusStrip>
  )
}

/** It takes its room from the keys, so it can be closed. */
function Banner({ reason, cure }: { reason: string; cure?: ButtonProps }) {
  const { t } = useTranslation(['tracking', 'common'])
  const [closed, setClosed] = useState(false)
  if (closed) return null

  return (
    <ScanGroup order="header">
      <Row className="border-t border-ink bg-function px-2 py-1 tablet:px-3">
        <View role="status" className="flex-1 pl-1">
          <TileText label={t('banner.title')} description={reason} />
        </View>
        {cure && <Cure {...cure} />}
        <Button
          label={t('common:close')}
          icon={X}
          iconOnly
          variant="plain"
          onSelect={() => setClosed(true)}
        />
      </Row>
    </ScanGroup>
  )
}

function Cure(props: ButtonProps) {
  return <Button {...props} variant="plain" touchOnly className="w-28 tablet:w-64" />
}

export function useCameraProblem() {
  const { t } = useTranslation('tracking')
  const needed = useAppStore(profileStore, ({ profile }) => needsCamera(profile))
  const support = useAppStore(trackingStore, (tracking) => tracking.support)
  const permission = useAppStore(trackingStore, (tracking) => tracking.permission)
  const { openSystemSettings, requestPermission } = useActions(trackingStore)

  if (!needed || support === 'checking' || permission === 'checking') return null
  if (support !== 'supported') return { reason: t(`unsupported.${support}`) }
  if (permission === 'granted') return null
  const onSelect = () => (permission === 'denied' ? openSystemSettings() : requestPermission())
  return { reason: t('banner.notAllowed'), cure: { label: t(`banner.${permission}`), onSelect } }
}
