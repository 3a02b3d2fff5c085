import type { Language } from '@glancewell/core/contract/assistant'
import { REPLIES } from './replies'

/** `condition` is a key of the replies' `skies`. With `templow`, `temperature` is the day's high. */
export type Outlook = {
  condition?: string | null
  temperature?: number | null
  templow?: number | null
}

const TIMES = ['now', 'today', 'tomorrow'] as const

export type Forecast = Partial<Record<(typeof TIMES)[number], Outlook>>

export function describeForecast(forecast: Forecast, language: Language) {
  return TIMES.flatMap((when) => {
    const words = describe(forecast[when] ?? {}, language)
    return words ? `${REPLIES[language].weather[when]} ${words}.` : []
  }).join(' ')
}

function describe({ condition, temperature, templow }: Outlook, language: Language) {
  const { weather } = REPLIES[language]
  const skies: Record<string, string> = REPLIES[language].skies
  const degrees = new Intl.NumberFormat(language, {
    style: 'unit',
    unit: 'degree',
    unitDisplay: 'long',
    signDisplay: 'negative',
  })
  const from = typeof templow === 'number' ? `${Math.round(templow)} ${weather.to} ` : ''
  const warmth = typeof temperature === 'number' && from + degrees.format(Math.round(temperature))
  return [skies[condition ?? ''], warmth].filter(Boolean).join(', ')
}
