import { isIP } from 'node:net'
import { isAxiosError } from 'axios'
import { z } from 'zod'
import { isBlockedAddress } from '../../address-guard'
import { request } from '../http'
import {
  AssistantError,
  SignInError,
  type OutboundAgents,
  type SignInRequest,
  type SignInStart,
} from '../types'

const clientSchema = z.object({ origin: z.string(), clientId: z.string() })
const credentialsSchema = clientSchema.extend({ refreshToken: z.string() })

const metadataSchema = z.object({ authorization_endpoint: z.string().endsWith('/auth/authorize') })
const tokenReplySchema = z
  .object({ access_token: z.string(), refresh_token: z.string(), error: z.string() })
  .partial()
  .catch({})

export async function beginSignIn(
  agents: OutboundAgents,
  { address, redirectUri, state }: SignInRequest
): Promise<SignInStart> {
  let origin = originOf(address)
  const { data } = await request(agents, {
    url: `${origin}/.well-known/oauth-authorization-server`,
    maxRedirects: 3,
    beforeRedirect: ({ href }) => void (origin = new URL(href).origin),
  }).catch(explainConnection)
  if (!metadataSchema.safeParse(data).success) throw new SignInError('not_home_assistant')

  // Home Assistant trusts a redirect to the client id's own origin without fetching anything.
  const clientId = new URL('/', redirectUri).href
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectUri,
    state,
  })
  return {
    authorizeUrl: `${origin}/auth/authorize?${query}`,
    pending: JSON.stringify({ origin, clientId }),
  }
}

export async function finishSignIn(agents: OutboundAgents, pending: string, code: string) {
  const client = clientSchema.parse(JSON.parse(pending))
  const grant = { grant_type: 'authorization_code', code }
  const reply = await requestToken(agents, client, grant).catch(explainConnection)
  if (!reply.refresh_token) throw new SignInError('sign_in_refused')
  return JSON.stringify({ ...client, refreshToken: reply.refresh_token })
}

/** Only Home Assistant's own word ends a link: a proxy's error page or an outage never does. */
export async function refreshAccess(agents: OutboundAgents, credentials: string) {
  const { refreshToken, ...client } = credentialsSchema.parse(JSON.parse(credentials))
  const grant = { grant_type: 'refresh_token', refresh_token: refreshToken }
  const reply = await requestToken(agents, client, grant).catch(() => undefined)
  if (reply?.access_token) return { origin: client.origin, accessToken: reply.access_token }
  if (reply?.error === 'invalid_grant') throw new AssistantError('link_expired')
  throw new AssistantError(reply?.error === 'access_denied' ? 'not_permitted' : 'home_unreachable')
}

export async function revokeAccess(agents: OutboundAgents, credentials: string) {
  const { origin, refreshToken } = credentialsSchema.parse(JSON.parse(credentials))
  const { status } = await postForm(agents, `${origin}/auth/revoke`, { token: refreshToken })
  // Home Assistant always answers 200, so anything else is a proxy in front of a home that is down.
  if (status !== 200) throw new AssistantError('home_unreachable')
}

async function requestToken(
  agents: OutboundAgents,
  { origin, clientId }: z.infer<typeof clientSchema>,
  grant: Record<string, string>
) {
  const { data } = await postForm(agents, `${origin}/auth/token`, { ...grant, client_id: clientId })
  return tokenReplySchema.parse(data)
}

function postForm(agents: OutboundAgents, url: string, form: Record<string, string>) {
  return request(agents, { url, method: 'POST', data: new URLSearchParams(form) })
}

/** People paste a dashboard's whole address, or leave out the scheme. */
function originOf(address: string) {
  const typed = address.trim()
  const hasScheme = typed.includes('://')
  const url = URL.parse(hasScheme ? typed : `https://${typed}`)
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    throw new SignInError('address_invalid')
  }
  const hasNoCertificate = isIP(url.hostname) || /^[^.]+(\.local)?$/.test(url.hostname)
  if (!hasScheme && hasNoCertificate) url.protocol = 'http:'
  return url.origin
}

function explainConnection(error: unknown): never {
  if (isBlockedAddress(error)) throw new SignInError('address_private')
  const code = (isAxiosError(error) && error.code) || ''
  // OpenSSL has a code for each fault: DEPTH_ZERO_SELF_SIGNED_CERT, CERT_HAS_EXPIRED and more.
  throw new SignInError(
    /CERT|LEAF_SIGNATURE/.test(code) ? 'certificate_untrusted' : 'address_unreachable'
  )
}
