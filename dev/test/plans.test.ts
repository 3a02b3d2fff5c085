import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { STORE_WAIT_MS } from '@/lib/plan/billing'
import { entitlementStore } from '@/lib/stores/entitlement'
import { noticeStore } from '@/lib/stores/notices'
import { purchaseStore } from '@/lib/stores/purchases'
import { createTestDevice } from '@/test/support/test-app'
import { createFakeBilling } from '../stand-ins/billing'

const NOW = Date.UTC(2027, 0, 15, 12)
const DAY = 86_400_000
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)

/** Only the last day is lived through, since weeks of the app's other timers take seconds. */
function skipTo(time: number) {
  vi.setSystemTime(time - DAY)
  return pass(DAY)
}

beforeEach(() => void vi.useFakeTimers({ now: NOW }))
afterEach(() => void vi.useRealTimers())

async function install(account = new Map<string, string>()) {
  const billing = createFakeBilling({
    getItem: (name) => account.get(name) ?? null,
    setItem: (name, value) => account.set(name, value),
    removeItem: (name) => account.delete(name),
  })
  const device = await createTestDevice({ billing })
  let app = await device.launch()
  const state = () => entitlementStore(app).getState()
  await state().refresh()
  return {
    account,
    billing,
    device,
    state,
    status: () => state().entitlement?.status,
    purchases: () => purchaseStore(app).getState(),
    toast: () => noticeStore(app).getState().notice?.text,
    async subscribe(days: number, willRenew: boolean) {
      billing.setEntitlement({ status: 'monthly', expiresAt: NOW + days * DAY, willRenew })
      await pass()
    },
    async restart() {
      vi.clearAllTimers()
      app = await device.launch()
      state()
      await pass()
    },
  }
}

describe('buying', () => {
  test('no trial starts by itself', async () => {
    expect((await install()).state().entitlement).toEqual({ status: 'none', expiresAt: null })
  })

  test.each([
    ['monthly', Date.UTC(2027, 1, 15, 12)],
    ['yearly', Date.UTC(2028, 0, 15, 12)],
    ['lifetime', null],
  ] as const)('%s gives its entitlement', async (status, expiresAt) => {
    const { purchases, state } = await install()
    await purchases().purchase(status)
    expect(state().entitlement).toMatchObject({ status, expiresAt })
  })

  test.each([
    ['cancel', /cancelled/],
    ['fail', /did not go through/],
    ['unreachable', /did not go through/],
    ['pending', /waiting for approval/],
  ] as const)('a store set to %s changes nothing and says so', async (behaviour, words) => {
    const { billing, purchases, state, subscribe, toast } = await install()
    await subscribe(20, true)
    const before = state().entitlement
    billing.setBehaviour(behaviour)
    await purchases().purchase('lifetime')
    await pass()
    expect(state().entitlement).toEqual(before)
    expect(toast()).toMatch(words)
    expect(purchases().busyWith).toBeNull()
  })

  test('a pending purchase starts the plan once it is approved', async () => {
    const { billing, purchases, status } = await install()
    billing.setBehaviour('pending')
    await purchases().purchase('yearly')
    billing.approvePending()
    await pass()
    expect(status()).toBe('yearly')
  })

  test('a second selection opens no second sheet', async () => {
    const { billing, purchases } = await install()
    const purchase = vi.spyOn(billing, 'purchase')
    await Promise.all([purchases().purchase('monthly'), purchases().purchase('yearly')])
    expect(purchase.mock.calls).toEqual([['monthly']])
  })

  test('a slow answer from before a purchase does not undo it', async () => {
    const { billing, purchases, state, status } = await install()
    vi.spyOn(billing, 'getEntitlement').mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 1000, { status: 'none', expiresAt: null }))
    )
    void state().refresh()
    await pass()
    await purchases().purchase('lifetime')
    await pass(1000)
    expect(status()).toBe('lifetime')
  })

  test('check 12: lifetime is restored after a reinstall', async () => {
    const first = await install()
    await first.purchases().purchase('lifetime')
    first.billing.forgetDevice()
    const second = await install(first.account)
    expect(second.status()).toBe('none')
    await second.purchases().restore()
    expect(second.status()).toBe('lifetime')
  })

  test('prices that could not be fetched can be asked for again', async () => {
    const { billing, purchases } = await install()
    billing.setBehaviour('unreachable')
    await purchases().loadPrices()
    expect(purchases().prices).toBe('unreachable')
    billing.setBehaviour('normal')
    await purchases().loadPrices()
    expect(purchases().products.map(({ id }) => id)).toEqual(['monthly', 'yearly', 'lifetime'])
  })
})

describe('lapsing', () => {
  test('a plan that will not renew warns for a week, then ends to the millisecond', async () => {
    const { state, status, subscribe } = await install()
    await subscribe(40.01, false)
    await skipTo(NOW + 33.01 * DAY - 1)
    expect(state().endingSoon).toBe(false)
    await pass(1)
    expect(state().endingSoon).toBe(true)
    await skipTo(NOW + 40.01 * DAY - 1)
    expect(status()).toBe('monthly')
    await pass(1)
    expect(state()).toMatchObject({ entitlement: { status: 'expired' }, endingSoon: false })
  })

  test('a renewing plan gives no warning and runs on', async () => {
    const { state, subscribe } = await install()
    await subscribe(1, true)
    expect(state().endingSoon).toBe(false)
    await pass(DAY)
    expect(state().entitlement).toMatchObject({ status: 'monthly', expiresAt: NOW + 32 * DAY })
  })

  test('with the store unreachable the last plan holds until its date, over a restart', async () => {
    const { billing, restart, status, subscribe } = await install()
    await subscribe(2, true)
    billing.setBehaviour('unreachable')
    await restart()
    await pass(2 * DAY - 1)
    expect(status()).toBe('monthly')
    await pass(1)
    expect(status()).toBe('expired')
    billing.setBehaviour('normal')
    await pass()
    expect(status()).toBe('monthly')
  })

  test('a plan stays open while the store is asked, but not for ever', async () => {
    const { billing, status, subscribe } = await install()
    await subscribe(1, true)
    vi.spyOn(billing, 'getEntitlement').mockReturnValue(new Promise(() => {}))
    await pass(DAY + STORE_WAIT_MS - 1)
    expect(status()).toBe('monthly')
    await pass(1)
    expect(status()).toBe('expired')
  })

  test('lifetime outlasts years with no store', async () => {
    const { billing, restart, purchases, status } = await install()
    await purchases().purchase('lifetime')
    billing.setBehaviour('unreachable')
    vi.setSystemTime(NOW + 5000 * DAY)
    await restart()
    expect(status()).toBe('lifetime')
  })

  test('an empty answer takes a plan away only when the device is online', async () => {
    const { billing, device, status, subscribe } = await install()
    await subscribe(20, true)
    device.setOnline(false)
    billing.forgetDevice()
    await pass(DAY)
    expect(status()).toBe('monthly')
    device.setOnline(true)
    await pass()
    expect(status()).toBe('none')
  })
})
