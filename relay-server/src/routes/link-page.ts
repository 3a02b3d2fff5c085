import { Router, type Request, type RequestHandler, type Response } from 'express'
import { SignInError } from '../adapters/types'
import { clientNetwork } from '../http/request'
import { randomToken } from '../keyring'
import { CODE_LIFETIME } from '../linking'
import { chooseLanguage, field, privateCookie, readOwnForms } from '../pages'
import { showProblems } from '../pages/problems'
import type { Text } from '../pages/text'
import type { Services } from '../services'

/** Held in a cookie, so that only the browser which began a sign-in can finish it. */
interface SignIn {
  code: string
  address: string
  state: string
  pending: string
}

export function linkPageRoutes(services: Services): Router {
  const { linking, provider, storage, limits, keyring, logger, settings } = services
  const signIns = keyring.box<SignIn>('sign-in')
  const completed = keyring.box<string>('completed link')
  const cookie = privateCookie(settings.publicUrl, '/link')
  const router = Router()

  const requireCode: RequestHandler = async (request, response, next) => {
    const code = field(request.body, 'code')
    if (await limits.wrongCodes.guess(clientNetwork(request), () => linking.isOpen(code))) next()
    else askForCode(response.status(400), code, 'code_unknown')
  }

  async function beginSignIn(request: Request, response: Response) {
    const form = { code: field(request.body, 'code'), address: field(request.body, 'address') }
    await limits.signIns.spend(linking.hashCode(form.code))
    await explainingRefusals(response, form, async () => {
      const state = randomToken()
      const { authorizeUrl, pending } = await provider.beginSignIn({
        address: form.address,
        redirectUri: `${settings.publicUrl}/link/callback`,
        state,
      })
      const signIn = await signIns.seal({ ...form, state, pending }, CODE_LIFETIME)
      response.cookie('sign_in', signIn, cookie).redirect(303, authorizeUrl)
    })
  }

  async function finishSignIn(request: Request, response: Response) {
    const signIn = await signIns.tryOpen(field(request.cookies, 'sign_in'))
    if (signIn?.state !== field(request.query, 'state')) {
      return askForCode(response.status(400), '', 'sign_in_lost')
    }
    response.clearCookie('sign_in', cookie)
    await explainingRefusals(response, signIn, async () => {
      const credentials = await provider.finishSignIn(signIn.pending, field(request.query, 'code'))
      await complete(response, signIn.code, credentials)
    })
  }

  async function complete(response: Response, code: string, credentials: string) {
    const householdId = await linking.complete(code, credentials)
    if (!householdId) return askForCode(response.status(400), '', 'code_unknown')
    response.cookie('completed', await completed.seal(householdId), cookie)
    response.redirect(303, '/link/done')
  }

  /** Nothing is linked until the app has collected its tokens, and it may have been closed. */
  async function showOutcome(request: Request, response: Response) {
    const householdId = await completed.tryOpen(field(request.cookies, 'completed'))
    if (!householdId) return response.redirect('/link')
    const collected = await storage.households.isCollected(householdId)
    const stage = collected === undefined ? 'ended' : collected ? 'linked' : 'waiting'
    response.render('link-done', { stage })
  }

  router.get('/', (_request, response) => response.redirect('/link'))
  router.use('/link', readOwnForms(settings.publicUrl), chooseLanguage(cookie))
  router.get('/link', (request, response) => askForCode(response, field(request.query, 'code')))
  router.post('/link', requireCode, (request, response) =>
    response.render('link-home', { code: field(request.body, 'code'), address: '' })
  )
  router.post('/link/home', requireCode, beginSignIn)
  router.get('/link/callback', finishSignIn)
  router.get('/link/done', showOutcome)
  router.use(showProblems(logger, '/link'))
  return router
}

function askForCode(response: Response, code: string, error?: keyof Text['errors']) {
  response.render('link-code', { code, error })
}

async function explainingRefusals(
  response: Response,
  { code, address }: Pick<SignIn, 'code' | 'address'>,
  step: () => Promise<void>
) {
  try {
    await step()
  } catch (error) {
    if (!(error instanceof SignInError)) throw error
    response.status(400).render('link-home', { code, address, error: error.code })
  }
}
