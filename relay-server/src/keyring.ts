import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto'
import { EncryptJWT, errors, jwtDecrypt } from 'jose'
import { secondsFromNow } from './time'

/** Each purpose has its own key, so a value made for one is worthless as any other. */
export function createKeyring(secret: string) {
  const keyFor = (purpose: string) => new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32))

  /** A keyed hash, for text that could be guessed from a plain one. */
  function digest(purpose: string) {
    const key = keyFor(purpose)
    return (text: string) => createHmac('sha256', key).update(text).digest('base64url')
  }

  return {
    digest,

    /** Tells this secret from another, and gives nothing of it away. */
    fingerprint: () => digest('secret check')(''),

    /** Authenticated encryption of a JSON value. */
    box<Value>(purpose: string) {
      const key = crypto.subtle.importKey('raw', keyFor(purpose), 'AES-GCM', false, [
        'encrypt',
        'decrypt',
      ])
      const open = async (sealed: string) =>
        (await jwtDecrypt<{ value: Value }>(sealed, await key, ALGORITHMS)).payload.value

      return {
        async seal(value: Value, lifetimeSeconds?: number) {
          const token = new EncryptJWT({ value }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
          if (lifetimeSeconds) token.setExpirationTime(secondsFromNow(lifetimeSeconds))
          return token.encrypt(await key)
        },
        open,
        /** For what a client sends: undefined when it is forged or past its time. */
        tryOpen: (sealed: string) =>
          open(sealed).catch((error: unknown) => {
            if (error instanceof errors.JOSEError) return undefined
            throw error
          }),
      }
    },
  }
}

export type Keyring = ReturnType<typeof createKeyring>

export function randomToken(): string {
  return randomBytes(32).toString('base64url')
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url')
}

const ALGORITHMS = { keyManagementAlgorithms: ['dir'], contentEncryptionAlgorithms: ['A256GCM'] }
