import type { ActiveSubscription, Purchase, PurchaseIOS } from 'expo-iap'
import { type Entitlement, NO_ENTITLEMENT } from './entitlement'

/** What a purchase and an App Store subscription in its grace period have in common. */
type Holding = Pick<Purchase, 'productId' | 'transactionDate'> &
  Pick<ActiveSubscription, 'expirationDateIOS' | 'renewalInfoIOS' | 'autoRenewingAndroid'> &
  Pick<PurchaseIOS, 'offerIOS'>

const MONTHS = { monthly: 1, yearly: 12 }

export function isSubscription(productId: string): productId is keyof typeof MONTHS {
  return productId === 'monthly' || productId === 'yearly'
}

/** The best of what has been paid for: lifetime, or else the subscription that runs longest. */
export function entitlementFrom(holdings: Holding[], now: number): Entitlement {
  const subscriptions = holdings
    .flatMap((holding) => readSubscription(holding, now) ?? [])
    .sort((a, b) => b.expiresAt - a.expiresAt)
  if (holdings.some(({ productId }) => productId === 'lifetime')) {
    const willRenew = subscriptions.some((subscription) => subscription.willRenew)
    return { status: 'lifetime', expiresAt: null, willRenew }
  }
  return subscriptions[0] ?? NO_ENTITLEMENT
}

/** The first renewal after `now`. A day that a month lacks moves back, and stays there. */
export function periodEnd(productId: keyof typeof MONTHS, boughtAt: number, now: number) {
  const end = new Date(boughtAt)
  do {
    const day = end.getUTCDate()
    end.setUTCMonth(end.getUTCMonth() + MONTHS[productId])
    if (end.getUTCDate() !== day) end.setUTCDate(0)
  } while (end.getTime() <= now)
  return end.getTime()
}

function readSubscription(holding: Holding, now: number) {
  const { productId, expirationDateIOS, renewalInfoIOS: renewal } = holding
  if (!isSubscription(productId)) return null
  if (!expirationDateIOS) {
    return {
      status: productId,
      expiresAt: periodEnd(productId, holding.transactionDate, now),
      willRenew: holding.autoRenewingAndroid === true,
      estimated: true,
    }
  }
  return {
    status: holding.offerIOS?.paymentMode === 'free-trial' ? ('trial' as const) : productId,
    expiresAt: Math.max(expirationDateIOS, renewal?.gracePeriodExpirationDate ?? 0),
    // The library reports "not renewing" when it merely could not fetch the renewal details.
    willRenew: !renewal || (renewal.willAutoRenew && !renewal.isInBillingRetry),
  }
}
