import { z } from 'zod'

export const MAX_ASK_LENGTH = 2000

/** POST /assistant/ask */
export const askRequestSchema = z.strictObject({
  text: z.string().trim().min(1).max(MAX_ASK_LENGTH),
})
export type AskRequest = z.infer<typeof askRequestSchema>

export const askReplySchema = z.object({ id: z.string(), replyText: z.string() })
export type AskReply = z.infer<typeof askReplySchema>

export const placeSchema = z.strictObject({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
})

export const temperatureUnitSchema = z.enum(['celsius', 'fahrenheit'])
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>

/** POST /assistant/weather. The place is in the body, since a proxy would log it in a query. */
export const weatherRequestSchema = placeSchema.extend({
  unit: temperatureUnitSchema.default('celsius'),
})
export type WeatherRequest = z.infer<typeof weatherRequestSchema>

/**
 * The reply to GET /assistant/news and POST /assistant/weather, which take no token. When nothing
 * was `found`, the text says what to do.
 */
export const bulletinSchema = z.object({ replyText: z.string(), found: z.boolean() })
export type Bulletin = z.infer<typeof bulletinSchema>

/** Optional on POST /assistant/ask and POST /home/command. */
export const REQUEST_HEADERS = {
  /** A UUID. The relay carries out a request with the same id only once. */
  requestId: 'idempotency-key',
  language: 'accept-language',
  /** An ISO 8601 time, sent only when the request waited in a queue or is being sent again. */
  queuedAt: 'x-queued-at',
} as const

export const languageSchema = z.enum(['en', 'es', 'fr', 'de'])
export type Language = z.infer<typeof languageSchema>

/** Why an ask or a command failed, with the HTTP status that carries the code. */
export const ASSISTANT_ERROR_STATUS = {
  /** The home no longer accepts the link. */
  link_expired: 401,
  /** The home's account may not do this. */
  not_permitted: 403,
  device_not_found: 404,
  /** The step has no permit, is late or was overtaken by Stop. Nothing moved: ask the user again. */
  bed_request_late: 409,
  /** The bed is still making its last step. Nothing more moved. */
  bed_moving: 409,
  /** Only our script can end this motor's step, and the home lacks it. Nothing moved. */
  bed_needs_script: 409,
  /** The device lacks this action or value. */
  unsupported_command: 422,
  /** The device or the home answered with an error. */
  device_refused: 422,
  /** The home could not be reached, and nothing was sent. */
  home_unreachable: 502,
  /** The home reports the device as offline, and nothing was sent. */
  device_unavailable: 503,
  /** Sent but not confirmed in time. It may still take effect, so read the state again. */
  device_no_response: 504,
} as const
export type AssistantErrorCode = keyof typeof ASSISTANT_ERROR_STATUS

export const QUICK_TOPICS = ['news', 'weather', 'story', 'fact', 'joke'] as const
export type QuickTopic = (typeof QUICK_TOPICS)[number]

/** The text that asks the relay for each topic. */
export const QUICK_PROMPTS: Record<Language, Record<QuickTopic, string>> = {
  en: {
    news: 'What is the news?',
    weather: 'What is the weather?',
    story: 'Tell me a story',
    fact: 'Tell me a fact',
    joke: 'Tell me a joke',
  },
  es: {
    news: '¿Qué noticias hay?',
    weather: '¿Qué tiempo hace?',
    story: 'Cuéntame una historia',
    fact: 'Cuéntame un dato curioso',
    joke: 'Cuéntame un chiste',
  },
  fr: {
    news: 'Quelles sont les actualités ?',
    weather: 'Quel temps fait-il ?',
    story: 'Racontez-moi une histoire',
    fact: 'Dites-moi un fait étonnant',
    joke: 'Racontez-moi une blague',
  },
  de: {
    news: 'Was gibt es für Nachrichten?',
    weather: 'Wie ist das Wetter?',
    story: 'Erzähl mir eine Geschichte',
    fact: 'Erzähl mir etwas Wissenswertes',
    joke: 'Erzähl mir einen Witz',
  },
}
