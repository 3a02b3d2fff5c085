import { languageSchema, type Language } from '@glancewell/core/contract/assistant'
import express, { type Request } from 'express'
import ipaddr from 'ipaddr.js'
import type { z } from 'zod'
import { MAX_BODY_KB } from '../limits'
import { Refusal } from '../refusal'

export const readJson = express.json({ limit: `${MAX_BODY_KB}kb` })

/** Refuses input that breaks the schema, naming the first field at fault. */
export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  if (input === undefined) {
    throw new Refusal('invalid_request', 'Send a body with Content-Type: application/json.')
  }
  const { success, data, error } = schema.safeParse(input)
  if (success) return data
  const [issue] = error.issues
  throw new Refusal('invalid_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`)
}

export function bearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1]
  if (!token) throw new Refusal('unauthorized')
  return token
}

export function preferredLanguage(request: Request): Language {
  return languageSchema.safeParse(request.acceptsLanguages(languageSchema.options)).data ?? 'en'
}

/** What limits count by before a caller has a token. One IPv6 customer holds a whole /64. */
export function clientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}
