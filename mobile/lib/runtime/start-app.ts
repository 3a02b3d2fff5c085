import pTimeout from 'p-timeout'
import { forgetSecrets } from '@/lib/recovery/erase-device'
import { accessStore } from '@/lib/stores/access'
import { accessTrialStore } from '@/lib/stores/access-trial'
import { assistantStore } from '@/lib/stores/assistant'
import { callStore } from '@/lib/stores/call'
import { entitlementStore } from '@/lib/stores/entitlement'
import { homeCommandStore } from '@/lib/stores/home-commands'
import { linkStore } from '@/lib/stores/link'
import { lockStore } from '@/lib/stores/lock'
import { messageStore } from '@/lib/stores/message'
import { phoneCallStore } from '@/lib/stores/phone-calls'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { reminderStore } from '@/lib/stores/reminders'
import { restStore, storedRest } from '@/lib/stores/rest'
import { screenLightStore } from '@/lib/stores/screen-light'
import { speechStore } from '@/lib/stores/speech'
import { supportStore } from '@/lib/stores/support'
import { symbolStore } from '@/lib/stores/symbols'
import type { App } from './app'
import { startBatteryWarnings } from './battery-warnings'
import { startCallLamp } from './call-lamp'
import { startIntercomNotices } from './intercom-notices'
import { startSpokenCues } from './spoken-cues'
import { startUpkeep } from './upkeep'

/** After this the app starts on the spare profile, and takes the real one if it ever comes. */
const LONGEST_STORAGE_WAIT_MS = 8000
const SETTLED_MS = 1000

/** The order in which the app starts. It resolves once the first screen can be drawn. */
export async function startApp(app: App) {
  // 1. What the first screen shows.
  const firstScreen = await pTimeout(loadFirstScreen(app), {
    milliseconds: LONGEST_STORAGE_WAIT_MS,
    signal: app.signal,
  }).catch(async (cause) => {
    app.log.record('start', cause)
    await profileStore(app).getState().loadSpare()
    return null
  })

  // 2. Selecting and speaking.
  accessStore(app)
  accessTrialStore(app)
  speechStore(app)
  phoneCallStore(app)
  callStore(app)
  screenLightStore(app)
  startSpokenCues(app)
  predictionStore(app)
  lockStore(app)
  if (firstScreen?.resting) restStore(app).getState().rest()

  // 3. What must run although its screen is never opened.
  entitlementStore(app)
  supportStore(app)
  reminderStore(app)
  startIntercomNotices(app)
  startBatteryWarnings(app)
  startCallLamp(app)
  void sendQueuedRequests(app)

  // 4. Years of tiles take several frames to read, which nobody then has to wait for.
  app.createTimer().start(() => symbolStore(app), SETTLED_MS)
  app.createTimer().start(() => startUpkeep(app), SETTLED_MS)
}

async function loadFirstScreen(app: App) {
  const { databaseFiles, secrets } = app.services
  // iOS keeps the keychain through an uninstall, and the device may since have changed hands.
  if (databaseFiles.isNewInstall())
    await forgetSecrets(secrets).catch(app.log.catching('forget secrets'))
  const loading = [messageStore(app).getState().load(), profileStore(app).getState().load()]
  const wasResting = storedRest.read(app.db).catch(app.log.catching('read rest'))
  await Promise.all(loading)
  return { resting: await wasResting }
}

async function sendQueuedRequests(app: App) {
  await linkStore(app).getState().loaded
  assistantStore(app)
  homeCommandStore(app)
}
