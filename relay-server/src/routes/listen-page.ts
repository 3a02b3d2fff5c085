import {
  INTERCOM_LIMITS,
  MAX_SYNCED_IDS,
  pageSyncSchema,
  replySchema,
  SYNC_TIMES,
} from '@glancewell/core/contract/intercom'
import { Router, type Request, type Response } from 'express'
import { answerErrors, sendErrorJson } from '../http/errors'
import { clientNetwork, parse, readJson } from '../http/request'
import { chooseLanguage, field, privateCookie, readOwnForms } from '../pages'
import { showProblems } from '../pages/problems'
import { orUnauthorized } from '../refusal'
import type { Services } from '../services'
import { DAY_MS } from '../time'

/** Each pairing has a cookie of its own, so that one carer can listen for several people. */
const COOKIE_PREFIX = 'listener-'
/** The longest that browsers keep a cookie. Each visit starts it again. */
const COOKIE_LIFETIME_MS = 400 * DAY_MS
const MOST_LISTED = 20

/** The page that rings in another room, and the calls that its script makes. */
export function listenPageRoutes(services: Services): Router {
  const { pairing, limits, logger, settings } = services
  const cookie = { ...privateCookie(settings.publicUrl, '/listen'), maxAge: COOKIE_LIFETIME_MS }
  const router = Router()

  /** Renews the pairing's cookie, or clears it if the pairing has ended. */
  async function findPairing(request: Request, response: Response, cookieName: string) {
    const token = field(request.cookies, cookieName)
    const listener = await pairing.findListener(token)
    if (!listener) return void (token && response.clearCookie(cookieName, cookie))
    response.cookie(cookieName, token, cookie)
    return { id: listener.listenerId, ...(await pairing.openNames(listener.sealedNames)) }
  }

  async function askForCode(request: Request, response: Response, code: string, error?: string) {
    const cookieNames = Object.keys(request.cookies).filter((name) =>
      name.startsWith(COOKIE_PREFIX)
    )
    const pairings = await Promise.all(
      cookieNames.slice(0, MOST_LISTED).map((name) => findPairing(request, response, name))
    )
    response.render('listen-code', { code, error, pairings: pairings.filter(Boolean) })
  }

  router.use('/listen', readOwnForms(settings.publicUrl), chooseLanguage(cookie))
  router.use(scriptRoutes(services))

  router.get('/listen', (request, response) =>
    askForCode(request, response, field(request.query, 'code'))
  )

  router.post('/listen', async (request, response) => {
    const code = field(request.body, 'code')
    const joined = await limits.wrongCodes.guess(clientNetwork(request), () => pairing.join(code))
    if (!joined) return askForCode(request, response.status(400), code, 'code_unknown')
    response.cookie(COOKIE_PREFIX + joined.listenerId, joined.token, cookie)
    response.redirect(303, `/listen/${joined.listenerId}`)
  })

  router.get('/listen/:id', async (request, response) => {
    const paired = await findPairing(request, response, COOKIE_PREFIX + request.params.id)
    if (!paired) return askForCode(request, response.status(401), '', 'unpaired')
    const rules = { ...SYNC_TIMES, mostKept: MAX_SYNCED_IDS }
    response.render('listen', { ...paired, rules, maxLength: INTERCOM_LIMITS.reply })
  })

  router.post('/listen/:id/unpair', async (request, response) => {
    const listener = await pairing.findListener(tokenOf(request))
    if (listener) await pairing.revoke(listener)
    response.redirect(303, '/listen')
  })

  router.use('/listen', showProblems(logger, '/listen'))
  return router
}

function scriptRoutes({ pairing, delivery, limits, logger }: Services): Router {
  return Router()
    .post('/listen/:id/sync', readJson, async (request, response) => {
      const body = parse(pageSyncSchema, request.body)
      response.locals.isRoutine = true
      response.json(await delivery.syncPage(tokenOf(request), body, response))
    })
    .post('/listen/:id/replies', readJson, async (request, response) => {
      const listener = orUnauthorized(await pairing.findListener(tokenOf(request)))
      const reply = parse(replySchema, request.body)
      await limits.intercomPosts.spend(listener.listenerId)
      await delivery.reply(listener, reply)
      response.status(204).end()
    })
    .post('/listen/:id/stop', async (request, response) => {
      await delivery.stopListening(tokenOf(request))
      response.status(204).end()
    })
    .use(answerErrors(logger, sendErrorJson))
}

function tokenOf(request: Request): string {
  return field(request.cookies, COOKIE_PREFIX + request.params.id)
}
