import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useBox } from '@/components/ui/use-box'
import { pictureRowShape } from '@/lib/keyboard/suggestion-height'
import { type Area, cellSize } from '@/lib/symbols/screens'
import { Cells } from './cells'

type PictureRowProps<Item> = {
  label: string
  /** The best first. Those past the row's length are left out. */
  items: Item[]
  empty: ReactNode
  children(item: Item, cell: Area): ReactNode
}

/** One row of pictures above a keyboard. It has few enough places for each to be read. */
export function PictureRow<Item>({ label, items, empty, children }: PictureRowProps<Item>) {
  const screen = useWindowDimensions()
  const { columns, height } = pictureRowShape(screen.width, screen.height)
  const [box, measured] = useBox()
  const cell = box && cellSize({ width: box.width, height }, { rows: 1, columns })

  return (
    <View {...measured} role="group" aria-label={label} style={{ height }}>
      {items.length === 0 && empty}
      {items.length > 0 && cell && (
        <Cells rows={[items.slice(0, columns)]} cell={cell}>
          {(item) => children(item, cell)}
        </Cells>
      )}
    </View>
  )
}
