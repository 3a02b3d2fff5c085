import CircleDot from 'lucide-react-native/icons/circle-dot'
import Mouse from 'lucide-react-native/icons/mouse'
import Move from 'lucide-react-native/icons/move'
import Pointer from 'lucide-react-native/icons/pointer'
import ScanFace from 'lucide-react-native/icons/scan-face'
import { useTranslation } from 'react-i18next'
import { ChoiceRow } from '@/components/ui/choice-row'
import { useLook } from '@/components/ui/use-look'
import type { AccessMethod } from '@/lib/profile'
import { useSetting } from '@/lib/use-app'
import { useCameraChoice } from './use-camera-choice'

const ICONS = { headGaze: ScanFace, switch: CircleDot, touch: Pointer, swipe: Move, hover: Mouse }

export function MethodChoice({ method }: { method: AccessMethod }) {
  const { t } = useTranslation('access')
  const [current, setMethod] = useSetting('accessMethod')
  const camera = useCameraChoice(() => setMethod(method))
  return (
    <ChoiceRow
      icon={ICONS[method]}
      label={t(`methods.${method}.label`)}
      description={t(`methods.${method}.description`)}
      chosen={method === current}
      onSelect={() => setMethod(method)}
      className={useLook().short ? '' : 'min-h-20 tablet:min-h-28'}
      {...(method === 'headGaze' && camera)}
    />
  )
}
