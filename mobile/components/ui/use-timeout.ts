import { useEffect, useEffectEvent } from 'react'

/** Runs after `ms`, unless that becomes null. A new `restartOn` begins the wait again. */
export function useTimeout(onEnd: () => void, ms: number | null, restartOn?: unknown) {
  const end = useEffectEvent(onEnd)
  useEffect(() => {
    if (ms === null) return
    const timer = setTimeout(() => end(), ms)
    return () => clearTimeout(timer)
  }, [ms, restartOn])
}
