import { HomeScreen } from '@/components/home/home-screen'
import { PlanGate } from '@/components/plan/plan-gate'

export default function HomeRoute() {
  return (
    <PlanGate>
      <HomeScreen />
    </PlanGate>
  )
}
