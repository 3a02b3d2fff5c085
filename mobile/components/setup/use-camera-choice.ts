import { useTranslation } from 'react-i18next'
import { trackingStore } from '@/lib/stores/tracking'
import { useActions, useAppStore } from '@/lib/use-app'

/** Props for a choice that needs the depth camera: it asks for permission, or says why it cannot. */
export function useCameraChoice(choose: () => void) {
  const { t } = useTranslation('tracking')
  const { requestPermission } = useActions(trackingStore)
  const [support, permission] = useAppStore(
    trackingStore,
    (tracking) => [tracking.support, tracking.permission] as const
  )

  if (support === 'checking') return { disabled: true }
  if (support !== 'supported') return { disabled: true, description: t(`unsupported.${support}`) }
  if (permission === 'granted') return { onSelect: choose }
  return { touchOnly: true, onSelect: () => void requestPermission().then(choose) }
}
