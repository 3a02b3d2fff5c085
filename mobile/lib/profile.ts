import { placeSchema, temperatureUnitSchema } from '@glancewell/core/contract/assistant'
import { z } from 'zod'

export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const
export const ACCESS_METHODS = ['headGaze', 'switch', 'touch', 'swipe', 'hover'] as const
export const SELECT_GESTURES = ['dwell', 'blink', 'smile'] as const
export const POINTER_SOURCES = ['head', 'nose', 'eyes', 'headAndEyes'] as const
export const ZONE_COUNTS = [2, 4, 6, 8] as const
export const SWITCH_SOURCES = ['keys', 'screen', 'blink', 'smile'] as const
export const KEYBOARDS = ['qwerty', 'abc', 'symbols'] as const
export const SYMBOL_SIZES = ['large', 'medium', 'small'] as const
/** Zero is the full screen. */
export const SIMPLE_TILES = [0, 2, 4, 6, 12] as const
export const OPTIONAL_CONTROLS = [
  ...(['message', 'suggestions', 'speak', 'clear', 'undo', 'save', 'send', 'keyboards'] as const),
  ...(['start', 'topics', 'next', 'delete', 'forms', 'find', 'more', 'rest'] as const),
  ...(['favourites', 'assistant', 'home'] as const),
] as const
export const THEME_CHOICES = ['automatic', 'light', 'dark', 'sunlight'] as const

export type Range = { min: number; max: number; step: number }

export const RANGES = {
  dwellMs: { min: 300, max: 3000, step: 100 },
  pointerGain: { min: 0.5, max: 4, step: 0.1 },
  horizontalGain: { min: 0.5, max: 3, step: 0.1 },
  verticalGain: { min: 0.5, max: 3, step: 0.1 },
  smoothing: { min: 0, max: 0.95, step: 0.05 },
  blinkThreshold: { min: 0.3, max: 0.95, step: 0.05 },
  smileThreshold: { min: 0.2, max: 0.95, step: 0.05 },
  shortestBlinkMs: { min: 150, max: 450, step: 50 },
  cursorSize: { min: 12, max: 48, step: 4 },
  scanMs: { min: 400, max: 3000, step: 100 },
  shortestPressMs: { min: 0, max: 1000, step: 50 },
  switchRepeatMs: { min: 0, max: 1500, step: 100 },
  firstItemPauseMs: { min: 0, max: 3000, step: 250 },
  cueVolume: { min: 0.1, max: 1, step: 0.1 },
  wordStage: { min: 1, max: 5, step: 1 },
  swipeDistance: { min: 20, max: 160, step: 10 },
  touchHoldMs: { min: 0, max: 2000, step: 100 },
  touchRepeatMs: { min: 0, max: 2000, step: 100 },
  rate: { min: 0.5, max: 2, step: 0.1 },
  pitch: { min: 0.5, max: 2, step: 0.1 },
  volume: { min: 0.2, max: 1, step: 0.2 },
  brightness: { min: 0.2, max: 1, step: 0.2 },
} satisfies Record<string, Range>

export type RangedSetting = keyof typeof RANGES

const town = placeSchema.extend({ name: z.string().max(200), area: z.string().max(200) })
const voiceId = z.string().max(300).nullable()
const controls = z.array(z.enum(OPTIONAL_CONTROLS)).max(OPTIONAL_CONTROLS.length)

