import type { DeviceCommand, DeviceState } from '@glancewell/core/contract/home'
import {
  type ClientInvoke,
  type ClientWrite,
  Invoke,
  type Specifier,
  Write,
} from '@matter/protocol'
import { OnOff } from '@matter/types/clusters/on-off'
import type { Endpoint } from '../endpoint'

export type Request = ClientInvoke | ClientWrite

export type Control<Value> = {
  offered(endpoint: Endpoint): unknown
  read(endpoint: Endpoint): Partial<DeviceState>
  /** They are sent in order. */
  requests(value: Value, endpoint: Endpoint): Request[]
}

export type Controls = {
  [Command in DeviceCommand as Command['action']]?: Control<Command['value']>
}

/** At once, and also while the device is off. */
export const AT_ONCE = {
  transitionTime: 0,
  optionsMask: { executeIfOff: true },
  optionsOverride: { executeIfOff: true },
}

export const power: Control<boolean> = {
  offered: ({ onOff }) => onOff,
  read: ({ onOff }) => ({ power: onOff?.onOff }),
  requests: (on, endpoint) => [invoke({ endpoint, cluster: OnOff, command: on ? 'on' : 'off' })],
}

export function invoke<const Cluster extends Specifier.ClusterLike>(
  command: Invoke.ConcreteCommandRequest<Cluster>
): Request {
  return { ...Invoke({ commands: [Invoke.ConcreteCommandRequest(command)] }), batchDuration: false }
}

export function write<const Cluster extends Specifier.ClusterLike>(
  attribute: Omit<Write.Attribute<Cluster>, 'kind'>
): Request {
  return Write(Write.Attribute(attribute) as Write.Attribute)
}

export function levelAsPercent({ level }: Endpoint) {
  const { currentLevel, maxLevel = 254 } = level ?? {}
  if (typeof currentLevel !== 'number') return undefined
  return currentLevel && Math.min(100, Math.max(1, Math.round((100 * currentLevel) / maxLevel)))
}

export function levelFor(percent: number, { level }: Endpoint) {
  const { minLevel = 0, maxLevel = 254 } = level ?? {}
  return Math.max(minLevel, Math.round((percent * maxLevel) / 100))
}
