import type { ReactNode } from 'react'
import { View } from 'react-native'
import { isEntitled } from '@/lib/plan/entitlement'
import { entitlementStore } from '@/lib/stores/entitlement'
import { useAppStore } from '@/lib/use-app'
import { EndingWarning } from './ending-warning'
import { PlanScreen } from './plan-screen'

/** Goes around a whole screen, and shows the Plan screen in its place while there is no plan. */
export function PlanGate({ children }: { children: ReactNode }) {
  const { entitlement, endingSoon } = useAppStore(entitlementStore, (plan) => plan)
  if (!entitlement) return null
  if (!isEntitled(entitlement)) return <PlanScreen />
  return (
    <View className="flex-1">
      {children}
      {endingSoon && <EndingWarning entitlement={entitlement} />}
    </View>
  )
}
