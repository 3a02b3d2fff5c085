import type { Press, RemoteKey } from '@glancewell/core/contract/home'
import { z } from 'zod'
import { refuseLateStep } from '../late-step'
import { AssistantError, type RequestContext } from '../types'
import { deadlineOf } from './deadline'
import { COVER, domainOf, type Entity, serviceCall, supports } from './entity'
import type { Home } from './home'
import type { HomeView } from './mirror'
import { PLAYER } from './players'
import { canTune, playerKeys } from './remotes'
import type { Message } from './socket'

const findingsSchema = z.object({
  result: z.array(z.object({ media_content_id: z.string(), media_content_type: z.string() })),
})

export function keysOf(home: HomeView, entity: Entity): Map<RemoteKey, Message> {
  const domain = domainOf(entity.entity_id)
  if (domain === 'media_player') return new Map(playerKeys(home, entity))
  const stops = domain === 'cover' && supports(entity, COVER.stop)
  return new Map(stops ? [['stop', serviceCall(entity, 'stop_cover')]] : [])
}

/** The presses that it takes besides its keys. */
export function otherPressesOf(home: HomeView, entity: Entity): Press['action'][] {
  const domain = domainOf(entity.entity_id)
  if (domain === 'scene' || domain === 'script') return ['run']
  if (domain !== 'media_player') return []
  const offered = {
    channel: canTune(home, entity),
    search: supports(entity, PLAYER.search) && supports(entity, PLAYER.playMedia),
  }
  return (['channel', 'search'] as const).filter((action) => offered[action])
}

/** No state shows a press, so the call's answer is all that there is. */
export async function press(home: Home, entity: Entity, command: Press, context: RequestContext) {
  const deadline = deadlineOf(context)
  const call = await callFor(home, entity, command, deadline)
  if (!call) throw new AssistantError('device_refused')
  // An app that has hung up has already told the user that the press failed.
  if (context.signal.aborted) throw new AssistantError('device_no_response')
  if (context.permit) refuseLateStep(context)
  await home.socket.act(call, deadline)
}

async function callFor(home: Home, entity: Entity, { action, value }: Press, deadline: number) {
  if (action === 'run') return serviceCall(entity, 'turn_on')
  if (action === 'search') {
    const { entity_id } = entity
    const search = { type: 'media_player/search_media', entity_id, search_query: value }
    const [first] = (await home.socket.read(search, findingsSchema, deadline)).result
    return first && serviceCall(entity, 'play_media', first)
  }
  // A TV that is off answers that it took the key.
  if (entity.state === 'off') return undefined
  if (action === 'key') return keysOf(home, entity).get(value)
  const channel = { media_content_type: 'channel', media_content_id: String(value) }
  return serviceCall(entity, 'play_media', channel)
}
