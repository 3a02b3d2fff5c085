export const MINUTE = 60
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR
export const DAY_MS = DAY * 1000

export function secondsFromNow(seconds: number): Date {
  return new Date(Date.now() + seconds * 1000)
}
