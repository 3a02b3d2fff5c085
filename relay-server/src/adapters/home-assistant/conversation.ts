import { z } from 'zod'
import { REPLIES } from '../replies'
import { AssistantError, type RequestContext } from '../types'
import { answerSchema, BUILT_IN_AGENT } from './agent'
import { deadlineOf } from './deadline'
import type { Home } from './home'
import { readWeather } from './weather'

/** Intents that change nothing, so they may ask about any device. */
const QUESTIONS = [
  'HassGetState',
  'HassGetWeather',
  'HassGetCurrentDate',
  'HassGetCurrentTime',
  'HassClimateGetTemperature',
  'HassNevermind',
  'HassRespond',
]

const matchSchema = z.object({
  match: z.boolean(),
  /** Some releases count a guess as a match, and mark it so. */
  fuzzy_match: z.boolean().optional(),
  /** Absent when the text would set off one of the household's automations. */
  intent: z.object({ name: z.string() }).default({ name: 'automation' }),
  targets: z.record(z.string(), z.unknown()).default({}),
})
const dryRunSchema = z.object({ results: z.tuple([matchSchema.nullable()]) })

/** Assist acts even on "Don't raise the bed", so it hears only what its dry run calls a question. */
export async function converse(home: Home, text: string, context: RequestContext) {
  const { language } = context
  const replies = REPLIES[language]
  const found = await dryRun(home, text, context)
  if (found === 'unchecked') return replies.cannotCheck
  if (!found?.match || found.fuzzy_match || !QUESTIONS.includes(found.intent.name)) return undefined

  const hasTarget = Object.keys(found.targets).length > 0
  if (found.intent.name === 'HassGetWeather' && !hasTarget) {
    return (await readWeather(home, context)) ?? replies.noWeather
  }
  const message = { type: 'conversation/process', text, language, agent_id: BUILT_IN_AGENT }
  const { speech, error } = await home.socket.read(message, answerSchema, deadlineOf(context))
  // With no lock exposed to it, Assist says "Yes" to "Are all doors locked?".
  if (found.intent.name === 'HassGetState' && !hasTarget && !error) return replies.cannotSee
  return speech || replies.done
}

async function dryRun(home: Home, text: string, context: RequestContext) {
  const { language } = context
  const message = { type: 'conversation/agent/homeassistant/debug', sentences: [text], language }
  try {
    return (await home.socket.read(message, dryRunSchema, deadlineOf(context))).results[0]
  } catch (error) {
    // The command is undocumented, so a release may refuse it or change its shape.
    if (error instanceof AssistantError && error.code !== 'home_unreachable') return 'unchecked'
    throw error
  }
}
