import { Children, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { Column, Row } from './row'

type EvenGridProps = ViewProps & {
  columns: number
  /** More than the children need keeps their size the same as they come and go. */
  rows?: number
  mostRowHeight?: number
  /** Give each `flex-1`, so that it fills its cell. */
  children: ReactNode
}

/** Shares its room out among a few cells, for what must all be on one page. */
export function EvenGrid(props: EvenGridProps) {
  const { columns, rows, mostRowHeight, className, children, ...view } = props
  const cells = Children.toArray(children)
  return (
    <Column {...view} className={cn('flex-1', className)}>
      {Array.from({ length: rows ?? Math.ceil(cells.length / columns) }, (_, row) => (
        <Row key={row} className="flex-1" style={{ maxHeight: mostRowHeight }}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} className="flex-1">
              {cells[row * columns + column]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  )
}
