import { scryptAsync } from '@noble/hashes/scrypt.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { z } from 'zod'
import { clamp } from './utils/numbers'

export const PIN_LENGTH = { min: 4, max: 8 }

export const storedPinSchema = z.object({
  salt: z.string(),
  cost: z.number(),
  hash: z.string(),
  failures: z.number(),
  failedAt: z.number().default(0),
})

export type StoredPin = z.infer<typeof storedPinSchema>

/** Takes 0.6 s with no JIT compiler, which the engine of a phone lacks. */
const SCRYPT_COST = 2 ** 11
const FREE_TRIES = 3
const FIRST_DELAY_MS = 5000
const LONGEST_DELAY_MS = 5 * 60_000

export async function sealPin(pin: string, salt: string): Promise<StoredPin> {
  return {
    salt,
    cost: SCRYPT_COST,
    hash: await hashOf(pin, salt, SCRYPT_COST),
    failures: 0,
    failedAt: 0,
  }
}

export async function pinMatches(pin: string, { salt, cost, hash }: StoredPin) {
  return (await hashOf(pin, salt, cost)) === hash
}

/** What is left of the wait after wrong PINs. A clock that is set back cannot lengthen it. */
export function waitLeft({ failures, failedAt }: StoredPin, now: number) {
  if (failures < FREE_TRIES) return 0
  const wait = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - FREE_TRIES))
  return clamp(failedAt + wait - now, 0, wait)
}

async function hashOf(pin: string, salt: string, cost: number) {
  return bytesToHex(await scryptAsync(pin, salt, { N: cost, r: 8, p: 1 }))
}
