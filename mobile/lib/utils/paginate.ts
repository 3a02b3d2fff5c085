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

export function inRows<Item>(items: Item[], columns: number) {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns)
  )
}
