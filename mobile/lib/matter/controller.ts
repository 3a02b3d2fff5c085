import type { DeviceCommand } from '@glancewell/core/contract/home'
import { Abort, causedBy, Seconds } from '@matter/general'
import { PeerInitiatedCloseError, PeerMessageMissingError } from '@matter/protocol'
import { EndpointNumber, StatusResponseError } from '@matter/types'
import { GeneralCommissioning } from '@matter/types/clusters/general-commissioning'
import { OperationalCredentials } from '@matter/types/clusters/operational-credentials'
import type { Sending } from '@/lib/home/provider'
import { invoke, type Request } from './controls/control'
import { nodeIdOf } from './ids'
import { followNode, type MatterNode } from './node'
import { pair, type PairingSteps } from './pairing'
import { exchange, sendCommand } from './send'
import { openStack, type Platform } from './stack'

const ANSWER_WITHIN = Seconds(8)
const ROOT = EndpointNumber(0)

export type MatterController = Awaited<ReturnType<typeof openController>>

export async function openController(platform: Platform, onChange: (node: MatterNode) => void) {
  const stack = await openStack(platform)
  const nodes = new Map<string, MatterNode>()
  let isClosed = false

  function follow(nodeId: string) {
    if (isClosed) throw new Error('The controller has closed.')
    const known = nodes.get(nodeId)
    if (known) return known
    const node = followNode(stack, nodeId)
    node.onChange(() => onChange(node))
    nodes.set(nodeId, node)
    return node
  }

  async function forget(nodeId: string) {
    const node = nodes.get(nodeId)
    nodes.delete(nodeId)
    await node?.close()
  }

  return {
    follow,
    forget,
    pair: (code: string, steps: PairingSteps) => pair(stack, code, steps),
    send: (command: DeviceCommand, sending: Sending) =>
      sendCommand(follow(nodeIdOf(command.endpointId)), command, sending),
    /** The nodes on this network that hold the household's keys. */
    pairedNodeIds() {
      const ours = stack.fabric.globalId.toString(16).toUpperCase().padStart(16, '0')
      const names = stack.directory.names().map((name) => name.split('-'))
      return names.flatMap(([fabricId, nodeId]) => (fabricId === ours ? nodeId : []))
    },
    /** Sends the last step of a pairing that was cut off. A node that had it already ignores it. */
    finishPairing: (node: MatterNode) =>
      tell(
        node,
        invoke({ endpoint: ROOT, cluster: GeneralCommissioning, command: 'commissioningComplete' })
      ),
    /** Takes the household's keys off a node, however long it is until that can be reached. */
    async release(nodeId: string) {
      const node = follow(nodeId)
      while (!(await removeKeys(node))) node.reconnect()
      await forget(nodeId)
    },
    async close() {
      isClosed = true
      await Promise.all([...nodes.keys()].map(forget))
      await stack.close()
    },
  }
}

async function tell(node: MatterNode, request: Request) {
  const patience = new Abort({ timeout: ANSWER_WITHIN })
  const line = await node.until(node.line, patience.signal)
  await exchange(line, request, patience.signal).finally(() => patience.close())
}

/** False if the node turned out to be gone. */
async function removeKeys(node: MatterNode) {
  const root = () => node.endpoints().find(({ number }) => number === ROOT)
  const fabricIndex = await node.until(() => node.line() && root()?.credentials?.currentFabricIndex)
  const removal = { command: 'removeFabric', fields: { fabricIndex } } as const
  try {
    await tell(node, invoke({ endpoint: ROOT, cluster: OperationalCredentials, ...removal }))
    return true
  } catch (error) {
    if (StatusResponseError.of(error)) throw error
    // The answer would travel on a session that the removal has ended.
    return causedBy(error, PeerInitiatedCloseError, PeerMessageMissingError)
  }
}
