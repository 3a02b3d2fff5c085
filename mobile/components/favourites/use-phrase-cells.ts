import { useWindowDimensions } from 'react-native'
import { useLook } from '@/components/ui/use-look'

/**
 * The `cell` of each pager of phrases: a `row` on Favourites, and a `key` or `quick` phrase on Speak.
 * A tablet's page holds twelve favourites or more, or all of the quick phrases.
 */
export function usePhraseCells() {
  const { tablet, textScale } = useLook()
  const window = useWindowDimensions()
  const upright = window.height > window.width
  // A tablet's cells are high enough for the largest text as they are.
  const cell = (width: number, height: number) => ({
    width,
    height: tablet ? height / textScale : height,
  })
  return tablet
    ? {
        row: cell(300, 96),
        key: cell(200, upright ? 96 : 80),
        quick: cell(145, upright ? 78 : 58),
      }
    : { row: cell(300, 56), key: cell(150, 48), quick: cell(150, 48) }
}
