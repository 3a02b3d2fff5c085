import { useTranslation } from 'react-i18next'
import { FitText } from '@/components/ui/fit-text'
import { useTextSize } from '@/components/ui/text'
import { Tile, type TileProps } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import type { Suggestion } from '@/lib/prediction/suggestion'

type SuggestionTileProps = Pick<TileProps, 'meaning' | 'onHold' | 'onSelect'> & {
  suggestion: Pick<Suggestion, 'label' | 'replaces'>
}

/** A correction of a finished word shows that word struck out, so that it is not taken for the next. */
export function SuggestionTile({ suggestion, ...target }: SuggestionTileProps) {
  const { t } = useTranslation('prediction')
  const size = useTextSize(useLook().tablet ? 'title' : 'heading')
  const { label, replaces } = suggestion
  // Heard aloud, "a" would be no different from the letter's key.
  const name = label.length === 1 ? t('row.word', { word: label }) : label
  return (
    <Tile
      {...target}
      variant="tinted"
      label={replaces ? t('row.change', { written: replaces, word: label }) : name}
      className="flex-1 items-center p-0.5">
      {replaces !== undefined && (
        <FitText centred variant="caption" style={{ textDecorationLine: 'line-through' }}>
          {replaces}
        </FitText>
      )}
      <FitText fill centred variant="heading" size={size} className="min-w-0">
        {label}
      </FitText>
    </Tile>
  )
}
