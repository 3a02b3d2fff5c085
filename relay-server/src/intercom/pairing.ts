import { randomUUID } from 'node:crypto'
import { INTERCOM_LIMITS, type Names } from '@glancewell/core/contract/intercom'
import { codeHasher, randomCode } from '../codes'
import type { Party } from '../db/intercom-types'
import type { Storage } from '../db/types'
import { hashToken, randomToken, type Keyring } from '../keyring'
import { CODE_LIFETIME } from '../linking'
import { orUnauthorized, Refusal } from '../refusal'
import { secondsFromNow } from '../time'

/** The app opens an intercom and invites a browser, which joins with the code. */
export function createPairing({ intercoms, listeners, signals }: Storage, keyring: Keyring) {
  const names = keyring.box<Names>('listener names')
  const hashCode = codeHasher(keyring, 'pairing code')

  return {
    openNames: names.open,
    findApp: (token: string) => intercoms.find(hashToken(token)),
    findListener: (token: string) => listeners.find(hashToken(token)),

    async open() {
      const token = randomToken()
      await intercoms.add(randomUUID(), hashToken(token))
      return token
    },

    async close({ intercomId }: Party) {
      await intercoms.remove(intercomId)
      await signals.send(intercomId)
    },

    async invite(app: Party, chosen: Names) {
      const paired = orUnauthorized(await intercoms.read(app, [], 0)).listeners
      if (paired.length >= INTERCOM_LIMITS.listeners) {
        throw new Refusal(
          'too_large',
          `At most ${INTERCOM_LIMITS.listeners} browsers may be paired.`
        )
      }
      const [listenerId, code] = [randomUUID(), randomCode()]
      const listener = { ...app, listenerId, sealedNames: await names.seal(chosen) }
      await listeners.invite(listener, hashCode(code), secondsFromNow(CODE_LIFETIME))
      return { listenerId, code, expiresIn: CODE_LIFETIME }
    },

    /** Undefined when the code is unknown, used or past its time. */
    async join(code: string) {
      const token = randomToken()
      const listener = await listeners.join(hashCode(code), hashToken(token))
      if (!listener) return undefined
      await signals.send(listener.intercomId)
      return { listenerId: listener.listenerId, token }
    },

    async revoke(listener: Required<Party>) {
      await listeners.remove(listener)
      await signals.send(listener.intercomId)
    },
  }
}

export type Pairing = ReturnType<typeof createPairing>
