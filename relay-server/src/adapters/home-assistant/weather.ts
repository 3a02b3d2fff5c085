import { z } from 'zod'
import { DAY_MS } from '../../time'
import type { RequestContext } from '../types'
import { describeForecast, type Outlook } from '../weather-wording'
import { deadlineOf } from './deadline'
import { serviceCall, supports, type Entity } from './entity'
import type { Home } from './home'

/** The feature bit of each kind, the best first. */
const FORECASTS = { daily: 1, twice_daily: 4, hourly: 2 }

const periodSchema = z.object({
  condition: z.string().nullish(),
  temperature: z.number().nullish(),
  templow: z.number().nullish(),
  datetime: z.coerce.date(),
  is_daytime: z.boolean().nullish(),
})
type Period = z.infer<typeof periodSchema>

const forecastSchema = z.object({
  response: z.record(z.string(), z.object({ forecast: z.array(periodSchema) })),
})

/** Read from the entity, since Assist knows no forecast and no weather is exposed by default. */
export async function readWeather(home: Home, context: RequestContext) {
  const stations = [...home.entities.values()].filter(
    ({ entity_id, attributes }) =>
      entity_id.startsWith('weather.') &&
      attributes.temperature !== undefined &&
      !home.registry.get(entity_id)?.hidden
  )
  const station = stations.find((each) => home.registry.get(each.entity_id)?.exposed) ?? stations[0]
  if (!station) return undefined

  const now = { condition: station.state, temperature: station.attributes.temperature }
  // The present weather is worth saying even when the forecast fails.
  const [today, tomorrow] = await readForecast(home, station, deadlineOf(context)).catch(() => [])
  return describeForecast({ now, today, tomorrow }, context.language)
}

/** Today's and tomorrow's, by the home's own clock. */
async function readForecast({ socket }: Home, station: Entity, deadline: number) {
  const [type] = Object.entries(FORECASTS).find(([, bit]) => supports(station, bit)) ?? []
  if (!type) return []
  const call = {
    ...serviceCall(station, 'get_forecasts', { type }),
    return_response: true,
  }
  const [{ response }, config] = await Promise.all([
    socket.read(call, forecastSchema, deadline),
    socket.read({ type: 'get_config' }, z.object({ time_zone: z.string() }), deadline),
  ])
  const { format: dayOf } = new Intl.DateTimeFormat('en', { timeZone: config.time_zone })
  const periods = response[station.entity_id]?.forecast ?? []
  return [Date.now(), Date.now() + DAY_MS].map((time) =>
    sumUp(periods.filter(({ datetime }) => dayOf(datetime) === dayOf(time)))
  )
}

/** A day that comes in parts has the daytime's sky, and the range of them all. */
function sumUp(periods: Period[]): Outlook | undefined {
  if (periods.length <= 1) return periods[0]
  const main =
    periods.find((period) => period.is_daytime) ?? periods[Math.floor(periods.length / 2)]
  const readings = periods.flatMap(({ temperature, templow }) =>
    [temperature ?? [], templow ?? []].flat()
  )
  if (readings.length === 0) return main
  const [low, high] = [Math.min(...readings), Math.max(...readings)]
  return { condition: main?.condition, temperature: high, templow: low < high ? low : undefined }
}
