import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { PageControls } from './page-controls'
import { useBox } from './use-box'
import { useLook } from './use-look'

type PagerProps<Item> = {
  items: readonly Item[]
  keyOf(item: Item): string
  /** Give what it returns `flex-1`, so that it fills its cell. Its state outlives a turn of the page. */
  renderItem(item: Item): ReactNode
  /** The least size of a cell on a phone. Cells grow to fill the page, and on a tablet. */
  cell: { width: number; height: number }
  /** Other buttons for the row of page controls, each with `flex-1`. */
  footer?: ReactNode
  /** The index of an item whose page is shown first. */
  startAt?: number
}

/** `cells`: the cell that each item took over, since to refill one costs a third of making one. */
type Turned = { to?: number; times: number; cells: Map<string, string | undefined> }

const MOST_GROWTH = 1.5

/** A grid of equal cells in pages. Only the open page is rendered. A new `key` returns to page 1. */
export function Pager<Item>({
  items,
  keyOf,
  renderItem,
  cell,
  footer,
  startAt = 0,
}: PagerProps<Item>) {
  const { gutter, target, tablet, textScale } = useLook()
  const [box, measured] = useBox()
  const [turned, setTurned] = useState<Turned>({ times: 0, cells: new Map() })
  const { width, height } = box ?? { width: 0, height: 0 }
  const scale = tablet ? 1.25 : 1
  const leastHeight = cell.height * scale * textScale

  const fit = (room: number, side: number) =>
    Math.max(1, Math.floor((room + gutter) / (side + gutter)))
  const share = (room: number, count: number) => (room + gutter) / count - gutter
  const columns = fit(width, cell.width * scale)
  const hasControls = footer || items.length > columns * fit(height, leastHeight)
  const room = hasControls ? height - target - gutter : height
  const rows = fit(room, leastHeight)
  const pages = Math.max(1, Math.ceil(items.length / (rows * columns)))
  const page = Math.min(turned.to ?? Math.floor(startAt / (rows * columns)), pages - 1)
  const rowsInUse = Math.min(rows, Math.ceil(items.length / columns))
  const size = {
    width: Math.floor(share(width, columns) * 4 - 1) / 4,
    height: Math.min(share(room, rowsInUse), leastHeight * MOST_GROWTH),
  }

  const itemsOn = (at: number) => items.slice(at * rows * columns, (at + 1) * rows * columns)
  const cellOf = (item: Item) => turned.cells.get(keyOf(item)) ?? `${turned.times} ${keyOf(item)}`

  function turn(to: number) {
    const onShow = itemsOn(page).map(cellOf)
    const cells = new Map(itemsOn(to).map((item, place) => [keyOf(item), onShow.at(place)]))
    setTurned({ to, times: turned.times + 1, cells })
  }

  return (
    <View {...measured} className="flex-1 gap-gutter">
      <View className="flex-1 flex-row flex-wrap content-start gap-gutter">
        {box &&
          itemsOn(page).map((item) => (
            <View key={cellOf(item)} style={size}>
              {renderItem(item)}
            </View>
          ))}
      </View>
      <PageControls page={page} pages={box ? pages : 1} onChange={turn}>
        {footer}
      </PageControls>
    </View>
  )
}
