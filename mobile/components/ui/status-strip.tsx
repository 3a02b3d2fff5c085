import { cva } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { cn } from '@/lib/cn'
import { Card, CardText, type Wording } from './card'
import { Icon, type IconShape } from './icon'

const strip = cva('min-h-target flex-row items-center gap-3', {
  variants: {
    mood: { good: 'border-accent bg-accent-tint', plain: '', warning: 'border-ink bg-function' },
  },
})

type StatusStripProps = Wording & {
  icon: IconShape
  mood?: 'good' | 'plain' | 'warning'
  className?: string
  /** A button at the end. */
  children?: ReactNode
}

export function StatusStrip({
  icon,
  mood = 'good',
  className,
  children,
  ...wording
}: StatusStripProps) {
  return (
    <Card role="status" className={cn(strip({ mood }), className)}>
      <Icon shape={icon} size={24} tone={mood === 'good' ? 'accent' : 'ink'} />
      <CardText {...wording} />
      {children}
    </Card>
  )
}
