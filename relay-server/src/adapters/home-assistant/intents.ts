import { z } from 'zod'
import { AssistantError, type RequestContext } from '../types'
import { hasAnyOf } from '../words'
import { deadlineOf } from './deadline'
import type { Change } from './devices'
import type { Home } from './home'

/** Intents that change nothing, so they may ask about any device. */
export const QUESTIONS = [
  'HassGetState',
  'HassGetWeather',
  'HassGetCurrentDate',
  'HassGetCurrentTime',
  'HassClimateGetTemperature',
  'HassNevermind',
  'HassRespond',
]

/** The other intents that text may reach, with the domain that each can act on. */
export const COMMAND_DOMAINS = new Map(
  Object.entries({
    HassTurnOn: 'any',
    HassTurnOff: 'any',
    HassLightSet: 'light',
    HassFanSetSpeed: 'fan',
    HassSetVolume: 'media_player',
    HassSetVolumeRelative: 'media_player',
    HassMediaPlayerMute: 'media_player',
    HassMediaPlayerUnmute: 'media_player',
    HassMediaPause: 'media_player',
    HassMediaUnpause: 'media_player',
    HassMediaNext: 'media_player',
    HassMediaPrevious: 'media_player',
    HassMediaSearchAndPlay: 'media_player',
  })
)

const TOGGLES: Record<string, Change> = {
  HassTurnOn: { action: 'power', value: true },
  HassTurnOff: { action: 'power', value: false },
  HassMediaPlayerMute: { action: 'mute', value: true },
  HassMediaPlayerUnmute: { action: 'mute', value: false },
  HassMediaUnpause: { action: 'play', value: true },
  HassMediaPause: { action: 'play', value: false },
}

const LEVEL_SLOTS = [
  ['brightness', 'brightness'],
  ['percentage', 'speed'],
  ['volume_level', 'volume'],
] as const

const NEGATIONS = `no not nothing nada ningún ninguna pas rien aucun aucune jamais
  kein keine keinen nicht nichts`
/** Assist skips these, so "Licht noch an" (the light is still on) would be an order. */
const STATEMENT_WORDS = 'noch gerade momentan moment derzeit aktuell'

const matchSchema = z.object({
  match: z.boolean(),
  /** Some releases count a guess as a match, and mark it so. */
  fuzzy_match: z.boolean().optional(),
  /** Absent when the text would set off one of the household's automations. */
  intent: z.object({ name: z.string() }).default({ name: 'automation' }),
  details: z.record(z.string(), z.object({ value: z.unknown() })).default({}),
  targets: z.record(z.string(), z.unknown()).default({}),
})
const dryRunSchema = z.object({ results: z.tuple([matchSchema.nullable()]) })

export interface Intent {
  name: string
  slots: z.infer<typeof matchSchema>['details']
  targets: string[]
}

/** What Assist would do with the text, if it matches exactly. Nothing is carried out. */
export async function readIntent(
  home: Home,
  text: string,
  context: RequestContext
): Promise<Intent | 'unchecked' | undefined> {
  const { language } = context
  const message = { type: 'conversation/agent/homeassistant/debug', sentences: [text], language }
  try {
    const [result] = (await home.socket.read(message, dryRunSchema, deadlineOf(context))).results
    if (!result?.match || result.fuzzy_match) return undefined
    const targets = Object.keys(result.targets)
    const intent = { name: result.intent.name, slots: result.details, targets }
    return isMisread(text, intent) ? undefined : intent
  } catch (error) {
    // The command is undocumented, so a release may refuse it or change its shape.
    if (error instanceof AssistantError && error.code !== 'home_unreachable') return 'unchecked'
    throw error
  }
}

/** A search matches any words, so "Play no music on the radio" would play some. */
function isMisread(text: string, intent: Intent) {
  if (TOGGLES[intent.name]?.action === 'power') return hasAnyOf(text, STATEMENT_WORDS)
  return hasAnyOf(String(intent.slots.search_query?.value ?? ''), NEGATIONS)
}

/** Undefined where no state would show it, as with "next track". */
export function changeMadeBy({ name, slots }: Intent): Change | undefined {
  for (const [slot, action] of LEVEL_SLOTS) {
    const value = slots[slot]?.value
    if (typeof value === 'number') return { action, value }
  }
  return TOGGLES[name]
}
