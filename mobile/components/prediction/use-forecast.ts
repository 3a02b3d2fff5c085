import { useContext, useLayoutEffect } from 'react'
import { LayerContext } from '@/components/access/zone'
import { forecastFor } from '@/lib/prediction/forecast'
import type { Suggestion } from '@/lib/prediction/suggestion'
import { accessStore } from '@/lib/stores/access'
import { predictionStore } from '@/lib/stores/prediction'
import { useApp } from '@/lib/use-app'

/** Tells the pointer how likely each key and suggestion of this screen or dialog is. */
export function useForecast(before: string, suggestions: Suggestion[]) {
  const app = useApp()
  const layer = useContext(LayerContext)
  useLayoutEffect(() => {
    if (layer === null) return
    const { nextCharacters } = predictionStore(app).getState()
    const forecast = forecastFor(before, suggestions, nextCharacters)
    return accessStore(app).getState().registry.foretell(forecast, layer)
  }, [app, layer, before, suggestions])
}
