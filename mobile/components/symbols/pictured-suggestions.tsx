import { useCallback } from 'react'
import { SuggestionRow, type SuggestionRowProps } from '@/components/prediction/suggestion-row'
import { useLook } from '@/components/ui/use-look'
import { openPageStore } from '@/lib/stores/open-page'
import { symbolStore } from '@/lib/stores/symbols'
import { tileForSuggestion } from '@/lib/symbols/illustrate'
import { pictureIndex } from '@/lib/symbols/picture-index'
import { useAppStore } from '@/lib/use-app'

/** What can be read in a sixth of an upright phone. */
const LONGEST_NARROW_TEXT = 9

export function PicturedSuggestions(props: SuggestionRowProps) {
  const longest = useLook().wide ? Infinity : LONGEST_NARROW_TEXT
  const pageId = useAppStore(openPageStore, (open) => open.pageId)
  const index = useAppStore(symbolStore, ({ vocabulary }) => pictureIndex(vocabulary, pageId))
  // Until the user's edits are read, a tile that they hid would be suggested.
  const loading = useAppStore(symbolStore, ({ status }) => status === 'loading')
  const tileFor = useCallback(
    (text: string) =>
      loading || text.length > longest ? undefined : tileForSuggestion(text, index),
    [loading, longest, index]
  )
  return <SuggestionRow {...props} tileFor={tileFor} />
}
