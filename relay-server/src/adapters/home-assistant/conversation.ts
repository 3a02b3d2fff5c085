import { BED_STEP_PERCENT } from '@glancewell/core/bed-rules'
import type { Device } from '@glancewell/core/contract/home'
import { mayOnlyAsk } from '../phrases'
import { REPLIES } from '../replies'
import { AssistantError, type BedWish, type RequestContext } from '../types'
import { answerSchema, BUILT_IN_AGENT } from './agent'
import { describeBed, endMovedBy, findBeds } from './beds'
import { deadlineOf } from './deadline'
import { findDevice, hasTakenEffect, isInAllowedGroup } from './devices'
import { domainOf } from './entity'
import type { Home } from './home'
import { changeMadeBy, COMMAND_DOMAINS, QUESTIONS, readIntent, type Intent } from './intents'
import { readAs } from './socket'
import { readWeather } from './weather'

/** Assist acts on "Don't raise the bed", so it hears only text that its own dry run has cleared. */
export async function converse(home: Home, text: string, context: RequestContext) {
  const replies = REPLIES[context.language]
  const intent = await readIntent(home, text, context)
  if (intent === 'unchecked') return replies.cannotCheck
  if (!intent) return undefined
  if (intent.name === 'HassGetWeather' && intent.targets.length === 0) {
    return (await readWeather(home, context)) ?? replies.noWeather
  }
  if (QUESTIONS.includes(intent.name)) return answerQuestion(home, text, intent, context)

  const wish = readBedWish(home, intent)
  if (wish) return wish === 'nearly there' ? replies.bedNearlyThere : wish

  const domain = COMMAND_DOMAINS.get(intent.name)
  if (!domain) return replies.notAllowed
  // The dry run lists a whole room, though such an intent acts on one domain only.
  const targets = intent.targets.filter((id) => domain === 'any' || domainOf(id) === domain)
  const devices = targets.flatMap((id) => findDevice(home, id) ?? [])
  const isAllowed = (id: string) => findDevice(home, id) ?? isInAllowedGroup(home, id)
  if (!targets.every(isAllowed)) return replies.notAllowed
  // Where the dry run finds no target, Assist may still pick one of two that share a name.
  if (devices.length === 0) {
    return namesBarredDevice(home, intent) ? replies.notAllowed : replies.whichDevice
  }
  // Assist drops punctuation.
  if (mayOnlyAsk(text)) return replies.onlyAsked
  return carryOut(home, text, intent, devices, context)
}

function namesBarredDevice(home: Home, { slots: { name } }: Intent) {
  return name && [...home.entities.keys()].every((id) => findDevice(home, id)?.name !== name.value)
}

/** With no lock exposed to it, Assist says "Yes" to "Are all doors locked?". */
async function answerQuestion(home: Home, text: string, intent: Intent, context: RequestContext) {
  const { speech, error } = await forward(home, text, context)
  const isBaseless = intent.name === 'HassGetState' && intent.targets.length === 0 && !error
  return isBaseless ? REPLIES[context.language].cannotSee : speech
}

async function carryOut(
  home: Home,
  text: string,
  intent: Intent,
  devices: Device[],
  context: RequestContext
) {
  const online = devices.filter((device) => device.state.available)
  if (devices.length > 0 && online.length === 0) throw new AssistantError('device_unavailable')
  const { speech, error, acted } = await forward(home, text, context)
  if (error === 'failed_to_handle') throw new AssistantError('device_refused')

  const change = changeMadeBy(intent)
  const isDone = (device: Device) => !change || hasTakenEffect(home, device, change)
  // Told to pause a player that is paused, Assist says that it did not understand.
  if (error && change && online.every(isDone)) return REPLIES[context.language].done
  const watched = online.filter((device) => acted.includes(device.endpointId))
  await home.until(() => watched.every(isDone), deadlineOf(context))
  return speech
}

async function forward(home: Home, text: string, context: RequestContext) {
  const { language } = context
  const message = { type: 'conversation/process', text, language, agent_id: BUILT_IN_AGENT }
  const answer = readAs(answerSchema, await home.socket.act(message, deadlineOf(context)))
  return { ...answer, speech: answer.speech || REPLIES[language].done }
}

function readBedWish(home: Home, intent: Intent): BedWish | 'nearly there' | undefined {
  const [target = '', ...others] = intent.targets
  const found = findBeds(home).find((each) => each.parts.has(target))
  if (!found || others.length > 0) return undefined
  const bed = describeBed(home, found)
  if (intent.name === 'HassStopMoving' || found.parts.get(target) === 'stop') {
    return { bed, action: 'stop' }
  }

  const end = endMovedBy(found, target)
  if (!end) return undefined
  if (intent.name === 'HassTurnOn') return { bed, action: `raise_${end}` }
  if (intent.name === 'HassTurnOff') return { bed, action: `lower_${end}` }
  const gap = Number(intent.slots.position?.value) - Number(bed.state[end])
  if (intent.name !== 'HassSetPosition' || Number.isNaN(gap)) return undefined
  if (Math.abs(gap) < BED_STEP_PERCENT) return 'nearly there'
  return { bed, action: gap > 0 ? `raise_${end}` : `lower_${end}` }
}
