import { useTranslation } from 'react-i18next'
import { Text } from '@/components/ui/text'
import { formsFor, realise } from '@/lib/grammar'
import { textOf } from '@/lib/grammar/pieces'
import { profileStore } from '@/lib/stores/profile'
import type { Tile } from '@/lib/symbols/tile'
import { takesForms, wordOfTile } from '@/lib/symbols/tile-words'
import { useAppStore } from '@/lib/use-app'

const MOST_SHOWN = 3

/** Shows a supporter what the tile's colour makes of its word. */
export function TileForms({ tile }: { tile: Tile }) {
  const { t } = useTranslation('symbols')
  const profile = useAppStore(profileStore, (state) => state.profile)
  if (!profile.grammar || !takesForms(tile)) return null
  const word = wordOfTile(tile)
  const texts = formsFor(word, profile).map((form) => textOf(realise([{ ...word, form }], profile)))
  const forms = [...new Set(texts)].filter((text) => text !== word.text).slice(0, MOST_SHOWN)
  return (
    <Text variant="caption" className="px-1">
      {t(forms.length > 0 ? 'forms.ofTile' : 'forms.noneOfTile', { forms: forms.join(', ') })}
    </Text>
  )
}
