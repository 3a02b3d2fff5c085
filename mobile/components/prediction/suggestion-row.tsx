import { useContext, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { LayerContext, ScanGroup } from '@/components/access/scan-group'
import { Target } from '@/components/access/target'
import { FitText } from '@/components/ui/fit-text'
import { Column, Row } from '@/components/ui/row'
import { wordRowShape } from '@/lib/keyboard/suggestion-height'
import { forecastFor, pickingSlot } from '@/lib/prediction/forecast'
import type { Suggestion } from '@/lib/prediction/suggestion'
import { accessStore } from '@/lib/stores/access'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { SuggestionTile } from './suggestion-tile'
import { useSteadySuggestions } from './use-steady-suggestions'

type SuggestionRowProps = {
  /** The text before the caret. */
  before: string
  names?: string[]
  /** Gets the text before the caret as it stands after the pick. */
  onPick(before: string): void
}

export function SuggestionRow(props: SuggestionRowProps) {
  return (
    <ScanGroup order="suggestions" oneRow>
      <Slots {...props} />
    </ScanGroup>
  )
}

function Slots({ before, onPick, names }: SuggestionRowProps) {
  const { t } = useTranslation('prediction')
  const screen = useWindowDimensions()
  const { slots, lines, height } = useAppStore(
    profileStore,
    useShallow(({ profile }) => wordRowShape(profile, screen.width, screen.height))
  )
  const columns = slots / lines
  const { suggestions, onHold } = useSteadySuggestions(before, { names, slots })
  useForecast(before, suggestions)

  function slot(place: number) {
    const suggestion = suggestions.at(place)
    if (!suggestion) return <View key={place} className="flex-1 rounded-xl border border-divider" />
    return (
      <SuggestionTile
        key={place}
        suggestion={suggestion}
        meaning={pickingSlot(place)}
        onHold={onHold}
        onSelect={() => onPick(suggestion.before)}
      />
    )
  }

  return (
    <Column role="group" aria-label={t('row.name')}>
      {Array.from({ length: lines }, (_, line) => (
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
export function NoSuggestions() {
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
export function useForecast(before: string, suggestions: Suggestion[]) {
  const app = useApp()
  const layer = useContext(LayerContext)
  useLayoutEffect(() => {
    if (layer === null) return
    const { nextCharacters } = predictionStore(app).getState()
    const forecast = forecastFor(before, suggestions, nextCharacters)
    return accessStore(app).getState().registry.setForecast(forecast, layer)
  }, [app, layer, before, suggestions])
}
