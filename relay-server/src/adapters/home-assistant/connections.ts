import { LRUCache } from 'lru-cache'
import type { Household, OutboundAgents } from '../types'
import { openHome, type Home } from './home'

const MAX_OPEN_HOMES = 5000
const IDLE_MS = 10 * 60_000

/** Keeps one connection for each household that is in use. */
export function createConnections(agents: OutboundAgents) {
  const homes = new LRUCache<string, Promise<Home>>({
    max: MAX_OPEN_HOMES,
    ttl: IDLE_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    dispose: (opening) => void opening.then((home) => home.socket.close()).catch(() => {}),
  })

  function forget(id: string, opening: Promise<Home>) {
    if (homes.peek(id) === opening) homes.delete(id)
  }

  function open({ id, credentials }: Household) {
    const opening = openHome(agents, credentials)
    homes.set(id, opening)
    opening.catch(() => forget(id, opening))
    return opening
  }

  return {
    /** A connection that has just answered, so that nothing sent on it waits in a dead line. */
    async reach(household: Household): Promise<Home> {
      const kept = homes.get(household.id)
      if (!kept) return open(household)
      const home = await kept
      try {
        await home.catchUp()
        return home
      } catch {
        forget(household.id, kept)
        return homes.get(household.id) ?? open(household)
      }
    },
    drop: (household: Household) => void homes.delete(household.id),
    dropAll: () => homes.clear(),
  }
}
