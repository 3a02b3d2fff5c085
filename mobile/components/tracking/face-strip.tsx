import Crosshair from 'lucide-react-native/icons/crosshair'
import EyeClosed from 'lucide-react-native/icons/eye-closed'
import Move from 'lucide-react-native/icons/move'
import ScanFace from 'lucide-react-native/icons/scan-face'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FitText } from '@/components/ui/fit-text'
import { Icon, type IconShape } from '@/components/ui/icon'
import { HeaderKeySpace, useHeaderGuest } from '@/components/ui/page'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { accessStore } from '@/lib/stores/access'
import { trackingStore } from '@/lib/stores/tracking'
import { useAppStore } from '@/lib/use-app'

/** Says why the face selects nothing just now. It moves no key, and touches pass through it. */
export function FaceStrip() {
  const { t } = useTranslation(['tracking', 'access'])
  const pointing = useAppStore(accessStore, ({ mode }) => mode === 'pointer')
  const faceLost = useAppStore(trackingStore, (tracking) => tracking.faceLost)
  const centring = useAppStore(trackingStore, (tracking) => tracking.centring)
  const hint = useAppStore(accessStore, (access) => access.hint)
  if (faceLost) return <Strip icon={ScanFace} title={t('status.lost')} text={t('paused')} />
  if (hint === 'eyesShut')
    return <Strip icon={EyeClosed} title={t('access:hints.eyesShut')} text={t('paused')} />
  if (hint === 'move')
    return <Strip icon={Move} title={t('access:hints.move')} text={t('access:hints.toGoOn')} />
  return centring && pointing && <CentringMark />
}

/** It lies over the title, unless a notice or a Call is there or, on a phone on its side, the message. */
function Strip({ icon, title, text }: { icon: IconShape; title: string; text: string }) {
  const hasGuest = useHeaderGuest() !== null
  const atFoot = useLook().short || hasGuest
  return (
    <Row
      className={`pointer-events-none absolute inset-x-0 px-2 py-gutter tablet:px-3 ${atFoot ? 'bottom-0 justify-center' : 'top-0'}`}>
      <View
        role="alert"
        testID="floating"
        className="h-target max-w-xs flex-1 flex-row items-center gap-2 rounded-xl bg-ink px-2.5">
        <Icon shape={icon} tone="page" />
        <View className="flex-1">
          <FitText variant="heading" tone="page">
            {title}
          </FitText>
          <FitText variant="caption" tone="page">
            {text}
          </FitText>
        </View>
      </View>
      {!atFoot && <HeaderKeySpace />}
    </Row>
  )
}

function CentringMark() {
  const { t } = useTranslation('tracking')
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View
        role="alert"
        testID="floating"
        className="h-52 w-60 items-center rounded-2xl bg-ink p-3">
        <View className="flex-1" />
        <Icon shape={Crosshair} tone="page" size={64} />
        <FitText variant="heading" tone="page" fill centred>
          {t('lookHere')}
        </FitText>
      </View>
    </View>
  )
}
