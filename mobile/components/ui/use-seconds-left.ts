import { useSyncExternalStore } from 'react'

/** Whole seconds until a `performance.now()`. */
export function useSecondsLeft(endsAt: number) {
  return useSyncExternalStore(everyQuarterSecond, () =>
    Math.max(0, Math.ceil((endsAt - performance.now()) / 1000))
  )
}

function everyQuarterSecond(check: () => void) {
  const timer = setInterval(check, 250)
  return () => clearInterval(timer)
}
