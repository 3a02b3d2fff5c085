import { expect, onTestFinished, test, vi } from 'vitest'
import { REPLIES } from '../src/adapters/replies'
import { createLogger } from '../src/log'
import { createTestAssistant } from './adapters/support/linked-home'
import { listen } from './adapters/support/recorded-home'
import { startRelay, times } from './support/relay'

const BERLIN = { latitude: 52.52, longitude: 13.41 }
/** The shape and figures of a real reply for Berlin. */
const REPLY = {
  utc_offset_seconds: 3600,
  current_weather: { temperature: 5.5, weathercode: 3 },
  daily: { weathercode: [61, 61], temperature_2m_max: [7.6, 5.4], temperature_2m_min: [5.5, 0.2] },
}

async function startWithWeather({ replies = [], path = '', at = '12:00', ...options } = {}) {
  vi.setSystemTime(`2021-11-24T${at}+01:00`)
  onTestFinished(() => void vi.useRealTimers())
  const asked: URL[] = []
  const log: string[] = []
  const { origin } = await listen((request, response) => {
    asked.push(new URL(request.url, origin))
    response.end(JSON.stringify(replies.shift() ?? REPLY))
  })
  const relay = await startRelay({
    provider: createTestAssistant({ weatherUrl: origin + path, ...options }),
    logger: createLogger('debug', { write: (line) => log.push(line) }),
  })
  const ask = async (body = BERLIN, headers?) =>
    (await relay.post('/assistant/weather', body, headers)).body
  return { relay, asked, log, ask }
}

test('the weather needs no token, and comes in the language and the unit asked for', async () => {
  const { ask } = await startWithWeather()
  expect(await ask()).toEqual({
    found: true,
    replyText:
      'Now: cloudy, 6 degrees. Today: rain, 6 to 8 degrees. Tomorrow: rain, 0 to 5 degrees.',
  })
  const { replyText } = await ask({ ...BERLIN, unit: 'fahrenheit' }, { 'accept-language': 'de' })
  expect(replyText).toContain('Morgen: Regen, 32 bis 42 Grad.')
})

test.each([
  ['/?apikey=k', '/v1/forecast'],
  ['/meteo/?apikey=k&temperature_unit=fahrenheit', '/meteo/v1/forecast'],
  ['/v1/dwd-icon?apikey=k', '/v1/dwd-icon'],
])('a WEATHER_URL that ends in %s is asked at %s', async (path, route) => {
  const { ask, asked } = await startWithWeather({ path })
  await ask({ latitude: 52.520_08, longitude: 13.409_54 })
  expect(asked[0].pathname).toBe(route)
  expect(Object.fromEntries(asked[0].searchParams)).toMatchObject({
    apikey: 'k',
    latitude: '52.52',
    longitude: '13.41',
    temperature_unit: 'celsius',
    timezone: 'auto',
  })
})

test('each place is fetched once, however many ask at a time', async () => {
  const { ask, asked } = await startWithWeather()
  await times(5, () => ask())
  await ask({ ...BERLIN, unit: 'fahrenheit' })
  await ask({ latitude: 48.14, longitude: 11.58 })
  expect(asked.map((url) => url.searchParams.get('latitude'))).toEqual(['52.52', '48.14'])
})

test('a forecast is not kept past midnight at its place', async () => {
  const { ask, asked } = await startWithWeather({ at: '23:59:59.999' })
  for (let tries = 0; tries < 100 && asked.length < 2; tries++) await ask()
  expect(asked).toHaveLength(2)
})

test.each([
  ['an error', { error: true, reason: 'No data is available for this location' }],
  [
    'no readings',
    {
      ...REPLY,
      current_weather: { temperature: null, weathercode: null },
      daily: { weathercode: [null], temperature_2m_max: [null], temperature_2m_min: [null] },
    },
  ],
])('a server that gives %s gets "try again"', async (_what, reply) => {
  const { ask } = await startWithWeather({ replies: [reply] })
  expect(await ask()).toEqual({ found: false, replyText: REPLIES.en.weatherUnavailable })
})

test('a clear night is not sunny', async () => {
  const current_weather = { temperature: -0.2, weathercode: 0, is_day: 0 }
  const { ask } = await startWithWeather({ replies: [{ ...REPLY, current_weather }] })
  expect((await ask()).replyText).toMatch(/^Now: clear, 0 degrees\./)
})

test('no place is stored or logged, after a failure, an answer or a refusal', async () => {
  const { relay, ask, log } = await startWithWeather({ replies: ['down'] })
  const tables = Object.values(relay.services.storage).filter((part) => typeof part === 'object')
  const queries = tables.flatMap((table) => Object.keys(table).map((name) => vi.spyOn(table, name)))
  expect((await ask()).found).toBe(false)
  expect((await ask()).found).toBe(true)
  expect((await ask({ ...BERLIN, longitude: 313.41 })).error).toBe('invalid_request')

  await vi.waitFor(() => expect(log).toHaveLength(3))
  expect(log.join()).not.toMatch(/52\.5|13\.4/)
  expect(new Set(queries.map((query) => query.mock.calls.length))).toEqual(new Set([0]))
})

test('an unlisted private server is not asked', async () => {
  const { ask, asked } = await startWithWeather({ allowed: [] })
  expect((await ask()).found).toBe(false)
  expect(asked).toEqual([])
})

test('with no source set, both replies say what to do', async () => {
  const relay = await startRelay({ provider: createTestAssistant() })
  const weather = await relay.post('/assistant/weather', BERLIN)
  const news = await relay.get('/assistant/news', { 'accept-language': 'fr' })
  expect(weather.body).toEqual({ found: false, replyText: REPLIES.en.noWeatherServer })
  expect(news.body).toEqual({ found: false, replyText: REPLIES.fr.noNewsFeed })
})

test('an address may ask 300 times in 10 minutes', async () => {
  const relay = await startRelay()
  await times(299, () => relay.services.limits.bulletins.spend('127.0.0.1'))
  expect((await relay.get('/assistant/news')).body.found).toBe(true)
  expect((await relay.post('/assistant/weather', BERLIN)).status).toBe(429)
})
