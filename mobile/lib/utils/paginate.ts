/** The page of each item, filling pages of `room` in order. An item is never split. */
export function paginate(heights: readonly number[], room: number, gap: number) {
  let page = 0
  let used = 0
  return heights.map((height) => {
    if (height === 0) return page
    if (used > 0 && used + height > room) [page, used] = [page + 1, 0]
    used += height + gap
    return page
  })
}

export type Place = { page: number; column?: number; top?: number }

/** The same for pages of two columns, which are as even in length as the order allows. */
export function inTwoColumns(heights: readonly number[], room: number, gap: number): Place[] {
  const pageOf = paginate(heights, room, gap).map((column) => Math.floor(column / 2))
  const lengthOf = (from: number, to: number) =>
    heights.slice(from, to).reduce((sum, height) => sum + (height && height + gap), 0)

  return pageOf.map((page, index) => {
    const [first, end] = [pageOf.indexOf(page), pageOf.lastIndexOf(page) + 1]
    const longer = (cut: number) => Math.max(lengthOf(first, cut), lengthOf(cut, end))
    let cut = first
    while (cut < end && longer(cut + 1) <= longer(cut)) cut++
    return index < cut
      ? { page, column: 0, top: lengthOf(first, index) }
      : { page, column: 1, top: lengthOf(cut, index) }
  })
}

export function inRows<Item>(items: Item[], columns: number) {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns)
  )
}
