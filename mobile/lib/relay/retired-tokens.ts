import pLimit from 'p-limit'
import { z } from 'zod'
import type { Secrets } from '@/lib/services'
import { createRelayClient, failureOf, readStoredToken, type TokenName } from './client'

/** Where each is handed back. A stop token ends with its refresh token. */
const PATHS = {
  refreshToken: '/assistant/unlink',
  linkToken: '/assistant/link/cancel',
  supportToken: '/support/close',
  intercomToken: '/intercom/close',
} as const

/** The secure store holds about 2 kB a value. A relay deletes what is abandoned by itself in time. */
const MOST_KEPT = 10

const listSchema = z.array(
  z.object({
    name: z.enum(['refreshToken', 'linkToken', 'supportToken', 'intercomToken']),
    address: z.string(),
    token: z.string(),
  })
)
type Retired = z.infer<typeof listSchema>[number]

const inTurn = pLimit(1)

/** Takes tokens out of use, and keeps them only to hand back to the relay that gave them. */
export function retireTokens(secrets: Secrets, names: readonly TokenName[]) {
  return inTurn(async () => {
    for (const name of names) {
      const stored = await readStoredToken(secrets, name)
      if (stored && name !== 'stopToken') {
        await writeList(secrets, [...(await readList(secrets)), { name, ...stored }])
      }
      await secrets.remove(name)
    }
  })
}

/** Has each retired token revoked, and forgets it. Rejects if a relay could not be told. */
export async function handBackTokens(secrets: Secrets) {
  async function handBack({ name, address, token }: Retired) {
    // The relay's answer is empty. Any other is from something in the way, such as a Wi-Fi sign-in.
    await createRelayClient(address, secrets)
      .call({ method: 'POST', path: PATHS[name], body: { [name]: token }, reply: z.literal('') })
      .catch((error) => {
        // An older relay lacks the route, and asking again would change nothing.
        if (failureOf(error) !== 'not_found') throw error
      })
    await inTurn(async () => {
      const others = (await readList(secrets)).filter((kept) => kept.token !== token)
      await writeList(secrets, others)
    })
  }

  await Promise.all((await inTurn(readList, secrets)).map(handBack))
}

async function readList(secrets: Secrets) {
  return listSchema.parse(JSON.parse((await secrets.read('retiredTokens')) ?? '[]'))
}

function writeList(secrets: Secrets, list: Retired[]) {
  if (list.length === 0) return secrets.remove('retiredTokens')
  return secrets.write('retiredTokens', JSON.stringify(list.slice(-MOST_KEPT)))
}
