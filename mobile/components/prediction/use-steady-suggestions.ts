import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react'
import { ScanGroupContext } from '@/components/access/scan-group'
import { withNames } from '@/lib/prediction/names'
import type { Appeal } from '@/lib/prediction/suggestion'
import { accessStore } from '@/lib/stores/access'
import { predictionStore } from '@/lib/stores/prediction'
import { useApp } from '@/lib/use-app'

/**
 * Follows the text at once. Any other change, such as a message just learned, waits until the
 * finger, the pointer or the highlight has left the group.
 */
export function useSteadySuggestions(
  before: string,
  { appeal, names, slots }: { appeal?: Appeal; names?: string[]; slots?: number }
) {
  const app = useApp()
  const group = useContext(ScanGroupContext)
  const aimedAt = useRef(false)
  const [held, setHeld] = useState(false)

  function ask() {
    const { suggest } = predictionStore(app).getState()
    return {
      before,
      appeal,
      slots,
      suggest,
      suggestions: withNames(suggest(before, appeal, slots), before, names, slots),
    }
  }

  const [shown, setShown] = useState(ask)
  const isStale = shown.before !== before || shown.slots !== slots
  if (isStale || (shown.appeal !== appeal && !held)) setShown(ask())

  const catchUp = useEffectEvent(() => {
    const frozen = (held || aimedAt.current) && shown.suggestions.length > 0
    if (!frozen && shown.suggest !== predictionStore(app).getState().suggest) setShown(ask())
  })

  useEffect(() => {
    const stops = [
      predictionStore(app).subscribe(() => catchUp()),
      accessStore(app)
        .getState()
        .onFeedback(({ lit }) => {
          aimedAt.current = lit.some((target) => target.group.id === group.id)
          catchUp()
        }),
    ]
    // The model may have changed since the first render, or under a finger that has now lifted.
    queueMicrotask(() => catchUp())
    return () => stops.forEach((stop) => stop())
  }, [app, group.id, held])

  return { suggestions: shown.suggestions, onHold: setHeld }
}
