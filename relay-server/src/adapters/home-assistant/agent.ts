import { QUICK_PROMPTS, type QuickTopic } from '@glancewell/core/contract/assistant'
import { z } from 'zod'
import type { RequestContext } from '../types'
import { deadlineOf } from './deadline'
import type { Socket } from './socket'

export const BUILT_IN_AGENT = 'conversation.home_assistant'

export const answerSchema = z
  .object({
    response: z.object({
      speech: z.object({ plain: z.object({ speech: z.string() }).optional() }),
      data: z.object({ code: z.string().optional() }),
    }),
  })
  .transform(({ response: { speech, data } }) => ({
    speech: speech.plain?.speech.trim(),
    error: data.code,
  }))

const agentsSchema = z.object({
  agents: z.array(
    z.object({ id: z.string(), supported_languages: z.array(z.string()).or(z.literal('*')) })
  ),
})
const pipelinesSchema = z.object({
  preferred_pipeline: z.string().nullable(),
  pipelines: z.array(z.object({ id: z.string(), conversation_engine: z.string() })),
})

/** No dry run can bind the household's own agent, so it hears a fixed prompt and nothing else. */
export async function askOwnAgent(
  socket: Socket,
  topic: Exclude<QuickTopic, 'weather'>,
  context: RequestContext
) {
  const { language } = context
  const deadline = deadlineOf(context)
  const [{ agents }, voice] = await Promise.all([
    socket.read({ type: 'conversation/agent/list', language }, agentsSchema, deadline),
    // A home that has no voice pipelines lacks the command too.
    socket
      .read({ type: 'assist_pipeline/pipeline/list' }, pipelinesSchema, deadline)
      .catch(() => {}),
  ])
  const own = agents.filter(
    (agent) => agent.id !== BUILT_IN_AGENT && agent.supported_languages.length > 0
  )
  const preferred = voice?.pipelines.find((pipeline) => pipeline.id === voice.preferred_pipeline)
  const agent = own.find(({ id }) => id === preferred?.conversation_engine) ?? own[0]
  if (!agent) return undefined

  const text = QUICK_PROMPTS[language][topic]
  const message = { type: 'conversation/process', text, language, agent_id: agent.id }
  const { speech, error } = await socket.read(message, answerSchema, deadline)
  return error ? undefined : speech
}
