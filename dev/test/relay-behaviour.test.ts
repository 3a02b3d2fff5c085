import { expect, test, vi } from 'vitest'
import { LIGHT_ON, startRelay } from '../../relay-server/test/support/relay'

async function behaving(behaviour: object) {
  const relay = await startRelay()
  await fetch(`${relay.url}/dev/behaviour`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...behaviour, path: '/home/command' }),
  })
  const app = await relay.newHousehold()
  const outcome = app.post('/home/command', LIGHT_ON).then(
    ({ status }) => status,
    () => 'dropped'
  )
  await vi.waitUntil(() => relay.received.length, 10_000)
  const isLightOn = async () =>
    (await app.get('/home/devices')).body.find(({ endpointId }) => endpointId === 'bedside-light')
      .state.power
  return { relay, outcome, isLightOn }
}

test.each([
  [{ mode: 'delay', delayMs: 50 }, 200, true],
  [{ mode: 'refuse', error: 'unauthorized' }, 401, false],
  [{ mode: 'lose-reply' }, 'dropped', true],
])('the dev relay set to %o answers %s', async (behaviour, expected, lightOn) => {
  const { outcome, isLightOn } = await behaving(behaviour)
  expect([await outcome, await isLightOn()]).toEqual([expected, lightOn])
})

test('the dev relay set to never holds a command until it closes', async () => {
  const { relay, outcome, isLightOn } = await behaving({ mode: 'never' })
  expect(await Promise.race([outcome, isLightOn()])).toBe(false)
  await relay.close()
  expect(await outcome).toBe('dropped')
})
