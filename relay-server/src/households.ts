import type { AccessGrant } from '@glancewell/core/contract/tokens'
import type { AssistantProvider, Household } from './adapters/types'
import type { HouseholdStore, StoredHousehold } from './db/types'
import { hashToken, type Keyring } from './keyring'
import { Refusal } from './refusal'
import { MINUTE } from './time'

const ACCESS_LIFETIME = 30 * MINUTE

/** Linked households: their tokens and their homes' credentials. */
export function createHouseholds(
  store: HouseholdStore,
  provider: AssistantProvider,
  keyring: Keyring
) {
  const accessTokens = keyring.box<string>('access token')
  const credentials = keyring.box<string>('home credentials')

  async function unseal({ id, sealedCredentials }: StoredHousehold): Promise<Household> {
    return { id, credentials: sealedCredentials ? await credentials.open(sealedCredentials) : '' }
  }

  async function grantAccess({ id, sealedCredentials }: StoredHousehold): Promise<AccessGrant> {
    return {
      accessToken: await accessTokens.seal(id, ACCESS_LIFETIME),
      expiresIn: ACCESS_LIFETIME,
      hasHome: sealedCredentials !== null,
    }
  }

  async function remove(household: Household) {
    await store.remove(household.id)
    await provider.revoke(household)
  }

  return {
    grantAccess,
    unseal,
    remove,

    async seal({ id, credentials: plain }: Household): Promise<StoredHousehold> {
      return { id, sealedCredentials: plain ? await credentials.seal(plain) : null }
    },

    async authenticate(accessToken: string): Promise<Household> {
      const id = await accessTokens.tryOpen(accessToken)
      const stored = id && (await store.find(id))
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
      if (stored) await remove(await unseal(stored))
    },
  }
}

export type Households = ReturnType<typeof createHouseholds>
