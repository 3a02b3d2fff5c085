import type { RemoteKey } from '@glancewell/core/contract/home'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import House from 'lucide-react-native/icons/house'
import Minus from 'lucide-react-native/icons/minus'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Square from 'lucide-react-native/icons/square'
import Undo2 from 'lucide-react-native/icons/undo-2'
import Volume1 from 'lucide-react-native/icons/volume-1'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useTextSize } from '@/components/ui/text'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'
import type { ControlProps } from './setting-controls'

const KEY_ICONS = {
  up: ChevronUp,
  down: ChevronDown,
  left: ChevronLeft,
  right: ChevronRight,
  ok: CircleDot,
  back: Undo2,
  home: House,
  channel_up: Plus,
  channel_down: Minus,
  volume_up: Volume2,
  volume_down: Volume1,
  mute: VolumeX,
  play: Play,
  pause: Pause,
  previous: SkipBack,
  next: SkipForward,
  stop: Square,
}

type KeyProps = ControlProps & Pick<ButtonProps, 'variant' | 'stacked'> & { name: RemoteKey }

/** A stare never repeats it, and offline it cannot be queued. */
export function Key({ device, status, name, variant = 'plain', stacked }: KeyProps) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  if (!device.state.keys?.includes(name)) return null
  return (
    <Button
      label={t(`key.${name}`)}
      icon={KEY_ICONS[name]}
      variant={variant}
      stacked={stacked}
      disabled={!status.takesPresses}
      sends
      onSelect={() => send({ endpointId: device.endpointId, action: 'key', value: name })}
      className="flex-1"
    />
  )
}

export function KeyRow({ names, ...props }: ControlProps & { names: RemoteKey[] }) {
  return (
    <Row className="h-16 tablet:h-24">
      {names.map((name) => (
        <Key key={name} {...props} name={name} stacked />
      ))}
    </Row>
  )
}

export function RunControl({ device, status }: ControlProps) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  return (
    <Button
      label={t('action.run')}
      icon={Play}
      variant="primary"
      risky
      textSize={useTextSize('title')}
      disabled={!status.takesPresses}
      busy={status.pending}
      onSelect={() => send({ endpointId: device.endpointId, action: 'run', value: true })}
      className="h-40 tablet:h-80"
    />
  )
}
