import { cva } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { Card, CardText, type Wording } from './card'
import { Icon, type IconShape } from './icon'
import { TileText } from './tile-text'

const strip = cva('min-h-target flex-row items-center gap-3', {
  variants: {
    mood: { good: 'border-accent bg-accent-tint', plain: '', warning: 'border-ink bg-function' },
  },
})

type StatusStripProps = Wording & {
  icon: IconShape
  mood?: 'good' | 'plain' | 'warning'
  /** For a live status: its words shrink to fit, so that a change moves nothing below it. */
  fixedHeight?: boolean
  className?: string
  /** A button at the end. */
  children?: ReactNode
}

export function StatusStrip({
  icon,
  mood = 'good',
  fixedHeight,
  className,
  children,
  ...wording
}: StatusStripProps) {
  return (
    <Card role="status" className={cn(strip({ mood }), className)}>
      <Icon shape={icon} size={24} tone={mood === 'good' ? 'accent' : 'ink'} />
      {fixedHeight ? (
        <View className="h-14 flex-1">
          <TileText {...wording} tone="ink" />
        </View>
      ) : (
        <CardText {...wording} />
      )}
      {children}
    </Card>
  )
}
