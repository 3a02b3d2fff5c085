import { BED_HEADERS } from '@glancewell/core/contract/bed'
import cors from 'cors'
import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { HOUR } from '../time'

export const securityHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      // No form-action: browsers apply it to the redirect that leads to the home's own sign-in.
      directives: { defaultSrc: ["'self'"], baseUri: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Under no-referrer, browsers blank the Origin header by which our own forms are known.
    referrerPolicy: { policy: 'same-origin' },
  }),
  (_request, response, next) => {
    response.set('cache-control', 'no-store')
    next()
  },
]

/** Safe on routes that take a bearer token and read no cookie. */
export const allowAnyOrigin = cors({
  exposedHeaders: [BED_HEADERS.cancelled, 'retry-after'],
  maxAge: 2 * HOUR,
})
