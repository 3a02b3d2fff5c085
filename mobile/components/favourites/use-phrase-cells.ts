import { useLook } from '@/components/ui/use-look'

/**
 * The least cells of the pages of phrases, before `Pager` scales them. A tablet's page holds about
 * twelve favourites, or all of the quick phrases. They are high enough for the largest text as they are.
 */
export function usePhraseCells() {
  const { tablet, textScale } = useLook()
  const cell = (width: number, height: number) => ({
    width,
    height: tablet ? height / textScale : height,
  })
  return tablet
    ? { row: cell(300, 96), key: cell(200, 88), quick: cell(145, 66) }
    : { row: cell(300, 60), key: cell(150, 48), quick: cell(150, 48) }
}
