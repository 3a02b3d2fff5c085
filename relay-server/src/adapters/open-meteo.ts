import type { TemperatureUnit, WeatherRequest } from '@glancewell/core/contract/assistant'
import { LRUCache } from 'lru-cache'
import { z } from 'zod'
import { DAY_MS } from '../time'
import { request } from './http'
import type { REPLIES } from './replies'
import type { OutboundAgents } from './types'
import type { Forecast } from './weather-wording'

/** Undefined when the server fails. Its error is dropped, since it would name the place. */
export type Forecasts = (request: WeatherRequest) => Promise<Forecast | undefined>

const FRESH_MS = 15 * 60_000

// Open-Meteo's first names for these, which old servers and new ones all take.
const QUERY = {
  current_weather: true,
  daily: 'weathercode,temperature_2m_max,temperature_2m_min',
  timezone: 'auto',
  forecast_days: 2,
}

/** The WMO codes of each sky. */
const SKIES: Partial<Record<keyof typeof REPLIES.en.skies, number[]>> = {
  sunny: [0, 1],
  partlycloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  'freezing-rain': [56, 57, 66, 67],
  rainy: [61, 63],
  showers: [80, 81],
  pouring: [65, 82],
  snowy: [71, 73, 75, 77, 85, 86],
  lightning: [95, 96, 99],
}

const reading = z.number().nullish()
type Reading = z.infer<typeof reading>

const replySchema = z.object({
  utc_offset_seconds: z.number(),
  current_weather: z.object({ temperature: reading, weathercode: reading, is_day: reading }),
  daily: z.object({
    weathercode: z.array(reading),
    temperature_2m_max: z.array(reading),
    temperature_2m_min: z.array(reading),
  }),
})
type Reply = z.infer<typeof replySchema>

/** `address` is the server's own or its forecast route's. A query, such as a key, is kept. */
export function createOpenMeteo(address: string, agents: OutboundAgents): Forecasts {
  const url = new URL(address)
  if (!url.pathname.includes('/v1/')) url.pathname = url.pathname.replace(/\/*$/, '/v1/forecast')
  url.searchParams.set('temperature_unit', 'celsius')

  const cache = new LRUCache<string, Reply>({
    max: 10_000,
    ttl: FRESH_MS,
    ttlAutopurge: true,
    async fetchMethod(place, _stale, { options }) {
      const [latitude, longitude] = place.split(' ')
      const params = { ...QUERY, latitude, longitude }
      const reply = replySchema.parse((await request(agents, { url: url.href, params })).data)
      // At the place's midnight, its "today" becomes yesterday.
      const localTime = (Date.now() + reply.utc_offset_seconds * 1000) % DAY_MS
      options.ttl = Math.min(FRESH_MS, DAY_MS - localTime)
      return reply
    },
  })

  return async ({ latitude, longitude, unit }) => {
    const place = `${latitude.toFixed(2)} ${longitude.toFixed(2)}`
    const reply = await cache.fetch(place).catch(() => undefined)
    return reply && forecastOf(reply, unit)
  }
}

function forecastOf({ current_weather: now, daily }: Reply, unit: TemperatureUnit): Forecast {
  const inUnit = (celsius: Reading) =>
    unit === 'fahrenheit' && typeof celsius === 'number' ? celsius * 1.8 + 32 : celsius
  const [today, tomorrow] = [0, 1].map((day) => ({
    condition: skyOf(daily.weathercode[day]),
    temperature: inUnit(daily.temperature_2m_max[day]),
    templow: inUnit(daily.temperature_2m_min[day]),
  }))
  const sky = skyOf(now.weathercode)
  const condition = sky === 'sunny' && !now.is_day ? 'clear-night' : sky
  return { now: { condition, temperature: inUnit(now.temperature) }, today, tomorrow }
}

function skyOf(code: Reading) {
  return Object.entries(SKIES).find(([, codes]) => codes.some((one) => one === code))?.[0]
}
