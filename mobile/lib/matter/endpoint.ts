import type { ReadResult } from '@matter/protocol'
import type { EndpointNumber } from '@matter/types'
import { BridgedDeviceBasicInformation } from '@matter/types/clusters/bridged-device-basic-information'
import { ColorControl } from '@matter/types/clusters/color-control'
import { Descriptor } from '@matter/types/clusters/descriptor'
import { FanControl } from '@matter/types/clusters/fan-control'
import { LevelControl } from '@matter/types/clusters/level-control'
import { MediaPlayback } from '@matter/types/clusters/media-playback'
import { OnOff } from '@matter/types/clusters/on-off'
import { OperationalCredentials } from '@matter/types/clusters/operational-credentials'
import { Thermostat } from '@matter/types/clusters/thermostat'
import { ThermostatUserInterfaceConfiguration } from '@matter/types/clusters/thermostat-user-interface-configuration'
import { WindowCovering } from '@matter/types/clusters/window-covering'

/** One part of a node, as last reported. A lamp has one, and a bridge has one for each of its lamps. */
export type Endpoint = {
  number: EndpointNumber
  descriptor?: Partial<Descriptor.Attributes>
  credentials?: Partial<OperationalCredentials.Attributes>
  bridged?: Partial<BridgedDeviceBasicInformation.Attributes>
  onOff?: Partial<OnOff.Attributes>
  level?: Partial<LevelControl.Attributes>
  colour?: Partial<ColorControl.Attributes>
  fan?: Partial<FanControl.Attributes>
  covering?: Partial<WindowCovering.Attributes>
  thermostat?: Partial<Thermostat.Attributes>
  display?: Partial<ThermostatUserInterfaceConfiguration.Attributes>
  playback?: Partial<MediaPlayback.Attributes>
}

const FOLLOWED = {
  bridged: BridgedDeviceBasicInformation,
  onOff: OnOff,
  level: LevelControl,
  colour: ColorControl,
  fan: FanControl,
  covering: WindowCovering,
  thermostat: Thermostat,
  display: ThermostatUserInterfaceConfiguration,
  playback: MediaPlayback,
}
const CLUSTERS = Object.entries({
  ...FOLLOWED,
  descriptor: Descriptor,
  credentials: OperationalCredentials,
})
/** Every node must take a subscription with this many. */
const SURE_PATHS = 3

/** What a node is made of. */
export const STRUCTURE_PATHS = [
  { clusterId: Descriptor.id, attributeId: Descriptor.attributes.deviceTypeList.id },
  { clusterId: Descriptor.id, attributeId: Descriptor.attributes.serverList.id },
  {
    clusterId: OperationalCredentials.id,
    attributeId: OperationalCredentials.attributes.currentFabricIndex.id,
  },
]

export function statePathsOf(endpoints: Endpoint[]) {
  const served = endpoints.flatMap(({ descriptor }) => descriptor?.serverList ?? [])
  const clusters = Object.values(FOLLOWED).filter(({ id }) => served.includes(id))
  if (clusters.length === 0) return STRUCTURE_PATHS
  return clusters.length > SURE_PATHS ? [{}] : clusters.map(({ id }) => ({ clusterId: id }))
}

export async function takeReports(endpoints: Map<number, Endpoint>, reports: ReadResult) {
  for await (const chunk of reports) {
    for await (const report of chunk) if (report.kind === 'attr-value') take(endpoints, report)
  }
}

function take(endpoints: Map<number, Endpoint>, { path, value }: ReadResult.AttributeValue) {
  const [name, cluster] = CLUSTERS.find(([, { id }]) => id === path.clusterId) ?? []
  const attributes: [string, { id: number }][] = Object.entries(cluster?.attributes ?? {})
  const [attribute] = attributes.find(([, { id }]) => id === path.attributeId) ?? []
  if (!attribute) return
  const key = name as Exclude<keyof Endpoint, 'number'>
  const endpoint = endpoints.get(path.endpointId) ?? { number: path.endpointId }
  endpoints.set(path.endpointId, { ...endpoint, [key]: { ...endpoint[key], [attribute]: value } })
}
