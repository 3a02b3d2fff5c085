import { EventEmitter } from 'node:events'
import { z } from 'zod'
import type { OutboundAgents } from '../types'
import { fromNow, settleBy } from './deadline'
import { entitySchema, isUsed } from './entity'
import { createMirror, type HomeView } from './mirror'
import { loadRegistry, REGISTRY_EVENTS } from './registry'
import { openSocket, type Socket } from './socket'

const PING_LIMIT_MS = 2000

const statesSchema = z.array(z.looseObject({ entity_id: z.string() }))
const changeSchema = z.object({ entity_id: z.string(), new_state: z.unknown() })

/** One open connection, and the home as its events keep it. */
export interface Home extends HomeView {
  socket: Socket
  /** Proves that the connection still works and that the view is current. */
  catchUp(): Promise<void>
  /** Waits until the home's state passes the test. */
  until(holds: () => boolean, deadline: number): Promise<void>
}

export async function openHome(agents: OutboundAgents, credentials: string): Promise<Home> {
  const mirror = createMirror()
  const changes = new EventEmitter().setMaxListeners(0)
  let registryLoad: Promise<void> | undefined

  const socket = await openSocket(agents, credentials, (type, data) => {
    if (type !== 'state_changed') return void (registryLoad = undefined)
    const change = changeSchema.parse(data)
    if (!isUsed(change.entity_id)) return
    mirror.change(change.entity_id, entitySchema.safeParse(change.new_state).data)
    changes.emit('change')
  })

  const home: Home = {
    socket,
    get entities() {
      return mirror.view().entities
    },
    get registry() {
      return mirror.view().registry
    },
    get fahrenheit() {
      return mirror.view().fahrenheit
    },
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

  function updateRegistry() {
    return (registryLoad ??= loadRegistry(socket).then(mirror.replace))
  }

  async function loadStates() {
    const states = await socket.read({ type: 'get_states' }, statesSchema)
    const { registry, entities } = mirror.view()
    const listed = states
      .filter(({ entity_id }) => isUsed(entity_id) && !registry.get(entity_id)?.auxiliary)
      .flatMap((state) => entitySchema.safeParse(state).data ?? [])
      .map((entity) => [entity.entity_id, entity] as const)
    // What an event has already brought is at least as new.
    mirror.replace({ entities: new Map([...listed, ...entities]) })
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
