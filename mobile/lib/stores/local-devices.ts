import { type Device, deviceSchema } from '@glancewell/core/contract/home'
import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { type OwnAddress, subnetsOf } from '@/lib/home/local-network'
import {
  type HomeProvider,
  type LocalProviderName,
  providerNameOf,
  type Standing,
} from '@/lib/home/provider'
import { type App, defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'

const storedSchema = z.object({
  devices: z.array(deviceSchema),
  /** The networks on which a device has answered. */
  homeSubnets: z.array(z.string()),
})

export type DeviceReport = Pick<Device, 'endpointId' | 'kind' | 'capabilities' | 'state'>

type LocalDeviceState = z.infer<typeof storedSchema> & {
  isLoaded: boolean
  loaded: Promise<void>
  /** Null until the system has told. */
  addresses: OwnAddress[] | null
  /** The devices whose stored state has been checked since the app started. */
  checkedIds: string[]
  /** A name that is taken gets a number. Resolves once the device is stored. */
  add(report: DeviceReport, name: string): Promise<void>
  /** Takes what a device has just said of itself. Any that was not added is ignored. */
  report(report: DeviceReport): void
  reportSilent(endpointId: string): void
  label(endpointId: string, labels: Partial<Pick<Device, 'name' | 'room'>>): void
  drop(endpointId: string): Promise<void>
}

const stored = deviceValue('localDevices', storedSchema)

/** The devices that the app reaches itself, with the names and rooms that a supporter gave them. */
export const localDeviceStore = defineStore<LocalDeviceState>((app) => (set, get) => {
  const read = stored.read(app.db).then((kept) => set({ ...kept }))
  // What could not be read is never overwritten.
  const save = createAutosave(app, 'save added devices', () =>
    read.then(() => stored.write(app.db, storedSchema.parse(get())))
  )
  const find = (endpointId: string) => get().devices.find((one) => one.endpointId === endpointId)

  function change(endpointId: string, changes: Partial<Device>) {
    const before = find(endpointId)
    const after = before && { ...before, ...changes }
    if (!after || JSON.stringify(after) === JSON.stringify(before)) return
    set({ devices: get().devices.map((one) => (one === before ? after : one)) })
    void save()
  }

  function markChecked(endpointId: string) {
    const { checkedIds } = get()
    if (!checkedIds.includes(endpointId)) set({ checkedIds: [...checkedIds, endpointId] })
  }

  function learnHomeNetwork() {
    const { homeSubnets, addresses } = get()
    const unknown = subnetsOf(addresses ?? []).filter((subnet) => !homeSubnets.includes(subnet))
    if (unknown.length === 0) return
    set({ homeSubnets: [...homeSubnets, ...unknown] })
    void save()
  }

  set({ addresses: null })
  app.onStop(app.services.localNetwork.watchAddresses((addresses) => set({ addresses })))

  return {
    devices: [],
    homeSubnets: [],
    checkedIds: [],
    addresses: get().addresses,
    isLoaded: false,
    loaded: read
      .catch(noticeStore(app).getState().catchStorage('read added devices'))
      .then(() => set({ isLoaded: true })),
    async add(report, name) {
      await read
      const { devices } = get()
      if (!find(report.endpointId)) {
        set({ devices: [...devices, { ...report, name: freeName(name, devices), room: '' }] })
      }
      get().report(report)
      await save()
    },
    report(report) {
      if (!find(report.endpointId)) return
      change(report.endpointId, report)
      markChecked(report.endpointId)
      if (report.state.available) learnHomeNetwork()
    },
    reportSilent(endpointId) {
      change(endpointId, { state: { ...find(endpointId)?.state, available: false } })
      markChecked(endpointId)
    },
    label: change,
    drop(endpointId) {
      set({ devices: get().devices.filter((one) => one.endpointId !== endpointId) })
      return save()
    },
  }
})

/** Many homes number their networks alike, so another's Wi-Fi can pass for the user's own. */
export function isAway({ addresses, homeSubnets }: LocalDeviceState) {
  if (!addresses) return false
  const isElsewhere = !subnetsOf(addresses).some((subnet) => homeSubnets.includes(subnet))
  return addresses.length === 0 || (homeSubnets.length > 0 && isElsewhere)
}

type Followed = Pick<HomeProvider, 'standing' | 'devices'>

/** Gives a local provider its standing and its devices, and keeps both true. */
export function followLocalDevices(app: App, name: LocalProviderName, set: (to: Followed) => void) {
  const local = localDeviceStore(app)
  const device = deviceStateStore(app)

  function standingWith(devices: Device[]): Standing {
    const { isLoaded, addresses } = local.getState()
    if (isLoaded && devices.length === 0) return 'unused'
    if (!isLoaded || !addresses) return 'loading'
    if (addresses.length > 0) return 'ready'
    return device.getState().online ? 'away' : 'offline'
  }

  function current(): Followed {
    const devices = local
      .getState()
      .devices.filter((one) => providerNameOf(one.endpointId) === name)
    return { devices, standing: standingWith(devices) }
  }

  local.subscribe(() => set(current()))
  device.subscribe(() => set(current()))
  return current()
}

function freeName(wanted: string, devices: Device[]) {
  const taken = new Set(devices.map(({ name }) => name))
  let name = wanted
  for (let number = 2; taken.has(name); number++) name = `${wanted} ${number}`
  return name
}
