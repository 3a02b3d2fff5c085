import { isCollectionTopic } from '@glancewell/core/collection'
import {
  askReplySchema,
  bulletinSchema,
  QUICK_PROMPTS,
  type QuickTopic,
  REQUEST_HEADERS,
  type WeatherRequest,
} from '@glancewell/core/contract/assistant'
import type { Sending, Standing } from '@/lib/home/provider'
import type { RelayRequest } from '@/lib/relay/client'
import type { Understanding } from '@/lib/requests/understanding'
import { collectionStore } from '@/lib/stores/collection'
import { deviceStateStore } from '@/lib/stores/device-state'
import { linkStore } from '@/lib/stores/link'
import { profileStore } from '@/lib/stores/profile'
import { relayStore } from '@/lib/stores/relay'
import type { App } from '../app'
import { relayLine } from '../relay-line'

export const ANSWER_WITHIN_MS = 20_000

export type Question = { requestText: string; topic?: QuickTopic }

type Route = Pick<RelayRequest<unknown>, 'method' | 'path' | 'body'>

/** Who answers a topic or a question: the app's collection, the relay alone, or the linked home. */
export function answerSources(app: App) {
  const line = relayLine(app)
  const collection = collectionStore(app).getState()
  const link = linkStore(app).getState
  const profile = () => profileStore(app).getState().profile
  const isOnline = () => deviceStateStore(app).getState().online
  const hasHome = () => link().status === 'linked' && link().hasHome

  async function readBulletin(route: Route, { signal }: Sending) {
    const relay = await relayStore(app).getState().client()
    const headers = { [REQUEST_HEADERS.language]: profile().language }
    return (await relay.call({ ...route, reply: bulletinSchema, headers, signal })).data
  }

  async function readTownWeather(sending: Sending) {
    const { town, temperatureUnit: unit } = profile()
    if (!town) return hasHome() ? undefined : app.i18n.t('answers:needs.town')
    const body: WeatherRequest = { latitude: town.latitude, longitude: town.longitude, unit }
    const route = { method: 'POST', path: '/assistant/weather', body } as const
    const { found, replyText } = await readBulletin(route, sending)
    if (found) return `${town.name}. ${replyText}`
    return hasHome() ? undefined : replyText
  }

  function fromCollection(topic = '') {
    return isCollectionTopic(topic) ? collection.next(topic) : undefined
  }

  return {
    fromCollection,
    /** Undefined when the relay must be asked. */
    answerAtOnce({ kind }: Understanding): string | undefined {
      const { t } = app.i18n
      const { status } = link()
      if (isCollectionTopic(kind)) {
        const asksHome = profile().homeAgentTells && hasHome() && isOnline()
        return asksHome ? undefined : fromCollection(kind)
      }
      if (kind === 'unknown' && line.standing() !== 'ready') return t('requests:notUnderstood')
      if (status === 'loading') return undefined
      if (kind === 'question' && status === 'unlinked') return t('answers:needs.home')
      if (kind === 'weather' && !profile().town && !hasHome()) return t('answers:needs.town')
      if (!relayStore(app).getState().address) return t('assistant:failure.noAddress')
    },
    standing({ topic }: Question): Standing {
      const needsLink = topic !== 'news' && topic !== 'weather'
      if (needsLink || line.standing() !== 'unused') return line.standing()
      return isOnline() ? 'ready' : 'offline'
    },
    watch: line.watch,
    async askRelay({ requestText, topic }: Question, sending: Sending): Promise<string> {
      if (topic === 'news' && !hasHome()) {
        return (await readBulletin({ method: 'GET', path: '/assistant/news' }, sending)).replyText
      }
      const townWeather = topic === 'weather' && (await readTownWeather(sending))
      if (townWeather) return townWeather
      const body = { text: topic ? QUICK_PROMPTS[profile().language][topic] : requestText }
      const ask = { path: '/assistant/ask', body, reply: askReplySchema }
      return (await line.post({ ...ask, timeoutMs: ANSWER_WITHIN_MS }, sending)).data.replyText
    },
  }
}
