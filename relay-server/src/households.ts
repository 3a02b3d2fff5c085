import type { AccessGrant } from '@glancewell/core/contract/tokens'
import { LRUCache } from 'lru-cache'
import pTimeout from 'p-timeout'
import type { Logger } from 'pino'
import type { AssistantProvider, Household } from './adapters/types'
import type { Storage, StoredHousehold } from './db/types'
import { hashToken, type Keyring } from './keyring'
import { Refusal } from './refusal'
import { DAY, MINUTE, secondsFromNow } from './time'

const ACCESS_LIFETIME = 30 * MINUTE
/** The longest that a Stop waits to hear whether its household still exists. */
const STOP_CHECK_MS = 150
const REVOKE_AGAIN_AFTER = 10 * MINUTE
/** By then Home Assistant has dropped the unused token itself. */
const REVOKE_PATIENCE = 90 * DAY

/** Linked households: their tokens and their homes' credentials. */
export function createHouseholds(
  { households: store, revocations }: Storage,
  provider: AssistantProvider,
  keyring: Keyring,
  logger: Logger
) {
  const accessTokens = keyring.box<string>('access token')
  const credentials = keyring.box<string>('home credentials')
  const stopTokens = keyring.box<StoredHousehold>('stop token')
  const lately = new LRUCache<string, StoredHousehold>({ max: 10_000 })

  async function unseal({ id, sealedCredentials }: StoredHousehold): Promise<Household> {
    return { id, credentials: sealedCredentials ? await credentials.open(sealedCredentials) : '' }
  }

  async function grantAccess({ id, sealedCredentials }: StoredHousehold): Promise<AccessGrant> {
    lately.set(id, { id, sealedCredentials })
    return {
      accessToken: await accessTokens.seal(id, ACCESS_LIFETIME),
      expiresIn: ACCESS_LIFETIME,
      hasHome: sealedCredentials !== null,
      stopToken: sealedCredentials ? await stopTokens.seal({ id, sealedCredentials }) : undefined,
    }
  }

  async function authenticate(accessToken: string): Promise<Household> {
    const id = await accessTokens.tryOpen(accessToken)
    const stored = id && (await store.find(id))
    if (!stored) throw new Refusal('unauthorized')
    lately.set(id, stored)
    return unseal(stored)
  }

  /** The link ends at once. A home that cannot be told now is told later. */
  async function remove(stored: StoredHousehold) {
    await revocations.add(stored, secondsFromNow(REVOKE_PATIENCE))
    await store.remove(stored.id)
    lately.delete(stored.id)
    await revoke(stored)
  }

  async function revoke(stored: StoredHousehold) {
    try {
      await provider.revoke(await unseal(stored))
      await revocations.remove(stored.id)
    } catch (error) {
      logger.warn({ error }, 'a home was not told of an unlink')
    }
  }

  return {
    grantAccess,
    remove,
    authenticate,

    async seal({ id, credentials: plain }: Household): Promise<StoredHousehold> {
      return { id, sealedCredentials: plain ? await credentials.seal(plain) : null }
    },

    /** Takes a stop token too, and goes on without the database if that is slow or gone. */
    async authenticateStop(token: string): Promise<Household> {
      const known =
        (await stopTokens.tryOpen(token)) ?? lately.get((await accessTokens.tryOpen(token)) ?? '')
      if (!known) return authenticate(token)
      const checking = pTimeout(store.find(known.id), { milliseconds: STOP_CHECK_MS })
      const stored = await checking.catch(() => known)
      if (!stored) throw new Refusal('unauthorized')
      return unseal(stored)
    },

    async refresh(refreshToken: string): Promise<AccessGrant> {
      const stored = await store.findByRefresh(hashToken(refreshToken))
      if (!stored) throw new Refusal('unauthorized')
      return grantAccess(stored)
    },

    async unlink(refreshToken: string) {
      const stored = await store.findByRefresh(hashToken(refreshToken))
      if (stored) await remove(stored)
    },

    async retryRevocations(limit: number) {
      const due = await revocations.takeDue(secondsFromNow(REVOKE_AGAIN_AFTER), limit)
      await Promise.all(due.map(revoke))
    },
  }
}

export type Households = ReturnType<typeof createHouseholds>
