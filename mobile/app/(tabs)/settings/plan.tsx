import { PlanScreen } from '@/components/plan/plan-screen'
import { BackButton } from '@/components/ui/back-button'

export default function PlanSettings() {
  return <PlanScreen footer={<BackButton />} />
}
