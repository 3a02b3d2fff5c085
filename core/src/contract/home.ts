import { z } from 'zod'

/** Each takes true or false, and is reported in the state under the same name. */
export const TOGGLE_ACTIONS = ['power', 'mute', 'play', 'oscillate'] as const
/** Each takes 0 to 100, and is reported in the state under the same name. */
export const LEVEL_ACTIONS = ['brightness', 'speed', 'volume'] as const
/** Each is one bounded step. It is never queued and never sent again. */
export const BED_STEP_ACTIONS = ['raise_head', 'lower_head', 'raise_feet', 'lower_feet'] as const

export type ToggleAction = (typeof TOGGLE_ACTIONS)[number]
export type LevelAction = (typeof LEVEL_ACTIONS)[number]
export type BedStepAction = (typeof BED_STEP_ACTIONS)[number]

const endpointId = z.string().min(1).max(255)

/** POST /home/command. The reply is the device, with the state that confirmed the command. */
export const commandSchema = z.discriminatedUnion('action', [
  z.strictObject({ endpointId, action: z.enum(TOGGLE_ACTIONS), value: z.boolean() }),
  z.strictObject({ endpointId, action: z.enum(LEVEL_ACTIONS), value: z.int().min(0).max(100) }),
  z.strictObject({ endpointId, action: z.literal('source'), value: z.string().min(1).max(255) }),
  z.strictObject({ endpointId, action: z.enum(BED_STEP_ACTIONS), value: z.null().default(null) }),
  z.strictObject({ endpointId, action: z.literal('stop'), value: z.null().default(null) }),
])
export type Command = z.infer<typeof commandSchema>

export const actionSchema = z.enum([
  ...TOGGLE_ACTIONS,
  ...LEVEL_ACTIONS,
  'source',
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
  /** How far each end of a bed is raised, as a share of its travel. */
  head: percent.optional(),
  feet: percent.optional(),
  moving: z.boolean().optional(),
})
export type DeviceState = z.infer<typeof deviceStateSchema>

export const deviceKindSchema = z.enum(['light', 'fan', 'tv', 'speaker', 'bed', 'other'])
export type DeviceKind = z.infer<typeof deviceKindSchema>

export const deviceSchema = z.object({
  endpointId,
  name: z.string(),
  /** The household's own name for the room, or empty when the device is in none. */
  room: z.string(),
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
