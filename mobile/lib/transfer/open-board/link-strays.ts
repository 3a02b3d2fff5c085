import { linkTo } from '@/lib/symbols/edits'
import type { PageSet, Tile } from '@/lib/symbols/tile'
import { freePositions } from '@/lib/symbols/vocabulary'

/** A tile on the root page for each board that no visible tile leads to. */
export function linkStrays({ pages, tiles }: PageSet): Tile[] {
  const [root] = pages
  const leadsTo = new Map(pages.map((page) => [page.id, [] as string[]]))
  for (const { pageId, opensPageId, hidden } of tiles) {
    if (opensPageId && !hidden) leadsTo.get(pageId)?.push(opensPageId)
  }
  const onRoot = tiles.filter((tile) => tile.pageId === root.id)
  const vacancies = freePositions({
    page: root,
    cells: new Map(onRoot.map((tile) => [tile.position, tile])),
  })

  const links: Tile[] = []
  for (const page of pages) {
    if (!leadsTo.has(page.id)) continue
    if (page !== root) {
      links.push(linkTo(page, { pageId: root.id, position: vacancies.next().value }, null))
    }
    const reached = new Set([page.id])
    for (const id of reached) {
      leadsTo.get(id)?.forEach((next) => reached.add(next))
      leadsTo.delete(id)
    }
  }
  return links
}
