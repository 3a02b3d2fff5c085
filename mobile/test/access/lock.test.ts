import { afterEach, expect, test, vi } from 'vitest'
import { accessStore } from '@/lib/stores/access'
import { lockStore } from '@/lib/stores/lock'
import { createTestDevice } from '../support/test-app'

afterEach(() => vi.useRealTimers())

async function openLock(device) {
  const lock = lockStore(await device.launch()).getState
  await expect.poll(() => lock().hasPin).not.toBeNull()
  return lock
}

test('wrong PINs slow down, also after a restart, and the hold opens nothing', async () => {
  const device = await createTestDevice()
  const first = await openLock(device)
  await first().setPin('2580')
  for (const pin of ['0000', '1111', '2222']) await first().openByPin(pin)

  const lock = await openLock(device)
  lock().openByHold()
  expect([await lock().openByPin('2580'), lock().open]).toEqual([false, false])
  const later = vi.spyOn(performance, 'now').mockReturnValue(lock().blockedUntil)
  expect([await lock().openByPin('2580'), lock().open]).toEqual([true, true])
  later.mockRestore()
})

test('the same PIN is stored differently each time', async () => {
  const device = await createTestDevice()
  const lock = await openLock(device)
  const hashOf = (pin) =>
    lock()
      .setPin(pin)
      .then(() => JSON.parse(device.secrets.get('supporterPin')).hash)
  expect(await hashOf('2580')).not.toBe(await hashOf('2580'))
})

test('a wait that has been served does not start again after a restart', async () => {
  const device = await createTestDevice()
  const first = await openLock(device)
  await first().setPin('2580')
  for (const pin of ['0000', '1111', '2222']) await first().openByPin(pin)
  vi.setSystemTime(Date.now() + 5000)
  expect(await (await openLock(device))().openByPin('2580')).toBe(true)
})

test('only the PIN removes the PIN', async () => {
  const lock = await openLock(await createTestDevice())
  await lock().setPin('2580')
  expect([await lock().removePin('0000'), lock().hasPin]).toEqual([false, true])
  expect([await lock().removePin('2580'), lock().hasPin]).toEqual([true, false])
})

test.each([
  ['touch', 'pointer', false],
  ['touch', 'touch', true],
  ['switch', 'switch', true],
])('opened by %s, two minutes of selections by %s leave it open: %s', async (opener, via, open) => {
  const app = await (await createTestDevice()).launch()
  const lock = lockStore(app).getState
  const { registry, select } = accessStore(app).getState()
  registry.register('any', { traits: { label: 'Any' }, measure() {}, select() {} })
  vi.useFakeTimers()
  select('any', opener)
  await lock().resetPin()
  for (let step = 0; step < 12; step++) {
    select('any', via)
    vi.advanceTimersByTime(10_000)
  }
  expect(lock().open).toBe(open)
  vi.advanceTimersByTime(120_000)
  expect(lock().open).toBe(false)
})
