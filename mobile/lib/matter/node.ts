import { Abort, ClosedError, Instant, Seconds } from '@matter/general'
import { ClientInteraction, Read, Subscribe } from '@matter/protocol'
import { type ClusterId, type EndpointNumber, NodeId } from '@matter/types'
import { createEmitter } from '@/lib/utils/emitter'
import { describe } from './controls'
import { type Endpoint, statePathsOf, STRUCTURE_PATHS, takeReports } from './endpoint'
import { deviceIdOf } from './ids'
import type { Stack } from './stack'

const SILENT_AFTER = Seconds(3.5)
/** A bridge with many lamps, or a device far into a Thread mesh, is slow to tell everything. */
const CONNECT_WITHIN = Seconds(30)
const HEARTBEAT = Seconds(20)
const RETRY_AFTER = [Seconds(1), Seconds(5), Seconds(15), Seconds(60)]

export type MatterNode = ReturnType<typeof followNode>

/** Keeps a session and a subscription with one node for as long as it can be reached. */
export function followNode({ environment, fabric, peers, directory }: Stack, id: string) {
  const address = fabric.addressOf(NodeId(BigInt(`0x${id}`)))
  const changes = createEmitter()
  const life = new Abort()
  let attempt = new Abort()
  let endpoints = new Map<number, Endpoint>()
  let status: 'connecting' | 'live' | 'silent' = 'connecting'
  let line: ClientInteraction | undefined
  let failures = 0
  let isBackingOff = false

  function become(next: typeof status) {
    status = next
    if (!life.aborted) changes.emit()
  }

  function fallSilent() {
    isBackingOff = true
    become('silent')
  }

  async function connect(interaction: ClientInteraction, current: Abort) {
    const session = { abort: current.signal }
    const found = new Map<number, Endpoint>()
    await takeReports(found, interaction.read(Read({ attributes: STRUCTURE_PATHS }), session))
    const request = Subscribe({
      attributes: statePathsOf([...found.values()]),
      keepSubscriptions: false,
      minIntervalFloor: Instant,
      maxIntervalCeiling: HEARTBEAT,
    })
    request.updated = (reports) => takeReports(found, reports).then(() => become(status))
    request.closed = () => current.abort()
    await interaction.subscribe(request, session)
    endpoints = found
  }

  async function stayUntilLost(current: Abort) {
    const peer = peers.for(address)
    const { exchangeProvider } = peer
    const interaction = new ClientInteraction({ environment, exchangeProvider, address })
    const timers = [
      new Abort({ timeout: SILENT_AFTER, handler: fallSilent }),
      new Abort({ timeout: CONNECT_WITHIN, handler: () => current.abort() }),
    ]
    try {
      await connect(interaction, current).finally(() => timers.forEach((timer) => timer.close()))
      failures = 0
      isBackingOff = false
      line = interaction
      become('live')
      await current
    } catch {
      // Being unplugged is no fault to record: the status tells of it.
      if (!current.aborted) fallSilent()
    }
    line = undefined
    await interaction.close()
    if (!life.aborted) await peer.disconnect(new ClosedError('The node has fallen silent.'))
  }

  async function keepConnected() {
    while (!life.aborted) {
      const current = (attempt = new Abort({ abort: life }))
      await stayUntilLost(new Abort({ abort: current }))
      isBackingOff = true
      await current.sleep('retry', RETRY_AFTER[Math.min(failures++, RETRY_AFTER.length - 1)])
      isBackingOff = false
      current.close()
    }
    await peers.get(address)?.close()
  }

  function reconnect() {
    line = undefined
    attempt.abort()
  }

  const hurry = () => void (isBackingOff && !peers.get(address)?.hasSession && reconnect())
  const stopWatching = directory.onMoved((name) => {
    if (name.endsWith(id) && status !== 'connecting') reconnect()
  })
  const ended = keepConnected()

  return {
    id,
    status: () => status,
    line: () => line,
    endpoints: () => [...endpoints.values()],
    devices: () =>
      [...endpoints.values()].flatMap((endpoint) => {
        const described = describe(endpoint)
        if (!described) return []
        return { endpoint, report: { endpointId: deviceIdOf(id, endpoint.number), ...described } }
      }),
    onChange: changes.on,
    /** A node gathers changes for a while before it reports them, but answers a read at once. */
    async readNow(endpointId: EndpointNumber, clusterIds: ClusterId[]) {
      const before = endpoints.get(endpointId)
      if (!line || !before) return
      const read = new Map([[endpointId, before]])
      const attributes = [...new Set(clusterIds)].map((clusterId) => ({ endpointId, clusterId }))
      await takeReports(read, line.read(Read({ attributes })))
      // A report that has come meanwhile may be the newer.
      if (endpoints.get(endpointId) !== before) return
      read.forEach((endpoint) => endpoints.set(endpointId, endpoint))
      become(status)
    },
    /** Cuts short the wait before the next try. */
    hurry,
    /** Gives up the session, which a node forgets when it loses power. */
    reconnect,
    /** Resolves with the first truthy value, and rejects if either the signal or the node ends. */
    async until<Value>(read: () => Value | undefined | false, signal?: AbortSignal) {
      const waiting = new Abort({ abort: [life, signal] })
      let stop = () => {}
      const found = new Promise<Value>((resolve) => {
        const check = () => {
          const value = read()
          if (value) resolve(value)
        }
        stop = changes.on(check)
        check()
      })
      return waiting.attempt(found).finally(() => {
        stop()
        waiting.close()
      })
    },
    close() {
      stopWatching()
      life.abort()
      return ended
    },
  }
}
