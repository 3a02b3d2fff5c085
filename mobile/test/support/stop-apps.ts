import { afterEach } from 'vitest'
import { runningApps } from './running-apps'

// It does not wait, since a test may have left the database hanging on purpose.
afterEach(() => runningApps.forEach((app) => void app.stop()))
