import type { Device } from '@glancewell/core/contract/home'
import { memo } from 'react'
import { View } from 'react-native'
import { FitText } from '@/components/ui/fit-text'
import { useTextSize } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { cn } from '@/lib/utils/cn'
import { DeviceBadge } from './device-badge'
import { useDeviceStatus } from './use-device-status'

type DeviceTileProps = {
  device: Device
  /** How much larger than the least it is drawn. */
  growth: number
  onOpen(endpointId: string): void
}

export const DeviceTile = memo(function DeviceTile({ device, growth, onOpen }: DeviceTileProps) {
  const status = useDeviceStatus(device)
  const unlit = status.greyed ? 'function' : 'plain'
  return (
    <Tile
      label={device.name}
      detail={status.text}
      busy={status.pending}
      variant={status.lit ? 'chosen' : unlit}
      onSelect={() => onOpen(device.endpointId)}
      className={cn(
        'flex-1 justify-between px-3 py-2.5 tablet:p-4',
        status.greyed && 'border-dashed'
      )}>
      <DeviceBadge kind={device.kind} status={status} growth={growth} />
      <View>
        <FitText
          variant="heading"
          size={useTextSize('heading') * growth}
          tone={status.greyed ? 'muted' : 'ink'}
          lines={2}>
          {device.name}
        </FitText>
        <FitText variant="caption" size={useTextSize('caption') * growth}>
          {status.text}
        </FitText>
      </View>
    </Tile>
  )
})
