import { BED_START_LIMIT_MS } from '@glancewell/core/bed-rules'
import { onTestFinished } from 'vitest'
import { createAssistant } from '../../../src/adapters'
import { createHeadlines } from '../../../src/adapters/headlines'
import { createHomeAssistant } from '../../../src/adapters/home-assistant'
import { createOpenMeteo } from '../../../src/adapters/open-meteo'
import { createGuardedAgents } from '../../../src/address-guard'
import { recorded } from './exchanges'
import { done, startRecordedHome } from './recorded-home'

export const SIGN_IN = { redirectUri: 'http://127.0.0.1:8181/link/callback', state: 'a b&c' }
export const DRY_RUN = 'conversation/agent/homeassistant/debug'

export function contextOf({ age = 0, ...rest } = {}) {
  const { signal } = new AbortController()
  const receivedAt = performance.now() - age
  const permit = { startBy: receivedAt + BED_START_LIMIT_MS, stands: async () => true }
  return { language: 'en', queued: false, receivedAt, signal, permit, ...rest }
}

export function createTestAssistant({ feeds = {}, weatherUrl = '', allowed = ['127.0.0.1'] } = {}) {
  const agents = createGuardedAgents(allowed)
  const turns = {}
  const assistant = createAssistant({
    hub: createHomeAssistant(agents),
    headlines: createHeadlines(feeds, agents),
    forecasts: weatherUrl ? createOpenMeteo(weatherUrl, agents) : undefined,
    nextTurn: async (...key) => (turns[key] = (turns[key] ?? -1) + 1),
  })
  onTestFinished(() => assistant.close())
  return assistant
}

/** The whole provider, signed in to a recorded home. */
export async function linkHome(assistant?) {
  const home = await startRecordedHome()
  assistant ??= createTestAssistant()
  const { pending } = await assistant.beginSignIn({ ...SIGN_IN, address: home.origin })
  const credentials = await assistant.finishSignIn(pending, '<CODE_1>')
  const household = { id: home.origin, credentials }
  const list = () => assistant.listDevices(household)
  return {
    home,
    assistant,
    household,
    list,
    named: async (name) => (await list()).find((device) => device.name === name),
    ask: (text, context?) => assistant.ask(household, text, contextOf(context)),
    command: (endpointId, action, value = null, context?) =>
      assistant.command(household, { endpointId, action, value }, contextOf(context)),
    /** Makes the dry run give a recorded match, with another intent and other targets. */
    understand(intent, targets, rest = {}) {
      const [match] = recorded('dry run: Raise the bed head').response.result.results
      match.intent.name = intent
      match.targets = Object.fromEntries(targets.map((id) => [id, { matched: true }]))
      home.answers[DRY_RUN] = () => done({ results: [{ ...match, ...rest }] })
    },
  }
}
