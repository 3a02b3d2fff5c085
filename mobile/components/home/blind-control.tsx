import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { useActions } from '@/lib/use-app'
import { Key } from './press-controls'
import type { ControlProps } from './setting-controls'

/** Not a switch, since a blind that is half open can go either way. */
export function BlindControl({ device, status }: ControlProps) {
  const { t } = useTranslation('home')
  const { send } = useActions(homeCommandStore)
  const move = (value: boolean) => (
    <Button
      label={t(value ? 'action.open' : 'action.close')}
      icon={value ? Sun : Moon}
      variant={status.greyed ? 'function' : 'plain'}
      onSelect={() => send({ endpointId: device.endpointId, action: 'open', value })}
      className="flex-1"
    />
  )
  return (
    <Row className="h-24 tablet:h-52">
      {move(true)}
      {move(false)}
      <Key device={device} status={status} name="stop" />
    </Row>
  )
}
