import { ErrorCode } from 'expo-iap'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createStoreBilling } from '@/lib/device/billing'
import type { Billing } from '@/lib/plan/billing'
import { BOUGHT_AT, emptyStore, nativeModule, platform, purchaseOf, store } from './native-store'

// Node cannot load the library's build, whose imports have no extensions, so take its source.
vi.mock('expo-iap', () => import('expo-iap/src/index'))
vi.mock('react-native', async () => ({ Platform: (await import('./native-store')).platform }))
vi.mock('expo-constants', () => ({ default: { expoConfig: { android: { package: 'app.id' } } } }))
vi.mock('expo-modules-core', async () => {
  const { nativeModule } = await import('./native-store')
  return { requireNativeModule: () => nativeModule }
})

const NOW = Date.UTC(2027, 2, 20)
const DAY = 86_400_000
let billing: Billing

beforeEach(() => {
  vi.useFakeTimers({ now: NOW, toFake: ['Date', 'setTimeout'] })
  vi.resetAllMocks()
  Object.assign(store, emptyStore())
  billing = createStoreBilling()
})
afterEach(() => void vi.useRealTimers())

describe.each([
  ['ios', nativeModule.finishTransaction],
  ['android', nativeModule.acknowledgePurchaseAndroid],
] as const)('on %s', (os, finish) => {
  beforeEach(() => void (platform.OS = os))

  test('gives the store’s own prices, shortest plan first', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: 'monthly', price: '7,99 €' },
      { id: 'yearly', price: '69,99 €' },
      { id: 'lifetime', price: '199,99 €' },
    ])
  })

  test('a purchase is finished and counts before the store lists it', async () => {
    store.sheetEndsWith = purchaseOf('lifetime')
    expect(await billing.purchase('lifetime')).toMatchObject({ status: 'lifetime' })
    expect(finish).toHaveBeenCalled()
  })

  test.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
  ])('%s is no failure', async (code, result) => {
    store.sheetEndsWith = code
    expect(await billing.purchase('monthly')).toBe(result)
    expect(store.events.listenerCount('purchase-error')).toBe(0)
  })

  test.each([ErrorCode.NetworkError, ErrorCode.BillingUnavailable, ErrorCode.SkuNotFound])(
    '%s fails the purchase',
    async (code) => {
      store.sheetEndsWith = code
      await expect(billing.purchase('monthly')).rejects.toMatchObject({ code })
    }
  )

  test('buying what is already owned gives it back', async () => {
    Object.assign(store, { owned: [purchaseOf('lifetime')], sheetEndsWith: ErrorCode.AlreadyOwned })
    expect(await billing.purchase('lifetime')).toMatchObject({ status: 'lifetime' })
  })

  test('a purchase that arrives later is finished and announced', async () => {
    await billing.getEntitlement()
    const announced = new Promise<void>(billing.onChange)
    store.events.emit('purchase-updated', purchaseOf('lifetime', { id: 'approved-later' }))
    await announced
    expect(finish).toHaveBeenCalledOnce()
  })

  test('a purchase that could not be finished still counts, and is tried again', async () => {
    store.owned = [purchaseOf('lifetime')]
    finish.mockRejectedValueOnce(new Error('service-error'))
    expect((await billing.getEntitlement()).status).toBe('lifetime')
    expect((await billing.restore()).status).toBe('lifetime')
    expect(finish).toHaveBeenCalledTimes(2)
  })

  test('a store that will not connect is not read as "no plan"', async () => {
    nativeModule.initConnection.mockResolvedValueOnce(false)
    await expect(billing.getEntitlement()).rejects.toThrow()
    expect((await billing.getEntitlement()).status).toBe('none')
  })
})

