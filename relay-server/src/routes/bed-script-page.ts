import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { Router } from 'express'
import { preferredLanguage } from '../http/request'
import { TEXT } from '../pages/text'

/** Where the app sends a supporter whose bed needs the script. */
export function bedScriptPageRoutes(pagesFolder: string): Router {
  const script = readFileSync(join(pagesFolder, 'assets/bed-step.yaml'), 'utf8')
  return Router().get('/bed-script', (request, response) =>
    response.render('bed-script', { text: TEXT[preferredLanguage(request)], script })
  )
}
