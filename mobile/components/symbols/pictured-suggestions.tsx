import { useCallback } from 'react'
import { SuggestionRow, type SuggestionRowProps } from '@/components/prediction/suggestion-row'
import { useLook } from '@/components/ui/use-look'
import { symbolStore } from '@/lib/stores/symbols'
import { isToldByItsPicture } from '@/lib/symbols/illustrate'
import { useAppStore } from '@/lib/use-app'

/** What can be read in a sixth of an upright phone. */
const LONGEST_NARROW_TEXT = 9

export function PicturedSuggestions(props: SuggestionRowProps) {
  const longest = useLook().wide ? Infinity : LONGEST_NARROW_TEXT
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const canShow = useCallback(
    (text: string) => text.length <= longest && isToldByItsPicture(text, vocabulary),
    [longest, vocabulary]
  )
  return <SuggestionRow {...props} pictures={canShow} />
}
