import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'
import type { Billing, Product, ProductId } from '@/lib/plan/billing'
import { type Entitlement, NO_ENTITLEMENT } from '@/lib/plan/entitlement'
import { isSubscription, periodEnd } from '@/lib/plan/store-purchases'

export const FAKE_STORE_KEY = 'fake-store'
export const STORE_BEHAVIOURS = ['normal', 'cancel', 'fail', 'pending', 'unreachable'] as const

const PRODUCTS: Product[] = [
  { id: 'monthly', price: '£7.99' },
  { id: 'yearly', price: '£69.99' },
  { id: 'lifetime', price: '£199.99' },
]

export type StoreAccount = {
  behaviour: (typeof STORE_BEHAVIOURS)[number]
  entitlement: Entitlement
  /** False after a reinstall: the account has paid, but the device is told only by a restore. */
  onDevice: boolean
  pending: ProductId | null
}

export type FakeBilling = ReturnType<typeof createFakeBilling>

/** `storage` stands for the buyer's store account, so it lies outside the app's own data. */
export function createFakeBilling(storage: StateStorage) {
  const account = createStore<StoreAccount>()(
    persist(
      (): StoreAccount => ({
        behaviour: 'normal',
        entitlement: NO_ENTITLEMENT,
        onDevice: true,
        pending: null,
      }),
      { name: FAKE_STORE_KEY, storage: createJSONStorage(() => storage) }
    )
  )

  function reach() {
    if (account.getState().behaviour === 'unreachable') throw new Error('The store is unreachable')
    return account.getState()
  }

  function setEntitlement(entitlement: Entitlement) {
    account.setState({ entitlement, onDevice: true, pending: null })
    return entitlement
  }

  function charge(id: ProductId) {
    const now = Date.now()
    return setEntitlement(
      id === 'lifetime'
        ? { status: id, expiresAt: null, willRenew: account.getState().entitlement.willRenew }
        : { status: id, expiresAt: periodEnd(id, now, now), willRenew: true }
    )
  }

  const billing: Billing = {
    async getProducts() {
      reach()
      return PRODUCTS
    },
    async purchase(id) {
      const { behaviour } = reach()
      if (behaviour === 'fail') throw new Error('The payment was declined')
      if (behaviour === 'cancel') return 'cancelled'
      if (behaviour === 'normal') return charge(id)
      account.setState({ pending: id })
      return 'pending'
    },
    async restore() {
      return setEntitlement(renewed(reach().entitlement))
    },
    async getEntitlement() {
      const { entitlement, onDevice } = reach()
      return onDevice ? renewed(entitlement) : NO_ENTITLEMENT
    },
    /** As if the buyer had cancelled or resumed on the store's page. */
    async manage() {
      const entitlement = renewed(reach().entitlement)
      setEntitlement({ ...entitlement, willRenew: !entitlement.willRenew })
    },
    onChange: (listener) => account.subscribe(() => listener()),
  }

  return {
    ...billing,
    account,
    setEntitlement,
    setBehaviour: (behaviour: StoreAccount['behaviour']) => void account.setState({ behaviour }),
    approvePending() {
      const { pending } = account.getState()
      if (pending) charge(pending)
    },
    forgetDevice: () => void account.setState({ onDevice: false }),
  }
}

function renewed(entitlement: Entitlement): Entitlement {
  const { status, expiresAt, willRenew } = entitlement
  const due = willRenew && isSubscription(status) && expiresAt !== null && expiresAt <= Date.now()
  return due ? { ...entitlement, expiresAt: periodEnd(status, expiresAt, Date.now()) } : entitlement
}
