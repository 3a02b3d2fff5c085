import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { pageGrid, type Sizing } from '@/lib/look/page-grid'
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
  sizing?: Sizing
  /** Other buttons for the row of page controls, each with `flex-1`. */
  footer?: ReactNode
  /** The index of an item whose page is shown first. */
  startAt?: number
}

/** `cells`: the cell that each item took over, since to refill one costs a third of making one. */
type Turned = { to?: number; times: number; cells: Map<string, string | undefined> }

/** A grid of equal cells in pages. Only the open page is rendered. A new `key` returns to page 1. */
export function Pager<Item>({
  items,
  keyOf,
  renderItem,
  cell,
  sizing,
  footer,
  startAt = 0,
}: PagerProps<Item>) {
  const look = useLook()
  const [box, measured] = useBox()
  const [turned, setTurned] = useState<Turned>({ times: 0, cells: new Map() })
  const contents = { count: items.length, cell, sizing, hasFooter: Boolean(footer) }
  const { places, size } = pageGrid(box ?? { width: 0, height: 0 }, contents, look)
  const pages = Math.max(1, Math.ceil(items.length / places))
  const page = Math.min(turned.to ?? Math.floor(startAt / places), pages - 1)
  const vacant = box && sizing === 'steady' ? (page + 1) * places - items.length : 0

  const itemsOn = (at: number) => items.slice(at * places, (at + 1) * places)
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
        {Array.from({ length: vacant }, (_, place) => (
          <View key={place} className="rounded-xl bg-function opacity-30" style={size} />
        ))}
      </View>
      <PageControls page={page} pages={box ? pages : 1} onChange={turn}>
        {footer}
      </PageControls>
    </View>
  )
}
