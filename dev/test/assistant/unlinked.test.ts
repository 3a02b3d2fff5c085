import { COLLECTION } from '@glancewell/core/collection'
import { expect, test, vi } from 'vitest'
import { profileStore } from '@/lib/stores/profile'
import { startApp, startLinkedApp, until } from './linked-app'

const LEEDS = { name: 'Leeds', area: 'United Kingdom', latitude: 53.8, longitude: -1.55 }
const JOKES = COLLECTION.en.joke

const choose = (phone, settings) => profileStore(phone.app).getState().update(settings)

async function ask(phone, text) {
  phone.assistant().ask(text)
  await until(() => phone.lastExchange().status !== 'sent')
  return phone.lastExchange().replyText ?? phone.lastExchange().failureReason
}

test('jokes need no link and no network, and go on in turn after a restart', async () => {
  const phone = await startApp()
  phone.device.setOnline(false)
  const told = [await ask(phone, 'joke'), await ask(phone, 'another joke')]
  await phone.restart({ online: false })
  told.push(await ask(phone, 'Tell me a joke'))
  expect(told).toEqual(JOKES.everyone.slice(0, 3))
  choose(phone, { language: 'de' })
  expect(await ask(phone, 'Geschichte')).toBe(COLLECTION.de.story.everyone[0])
  expect(phone.relay.received).toEqual([])
})

test('those for adults are told only once a supporter has allowed them', async () => {
  const phone = await startApp()
  async function adultJokesInTwelve(text) {
    const told = []
    for (let turn = 0; turn < 12; turn++) told.push(await ask(phone, text))
    return told.filter((joke) => JOKES.adults.includes(joke)).length
  }
  expect(await adultJokesInTwelve('a joke for adults')).toBe(0)
  choose(phone, { adultTexts: true })
  expect(await adultJokesInTwelve('joke')).toBe(2)
})

test('the home’s own agent is asked only by choice, and its failure still gives a joke', async () => {
  const phone = await startLinkedApp()
  await ask(phone, 'joke')
  expect(phone.sent('/assistant/ask')).toBe(0)
  choose(phone, { homeAgentTells: true })
  phone.relay.setBehaviour({ mode: 'refuse', error: 'relay_unavailable' })
  expect(await ask(phone, 'joke')).toBe(JOKES.everyone[1])
  expect(phone.sent('/assistant/ask')).toBe(1)
})

test('news and the town’s weather need no link, and send no token', async () => {
  const phone = await startApp()
  expect(await ask(phone, 'weather')).toContain('choose your town')
  choose(phone, { town: LEEDS, temperatureUnit: 'fahrenheit' })
  expect(await ask(phone, 'will it rain')).toMatch(/^Leeds\. Now: partly cloudy, 54 degrees/)
  expect(await ask(phone, 'news')).toContain('Otters return')
  expect(phone.relay.received.map(({ headers, body }) => [headers.authorization, body])).toEqual([
    [undefined, { latitude: 53.8, longitude: -1.55, unit: 'fahrenheit' }],
    [undefined, undefined],
  ])
})

test('unlinked news waits out a lost network and a restart', async () => {
  const phone = await startApp()
  phone.device.setOnline(false)
  await ask(phone, 'news')
  expect(phone.lastExchange().status).toBe('queued')
  await phone.restart()
  await until(() => phone.lastExchange().replyText?.includes('Otters'))
})

test('a chosen town comes before the home’s weather, which serves when the relay has none', async () => {
  const phone = await startLinkedApp()
  choose(phone, { town: LEEDS })
  expect(await ask(phone, 'weather')).toMatch(/^Leeds/)
  const none = { found: false, replyText: 'Not set up.' }
  vi.spyOn(phone.relay.services.provider, 'readWeather').mockResolvedValue(none)
  expect(await ask(phone, 'weather')).toMatch(/^Now: sunny/)
  await phone.link().unlink()
  expect(await ask(phone, 'weather')).toBe('Not set up.')
})

test('with an expired link, only what needs the home asks for a sign-in', async () => {
  const phone = await startLinkedApp()
  phone.relay.setBehaviour({ mode: 'refuse', error: 'unauthorized', path: '/home' })
  await phone.home().refresh()
  for (const text of ['fan on', 'bed up', 'stop', 'Is the front door locked?']) {
    expect(await ask(phone, text), text).toBe('signedOut')
  }
  expect(await ask(phone, 'news')).toContain('Otters')
  expect(await ask(phone, 'joke')).toBe(JOKES.everyone[0])
})

test('with no link, a question is told what can be asked', async () => {
  expect(await ask(await startApp(), 'Who won the match?')).toContain('need Home Assistant')
})
