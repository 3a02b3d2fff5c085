import { EventEmitter } from 'node:events'
import { z } from 'zod'
import type { OutboundAgents } from '../types'
import { fromNow, settleBy } from './deadline'
import { domainOf, entitySchema, type Entity } from './entity'
import { loadRegistry, REGISTRY_EVENTS, type Registry } from './registry'
import { openSocket, type Socket } from './socket'

const PING_LIMIT_MS = 2000
const DOMAINS = [
  'light',
  'fan',
  'media_player',
  'switch',
  'cover',
  'number',
  'button',
  'script',
  'weather',
]

const statesSchema = z.array(z.looseObject({ entity_id: z.string() }))
const changeSchema = z.object({ entity_id: z.string(), new_state: z.unknown() })

export interface HomeView {
  entities: ReadonlyMap<string, Entity>
  registry: Registry
}

/** One open connection, and the home as its events keep it. */
export interface Home extends HomeView {
  socket: Socket
  /** Proves that the connection still works and that the view is current. */
  catchUp(): Promise<void>
  /** Waits until the home's state passes the test. */
  until(holds: () => boolean, deadline: number): Promise<void>
}

export async function openHome(agents: OutboundAgents, credentials: string): Promise<Home> {
  const entities = new Map<string, Entity>()
  const changes = new EventEmitter().setMaxListeners(0)
  let registry: Promise<Registry> | undefined

  function keep(entityId: string, state: unknown) {
    if (!DOMAINS.includes(domainOf(entityId))) return
    const { data } = entitySchema.safeParse(state)
    if (data) entities.set(entityId, data)
    else entities.delete(entityId)
    changes.emit('change')
  }

  const socket = await openSocket(agents, credentials, (type, data) => {
    if (type !== 'state_changed') return void (registry = undefined)
    const change = changeSchema.parse(data)
    keep(change.entity_id, change.new_state)
  })

  const home: Home = {
    socket,
    entities,
    registry: new Map(),
    async catchUp() {
      await socket.read({ type: 'ping' }, z.unknown(), fromNow(PING_LIMIT_MS))
      await updateRegistry()
    },
    until(holds, deadline) {
      let check: () => void
      const reached = new Promise<void>((resolve) => {
        check = () => holds() && resolve()
        changes.on('change', check)
        check()
      })
      return settleBy(deadline, reached, 'device_no_response').finally(() =>
        changes.off('change', check)
      )
    },
  }

  async function updateRegistry() {
    home.registry = await (registry ??= loadRegistry(socket))
  }

  async function loadStates() {
    for (const state of await socket.read({ type: 'get_states' }, statesSchema)) {
      // What an event has already brought is at least as new.
      if (!entities.has(state.entity_id)) keep(state.entity_id, state)
    }
  }

  try {
    const subscriptions = ['state_changed', ...REGISTRY_EVENTS].map((event_type) =>
      socket.read({ type: 'subscribe_events', event_type }, z.unknown())
    )
    await Promise.all([...subscriptions, loadStates(), updateRegistry()])
    return home
  } catch (error) {
    socket.close()
    throw error
  }
}

/** A call's success proves nothing, and it may come before or after the change: the state decides. */
export async function confirm(
  home: Home,
  call: Promise<unknown>,
  holds: () => boolean,
  deadline: number
) {
  if (holds()) await call
  const reached = home.until(holds, deadline)
  await Promise.race([reached, call.then(() => reached)])
}
