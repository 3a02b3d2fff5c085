import { weatherRequestSchema } from '@glancewell/core/contract/assistant'
import { Router } from 'express'
import { clientNetwork, parse, preferredLanguage } from '../http/request'
import type { Services } from '../services'

/** These take no token and touch no storage, so no place is ever tied to a household. */
export function bulletinRoutes({ provider, limits }: Services): Router {
  return Router()
    .get('/assistant/news', async (request, response) => {
      await limits.bulletins.spend(clientNetwork(request))
      response.json(await provider.readNews(preferredLanguage(request)))
    })
    .post('/assistant/weather', async (request, response) => {
      await limits.bulletins.spend(clientNetwork(request))
      const body = parse(weatherRequestSchema, request.body)
      response.json(await provider.readWeather(body, preferredLanguage(request)))
    })
}
