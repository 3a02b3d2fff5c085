import { Router, type Request } from 'express'
import { clientNetwork } from '../http/request'
import { hashToken, randomToken } from '../keyring'
import { field, privateCookie, readOwnForms } from '../pages'
import { showProblems } from '../pages/problems'
import type { Services } from '../services'
import { HOUR, secondsFromNow } from '../time'
import { inboxRoutes } from './inbox'

const SESSION_LIFETIME = 12 * HOUR

/** The staff's sign-in, and the inbox behind it. */
export function staffRoutes({ storage, limits, keyring, logger, settings }: Services): Router {
  // Keyed by the password, so changing it ends every session. Comparing keyed hashes also keeps
  // the time that a comparison takes from telling anything.
  const digest = keyring.digest(`staff ${hashToken(settings.staffPassword)}`)
  const sessionOf = (request: Request) => digest(field(request.cookies, 'staff'))
  const cookie = privateCookie(settings.publicUrl, '/staff')
  const router = Router()

  router.use('/staff', readOwnForms(settings.publicUrl))

  router.post('/staff/sign-in', async (request, response) => {
    const isRight = () => digest(field(request.body, 'password')) === digest(settings.staffPassword)
    if (!(await limits.wrongPasswords.guess(clientNetwork(request), isRight))) {
      return response.status(401).render('staff-sign-in', { refused: true })
    }
    const token = randomToken()
    await storage.staffSessions.add(digest(token), secondsFromNow(SESSION_LIFETIME))
    response.cookie('staff', token, cookie).redirect(303, '/staff')
  })

  router.post('/staff/sign-out', async (request, response) => {
    await storage.staffSessions.remove(sessionOf(request))
    response.clearCookie('staff', cookie).redirect(303, '/staff')
  })

  router.use('/staff', async (request, response, next) => {
    response.locals.signedIn = await storage.staffSessions.isOpen(sessionOf(request))
    if (response.locals.signedIn) next()
    else if (request.method === 'GET' && request.path === '/') response.render('staff-sign-in')
    else response.redirect(303, '/staff')
  })

  return router.use(inboxRoutes(storage.support), showProblems(logger, '/staff'))
}
