import { recite } from '@glancewell/core/collection'
import {
  type Bulletin,
  type Language,
  QUICK_PROMPTS,
  QUICK_TOPICS,
  type QuickTopic,
  type WeatherRequest,
} from '@glancewell/core/contract/assistant'
import { type Command, isBedStep } from '@glancewell/core/contract/home'
import type { Headlines } from './headlines'
import { refuseLateStep } from './late-step'
import type { Forecasts } from './open-meteo'
import { REPLIES } from './replies'
import {
  type Answer,
  AssistantError,
  type HomeProvider,
  type Household,
  type Hub,
  type NextTurn,
  type RequestContext,
} from './types'
import { describeForecast } from './weather-wording'

interface AssistantParts {
  hub: Hub
  headlines: Headlines
  /** Absent when the operator has set no weather server. */
  forecasts?: Forecasts
  nextTurn: NextTurn
}

/** Serves every household, with a home or without one. */
export function createAssistant({
  hub,
  headlines,
  forecasts,
  nextTurn,
}: AssistantParts): HomeProvider {
  async function ask(household: Household, text: string, context: RequestContext): Promise<Answer> {
    const replies = REPLIES[context.language]
    const topic = topicOf(text)
    if (topic) return { replyText: await tell(household, topic, context) }
    if (!household.credentials) return { replyText: replies.noHome }
    return { replyText: (await hub.converse(household, text, context)) ?? replies.notUnderstood }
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
    if (topic === 'news') return (await readNews(context.language)).replyText
    return recite(topic, context.language, await nextTurn(household.id, topic))
  }

  async function readNews(language: Language): Promise<Bulletin> {
    const replies = REPLIES[language]
    const titles = await headlines(language)
    if (!titles) return { found: false, replyText: replies.noNewsFeed }
    if (titles.length === 0) return { found: false, replyText: replies.newsUnavailable }
    return { found: true, replyText: [replies.headlines, ...titles].join(' ') }
  }

  async function readWeather(request: WeatherRequest, language: Language): Promise<Bulletin> {
    const replies = REPLIES[language]
    if (!forecasts) return { found: false, replyText: replies.noWeatherServer }
    const text = describeForecast((await forecasts(request)) ?? {}, language)
    return { found: text !== '', replyText: text || replies.weatherUnavailable }
  }

  async function command(household: Household, request: Command, context: RequestContext) {
    if (!household.credentials) throw new AssistantError('device_not_found')
    if (isBedStep(request.action)) refuseLateStep(context)
    return hub.command(household, request, context)
  }

  return {
    ask,
    readNews,
    readWeather,
    command,
    listDevices: async (household) => (household.credentials ? hub.listDevices(household) : []),
    revoke: async (household) => (household.credentials ? hub.revoke(household) : undefined),
    beginSignIn: (request) => hub.beginSignIn(request),
    finishSignIn: (pending, code) => hub.finishSignIn(pending, code),
    close: () => hub.close(),
  }
}

/** The app sends a topic's own prompt, however its user worded the request. */
function topicOf(text: string) {
  const prompts = Object.values(QUICK_PROMPTS)
  return QUICK_TOPICS.find((topic) => prompts.some((prompt) => prompt[topic] === text))
}

function ignoreHomeTrouble(error: unknown): undefined {
  if (!(error instanceof AssistantError)) throw error
}
