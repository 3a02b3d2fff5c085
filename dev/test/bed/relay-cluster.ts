import { onTestFinished } from 'vitest'
import { createAssistant } from '../../../relay-server/src/adapters'
import { createHomeAssistant } from '../../../relay-server/src/adapters/home-assistant'
import { createGuardedAgents } from '../../../relay-server/src/address-guard'
import { startDevRelay } from '../../relay/start'
import { createMemoryStorage } from '../../relay/storage'

/** Two instances of the real relay, with its real Home Assistant hub, over one database. */
export async function startRelayCluster() {
  const storage = createMemoryStorage()
  let databaseBackAt = 0

  async function startInstance() {
    let killed = false
    const agents = createGuardedAgents(['127.0.0.1'])
    const connect = agents.httpAgent.createConnection.bind(agents.httpAgent)
    const sockets = []
    agents.httpAgent.createConnection = (...options) => {
      sockets.push(connect(...options))
      return killed ? sockets.at(-1).destroy() : sockets.at(-1)
    }
    const hub = createHomeAssistant(agents)
    const relay = await startDevRelay({
      storage: failingWhen(() => killed || performance.now() < databaseBackAt, storage),
      provider: { ...createAssistant({ hub }), close: async () => {} },
    })
    /** As SIGKILL does: every connection drops, and nothing more is sent or stored. */
    function kill() {
      killed = true
      sockets.forEach((socket) => socket.destroy())
      void hub.close()
      return relay.close()
    }
    return { ...relay, kill }
  }

  const instances = [await startInstance(), await startInstance()]
  onTestFinished(() => Promise.all(instances.map(({ kill }) => kill())))

  return {
    instances,
    async killAndRestart(index) {
      await instances[index].kill()
      instances[index] = await startInstance()
    },
    loseDatabase: (forMs) => (databaseBackAt = performance.now() + forMs),
  }
}

function failingWhen(isDown, storage) {
  const refuse = () => Promise.reject(new Error('The database is down.'))
  const spoil = (store) => new Proxy(store, { get: (_, name) => (isDown() ? refuse : store[name]) })
  const { households, permits, requests } = storage
  return {
    ...storage,
    households: spoil(households),
    permits: spoil(permits),
    requests: spoil(requests),
  }
}
