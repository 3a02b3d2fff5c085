import type { ReactNode } from 'react'
import { View } from 'react-native'
import { type Area, TILE_GAP } from '@/lib/symbols/screens'

type CellsProps<Item> = {
  rows: (Item | null)[][]
  cell: Area
  children(item: Item): ReactNode
}

/** An empty cell keeps its room, so no tile ever moves up to fill it. */
export function Cells<Item>({ rows, cell, children }: CellsProps<Item>) {
  return (
    <View style={{ gap: TILE_GAP }}>
      {rows.map((items, row) => (
        <View key={row} className="flex-row" style={{ gap: TILE_GAP }}>
          {items.map((item, column) => (
            <View key={column} style={cell}>
              {item !== null && children(item)}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
