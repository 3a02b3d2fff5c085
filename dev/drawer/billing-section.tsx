import { useStore } from 'zustand'
import { type Entitlement, NO_ENTITLEMENT } from '@/lib/plan/entitlement'
import { type FakeBilling, STORE_BEHAVIOURS } from '../stand-ins/billing'
import { DrawerButton, DrawerSection } from './drawer'

const DAY_MS = 24 * 60 * 60 * 1000

const ENTITLEMENTS: Record<string, (now: number) => Entitlement> = {
  none: () => NO_ENTITLEMENT,
  trial: (now) => ({ status: 'trial', expiresAt: now + 14 * DAY_MS }),
  monthly: (now) => ({ status: 'monthly', expiresAt: now + 30 * DAY_MS, willRenew: true }),
  yearly: (now) => ({ status: 'yearly', expiresAt: now + 365 * DAY_MS, willRenew: true }),
  lifetime: () => ({ status: 'lifetime', expiresAt: null }),
  expired: (now) => ({ status: 'expired', expiresAt: now }),
  'ends in 3 days': (now) => ({ status: 'monthly', expiresAt: now + 3 * DAY_MS }),
  'ends in 30 s': (now) => ({ status: 'monthly', expiresAt: now + 30_000 }),
}

export function BillingSection({ billing }: { billing: FakeBilling }) {
  const account = useStore(billing.account)
  return (
    <>
      <DrawerSection title={`Entitlement: ${account.entitlement.status}`}>
        {Object.entries(ENTITLEMENTS).map(([label, at]) => (
          <DrawerButton
            key={label}
            label={label}
            onPress={() => billing.setEntitlement(at(Date.now()))}
          />
        ))}
      </DrawerSection>
      <DrawerSection title="Store">
        {STORE_BEHAVIOURS.map((behaviour) => (
          <DrawerButton
            key={behaviour}
            label={behaviour}
            on={behaviour === account.behaviour}
            onPress={() => billing.setBehaviour(behaviour)}
          />
        ))}
        {account.pending && (
          <DrawerButton label={`Approve ${account.pending}`} onPress={billing.approvePending} />
        )}
      </DrawerSection>
    </>
  )
}
