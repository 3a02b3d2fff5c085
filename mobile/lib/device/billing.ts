import Constants from 'expo-constants'
import {
  deepLinkToSubscriptions,
  ErrorCode,
  type ExpoPurchaseError,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  type MutationRequestPurchaseArgs,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap'
import { Platform } from 'react-native'
import { type Billing, PRODUCT_IDS, type ProductId } from '@/lib/plan/billing'
import { entitlementFrom, isSubscription } from '@/lib/plan/store-purchases'
import { createEmitter } from '@/lib/utils/emitter'

const ERROR_EVENT_WAIT_MS = 2000

/** The App Store or Google Play, with no server between. */
export function createStoreBilling(): Billing {
  const changes = createEmitter()
  let updates: { remove(): void } | undefined

  /** Google Play drops its connection at will, and connecting again is free while it is up. */
  async function connect() {
    updates ??= purchaseUpdatedListener((purchase) => void finish(purchase).then(changes.emit))
    if (!(await initConnection())) throw new Error('Purchases are turned off on this device')
  }

  return {
    async getProducts() {
      await connect()
      const listed = (await fetchProducts({ skus: [...PRODUCT_IDS], type: 'all' })) ?? []
      return PRODUCT_IDS.flatMap((id) => {
        // Google Play lists a product that it does not sell with an empty price.
        const price = listed.find((product) => product.id === id)?.displayPrice
        return price ? { id, price } : []
      })
    },
    async purchase(id) {
      await connect()
      const owned = await listPaid()
      try {
        const bought = (await openPurchaseSheet(await purchaseRequest(id, owned))).filter(isPaid)
        if (bought.length === 0) return 'pending'
        await Promise.all(bought.map(finish))
        const kept = owned.filter(({ productId }) => id === 'lifetime' || productId === 'lifetime')
        return entitlementFrom([...bought, ...kept], Date.now())
      } catch (cause) {
        const { code } = cause as ExpoPurchaseError
        if (code === ErrorCode.UserCancelled) return 'cancelled'
        if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending'
        if (code === ErrorCode.AlreadyOwned) return readEntitlement()
        throw cause
      }
    },
    restore: () => connect().then(restorePurchases).then(readEntitlement),
    getEntitlement: () => connect().then(readEntitlement),
    async manage() {
      await connect()
      await deepLinkToSubscriptions({
        skuAndroid: subscriptionAmong(await listPaid())?.productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      })
    },
    onChange: changes.on,
  }
}

async function readEntitlement() {
  const paid = await listPaid()
  paid.forEach((purchase) => void finish(purchase))
  return entitlementFrom([...paid, ...(await listInGrace())], Date.now())
}

async function listPaid() {
  return (await getAvailablePurchases()).filter(isPaid)
}

/** On iOS the list of purchases leaves out a subscription whose payment Apple is still trying. */
async function listInGrace() {
  if (Platform.OS !== 'ios') return []
  const subscriptions = await getActiveSubscriptions()
  return subscriptions.filter(({ renewalInfoIOS }) => renewalInfoIOS?.gracePeriodExpirationDate)
}

/** Google refunds what is not finished in three days, so each read tries a failed one again. */
async function finish(purchase: Purchase) {
  const finished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid
  if (!isPaid(purchase) || finished) return
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined)
}

async function purchaseRequest(
  sku: ProductId,
  owned: Purchase[]
): Promise<MutationRequestPurchaseArgs> {
  const request = { apple: { sku }, google: { skus: [sku] } }
  if (sku === 'lifetime') return { type: 'in-app', request }
  const [product] = (await fetchProducts({ skus: [sku], type: 'subs' })) ?? []
  if (product?.platform !== 'android') return { type: 'subs', request }

  // With no offer named the library takes the first, which may not be the price that was shown.
  const subscriptionOffers = product.subscriptionOffers?.flatMap(
    ({ id, basePlanIdAndroid, offerTokenAndroid: offerToken }) =>
      id === basePlanIdAndroid && offerToken ? { sku, offerToken } : []
  )
  // Unless it is told which subscription this replaces, Google Play charges for both.
  const old = subscriptionAmong(owned.filter(({ productId }) => productId !== sku))
  const replacement = old && {
    purchaseToken: old.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: old.productId,
      replacementMode: 'charge-full-price' as const,
    },
  }
  return { type: 'subs', request: { google: { skus: [sku], subscriptionOffers, ...replacement } } }
}

/** iOS rejects when a purchase fails. Android resolves with nothing and sends the error apart. */
async function openPurchaseSheet(request: MutationRequestPurchaseArgs) {
  let errors: { remove(): void } | undefined
  return new Promise<Purchase[]>((resolve, reject) => {
    if (Platform.OS === 'android') errors = purchaseErrorListener(reject)
    requestPurchase(request).then((result) => {
      const purchases = [result ?? []].flat()
      if (purchases.length > 0) resolve(purchases)
      else setTimeout(reject, ERROR_EVENT_WAIT_MS, new Error('The store gave no purchase'))
    }, reject)
  }).finally(() => errors?.remove())
}

function isPaid({ purchaseState }: Purchase) {
  return purchaseState === 'purchased'
}

function subscriptionAmong(purchases: Purchase[]) {
  return purchases.find(({ productId }) => isSubscription(productId))
}
