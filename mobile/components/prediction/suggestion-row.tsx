import { memo, useContext, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { LayerContext, ScanGroup } from '@/components/access/scan-group'
import { Target } from '@/components/access/target'
import type { Keyboard } from '@/components/keyboard/use-keyboard'
import { FitText } from '@/components/ui/fit-text'
import { inCapitals } from '@/lib/keyboard/caps-lock'
import { nextWhileTracing, type Trace } from '@/lib/keyboard/trace'
import { forecastFor, pickingSlot } from '@/lib/prediction/forecast'
import type { Suggestion } from '@/lib/prediction/suggestion'
import { accessStore } from '@/lib/stores/access'
import { predictionStore } from '@/lib/stores/prediction'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { SlotGrid, useRowShape } from './slot-grid'
import { SuggestionTile } from './suggestion-tile'
import { useLookAhead } from './use-look-ahead'
import { useSteadySuggestions } from './use-steady-suggestions'
import { useTrace } from './use-trace'

type SuggestionRowProps = {
  /** The text before the caret. */
  before: string
  names?: string[]
  keyboard: Keyboard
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

function Slots({ before, onPick, names, keyboard }: SuggestionRowProps) {
  const { slots } = useRowShape()
  const capsLock = useStore(keyboard, (state) => state.capsLock)
  const { suggestions: usual, onHold } = useSteadySuggestions(before, { names, slots })
  const { suggestions, trace } = useTrace(keyboard, { before, usual, slots, names })
  useForecast(before, suggestions, trace)
  useLookAhead(keyboard, before, slots)
  return <Tiles {...{ suggestions, before, capsLock, onHold, onPick }} />
}

type TilesProps = Pick<SuggestionRowProps, 'before' | 'onPick'> & {
  suggestions: Suggestion[]
  capsLock?: boolean
  onHold(held: boolean): void
}

/** Memoised, so that a change of tab draws no tile again. */
const Tiles = memo(function Tiles({ suggestions, before, capsLock, onHold, onPick }: TilesProps) {
  const { t } = useTranslation('prediction')

  function renderSlot(place: number) {
    const suggestion = suggestions.at(place)
    const shown = suggestion && capsLock ? inCapitals(suggestion, before) : suggestion
    return (
      shown && (
        <SuggestionTile
          key={place}
          suggestion={shown}
          meaning={pickingSlot(place)}
          onHold={onHold}
          onSelect={() => onPick(shown.before)}
        />
      )
    )
  }

  return (
    <SlotGrid
      label={t('row.name')}
      renderSlot={renderSlot}
      cover={suggestions.length === 0 && <NoSuggestions />}
    />
  )
})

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
export function useForecast(before: string, suggestions: Suggestion[], trace?: Trace) {
  const app = useApp()
  const layer = useContext(LayerContext)
  useLayoutEffect(() => {
    if (layer === null) return
    const { nextCharacters } = predictionStore(app).getState()
    const next = trace ? nextWhileTracing(trace, nextCharacters) : nextCharacters
    const forecast = forecastFor(before, suggestions, next)
    return accessStore(app).getState().registry.setForecast(forecast, layer)
  }, [app, layer, before, suggestions, trace])
}
