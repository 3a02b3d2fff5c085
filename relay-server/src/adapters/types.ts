import type { Agent as HttpAgent } from 'node:http'
import type { Agent as HttpsAgent } from 'node:https'
import type {
  AssistantErrorCode,
  Bulletin,
  Language,
  QuickTopic,
  WeatherRequest,
} from '@glancewell/core/contract/assistant'
import type { Command, Device } from '@glancewell/core/contract/home'

/** One instance serves every household. Each call settles within its own time limit. */
export interface AssistantProvider {
  ask(household: Household, text: string, context: RequestContext): Promise<Answer>
  readNews(language: Language): Promise<Bulletin>
  readWeather(request: WeatherRequest, language: Language): Promise<Bulletin>
  listDevices(household: Household): Promise<Device[]>
  command(household: Household, command: Command, context: RequestContext): Promise<Device>
  /** Gives up the household's access and connections. It rejects if the home was not told. */
  revoke(household: Household): Promise<void>
  /** Stops any bed in mid-step, then closes every connection. */
  close(): Promise<void>
}

/** A provider that the supporter signs in to, in the browser. */
export interface HomeProvider extends AssistantProvider {
  beginSignIn(request: SignInRequest): Promise<SignInStart>
  /** Trades the code that the browser brought back for the household's credentials. */
  finishSignIn(pending: string, code: string): Promise<string>
}

/** What a make of home hub implements. `createAssistant` adds everything that needs no hub. */
export interface Hub extends Omit<HomeProvider, 'ask' | 'readNews' | 'readWeather'> {
  /** Answers a question about the home, and changes nothing. Any other text gives undefined. */
  converse(household: Household, text: string, context: RequestContext): Promise<string | undefined>
  /** Gives undefined when the home has nothing to say on the topic. */
  tell(
    household: Household,
    topic: QuickTopic,
    context: RequestContext
  ): Promise<string | undefined>
}

export interface Household {
  id: string
  /** Opaque, and stored encrypted. Empty for a link without a home. */
  credentials: string
}

export interface RequestContext {
  language: Language
  /** The request waited in the app's queue, so it may move no bed. */
  queued: boolean
  /** `performance.now()` when the request reached the relay. */
  receivedAt: number
  /** Aborts when the app hangs up. A bed step that has not begun is then dropped. */
  signal: AbortSignal
  /** No bed moves without one. */
  permit?: Permit
}

export interface Permit {
  /** The step must leave for the home by this time on `performance.now()`. */
  startBy: number
  /** False once a Stop has reached any instance. A hub that waits asks this last of all. */
  stands(): Promise<boolean>
}

export interface Answer {
  replyText: string
}

export interface SignInRequest {
  /** The home's address as the supporter typed it. */
  address: string
  /** Where the browser returns, with `code` and `state` in its query. */
  redirectUri: string
  state: string
}

export interface SignInStart {
  authorizeUrl: string
  /** Opaque and secret. It is kept until the browser returns. */
  pending: string
}

/** Every outbound connection goes through these, which refuse private addresses. */
export interface OutboundAgents {
  httpAgent: HttpAgent
  httpsAgent: HttpsAgent
}

/** Counts 0, 1, 2 and on for each household and topic, across all instances. */
export type NextTurn = (householdId: string, topic: string) => Promise<number>

export class AssistantError extends Error {
  constructor(readonly code: AssistantErrorCode) {
    super(code)
  }
}

export type SignInErrorCode =
  | 'address_invalid'
  | 'address_private'
  | 'address_unreachable'
  | 'certificate_untrusted'
  | 'not_home_assistant'
  | 'sign_in_refused'

export class SignInError extends Error {
  constructor(readonly code: SignInErrorCode) {
    super(code)
  }
}
