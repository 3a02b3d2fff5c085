import type { Unsubscribe } from '@/lib/utils/emitter'
import type { Entitlement } from './entitlement'

/** Also the product ids in the App Store and Google Play. */
export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

/** `price` is the store's own wording, in the buyer's currency. */
export type Product = { id: ProductId; price: string }

/** A pending purchase waits for approval or a slow payment, and ends through `onChange`. */
export type PurchaseResult = Entitlement | 'pending' | 'cancelled'

/** For questions that show no sheet. A store that takes longer counts as unreachable. */
export const STORE_WAIT_MS = 20_000

/** Every call rejects when it fails or the store cannot be reached. */
export type Billing = {
  getProducts(): Promise<Product[]>
  purchase(id: ProductId): Promise<PurchaseResult>
  restore(): Promise<Entitlement>
  getEntitlement(): Promise<Entitlement>
  /** Opens the store's page where a subscription is cancelled or resumed. */
  manage(): Promise<void>
  /** Hears that the store has news, such as a renewal. */
  onChange(listener: () => void): Unsubscribe
}
