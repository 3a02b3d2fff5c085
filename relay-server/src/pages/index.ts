import { basename, join } from 'node:path'
import { languageSchema } from '@glancewell/core/contract/assistant'
import { THEMES } from '@glancewell/core/palette'
import cookieParser from 'cookie-parser'
import { Eta } from 'eta'
import express, { type CookieOptions, type Express, type RequestHandler } from 'express'
import { preferredLanguage } from '../http/request'
import { MAX_BODY_KB } from '../limits'
import { Refusal } from '../refusal'
import { TEXT } from './text'

const variables = (theme: object) =>
  `:root { ${Object.entries(theme)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ')} }`
const PALETTE = `${variables(THEMES.light)}
@media (prefers-color-scheme: dark) { ${variables(THEMES.dark)} }`

/** Sets up `response.render`, whose views escape every value, and serves the pages' assets. */
export function servePages(app: Express, folder: string) {
  const views = join(folder, 'views')
  const eta = new Eta({ views, cache: true })
  app.engine('eta', (file, data, done) => done(null, eta.render(basename(file), data)))
  app.set('view engine', 'eta').set('views', views)
  app.get('/assets/palette.css', (_request, response) => response.type('css').send(PALETTE))
  app.use('/assets', express.static(join(folder, 'assets')))
}

/** Reads cookies and forms, and refuses a form that another site has sent. */
export function readOwnForms(publicUrl: string): RequestHandler[] {
  return [
    (request, _response, next) => {
      const origin = request.get('origin') ?? publicUrl
      const own = [publicUrl, `${request.protocol}://${request.host}`].includes(origin)
      next(own || request.method === 'GET' ? undefined : new Refusal('not_permitted'))
    },
    cookieParser(),
    express.urlencoded({ limit: `${MAX_BODY_KB}kb` }),
  ]
}

/** Gives the views their words, in the language last chosen or else the browser's. */
export function chooseLanguage(cookie: CookieOptions): RequestHandler {
  return (request, response, next) => {
    const chosen = languageSchema.safeParse(request.query.lang ?? request.cookies.lang).data
    if (chosen && request.query.lang) response.cookie('lang', chosen, cookie)
    response.locals.text = TEXT[chosen ?? preferredLanguage(request)]
    response.locals.languages = Object.values(TEXT)
    next()
  }
}

/** A form, query or cookie value as text. One that is absent or repeated reads as empty. */
export function field(fields: Record<string, unknown> | undefined, name: string): string {
  const value = fields?.[name]
  return typeof value === 'string' ? value : ''
}

export function privateCookie(publicUrl: string, path: string): CookieOptions {
  return { path, httpOnly: true, sameSite: 'lax', secure: publicUrl.startsWith('https:') }
}
