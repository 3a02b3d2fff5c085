import Crosshair from 'lucide-react-native/icons/crosshair'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Button } from '@/components/ui/button'
import { accessStore } from '@/lib/stores/access'
import { trackingStore } from '@/lib/stores/tracking'
import { useActions, useAppStore } from '@/lib/use-app'
import { clamp } from '@/lib/utils/numbers'

const SIDE = 88

/** Re-centre, placed where a pointer that is stuck at an edge can reach it. */
export function PointerRescue() {
  const { t } = useTranslation('access')
  const { width, height } = useWindowDimensions()
  const rescueAt = useAppStore(accessStore, (access) => access.rescueAt)
  const { recentre } = useActions(trackingStore)
  if (!rescueAt) return null

  return (
    <Button
      label={t('recentre')}
      icon={Crosshair}
      variant="primary"
      stacked
      floating
      catchesStrayPointer
      onSelect={() => recentre()}
      className="absolute"
      style={{
        width: SIDE,
        height: SIDE,
        left: clamp(rescueAt.x - SIDE / 2, 0, width - SIDE),
        top: clamp(rescueAt.y - SIDE / 2, 0, height - SIDE),
      }}
    />
  )
}
