import { type Device, deviceListSchema } from '@glancewell/relay-server/contract/home'
import { shallow } from 'zustand/vanilla/shallow'
import { listDevices, replaceDevices, writeDeviceState } from '@/db/devices'
import { failureOf } from '@/lib/relay/client'
import { type Setback, setbackOf } from '@/lib/relay/setback'
import { defineStore } from './app'
import { linkStore } from './link'
import { noticeStore } from './notices'
import type { RelayNeeds } from './relay'

export const COMMAND_TIMEOUT_MS = 8000

type HomeDeviceState = {
  /** As last confirmed by the home. A command that is on its way changes nothing here. */
  devices: Device[]
  /** How the last reading of the list went. */
  reading: 'awaited' | 'done' | Setback
  /** The devices whose last command failed, until their state next changes. */
  failedIds: string[]
  refresh(): Promise<void>
  confirm(device: Device): void
  /** A command that seemed to fail may still have worked, so this reads the state again. */
  reportFailure(endpointId: string, setback: Setback): void
}

export const homeDeviceStore = defineStore<HomeDeviceState, RelayNeeds>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const link = linkStore(app)
  // Replies can overtake each other, so each reading and confirmation takes a turn number.
  const confirmedAt = new Map<string, number>()
  let turn = 0
  let listedAt = 0

  function store(devices: Device[]) {
    app.db.transaction((tx) => replaceDevices(tx, devices, Date.now())).catch(notices.storageFailed)
  }

  function takeList(listed: Device[], askedAt: number) {
    const before = get()
    const known = new Map(before.devices.map((device) => [device.endpointId, device]))
    const devices = listed.map((device) => {
      const held = known.get(device.endpointId)
      const isNewer = (confirmedAt.get(device.endpointId) ?? 0) > askedAt
      return held && (isNewer || JSON.stringify(held) === JSON.stringify(device)) ? held : device
    })
    listedAt = askedAt
    if (shallow(devices, before.devices)) return set({ reading: 'done' })
    const failedIds = before.failedIds.filter((id) => devices.some((one) => one === known.get(id)))
    set({ devices, failedIds, reading: 'done' })
    store(devices)
  }

  function forgetHome() {
    listedAt = ++turn
    set({ devices: [], failedIds: [], reading: 'awaited' })
    store([])
  }

  link.subscribe(({ status }, before) => {
    if (before.status === 'linked' && status !== 'linked') forgetHome()
  })
  listDevices(app.db).then((devices) => listedAt === 0 && set({ devices }), notices.storageFailed)

  return {
    devices: [],
    reading: 'awaited',
    failedIds: [],
    async refresh() {
      const askedAt = ++turn
      try {
        const call = await link.getState().authorise()
        const { data } = await call({
          method: 'GET',
          path: '/home/devices',
          reply: deviceListSchema,
        })
        if (askedAt > listedAt) takeList(data, askedAt)
      } catch (error) {
        const setback = setbackOf(failureOf(error))
        if (askedAt > listedAt && setback !== 'signedOut') set({ reading: setback })
      }
    },
    confirm(device) {
      const { endpointId } = device
      confirmedAt.set(endpointId, ++turn)
      set({
        devices: get().devices.map((held) => (held.endpointId === endpointId ? device : held)),
        failedIds: get().failedIds.filter((id) => id !== endpointId),
      })
      writeDeviceState(app.db, device, Date.now()).catch(notices.storageFailed)
    },
    reportFailure(endpointId, setback) {
      const worded = setback === 'noAnswer' ? 'deviceSilent' : setback
      notices.show({ text: app.i18n.t(`assistant:setback.${worded}`), tone: 'error' })
      set({ failedIds: [...new Set([...get().failedIds, endpointId])] })
      void get().refresh()
    },
  }
})
