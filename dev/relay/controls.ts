import type { IncomingHttpHeaders } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { Router, type NextFunction, type Response } from 'express'
import { z } from 'zod'
import { API_PATHS } from '../../relay-server/src/app'
import { answerErrors, sendErrorJson } from '../../relay-server/src/http/errors'
import { allowAnyOrigin } from '../../relay-server/src/http/headers'
import { parse, readJson } from '../../relay-server/src/http/request'
import { Refusal } from '../../relay-server/src/refusal'
import type { Services } from '../../relay-server/src/services'
import { behaviourSchema, type Behaviour } from './behaviour'
import { confirmLink } from './supporter'

const MAX_RECEIVED = 5000

const confirmSchema = z.object({ code: z.string(), home: z.boolean().optional() })

export interface ReceivedCall {
  method: string
  path: string
  headers: IncomingHttpHeaders
  body: unknown
}

/** Goes in front of the real app, to watch the app's calls and to spoil them on demand. */
export function createControls(services: Services) {
  const received: ReceivedCall[] = []
  let behaviour: Behaviour = { mode: 'normal' }
  let lastDelay: Promise<void> | void
  const router = Router()

  router.use(['/dev', ...API_PATHS], allowAnyOrigin, readJson)

  router.get('/dev/behaviour', (_request, response) => response.json(behaviour))
  router.put('/dev/behaviour', (request, response) => {
    behaviour = parse(behaviourSchema, request.body)
    response.json(behaviour)
  })
  router.post('/dev/confirm-link', async (request, response) => {
    const { code, home } = parse(confirmSchema, request.body)
    await confirmLink(services, code, { home })
    response.status(204).end()
  })

  router.use(API_PATHS, (request, response, next) => {
    const { method, headers, body } = request
    const path = request.baseUrl + request.path
    if (received.push({ method, path, headers, body }) > MAX_RECEIVED) received.shift()
    if (path.startsWith(behaviour.path ?? ''))
      lastDelay = behave(behaviour, response, next) ?? lastDelay
    else next()
  })
  router.use(answerErrors(services.logger, sendErrorJson))

  return {
    router,
    received,
    /** Resolves once the last call that was held up has been let through. */
    delaysOver: async () => lastDelay,
    setBehaviour(next: Behaviour) {
      behaviour = next
    },
  }
}

function behave(behaviour: Behaviour, response: Response, next: NextFunction) {
  switch (behaviour.mode) {
    case 'normal':
      return next()
    case 'delay':
      return sleep(behaviour.delayMs, undefined, { ref: false }).then(next)
    case 'never':
      return
    case 'refuse':
      return next(new Refusal(behaviour.error))
    case 'lose-reply':
      response.end = () => response.destroy()
      return next()
  }
}
