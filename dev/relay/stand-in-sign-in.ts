import express from 'express'
import { SignInError, type Hub } from '../../relay-server/src/adapters/types'

export const TEST_LOGIN = { username: 'demo', password: 'demo' }

/** What the sign-in page sends back as `code`. */
export const STAND_IN_CODE = 'stand-in-code'

const PATH = '/stand-in-home/sign-in'

/** Any address leads to the same page, on the relay's own origin. */
export const standInSignIn: Pick<Hub, 'beginSignIn' | 'finishSignIn'> = {
  async beginSignIn({ address, redirectUri, state }) {
    if (!/^\S+$/.test(address.trim())) throw new SignInError('address_invalid')
    const query = new URLSearchParams({ back: new URL(redirectUri).pathname, state })
    return { authorizeUrl: new URL(`${PATH}?${query}`, redirectUri).href, pending: address }
  },
  async finishSignIn(pending, code) {
    if (code !== STAND_IN_CODE) throw new SignInError('sign_in_refused')
    return pending
  },
}

export const signInPage = express
  .Router()
  .get(PATH, (_request, response) => void response.send(page()))
  .post(PATH, express.urlencoded(), ({ body, query }, response) => {
    if (body?.username !== TEST_LOGIN.username || body?.password !== TEST_LOGIN.password) {
      return void response.status(401).send(page('<p role="alert">That login is not right.</p>'))
    }
    const reply = new URLSearchParams({ code: STAND_IN_CODE, state: String(query.state) })
    response.redirect(303, `${query.back}?${reply}`)
  })

function page(alert = '') {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in home</title>
<style>
  form { display: grid; gap: 1rem; max-width: 22rem; margin: 3rem auto; font: 1.1rem system-ui }
  label { display: grid; gap: .25rem }
  input, button { min-height: 3rem; font: inherit }
  h1, p { margin: 0 }
</style>
<main><form method="post">
  <h1>Stand-in home</h1>
  <p>The test login is <b>${TEST_LOGIN.username}</b> / <b>${TEST_LOGIN.password}</b>.</p>
  ${alert}
  <label>Username <input name="username" autocapitalize="none" required></label>
  <label>Password <input name="password" type="password" required></label>
  <button>Log in</button>
</form></main>`
}
