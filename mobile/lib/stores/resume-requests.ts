import type { App } from './app'
import { assistantStore } from './assistant'
import { homeCommandStore } from './home-commands'
import { linkStore } from './link'
import type { RelayNeeds } from './relay'

/** What was queued before a restart goes out even if Assistant and Home are never opened. */
export async function resumeRequests(app: App<RelayNeeds>) {
  await linkStore(app).getState().loaded
  if (linkStore(app).getState().status !== 'linked') return
  assistantStore(app)
  homeCommandStore(app)
}
