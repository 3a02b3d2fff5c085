import CircleDot from 'lucide-react-native/icons/circle-dot'
import Eye from 'lucide-react-native/icons/eye'
import Mouse from 'lucide-react-native/icons/mouse'
import Move from 'lucide-react-native/icons/move'
import Pointer from 'lucide-react-native/icons/pointer'
import ScanFace from 'lucide-react-native/icons/scan-face'
import { useTranslation } from 'react-i18next'
import { ChoiceRow } from '@/components/ui/choice-row'
import { EvenGrid } from '@/components/ui/even-grid'
import { useLook } from '@/components/ui/use-look'
import { ACCESS_METHODS, type Profile, usesEyes } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import { useAppStore } from '@/lib/use-app'
import { useCameraChoice } from './use-camera-choice'
import { useSideways } from './use-sideways'

export const METHOD_ICONS = {
  headGaze: ScanFace,
  eyes: Eye,
  switch: CircleDot,
  touch: Pointer,
  swipe: Move,
  hover: Mouse,
}

export type Method = keyof typeof METHOD_ICONS

/** Eyes are a choice of their own, though a profile stores them as a source of the head's method. */
const METHOD_CHOICES = ACCESS_METHODS.flatMap((method): Method[] =>
  method === 'headGaze' ? [method, 'eyes'] : [method]
)

export function useChosenMethod(): Method {
  return useAppStore(profileStore, ({ profile }) =>
    usesEyes(profile) ? 'eyes' : profile.accessMethod
  )
}

export function MethodGrid() {
  const { tablet } = useLook()
  return (
    <EvenGrid columns={useSideways() ? 2 : 1} mostRowHeight={tablet ? 170 : 100}>
      {METHOD_CHOICES.map((method) => (
        <MethodChoice key={method} method={method} />
      ))}
    </EvenGrid>
  )
}

function MethodChoice({ method }: { method: Method }) {
  const { t } = useTranslation('access')
  const { profile, update } = useAppStore(profileStore, (profiles) => profiles)
  const choose = () => update(settingsFor(method, profile))
  const camera = useCameraChoice(choose)
  return (
    <ChoiceRow
      icon={METHOD_ICONS[method]}
      label={t(`methods.${method}.label`)}
      description={t(`methods.${method}.description`)}
      chosen={method === useChosenMethod()}
      risky
      onSelect={choose}
      fill
      {...((method === 'headGaze' || method === 'eyes') && camera)}
    />
  )
}

function settingsFor(method: Method, { pointerSource }: Profile): Partial<Profile> {
  if (method === 'eyes') return { accessMethod: 'headGaze', pointerSource: 'eyes' }
  const leavesEyes = method === 'headGaze' && pointerSource === 'eyes'
  return { accessMethod: method, ...(leavesEyes && { pointerSource: 'head' }) }
}
