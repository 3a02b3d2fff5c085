import type { Product, ProductId } from '@/lib/plan/billing'
import { isEntitled } from '@/lib/plan/entitlement'
import { withinStoreWait } from '@/lib/plan/store-wait'
import type { en } from '@/locales/en'
import { defineStore } from './app'
import { type BillingNeeds, entitlementStore } from './entitlement'
import { noticeStore } from './notices'

type Errand = ProductId | 'restore' | 'manage'
type Outcome = keyof typeof en.plan.notice

type ShopState = {
  products: Product[]
  prices: 'loading' | 'ready' | 'unreachable'
  /** What the store's own sheet is open for. */
  busyWith: Errand | null
  loadPrices(): Promise<void>
  purchase(id: ProductId): Promise<void>
  restore(): Promise<void>
  manage(): Promise<void>
}

export const shopStore = defineStore<ShopState, BillingNeeds>((app) => (set, get) => {
  const { billing } = app.services
  const { accept } = entitlementStore(app).getState()
  const { show } = noticeStore(app).getState()

  async function run(errand: Errand, failure: Outcome, work: () => Promise<Outcome | void>) {
    if (get().busyWith) return
    set({ busyWith: errand })
    try {
      const outcome = await work()
      if (outcome) show({ text: app.i18n.t(`plan:notice.${outcome}`) })
    } catch {
      show({ text: app.i18n.t(`plan:notice.${failure}`), tone: 'error' })
    }
    set({ busyWith: null })
  }

  return {
    products: [],
    prices: 'loading',
    busyWith: null,
    async loadPrices() {
      if (get().prices === 'unreachable') set({ prices: 'loading' })
      const products = await withinStoreWait(billing.getProducts()).catch(() => get().products)
      set({ products, prices: products.length > 0 ? 'ready' : 'unreachable' })
    },
    purchase: (id) =>
      run(id, 'purchaseFailed', async () => {
        const result = await billing.purchase(id)
        if (typeof result === 'string') return result
        return isEntitled(result) && isEntitled(accept(result)) ? 'purchased' : 'purchaseFailed'
      }),
    restore: () =>
      run('restore', 'unreachable', async () =>
        isEntitled(accept(await billing.restore())) ? 'restored' : 'nothingToRestore'
      ),
    manage: () => run('manage', 'unreachable', billing.manage),
  }
})
