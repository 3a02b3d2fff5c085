import type { ColourName } from '@glancewell/core/palette'
import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { useColour, useLook } from './use-look'

export type IconShape = LucideIcon

type IconProps = { shape: IconShape; size?: number; tone?: ColourName }

export const Icon = memo(function Icon({ shape: Shape, size, tone }: IconProps) {
  const { tablet, theme } = useLook()
  return (
    <View aria-hidden>
      <Shape
        size={size ?? (tablet ? 24 : 18)}
        color={useColour(tone)}
        strokeWidth={theme === 'sunlight' ? 2.5 : 2}
      />
    </View>
  )
})

/** `growth` scales the tile and its icon together. */
export function IconTile({
  tone = 'accent',
  growth = 1,
  className,
  ...icon
}: IconProps & { growth?: number; className?: string }) {
  const { tablet } = useLook()
  const side = Math.round((tablet ? 56 : 40) * growth)
  return (
    <View
      className={cn(
        'h-10 w-10 items-center justify-center rounded-[10px] border border-divider bg-card tablet:h-14 tablet:w-14',
        className
      )}
      style={growth > 1 && { width: side, height: side, borderRadius: 10 * growth }}>
      <Icon size={Math.round((tablet ? 30 : 22) * growth)} tone={tone} {...icon} />
    </View>
  )
}
