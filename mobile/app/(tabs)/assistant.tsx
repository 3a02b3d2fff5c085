import { AssistantScreen } from '@/components/assistant/assistant-screen'
import { PlanGate } from '@/components/plan/plan-gate'

export default function AssistantRoute() {
  return (
    <PlanGate>
      <AssistantScreen />
    </PlanGate>
  )
}
