import type { Services } from '@/lib/app-services'
import { accessTrialStore } from './access-trial'
import type { App } from './app'
import { entitlementStore } from './entitlement'
import { lockStore } from './lock'
import { messageStore } from './message'
import { predictionStore } from './prediction'
import { profileStore } from './profile'
import { resumeRequests } from './resume-requests'
import { speechStore } from './speech'
import { supportStore } from './support'
import { symbolStore } from './symbols'

/** Stores that must hear events before their own screen has been opened. */
const ALWAYS_RUNNING: ((app: App<Services>) => unknown)[] = [
  speechStore,
  accessTrialStore,
  lockStore,
  predictionStore,
  entitlementStore,
  supportStore,
  resumeRequests,
]

const SETTLED_MS = 1000

export async function startUp(app: App<Services>) {
  // The database answers in turn, so the draft is there by the time that the profile is.
  void messageStore(app).getState().load()
  await profileStore(app).getState().load()
  ALWAYS_RUNNING.forEach((store) => store(app))
  // Years of tiles take several frames to read, which nobody then has to wait for.
  setTimeout(() => symbolStore(app), SETTLED_MS)
}
