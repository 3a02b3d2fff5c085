import { randomUUID } from 'node:crypto'
import type { LinkStatus } from '@glancewell/core/contract/link'
import { codeHasher, randomCode } from './codes'
import type { Storage } from './db/types'
import type { Households } from './households'
import { hashToken, randomToken, type Keyring } from './keyring'
import { HOUR, MINUTE, secondsFromNow } from './time'

export const CODE_LIFETIME = 10 * MINUTE
/** The app may be in the background while the supporter signs in on the same device. */
export const COLLECTION_TIME = HOUR

/** The app begins a link, a supporter completes it with the code, and the app collects it. */
export function createLinking(storage: Storage, keyring: Keyring, households: Households) {
  // Derived, so that an app whose reply was lost is given the same token though none is stored.
  const refreshTokenFor = keyring.digest('refresh token')
  const hashCode = codeHasher(keyring, 'link code')

  async function begin(): Promise<{ code: string; linkToken: string }> {
    const code = randomCode()
    const linkToken = randomToken()
    const added = await storage.links.add({
      codeHash: hashCode(code),
      refreshHash: hashToken(refreshTokenFor(linkToken)),
      expiresAt: secondsFromNow(CODE_LIFETIME),
    })
    return added ? { code, linkToken } : begin()
  }

  return {
    begin,
    hashCode,

    isOpen: (code: string) => storage.links.hasCode(hashCode(code)),

    /**
     * Gives the new household's id, or undefined when the code is unknown, used or past its time.
     * The credentials are then given up.
     */
    async complete(code: string, credentials: string): Promise<string | undefined> {
      const household = await households.seal({ id: randomUUID(), credentials })
      if (await storage.links.complete(hashCode(code), household)) return household.id
      await households.remove(household)
    },

    async status(linkToken: string): Promise<LinkStatus> {
      const refreshToken = refreshTokenFor(linkToken)
      const refreshHash = hashToken(refreshToken)
      // In the other order, a link completed between the two reads would seem to have expired.
      if (await storage.links.isPending(refreshHash)) return { status: 'pending' }
      const stored = await storage.households.collect(refreshHash, secondsFromNow(-COLLECTION_TIME))
      if (!stored) return { status: 'expired' }
      return { status: 'linked', refreshToken, ...(await households.grantAccess(stored)) }
    },

    /** Ends the link, whether or not a supporter has completed it meanwhile. */
    async cancel(linkToken: string) {
      const refreshToken = refreshTokenFor(linkToken)
      await storage.links.cancel(hashToken(refreshToken))
      await households.unlink(refreshToken)
    },
  }
}
