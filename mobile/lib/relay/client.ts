import { type ErrorCode, errorReplySchema } from '@glancewell/core/contract/errors'
import axios, { type AxiosResponse, isAxiosError } from 'axios'
import type { z } from 'zod'
import type { Secrets } from '@/lib/services'

const DEFAULT_TIMEOUT_MS = 10_000
export const TOKEN_NAMES = [
  'refreshToken',
  'stopToken',
  'linkToken',
  'supportToken',
  'intercomToken',
] as const

export type TokenName = (typeof TOKEN_NAMES)[number]

/**
 * Beyond the relay's own refusals: `unreachable` when the connection failed or something else
 * answered, and `timed_out` when the app stopped waiting. Either request may have arrived.
 * `app_error` is a fault on this device, which the network has no part in.
 */
export type Failure = ErrorCode | 'unreachable' | 'timed_out' | 'app_error'

export type RelayRequest<Reply> = {
  method: 'GET' | 'POST'
  path: string
  reply: z.ZodType<Reply>
  body?: unknown
  query?: Record<string, string | undefined>
  token?: string
  headers?: Record<string, string | undefined>
  timeoutMs?: number
  signal?: AbortSignal
}

export type RelayReply<Reply> = { data: Reply; header(name: string): string | undefined }

export type RelayCall = RelayClient['call']

export type RelayClient = ReturnType<typeof createRelayClient>

/** One relay and the tokens that it gave. A token is stored with its address and opens no other. */
export function createRelayClient(address: string, secrets: Secrets) {
  const http = axios.create({ baseURL: address, validateStatus: null })

  return {
    address,
    /** A failed request rejects with a RelayError, which holds no token and none of the user's words. */
    async call<Reply>(request: RelayRequest<Reply>): Promise<RelayReply<Reply>> {
      const { method, path, body, query, token, headers, timeoutMs, signal } = request
      if (!address) throw new RelayError('unreachable')
      const response = await http
        .request({
          method,
          url: path,
          data: body,
          params: query,
          headers: { ...headers, authorization: token && `Bearer ${token}` },
          timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
          signal,
        })
        .catch((error: unknown) => {
          if (!isAxiosError(error)) throw error
          const gaveUp = error.code === 'ECONNABORTED' || error.code === 'ERR_CANCELED'
          throw new RelayError(gaveUp ? 'timed_out' : 'unreachable')
        })
      return { data: readReply(response, request.reply), header: (name) => response.headers[name] }
    },
    async readToken(name: TokenName) {
      const stored = await readStoredToken(secrets, name)
      return stored?.address === address ? stored.token : null
    },
    writeToken: (name: TokenName, token: string) => secrets.write(name, `${address} ${token}`),
    removeToken: (name: TokenName) => secrets.remove(name),
  }
}

export async function readStoredToken(secrets: Secrets, name: TokenName) {
  const [address, token] = (await secrets.read(name))?.split(' ') ?? []
  return token ? { address, token } : null
}

export class RelayError extends Error {
  constructor(readonly code: Failure) {
    super(code)
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof RelayError ? error.code : 'app_error'
}

function readReply<Reply>({ status, data }: AxiosResponse, schema: z.ZodType<Reply>) {
  if (status >= 300) {
    const refusal = errorReplySchema.safeParse(data).data?.error
    throw new RelayError(refusal ?? (status === 401 ? 'unauthorized' : 'relay_unavailable'))
  }
  const reply = schema.safeParse(data)
  if (!reply.success) throw new RelayError('unreachable')
  return reply.data
}
