import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { AssistantError } from '../src/adapters/types'
import { LIGHT_ON, RAISE_HEAD, skipMinutes, startRelay, STOP, times } from './support/relay'

const COMMAND = '/home/command'
const hang = () => new Promise(() => {})
const fail = () => Promise.reject(new Error('gone'))

async function linked() {
  const relay = await startRelay()
  const link = await relay.linkHousehold()
  const app = relay.as(link.accessToken)
  const { storage, provider } = relay.services
  return {
    relay,
    link,
    app,
    storage,
    command: vi.spyOn(provider, 'command'),
    step: async (headers) => (await app.post(COMMAND, RAISE_HEAD, headers)).body,
    startAnother: () => startRelay({ storage, provider }),
  }
}

describe('a step', () => {
  test('is refused with no permit, with another household’s, or if it was queued', async () => {
    const { relay, app, step } = await linked()
    const neighbour = await relay.newHousehold()
    expect((await step({})).message).toContain('POST /home/permit')
    const queued = { ...(await app.permit()), 'x-queued-at': new Date().toISOString() }
    for (const headers of [{}, await neighbour.permit(), queued]) {
      expect((await step(headers)).error).toBe('bed_request_late')
    }
    await app.post('/assistant/ask', { text: 'bed up' }, await app.permit())
    expect((await step(await app.permit())).state.head).toBe(30)
  })

  test.each([
    [0, 3000, undefined],
    [0, 3001, 'bed_request_late'],
    [1800, 1200, undefined],
    [1800, 1201, 'bed_request_late'],
    [-60_000, 7000, 'invalid_request'],
  ])('that waited %i ms for its permit and %i ms since gives %s', async (waited, since, error) => {
    const { app, step } = await linked()
    vi.useFakeTimers({ toFake: ['performance'] })
    onTestFinished(() => void vi.useRealTimers())
    const permit = await app.permit()
    vi.advanceTimersByTime(since)
    expect((await step({ ...permit, 'x-waited-ms': waited })).error).toBe(error)
  })

  test('is made once for each permit, and a repeat hears how the first ended', async () => {
    const { app, step, command } = await linked()
    const permit = await app.permit()
    for (const { state } of await times(3, () => step(permit))) expect(state.head).toBe(30)
    const underNewId = { ...permit, 'idempotency-key': crypto.randomUUID() }
    expect((await step(underNewId)).error).toBe('bed_request_late')
    expect(command).toHaveBeenCalledOnce()
  })

  test('is not tried again, even when nothing was sent', async () => {
    const { app, step, command } = await linked()
    const permit = await app.permit()
    command.mockRejectedValueOnce(new AssistantError('home_unreachable'))
    await step(permit)
    expect((await step(permit)).error).toBe('home_unreachable')
  })

  test('is dropped once the app has hung up', async () => {
    const { relay, app, command } = await linked()
    const permit = await app.permit()
    relay.setBehaviour({ mode: 'delay', delayMs: 1000, path: COMMAND })
    const hangUp = new AbortController()
    const headers = { authorization: `Bearer ${app.token}`, 'content-type': 'application/json' }
    const sent = fetch(relay.url + COMMAND, {
      method: 'POST',
      headers: { ...headers, ...permit },
      body: JSON.stringify(RAISE_HEAD),
      signal: hangUp.signal,
    })
    await vi.waitUntil(() => relay.received.length === 2, { interval: 1, timeout: 10_000 })
    hangUp.abort()
    await expect(sent).rejects.toThrow()
    await vi.waitUntil(() => command.mock.calls.length, 10_000)
    await expect(command.mock.results[0].value).rejects.toThrow('bed_request_late')
  })
})

describe('Stop', () => {
  test('cancels earlier permits on every instance, names them, and leaves later ones', async () => {
    const { app, step, startAnother } = await linked()
    const [spent, unspent] = [await app.permit(), await app.permit()]
    await step(spent)
    const { headers } = await (await startAnother()).as(app.token).post(COMMAND, STOP)
    expect(headers.get('x-cancelled-permits')).toBe(unspent['x-permit'])
    expect((await step(unspent)).error).toBe('bed_request_late')
    expect((await step(await app.permit())).state.head).toBe(40)
  })

  test('reaches a step that another instance has accepted but not yet sent', async () => {
    const { app, step, command, startAnother } = await linked()
    await step(await app.permit())
    const { permit } = command.mock.calls[0][2]
    expect(await permit.stands()).toBe(true)
    await (await startAnother()).as(app.token).post(COMMAND, STOP)
    expect(await permit.stands()).toBe(false)
  })

  test.each([
    ['hangs', hang],
    ['fails', fail],
  ])('works while the database %s, and still cancels when it is back', async (_how, spoilt) => {
    const { app, link, step, storage, startAnother } = await linked()
    const [permit, other] = [await app.permit(), await startAnother()]
    const spies = [vi.spyOn(storage.households, 'find'), vi.spyOn(storage.permits, 'cancelAll')]
    spies.forEach((spy) => spy.mockImplementation(spoilt))
    const stops = [app, other.as(link.stopToken)].map((client) => client.post(COMMAND, STOP))
    for (const { status, headers } of await Promise.all(stops)) {
      expect([status, headers.get('x-cancelled-permits')]).toEqual([200, ''])
    }
    spies.forEach((spy) => spy.mockRestore())
    expect((await step(permit)).error).toBe('bed_request_late')
  })

  test('is carried out on a repeated id and past the rate limit', async () => {
    const { relay, app, command } = await linked()
    const { households, limits } = relay.services
    const { id } = await households.authenticate(app.token)
    await times(600, () => limits.householdCalls.spend(id))
    const refused = await app.get('/home/devices')
    expect(refused.status).toBe(429)
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0)
    expect((await (await relay.newHousehold()).get('/home/devices')).status).toBe(200)

    for (const limit of Object.values(limits)) limit.spend = fail
    const sameId = { 'idempotency-key': crypto.randomUUID() }
    await times(2, () => app.post(COMMAND, STOP, sameId))
    expect(command).toHaveBeenCalledTimes(2)
  })

  test('has a token that opens nothing else, and lasts until the link ends', async () => {
    const { relay, app, link } = await linked()
    const stopper = relay.as(link.stopToken)
    const others = await Promise.all([
      stopper.get('/home/devices'),
      stopper.post('/home/permit'),
      stopper.post(COMMAND, LIGHT_ON),
      stopper.post(COMMAND, RAISE_HEAD, await app.permit()),
    ])
    expect(others.map(({ status }) => status)).toEqual([401, 401, 401, 401])
    skipMinutes(24 * 60)
    expect((await stopper.post(COMMAND, STOP)).status).toBe(200)
    await relay.post('/assistant/unlink', { refreshToken: link.refreshToken })
    expect((await stopper.post(COMMAND, STOP)).status).toBe(401)
  })
})
