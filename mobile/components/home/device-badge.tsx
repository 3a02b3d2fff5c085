import type { DeviceKind } from '@glancewell/core/contract/home'
import Bed from 'lucide-react-native/icons/bed'
import Blinds from 'lucide-react-native/icons/blinds'
import Clock from 'lucide-react-native/icons/clock'
import Fan from 'lucide-react-native/icons/fan'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plug from 'lucide-react-native/icons/plug'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Speaker from 'lucide-react-native/icons/speaker'
import Thermometer from 'lucide-react-native/icons/thermometer'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Tv from 'lucide-react-native/icons/tv'
import { View } from 'react-native'
import { Icon, IconTile } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { cn } from '@/lib/utils/cn'
import type { DeviceStatus } from './use-device-status'

const MARK = 'absolute -right-2 -top-1.5 rounded-full border p-0.5'

export const DEVICE_ICONS = {
  light: Lightbulb,
  fan: Fan,
  tv: Tv,
  speaker: Speaker,
  bed: Bed,
  blind: Blinds,
  thermostat: Thermometer,
  scene: Sparkles,
  script: ListChecks,
  other: Plug,
}

type DeviceBadgeProps = { kind: DeviceKind; status: DeviceStatus; growth?: number }

export function DeviceBadge({ kind, status, growth }: DeviceBadgeProps) {
  return (
    <View className="self-start">
      <IconTile shape={DEVICE_ICONS[kind]} growth={growth} tone={status.lit ? 'accent' : 'muted'} />
      {status.pending && (
        <View className="absolute inset-0.5 items-center justify-center rounded-lg bg-card">
          <Spinner />
        </View>
      )}
      {status.queued && (
        <View testID="queued" className={cn(MARK, 'border-edge bg-card')}>
          <Icon shape={Clock} tone="ink" />
        </View>
      )}
      {status.failed && (
        <View testID="failed" className={cn(MARK, 'border-alert bg-alert-tint')}>
          <Icon shape={TriangleAlert} tone="alert" />
        </View>
      )}
    </View>
  )
}
