import type { ColourName } from '@glancewell/core/palette'
import { cva } from 'class-variance-authority'
import { View, type ViewProps } from 'react-native'
import { Target, type TargetProps } from '@/components/access/target'
import { cn } from '@/lib/utils/cn'
import { ToneContext } from './use-look'

const TONES = {
  plain: 'ink',
  function: 'ink',
  tinted: 'ink',
  chosen: 'accent',
  primary: 'on-accent',
  alert: 'alert',
} satisfies Record<string, ColourName>

const surface = cva('min-h-target rounded-xl border', {
  variants: {
    variant: {
      plain: 'border-edge bg-card',
      function: 'border-edge bg-function',
      tinted: 'border-accent bg-accent-tint',
      chosen: 'border-accent bg-accent-tint',
      primary: 'border-accent bg-accent',
      alert: 'border-alert bg-alert-tint',
    },
  },
})

export type TileProps = TargetProps & { variant?: keyof typeof TONES }

/** A target with the look of a key or card, around any content. */
export function Tile({ variant = 'plain', className, children, ...target }: TileProps) {
  const look = target.chosen ? 'chosen' : variant
  const emphasis = variant === 'primary' || variant === 'alert' ? variant : undefined
  return (
    <Target {...target} emphasis={emphasis} className={cn(surface({ variant: look }), className)}>
      {look === 'chosen' && (
        <View className="absolute inset-0 rounded-[10px] border border-accent" />
      )}
      <ToneContext value={TONES[look]}>{children}</ToneContext>
    </Target>
  )
}

/** The same look, for a target that is drawn smaller than the area that selects it. */
export function TileFace(props: ViewProps & Pick<TileProps, 'variant'>) {
  const { variant = 'plain', className, children, ...view } = props
  return (
    <View {...view} className={cn(surface({ variant }), className)}>
      <ToneContext value={TONES[variant]}>{children}</ToneContext>
    </View>
  )
}