describe('the App Store', () => {
  beforeEach(() => void (platform.OS = 'ios'))
  const expirationDateIOS = NOW + 3 * DAY

  test.each([
    [{ renewalInfoIOS: { willAutoRenew: true } }, 'monthly', true],
    [{ renewalInfoIOS: { willAutoRenew: false } }, 'monthly', false],
    [{ renewalInfoIOS: null }, 'monthly', true],
    [{ offerIOS: { id: '', type: 'introductory', paymentMode: 'free-trial' } }, 'trial', true],
  ])('reads %j', async (details, status, willRenew) => {
    store.owned = [purchaseOf('monthly', { expirationDateIOS, ...details })]
    const expiresAt = expirationDateIOS
    expect(await billing.getEntitlement()).toEqual({ status, expiresAt, willRenew })
  })

  test('a grace period keeps the plan, with a warning', async () => {
    const gracePeriodExpirationDate = NOW + 5 * DAY
    store.subscriptions = [
      {
        ...purchaseOf('yearly'),
        isActive: false,
        expirationDateIOS: NOW - DAY,
        renewalInfoIOS: { willAutoRenew: true, isInBillingRetry: true, gracePeriodExpirationDate },
      },
    ]
    expect(await billing.getEntitlement()).toEqual({
      status: 'yearly',
      expiresAt: gracePeriodExpirationDate,
      willRenew: false,
    })
  })

  test('a restore that did not complete fails', async () => {
    nativeModule.syncIOS.mockResolvedValueOnce(false)
    await expect(billing.restore()).rejects.toMatchObject({ code: ErrorCode.SyncError })
  })
})

describe('Google Play', () => {
  beforeEach(() => void (platform.OS = 'android'))

  test.each([
    ['monthly', BOUGHT_AT, Date.UTC(2027, 3, 10)],
    ['monthly', Date.UTC(2026, 11, 31), Date.UTC(2027, 2, 28)],
    ['monthly', Date.UTC(2027, 1, 20), Date.UTC(2027, 3, 20)],
    ['yearly', Date.UTC(2024, 1, 29), Date.UTC(2028, 1, 28)],
  ])('a %s plan from %d is given the end of its period', async (status, bought, expiresAt) => {
    store.owned = [purchaseOf(status, { transactionDate: bought, autoRenewingAndroid: true })]
    const expected = { status, expiresAt, willRenew: true, estimated: true }
    expect(await billing.getEntitlement()).toEqual(expected)
  })

  test('an unpaid purchase is neither granted nor acknowledged', async () => {
    store.sheetEndsWith = purchaseOf('lifetime', { purchaseState: 'pending' })
    expect(await billing.purchase('lifetime')).toBe('pending')
    store.owned = [store.sheetEndsWith]
    expect((await billing.getEntitlement()).status).toBe('none')
    expect(nativeModule.acknowledgePurchaseAndroid).not.toHaveBeenCalled()
  })

  test('a change of subscription replaces the old one, at the price shown', async () => {
    Object.assign(store, { owned: [purchaseOf('monthly')], sheetEndsWith: purchaseOf('yearly') })
    expect(await billing.purchase('yearly')).toMatchObject({ status: 'yearly' })
    expect(nativeModule.requestPurchase.mock.calls[0][0]).toMatchObject({
      subscriptionOffers: [{ sku: 'yearly', offerToken: 'base-token' }],
      purchaseToken: 'monthly-receipt',
      subscriptionProductReplacementParams: { oldProductId: 'monthly' },
    })
  })

  test('lifetime beside a running subscription leads to where it is cancelled', async () => {
    store.owned = [purchaseOf('monthly', { autoRenewingAndroid: true })]
    store.sheetEndsWith = purchaseOf('lifetime')
    expect(await billing.purchase('lifetime')).toMatchObject({ expiresAt: null, willRenew: true })
    await billing.manage()
    expect(nativeModule.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
      skuAndroid: 'monthly',
      packageNameAndroid: 'app.id',
    })
  })

  test('a sheet that ends with no word at all does not hang', async () => {
    const failed = expect(billing.purchase('lifetime')).rejects.toThrow('no purchase')
    await vi.advanceTimersByTimeAsync(5000)
    await failed
  })
})
