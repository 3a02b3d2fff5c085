/**
 * Gives the milliseconds since `since`, erring long. The wall clock can be set back and the steady
 * one halts while the device sleeps, so the larger reading counts. A start in the future means
 * that the clock was moved, and the true age is unknown.
 */
export function startStopwatch(since = Date.now()) {
  const already = Date.now() - since
  const steadyStart = performance.now()
  return () =>
    already < 0 ? Infinity : Math.max(Date.now() - since, already + performance.now() - steadyStart)
}