export const profileSchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
  theme: z.enum(THEME_CHOICES).default('automatic'),
  accessMethod: z.enum(ACCESS_METHODS).default('touch'),

  selectGesture: z.enum(SELECT_GESTURES).default('dwell'),
  pointerSource: z.enum(POINTER_SOURCES).default('head'),
  dwellMs: ranged('dwellMs', 1000),
  pointerGain: ranged('pointerGain', 1),
  horizontalGain: ranged('horizontalGain', 1),
  verticalGain: ranged('verticalGain', 1),
  smoothing: ranged('smoothing', 0.3),
  blinkThreshold: ranged('blinkThreshold', 0.5),
  smileThreshold: ranged('smileThreshold', 0.6),
  shortestBlinkMs: ranged('shortestBlinkMs', 150),
  cursorSize: ranged('cursorSize', 20),
  repeatEveryKey: z.boolean().default(false),
  eyeZones: z.literal(ZONE_COUNTS).default(4),
  offerZones: z.boolean().default(true),
  eyeSounds: z.boolean().default(true),

  switchSource: z.enum(SWITCH_SOURCES).default('keys'),
  switchCount: z.literal([1, 2]).default(1),
  advanceKey: z.string().min(1).max(40).default('Space'),
  selectKey: z.string().min(1).max(40).default('Enter'),
  scanMs: ranged('scanMs', 1000),
  shortestPressMs: ranged('shortestPressMs', 0),
  switchRepeatMs: ranged('switchRepeatMs', 0),
  firstItemPauseMs: ranged('firstItemPauseMs', 0),
  spokenCues: z.boolean().default(false),
  secondCueVoice: z.boolean().default(false),
  cueVoiceId: voiceId.default(null),
  cueVolume: ranged('cueVolume', 0.5),
  scanEachTile: z.boolean().default(false),

  swipeDistance: ranged('swipeDistance', 40),

  touchHoldMs: ranged('touchHoldMs', 0),
  touchSelectsOnRelease: z.boolean().default(false),
  touchRepeatMs: ranged('touchRepeatMs', 0),

  voiceId: voiceId.default(null),
  /** The voice that each language had when it was last in use. */
  voicesByLanguage: z.partialRecord(z.enum(LANGUAGES), voiceId).default({}),
  rate: ranged('rate', 1),
  pitch: ranged('pitch', 1),
  speakInCalls: z.boolean().default(false),

  /** Each is a share of the device's own level. */
  volume: ranged('volume', 1),
  brightness: ranged('brightness', 1),
  /** The speeds at which a supporter let the communicator change them. Null if that is not allowed. */
  ownSpeed: z
    .object({ dwellMs: ranged('dwellMs', 1000), scanMs: ranged('scanMs', 1000) })
    .nullable()
    .default(null),
  batteryAloud: z.boolean().default(true),
  /** The light that flashes during a Call. */
  callLamp: z.string().min(1).max(255).nullable().default(null),

  activeKeyboard: z.enum(KEYBOARDS).default('qwerty'),
  largeKeys: z.boolean().default(false),
  symbolSize: z.enum(SYMBOL_SIZES).default('medium'),
  /** A wide screen may show medium tiles in rows of twelve. Null for anyone who never had them so. */
  longRows: z.boolean().nullable().default(null),
  sayEachSymbol: z.boolean().default(false),
  simpleTiles: z.literal(SIMPLE_TILES).default(0),
  /** What the simple screen shows, and what the full one hides. So a new key joins only the full one. */
  simpleControls: controls.default(['message', 'rest']),
  hiddenControls: controls.default([]),
  wordStage: ranged('wordStage', RANGES.wordStage.max),
  /** Tiles take the form that their sentence needs, and the grid has a Forms key. */
  grammar: z.boolean().default(true),
  /** Words about the communicator take the feminine, in Spanish and French. */
  speaksAsFemale: z.boolean().default(false),
  fasterTyping: z.boolean().default(false),
  fewerSuggestions: z.boolean().default(false),
  traceWords: z.boolean().default(false),
  learningPaused: z.boolean().default(false),
  /** Show draws the message upside down, for someone who sits opposite. */
  showFacesAway: z.boolean().default(false),
  favouriteAction: z.enum(['speak', 'load']).default('speak'),
  /** Where the communicator is, by the home's own name for the room. */
  room: z.string().max(255).default(''),
  starredDevices: z.array(z.string()).default([]),
  replyRoute: z.enum(['speaker', 'silent']).default('speaker'),
  town: town.nullable().default(null),
  temperatureUnit: temperatureUnitSchema.default('celsius'),
  /** Adds the stories, facts and jokes that are written for adults. */
  adultTexts: z.boolean().default(false),
  /** Those three are asked of Home Assistant's own conversation agent first. */
  homeAgentTells: z.boolean().default(false),
})

export type Profile = z.infer<typeof profileSchema>
export type Language = Profile['language']
export type AccessMethod = Profile['accessMethod']

export const DEFAULT_PROFILE: Profile = profileSchema.parse({})

export function usesEyes({
  accessMethod,
  pointerSource,
}: Pick<Profile, 'accessMethod' | 'pointerSource'>) {
  return accessMethod === 'headGaze' && pointerSource === 'eyes'
}

/** A change of language puts the voice by, and brings back that of the new language. */
export function inLanguage(profile: Profile, language = profile.language): Profile {
  if (language === profile.language) return profile
  const voicesByLanguage = { ...profile.voicesByLanguage, [profile.language]: profile.voiceId }
  return { ...profile, language, voicesByLanguage, voiceId: voicesByLanguage[language] ?? null }
}

function ranged(setting: RangedSetting, initial: number) {
  return z.number().min(RANGES[setting].min).max(RANGES[setting].max).default(initial)
}
