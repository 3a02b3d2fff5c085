import { startTransition, useContext, useEffect, useEffectEvent, useRef, useState } from 'react'
import { ScanGroupContext } from '@/components/access/scan-group'
import { withNames } from '@/lib/prediction/names'
import type { Appeal } from '@/lib/prediction/suggestion'
import { accessStore } from '@/lib/stores/access'
import { predictionStore } from '@/lib/stores/prediction'
import { useApp } from '@/lib/use-app'

/**
 * Follows the text, the language and any erasing at once. Any other change, such as a message just
 * learned, waits until the finger, the pointer or the highlight has left the group.
 */
export function useSteadySuggestions(
  before: string,
  { appeal, names, slots }: { appeal?: Appeal; names?: string[]; slots?: number }
) {
  const app = useApp()
  const group = useContext(ScanGroupContext)
  const aimedAt = useRef(false)
  const [held, setHeld] = useState(false)
  const [news, setNews] = useState<unknown>()

  function ask() {
    const { suggest, edition } = predictionStore(app).getState()
    return {
      before,
      appeal,
      slots,
      suggest,
      edition,
      news,
      suggestions: withNames(suggest(before, appeal, slots), before, names, slots),
    }
  }

  const [shown, setShown] = useState(ask)
  const isStale = shown.before !== before || shown.slots !== slots
  if (isStale || ((shown.appeal !== appeal || shown.news !== news) && !held)) setShown(ask())

  const catchUp = useEffectEvent(() => {
    const now = predictionStore(app).getState()
    const mayStay = shown.suggestions.length > 0 && shown.edition === now.edition
    const frozen = mayStay && (held || aimedAt.current)
    // Not urgent, so that the selection which was learned from is answered first.
    if (!frozen && shown.suggest !== now.suggest) startTransition(() => setNews(now))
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
