import BadgeCheck from 'lucide-react-native/icons/badge-check'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { StatusStrip } from '@/components/ui/status-strip'
import { type Entitlement, isEntitled } from '@/lib/plan/entitlement'
import { planDate } from './plan-date'

const ICONS = { good: BadgeCheck, plain: LockKeyhole, warning: TriangleAlert }

type PlanStatusProps = { entitlement: Entitlement; endingSoon: boolean }

export function PlanStatus({ entitlement, endingSoon }: PlanStatusProps) {
  const { t } = useTranslation('plan')
  const date = planDate(entitlement)
  const detail = detailOf(entitlement)
  const calmMood = isEntitled(entitlement) ? 'good' : 'plain'
  const mood = endingSoon || detail === 'stillPaying' ? 'warning' : calmMood
  return (
    <StatusStrip
      icon={ICONS[mood]}
      mood={mood}
      label={t(`status.${entitlement.status}`)}
      description={t(`detail.${detail}`, date)}
    />
  )
}

function detailOf(entitlement: Entitlement) {
  if (!isEntitled(entitlement)) return 'needed'
  if (entitlement.expiresAt === null) return entitlement.willRenew ? 'stillPaying' : 'forever'
  return entitlement.willRenew ? 'renews' : 'ends'
}
