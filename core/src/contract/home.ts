import { z } from 'zod'

/** Each takes true or false, and is reported in the state under the same name. */
export const TOGGLE_ACTIONS = ['power', 'mute', 'play', 'oscillate', 'open'] as const
/** Each takes 0 to 100, and is reported in the state under the same name. */
export const LEVEL_ACTIONS = ['brightness', 'speed', 'volume', 'position'] as const
/** Twice is not the same as once for these, so they are never queued and never sent again. */
export const PRESS_ACTIONS = ['key', 'channel', 'search', 'run'] as const
/** Each is one bounded step. It is never queued and never sent again. */
export const BED_STEP_ACTIONS = ['raise_head', 'lower_head', 'raise_feet', 'lower_feet'] as const

/** `mute` turns the sound off or back on, and `stop` halts a blind. */
export const REMOTE_KEYS = [
  'up',
  'down',
  'left',
  'right',
  'ok',
  'back',
  'home',
  'channel_up',
  'channel_down',
  'volume_up',
  'volume_down',
  'mute',
  'play',
  'pause',
  'previous',
  'next',
  'stop',
] as const
export const WHITES = ['warm_white', 'white', 'cool_white'] as const
export const HUES = [
  'red',
  'orange',
  'yellow',
  'green',
  'turquoise',
  'blue',
  'purple',
  'pink',
] as const

const remoteKey = z.enum(REMOTE_KEYS)
const colour = z.enum([...WHITES, ...HUES])

export type RemoteKey = z.infer<typeof remoteKey>
export type Colour = z.infer<typeof colour>
export type ToggleAction = (typeof TOGGLE_ACTIONS)[number]
export type LevelAction = (typeof LEVEL_ACTIONS)[number]
export type BedStepAction = (typeof BED_STEP_ACTIONS)[number]

const endpointId = z.string().min(1).max(255)

/** POST /home/command. The reply is the device, with the state that confirmed the command. */
export const commandSchema = z.discriminatedUnion('action', [
  z.strictObject({ endpointId, action: z.enum(TOGGLE_ACTIONS), value: z.boolean() }),
  z.strictObject({ endpointId, action: z.enum(LEVEL_ACTIONS), value: z.int().min(0).max(100) }),
  z.strictObject({ endpointId, action: z.literal('source'), value: z.string().min(1).max(255) }),
  z.strictObject({ endpointId, action: z.literal('colour'), value: colour }),
  /** In the thermostat's own unit, and within its `temperatureRange`. */
  z.strictObject({ endpointId, action: z.literal('temperature'), value: z.number() }),
  z.strictObject({ endpointId, action: z.literal('key'), value: remoteKey }),
  z.strictObject({ endpointId, action: z.literal('channel'), value: z.int().min(1).max(9999) }),
  /** Plays the first thing that the player finds for these words. */
  z.strictObject({ endpointId, action: z.literal('search'), value: z.string().min(1).max(255) }),
  /** Starts a scene or a script. */
  z.strictObject({ endpointId, action: z.literal('run'), value: z.literal(true) }),
  z.strictObject({ endpointId, action: z.enum(BED_STEP_ACTIONS), value: z.null().default(null) }),
  z.strictObject({ endpointId, action: z.literal('stop'), value: z.null().default(null) }),
])
export type Command = z.infer<typeof commandSchema>
/** Any command but a bed's. */
export type DeviceCommand = Exclude<Command, { action: BedStepAction | 'stop' }>
export type Press = Extract<Command, { action: (typeof PRESS_ACTIONS)[number] }>
/** It names the state to reach, so it may wait in a queue, and a repeat does no harm. */
export type Setting = Exclude<DeviceCommand, Press>

export const actionSchema = z.enum([
  ...TOGGLE_ACTIONS,
  ...LEVEL_ACTIONS,
  'source',
  'colour',
  'temperature',
  ...PRESS_ACTIONS,
  ...BED_STEP_ACTIONS,
  'stop',
])
export type Action = z.infer<typeof actionSchema>

const percent = z.number().min(0).max(100)

/** A value that the device does not report is absent. */
export const deviceStateSchema = z.object({
  available: z.boolean(),
  power: z.boolean().optional(),
  mute: z.boolean().optional(),
  play: z.boolean().optional(),
  oscillate: z.boolean().optional(),
  brightness: percent.optional(),
  speed: percent.optional(),
  /** The gap between a fan's speeds: 33.3 for three. It snaps to them, so step by at least this. */
  speedStep: percent.optional(),
  volume: percent.optional(),
  source: z.string().optional(),
  sources: z.array(z.string()).optional(),
  keys: z.array(remoteKey).optional(),
  colour: colour.optional(),
  colours: z.array(colour).optional(),
  open: z.boolean().optional(),
  /** How far a blind is open. */
  position: percent.optional(),
  /** What a thermostat is set to. */
  temperature: z.number().optional(),
  roomTemperature: z.number().optional(),
  /** What it may be set to: its own range, cut down to what is safe to lie in. */
  temperatureRange: z
    .object({ min: z.number(), max: z.number(), step: z.number().positive() })
    .optional(),
  /** How far each end of a bed is raised, as a share of its travel. */
  head: percent.optional(),
  feet: percent.optional(),
  /** Of a bed or a blind. */
  moving: z.boolean().optional(),
  /** The ends of a bed that cannot move until the household adds our script to its home. */
  needsScript: z.array(z.enum(['head', 'feet'])).optional(),
})
export type DeviceState = z.infer<typeof deviceStateSchema>

/** Curtains and shutters count as blinds. `other` is a plug or a bare switch. */
export const deviceKindSchema = z.enum([
  'light',
  'fan',
  'tv',
  'speaker',
  'bed',
  'blind',
  'thermostat',
  'scene',
  'script',
  'other',
])
export type DeviceKind = z.infer<typeof deviceKindSchema>

export const deviceSchema = z.object({
  endpointId,
  name: z.string(),
  /** The household's own name for the room, or empty when the device is in none. */
  room: z.string(),
  /** Other names that the household has given the device, and its room. */
  aliases: z.array(z.string()).optional(),
  roomAliases: z.array(z.string()).optional(),
  /** The name of the room's floor, and then its aliases. */
  floorNames: z.array(z.string()).optional(),
  kind: deviceKindSchema,
  /** The actions that this device takes. */
  capabilities: z.array(actionSchema),
  state: deviceStateSchema,
})
export type Device = z.infer<typeof deviceSchema>

/** GET /home/devices, sorted by room and then by name, with devices in no room last. */
export const deviceListSchema = z.array(deviceSchema)

export function isBedStep(action: Action): action is BedStepAction {
  return BED_STEP_ACTIONS.some((step) => step === action)
}

export function isPress(command: Command): command is Press {
  return PRESS_ACTIONS.some((action) => action === command.action)
}

/** Whether the device offers both the action and the value. */
export function takes({ capabilities, state }: Device, { action, value }: Command) {
  if (!capabilities.includes(action)) return false
  const { sources = [], colours = [], keys = [], temperatureRange: range } = state
  if (action === 'source') return sources.includes(value)
  if (action === 'colour') return colours.includes(value)
  if (action === 'key') return keys.includes(value)
  return action !== 'temperature' || Boolean(range && value >= range.min && value <= range.max)
}
