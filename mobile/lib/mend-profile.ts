import { type Profile, profileSchema, type RangedSetting, RANGES } from './profile'
import { clamp } from './utils/numbers'

/**
 * A setting that cannot be used falls back alone: to the spare's value, or else to the nearest one
 * in its range or the default. Null when `stored` holds no settings at all.
 */
export function mendProfile(stored: unknown, spare: Profile | null = null): Profile | null {
  if (typeof stored !== 'object' || stored === null || Array.isArray(stored)) return null
  const mended: Record<string, unknown> = { ...stored }
  for (const { path } of profileSchema.safeParse(stored).error?.issues ?? []) {
    const name = path[0] as keyof Profile
    mended[name] = spare ? spare[name] : nearestInRange(name, mended[name])
  }
  return profileSchema.parse(upgraded(mended))
}

/** `readSpare` is asked only when a setting needs it. */
export async function parseProfile(
  text: string | null | undefined,
  readSpare?: () => Promise<Profile | null>
) {
  let stored: unknown
  try {
    stored = JSON.parse(text ?? '')
  } catch {
    return null
  }
  return profileSchema.safeParse(upgraded(stored)).data ?? mendProfile(stored, await readSpare?.())
}

/** Version 1.0.0 stored no `grammar`, and its users have learned their tiles in long rows. */
function upgraded(stored: unknown) {
  const settings = Object(stored) as object
  const isVersion1 = 'symbolSize' in settings && !('grammar' in settings)
  return isVersion1 ? { ...settings, longRows: true } : stored
}

function nearestInRange(name: string, value: unknown) {
  const range = RANGES[name as RangedSetting]
  return range && typeof value === 'number' ? clamp(value, range.min, range.max) : undefined
}
