import { BED_STEPS } from '@glancewell/core/bed-rules'
import type { Language, QuickTopic } from '@glancewell/core/contract/assistant'
import { isBedStep, type Command, type Device } from '@glancewell/core/contract/home'
import { recite } from './collection'
import type { Headlines } from './headlines'
import { refuseLateStep } from './late-step'
import { mayOnlyAsk, readBedAction, readTopic } from './phrases'
import { REPLIES } from './replies'
import {
  AssistantError,
  type Answer,
  type BedWish,
  type HomeProvider,
  type Household,
  type Hub,
  type NextTurn,
  type RequestContext,
} from './types'

interface AssistantParts {
  hub: Hub
  headlines: Headlines
  nextTurn: NextTurn
}

/** Serves every household, with a home or without one. */
export function createAssistant({ hub, headlines, nextTurn }: AssistantParts): HomeProvider {
  async function ask(household: Household, text: string, context: RequestContext): Promise<Answer> {
    const replies = REPLIES[context.language]
    const topic = readTopic(text)
    if (topic) return { replyText: await tell(household, topic, context) }
    if (!household.credentials) return { replyText: replies.noHome }

    const action = readBedAction(text)
    const beds = (await hub.listDevices(household)).filter(({ kind }) => kind === 'bed')
    const [bed] = beds
    if (action === 'stop' && bed) return stopBeds(household, beds, context)

    const heard =
      action && bed && beds.length === 1
        ? { bed, action }
        : await hub.converse(household, text, context)
    if (typeof heard === 'object') {
      if (heard.action !== 'stop' && mayOnlyAsk(text)) return { replyText: replies.onlyAsked }
      return moveBed(household, heard, context)
    }
    if (heard) return { replyText: heard }
    if (action) return { replyText: bed ? replies.whichBed : replies.noBed }
    return { replyText: replies.notUnderstood }
  }

  async function tell(household: Household, topic: QuickTopic, context: RequestContext) {
    const replies = REPLIES[context.language]
    if (topic === 'weather') {
      if (!household.credentials) return replies.noHomeForWeather
      return (await hub.tell(household, topic, context)) ?? replies.noWeather
    }
    // These topics need no hub, so a home that is down must not silence them.
    const fromHome = household.credentials
      ? await hub.tell(household, topic, context).catch(ignoreHomeTrouble)
      : undefined
    if (fromHome) return fromHome
    if (topic === 'news') return readNews(context.language)
    return recite(topic, context.language, await nextTurn(household.id, topic))
  }

  async function readNews(language: Language) {
    const replies = REPLIES[language]
    const titles = await headlines(language)
    if (!titles) return replies.noNewsFeed
    return titles.length > 0 ? [replies.headlines, ...titles].join(' ') : replies.newsUnavailable
  }

  async function moveBed(household: Household, wish: BedWish, context: RequestContext) {
    const { bed, action } = wish
    if (action === 'stop') return stopBeds(household, [bed], context)
    const replies = REPLIES[context.language]
    const { end, up } = BED_STEPS[action]
    await command(household, { endpointId: bed.endpointId, action, value: null }, context)
    return bed.state[end] === (up ? 100 : 0)
      ? { replyText: replies.bedAtLimit }
      : { replyText: replies[action], movedBed: bed.endpointId }
  }

  async function stopBeds(household: Household, beds: Device[], context: RequestContext) {
    const online = beds.filter((bed) => bed.state.available)
    await Promise.all(
      (online.length > 0 ? online : beds).map(({ endpointId }) =>
        command(household, { endpointId, action: 'stop', value: null }, context)
      )
    )
    return { replyText: REPLIES[context.language].stop }
  }

  async function command(household: Household, request: Command, context: RequestContext) {
    if (!household.credentials) throw new AssistantError('device_not_found')
    if (isBedStep(request.action)) refuseLateStep(context)
    return hub.command(household, request, context)
  }

  return {
    ask,
    command,
    listDevices: async (household) => (household.credentials ? hub.listDevices(household) : []),
    revoke: async (household) => (household.credentials ? hub.revoke(household) : undefined),
    beginSignIn: (request) => hub.beginSignIn(request),
    finishSignIn: (pending, code) => hub.finishSignIn(pending, code),
    close: () => hub.close(),
  }
}

function ignoreHomeTrouble(error: unknown): undefined {
  if (!(error instanceof AssistantError)) throw error
}
