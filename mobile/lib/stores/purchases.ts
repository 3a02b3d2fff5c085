import pTimeout from 'p-timeout'
import { type Product, type ProductId, STORE_WAIT_MS } from '@/lib/plan/billing'
import { isEntitled } from '@/lib/plan/entitlement'
import { defineStore } from '@/lib/runtime/app'
import type { en } from '@/locales/en'
import { entitlementStore } from './entitlement'
import { noticeStore } from './notices'

type StoreAction = ProductId | 'restore' | 'manage'
type Outcome = keyof typeof en.plan.notice

type PurchaseState = {
  products: Product[]
  prices: 'loading' | 'ready' | 'unreachable'
  /** What the store's own sheet is open for. */
  busyWith: StoreAction | null
  loadPrices(): Promise<void>
  purchase(id: ProductId): Promise<void>
  restore(): Promise<void>
  manage(): Promise<void>
}

export const purchaseStore = defineStore<PurchaseState>((app) => (set, get) => {
  const { billing } = app.services
  const { accept } = entitlementStore(app).getState()
  const { show } = noticeStore(app).getState()

  async function run(action: StoreAction, failure: Outcome, work: () => Promise<Outcome | void>) {
    if (get().busyWith) return
    set({ busyWith: action })
    try {
      const outcome = await work()
      if (outcome) show({ text: app.i18n.t(`plan:notice.${outcome}`) })
    } catch (cause) {
      app.log.record(`purchase ${action}`, cause)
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
      const wait = { milliseconds: STORE_WAIT_MS, signal: app.signal }
      const asking = pTimeout(billing.getProducts(), wait)
      const products = (await asking.catch(app.log.catching('load prices'))) ?? get().products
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
