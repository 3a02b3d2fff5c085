import { tryOutStore } from '@/lib/stores/try-out'
import { useAppStore } from '@/lib/use-app'
import { FindingsDialog } from './findings-dialog'
import { StarDialog } from './star-dialog'

export function TryOutDialog() {
  const [course, findings] = useAppStore(
    tryOutStore,
    (tryOut) => [tryOut.course, tryOut.findings] as const
  )
  if (!course) return null
  return findings ? <FindingsDialog {...findings} /> : <StarDialog course={course} />
}
