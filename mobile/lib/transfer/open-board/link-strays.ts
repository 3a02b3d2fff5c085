import { linkTo } from '@/lib/symbols/edits'
import type { Picture } from '@/lib/symbols/picture'
import type { PageSet, Tile } from '@/lib/symbols/tile'
import { freePositions } from '@/lib/symbols/vocabulary'

/** A tile on the root page for each board that no tile leads to. One behind a hidden tile stays so. */
export function linkStrays({ pages, tiles }: PageSet): Tile[] {
  const [root] = pages
  const leadsTo = new Map(pages.map((page) => [page.id, [] as string[]]))
  const pictures = new Map<string, Picture>()
  for (const { pageId, opensPageId, picture, spokenText } of tiles) {
    if (opensPageId) leadsTo.get(pageId)?.push(opensPageId)
    if (picture && spokenText && !pictures.has(pageId)) pictures.set(pageId, picture)
  }
  const onRoot = tiles.filter((tile) => tile.pageId === root.id)
  const vacancies = freePositions({
    page: root,
    cells: new Map(onRoot.map((tile) => [tile.position, tile])),
  })

  const opened = new Set([...leadsTo.values()].flat())
  const links: Tile[] = []
  for (const page of [root, ...pages.filter(({ id }) => !opened.has(id)), ...pages]) {
    if (!leadsTo.has(page.id)) continue
    if (page !== root) {
      const place = { pageId: root.id, position: vacancies.next().value }
      links.push(linkTo(page, place, pictures.get(page.id) ?? null))
    }
    const reached = new Set([page.id])
    for (const id of reached) {
      leadsTo.get(id)?.forEach((next) => reached.add(next))
      leadsTo.delete(id)
    }
  }
  return links
}
