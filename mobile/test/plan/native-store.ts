import { EventEmitter } from 'node:events'
import type {
  ActiveSubscription,
  ErrorCode,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
} from 'expo-iap'
import { vi } from 'vitest'

export const BOUGHT_AT = Date.UTC(2027, 0, 10)
export const platform = { OS: 'ios' as 'ios' | 'android' }

export const emptyStore = () => ({
  events: new EventEmitter(),
  owned: [] as Purchase[],
  subscriptions: [] as ActiveSubscription[],
  sheetEndsWith: undefined as Purchase | ErrorCode | undefined,
})
export const store = emptyStore()

const offer = (id: string) => ({ id, basePlanIdAndroid: 'base', offerTokenAndroid: `${id}-token` })

/** Stands in for expo-iap's native module only, so the library's own JavaScript runs. */
export const nativeModule = {
  addListener(name: string, listener: () => void) {
    store.events.on(name, listener)
    return { remove: () => store.events.off(name, listener) }
  },
  initConnection: vi.fn(async () => true),
  fetchProducts: vi.fn(async () =>
    Object.entries({ lifetime: '199,99 €', yearly: '69,99 €', monthly: '7,99 €' }).map(
      ([id, displayPrice]) => ({
        id,
        displayPrice,
        platform: platform.OS,
        subscriptionOffers: [offer('free-week'), offer('base')],
      })
    )
  ),
  getAvailableItems: vi.fn(async () => store.owned),
  getActiveSubscriptions: vi.fn(async () => store.subscriptions),
  requestPurchase: vi.fn(async (_request: unknown) => {
    const { events, sheetEndsWith: end } = store
    if (typeof end === 'object') {
      events.emit('purchase-updated', end)
      return platform.OS === 'ios' ? end : [end]
    }
    if (end) setImmediate(() => events.emit('purchase-error', { code: end, message: end }))
    if (platform.OS === 'android') return []
    throw Object.assign(new Error(end), { code: end })
  }),
  finishTransaction: vi.fn(async () => true),
  acknowledgePurchaseAndroid: vi.fn(async () => ({ responseCode: 0 })),
  deepLinkToSubscriptionsAndroid: vi.fn(async () => null),
  syncIOS: vi.fn(async () => true),
}

export function purchaseOf(productId: string, more: Partial<PurchaseIOS & PurchaseAndroid> = {}) {
  const apple = platform.OS === 'ios'
  return {
    id: `${productId}-1`,
    transactionId: `${productId}-1`,
    purchaseToken: `${productId}-receipt`,
    productId,
    purchaseState: 'purchased',
    isAutoRenewing: false,
    quantity: 1,
    store: apple ? 'apple' : 'google',
    transactionDate: BOUGHT_AT,
    ...more,
  } satisfies Purchase
}
