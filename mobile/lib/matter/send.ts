import {
  type DeviceCommand,
  type DeviceState,
  isPress,
  type Setting,
  takes,
} from '@glancewell/core/contract/home'
import { Abort, Seconds } from '@matter/general'
import { type ClientInteraction, InvokeResult, WriteResult } from '@matter/protocol'
import { StatusResponseError } from '@matter/types'
import type { Sending } from '@/lib/home/provider'
import { RelayError } from '@/lib/relay/client'
import { requestsFor } from './controls'
import type { Request } from './controls/control'
import type { MatterNode } from './node'

/** A lamp that was off at the wall ignores its old session, and says nothing of that. */
const DOUBT_SESSION_AFTER = Seconds(2)
/** A device may round a level or a colour to one that it already has, and so report nothing. */
const ROUNDED_AFTER = Seconds(1)

export async function sendCommand(node: MatterNode, command: DeviceCommand, sending: Sending) {
  const { signal, isTooLate } = sending
  const find = () => node.devices().find(({ report }) => report.endpointId === command.endpointId)

  /** False when the node did not answer. */
  async function tryOnce(timeout?: typeof DOUBT_SESSION_AFTER) {
    node.hurry()
    const line = await node.until(node.line, signal).catch(() => undefined)
    if (!line) return false
    const device = find()
    if (!device) throw new RelayError('device_not_found')
    if (!device.report.state.available) throw new RelayError('device_unavailable')
    if (!takes({ ...device.report, name: '', room: '' }, command)) {
      throw new RelayError('unsupported_command')
    }
    const requests = requestsFor(command, device.endpoint)
    const patience = new Abort({ abort: signal, timeout })
    try {
      for (const request of requests) {
        if (isTooLate()) throw new RelayError('timed_out')
        // Players refuse with a status inside an answer.
        if ((await exchange(line, request, patience.signal))?.status) {
          throw new RelayError('device_refused')
        }
      }
      // If this fails, the node's own report still comes.
      if (!isPress(command))
        node.readNow(device.endpoint.number, clustersOf(requests)).catch(() => {})
      return true
    } catch (error) {
      if (error instanceof RelayError) throw error
      if (StatusResponseError.of(error)) throw new RelayError('device_refused')
      if (node.line() === line) node.reconnect()
      return false
    } finally {
      patience.close()
    }
  }

  const isAnswered = isPress(command)
    ? await tryOnce()
    : (await tryOnce(DOUBT_SESSION_AFTER)) || (await tryOnce())
  if (!isAnswered) throw new RelayError('timed_out')
  if (isPress(command)) return

  const mayRound = typeof command.value !== 'boolean'
  const patience = new Abort({ abort: signal, timeout: mayRound ? ROUNDED_AFTER : undefined })
  await node
    .until(() => shows(command, find()?.report.state), patience.signal)
    .catch(() => {
      if (!mayRound) throw new RelayError('device_no_response')
    })
    .finally(() => patience.close())
}

export async function exchange(line: ClientInteraction, request: Request, abort: AbortSignal) {
  if ('writeRequests' in request) {
    return void WriteResult.assertSuccess(await line.write(request, { abort }))
  }
  const response = await InvokeResult.responseOfSingleCommand(line.invoke(request, { abort }))
  return response as { status?: number } | undefined
}

function clustersOf(requests: Request[]) {
  return requests.flatMap((request) =>
    'writeRequests' in request
      ? request.writeRequests.flatMap(({ path }) => path.clusterId ?? [])
      : request.invokeRequests.map(({ commandPath }) => commandPath.clusterId)
  )
}

function shows({ action, value }: Setting, state?: DeviceState) {
  // A blind takes longer to arrive than a command may, and some never tell where they are.
  if (!state || state.moving || state[action] === undefined) return true
  if (action === 'brightness' || action === 'speed' || action === 'colour') {
    return value === 0 ? !state.power : state.power && state[action] === value
  }
  return state[action] === value
}
