import { afterEach, vi } from 'vitest'
import { runningApps } from './running-apps'

afterEach(() => {
  // It does not wait, since a test may have left the database hanging on purpose.
  runningApps.forEach((app) => void app.stop())
  vi.useRealTimers()
})
