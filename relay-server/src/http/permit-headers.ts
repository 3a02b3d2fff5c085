import { BED_HEADERS } from '@glancewell/core/contract/bed'
import type { Request } from 'express'
import { z } from 'zod'
import { parse } from './request'

const headersSchema = z.object({
  [BED_HEADERS.permit]: z.guid().toLowerCase().optional(),
  [BED_HEADERS.waitedMs]: z.coerce.number().min(0).default(0),
})

export function readPermitHeaders(request: Request) {
  const headers = parse(headersSchema, request.headers)
  return { permitId: headers[BED_HEADERS.permit], waitedMs: headers[BED_HEADERS.waitedMs] }
}
