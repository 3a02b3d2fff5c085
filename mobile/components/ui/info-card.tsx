import type { ReactNode } from 'react'
import { cn } from '@/lib/utils/cn'
import { Card, CardText, type Wording } from './card'
import { type IconShape, IconTile } from './icon'
import { TileText } from './tile-text'

type InfoCardProps = Wording & {
  icon: IconShape
  /** Takes the height of its cell, and fits its words to that. */
  fill?: boolean
  className?: string
  /** A button at the end. */
  children?: ReactNode
}

/** Something to read, and not to select. */
export function InfoCard({ icon, fill, className, children, ...wording }: InfoCardProps) {
  const Words = fill ? TileText : CardText
  return (
    <Card
      className={cn('flex-row items-center gap-3', fill && 'flex-1 py-0.5 tablet:py-1', className)}>
      <IconTile shape={icon} className="border-transparent bg-accent-tint" />
      <Words {...wording} />
      {children}
    </Card>
  )
}
