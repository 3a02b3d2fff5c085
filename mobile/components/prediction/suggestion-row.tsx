import { useContext, useLayoutEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { LayerContext, ScanGroup } from '@/components/access/scan-group'
import { Target } from '@/components/access/target'
import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { FitText } from '@/components/ui/fit-text'
import { Column, Row } from '@/components/ui/row'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { suggestionHeight } from '@/lib/keyboard/suggestion-height'
import { forecastFor, pickingSlot } from '@/lib/prediction/forecast'
import { SLOTS } from '@/lib/prediction/slots'
import type { Suggestion } from '@/lib/prediction/suggestion'
import { accessStore } from '@/lib/stores/access'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { wordsKey } from '@/lib/symbols/picture-index'
import type { Tile as SymbolTile } from '@/lib/symbols/tile'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { useSteadySuggestions } from './use-steady-suggestions'

export type SuggestionRowProps = {
  /** The text before the caret. */
  before: string
  names?: string[]
  /** Gets the text before the caret as it stands after the pick, and any tile that says the same. */
  onPick(before: string, tileId?: string): void
  /** With this, each suggestion has the picture of a tile, and words with none are not offered. */
  tileFor?(text: string): SymbolTile | undefined
}

export function SuggestionRow(props: SuggestionRowProps) {
  return (
    <ScanGroup order="suggestions" oneRow>
      <Slots {...props} />
    </ScanGroup>
  )
}

function Slots({ before, onPick, names, tileFor }: SuggestionRowProps) {
  const { t } = useTranslation('prediction')
  const { tablet, wide } = useLook()
  const uprightPhone = !tablet && !wide
  const columns = uprightPhone && !tileFor ? SLOTS / 2 : SLOTS
  const narrow = uprightPhone && tileFor
  const canShow = useMemo(() => tileFor && ((text: string) => Boolean(tileFor(text))), [tileFor])
  const { suggestions, onHold } = useSteadySuggestions(before, canShow, names)
  useForecast(before, suggestions)
  const screen = useWindowDimensions()
  const height = useAppStore(profileStore, ({ profile }) =>
    suggestionHeight(profile, screen.width, screen.height)
  )

  function slot(place: number) {
    const suggestion = suggestions.at(place)
    if (!suggestion) return <View key={place} className="flex-1 rounded-xl border border-divider" />
    const { label } = suggestion
    const tile = tileFor?.(label)
    const saysTheSame = tile && wordsKey(tile.spokenText) === wordsKey(label)
    return (
      <Tile
        key={place}
        variant="tinted"
        // Heard aloud, "a" would be no different from the letter's key.
        label={label.length === 1 ? t('row.word', { word: label }) : label}
        meaning={pickingSlot(place)}
        picture={tile?.picture}
        onHold={onHold}
        onSelect={() => onPick(suggestion.before, saysTheSame ? tile.id : undefined)}
        className={cn('flex-1 items-center p-0.5', tileFor && wide && 'flex-row pl-2')}>
        {tile?.picture && <SymbolPicture picture={tile.picture} size={tablet ? 40 : 26} />}
        <FitText fill centred variant={narrow ? 'label' : 'heading'} className="min-w-0">
          {label}
        </FitText>
      </Tile>
    )
  }

  return (
    <Column role="group" aria-label={t('row.name')}>
      {Array.from({ length: SLOTS / columns }, (_, line) => (
        <Row key={line} style={{ height }}>
          {suggestions.length > 0 &&
            Array.from({ length: columns }, (_, column) => slot(line * columns + column))}
        </Row>
      ))}
      {suggestions.length === 0 && <NoSuggestions />}
    </Column>
  )
}

/** A target, so that the rows below keep their place in the scan and the user keeps their rhythm. */
function NoSuggestions() {
  const { t } = useTranslation('prediction')
  const status = useAppStore(predictionStore, (state) => state.status)
  const { reload } = useActions(predictionStore)
  return (
    <Target
      label={t(`row.${status}`)}
      onSelect={() => status === 'failed' && reload()}
      className="absolute inset-0 rounded-xl border border-divider px-3">
      <FitText fill centred variant="body" tone="muted">
        {t(`row.${status}`)}
      </FitText>
    </Target>
  )
}

/** Tells the pointer how likely each key and suggestion of this screen or dialog is. */
function useForecast(before: string, suggestions: Suggestion[]) {
  const app = useApp()
  const layer = useContext(LayerContext)
  useLayoutEffect(() => {
    if (layer === null) return
    const { nextCharacters } = predictionStore(app).getState()
    const forecast = forecastFor(before, suggestions, nextCharacters)
    return accessStore(app).getState().registry.setForecast(forecast, layer)
  }, [app, layer, before, suggestions])
}
